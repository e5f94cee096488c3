import type { amenityEvents } from '@oriel/contract/amenities/events'
import { amenityRoutes } from '@oriel/contract/amenities/routes'
import { membershipRoutes } from '@oriel/contract/memberships/routes'
import { officeRoutes } from '@oriel/contract/office/routes'

import type { EventHandlers } from './types'

export const amenityEventHandlers: EventHandlers<keyof typeof amenityEvents> = {
  'amenities.updated': (_event, { cache }) =>
    cache.invalidateRoutes([
      amenityRoutes.listAmenities,
      membershipRoutes.listPlans,
      membershipRoutes.getMembershipOverview,
      membershipRoutes.listMemberships,
      officeRoutes.listAccessEntitlements
    ])
}
