import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { InfiniteData, QueryClient } from '@tanstack/react-query'
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe
} from '@tanstack/react-query-persist-client'

import { isMessageWindowKey } from '../chat/messageWindow'
import type { AppServices } from '../services'
import { getUserKeyPrefix } from '../store/persistence'

type StoredQuery = PersistedClient['clientState']['queries'][number]

export const MAX_STORED_MESSAGES = 50
// Android cannot read an AsyncStorage value of more than 2 MB, and a character takes up to 3 bytes.
export const MAX_STORED_CHARACTERS = 650_000

function trimData({ queryKey, state }: StoredQuery): unknown {
  if (isMessageWindowKey(queryKey)) return (state.data as unknown[]).slice(-MAX_STORED_MESSAGES)
  const { pages, pageParams } = state.data as Partial<InfiniteData<unknown>>
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : state.data
}

/** Keeps the most recently updated queries that fit into `MAX_STORED_CHARACTERS`. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt
  )
  const queries: StoredQuery[] = []
  let remainingCharacters = MAX_STORED_CHARACTERS
  for (const query of newestFirst) {
    const stored: StoredQuery = {
      ...query,
      state: {
        ...query.state,
        data: trimData(query),
        status: 'success',
        // Events are missed while the app is closed, so a restored query is refetched on first use.
        isInvalidated: true,
        error: null,
        fetchFailureReason: null
      }
    }
    const { length } = JSON.stringify(stored)
    if (length > remainingCharacters) continue
    remainingCharacters -= length
    queries.push(stored)
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

/** Restores the user's query cache, and stores it after every change until `stop` is called. */
export function startCachePersistence(
  queryClient: QueryClient,
  { storage, server }: AppServices,
  userId: string
): { restoration: Promise<void>; stop: () => void; remove: () => void } {
  let isStopped = false
  const persister = createAsyncStoragePersister({
    key: `${getUserKeyPrefix(userId)}cache`,
    serialize: serializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can still be pending after a sign-out has wiped the storage.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value))
    }
  })
  // Response shapes can change between app versions, and the cache can always be refetched.
  const options = { queryClient, persister, buster: server.appVersion }
  let unsubscribe: (() => void) | undefined

  function subscribeToChanges(): void {
    if (isStopped) return
    unsubscribe = persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) =>
          Boolean(state.data) && meta?.isPersisted !== false
      }
    })
  }

  return {
    // An unreadable cache is removed by the library, and the app starts with an empty one.
    restoration: persistQueryClientRestore({ ...options, maxAge: Infinity }).then(
      subscribeToChanges,
      subscribeToChanges
    ),
    remove: () => void persister.removeClient(),
    stop() {
      isStopped = true
      unsubscribe?.()
    }
  }
}
