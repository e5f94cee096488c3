import type { roomEvents } from '@oriel/contract/rooms/events'
import { roomRoutes } from '@oriel/contract/rooms/routes'

import { getRouteKey } from '../query/RouteCache'
import type { EventHandlers } from './types'

export const roomEventHandlers: EventHandlers<keyof typeof roomEvents> = {
  // Bookings and closures carry their room's name.
  'rooms.updated': (_event, { cache }) =>
    cache.invalidateRoutes([
      roomRoutes.listRooms,
      roomRoutes.listRoomClosures,
      roomRoutes.listBookings,
      roomRoutes.getBooking
    ]),
  async 'rooms.schedule'({ dates }, { cache }) {
    const { listScheduleBlocks, listRoomClosures } = roomRoutes
    const queryKeys = dates
      ? dates.map((date) => getRouteKey(listScheduleBlocks, { query: { date } }))
      : [getRouteKey(listScheduleBlocks), getRouteKey(listRoomClosures)]
    await Promise.all(queryKeys.map((queryKey) => cache.invalidate(queryKey)))
  },
  'bookings.updated': (_event, { cache }) =>
    cache.invalidateRoutes([roomRoutes.listBookings, roomRoutes.getBooking]),
  'bookings.quota': (_event, { cache }) => cache.invalidateRoutes([roomRoutes.getBookingQuota])
}
