import type { visitEvents } from '@oriel/contract/visits/events'
import { visitRoutes } from '@oriel/contract/visits/routes'

import type { EventHandlers } from './types'

export const VISIT_QUERY_ROUTES = [
  visitRoutes.listVisits,
  visitRoutes.getVisit,
  visitRoutes.getVisitCounts
]

export const visitEventHandlers: EventHandlers<keyof typeof visitEvents> = {
  'visits.updated': (_event, { cache }) => cache.invalidateRoutes(VISIT_QUERY_ROUTES)
}
