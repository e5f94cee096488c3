import { NOTIFICATION_KINDS_BY_ROLE } from '@oriel/contract/notifications/schemas'
import { and, eq, notInArray } from 'drizzle-orm'

import type { UserDataHooks } from '../../context'
import { mutedNotificationKinds, notifications } from '../../db/schema/notifications'
import { deleteNotifications, getNotificationFilter, notificationColumns } from './notifications'
import { getNotificationSettings } from './notificationSettings'

export const notificationUserData: UserDataHooks = {
  name: 'notifications',

  applyRoleChange(context, { userId, accessRole }) {
    const hasOtherKind = notInArray(notifications.kind, [...NOTIFICATION_KINDS_BY_ROLE[accessRole]])
    return deleteNotifications(context, and(eq(notifications.userId, userId), hasOtherKind))
  },

  async exportData(context, viewer) {
    const { mutedKinds } = await getNotificationSettings(context, viewer)
    const rows = await context.database
      .select(notificationColumns)
      .from(notifications)
      .where(getNotificationFilter(viewer))
      .orderBy(notifications.at)
    const items = rows.map(({ kind, text, at, readAt }) => ({
      kind,
      ...text[viewer.locale],
      at,
      readAt
    }))
    return { mutedKinds, items }
  },

  async eraseData({ database }, userId) {
    await database.delete(notifications).where(eq(notifications.userId, userId))
    await database.delete(mutedNotificationKinds).where(eq(mutedNotificationKinds.userId, userId))
  }
}
