import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import type { Booking } from '@oriel/contract/rooms/schemas'

import type { Context } from '../../context'
import { notifyUsers } from '../notifications/notifyUsers'

export function getBookingCollapseKey(bookingId: string): string {
  return `booking:${bookingId}`
}

/** A booking has one notification, so a cancellation replaces its reminder. */
export function notifyOwners(
  context: Context,
  ownedBookings: Booking[],
  getText: (booking: Booking) => LocalizedNotificationText
): Promise<void> {
  return notifyUsers(
    context,
    ownedBookings.map((booking) => ({
      userIds: [booking.userId],
      kind: 'bookings',
      text: getText(booking),
      path: `/bookings/${booking.id}`,
      collapseKey: getBookingCollapseKey(booking.id)
    }))
  )
}
