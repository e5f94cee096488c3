import { authRoutes } from '@oriel/contract/auth/routes'
import { passkeyRoutes } from '@oriel/contract/passkeys/routes'

import { addPasskey, createRegistrationInput, createSignInInput } from '../../fixtures/passkeys'
import { createAuthenticator } from '../../standIns/authenticator'
import { type AccessExpectations, EVERYONE, SIGNED_IN } from '../expectations'

const OWNER_ONLY = {
  allowed: ['member'],
  notFound: SIGNED_IN.filter((persona) => persona !== 'member')
}

function getSignedInClient(server, persona: string) {
  return server.getClient(persona === 'signedOut' ? 'member' : persona)
}

async function addMemberPasskey(server) {
  return addPasskey(server, await server.getClient('member'))
}

async function addMemberDevice(server) {
  const devices = await (await server.signIn('member')).listItems(authRoutes.listDevices)
  return devices.find(({ isCurrent }) => isCurrent)
}

export const expectations: AccessExpectations = {
  routes: [
    { route: passkeyRoutes.getAppleAssociation, allowed: EVERYONE },
    { route: passkeyRoutes.getAndroidAssociation, allowed: EVERYONE },
    { route: passkeyRoutes.createSignInChallenge, allowed: EVERYONE },
    {
      route: passkeyRoutes.verifyPasskey,
      allowed: EVERYONE,
      createInput: async (server) =>
        createSignInInput(server, (await addMemberPasskey(server)).authenticator)
    },
    { route: passkeyRoutes.createRegistrationChallenge, allowed: SIGNED_IN },
    {
      route: passkeyRoutes.registerPasskey,
      allowed: SIGNED_IN,
      async createInput(server, persona) {
        const client = await getSignedInClient(server, persona)
        return createRegistrationInput(client, createAuthenticator(), server.url)
      }
    },
    {
      route: passkeyRoutes.listPasskeys,
      allowed: SIGNED_IN,
      markerVisibleTo: ['member'],
      createInput: async (server) => ({ marker: (await addMemberPasskey(server)).passkey.id })
    },
    {
      route: passkeyRoutes.deletePasskey,
      ...OWNER_ONLY,
      createInput: async (server) => ({ params: (await addMemberPasskey(server)).passkey })
    },
    { route: passkeyRoutes.getPasskeyOffer, allowed: SIGNED_IN },
    { route: passkeyRoutes.dismissPasskeyOffer, allowed: SIGNED_IN },
    {
      route: authRoutes.confirmCode,
      allowed: SIGNED_IN,
      async createInput(server, persona) {
        const { email } = (await getSignedInClient(server, persona)).user
        await server.signedOut.call(authRoutes.requestCode, { body: { email } })
        return { body: { code: server.getSignInCode(email) } }
      }
    },
    {
      route: authRoutes.listDevices,
      allowed: SIGNED_IN,
      markerVisibleTo: ['member'],
      createInput: async (server) => ({ marker: (await addMemberDevice(server)).id })
    },
    {
      route: authRoutes.signOutDevice,
      ...OWNER_ONLY,
      createInput: async (server) => ({ params: await addMemberDevice(server) })
    },
    { route: authRoutes.signOutOtherDevices, allowed: SIGNED_IN }
  ],
  events: [
    {
      type: 'passkeys.updated',
      recipients: ['member'],
      prepare: async (server) => ({
        trigger: () => addMemberPasskey(server),
        changedQueries: [[passkeyRoutes.listPasskeys], [passkeyRoutes.getPasskeyOffer]]
      })
    }
  ]
}
