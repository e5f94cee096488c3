import { ApiError } from '@oriel/contract/errors'
import { getBookingPhase } from '@oriel/contract/rooms/rules'
import { type Booking, type CancellationCause, roomErrors } from '@oriel/contract/rooms/schemas'
import { getLocalDate, getLocalTime } from '@oriel/contract/time'
import { and, eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isAnyId } from '../../db/queries'
import { auditEntries } from '../../db/schema/audit'
import { bookings } from '../../db/schema/rooms'
import type { Viewer } from '../../lib/viewer'
import { dismissNotifications } from '../notifications/notifyUsers'
import { getTower } from '../tower/tower'
import { getBooking, selectBookings } from './bookingQueries'
import { getBookingCollapseKey, notifyOwners } from './notifyOwners'
import { publishBookingChanges } from './publishBookingChanges'
import { getCancellationText } from './texts'

type Cancellation = { actor: Viewer; cause: CancellationCause; reason?: string }

/** Throws `bookings_affected`, with the full list, unless the caller has confirmed each booking. */
export function assertCancellationsConfirmed(affected: Booking[], confirmedIds: string[]): void {
  const confirmedIdSet = new Set(confirmedIds)
  if (affected.every(({ id }) => confirmedIdSet.has(id))) return
  throw new ApiError(roomErrors.bookings_affected, { details: { bookings: affected } })
}

/** Cancels those of `targets` that are still confirmed. Notifies owners other than the actor. */
export async function cancelBookings(
  context: Context,
  targets: Booking[],
  { actor, cause, reason = '' }: Cancellation
): Promise<void> {
  const targetIds = targets.map(({ id }) => id)
  const updatedRows = await context.database
    .update(bookings)
    .set({ status: 'cancelled', cancellationCause: cause, cancellationReason: reason })
    .where(and(isAnyId(bookings.id, targetIds), eq(bookings.status, 'confirmed')))
    .returning({ id: bookings.id })
  if (updatedRows.length === 0) return

  const cancelledIds = updatedRows.map(({ id }) => id)
  const cancelled = await selectBookings(context, isAnyId(bookings.id, cancelledIds))
  const { timeZone } = await getTower(context)
  await publishBookingChanges(context, cancelled, timeZone)
  if (cause === 'owner') return

  await context.database.insert(auditEntries).values(
    cancelled.map(({ id, roomName, start }): typeof auditEntries.$inferInsert => ({
      actorId: actor.userId,
      entity: 'booking',
      entityId: id,
      action: 'cancelled',
      label: `${roomName}, ${getLocalDate(start, timeZone)} ${getLocalTime(start, timeZone)}`,
      at: context.clock.now()
    }))
  )
  if (cause === 'owner_left') return
  await notifyOwners(context, cancelled, (booking) => getCancellationText(booking, cause, timeZone))
}

function getCancellationCause(viewer: Viewer, booking: Booking): CancellationCause {
  if (viewer.userId === booking.userId) return 'owner'
  return viewer.role === 'staff' ? 'staff' : 'admin'
}

/** Repeating the call returns the cancelled booking. */
export function cancelBooking(
  context: Context,
  viewer: Viewer,
  id: string,
  reason: string
): Promise<Booking> {
  return runInTransaction(context, async (context) => {
    const booking = await getBooking(context, viewer, id)
    const phase = getBookingPhase(booking, context.clock.now())
    if (phase === 'cancelled') return booking
    if (phase !== 'upcoming') throw new ApiError(roomErrors.booking_started)
    const cause = getCancellationCause(viewer, booking)
    await cancelBookings(context, [booking], { actor: viewer, cause, reason })
    if (cause === 'owner') await dismissNotifications(context, getBookingCollapseKey(id))
    return getBooking(context, viewer, id)
  })
}
