import { chatRoutes } from '@oriel/contract/chat/routes'
import type { Message, MessageSearchResult } from '@oriel/contract/chat/schemas'
import { idSchema, instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { buildRoutePath } from '@oriel/contract/route'
import { getSearchTerms } from '@oriel/contract/searchTerms'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import type { Context } from '../../context'
import { createKeyset, toSinglePage } from '../../db/pagination'
import { getRowOrNotFound } from '../../db/queries'
import { conversations, type MessageKey, messages } from '../../db/schema/chat'
import { users } from '../../db/schema/people'
import { searchNewestFirst } from '../../db/searchNewestFirst'
import type { Viewer } from '../../lib/viewer'
import { getConversationAccessFilter } from './access'

export type MessageRow = Omit<Message, 'imageUrl'> & { photoId: string | null }
type SearchRow = MessageRow & Pick<MessageSearchResult, 'desk' | 'tenantName'>

const tenants = alias(users, 'tenants')

/** Requires a join of `users` on the sender. */
export const messageColumns = {
  id: messages.id,
  conversationId: messages.conversationId,
  seq: messages.seq,
  clientId: messages.clientId,
  senderId: messages.senderId,
  senderName: users.name,
  senderSide: messages.senderSide,
  body: messages.body,
  photoId: messages.photoId,
  imageAspectRatio: messages.imageAspectRatio,
  card: messages.card,
  forwardedFrom: messages.forwardedFrom,
  at: messages.at
}

export function toMessage(row: MessageRow): Message {
  const params = { id: row.conversationId, seq: row.seq }
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    clientId: row.clientId,
    senderId: row.senderId,
    senderName: row.senderName,
    senderSide: row.senderSide,
    body: row.body,
    imageUrl: row.photoId && buildRoutePath(chatRoutes.getMessagePhoto, { params }),
    imageAspectRatio: row.imageAspectRatio,
    card: row.card,
    forwardedFrom: row.forwardedFrom,
    at: row.at
  }
}

export async function getMessageRow(
  { database }: Context,
  viewer: Viewer,
  [conversationId, seq]: MessageKey
): Promise<MessageRow> {
  const rows = await database
    .select(messageColumns)
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.seq, seq),
        getConversationAccessFilter(viewer)
      )
    )
  return getRowOrNotFound(rows)
}

export async function searchMessages(
  { database }: Context,
  viewer: Viewer,
  query: PageQuery & { search: string }
): Promise<Page<MessageSearchResult>> {
  // Terms consist of letters and digits only, so they cannot contain tsquery operators.
  const prefixQuery = getSearchTerms(query.search)
    .map((term) => `${term}:*`)
    .join(' & ')
  if (prefixQuery === '') return toSinglePage([])
  const keyset = createKeyset(query, 'desc', [
    [messages.at, instantSchema],
    [messages.id, idSchema]
  ])
  const selectPage = (filter?: SQL): Promise<SearchRow[]> =>
    database
      .select({ ...messageColumns, desk: conversations.desk, tenantName: tenants.name })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .innerJoin(tenants, eq(tenants.id, conversations.userId))
      .where(and(filter, getConversationAccessFilter(viewer), keyset.filter))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit)
  const searchFilter = sql`${messages.searchTerms} @@ ${prefixQuery}::tsquery`
  // A tenant's search is already bounded by their own conversations.
  const rows =
    viewer.role === 'staff'
      ? await searchNewestFirst(
          database,
          { searchFilter, sortColumn: messages.at, keyset },
          selectPage
        )
      : await selectPage(searchFilter)
  const results = rows.map((row) => ({
    ...toMessage(row),
    desk: row.desk,
    tenantName: row.tenantName
  }))
  return keyset.toPage(results, (result) => [result.at, result.id])
}
