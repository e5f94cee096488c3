import { roomRoutes } from '@oriel/contract/rooms/routes'

import {
  bookRoom,
  buildBookingBody,
  buildClosureBody,
  closeRoom,
  createRoom,
  TEST_DATE
} from '../../fixtures/rooms'
import {
  type AccessExpectations,
  HALDEN,
  KESTREL,
  SIGNED_IN,
  STAFF,
  TENANTS
} from '../expectations'

const BOOKING_READERS = ['member', 'admin', ...STAFF]
const DATE_INPUT = { query: { date: TEST_DATE } }

async function createBookingInput(server) {
  const { id } = await bookRoom(await server.getClient('member'), await createRoom(server))
  return { params: { id } }
}

async function prepareCancellation(server, getChangedQueries) {
  const member = await server.getClient('member')
  const input = await createBookingInput(server)
  return {
    trigger: () => member.call(roomRoutes.cancelBooking, input),
    changedQueries: getChangedQueries(input)
  }
}

export const expectations: AccessExpectations = {
  routes: [
    {
      route: roomRoutes.listRooms,
      allowed: SIGNED_IN,
      markerVisibleTo: STAFF,
      createInput: async (server) => ({ marker: (await createRoom(server, { active: false })).id })
    },
    {
      route: roomRoutes.createRoom,
      allowed: ['management'],
      createInput: () => ({ body: { name: 'Library', level: 2, capacity: 6 } })
    },
    {
      route: roomRoutes.updateRoom,
      allowed: ['management'],
      createInput: async (server) => ({ params: await createRoom(server), body: { capacity: 6 } })
    },
    { route: roomRoutes.listRoomClosures, allowed: STAFF },
    {
      route: roomRoutes.createRoomClosure,
      allowed: STAFF,
      createInput: async (server) => ({ body: buildClosureBody(await createRoom(server)) })
    },
    {
      route: roomRoutes.deleteRoomClosure,
      allowed: STAFF,
      createInput: async (server) => ({ params: await closeRoom(server, await createRoom(server)) })
    },
    {
      route: roomRoutes.createBooking,
      allowed: TENANTS,
      createInput: async (server) => ({ body: buildBookingBody(await createRoom(server)) })
    },
    { route: roomRoutes.getBookingQuota, allowed: TENANTS },
    ...[roomRoutes.listBookings, roomRoutes.listScheduleBlocks].map((route) => ({
      route,
      allowed: SIGNED_IN,
      markerVisibleTo: BOOKING_READERS,
      createInput: async (server) => ({ marker: (await createBookingInput(server)).params.id })
    })),
    ...[roomRoutes.getBooking, roomRoutes.getBookingCalendarFile, roomRoutes.cancelBooking].map(
      (route) => ({
        route,
        allowed: BOOKING_READERS,
        notFound: ['colleague', ...KESTREL],
        createInput: createBookingInput
      })
    )
  ],
  events: [
    {
      type: 'rooms.updated',
      recipients: SIGNED_IN,
      async prepare(server) {
        const [member, management] = await server.signInAll(['member', 'management'])
        const room = await createRoom(server)
        await bookRoom(member, room)
        return {
          trigger: () =>
            management.call(roomRoutes.updateRoom, { params: room, body: { name: 'Library' } }),
          changedQueries: [[roomRoutes.listRooms], [roomRoutes.listBookings]]
        }
      }
    },
    {
      type: 'rooms.schedule',
      recipients: [...KESTREL, ...HALDEN, ...STAFF],
      prepare: (server) =>
        prepareCancellation(server, () => [[roomRoutes.listScheduleBlocks, DATE_INPUT]])
    },
    {
      type: 'rooms.schedule',
      recipients: [...STAFF, ...TENANTS],
      async prepare(server) {
        const room = await createRoom(server)
        return {
          trigger: () => closeRoom(server, room),
          changedQueries: [
            [roomRoutes.listScheduleBlocks, DATE_INPUT],
            [roomRoutes.listRoomClosures]
          ]
        }
      }
    },
    {
      type: 'bookings.updated',
      recipients: BOOKING_READERS,
      prepare: (server) =>
        prepareCancellation(server, (input) => [
          [roomRoutes.listBookings],
          [roomRoutes.getBooking, input]
        ])
    },
    {
      type: 'bookings.quota',
      recipients: ['colleague', 'member', 'admin'],
      prepare: (server) =>
        prepareCancellation(server, () => [[roomRoutes.getBookingQuota, DATE_INPUT]])
    }
  ]
}
