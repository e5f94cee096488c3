import type { Report, RoomUse } from '@oriel/contract/reports/schemas'
import { MAX_BOOKING_MINUTES } from '@oriel/contract/rooms/slots'
import { and, eq, gt, lt, min, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { getSingleRow } from '../../db/queries'
import { bookings, roomClosures, rooms } from '../../db/schema/rooms'
import { type CalendarDay, getOpenMinutes, listCalendarDays, toSpan } from './openMinutes'
import type { ReportRange } from './reportRange'
import { sumBy } from './sumBy'

type BookedRow = { roomId: string; bucketIndex: number; minutes: number }

/** A booking that crosses a bucket boundary is split between the two buckets. */
async function listBookedMinutes(
  { database }: Context,
  { buckets }: ReportRange
): Promise<BookedRow[]> {
  const starts = sql.param(buckets.map(({ start }) => start))
  const ends = sql.param(buckets.map(({ end }) => end))
  const { rows } = await database.execute<BookedRow>(sql`
    select booked.room_id as "roomId", bucket.ordinal::int - 1 as "bucketIndex", booked.minutes
    from unnest(${starts}::timestamptz[], ${ends}::timestamptz[])
      with ordinality as bucket(start_at, end_at, ordinal)
    cross join lateral (
      select room_id, date_part('epoch', sum(
        least(${bookings.end}, bucket.end_at) - greatest(${bookings.start}, bucket.start_at)
      )) / 60 as minutes
      from ${bookings}
      where ${bookings.status} = 'confirmed'
        and ${bookings.start} > bucket.start_at - make_interval(mins => ${MAX_BOOKING_MINUTES})
        and ${bookings.start} < bucket.end_at
        and ${bookings.end} > bucket.start_at
      group by room_id
    ) as booked`)
  return rows
}

/** Omits the days before the tower's first booking, when Oriel was not yet in use. */
async function listCountedDays(
  { database }: Context,
  { buckets, timeZone }: ReportRange
): Promise<CalendarDay[][]> {
  const { firstStart } = getSingleRow(
    await database.select({ firstStart: min(bookings.start) }).from(bookings)
  )
  const firstStartMs = firstStart ? Date.parse(firstStart) : Infinity
  return buckets.map((bucket) =>
    listCalendarDays(bucket, timeZone).filter((day) => day.endMs > firstStartMs)
  )
}

function sumRoomUse(rows: RoomUse[]): RoomUse {
  return { bookedMinutes: sumBy(rows, 'bookedMinutes'), openMinutes: sumBy(rows, 'openMinutes') }
}

export async function getRoomUse(context: Context, range: ReportRange): Promise<Report['roomUse']> {
  const { database } = context
  const activeRooms = await database
    .select()
    .from(rooms)
    .where(eq(rooms.active, true))
    .orderBy(rooms.name)
  const closures = await database
    .select()
    .from(roomClosures)
    .where(and(gt(roomClosures.end, range.start), lt(roomClosures.start, range.end)))
    .orderBy(roomClosures.start)
  const bookedRows = await listBookedMinutes(context, range)
  const daysByBucket = await listCountedDays(context, range)

  const series = activeRooms.map(({ id, name, hours }) => {
    const closureSpans = closures.filter(({ roomId }) => roomId === id).map(toSpan)
    const roomRows = bookedRows.filter(({ roomId }) => roomId === id)
    const byBucket = daysByBucket.map((days, index) => ({
      bookedMinutes: roomRows.find((row) => row.bucketIndex === index)?.minutes ?? 0,
      openMinutes: getOpenMinutes(days, hours, closureSpans)
    }))
    return { id, name, byBucket }
  })
  const byRoom = series.map(({ id, name, byBucket }) => ({ id, name, ...sumRoomUse(byBucket) }))
  return {
    total: sumRoomUse(byRoom),
    byBucket: range.buckets.map((_, index) =>
      sumRoomUse(series.flatMap(({ byBucket }) => byBucket[index] ?? []))
    ),
    byRoom
  }
}
