import { chatRoutes } from '@oriel/contract/chat/routes'
import type { Message } from '@oriel/contract/chat/schemas'
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@oriel/contract/pagination'
import type { QueryClient, QueryKey, QueryObserverOptions } from '@tanstack/react-query'

import type { ApiClient } from '../api/ApiClient'

// A message window is a range of one conversation's messages in ascending `seq`. Stored messages
// never change, so a window is only ever extended.

/** Without `anchorSeq`, the window ends at the newest message and follows live events. */
export type WindowAddress = { conversationId: string; anchorSeq?: number }

type Clients = { api: ApiClient; queryClient: QueryClient }

const KEY_PREFIX = 'message-window'

export function getMessageWindowKey({ conversationId, anchorSeq }: WindowAddress): QueryKey {
  return [KEY_PREFIX, conversationId, anchorSeq ?? 'newest']
}

export function isMessageWindowKey(queryKey: QueryKey): boolean {
  return queryKey[0] === KEY_PREFIX
}

/** Returns the sorted union. A cached message keeps its identity, so its row does not re-render. */
export function mergeMessages(cached: Message[], incoming: Message[]): Message[] {
  const cachedSeqs = new Set(cached.map(({ seq }) => seq))
  const added = incoming.filter(({ seq }) => !cachedSeqs.has(seq))
  return added.length === 0 ? cached : [...cached, ...added].sort((a, b) => a.seq - b.seq)
}

/** Returns the last `seq` before the window's first gap, or its last `seq` if it has none. */
export function getContiguousEndSeq(messages: Message[]): number | undefined {
  return messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1)?.seq
}

async function fetchMessages(
  api: ApiClient,
  conversationId: string,
  query: { afterSeq?: number; beforeSeq?: number; limit: number }
): Promise<Message[]> {
  const page = await api.call(chatRoutes.listMessages, { params: { id: conversationId }, query })
  return page.items.reverse()
}

async function synchronizeWindow(
  { api, queryClient }: Clients,
  address: WindowAddress
): Promise<Message[]> {
  const { conversationId, anchorSeq } = address
  const getCached = (): Message[] => queryClient.getQueryData(getMessageWindowKey(address)) ?? []
  if (anchorSeq !== undefined) {
    const query = { beforeSeq: anchorSeq + DEFAULT_PAGE_SIZE / 2, limit: DEFAULT_PAGE_SIZE }
    const aroundAnchor = await fetchMessages(api, conversationId, query)
    return mergeMessages(getCached(), aroundAnchor)
  }
  const afterSeq = getContiguousEndSeq(getCached()) ?? 0
  const limit = afterSeq === 0 ? DEFAULT_PAGE_SIZE : MAX_PAGE_SIZE
  const newest = await fetchMessages(api, conversationId, { afterSeq, limit })
  const merged = mergeMessages(getCached(), newest)
  // If more than one page was missed, the older part is dropped and is paged in again on scroll.
  const firstFetchedSeq = newest[0]?.seq ?? 0
  return firstFetchedSeq > afterSeq + 1
    ? merged.filter(({ seq }) => seq >= firstFetchedSeq)
    : merged
}

export function getMessageWindowOptions(
  clients: Clients,
  address: WindowAddress
): QueryObserverOptions<Message[]> {
  return {
    queryKey: getMessageWindowKey(address),
    queryFn: () => synchronizeWindow(clients, address),
    structuralSharing: false,
    meta: { isPersisted: address.anchorSeq === undefined }
  }
}

/** Adds one page at either end of a cached window. */
export async function extendMessageWindow(
  { api, queryClient }: Clients,
  address: WindowAddress,
  direction: 'older' | 'newer'
): Promise<void> {
  const queryKey = getMessageWindowKey(address)
  const getEdgeSeq = (messages?: Message[]): number | undefined =>
    messages?.at(direction === 'older' ? 0 : -1)?.seq
  const edgeSeq = getEdgeSeq(queryClient.getQueryData(queryKey))
  if (edgeSeq === undefined) return
  const page = await fetchMessages(api, address.conversationId, {
    beforeSeq: direction === 'older' ? edgeSeq : edgeSeq + DEFAULT_PAGE_SIZE + 1,
    limit: DEFAULT_PAGE_SIZE
  })
  // The page no longer adjoins the window if a catch-up moved its edge during the request.
  queryClient.setQueryData<Message[]>(queryKey, (cached) =>
    cached && getEdgeSeq(cached) === edgeSeq ? mergeMessages(cached, page) : undefined
  )
}
