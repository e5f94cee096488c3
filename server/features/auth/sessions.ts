import { authErrors, type SessionGrant } from '@oriel/contract/auth/schemas'
import { ApiError, commonErrors } from '@oriel/contract/errors'
import { makeSignature } from 'better-auth/crypto'
import { eq, lt, type SQL, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { rateLimitCounters, sessions, verifications } from '../../db/schema/auth'
import type { Job } from '../../lib/jobQueue'
import { disconnectSockets } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import type { Settings } from '../../lib/settings'
import { ACCESS_TOKEN_LIFETIME_SECONDS } from './accessTokens'
import { getCurrentUser } from './currentUser'

async function findSession(
  { auth }: Context,
  refreshToken = ''
): Promise<{ id: string; userId: string } | undefined> {
  // Other characters cannot be part of a token, and the Headers constructor throws on some.
  if (!/^[\w.+/=%-]+$/.test(refreshToken)) return undefined
  const headers = new Headers({ authorization: `Bearer ${refreshToken}` })
  return (await auth.api.getSession({ headers }))?.session
}

/** Returns the signed session token from the response headers of a Better Auth sign-in. */
export function getIssuedRefreshToken(headers: Headers): string {
  const refreshToken = headers.get('set-auth-token')
  if (!refreshToken) throw new Error('sign-in response has no set-auth-token header')
  return refreshToken
}

/** Returns the refresh token for the `token` column of a session. */
export async function signSessionToken(settings: Settings, token: string): Promise<string> {
  return `${token}.${await makeSignature(token, settings.AUTH_SECRET)}`
}

/** Returns headers with which Better Auth's API acts for the session `sessionId`. */
export async function createSessionHeaders(
  { database, settings }: Context,
  sessionId: string
): Promise<Headers> {
  const [session] = await database.select().from(sessions).where(eq(sessions.id, sessionId))
  if (!session) throw new ApiError(commonErrors.unauthenticated)
  return new Headers({ authorization: `Bearer ${await signSessionToken(settings, session.token)}` })
}

/** Extends the session of `refreshToken` and issues an access token for it. */
export async function createSessionGrant(
  context: Context,
  refreshToken?: string,
  device: { deviceName?: string; userAgent?: string } = {}
): Promise<SessionGrant> {
  const session = await findSession(context, refreshToken)
  const viewer = session && (await context.auth.loadSessionViewer(session.id))
  if (!viewer) throw new ApiError(authErrors.session_expired)
  await context.database
    .update(sessions)
    .set({ ...device, lastActiveAt: context.clock.now() })
    .where(eq(sessions.id, session.id))
  return {
    accessToken: context.auth.accessTokens.sign(session),
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
    refreshToken,
    user: await getCurrentUser(context, viewer),
    serverTime: context.clock.now()
  }
}

/** Deletes the sessions that match `filter` and closes their sockets. */
export async function revokeSessions(context: Context, filter: SQL): Promise<void> {
  await runInTransaction(context, async ({ database }) => {
    const revoked = await database.delete(sessions).where(filter).returning({ id: sessions.id })
    await disconnectSockets(
      database,
      revoked.map(({ id }): Topic => `session:${id}`)
    )
  })
}

/** Succeeds for a session that has already ended, so that a client can repeat the call. */
export async function signOut(
  context: Context,
  tokens: { accessToken?: string; refreshToken?: string }
): Promise<void> {
  const sessionId =
    context.auth.accessTokens.getSessionId(tokens.accessToken) ??
    (await findSession(context, tokens.refreshToken))?.id
  if (sessionId) await revokeSessions(context, eq(sessions.id, sessionId))
}

export const deleteExpiredAuthRowsJob: Job = {
  name: 'delete-expired-auth-rows',
  cron: '7 * * * *',
  async run(context) {
    const { database, clock } = context
    await revokeSessions(context, lt(sessions.expiresAt, sql`now()`))
    await database.delete(verifications).where(lt(verifications.expiresAt, sql`now()`))
    await database.delete(rateLimitCounters).where(lt(rateLimitCounters.resetsAt, clock.now()))
  }
}
