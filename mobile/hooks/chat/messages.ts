import { chatRoutes } from '@oriel/contract/chat/routes'
import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import { useIsFocused } from '@react-navigation/native'
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { shallowEqual } from 'react-redux'

import {
  extendMessageWindow,
  getMessageWindowOptions,
  type WindowAddress
} from '@/lib/chat/messageWindow'
import type { OutboxEntry } from '@/lib/store/outboxSlice'

import { useAction } from '../api'
import { useAppSelector, useIsForeground, useIsOffline, useRuntime } from '../runtime'
import { useCurrentUser } from '../session'
import { useViewerSide } from './conversations'

export type MessageWindow = {
  query: UseQueryResult<Message[]>
  /** False while a window around a search result has not reached the newest message. */
  includesNewest: boolean
  loadOlder: () => void
  loadNewer: () => void
}

export function useMessageWindow(conversation: Conversation, anchorSeq?: number): MessageWindow {
  const { api, cache } = useRuntime()
  const clients = { api, queryClient: cache.queryClient }
  const address: WindowAddress = { conversationId: conversation.id, anchorSeq }
  const query = useQuery(getMessageWindowOptions(clients, address))
  const extension = useAction((direction: 'older' | 'newer') =>
    extendMessageWindow(clients, address, direction)
  )
  const canExtend = !useIsOffline() && !extension.isPending
  const hasOlder = (query.data?.[0]?.seq ?? 1) > 1
  const includesNewest =
    anchorSeq === undefined || (query.data?.at(-1)?.seq ?? 0) >= conversation.lastSeq
  return {
    query,
    includesNewest,
    loadOlder() {
      if (canExtend && hasOlder) extension.mutate('older')
    },
    loadNewer() {
      if (canExtend && !includesNewest) extension.mutate('newer')
    }
  }
}

export function usePendingMessages(conversationId: string): OutboxEntry[] {
  return useAppSelector(
    ({ outbox }) => outbox.filter(({ frame }) => frame.conversationId === conversationId),
    shallowEqual
  )
}

/** Marks messages up to `visibleSeq` as read while the conversation is in front of the user. */
export function useMarkRead(conversation: Conversation, visibleSeq: number): void {
  const { api } = useRuntime()
  const user = useCurrentUser()
  const side = useViewerSide()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isOffline = useIsOffline()
  const { mutate } = useMutation({
    mutationFn: (seq: number) =>
      api.call(chatRoutes.markConversationRead, { params: { id: conversation.id }, body: { seq } }),
    retry: 3
  })
  // A manager who only looks into another desk's conversation leaves it unread for that desk.
  const isRecipient =
    side === 'tenant' ||
    user.staffDesk === conversation.desk ||
    user.id === conversation.inbox?.assigneeId
  const shouldMark =
    isRecipient &&
    isFocused &&
    isForeground &&
    !isOffline &&
    visibleSeq > conversation[`${side}ReadSeq`]
  useEffect(() => {
    if (shouldMark) mutate(visibleSeq)
  }, [shouldMark, visibleSeq, mutate])
}
