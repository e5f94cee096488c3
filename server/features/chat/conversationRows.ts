import type { Desk } from '@oriel/contract/roles'
import { and, eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound, getSingleRow } from '../../db/queries'
import { conversations } from '../../db/schema/chat'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getConversationAccessFilter, getInboxTopics } from './access'

export type ConversationRow = typeof conversations.$inferSelect

/** With `lock`, no message is stored in the conversation until the transaction ends. */
export async function getConversationRow(
  { database }: Context,
  viewer: Viewer,
  conversationId: string,
  { lock = false } = {}
): Promise<ConversationRow> {
  const query = database
    .select()
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), getConversationAccessFilter(viewer)))
  return getRowOrNotFound(await (lock ? query.for('no key update') : query))
}

/** Returns the id of the conversation between a tenant and a desk, creating it on first use. */
export async function ensureConversation(
  { database }: Context,
  userId: string,
  desk: Desk
): Promise<string> {
  await database.insert(conversations).values({ userId, desk }).onConflictDoNothing()
  const rows = await database
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.userId, userId), eq(conversations.desk, desk)))
  return getSingleRow(rows).id
}

export function publishInboxUpdate(
  { database }: Context,
  { id, desk }: Pick<ConversationRow, 'id' | 'desk'>
): Promise<void> {
  return publishEvent(database, getInboxTopics(desk), { type: 'inbox.updated', conversationId: id })
}
