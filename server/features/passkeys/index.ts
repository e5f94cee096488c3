import { passkeyRoutes } from '@oriel/contract/passkeys/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { applyTokenTransport } from '../auth/refreshCookie'
import { createSessionGrant } from '../auth/sessions'
import { getSignInClient } from '../auth/signInCodes'
import { getAndroidAssociation, getAppleAssociation } from './associations'
import {
  createRegistrationChallenge,
  createSignInChallenge,
  registerPasskey,
  verifyPasskey
} from './ceremonies'
import {
  deletePasskey,
  dismissPasskeyOffer,
  isPasskeyOfferDue,
  listPasskeys,
  passkeyUserData
} from './passkeys'

export const passkeyFeature: Feature = {
  routes: bindRoutes(passkeyRoutes, {
    createSignInChallenge: ({ context, request }) =>
      createSignInChallenge(context, getSignInClient(request)),
    async verifyPasskey({ context, request, reply, body }) {
      const refreshToken = await verifyPasskey(context, getSignInClient(request), body)
      const grant = await createSessionGrant(context, refreshToken, { deviceName: body.deviceName })
      return applyTokenTransport(context, reply, grant, body.tokenTransport)
    },
    createRegistrationChallenge: ({ context, viewer }) =>
      createRegistrationChallenge(context, viewer),
    registerPasskey: ({ context, viewer, body }) => registerPasskey(context, viewer, body),
    listPasskeys: ({ context, viewer }) => listPasskeys(context, viewer).then(toSinglePage),
    deletePasskey: ({ context, viewer, params }) => deletePasskey(context, viewer, params.id),
    getPasskeyOffer: async ({ context, viewer }) => ({
      isDue: await isPasskeyOfferDue(context, viewer)
    }),
    dismissPasskeyOffer: ({ context, viewer }) => dismissPasskeyOffer(context, viewer),
    getAppleAssociation: async ({ context }) => getAppleAssociation(context.settings),
    getAndroidAssociation: async ({ context }) => getAndroidAssociation(context.settings)
  }),
  userData: passkeyUserData
}
