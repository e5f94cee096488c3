import { roomRoutes } from '@oriel/contract/rooms/routes'
import {
  ALWAYS_OPEN,
  bookRoom,
  buildClosureBody,
  closeRoom,
  createRoom,
  getTowerInstant,
  listBookingNotifications,
  requestBooking
} from '@oriel/test/fixtures/rooms'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

test('a closure first lists exactly the bookings that it overlaps', async ({
  server,
  member,
  facilities
}) => {
  const room = await createRoom(server)
  const overlapped = await bookRoom(member, room, { time: '09:30' })
  await bookRoom(member, room, { time: '12:00' })
  await bookRoom(member, await createRoom(server))
  const { body } = await facilities.request(roomRoutes.createRoomClosure, {
    body: buildClosureBody(room)
  })
  expect(body).toMatchObject({ code: 'bookings_affected', details: { bookings: [overlapped] } })
  expect(await facilities.listItems(roomRoutes.listRoomClosures)).toEqual([])
})

test('a confirmed closure cancels its bookings and tells the owners why', async ({
  server,
  member
}) => {
  const room = await createRoom(server)
  const params = await bookRoom(member, room)
  await closeRoom(server, room, { cancelBookingIds: [params.id] })
  expect((await member.call(roomRoutes.getBooking, { params })).status).toBe('cancelled')
  expect(await listBookingNotifications(server)).toMatchObject([
    { userId: member.user.id, body: expect.stringContaining('The room is closed: Carpet cleaning') }
  ])
})

test('a booking made after the list was shown needs its own confirmation', async ({
  server,
  member
}) => {
  const room = await createRoom(server)
  const listed = await bookRoom(member, room)
  await bookRoom(member, room, { time: '11:00' })
  await expect(closeRoom(server, room, { cancelBookingIds: [listed.id] })).rejects.toThrow(
    'bookings_affected'
  )
})

test('a closed period can be booked only after reopening', async ({
  server,
  member,
  reception
}) => {
  const room = await createRoom(server)
  const params = await closeRoom(server, room, { start: null })
  expect((await requestBooking(member, room)).body.code).toBe('room_closed')
  await reception.call(roomRoutes.deleteRoomClosure, { params })
  expect((await requestBooking(member, room)).status).toBe(200)
})

test('a closure must end after its start and in the future', async ({ server, facilities }) => {
  const room = await createRoom(server)
  for (const times of [
    ['12:00', '12:00'],
    ['07:00', '08:00']
  ]) {
    const [start, end] = times.map((time) => getTowerInstant(time))
    const { body } = await facilities.request(roomRoutes.createRoomClosure, {
      body: buildClosureBody(room, { start, end })
    })
    expect(body.fields).toEqual({ end: 'end_before_start' })
  }
})

test('an unconfirmed room change that a booking does not fit is not stored', async ({
  server,
  member,
  management
}) => {
  const room = await createRoom(server)
  const booking = await bookRoom(member, room)
  for (const body of [
    { active: false },
    { capacity: 3 },
    { hours: { ...ALWAYS_OPEN, closesAt: '10:30' } },
    { hours: { ...ALWAYS_OPEN, weekdays: [1] } }
  ]) {
    const response = await management.request(roomRoutes.updateRoom, { params: room, body })
    expect(response.body.details).toEqual({ bookings: [booking] })
  }
  expect(await member.listItems(roomRoutes.listRooms)).toEqual([room])
})

test('a smaller capacity cancels only the bookings that exceed it', async ({
  server,
  member,
  management
}) => {
  const room = await createRoom(server)
  const large = await bookRoom(member, room, { attendees: 8 })
  await bookRoom(member, room, { time: '11:00', attendees: 4 })
  const body = { capacity: 4, cancelBookingIds: [large.id] }
  await management.call(roomRoutes.updateRoom, { params: room, body })
  expect(await member.listItems(roomRoutes.listBookings)).toMatchObject([
    { attendees: 4, status: 'confirmed' },
    { attendees: 8, status: 'cancelled', cancellationCause: 'room_changed' }
  ])
})

test('owners are told when their room moves to another level', async ({
  server,
  member,
  management
}) => {
  const room = await createRoom(server)
  await bookRoom(member, room)
  await management.call(roomRoutes.updateRoom, { params: room, body: { level: 7 } })
  expect(await listBookingNotifications(server)).toMatchObject([
    { userId: member.user.id, body: expect.stringMatching(/^Your booking stands: .*level 7/) }
  ])
})

test('invalid room fields are field errors', async ({ server, management }) => {
  await createRoom(server, { name: 'Library' })
  const params = await createRoom(server)
  for (const [body, expectedFields] of [
    [{ name: 'LIBRARY' }, { name: 'room_name_taken' }],
    [{ hours: { ...ALWAYS_OPEN, opensAt: '08:15' } }, { hours: 'not_on_half_hour' }],
    [{ equipment: 7 }, { equipment: 'invalid' }]
  ]) {
    const response = await management.request(roomRoutes.updateRoom, { params, body })
    expect(response.body.fields).toEqual(expectedFields)
  }
})
