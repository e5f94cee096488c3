import type { requestEvents } from '@oriel/contract/requests/events'
import { requestRoutes } from '@oriel/contract/requests/routes'

import { getRouteKey, type RouteCache } from '../query/RouteCache'
import type { EventHandlers } from './types'

function invalidateRequest(cache: RouteCache, id: string): Promise<void> {
  return cache.invalidate(getRouteKey(requestRoutes.getRequest, { params: { id } }))
}

export function invalidateRequestLists(cache: RouteCache): Promise<void> {
  const { listRequests, listQueue, countOpenRequests } = requestRoutes
  return cache.invalidateRoutes([listRequests, listQueue, countOpenRequests])
}

export const requestEventHandlers: EventHandlers<keyof typeof requestEvents> = {
  async 'request.updated'({ requestId }, { cache }) {
    await Promise.all([invalidateRequest(cache, requestId), invalidateRequestLists(cache)])
  }
}
