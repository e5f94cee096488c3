import { randomUUID } from 'node:crypto'

import { authRoutes } from '@oriel/contract/auth/routes'
import type { Context } from '@oriel/server/context'
import { sessions } from '@oriel/server/db/schema/auth'
import { users } from '@oriel/server/db/schema/people'
import { SESSION_LIFETIME_SECONDS } from '@oriel/server/features/auth/createAuth'
import { getCurrentUser } from '@oriel/server/features/auth/currentUser'
import { signSessionToken } from '@oriel/server/features/auth/sessions'
import { eq } from 'drizzle-orm'

import { TEST_LOGINS } from '../../dev/server/testLogins'
import { createTestClient } from './testClient'

/** Stores the rows of a sign-in, at a fraction of the cost of sending and verifying a code. */
async function insertSession(context: Context, email: string) {
  const { database, auth, clock, settings } = context
  const [viewer] = await database
    .update(users)
    .set({ emailVerified: true })
    .where(eq(users.email, email))
    .returning({ userId: users.id })
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_SECONDS * 1000)
  const [session] = await database
    .insert(sessions)
    .values({ ...viewer, token: randomUUID(), expiresAt, lastActiveAt: clock.now() })
    .returning()
  return {
    accessToken: auth.accessTokens.sign(session),
    refreshToken: await signSessionToken(settings, session.token),
    user: await getCurrentUser(context, viewer)
  }
}

/** `context` is undefined for a server in another process. */
export function createSignInHelpers(url: string, { standIns, context = undefined }) {
  const signedOut = createTestClient(url)
  const clientsByLogin = new Map()

  function getSignInCode(email: string) {
    const mail = standIns.mail.messages.find(
      ({ to, subject }) => to === email && /^\d{6} /.test(subject)
    )
    return mail.subject.slice(0, 6)
  }

  /** Signs in with a code. `login` is a key of TEST_LOGINS or an e-mail address. */
  async function signIn(login: string) {
    const email = TEST_LOGINS[login] ?? login
    await signedOut.call(authRoutes.requestCode, { body: { email } })
    const body = { email, code: getSignInCode(email) }
    return createTestClient(url, await signedOut.call(authRoutes.verifyCode, { body }))
  }

  /** Like `signIn`, without the code if the server runs in this process. */
  async function createSession(login: string) {
    if (!context) return signIn(login)
    return createTestClient(url, await insertSession(context, TEST_LOGINS[login] ?? login))
  }

  /** Like `createSession`, with one shared session per login. */
  function getClient(login: string): ReturnType<typeof signIn> {
    if (!clientsByLogin.has(login)) clientsByLogin.set(login, createSession(login))
    return clientsByLogin.get(login)
  }

  return {
    signedOut,
    getSignInCode,
    signIn,
    createSession,
    getClient,
    signInAll: (logins: string[]) => Promise.all(logins.map(getClient))
  }
}
