import type { ChatSide } from '@oriel/contract/chat/schemas'
import type { Desk } from '@oriel/contract/roles'
import { type SQL, sql } from 'drizzle-orm'

import { conversations } from '../../db/schema/chat'
import type { Topic } from '../../lib/realtime/topics'
import type { Viewer } from '../../lib/viewer'

/**
 * A tenant sees their own conversations, a desk its own, and management all. Accepts SQL
 * expressions, so that the batched write applies the same rule to each row.
 */
export function getConversationAccessFilter(viewer: {
  userId: string | SQL
  staffDesk: Desk | null | SQL
}): SQL {
  return sql`(case
    when ${viewer.staffDesk}::text is null then ${conversations.userId} = ${viewer.userId}
    else ${viewer.staffDesk}::text = 'management' or ${conversations.desk} = ${viewer.staffDesk}
  end)`
}

export function getInboxTopics(desk: Desk): Topic[] {
  return [`desk:${desk}`, 'desk:management']
}

export function getConversationTopics(conversation: { userId: string; desk: Desk }): Topic[] {
  return [...getInboxTopics(conversation.desk), `user:${conversation.userId}`]
}

export function getViewerSide(viewer: Viewer): ChatSide {
  return viewer.role === 'staff' ? 'desk' : 'tenant'
}
