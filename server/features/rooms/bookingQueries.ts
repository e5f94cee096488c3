import { idSchema, instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { WEEKLY_QUOTA_MINUTES } from '@oriel/contract/rooms/rules'
import type { Booking, BookingFilter, BookingQuota } from '@oriel/contract/rooms/schemas'
import { getDayPeriod, getWeekStart, MAX_BOOKING_MINUTES } from '@oriel/contract/rooms/slots'
import { addMinutes, getLocalDate } from '@oriel/contract/time'
import { and, eq, gt, gte, lt, not, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getRowOrNotFound, getSingleRow } from '../../db/queries'
import { companies, users } from '../../db/schema/people'
import { bookings, rooms } from '../../db/schema/rooms'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'
import { getTower } from '../tower/tower'
import { getBookingAccessFilter } from './access'

const bookingColumns = {
  id: bookings.id,
  roomId: bookings.roomId,
  roomName: rooms.name,
  roomLevel: rooms.level,
  userId: bookings.userId,
  userName: users.name,
  companyId: bookings.companyId,
  companyName: companies.name,
  title: bookings.title,
  start: bookings.start,
  end: bookings.end,
  attendees: bookings.attendees,
  status: bookings.status,
  cancellationCause: bookings.cancellationCause,
  cancellationReason: bookings.cancellationReason
}

/** Matches the confirmed bookings that end after `instant`. */
export function getUnendedFilter(instant: string): SQL {
  return sql`${and(
    eq(bookings.status, 'confirmed'),
    gt(bookings.end, instant),
    // Implied by the maximum duration. It bounds the scan of the indexes on `start`.
    gt(bookings.start, addMinutes(instant, -MAX_BOOKING_MINUTES))
  )}`
}

/** Applies no access rule. Without `page`, returns every match, earliest first. */
export function selectBookings(
  { database }: Context,
  filter: SQL | undefined,
  page?: { orderBy: SQL[]; limit: number }
): Promise<Booking[]> {
  const query = database
    .select(bookingColumns)
    .from(bookings)
    .innerJoin(rooms, eq(rooms.id, bookings.roomId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(companies, eq(companies.id, bookings.companyId))
    .where(filter)
  return page
    ? query.orderBy(...page.orderBy).limit(page.limit)
    : query.orderBy(bookings.start, bookings.id)
}

export async function getBooking(context: Context, viewer: Viewer, id: string): Promise<Booking> {
  const filter = and(eq(bookings.id, id), getBookingAccessFilter(viewer))
  return getRowOrNotFound(await selectBookings(context, filter))
}

export async function listBookings(
  context: Context,
  viewer: Viewer,
  query: PageQuery & BookingFilter
): Promise<Page<Booking>> {
  const keyset = createKeyset(query, query.period === 'upcoming' ? 'asc' : 'desc', [
    [bookings.start, instantSchema],
    [bookings.id, idSchema]
  ])
  const unendedFilter = getUnendedFilter(context.clock.now())
  const filter = and(
    getBookingAccessFilter(viewer),
    query.userId ? eq(bookings.userId, query.userId) : undefined,
    query.period && (query.period === 'upcoming' ? unendedFilter : not(unendedFilter)),
    keyset.filter
  )
  return keyset.toPage(await selectBookings(context, filter, keyset), (row) => [row.start, row.id])
}

/** Sums the company's confirmed, unended bookings that start in the week of `date`. */
export async function getBookingQuota(
  context: Context,
  viewer: Viewer,
  date?: string
): Promise<BookingQuota> {
  const now = context.clock.now()
  const { timeZone } = await getTower(context)
  const weekStart = getWeekStart(date ?? getLocalDate(now, timeZone))
  const week = getDayPeriod(weekStart, timeZone, 7)
  const rows = await context.database
    .select({
      usedMinutes: sql<number>`coalesce(extract(epoch from sum(${bookings.end} - ${bookings.start})) / 60, 0)::int`
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.companyId, getViewerCompanyId(viewer)),
        gte(bookings.start, week.start),
        lt(bookings.start, week.end),
        getUnendedFilter(now)
      )
    )
  return { ...getSingleRow(rows), weekStart, limitMinutes: WEEKLY_QUOTA_MINUTES }
}
