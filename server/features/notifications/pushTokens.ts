import { ApiError, commonErrors } from '@oriel/contract/errors'
import type { PushRegistration } from '@oriel/contract/notifications/schemas'
import { eq, type SQL, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isForeignKeyViolation } from '../../db/errors'
import { acquireTransactionLock } from '../../db/queries'
import { pushTokens } from '../../db/schema/notifications'
import { listPushPlatforms } from '../../lib/push/pushSenders'
import type { SessionViewer } from '../../lib/viewer'

/** A subquery for the ids of the sessions of `userId` that this server can push to. */
export function selectPushSessionIds({ pushSenders }: Context, userId: SQL): SQL {
  return sql`
    select sessions.id from sessions
    join push_tokens on push_tokens.session_id = sessions.id
    where sessions.user_id = ${userId} and sessions.expires_at > now()
      and push_tokens.platform = any(${sql.param(listPushPlatforms(pushSenders))}::text[])`
}

export async function registerPushToken(
  context: Context,
  { sessionId }: SessionViewer,
  registration: PushRegistration
): Promise<void> {
  try {
    await runInTransaction(context, async ({ database }) => {
      await acquireTransactionLock(database, `push-token:${registration.token}`)
      await database.delete(pushTokens).where(eq(pushTokens.token, registration.token))
      await database
        .insert(pushTokens)
        .values({ sessionId, ...registration })
        .onConflictDoUpdate({ target: pushTokens.sessionId, set: registration })
    })
  } catch (error) {
    // The session was revoked after this request was authenticated.
    throw isForeignKeyViolation(error) ? new ApiError(commonErrors.unauthenticated) : error
  }
}

export async function deletePushToken({ database }: Context, viewer: SessionViewer): Promise<void> {
  await database.delete(pushTokens).where(eq(pushTokens.sessionId, viewer.sessionId))
}
