import { amenityRoutes } from '@oriel/contract/amenities/routes'
import { noticeRoutes } from '@oriel/contract/notices/routes'
import type { officeEvents } from '@oriel/contract/office/events'
import { officeRoutes } from '@oriel/contract/office/routes'
import { type Unit, unitStatusStateSchema } from '@oriel/contract/office/schemas'
import type { Page } from '@oriel/contract/pagination'
import { plannedChangeRoutes } from '@oriel/contract/plannedChanges/routes'

import { getRouteKey } from '../query/RouteCache'
import type { EventHandlers } from './types'

// Plans and notices follow a unit's tenant, and amenity access follows the access rules.
const LEASE_DEPENDENT_ROUTES = [
  ...Object.values(officeRoutes),
  plannedChangeRoutes.listPlannedChanges,
  noticeRoutes.listNotices,
  noticeRoutes.getNotice,
  noticeRoutes.listReportCounts,
  amenityRoutes.listAmenities
]

export const officeEventHandlers: EventHandlers<keyof typeof officeEvents> = {
  'unit.status'(event, { cache }) {
    function applyStatus(unit: Unit): Unit {
      const isNewer = unit.id === event.unitId && event.statusVersion > unit.statusVersion
      return isNewer ? { ...unit, ...unitStatusStateSchema.parse(event) } : unit
    }
    cache.patch<Page<Unit>>(getRouteKey(officeRoutes.listUnits), (page) => ({
      ...page,
      items: page.items.map(applyStatus)
    }))
    return cache.invalidate(
      getRouteKey(officeRoutes.listUnitStatusChanges, { params: { id: event.unitId } })
    )
  },
  'office.updated': (_event, { cache }) => cache.invalidateRoutes(LEASE_DEPENDENT_ROUTES)
}
