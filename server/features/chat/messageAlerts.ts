import type { ChatSide } from '@oriel/contract/chat/schemas'
import type { Desk } from '@oriel/contract/roles'
import { sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { type NewNotification, notifyUsers } from '../notifications/notifyUsers'
import { listDeskRecipientIds } from '../people/people'
import { PREVIEW_LENGTH } from './conversations'
import { getMessageAlertText, type MessageSummary } from './texts'

/** A recipient who has the conversation open marks a message as read within this delay. */
const ALERT_DELAY_SECONDS = 1.5
export const ALERT_POLL_INTERVAL_MS = 1000
const MAX_BATCHES_PER_POLL = 5000

type UnreadMessage = MessageSummary & {
  conversationId: string
  recipientSide: ChatSide
  tenantId: string
  assigneeId: string | null
}

export function getConversationAppPath(conversationId: string): string {
  return `/chat/${conversationId}`
}

export function getAlertCollapseKey(conversationId: string, recipientSide: ChatSide): string {
  return `chat:${conversationId}:${recipientSide}`
}

/** Removes the due outbox rows. Returns the newest unread message per conversation and side. */
async function takeUnreadMessages({ database, clock }: Context): Promise<UnreadMessage[]> {
  const { rows } = await database.execute<UnreadMessage>(sql`
    with due as (
      delete from pending_message_alerts
      where id = any(array(
        select id from pending_message_alerts
        where at <= ${clock.now()}::timestamptz - make_interval(secs => ${ALERT_DELAY_SECONDS})
        order by id limit ${MAX_BATCHES_PER_POLL}
        for update skip locked
      ))
      returning message_keys
    ),
    ranges as (
      select (key->>0)::uuid as conversation_id, min((key->1)::int) as first_seq, max((key->1)::int) as last_seq
      from due, jsonb_array_elements(message_keys) key
      group by key->>0
    )
    select conversations.id as "conversationId", conversations.desk,
      conversations.user_id as "tenantId", conversations.assignee_id as "assigneeId",
      recipient.side as "recipientSide", users.name as "senderName", companies.name as "companyName",
      left(newest.body, ${PREVIEW_LENGTH}) as preview, newest.photo_id is not null as "hasImage"
    from ranges
    join conversations on conversations.id = ranges.conversation_id
    join lateral (
      values ('tenant', tenant_read_seq, tenant_unread_count), ('desk', desk_read_seq, desk_unread_count)
    ) recipient(side, read_seq, unread_count) on recipient.unread_count > 0
    cross join lateral (
      select sender_id, body, photo_id from messages
      where conversation_id = conversations.id and recipient_side = recipient.side
        and seq between greatest(ranges.first_seq, recipient.read_seq + 1) and ranges.last_seq
      order by seq desc limit 1
    ) newest
    join users on users.id = newest.sender_id
    left join companies on companies.id = users.company_id`)
  return rows
}

export function sendMessageAlerts(context: Context): Promise<void> {
  return runInTransaction(context, async (context) => {
    const unreadMessages = await takeUnreadMessages(context)
    if (unreadMessages.length === 0) return
    const recipientIdsByDesk = new Map<Desk, string[]>()
    for (const desk of new Set(unreadMessages.map((message) => message.desk))) {
      recipientIdsByDesk.set(desk, await listDeskRecipientIds(context, desk))
    }

    function getRecipientIds(message: UnreadMessage): string[] {
      if (message.recipientSide === 'tenant') return [message.tenantId]
      const recipientIds = new Set(recipientIdsByDesk.get(message.desk))
      if (message.assigneeId) recipientIds.add(message.assigneeId)
      return [...recipientIds]
    }

    const alerts = unreadMessages.map((message): NewNotification => ({
      userIds: getRecipientIds(message),
      kind: 'chat',
      text: getMessageAlertText(message),
      path: getConversationAppPath(message.conversationId),
      collapseKey: getAlertCollapseKey(message.conversationId, message.recipientSide)
    }))
    await notifyUsers(context, alerts)
  })
}
