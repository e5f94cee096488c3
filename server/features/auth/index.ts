import { authRoutes } from '@oriel/contract/auth/routes'
import { CODE_LIFETIME_MINUTES } from '@oriel/contract/auth/schemas'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { getBearerToken } from '../../lib/http/registerRoute'
import { getCurrentUser, updateCurrentUser } from './currentUser'
import { deviceUserData, listDevices, signOutDevice, signOutOtherDevices } from './devices'
import { applyTokenTransport, clearRefreshCookie, getRefreshCookie } from './refreshCookie'
import { createSessionGrant, deleteExpiredAuthRowsJob, signOut } from './sessions'
import {
  confirmSignInCode,
  getSignInClient,
  requestSignInCode,
  verifySignInCode
} from './signInCodes'

export const authFeature: Feature = {
  routes: bindRoutes(authRoutes, {
    async requestCode({ context, request, body }) {
      await requestSignInCode(context, getSignInClient(request), body.email)
      return { expiresIn: CODE_LIFETIME_MINUTES * 60 }
    },
    async verifyCode({ context, request, reply, body }) {
      const refreshToken = await verifySignInCode(context, getSignInClient(request), body)
      const grant = await createSessionGrant(context, refreshToken, { deviceName: body.deviceName })
      return applyTokenTransport(context, reply, grant, body.tokenTransport)
    },
    confirmCode: ({ context, request, viewer, body }) =>
      confirmSignInCode(context, getSignInClient(request), { viewer, ...body }),
    async refreshSession({ context, request, reply, body }) {
      const refreshToken = body.refreshToken ?? getRefreshCookie(request)
      const { userAgent } = getSignInClient(request)
      const grant = await createSessionGrant(context, refreshToken, { userAgent })
      return applyTokenTransport(context, reply, grant, body.refreshToken ? 'body' : 'cookie')
    },
    async signOut({ context, request, reply, body }) {
      await signOut(context, {
        accessToken: getBearerToken(request),
        refreshToken: body.refreshToken ?? getRefreshCookie(request)
      })
      clearRefreshCookie(reply)
    },
    getCurrentUser: ({ context, viewer }) => getCurrentUser(context, viewer),
    updateCurrentUser: ({ context, viewer, body }) => updateCurrentUser(context, viewer, body),
    listDevices: ({ context, viewer }) => listDevices(context, viewer).then(toSinglePage),
    signOutDevice: ({ context, viewer, params }) => signOutDevice(context, viewer, params.id),
    signOutOtherDevices: ({ context, viewer }) => signOutOtherDevices(context, viewer)
  }),
  jobs: [deleteExpiredAuthRowsJob],
  userData: deviceUserData
}
