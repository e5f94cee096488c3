import type { Booking } from '@oriel/contract/rooms/schemas'
import { and, eq, gte, type SQL } from 'drizzle-orm'

import type { Context, UserDataHooks } from '../../context'
import { isAnyId } from '../../db/queries'
import { bookings } from '../../db/schema/rooms'
import { getTower } from '../tower/tower'
import { selectBookings } from './bookingQueries'
import { cancelBookings } from './cancellations'
import { notifyOwners } from './notifyOwners'
import { publishBookingChanges } from './publishBookingChanges'
import { getTransferText } from './texts'

function getHoldingsFilter({ clock }: Context, userIds: string[]): SQL | undefined {
  return and(
    isAnyId(bookings.userId, userIds),
    eq(bookings.status, 'confirmed'),
    gte(bookings.start, clock.now())
  )
}

async function transferBookings(context: Context, held: Booking[], userId: string): Promise<void> {
  const heldIds = held.map(({ id }) => id)
  await context.database.update(bookings).set({ userId }).where(isAnyId(bookings.id, heldIds))
  const transferred = held.map((booking) => ({ ...booking, userId }))
  const { timeZone } = await getTower(context)
  await publishBookingChanges(context, transferred, timeZone)
  await notifyOwners(context, transferred, (booking) => getTransferText(booking, timeZone))
}

export const bookingUserData: UserDataHooks = {
  name: 'bookings',

  countHoldings: (context, userId) =>
    context.database.$count(bookings, getHoldingsFilter(context, [userId])),

  async releaseHoldings(context, { actor, userIds, successorId }) {
    const held = await selectBookings(context, getHoldingsFilter(context, userIds))
    if (held.length === 0) return
    if (successorId) await transferBookings(context, held, successorId)
    else await cancelBookings(context, held, { actor, cause: 'owner_left' })
  },

  exportData: (context, viewer) => selectBookings(context, eq(bookings.userId, viewer.userId)),

  /** Removes the free text. The periods stay, because they are the rooms' usage history. */
  async eraseData({ database }, userId) {
    await database
      .update(bookings)
      .set({ title: '', cancellationReason: '' })
      .where(eq(bookings.userId, userId))
  }
}
