import { randomUUID } from 'node:crypto'

import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { validateBookingPeriod, validateRoomFit } from '@oriel/contract/rooms/rules'
import { type Booking, type BookingInput, roomErrors } from '@oriel/contract/rooms/schemas'
import { getLocalDate } from '@oriel/contract/time'

import { type Context, runInTransaction } from '../../context'
import { isConstraintViolation } from '../../db/errors'
import { acquireTransactionLock, isCreateRetry } from '../../db/queries'
import { bookings } from '../../db/schema/rooms'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'
import { lockActiveViewer } from '../people/people'
import { getTower } from '../tower/tower'
import { getBooking, getBookingQuota } from './bookingQueries'
import { listClosuresInPeriod } from './closures'
import { publishBookingChanges } from './publishBookingChanges'
import { lockRoom } from './roomQueries'

async function insertBooking(
  { database }: Context,
  row: typeof bookings.$inferInsert
): Promise<void> {
  try {
    await database.insert(bookings).values(row)
  } catch (error) {
    const isOverlap = isConstraintViolation(error, 'bookings_no_overlap')
    throw isOverlap ? new ApiError(roomErrors.slot_taken) : error
  }
}

export function createBooking(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), ...input }: BookingInput
): Promise<Booking> {
  return runInTransaction(context, async (context) => {
    const { userId } = viewer
    if (await isCreateRetry(context.database, bookings, { id, userId })) {
      return getBooking(context, viewer, id)
    }
    const createdAt = context.clock.now()
    const { timeZone } = await getTower(context)
    assertNoFieldErrors(validateBookingPeriod(input, createdAt, timeZone))

    await lockActiveViewer(context, viewer)
    const companyId = getViewerCompanyId(viewer)
    await acquireTransactionLock(context.database, `booking-quota:${companyId}`)
    const room = await lockRoom(context, viewer, input.roomId)
    assertNoFieldErrors(validateRoomFit(input, room, timeZone))
    const closures = await listClosuresInPeriod(context, input)
    if (closures.some(({ roomId }) => roomId === room.id))
      throw new ApiError(roomErrors.room_closed)

    await insertBooking(context, { ...input, id, userId, companyId, createdBy: userId, createdAt })
    // The sum includes the new row, which the error rolls back.
    const quota = await getBookingQuota(context, viewer, getLocalDate(input.start, timeZone))
    if (quota.usedMinutes > quota.limitMinutes)
      throw new ApiError(roomErrors.booking_quota_exceeded)

    const booking = await getBooking(context, viewer, id)
    await publishBookingChanges(context, [booking], timeZone)
    return booking
  })
}
