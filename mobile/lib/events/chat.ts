import type { chatEvents } from '@oriel/contract/chat/events'
import { chatRoutes, inboxRoutes } from '@oriel/contract/chat/routes'
import type { DeskAvailability, Message } from '@oriel/contract/chat/schemas'
import type { Page } from '@oriel/contract/pagination'

import { getContiguousEndSeq, getMessageWindowKey, mergeMessages } from '../chat/messageWindow'
import { getRouteKey, type RouteCache } from '../query/RouteCache'
import type { EventHandlers } from './types'

// The outbox and the typing indicator subscribe to the other events, which change no cached data.
type CachedChatEvent = Exclude<keyof typeof chatEvents, 'chat.ack' | 'chat.error' | 'chat.typing'>

async function invalidateConversation(cache: RouteCache, id: string): Promise<void> {
  await Promise.all([
    cache.invalidate(getRouteKey(chatRoutes.getConversation, { params: { id } })),
    cache.invalidateRoutes([chatRoutes.listConversations, chatRoutes.getConversationCounts])
  ])
}

export const chatEventHandlers: EventHandlers<CachedChatEvent> = {
  'chat.message'({ type: _type, ...message }, { cache }) {
    const { conversationId } = message
    const windowKey = getMessageWindowKey({ conversationId })
    cache.patch<Message[]>(windowKey, (cached) => mergeMessages(cached, [message]))
    const messages = cache.queryClient.getQueryData<Message[]>(windowKey) ?? []
    const hasGap = getContiguousEndSeq(messages) !== messages.at(-1)?.seq
    if (hasGap) void cache.invalidate(windowKey)
    return invalidateConversation(cache, conversationId)
  },
  'chat.read': ({ conversationId }, { cache }) => invalidateConversation(cache, conversationId),
  'inbox.updated'({ conversationId: id }, { cache }) {
    void cache.invalidate(getRouteKey(inboxRoutes.listStaffNotes, { params: { id } }))
    return invalidateConversation(cache, id)
  },
  'desk.presence'({ desk, isOnline }, { cache }) {
    cache.patch<Page<DeskAvailability>>(getRouteKey(chatRoutes.listDesks), (page) => ({
      ...page,
      items: page.items.map((item) => (item.desk === desk ? { ...item, isOnline } : item))
    }))
  }
}
