import { amenityRoutes } from '@oriel/contract/amenities/routes'
import type { membershipEvents } from '@oriel/contract/memberships/events'
import { membershipRoutes } from '@oriel/contract/memberships/routes'

import type { EventHandlers } from './types'

export const membershipEventHandlers: EventHandlers<keyof typeof membershipEvents> = {
  'membership.updated': (_event, { cache }) =>
    cache.invalidateRoutes([
      membershipRoutes.getMembershipOverview,
      membershipRoutes.listMemberships,
      membershipRoutes.listMembershipReceipts,
      amenityRoutes.listAmenities
    ])
}
