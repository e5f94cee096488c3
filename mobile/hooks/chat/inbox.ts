import { chatRoutes, inboxRoutes } from '@oriel/contract/chat/routes'
import type {
  Card,
  Conversation,
  InboxView,
  SavedReply,
  StaffNote
} from '@oriel/contract/chat/schemas'
import type { Desk } from '@oriel/contract/roles'
import { useEffect, useMemo } from 'react'

import {
  type ListQuery,
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  useRouteList,
  useRouteMutation,
  useRoutePages
} from '../api'
import { useDraft } from '../drafts'
import { useRuntime } from '../runtime'
import { useOpenConversation, useViewerSide } from './conversations'
import { attachCardToDraft } from './messageDraft'

type InboxFilter = { view: InboxView; desk: Desk }

type InboxRoutes = typeof inboxRoutes

const CONVERSATION_ROUTES = [
  chatRoutes.listConversations,
  chatRoutes.getConversation,
  chatRoutes.getConversationCounts
]

const INVALIDATED_ROUTES = {
  startConversation: [],
  forwardMessages: [],
  assignConversation: CONVERSATION_ROUTES,
  setConversationResolved: CONVERSATION_ROUTES,
  createStaffNote: [inboxRoutes.listStaffNotes],
  putSavedReply: [inboxRoutes.listSavedReplies],
  deleteSavedReply: [inboxRoutes.listSavedReplies]
}

export function useInboxMutation<Name extends keyof typeof INVALIDATED_ROUTES>(
  name: Name,
  callbacks?: RouteMutationCallbacks<InboxRoutes[Name]>
): RouteMutation<InboxRoutes[Name]> {
  return useRouteMutation(inboxRoutes[name], {
    ...callbacks,
    invalidates: INVALIDATED_ROUTES[name]
  })
}

/** For staff: opens their desk's conversation with a tenant, with `card` attached to its draft. */
export function useStartConversation(card?: Card): RouteMutation<InboxRoutes['startConversation']> {
  const { store } = useRuntime()
  const openConversation = useOpenConversation()
  return useInboxMutation('startConversation', {
    onSuccess(conversation) {
      if (card) attachCardToDraft(store, conversation.id, card)
      openConversation(conversation)
    }
  })
}

/** The inbox's view and desk, which the device remembers. */
export function useInboxFilter(
  ownDesk: Desk
): InboxFilter & { canSwitchDesk: boolean; setFilter: (filter: InboxFilter) => void } {
  const { value, save } = useDraft<InboxFilter>('inbox.filter')
  const canSwitchDesk = ownDesk === 'management'
  return {
    view: value?.view ?? 'all',
    desk: (canSwitchDesk && value?.desk) || ownDesk,
    canSwitchDesk,
    setFilter: save
  }
}

export function useInbox(query: InboxFilter): PagedQuery<Conversation> {
  return useRoutePages(chatRoutes.listConversations, { query })
}

export function useSavedReplies(): ListQuery<SavedReply> {
  return useRouteList(inboxRoutes.listSavedReplies, {})
}

/** Returns the notes back to the message `oldestSeq`, oldest first. Empty for tenants. */
export function useStaffNotes(id: string, oldestSeq: number): StaffNote[] {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useRoutePages(
    inboxRoutes.listStaffNotes,
    { params: { id }, query: {} },
    { enabled: useViewerSide() === 'desk' }
  )
  const reachesOldestMessage = (data?.at(-1)?.afterSeq ?? 0) < oldestSeq - 1
  const needsNextPage = hasNextPage && !reachesOldestMessage && !isFetching && !isError
  useEffect(() => {
    if (needsNextPage) void fetchNextPage()
  }, [needsNextPage, fetchNextPage])
  return useMemo(() => [...(data ?? [])].reverse(), [data])
}
