import type { Message } from '@oriel/contract/chat/schemas'
import { idSchema, instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import type { Desk } from '@oriel/contract/roles'
import { and, eq } from 'drizzle-orm'
import { z } from 'zod'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { conversations, messages } from '../../db/schema/chat'
import { users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { messageColumns, toMessage } from './messages'

const SORT_FIELD_SCHEMAS = { at: instantSchema, conversationId: idSchema, seq: z.int32() }

const TENANT_SCOPE = {
  ownerColumn: conversations.userId,
  sortFields: ['conversationId', 'seq']
} as const
// Replies are spread over the whole table, which is stored in time order.
const STAFF_SCOPE = {
  ownerColumn: messages.senderId,
  sortFields: ['at', 'conversationId', 'seq']
} as const

/** Returns a page of the messages in a tenant's conversations, or of a staff member's replies. */
export async function exportMessages(
  { database }: Context,
  viewer: Viewer,
  query: PageQuery
): Promise<Page<Message & { desk: Desk }>> {
  const { ownerColumn, sortFields } = viewer.role === 'staff' ? STAFF_SCOPE : TENANT_SCOPE
  const keyset = createKeyset(
    query,
    'asc',
    sortFields.map((field) => [messages[field], SORT_FIELD_SCHEMAS[field]])
  )
  const rows = await database
    .select({ ...messageColumns, desk: conversations.desk })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(eq(ownerColumn, viewer.userId), keyset.filter))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const items = rows.map((row) => ({ ...toMessage(row), desk: row.desk }))
  return keyset.toPage(items, (item) => sortFields.map((field) => item[field]))
}
