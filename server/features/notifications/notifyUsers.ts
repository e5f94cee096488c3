import type {
  LocalizedNotificationText,
  NotificationKind
} from '@oriel/contract/notifications/schemas'
import { and, eq, isNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { notifications } from '../../db/schema/notifications'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'

export type NewNotification = {
  userIds: string[]
  kind: NotificationKind
  text: LocalizedNotificationText
  /** The app address that the notification opens, such as `/office?unitId=…`. */
  path: string
  /** Replaces each user's earlier notification with this key. Unique per user within one call. */
  collapseKey?: string
}

async function publishNotificationsUpdated(
  context: Context,
  rows: { userId: string }[]
): Promise<void> {
  const topics = rows.map(({ userId }): Topic => `user:${userId}`)
  await publishEvent(context.database, topics, { type: 'notifications.updated' })
}

/** The one way to tell users about something. Call it in the transaction of the change. */
export async function notifyUsers(context: Context, items: NewNotification[]): Promise<void> {
  if (items.length === 0) return
  const { rows } = await context.database.execute<{ userId: string }>(sql`
    insert into notifications (user_id, kind, text, path, collapse_key, at)
    select users.id, item.kind, item.text, item.path, item."collapseKey", ${context.clock.now()}
    from jsonb_to_recordset(${JSON.stringify(items)})
      as item("userIds" uuid[], kind text, text jsonb, path text, "collapseKey" text)
    join users on users.id = any(item."userIds") and users.deactivated_at is null
    order by item."collapseKey", users.id
    on conflict (collapse_key, user_id) do update
      set text = excluded.text, path = excluded.path, at = excluded.at, read_at = null
    returning user_id as "userId"`)
  await publishNotificationsUpdated(context, rows)
}

/** Marks every user's notification with `collapseKey` as read, once its subject is dealt with. */
export async function dismissNotifications(context: Context, collapseKey: string): Promise<void> {
  const rows = await context.database
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(and(eq(notifications.collapseKey, collapseKey), isNull(notifications.readAt)))
    .returning({ userId: notifications.userId })
  await publishNotificationsUpdated(context, rows)
}
