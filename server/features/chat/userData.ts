import { and, eq, inArray, isNotNull, ne, type SQL } from 'drizzle-orm'

import type { Context, UserDataHooks } from '../../context'
import { isAnyId } from '../../db/queries'
import { conversations, messages, staffNotes } from '../../db/schema/chat'
import { notifications } from '../../db/schema/notifications'
import { deleteNotifications } from '../notifications/notifications'
import { deleteUnreferencedPhotos } from '../photos/photos'
import { publishInboxUpdate } from './conversationRows'
import { exportMessages } from './exportMessages'
import { getConversationAppPath } from './messageAlerts'

async function unassignConversations(context: Context, filter: SQL | undefined): Promise<void> {
  const unassigned = await context.database
    .update(conversations)
    .set({ assigneeId: null })
    .where(filter)
    .returning()
  for (const conversation of unassigned.filter(({ isResolved }) => !isResolved)) {
    await publishInboxUpdate(context, conversation)
  }
}

export const chatUserData: UserDataHooks = {
  name: 'messages',

  async applyRoleChange(context, user) {
    // A tenant keeps their conversations, and management has access to all.
    if (!user.staffDesk || user.staffDesk === 'management') return
    await unassignConversations(
      context,
      and(eq(conversations.assigneeId, user.userId), ne(conversations.desk, user.staffDesk))
    )
    await deleteNotifications(
      context,
      and(eq(notifications.userId, user.userId), eq(notifications.kind, 'chat'))
    )
  },

  async releaseHoldings(context, { userIds }) {
    await unassignConversations(context, isAnyId(conversations.assigneeId, userIds))
    const resolved = await context.database
      .update(conversations)
      .set({ isResolved: true, waitingSince: null })
      .where(
        and(
          isAnyId(conversations.userId, userIds),
          isNotNull(conversations.lastMessageAt),
          eq(conversations.isResolved, false)
        )
      )
      .returning()
    for (const conversation of resolved) await publishInboxUpdate(context, conversation)
  },

  exportPage: exportMessages,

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
    await deleteNotifications(context, inArray(notifications.path, ids.map(getConversationAppPath)))
    await database.delete(staffNotes).where(inArray(staffNotes.conversationId, ids))
    await database.delete(conversations).where(inArray(conversations.id, ids))
    for (const conversation of owned) await publishInboxUpdate(context, conversation)
    await deleteUnreferencedPhotos(
      context,
      deleted.flatMap(({ photoId }) => photoId ?? [])
    )
  }
}
