import type { Booking } from '@oriel/contract/rooms/schemas'
import { MAX_BOOKING_MINUTES } from '@oriel/contract/rooms/slots'
import { addMinutes, getLocalDate } from '@oriel/contract/time'

import type { Context } from '../../context'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import { getBookingTopics } from './access'

export async function publishBookingChanges(
  { database }: Context,
  changedBookings: Booking[],
  timeZone: string
): Promise<void> {
  // A day's schedule includes the first hours of the next day (see getSchedulePeriod).
  const dates = changedBookings
    .flatMap(({ start, end }) => [addMinutes(start, -MAX_BOOKING_MINUTES), end])
    .map((instant) => getLocalDate(instant, timeZone))
  const readerTopics = changedBookings.flatMap(getBookingTopics)
  const companyTopics = changedBookings.map(({ companyId }): Topic => `company:${companyId}`)
  await publishEvent(database, ['tower'], { type: 'rooms.schedule', dates: [...new Set(dates)] })
  await publishEvent(database, readerTopics, { type: 'bookings.updated' })
  await publishEvent(database, companyTopics, { type: 'bookings.quota' })
}
