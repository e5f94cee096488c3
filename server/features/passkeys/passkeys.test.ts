import { authRoutes } from '@oriel/contract/auth/routes'
import { passkeyRoutes } from '@oriel/contract/passkeys/routes'
import {
  addPasskey,
  backdateSessions,
  createRegistrationInput,
  createSignInInput
} from '@oriel/test/fixtures/passkeys'
import { createNodeServices, startApp } from '@oriel/test/support/appRuntime'
import { test } from '@oriel/test/support/serverTest'
import { startTestServer } from '@oriel/test/support/testServer'
import { eq } from 'drizzle-orm'
import { expect, onTestFinished } from 'vitest'

import { sessions, verifications } from '../../db/schema/auth'
import { users } from '../../db/schema/people'

const HTTPS_ORIGIN = 'https://oriel.tower.example'
const FINGERPRINT = Array(32).fill('FB').join(':')
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s'

/** Listens on loopback, with the settings of a server behind a TLS proxy. */
async function startConfiguredServer() {
  const server = await startTestServer({
    environment: {
      PUBLIC_URL: HTTPS_ORIGIN,
      IOS_APP_IDS: 'ABCDE12345.app.oriel.tower',
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase()
    }
  })
  onTestFinished(server.stop)
  return server
}

async function signInWithPasskey(server, authenticator, assertionFields) {
  const input = await createSignInInput(server, authenticator, assertionFields)
  return (await server.signedOut.request(passkeyRoutes.verifyPasskey, input)).body
}

async function requestCode(server, { email }) {
  await server.signedOut.call(authRoutes.requestCode, { body: { email } })
  return server.getSignInCode(email)
}

test("a passkey registers and signs in from the Android app's origin and the https origin", async () => {
  const server = await startConfiguredServer()
  const member = await server.getClient('member')
  for (const origin of [ANDROID_ORIGIN, HTTPS_ORIGIN]) {
    const { authenticator } = await addPasskey(server, member, origin)
    expect((await signInWithPasskey(server, authenticator, { origin })).user).toEqual(member.user)
  }
})

test('an unlisted origin can neither register nor sign in', async ({ server, member }) => {
  const { authenticator } = await addPasskey(server, member)
  for (const origin of [ANDROID_ORIGIN, 'https://other.example']) {
    await expect(addPasskey(server, member, origin)).rejects.toThrow('passkey_invalid')
    expect((await signInWithPasskey(server, authenticator, { origin })).code).toBe(
      'passkey_invalid'
    )
  }
})

test('both association files name the configured apps', async () => {
  const { signedOut } = await startConfiguredServer()
  expect(await signedOut.call(passkeyRoutes.getAppleAssociation)).toEqual({
    webcredentials: { apps: ['ABCDE12345.app.oriel.tower'] }
  })
  expect(await signedOut.call(passkeyRoutes.getAndroidAssociation)).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'app.oriel.tower',
        sha256_cert_fingerprints: [FINGERPRINT]
      }
    }
  ])
})

test('a phone, which has no cookies, signs in and stays signed in', async ({ server, member }) => {
  const { authenticator } = await addPasskey(server, member)
  const services = createNodeServices(server.url)
  const app = await startApp(services)
  await app.session.signIn((authApi) =>
    authApi.verifyPasskey((options) =>
      authenticator.createAssertion(options, { origin: server.url })
    )
  )
  app.stop()

  const restartedApp = await startApp(services)
  expect(await restartedApp.api.call(authRoutes.getCurrentUser, {})).toEqual(member.user)
})

test('a challenge signs in once, also in parallel', async ({ server, member }) => {
  const { authenticator } = await addPasskey(server, member)
  const input = await createSignInInput(server, authenticator)
  const responses = await Promise.all(
    [1, 2, 3].map(() => server.signedOut.request(passkeyRoutes.verifyPasskey, input))
  )
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400])
})

