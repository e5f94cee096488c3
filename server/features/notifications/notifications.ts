import { idSchema, instantSchema } from '@oriel/contract/fields'
import {
  MAX_UNREAD_ITEMS,
  NOTIFICATION_KINDS_BY_ROLE,
  NOTIFICATION_RETENTION_DAYS,
  type ReadSelection,
  type UnreadNotifications,
  type UserNotification
} from '@oriel/contract/notifications/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { addMinutes } from '@oriel/contract/time'
import { and, desc, eq, inArray, isNull, lt, lte, ne, type SQL } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { createKeyset } from '../../db/pagination'
import { isAnyId } from '../../db/queries'
import { notifications } from '../../db/schema/notifications'
import type { Job } from '../../lib/jobQueue'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import type { Viewer } from '../../lib/viewer'

export const notificationColumns = {
  id: notifications.id,
  kind: notifications.kind,
  text: notifications.text,
  path: notifications.path,
  at: notifications.at,
  readAt: notifications.readAt
}

/** A user who loses access to invoices also loses the earlier notifications about them. */
export function getNotificationFilter(viewer: Viewer): SQL | undefined {
  const seesInvoices = NOTIFICATION_KINDS_BY_ROLE[viewer.accessRole].includes('invoices')
  return and(
    eq(notifications.userId, viewer.userId),
    seesInvoices ? undefined : ne(notifications.kind, 'invoices')
  )
}

export function getUserTopics(rows: { userId: string }[]): Topic[] {
  return rows.map(({ userId }): Topic => `user:${userId}`)
}

export async function listNotifications(
  { database }: Context,
  viewer: Viewer,
  query: PageQuery
): Promise<Page<UserNotification>> {
  const keyset = createKeyset(query, 'desc', [
    [notifications.at, instantSchema],
    [notifications.id, idSchema]
  ])
  const rows = await database
    .select(notificationColumns)
    .from(notifications)
    .where(and(getNotificationFilter(viewer), keyset.filter))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, ({ at, id }) => [at, id])
}

export async function getUnreadNotifications(
  { database }: Context,
  viewer: Viewer
): Promise<UnreadNotifications> {
  const isUnread = and(getNotificationFilter(viewer), isNull(notifications.readAt))
  const items = await database
    .select(notificationColumns)
    .from(notifications)
    .where(isUnread)
    .orderBy(desc(notifications.at), desc(notifications.id))
    .limit(MAX_UNREAD_ITEMS)
  const isComplete = items.length < MAX_UNREAD_ITEMS
  return {
    items,
    count: isComplete ? items.length : await database.$count(notifications, isUnread)
  }
}

export async function markRowsRead(
  { database, clock }: Context,
  filter: SQL | undefined
): Promise<void> {
  // Locks rows in the order in which `notifyUsers` does, which rules out a deadlock with it.
  const lockedIds = database
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(filter, isNull(notifications.readAt)))
    .orderBy(notifications.collapseKey, notifications.userId)
    .for('no key update')
  const rows = await database
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(inArray(notifications.id, lockedIds))
    .returning({ userId: notifications.userId })
  await publishEvent(database, getUserTopics(rows), { type: 'notifications.updated' })
}

export function markNotificationsRead(
  context: Context,
  viewer: Viewer,
  { ids, until }: ReadSelection
): Promise<void> {
  const filter = and(
    getNotificationFilter(viewer),
    ids && isAnyId(notifications.id, ids),
    until ? lte(notifications.at, until) : undefined
  )
  return runInTransaction(context, (context) => markRowsRead(context, filter))
}

/** Deletes the notifications that match `filter`, and makes their recipients refetch. */
export async function deleteNotifications(
  { database }: Context,
  filter: SQL | undefined
): Promise<void> {
  const rows = await database
    .delete(notifications)
    .where(filter)
    .returning({ userId: notifications.userId })
  await publishEvent(database, getUserTopics(rows), { type: 'notifications.updated' })
}

export const deleteOldNotificationsJob: Job = {
  name: 'delete-old-notifications',
  cron: '23 2 * * *',
  async run({ database, clock }) {
    const cutoff = addMinutes(clock.now(), -NOTIFICATION_RETENTION_DAYS * 24 * 60)
    await database.delete(notifications).where(lt(notifications.at, cutoff))
  }
}
