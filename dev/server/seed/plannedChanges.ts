import type { UnitStatus } from '@oriel/contract/office/schemas'
import { addDays, toInstant } from '@oriel/contract/time'
import { createPlannedChange } from '@oriel/server/features/plannedChanges/planning'

import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY, type Seed } from './seed'

type DemoChange = [
  unitNumbers: string[],
  status: UnitStatus,
  note: string,
  startDayOffset: number,
  endDayOffset: number
]

const DEMO_CHANGES: DemoChange[] = [
  [['12A', '13B', '14A'], 'maintenance', 'Smoke detectors being tested', 3, 3],
  [['11B'], 'fit_out', 'Carpets and lighting for the next lease', 6, 34],
  [['9A', '9B'], 'maintenance', 'Window seals being renewed', 10, 11]
]

export async function seedPlannedChanges(seed: Seed): Promise<void> {
  const context = seed.getContextAt(seed.getPastInstant(MINUTES_PER_DAY))
  for (const [unitNumbers, status, note, startDayOffset, endDayOffset] of DEMO_CHANGES) {
    await createPlannedChange(context, seed.getViewer(TEST_LOGINS.facilities), {
      unitIds: unitNumbers.map(seed.getUnitId),
      status,
      note,
      startsAt: toInstant(addDays(seed.today, startDayOffset), '07:00', seed.timeZone),
      expectedEndAt: toInstant(addDays(seed.today, endDayOffset), '12:00', seed.timeZone),
      expectedVersions: {}
    })
  }
}
