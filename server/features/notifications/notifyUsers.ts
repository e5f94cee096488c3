import type {
  LocalizedNotificationText,
  NotificationKind
} from '@oriel/contract/notifications/schemas'
import { eq, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { notifications } from '../../db/schema/notifications'
import { publishEvent } from '../../lib/realtime/publish'
import { getUserTopics, markRowsRead } from './notifications'
import { selectPushSessionIds } from './pushTokens'
import { sendPushJob } from './sendPushJob'
import { truncateNotificationText } from './truncateText'

export type NewNotification = {
  userIds: string[]
  kind: NotificationKind
  text: LocalizedNotificationText
  /** The app address that the notification opens, such as `/office?unitId=…`. */
  path: string
  /** Replaces each user's earlier notification with this key. Unique per user within one call. */
  collapseKey?: string
}

type StoredNotification = {
  notificationId: string
  revision: number
  userId: string
  isMuted: boolean
  pushSessionIds: string[]
}

/** One change of these kinds can cause thousands of pushes, which must not delay a personal one. */
const BROADCAST_KINDS: NotificationKind[] = ['notices', 'unit_status']

function getPushPriority(items: NewNotification[]): number {
  return items.every(({ kind }) => BROADCAST_KINDS.includes(kind)) ? 0 : 1
}

async function storeNotifications(
  context: Context,
  items: NewNotification[],
  at: string
): Promise<StoredNotification[]> {
  const records = items.map((item) => ({ ...item, text: truncateNotificationText(item.text) }))
  const { rows } = await context.database.execute<StoredNotification>(sql`
    with stored as (
      insert into notifications (user_id, kind, text, path, collapse_key, at)
      select users.id, item.kind, item.text, item.path, item."collapseKey", ${at}
      from jsonb_to_recordset(${JSON.stringify(records)})
        as item("userIds" uuid[], kind text, text jsonb, path text, "collapseKey" text)
      join users on users.id = any(item."userIds") and users.deactivated_at is null
      order by item."collapseKey", users.id
      on conflict (collapse_key, user_id) do update
        set text = excluded.text, path = excluded.path, at = excluded.at, read_at = null,
          revision = notifications.revision + 1
      returning id, revision, user_id, kind
    )
    select stored.id as "notificationId", stored.revision, stored.user_id as "userId",
      muted.kind is not null as "isMuted",
      array(${selectPushSessionIds(context, sql`stored.user_id`)}) as "pushSessionIds"
    from stored
    left join muted_notification_kinds muted using (user_id, kind)`)
  return rows
}

/**
 * Creates every notification of the product. Call it in the transaction of the change. It runs at
 * most four statements for any number of items and users.
 */
export async function notifyUsers(context: Context, items: NewNotification[]): Promise<void> {
  if (items.length === 0) return
  const { database, clock, jobs } = context
  const at = clock.now()
  const stored = await storeNotifications(context, items, at)
  const alerting = stored.filter(({ isMuted }) => !isMuted)
  const muted = stored.filter(({ isMuted }) => isMuted)
  await publishEvent(database, getUserTopics(alerting), { type: 'notification.created', at })
  await publishEvent(database, getUserTopics(muted), { type: 'notifications.updated' })
  await jobs.enqueue(
    database,
    sendPushJob,
    alerting.flatMap(({ notificationId, revision, pushSessionIds }) =>
      pushSessionIds.map((sessionId) => ({ notificationId, revision, sessionId }))
    ),
    { priority: getPushPriority(items) }
  )
}

/** Marks every user's notification with `collapseKey` as read, once its subject is dealt with. */
export function dismissNotifications(context: Context, collapseKey: string): Promise<void> {
  return markRowsRead(context, eq(notifications.collapseKey, collapseKey))
}
