import { randomUUID } from 'node:crypto'

import { authRoutes } from '@oriel/contract/auth/routes'
import { peopleRoutes } from '@oriel/contract/people/routes'
import { photoRoutes } from '@oriel/contract/photos/routes'
import { towerRoutes } from '@oriel/contract/tower/routes'

import { TEST_LOGINS } from '../../../dev/server/testLogins'
import { createImage } from '../../fixtures/photos'
import { type AccessExpectations, EVERYONE, HALDEN, SIGNED_IN, STAFF } from '../expectations'

const email = TEST_LOGINS.newMember

async function createRefreshTokenInput(server) {
  return { body: { refreshToken: (await server.signIn(email)).refreshToken } }
}

export const expectations: AccessExpectations = {
  routes: [
    { route: towerRoutes.getHealth, allowed: EVERYONE },
    { route: towerRoutes.getTower, allowed: SIGNED_IN },
    {
      route: authRoutes.requestCode,
      allowed: EVERYONE,
      createInput: (_server, persona) => ({ body: { email: TEST_LOGINS[persona] ?? email } })
    },
    {
      route: authRoutes.verifyCode,
      allowed: EVERYONE,
      async createInput(server) {
        await server.signedOut.call(authRoutes.requestCode, { body: { email } })
        return { body: { email, code: server.getSignInCode(email) } }
      }
    },
    { route: authRoutes.refreshSession, allowed: EVERYONE, createInput: createRefreshTokenInput },
    { route: authRoutes.signOut, allowed: EVERYONE, createInput: createRefreshTokenInput },
    {
      route: authRoutes.getCurrentUser,
      allowed: SIGNED_IN,
      markerVisibleTo: ['member'],
      createInput: () => ({ marker: TEST_LOGINS.member })
    },
    {
      route: authRoutes.updateCurrentUser,
      allowed: SIGNED_IN,
      createInput: () => ({ body: { locale: 'de' } })
    },
    {
      route: peopleRoutes.listPeople,
      allowed: SIGNED_IN,
      markerVisibleTo: [...HALDEN, ...STAFF],
      createInput: () => ({ query: { search: 'jonas' }, marker: 'Jonas Weber' })
    },
    {
      route: photoRoutes.uploadPhoto,
      allowed: SIGNED_IN,
      createInput: async () => ({
        params: { id: randomUUID() },
        body: await createImage().jpeg().toBuffer()
      })
    }
  ],
  events: [
    {
      type: 'ready',
      recipients: ['member'],
      prepare: async (server) => ({
        async trigger(sockets) {
          sockets.member = await (await server.getClient('member')).connect()
        }
      })
    },
    {
      type: 'pong',
      recipients: ['member'],
      prepare: async () => ({ trigger: ({ member }) => member.send({ type: 'ping' }) })
    },
    {
      type: 'error',
      recipients: ['member'],
      prepare: async () => ({ trigger: ({ member }) => member.send({ type: 'unknown' }) })
    },
    {
      type: 'user.updated',
      recipients: ['member'],
      async prepare(server) {
        const member = await server.getClient('member')
        return {
          trigger: () => member.call(authRoutes.updateCurrentUser, { body: { locale: 'de' } })
        }
      }
    }
  ]
}
