import type { PushRegistration } from '@oriel/contract/notifications/schemas'
import { and, eq, isNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { notifications, pushTokens } from '../../db/schema/notifications'
import { users } from '../../db/schema/people'
import type { Job } from '../../lib/jobQueue'
import type { PushMessage } from '../../lib/push/pushSender'

type PushJobData = { notificationId: string; revision: number; sessionId: string }

/** Returns undefined if the notification is now read or replaced, or the session has ended. */
async function loadPush(
  { database }: Context,
  { notificationId, revision, sessionId }: PushJobData
): Promise<(PushRegistration & { message: PushMessage }) | undefined> {
  const [row] = await database
    .select({
      platform: pushTokens.platform,
      token: pushTokens.token,
      locale: users.locale,
      text: notifications.text,
      kind: notifications.kind,
      path: notifications.path,
      unreadCount: sql<number>`(
        select count(*)::int from notifications unread
        where unread.user_id = ${users.id} and unread.read_at is null)`
    })
    .from(notifications)
    .innerJoin(users, and(eq(users.id, notifications.userId), isNull(users.deactivatedAt)))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessionId))
    .where(
      and(
        eq(notifications.id, notificationId),
        eq(notifications.revision, revision),
        isNull(notifications.readAt)
      )
    )
  if (!row) return undefined
  const { platform, token, locale, text, ...fields } = row
  return { platform, token, message: { notificationId, ...text[locale], ...fields } }
}

export const sendPushJob: Job<PushJobData> = {
  name: 'send-push',
  async run(context, data) {
    const push = await loadPush(context, data)
    if (!push) return
    const { platform, token, message } = push
    const result = await context.pushSenders[platform]?.send(token, message)
    if (result?.status === 'dead_token') {
      await context.database.delete(pushTokens).where(eq(pushTokens.token, token))
    }
    if (result?.status === 'refused') {
      context.logger.error({ platform, reason: result.reason }, 'push service refused a message')
    }
  }
}
