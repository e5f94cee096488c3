import { randomUUID } from 'node:crypto'

import type { Room } from '@oriel/contract/rooms/schemas'
import { addDays, addMinutes, toInstant } from '@oriel/contract/time'
import { bookings, rooms } from '@oriel/server/db/schema/rooms'
import { createRoomClosure } from '@oriel/server/features/rooms/closures'
import { getViewerCompanyId } from '@oriel/server/lib/viewer'

import { TEST_LOGINS } from '../testLogins'
import { DEMO_COMPANIES } from './directoryData'
import {
  BACKGROUND_PERIODS,
  BACKGROUND_TITLES,
  DEMO_ROOMS,
  type DemoBooking,
  DISPLACED_BOOKING,
  TEST_LOGIN_BOOKINGS
} from './roomsData'
import { MINUTES_PER_DAY, type Seed } from './seed'

const BACKGROUND_DAY_OFFSETS = { first: -28, last: 2 }
const BACKGROUND_DOMAINS = DEMO_COMPANIES.map(([domain]) => domain).filter(
  (domain) => !['halden', 'kestrel', 'tessel'].includes(domain)
)

/** Fills two in five of the background periods, in a pattern that differs by room and day. */
function listBackgroundBookings(): DemoBooking[] {
  const { first, last } = BACKGROUND_DAY_OFFSETS
  const result: DemoBooking[] = []
  for (let dayOffset = first; dayOffset <= last; dayOffset++) {
    for (const [roomIndex, [roomName]] of DEMO_ROOMS.entries()) {
      for (const [periodIndex, period] of BACKGROUND_PERIODS.entries()) {
        if ((dayOffset - first + roomIndex * 4 + periodIndex * 2) % 5 >= 2) continue
        const domain = BACKGROUND_DOMAINS[result.length % BACKGROUND_DOMAINS.length]
        const title = BACKGROUND_TITLES[result.length % BACKGROUND_TITLES.length] ?? roomName
        result.push([`member@${domain}.example`, roomName, dayOffset, ...period, title])
      }
    }
  }
  return result
}

function buildBookingRow(
  seed: Seed,
  demoRooms: Room[],
  [email, roomName, dayOffset, time, minutes, title]: DemoBooking
): typeof bookings.$inferInsert & { id: string } {
  const room = demoRooms.find(({ name }) => name === roomName)
  if (!room) throw new Error(`the demo tower has no room with name ${roomName}`)
  const viewer = seed.getViewer(email)
  const start = toInstant(addDays(seed.today, dayOffset), time, seed.timeZone)
  return {
    id: randomUUID(),
    roomId: room.id,
    userId: viewer.userId,
    companyId: getViewerCompanyId(viewer),
    title,
    start,
    end: addMinutes(start, minutes),
    attendees: Math.ceil(room.capacity * 0.6),
    createdBy: viewer.userId,
    createdAt: addMinutes(start, -7 * MINUTES_PER_DAY)
  }
}

export async function seedRooms(seed: Seed): Promise<void> {
  const { database } = seed.context
  const roomRows = DEMO_ROOMS.map(([name, level, capacity, equipment, opensAt, closesAt]) => ({
    name,
    level,
    capacity,
    equipment,
    hours: { opensAt, closesAt, weekdays: [1, 2, 3, 4, 5, 6, 7] }
  }))
  const demoRooms = await database.insert(rooms).values(roomRows).returning()
  const displaced = buildBookingRow(seed, demoRooms, DISPLACED_BOOKING)
  const bookingRows = [...TEST_LOGIN_BOOKINGS, ...listBackgroundBookings()].map((booking) =>
    buildBookingRow(seed, demoRooms, booking)
  )
  await database.insert(bookings).values([displaced, ...bookingRows])
  await createRoomClosure(
    seed.getContextAt(seed.getPastInstant(MINUTES_PER_DAY)),
    seed.getViewer(TEST_LOGINS.facilities),
    {
      roomId: displaced.roomId,
      start: addMinutes(displaced.start, -60),
      end: addMinutes(displaced.end, 120),
      reason: 'New projector being installed',
      cancelBookingIds: [displaced.id]
    }
  )
}
