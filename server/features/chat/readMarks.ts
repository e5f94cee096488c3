import { and, eq, gt } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { conversations, messages } from '../../db/schema/chat'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { dismissNotifications } from '../notifications/notifyUsers'
import { getConversationTopics, getViewerSide } from './access'
import { getConversationRow } from './conversationRows'
import { getAlertCollapseKey } from './messageAlerts'

/** A desk shares one read position. It only moves forward. */
export function markConversationRead(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  requestedSeq = Infinity
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    const conversation = await getConversationRow(context, viewer, conversationId, { lock: true })
    const side = getViewerSide(viewer)
    const seq = Math.min(requestedSeq, conversation.lastSeq)
    if (seq <= conversation[`${side}ReadSeq`]) return

    const unreadCount = await database.$count(
      messages,
      and(
        eq(messages.conversationId, conversationId),
        gt(messages.seq, seq),
        eq(messages.recipientSide, side)
      )
    )
    await database
      .update(conversations)
      .set(
        side === 'desk'
          ? { deskReadSeq: seq, deskUnreadCount: unreadCount }
          : { tenantReadSeq: seq, tenantUnreadCount: unreadCount }
      )
      .where(eq(conversations.id, conversationId))
    await publishEvent(database, getConversationTopics(conversation), {
      type: 'chat.read',
      conversationId,
      side,
      seq
    })
    if (unreadCount === 0) {
      await dismissNotifications(context, getAlertCollapseKey(conversationId, side))
    }
  })
}
