import type { noticeInputSchema } from '@oriel/contract/notices/schemas'
import { addDays, addMinutes, getWeekday, toInstant } from '@oriel/contract/time'
import type { z } from 'zod'

import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY, type Seed } from './seed'

export type DemoNotice = {
  author: string
  minutesAgo: number
  input: z.input<typeof noticeInputSchema>
  updates?: [minutesAgo: number, body: string][]
  /** A report without `isWorking` has not answered "Working again?". */
  reports?: [email: string, unitNumber: string, isWorking?: boolean][]
  resolution?: [minutesAgo: number, note: string]
}

const SATURDAY = 6

export function getDemoNotices({ now, today, timeZone, getUnitId }: Seed): DemoNotice[] {
  const nextSaturday = addDays(today, (SATURDAY - getWeekday(today) + 7) % 7 || 7)
  const startOfHour = `${now.slice(0, 'YYYY-MM-DDTHH'.length)}:00:00.000Z`
  return [
    {
      author: TEST_LOGINS.management,
      minutesAgo: 26 * MINUTES_PER_DAY,
      input: {
        kind: 'announcement',
        title: 'Annual fire drill',
        body: 'When the alarm sounds, please take the stairs and gather on Meridianplatz.',
        scope: 'tower'
      },
      resolution: [19 * MINUTES_PER_DAY, 'The tower was cleared in eleven minutes. Thank you.']
    },
    {
      author: TEST_LOGINS.reception,
      minutesAgo: 12 * MINUTES_PER_DAY,
      input: {
        kind: 'disruption',
        system: 'access',
        title: 'Car park barrier not reading cards',
        body: 'Press the call button and reception will open the barrier for you.',
        scope: 'tower'
      },
      reports: [
        [TEST_LOGINS.admin, '12A', true],
        ['member@orbis.example', '14A', true]
      ],
      resolution: [12 * MINUTES_PER_DAY - 190, 'The card reader has been replaced.']
    },
    {
      author: TEST_LOGINS.management,
      minutesAgo: 2 * MINUTES_PER_DAY,
      input: {
        kind: 'announcement',
        title: 'New bicycle room on the lower level',
        body: 'Sixty stands, twelve charging points and a repair station are open to all tenants. Your access card opens the door next to the ramp.',
        scope: 'tower',
        expectedEndAt: toInstant(addDays(today, 12), '18:00', timeZone)
      }
    },
    {
      author: TEST_LOGINS.secondFacilities,
      minutesAgo: 320,
      input: {
        kind: 'disruption',
        system: 'water',
        title: 'No hot water in the kitchens',
        body: 'A circulation pump has stopped. Cold water is not affected.',
        scope: 'floors',
        levels: [4, 5, 6]
      },
      reports: [
        [TEST_LOGINS.otherMember, '5B'],
        ['member@mosaic.example', '4A', true],
        ['admin@mosaic.example', '4A', true],
        ['member@ember.example', '6B']
      ],
      resolution: [170, 'The pump has been replaced. Let the tap run for a minute.']
    },
    {
      author: TEST_LOGINS.management,
      minutesAgo: 125,
      input: {
        kind: 'works',
        system: 'lifts',
        title: 'Lift 3 service on Saturday',
        body: 'Lift 3 gets new cables. The other lifts and the goods lift run as usual.',
        scope: 'tower',
        startsAt: toInstant(nextSaturday, '08:00', timeZone),
        expectedEndAt: toInstant(nextSaturday, '14:00', timeZone)
      }
    },
    {
      author: TEST_LOGINS.facilities,
      minutesAgo: 80,
      input: {
        kind: 'disruption',
        system: 'climate',
        title: 'Ventilation down on the west side',
        body: 'A supply fan has failed, so rooms on the west side may feel stuffy. The veranda doors can be opened.',
        scope: 'units',
        unitIds: ['11A', '12A', '13A', '14A'].map(getUnitId),
        expectedEndAt: addMinutes(startOfHour, 4 * 60)
      },
      updates: [
        [50, 'The engineer is on site and has found a worn drive belt.'],
        [15, 'The new belt is on its way. Fitting it takes about an hour.']
      ],
      reports: [
        [TEST_LOGINS.colleague, '12A'],
        ['viktor@halden.example', '12A'],
        ['nadia@halden.example', '12A'],
        ['member@orbis.example', '14A'],
        ['admin@orbis.example', '14A'],
        ['member@corvid.example', '11A']
      ]
    }
  ]
}
