import { and, eq, type SQL } from 'drizzle-orm'

import { bookings, rooms } from '../../db/schema/rooms'
import type { Topic } from '../../lib/realtime/topics'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'

/** Only staff see archived rooms. */
export function getRoomAccessFilter(viewer: Viewer): SQL | undefined {
  return viewer.role === 'staff' ? undefined : eq(rooms.active, true)
}

/** A member sees their own bookings, an admin the company's, and staff all. */
export function getBookingAccessFilter(viewer: Viewer): SQL | undefined {
  if (viewer.role === 'staff') return undefined
  return and(
    eq(bookings.companyId, getViewerCompanyId(viewer)),
    viewer.role === 'admin' ? undefined : eq(bookings.userId, viewer.userId)
  )
}

/** The audience that matches `getBookingAccessFilter`. */
export function getBookingTopics(booking: { userId: string; companyId: string }): Topic[] {
  return ['staff', `company-admins:${booking.companyId}`, `user:${booking.userId}`]
}
