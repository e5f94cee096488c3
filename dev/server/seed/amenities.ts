import type { AmenityInput, AmenityKind } from '@oriel/contract/amenities/schemas'
import { updateAmenity } from '@oriel/server/features/amenities/amenities'
import { createPlan } from '@oriel/server/features/memberships/plans'

import { STORE_PLANS } from '../standIns/storeProtocol'
import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY, type Seed } from './seed'

const WORKING_DAYS = [1, 2, 3, 4, 5]
const EVERY_DAY = [...WORKING_DAYS, 6, 7]

const DEMO_AMENITIES: [AmenityKind, level: number, hours: AmenityInput['hours']][] = [
  ['gym', 2, { opensAt: '06:00', closesAt: '23:00', weekdays: EVERY_DAY }],
  ['sauna', 2, { opensAt: '07:00', closesAt: '22:00', weekdays: [...WORKING_DAYS, 6] }],
  ['steam_bath', 2, { opensAt: '12:00', closesAt: '22:00', weekdays: [...WORKING_DAYS, 6] }],
  ['rooftop_garden', 21, { opensAt: '07:00', closesAt: '22:00', weekdays: EVERY_DAY }],
  ['business_lounge', 1, { opensAt: '11:00', closesAt: '20:00', weekdays: EVERY_DAY }],
  ['lower_level', -1, { opensAt: '05:00', closesAt: '01:00', weekdays: EVERY_DAY }]
]

/** Offers every amenity, and the two plans that the store stand-in also sells. */
export async function seedAmenities(seed: Seed): Promise<void> {
  const context = seed.getContextAt(seed.getPastInstant(400 * MINUTES_PER_DAY))
  const manager = seed.getViewer(TEST_LOGINS.management)
  for (const [kind, level, hours] of DEMO_AMENITIES) {
    await updateAmenity(context, manager, kind, { level, hours, description: '', isOffered: true })
  }
  await createPlan(context, manager, { ...STORE_PLANS.gym, facilities: ['gym'] })
  await createPlan(context, manager, {
    ...STORE_PLANS.gymAndSpa,
    facilities: ['gym', 'sauna', 'steam_bath']
  })
}
