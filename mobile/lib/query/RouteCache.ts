import type { Route, RouteInput } from '@oriel/contract/route'
import { hashKey, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query'

import { isTransientError } from '../api/request'

/** Without `input`, the key matches every query of the route. */
export function getRouteKey<R extends Route>(route: R, input?: Partial<RouteInput<R>>): QueryKey {
  return input ? [route.path, input] : [route.path]
}

type Refetch = { completion: Promise<void>; isOutdated: boolean }

/** The query client, with invalidation that is safe to call for every socket event. */
export class RouteCache {
  readonly queryClient: QueryClient
  private readonly refetches = new Map<string, Refetch>()

  constructor(onQueryError: (error: unknown, retry: () => void) => void) {
    this.queryClient = new QueryClient({
      queryCache: new QueryCache({
        onError: (error) => onQueryError(error, () => void this.invalidate([]))
      }),
      defaultOptions: {
        queries: {
          // Socket events keep the data current, and a reconnect invalidates everything.
          staleTime: 60_000,
          gcTime: 24 * 60 * 60_000,
          networkMode: 'always',
          retry: (failureCount, error) => failureCount < 1 && isTransientError(error)
        },
        mutations: { networkMode: 'always' }
      }
    })
  }

  async invalidateRoutes(routes: Route[]): Promise<void> {
    await Promise.all(routes.map((route) => this.invalidate(getRouteKey(route))))
  }

  /** Refetches the active queries under `queryKey`. Calls during a refetch share one more refetch. */
  invalidate(queryKey: QueryKey): Promise<void> {
    const hash = hashKey(queryKey)
    const running = this.refetches.get(hash)
    if (running) {
      running.isOutdated = true
      return running.completion.then(() => this.refetches.get(hash)?.completion)
    }
    const refetch: Refetch = {
      isOutdated: false,
      completion: this.refetchQueries(queryKey).then(() => {
        this.refetches.delete(hash)
        if (refetch.isOutdated) void this.invalidate(queryKey)
      })
    }
    this.refetches.set(hash, refetch)
    return refetch.completion
  }

  /** Applies an event to cached data. A request in flight may predate the event, so it restarts. */
  patch<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
    this.queryClient.setQueriesData<Data>({ queryKey }, (data) => data && update(data))
    if (this.queryClient.isFetching({ queryKey }) > 0) void this.invalidate(queryKey)
  }

  /** Stores a list's item as stale detail data, so that its screen opens at once, also offline. */
  prime(queryKey: QueryKey, data: unknown): void {
    this.queryClient.setQueryData(queryKey, data, { updatedAt: 0 })
  }

  /** Refetches at once. A request in flight is cancelled, since it may have read an older state. */
  async refetchQueries(queryKey: QueryKey): Promise<void> {
    await this.queryClient.cancelQueries({ queryKey })
    await this.queryClient.invalidateQueries({ queryKey })
  }
}
