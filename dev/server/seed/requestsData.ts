import type { requestInputSchema } from '@oriel/contract/requests/inputs'
import type { StaffTargetStatus } from '@oriel/contract/requests/rules'
import type { z } from 'zod'

import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY as DAY } from './seed'

/** `minutesAfter` counts from the request's creation. */
type DemoStep = [
  action: StaffTargetStatus | 'cancelled' | 'note' | 'staff_note',
  minutesAfter: number,
  note?: string
]

export type DemoRequest = z.input<typeof requestInputSchema> & {
  email: string
  minutesAgo: number
  /** Sets `preferredAt`, counted from the creation and rounded to a quarter hour. */
  leadMinutes?: number
  unitNumber?: string
  /** Defaults to the first test login of the request's desk. */
  staffEmail?: string
  steps?: DemoStep[]
  rating?: number
}

const DONE_STEPS: DemoStep[] = [
  ['accepted', 8],
  ['in_progress', 47],
  ['done', 85]
]

const HALDEN_REQUESTS: DemoRequest[] = [
  {
    email: TEST_LOGINS.member,
    type: 'maintenance',
    title: 'Kitchen tap is leaking',
    details: 'It drips from the base even when it is closed. We have put a bucket under the sink.',
    minutesAgo: 215,
    leadMinutes: 195,
    steps: [
      ['accepted', 8, 'We will come at the time you asked for.'],
      ['staff_note', 12, 'Spare cartridges are in store room B1.'],
      [
        'in_progress',
        203,
        'Replacing the cartridge. The kitchen water is off for about 20 minutes.'
      ]
    ]
  },
  {
    email: TEST_LOGINS.member,
    type: 'transport',
    title: 'Airport transfer',
    details: 'Three large suitcases, so a van would be best.',
    passengers: 3,
    destination: 'Frankfurt Airport, Terminal 1',
    minutesAgo: 420,
    leadMinutes: DAY + 480,
    steps: [['accepted', 14, 'A van will wait at the main entrance.']]
  },
  {
    email: TEST_LOGINS.member,
    type: 'cleaning',
    title: 'Veranda clean',
    details: 'Leaves have collected around the drain on the open veranda.',
    minutesAgo: 2 * DAY,
    steps: [
      ['accepted', 11],
      ['in_progress', 64],
      ['done', 118, 'Swept and rinsed, and the drain runs freely again.']
    ]
  },
  {
    email: TEST_LOGINS.member,
    type: 'parking',
    title: 'Bay for a removal van',
    passengers: 2,
    bay: 'B2-14',
    minutesAgo: 9 * DAY,
    leadMinutes: 2 * DAY,
    steps: [['rejected', 25, 'The garage is only 2.1 m high. Please use the loading bay instead.']]
  },
  {
    email: TEST_LOGINS.member,
    type: 'delivery',
    title: 'Courier to Zürich',
    minutesAgo: 16 * DAY,
    steps: [['cancelled', 6]]
  },
  {
    email: TEST_LOGINS.member,
    type: 'reception',
    title: 'Badge for our intern',
    minutesAgo: 24 * DAY,
    steps: DONE_STEPS,
    rating: 5
  },
  {
    email: TEST_LOGINS.admin,
    type: 'reception',
    title: 'Two more archive keys',
    details: 'For the archive room next to the east stairs.',
    minutesAgo: 35,
    leadMinutes: 2 * DAY
  },
  {
    email: TEST_LOGINS.admin,
    type: 'maintenance',
    title: 'Corner office is too warm',
    minutesAgo: 50,
    staffEmail: TEST_LOGINS.secondFacilities,
    steps: [
      ['accepted', 5],
      ['in_progress', 22],
      ['note', 40, 'The valve is stuck. I am fetching a new one.']
    ]
  },
  {
    email: TEST_LOGINS.admin,
    type: 'cleaning',
    title: 'Boardroom carpet',
    minutesAgo: 6 * DAY,
    steps: DONE_STEPS,
    rating: 4
  },
  {
    email: TEST_LOGINS.colleague,
    type: 'delivery',
    title: 'Twelve monitors',
    minutesAgo: 4 * DAY,
    steps: DONE_STEPS
  }
]

export const DEMO_REQUESTS: DemoRequest[] = [
  ...HALDEN_REQUESTS,
  { email: 'member@orbis.example', type: 'cleaning', title: 'Spill by the lifts', minutesAgo: 85 },
  {
    email: 'admin@northgate.example',
    type: 'maintenance',
    title: 'Water in the server room',
    details: 'It drips from the ceiling, about a metre from the racks.',
    isUrgent: true,
    minutesAgo: 7
  },
  {
    email: 'admin@pellrowe.example',
    type: 'parking',
    title: 'Guest bay for auditors',
    passengers: 2,
    bay: 'Guest bay',
    minutesAgo: 130,
    leadMinutes: 310
  },
  {
    email: 'member@lumen.example',
    type: 'delivery',
    title: 'Pallet at the loading bay',
    minutesAgo: DAY,
    leadMinutes: DAY + 320,
    steps: [['accepted', 20]]
  },
  {
    email: 'admin@hartwig.example',
    type: 'cleaning',
    title: 'Deep clean after our client evening',
    minutesAgo: 160,
    leadMinutes: 3 * DAY
  },
  {
    email: TEST_LOGINS.otherMember,
    type: 'maintenance',
    title: 'Entrance door does not latch',
    unitNumber: '5B',
    minutesAgo: 400,
    leadMinutes: DAY + 400,
    steps: [['accepted', 16]]
  },
  {
    email: TEST_LOGINS.otherAdmin,
    type: 'reception',
    title: 'New sign in the lobby',
    unitNumber: '15A',
    minutesAgo: 12 * DAY,
    steps: DONE_STEPS,
    rating: 5
  },
  {
    email: 'member@sable.example',
    type: 'maintenance',
    title: 'Dishwasher shows E24',
    minutesAgo: 2 * DAY - 10,
    steps: DONE_STEPS,
    rating: 5
  },
  {
    email: 'member@calder.example',
    type: 'transport',
    title: 'Taxi to the station',
    passengers: 1,
    destination: 'Hauptbahnhof',
    minutesAgo: 4 * DAY - 5,
    leadMinutes: 60,
    steps: DONE_STEPS,
    rating: 3
  }
]
