import { ApiError, commonErrors, createFieldError } from '@oriel/contract/errors'
import type { Desk } from '@oriel/contract/roles'
import { and, eq, inArray } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { messages } from '../../db/schema/chat'
import { users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { ensureConversation, getConversationRow } from '../chat/conversationRows'
import { messageColumns } from '../chat/messages'
import { postMessages } from '../chat/postMessages'

export function forwardMessages(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  { desk, seqs }: { desk: Desk; seqs: number[] }
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const source = await getConversationRow(context, viewer, conversationId)
    if (source.desk === desk) {
      throw createFieldError('desk')
    }
    const originals = await context.database
      .select(messageColumns)
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(and(eq(messages.conversationId, source.id), inArray(messages.seq, seqs)))
      .orderBy(messages.seq)
    if (originals.length !== new Set(seqs).size) throw new ApiError(commonErrors.not_found)

    const targetId = await ensureConversation(context, source.userId, desk)
    const copies = originals.map((original) => ({
      ...original,
      conversationId: targetId,
      // Deterministic, so a retry stores no second copy, and longer than any client's own id.
      clientId: `forward:${original.id}:${targetId}`,
      accessDesk: desk,
      forwardedFrom: original.forwardedFrom ?? source.desk
    }))
    await postMessages(context, copies)
  })
}
