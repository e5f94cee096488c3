import { chatRoutes } from '@oriel/contract/chat/routes'
import type {
  Card,
  ChatSide,
  Conversation,
  MessageSearchResult
} from '@oriel/contract/chat/schemas'
import type { Desk } from '@oriel/contract/roles'

import { getRouteKey } from '@/lib/query/RouteCache'

import {
  type ListQuery,
  type PagedQuery,
  type RouteQuery,
  useRouteList,
  useRoutePages,
  useRouteQuery
} from '../api'
import { useAppNavigation } from '../navigation'
import { useRuntime } from '../runtime'
import { useCurrentUser } from '../session'
import { attachCardToDraft } from './messageDraft'

export function useViewerSide(): ChatSide {
  return useCurrentUser().role === 'staff' ? 'desk' : 'tenant'
}

/** A tenant's three conversations. Disabled for staff. */
export function useDeskConversations(): ListQuery<Conversation> {
  return useRouteList(
    chatRoutes.listConversations,
    { query: {} },
    { enabled: useViewerSide() === 'tenant' }
  )
}

export function useConversation(id: string): RouteQuery<typeof chatRoutes.getConversation> {
  return useRouteQuery(chatRoutes.getConversation, { params: { id } })
}

/** For staff, `desk` defaults to their own. */
export function useConversationCounts(
  desk?: Desk
): RouteQuery<typeof chatRoutes.getConversationCounts> {
  const { staffDesk } = useCurrentUser()
  return useRouteQuery(chatRoutes.getConversationCounts, {
    query: { desk: desk ?? staffDesk ?? undefined }
  })
}

export function useMessageSearch(search: string): PagedQuery<MessageSearchResult> {
  return useRoutePages(chatRoutes.searchMessages, { query: { search } }, { isSearch: true })
}

/** Opens a listed conversation. The row's data fills the screen until its own query answers. */
export function useOpenConversation(): (conversation: Conversation) => void {
  const navigation = useAppNavigation()
  const { queryClient } = useRuntime().cache
  return (conversation) => {
    const queryKey = getRouteKey(chatRoutes.getConversation, { params: { id: conversation.id } })
    queryClient.setQueryData(queryKey, conversation)
    void queryClient.invalidateQueries({ queryKey })
    navigation.navigate('Conversation', { conversationId: conversation.id })
  }
}

/** For tenants: opens the conversation with `desk`, with `card` attached to its draft. */
export function useOpenDeskChat(): (desk: Desk, card?: Card) => void {
  const navigation = useAppNavigation()
  const { store } = useRuntime()
  const conversations = useDeskConversations()
  const openConversation = useOpenConversation()
  return (desk, card) => {
    const conversation = conversations.data?.find((candidate) => candidate.desk === desk)
    // The Chat tab shows the list's loading or error state.
    if (!conversation) return navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true })
    if (card) attachCardToDraft(store, conversation.id, card)
    openConversation(conversation)
  }
}
