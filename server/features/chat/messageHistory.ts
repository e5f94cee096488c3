import type { Message } from '@oriel/contract/chat/schemas'
import { assertNoFieldErrors } from '@oriel/contract/errors'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import type { Database } from '../../db/connection'
import { conversations, messages } from '../../db/schema/chat'
import { users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { getConversationAccessFilter } from './access'
import { getConversationRow } from './conversationRows'
import { messageColumns, type MessageRow, toMessage } from './messages'

type PageStatement = { execute: (values: Record<string, unknown>) => Promise<MessageRow[]> }

const MAX_SEQ = 2 ** 31 - 1
const CURSOR_PATTERN = /^\d{1,9}$/

// Building and planning this query costs more than running it, so it is prepared once per pool.
const pageStatements = new WeakMap<Database, PageStatement>()

function preparePageStatement(database: Database): PageStatement {
  const hasAccess = getConversationAccessFilter({
    userId: sql`${sql.placeholder('userId')}`,
    staffDesk: sql`${sql.placeholder('staffDesk')}`
  })
  // Sequence numbers have no gaps, so this bounds the scan to one page. It is null without access.
  const pageStart = sql`(
    select least(${conversations.lastSeq}, ${sql.placeholder('beforeSeq')}::int - 1) - ${sql.placeholder('limit')}::int
    from ${conversations}
    where ${conversations.id} = ${sql.placeholder('conversationId')} and ${hasAccess}
  )`
  return database
    .select(messageColumns)
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.conversationId, sql.placeholder('conversationId')),
        gt(messages.seq, sql.placeholder('afterSeq')),
        lt(messages.seq, sql.placeholder('beforeSeq')),
        gt(messages.seq, pageStart)
      )
    )
    .orderBy(desc(messages.seq))
    .prepare('select_message_page')
}

/** A page's `nextCursor` is the `seq` of its oldest message. */
export async function listMessages(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  query: PageQuery & { afterSeq?: number; beforeSeq?: number }
): Promise<Page<Message>> {
  const { database } = context
  const { cursor, limit, afterSeq = 0 } = query
  assertNoFieldErrors(cursor && !CURSOR_PATTERN.test(cursor) ? { cursor: 'invalid' } : {})
  const beforeSeq = Math.min(query.beforeSeq ?? MAX_SEQ, cursor ? Number(cursor) : MAX_SEQ)
  const statement = pageStatements.get(database) ?? preparePageStatement(database)
  pageStatements.set(database, statement)

  const rows = await statement.execute({ ...viewer, conversationId, afterSeq, beforeSeq, limit })
  // Distinguishes an empty page from a conversation that the viewer cannot see.
  if (rows.length === 0) await getConversationRow(context, viewer, conversationId)
  const oldestSeq = rows.at(-1)?.seq ?? 0
  return {
    items: rows.map(toMessage),
    nextCursor: oldestSeq > afterSeq + 1 ? String(oldestSeq) : null
  }
}
