import { authRoutes } from '@oriel/contract/auth/routes'
import { SOCKET_CLOSE_CODES } from '@oriel/contract/socket'
import { test } from '@oriel/test/support/serverTest'
import { connectSocket, createTestClient } from '@oriel/test/support/testClient'
import { expect, vi } from 'vitest'

import { TEST_LOGINS } from '../../../dev/server/testLogins'
import { sessions } from '../../db/schema/auth'
import { users } from '../../db/schema/people'
import { createAccessTokens } from './accessTokens'

const refreshSession = (server, refreshToken) =>
  server.signedOut.request(authRoutes.refreshSession, { body: { refreshToken } })

async function signInWithCookie(server) {
  const email = TEST_LOGINS.member
  await server.signedOut.call(authRoutes.requestCode, { body: { email } })
  const body = { email, code: server.getSignInCode(email), tokenTransport: 'cookie' }
  return server.signedOut.request(authRoutes.verifyCode, { body })
}

test('a refresh token yields a working access token', async ({ server, member }) => {
  const { body: grant } = await refreshSession(server, member.refreshToken)
  expect(await createTestClient(server.url, grant).call(authRoutes.getCurrentUser)).toEqual(
    member.user
  )
})

test('the token in the sessions table is not a refresh token', async ({ server }) => {
  await server.signIn('member')
  const [{ token }] = await server.database.select().from(sessions)
  expect((await refreshSession(server, token)).status).toBe(401)
})

test('an access token is refused after 15 minutes', async ({ member }) => {
  vi.setSystemTime(Date.now() + 16 * 60_000)
  const response = await member.request(authRoutes.getCurrentUser).finally(vi.useRealTimers)
  expect(response.status).toBe(401)
})

test('an access token that is signed with another key is refused', async ({ server, member }) => {
  const id = server.context.auth.accessTokens.getSessionId(member.accessToken)
  const accessToken = createAccessTokens(Buffer.from('another key')).sign({
    id,
    userId: member.user.id
  })
  const response = await createTestClient(server.url, { accessToken }).request(
    authRoutes.getCurrentUser
  )
  expect(response.status).toBe(401)
})

test('a socket handshake with an invalid token gets 401', async ({ server }) => {
  await expect(connectSocket(server.url, 'invalid')).rejects.toThrow('401')
})

test('signing out ends the access token, the refresh token and the socket', async ({
  server,
  member
}) => {
  const socket = await member.connect()
  await member.call(authRoutes.signOut)
  expect((await member.request(authRoutes.getCurrentUser)).status).toBe(401)
  expect((await refreshSession(server, member.refreshToken)).status).toBe(401)
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.reauthenticate)
})

test("signing out leaves the user's other session", async ({ server, member }) => {
  const otherDevice = await server.signIn('member')
  await member.call(authRoutes.signOut)
  expect((await otherDevice.request(authRoutes.getCurrentUser)).status).toBe(200)
})

test('deactivation ends both tokens', async ({ server, member }) => {
  await server.database.update(users).set({ deactivatedAt: server.clock.now() })
  expect((await member.request(authRoutes.getCurrentUser)).status).toBe(401)
  expect((await refreshSession(server, member.refreshToken)).status).toBe(401)
})

test('a browser gets its refresh token only as an HttpOnly cookie', async ({ server }) => {
  const { body, headers } = await signInWithCookie(server)
  expect(body).not.toHaveProperty('refreshToken')
  expect(headers.get('set-cookie')).toMatch(/^oriel_refresh=.+HttpOnly; SameSite=Strict/)
})

test('a refresh by cookie does not reveal the refresh token', async ({ server }) => {
  const cookie = (await signInWithCookie(server)).headers.get('set-cookie').split(';')[0]
  const grant = await server.signedOut.call(authRoutes.refreshSession, { headers: { cookie } })
  expect(Object.keys(grant)).toEqual(['accessToken', 'expiresIn', 'user', 'serverTime'])
})