test('an expired challenge is refused', async ({ server, member }) => {
  const { authenticator } = await addPasskey(server, member)
  const input = await createSignInInput(server, authenticator)
  await server.database.update(verifications).set({ expiresAt: new Date(Date.now() - 1000) })
  const { body } = await server.signedOut.request(passkeyRoutes.verifyPasskey, input)
  expect(body.code).toBe('passkey_challenge_expired')
})

test('an assertion without user verification is refused', async ({ server, member }) => {
  const { authenticator } = await addPasskey(server, member)
  const body = await signInWithPasskey(server, authenticator, { isUserVerified: false })
  expect(body.code).toBe('passkey_invalid')
})

test('an assertion with a corrupt field is refused', async ({ server, member }) => {
  const { authenticator } = await addPasskey(server, member)
  for (const field of ['clientDataJSON', 'authenticatorData', 'signature']) {
    const input = await createSignInInput(server, authenticator)
    input.body.credential.response[field] = 'AAAA'
    const { body } = await server.signedOut.request(passkeyRoutes.verifyPasskey, input)
    expect(body.code).toBe('passkey_invalid')
  }
})

test("another user's credential id cannot be registered", async ({ server, member, admin }) => {
  const { authenticator } = await addPasskey(server, member)
  const input = await createRegistrationInput(admin, authenticator, server.url)
  await expect(admin.call(passkeyRoutes.registerPasskey, input)).rejects.toThrow('passkey_invalid')
})

test('a removed passkey does not sign in', async ({ server, member }) => {
  const { authenticator, passkey } = await addPasskey(server, member)
  await member.call(passkeyRoutes.deletePasskey, { params: passkey })
  expect((await signInWithPasskey(server, authenticator)).code).toBe('passkey_unknown')
})

test("a deactivated user's passkey creates no session", async ({ server, member }) => {
  const { authenticator } = await addPasskey(server, member)
  const deactivatedAt = server.clock.now()
  await server.database.update(users).set({ deactivatedAt }).where(eq(users.id, member.user.id))
  await server.database.delete(sessions)

  expect((await signInWithPasskey(server, authenticator)).code).toBe('not_registered')
  expect(await server.database.$count(sessions)).toBe(0)
})

test('a session older than a day adds a passkey only after a new code', async ({
  server,
  member
}) => {
  await backdateSessions(server)
  await expect(addPasskey(server, member)).rejects.toThrow('passkey_code_required')

  const code = await requestCode(server, member.user)
  await member.call(authRoutes.confirmCode, { body: { code } })

  const { passkey } = await addPasskey(server, member)
  expect(await member.listItems(passkeyRoutes.listPasskeys)).toEqual([passkey])
  expect(await member.listItems(authRoutes.listDevices)).toHaveLength(1)
})

test("a used code or another user's code does not confirm a session", async ({
  server,
  member,
  admin
}) => {
  const usedCode = await requestCode(server, member.user)
  await member.call(authRoutes.confirmCode, { body: { code: usedCode } })
  await backdateSessions(server)

  for (const code of [usedCode, await requestCode(server, admin.user)]) {
    const { body } = await member.request(authRoutes.confirmCode, { body: { code } })
    expect(body.code).toBe('code_invalid')
  }
  await expect(addPasskey(server, member)).rejects.toThrow('passkey_code_required')
})

test('the offer is not repeated after it is accepted or dismissed', async ({
  server,
  member,
  admin
}) => {
  await addPasskey(server, member)
  await admin.call(passkeyRoutes.dismissPasskeyOffer)
  for (const [login, isDue] of Object.entries({ member: false, admin: false, colleague: true })) {
    const client = await server.signIn(login)
    expect(await client.call(passkeyRoutes.getPasskeyOffer)).toEqual({ isDue })
  }
})

test('the offer ends a day after the sign-in', async ({ server, member }) => {
  await backdateSessions(server)
  expect(await member.call(passkeyRoutes.getPasskeyOffer)).toEqual({ isDue: false })
})
