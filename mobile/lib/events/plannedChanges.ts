import type { plannedChangeEvents } from '@oriel/contract/plannedChanges/events'
import { plannedChangeRoutes } from '@oriel/contract/plannedChanges/routes'

import type { EventHandlers } from './types'

export const plannedChangeEventHandlers: EventHandlers<keyof typeof plannedChangeEvents> = {
  'plannedChange.updated': (_event, { cache }) =>
    cache.invalidateRoutes([plannedChangeRoutes.listPlannedChanges])
}
