import type { UnitStatus } from '@oriel/contract/office/schemas'
import { addDays, toInstant } from '@oriel/contract/time'
import { setUnitStatus } from '@oriel/server/features/office/unitStatus'

import { TEST_LOGINS } from '../testLogins'
import type { Seed } from './seed'

type StatusChange = [
  unitNumber: string,
  status: UnitStatus,
  note: string,
  dayOffset: number,
  endDayOffset?: number
]

const STATUS_CHANGES: StatusChange[] = [
  ['12A', 'fit_out', 'New meeting rooms on the east side', -140, -120],
  ['12A', 'active', 'Fit-out signed off', -118],
  ['12A', 'maintenance', 'Sprinkler heads being replaced', -23, -22],
  ['12A', 'active', '', -22],
  ['15B', 'fit_out', 'Laboratory benches and cabling', -12, 16],
  ['13A', 'vacating', 'Moving out at the end of the month', -9, 21],
  ['8C', 'fit_out', 'Partition walls and flooring', -4, 9],
  ['17A', 'maintenance', 'Blinds being repaired', -2, -1],
  ['15A', 'maintenance', 'Air handling unit being replaced', -1, 1]
]

export async function seedUnitStatuses(seed: Seed): Promise<void> {
  const getInstant = (dayOffset: number, time: string): string =>
    toInstant(addDays(seed.today, dayOffset), time, seed.timeZone)
  for (const [unitNumber, status, note, dayOffset, endDayOffset] of STATUS_CHANGES) {
    await setUnitStatus(
      seed.getContextAt(getInstant(dayOffset, '09:42')),
      seed.getViewer(status === 'maintenance' ? TEST_LOGINS.facilities : TEST_LOGINS.management),
      seed.getUnitId(unitNumber),
      {
        status,
        note,
        expectedEndAt: endDayOffset === undefined ? null : getInstant(endDayOffset, '16:00')
      }
    )
  }
}
