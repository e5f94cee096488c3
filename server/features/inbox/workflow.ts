import { chatErrors, type Conversation } from '@oriel/contract/chat/schemas'
import { ApiError, createFieldError } from '@oriel/contract/errors'
import { and, eq, gt, inArray, ne } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { conversations, messages } from '../../db/schema/chat'
import { users } from '../../db/schema/people'
import { getViewerDesk, type Viewer } from '../../lib/viewer'
import {
  type ConversationRow,
  ensureConversation,
  getConversationRow,
  publishInboxUpdate
} from '../chat/conversationRows'
import { getConversation } from '../chat/conversations'
import { getConversationAppPath } from '../chat/messageAlerts'
import { notifyUsers } from '../notifications/notifyUsers'
import { listActiveUserIds } from '../people/people'
import { getHandoverText } from './texts'

async function updateConversation(
  context: Context,
  viewer: Viewer,
  { id, desk }: ConversationRow,
  changes: Partial<ConversationRow>
): Promise<Conversation> {
  await context.database.update(conversations).set(changes).where(eq(conversations.id, id))
  await publishInboxUpdate(context, { id, desk })
  return getConversation(context, viewer, id)
}

export async function startConversation(
  context: Context,
  viewer: Viewer,
  userId: string
): Promise<Conversation> {
  const isTenant = and(eq(users.id, userId), ne(users.role, 'staff'))
  const tenantId = getRowOrNotFound(await listActiveUserIds(context, isTenant))
  const conversationId = await ensureConversation(context, tenantId, getViewerDesk(viewer))
  return getConversation(context, viewer, conversationId)
}

async function assertAssignable(
  context: Context,
  row: ConversationRow,
  assigneeId: string
): Promise<void> {
  const hasAccess = and(
    eq(users.id, assigneeId),
    inArray(users.staffDesk, [row.desk, 'management'])
  )
  if ((await listActiveUserIds(context, hasAccess)).length === 0) {
    throw createFieldError('assigneeId')
  }
}

export function assignConversation(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  assigneeId: string | null
): Promise<Conversation> {
  return runInTransaction(context, async (context) => {
    const row = await getConversationRow(context, viewer, conversationId, { lock: true })
    if (assigneeId) await assertAssignable(context, row, assigneeId)
    const conversation = await updateConversation(context, viewer, row, { assigneeId })
    const isHandover = assigneeId && assigneeId !== viewer.userId && assigneeId !== row.assigneeId
    if (isHandover && conversation.inbox) {
      await notifyUsers(context, [
        {
          userIds: [assigneeId],
          kind: 'chat',
          text: getHandoverText(viewer.name, conversation.inbox.companyName),
          path: getConversationAppPath(conversationId)
        }
      ])
    }
    return conversation
  })
}

export function setConversationResolved(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  { isResolved, seenSeq }: { isResolved: boolean; seenSeq?: number }
): Promise<Conversation> {
  return runInTransaction(context, async (context) => {
    const row = await getConversationRow(context, viewer, conversationId, { lock: true })
    if (!isResolved) return updateConversation(context, viewer, row, { isResolved })
    const unseenCount = await context.database.$count(
      messages,
      and(
        eq(messages.conversationId, conversationId),
        gt(messages.seq, seenSeq ?? row.lastSeq),
        eq(messages.recipientSide, 'desk')
      )
    )
    if (unseenCount > 0) throw new ApiError(chatErrors.conversation_has_new_message)
    return updateConversation(context, viewer, row, { isResolved, waitingSince: null })
  })
}
