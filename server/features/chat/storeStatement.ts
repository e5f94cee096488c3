import { randomUUID } from 'node:crypto'

import type { Desk } from '@oriel/contract/roles'
import { getSearchTerms } from '@oriel/contract/searchTerms'
import { type Placeholder, type SQL, sql } from 'drizzle-orm'

import { getConversationAccessFilter } from './access'
import type { MessageRow } from './messages'

export const MESSAGE_CHANNEL = 'oriel_messages'
/** The keys of 140 messages fit into one NOTIFY payload of 8,000 bytes. */
export const MAX_BATCH_SIZE = 140

export type NewMessage = Omit<MessageRow, 'id' | 'seq' | 'at'> & {
  /** The desk whose access applies, or null to apply the access of the tenant `senderId`. */
  accessDesk: Desk | null
}

/** One per stored or previously stored message. A message without a row was not authorized. */
export type StoreResult = {
  /** The message's index in the batch. */
  index: number
  isDuplicate: boolean
  id: string
  seq: number
  userId: string
  desk: Desk
}

type StoreParameters<Value> = { batchJson: Value; batchId: Value; at: Value }

export function getStoreParameters(batch: NewMessage[], at: string): StoreParameters<string> {
  const rows = batch.map((message, index) => ({
    index,
    id: randomUUID(),
    conversation_id: message.conversationId,
    client_id: message.clientId,
    sender_id: message.senderId,
    sender_side: message.senderSide,
    recipient_side: message.senderSide === 'tenant' || message.forwardedFrom ? 'desk' : 'tenant',
    access_desk: message.accessDesk,
    body: message.body,
    search_terms: getSearchTerms(message.body).join(' '),
    photo_id: message.photoId,
    image_aspect_ratio: message.imageAspectRatio,
    card: message.card,
    forwarded_from: message.forwardedFrom
  }))
  return { batchJson: JSON.stringify(rows), batchId: randomUUID(), at }
}

/**
 * Authorizes, deduplicates, numbers and stores a batch, updates its conversations, queues its
 * alerts and sends one NOTIFY, all in one statement.
 */
export function buildStoreStatement(parameters: StoreParameters<string | Placeholder>): SQL {
  const at = sql`${parameters.at}::timestamptz`
  const hasAccess = getConversationAccessFilter({
    userId: sql`input.sender_id`,
    staffDesk: sql`input.access_desk`
  })
  return sql`
    with input as (
      select * from json_to_recordset(${parameters.batchJson}::json) as input(
        index int, id uuid, conversation_id uuid, client_id text, sender_id uuid, sender_side text,
        recipient_side text, access_desk text, body text, search_terms tsvector, photo_id uuid,
        image_aspect_ratio float8, card jsonb, forwarded_from text
      )
    ),
    -- Locks in id order, so that the batches of two processes cannot deadlock.
    authorized as (
      select input.*, conversations.user_id, conversations.desk, conversations.last_seq,
        conversations.waiting_since, stored.id as stored_id, stored.seq as stored_seq
      from input
      join conversations on conversations.id = input.conversation_id and ${hasAccess}
      left join lateral (
        select id, seq from messages
        where messages.sender_id = input.sender_id and messages.client_id = input.client_id
        limit 1
      ) stored on true
      order by conversations.id
      for no key update of conversations
    ),
    numbered as (
      select *,
        last_seq + row_number() over conversation_order as seq,
        recipient_side = 'tenant'
          and count(*) filter (where recipient_side = 'tenant') over conversation_order = 1
          as is_first_reply
      from authorized
      where stored_id is null
      window conversation_order as (partition by conversation_id order by index)
    ),
    inserted_messages as (
      insert into messages (
        conversation_id, seq, id, client_id, sender_id, sender_side, recipient_side, body,
        search_terms, photo_id, image_aspect_ratio, card, forwarded_from, at, reply_seconds
      )
      select conversation_id, seq, id, client_id, sender_id, sender_side, recipient_side, body,
        search_terms, photo_id, image_aspect_ratio, card, forwarded_from, ${at},
        case when is_first_reply then extract(epoch from ${at} - waiting_since) end
      from numbered
    ),
    updated_conversations as (
      update conversations set
        last_seq = totals.last_seq,
        last_message_at = ${at},
        desk_unread_count = desk_unread_count + totals.desk_count,
        tenant_unread_count = tenant_unread_count + totals.reply_count,
        waiting_since = case
          when totals.last_reply_seq = totals.last_seq then null
          when totals.reply_count > 0 then ${at}
          else coalesce(waiting_since, ${at})
        end,
        assignee_id = coalesce(assignee_id, totals.first_replier_id),
        is_resolved = false
      from (
        select conversation_id,
          max(seq) as last_seq,
          max(seq) filter (where recipient_side = 'tenant') as last_reply_seq,
          count(*) filter (where recipient_side = 'tenant') as reply_count,
          count(*) filter (where recipient_side = 'desk') as desk_count,
          (array_agg(sender_id) filter (where is_first_reply))[1] as first_replier_id
        from numbered
        group by conversation_id
      ) totals
      where conversations.id = totals.conversation_id
    ),
    queued_alerts as (
      insert into pending_message_alerts (message_keys, at)
      select jsonb_agg(jsonb_build_array(conversation_id, seq)), ${at} from numbered
      having count(*) > 0
      returning pg_notify(
        ${MESSAGE_CHANNEL},
        jsonb_build_object('batchId', ${parameters.batchId}::text, 'keys', message_keys)::text
      )
    )
    select index, false as "isDuplicate", id, seq::int, user_id as "userId", desk from numbered
    union all
    select index, true, stored_id, stored_seq, user_id, desk from authorized
    where stored_id is not null`
}
