import { eq } from 'drizzle-orm'

import type { UserDataHooks } from '../../context'
import { mutedNotificationKinds, notifications } from '../../db/schema/notifications'
import { getNotificationFilter, notificationColumns } from './notifications'
import { getNotificationSettings } from './notificationSettings'

export const notificationUserData: UserDataHooks = {
  name: 'notifications',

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
