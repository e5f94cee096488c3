import type { RoomEquipment } from '@oriel/contract/rooms/schemas'

import { TEST_LOGINS } from '../testLogins'

type DemoRoom = [
  name: string,
  level: number,
  capacity: number,
  equipment: RoomEquipment[],
  opensAt: string,
  closesAt: string
]

export type DemoBooking = [
  email: string,
  roomName: string,
  dayOffset: number,
  time: string,
  minutes: number,
  title: string
]

export const DEMO_ROOMS: DemoRoom[] = [
  ['Boardroom', 2, 14, ['screen', 'video'], '06:00', '23:00'],
  ['Library', 2, 6, ['screen', 'whiteboard'], '06:00', '23:00'],
  ['Studio', 2, 4, ['screen', 'video'], '00:00', '00:00'],
  ['Workshop', 2, 10, ['whiteboard', 'projector'], '06:00', '23:00'],
  ['Forum', 3, 40, ['video', 'projector', 'catering', 'hearing_loop'], '07:00', '22:00'],
  ['Skyline', 20, 8, ['screen', 'speakerphone', 'catering'], '07:00', '22:00']
]

export const TEST_LOGIN_BOOKINGS: DemoBooking[] = [
  [TEST_LOGINS.member, 'Library', -6, '14:00', 60, 'Project kick-off'],
  [TEST_LOGINS.member, 'Studio', -2, '14:30', 30, 'Call with Lisbon'],
  [TEST_LOGINS.member, 'Boardroom', 0, '14:00', 90, 'Quarterly review'],
  [TEST_LOGINS.member, 'Skyline', 2, '14:00', 60, 'Client presentation'],
  [TEST_LOGINS.admin, 'Boardroom', -3, '14:00', 90, 'Budget planning'],
  [TEST_LOGINS.admin, 'Library', 1, '14:30', 60, 'Partners meeting'],
  [TEST_LOGINS.colleague, 'Studio', 3, '14:00', 60, 'Interview: analyst'],
  [TEST_LOGINS.otherMember, 'Workshop', 1, '14:00', 90, 'Design critique'],
  [TEST_LOGINS.otherAdmin, 'Skyline', 4, '14:00', 60, 'Investor update']
]

/** The demo closure overlaps this booking, and so cancels it. */
export const DISPLACED_BOOKING: DemoBooking = [
  TEST_LOGINS.member,
  'Workshop',
  5,
  '14:00',
  60,
  'Team retrospective'
]

/** Periods for the other companies. They overlap neither each other nor 14:00–15:30. */
export const BACKGROUND_PERIODS: [time: string, minutes: number][] = [
  ['08:00', 60],
  ['09:00', 60],
  ['10:30', 90],
  ['12:00', 60],
  ['16:00', 60],
  ['17:00', 120]
]

export const BACKGROUND_TITLES = [
  'Team briefing',
  'Weekly planning',
  'Contract negotiation',
  'Product demo',
  'Supplier meeting',
  'Strategy session',
  'Audit preparation',
  'Sales training',
  'Steering group'
]
