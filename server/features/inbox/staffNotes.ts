import { randomUUID } from 'node:crypto'

import type { StaffNote } from '@oriel/contract/chat/schemas'
import { idSchema, instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { and, eq, getTableColumns } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getSingleRow, isCreateRetry } from '../../db/queries'
import { staffNotes } from '../../db/schema/chat'
import { users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { getConversationRow, publishInboxUpdate } from '../chat/conversationRows'

export async function listStaffNotes(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  query: PageQuery
): Promise<Page<StaffNote>> {
  const conversation = await getConversationRow(context, viewer, conversationId)
  const keyset = createKeyset(query, 'desc', [
    [staffNotes.at, instantSchema],
    [staffNotes.id, idSchema]
  ])
  const rows = await context.database
    .select({ ...getTableColumns(staffNotes), authorName: users.name })
    .from(staffNotes)
    .innerJoin(users, eq(users.id, staffNotes.createdBy))
    .where(and(eq(staffNotes.conversationId, conversation.id), keyset.filter))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.at, row.id])
}

export function createStaffNote(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  { id = randomUUID(), body }: { id?: string; body: string }
): Promise<StaffNote> {
  return runInTransaction(context, async (context) => {
    const { database, clock } = context
    const { userId } = viewer
    const { lastSeq, desk } = await getConversationRow(context, viewer, conversationId)
    if (!(await isCreateRetry(database, staffNotes, { id, userId }))) {
      await database
        .insert(staffNotes)
        .values({ id, conversationId, afterSeq: lastSeq, createdBy: userId, body, at: clock.now() })
      await publishInboxUpdate(context, { id: conversationId, desk })
    }
    const note = getSingleRow(await database.select().from(staffNotes).where(eq(staffNotes.id, id)))
    return { ...note, authorName: viewer.name }
  })
}
