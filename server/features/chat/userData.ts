import { and, eq, inArray, isNotNull } from 'drizzle-orm'

import type { UserDataHooks } from '../../context'
import { isAnyId } from '../../db/queries'
import { conversations, messages, staffNotes } from '../../db/schema/chat'
import { notifications } from '../../db/schema/notifications'
import { users } from '../../db/schema/people'
import { publishEvent } from '../../lib/realtime/publish'
import { deleteUnreferencedPhotos } from '../photos/photos'
import { getInboxTopics } from './access'
import { getAlertCollapseKey } from './messageAlerts'
import { messageColumns, toMessage } from './messages'

export const chatUserData: UserDataHooks = {
  name: 'messages',

  async releaseHoldings({ database }, { userIds }) {
    const unassigned = await database
      .update(conversations)
      .set({ assigneeId: null })
      .where(isAnyId(conversations.assigneeId, userIds))
      .returning()
    const resolved = await database
      .update(conversations)
      .set({ isResolved: true, waitingSince: null })
      .where(and(isAnyId(conversations.userId, userIds), isNotNull(conversations.waitingSince)))
      .returning()
    for (const { id, desk } of [...unassigned.filter((row) => !row.isResolved), ...resolved]) {
      await publishEvent(database, getInboxTopics(desk), {
        type: 'inbox.updated',
        conversationId: id
      })
    }
  },

  async exportData({ database }, viewer) {
    const ownerColumn = viewer.role === 'staff' ? messages.senderId : conversations.userId
    const rows = await database
      .select({ ...messageColumns, desk: conversations.desk })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(eq(ownerColumn, viewer.userId))
      .orderBy(messages.conversationId, messages.seq)
    return rows.map((row) => ({ ...toMessage(row), desk: row.desk }))
  },

  /** Deletes a tenant's conversations. A staff member's replies stay in the tenants' history. */
  async eraseData(context, userId) {
    const { database } = context
    const owned = await database
      .select()
      .from(conversations)
      .where(eq(conversations.userId, userId))
    const ids = owned.map(({ id }) => id)
    const deleted = await database
      .delete(messages)
      .where(inArray(messages.conversationId, ids))
      .returning({ photoId: messages.photoId })
    const deskAlertKeys = ids.map((id) => getAlertCollapseKey(id, 'desk'))
    await database.delete(notifications).where(inArray(notifications.collapseKey, deskAlertKeys))
    await database.delete(staffNotes).where(inArray(staffNotes.conversationId, ids))
    await database.delete(conversations).where(inArray(conversations.id, ids))
    await deleteUnreferencedPhotos(
      context,
      deleted.flatMap(({ photoId }) => photoId ?? [])
    )
  }
}
