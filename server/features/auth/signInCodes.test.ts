import { createHash } from 'node:crypto'

import { authRoutes } from '@oriel/contract/auth/routes'
import { startSecondServer } from '@oriel/test/fixtures/servers'
import { test } from '@oriel/test/support/serverTest'
import { eq } from 'drizzle-orm'
import { expect } from 'vitest'

import { TEST_LOGINS } from '../../../dev/server/testLogins'
import { rateLimitCounters, verifications } from '../../db/schema/auth'
import { users } from '../../db/schema/people'
import { FAILURES_PER_CLIENT } from './limits'

const email = TEST_LOGINS.member

const requestCode = (server, address = email) =>
  server.signedOut.request(authRoutes.requestCode, { body: { email: address } })
const verifyCode = (server, code) =>
  server.signedOut.request(authRoutes.verifyCode, { body: { email, code } })

async function receiveCode(server) {
  await requestCode(server)
  return server.getSignInCode(email)
}

async function sendWrongCodes(server, rightCode, count) {
  const wrongCode = rightCode === '000000' ? '000001' : '000000'
  for (let attempt = 0; attempt < count; attempt++) await verifyCode(server, wrongCode)
}

test('an unknown address gets 403 and no mail', async ({ server }) => {
  expect(await requestCode(server, 'nobody@example.com')).toMatchObject({
    status: 403,
    body: { message: 'Not registered with a tenant company; contact reception' }
  })
  expect(server.standIns.mail.messages).toEqual([])
})

test('a user deactivated after requesting a code cannot use it', async ({ server }) => {
  const code = await receiveCode(server)
  await server.database
    .update(users)
    .set({ deactivatedAt: server.clock.now() })
    .where(eq(users.email, email))
  expect((await verifyCode(server, code)).body.code).toBe('not_registered')
})

test('an address matches in any letter case', async ({ server }) => {
  await requestCode(server, ` ${email.toUpperCase()} `)
  expect((await verifyCode(server, server.getSignInCode(email))).body.user.email).toBe(email)
})

test('a code signs in once, also when it is sent in parallel', async ({ server }) => {
  const code = await receiveCode(server)
  const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode(server, code)))
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400])
})

test('the right code works on the fifth attempt', async ({ server }) => {
  const code = await receiveCode(server)
  await sendWrongCodes(server, code, 4)
  expect((await verifyCode(server, code)).status).toBe(200)
})

test('the right code is refused on the sixth attempt', async ({ server }) => {
  const code = await receiveCode(server)
  await sendWrongCodes(server, code, 5)
  expect((await verifyCode(server, code)).body.code).toBe('code_attempts_exceeded')
})

test('new codes do not restore the attempts of an address', async ({ server }) => {
  for (let round = 0; round < 3; round++) await sendWrongCodes(server, await receiveCode(server), 5)
  expect((await verifyCode(server, await receiveCode(server))).body.code).toBe('rate_limited')
})

test('a code is stored with a lifetime of 10 minutes', async ({ server }) => {
  await requestCode(server)
  const [{ createdAt, expiresAt }] = await server.database.select().from(verifications)
  expect(Math.round((expiresAt - createdAt) / 60_000)).toBe(10)
})

test('an expired code is refused', async ({ server }) => {
  const code = await receiveCode(server)
  await server.database.update(verifications).set({ expiresAt: new Date(Date.now() - 1000) })
  expect((await verifyCode(server, code)).body.code).toBe('code_expired')
})

test('the stored code is neither plain text nor an unkeyed hash', async ({ server }) => {
  const code = await receiveCode(server)
  const [{ value }] = await server.database.select().from(verifications)
  const unkeyedHashes = ['hex', 'base64url'].map((encoding) =>
    createHash('sha256').update(code).digest(encoding)
  )
  expect([code, ...unkeyedHashes]).not.toContain(value.split(':')[0])
})

test('a mail outage is reported to the caller', async ({ server }) => {
  server.standIns.mail.isAvailable = false
  expect(await requestCode(server)).toMatchObject({
    status: 503,
    body: { code: 'code_delivery_failed' }
  })
})

test('the limit of codes per address holds across two servers', async ({ server }) => {
  const secondServer = await startSecondServer(server)
  for (let count = 0; count < 5; count++) await requestCode(server)
  expect((await requestCode(secondServer)).status).toBe(429)
})

test('the limit of codes per address ends with its window', async ({ server }) => {
  for (let count = 0; count < 6; count++) await requestCode(server)
  server.clock.advanceMinutes(16)
  expect((await requestCode(server)).status).toBe(200)
})

test('an IP address that requested 4,000 codes can request another', async ({ server }) => {
  await requestCode(server, TEST_LOGINS.admin)
  await server.database.update(rateLimitCounters).set({ count: 4000 })
  expect((await requestCode(server)).status).toBe(200)
})

test('an IP address that keeps guessing addresses is refused', async ({ server }) => {
  await requestCode(server, 'guess@example.com')
  await server.database.update(rateLimitCounters).set({ count: FAILURES_PER_CLIENT.maxCount })
  expect((await requestCode(server, 'next-guess@example.com')).status).toBe(429)
})

test('the log contains no address or token', async ({ server }) => {
  const member = await server.signIn('member')
  await member.call(authRoutes.refreshSession, { body: { refreshToken: member.refreshToken } })
  const log = server.logLines.join('')
  expect(log).toContain('/auth/code/verify')
  for (const secret of [email, member.accessToken, member.refreshToken])
    expect(log).not.toContain(secret)
})
