import type { ScheduleBlock } from '@oriel/contract/rooms/schemas'
import { getSchedulePeriod, type Period } from '@oriel/contract/rooms/slots'
import { getLocalDate } from '@oriel/contract/time'
import { and, eq, lt, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { companies, users } from '../../db/schema/people'
import { bookings } from '../../db/schema/rooms'
import type { Viewer } from '../../lib/viewer'
import { getTower } from '../tower/tower'
import { getBookingAccessFilter } from './access'
import { getUnendedFilter } from './bookingQueries'
import { listClosuresInPeriod } from './closures'

async function listBookingBlocks(
  { database }: Context,
  viewer: Viewer,
  period: Period
): Promise<ScheduleBlock[]> {
  const rows = await database
    .select({
      roomId: bookings.roomId,
      start: bookings.start,
      end: bookings.end,
      isReadable: sql<boolean>`${getBookingAccessFilter(viewer) ?? sql`true`}`,
      booking: {
        id: bookings.id,
        title: bookings.title,
        userId: bookings.userId,
        userName: users.name,
        companyName: companies.name
      }
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(companies, eq(companies.id, bookings.companyId))
    .where(and(getUnendedFilter(period.start), lt(bookings.start, period.end)))
    .orderBy(bookings.start, bookings.roomId)
  return rows.map(({ isReadable, booking, ...placement }) => ({
    ...placement,
    kind: 'booking',
    booking: isReadable ? booking : undefined
  }))
}

export async function listScheduleBlocks(
  context: Context,
  viewer: Viewer,
  date?: string
): Promise<ScheduleBlock[]> {
  const { timeZone } = await getTower(context)
  const period = getSchedulePeriod(date ?? getLocalDate(context.clock.now(), timeZone), timeZone)
  const closures = await listClosuresInPeriod(context, period)
  return [
    ...(await listBookingBlocks(context, viewer, period)),
    ...closures.map((closure): ScheduleBlock => ({ ...closure, kind: 'closure' }))
  ]
}
