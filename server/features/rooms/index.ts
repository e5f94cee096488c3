import { roomRoutes } from '@oriel/contract/rooms/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { getBooking, getBookingQuota, listBookings } from './bookingQueries'
import { getBookingCalendarFile } from './calendarExport'
import { cancelBooking } from './cancellations'
import { createRoomClosure, deleteRoomClosure, listUnendedClosures } from './closures'
import { createBooking } from './createBooking'
import { bookingReminderJob } from './reminders'
import { createRoom, updateRoom } from './roomChanges'
import { listRooms } from './roomQueries'
import { listScheduleBlocks } from './schedule'
import { bookingUserData } from './userData'

export const roomFeature: Feature = {
  routes: bindRoutes(roomRoutes, {
    listRooms: ({ context, viewer }) => listRooms(context, viewer).then(toSinglePage),
    createRoom: ({ context, viewer, body }) => createRoom(context, viewer, body),
    updateRoom: ({ context, viewer, params, body }) => updateRoom(context, viewer, params.id, body),
    listScheduleBlocks: ({ context, viewer, query }) =>
      listScheduleBlocks(context, viewer, query.date).then(toSinglePage),
    listRoomClosures: ({ context }) => listUnendedClosures(context).then(toSinglePage),
    createRoomClosure: ({ context, viewer, body }) => createRoomClosure(context, viewer, body),
    deleteRoomClosure: ({ context, viewer, params }) =>
      deleteRoomClosure(context, viewer, params.id),
    listBookings: ({ context, viewer, query }) => listBookings(context, viewer, query),
    createBooking: ({ context, viewer, body }) => createBooking(context, viewer, body),
    getBookingQuota: ({ context, viewer, query }) => getBookingQuota(context, viewer, query.date),
    getBooking: ({ context, viewer, params }) => getBooking(context, viewer, params.id),
    getBookingCalendarFile: ({ context, viewer, params }) =>
      getBookingCalendarFile(context, viewer, params.id),
    cancelBooking: ({ context, viewer, params, body }) =>
      cancelBooking(context, viewer, params.id, body.reason)
  }),
  jobs: [bookingReminderJob],
  cardLoaders: { booking: getBooking },
  userData: bookingUserData
}
