import { randomUUID } from 'node:crypto'

import { roomRoutes } from '@oriel/contract/rooms/routes'
import {
  ALWAYS_OPEN,
  bookHours,
  bookRoom,
  createRoom,
  getTowerInstant,
  listBookingNotifications,
  requestBooking
} from '@oriel/test/fixtures/rooms'
import { test } from '@oriel/test/support/serverTest'
import ICAL from 'ical.js'
import { expect } from 'vitest'

import { bookings } from '../../db/schema/rooms'
import { loadViewer } from '../auth/viewers'
import { bookingReminderJob } from './reminders'
import { bookingUserData } from './userData'

/** Moves the clock and signs in again, since the earlier access token may have expired. */
function signInAt(server, instant) {
  server.clock.setTime(instant)
  return server.signIn('member')
}

async function releaseBookings(server, successorId) {
  const [member, admin] = await server.signInAll(['member', 'admin'])
  const actor = await loadViewer(server.database, admin.user.id)
  const userIds = [member.user.id]
  await bookingUserData.releaseHoldings(server.context, { actor, userIds, successorId })
}

test('back-to-back bookings are accepted with their exact times', async ({ server, member }) => {
  server.clock.setTime(getTowerInstant('08:59'))
  const room = await createRoom(server)
  for (const time of ['10:00', '09:00', '11:00']) await bookRoom(member, room, { time })
  const query = { period: 'upcoming' }
  expect(await member.listItems(roomRoutes.listBookings, { query })).toMatchObject([
    { start: '2027-06-15T07:00:00.000Z', end: '2027-06-15T08:00:00.000Z' },
    { start: '2027-06-15T08:00:00.000Z', end: '2027-06-15T09:00:00.000Z' },
    { start: '2027-06-15T09:00:00.000Z', end: '2027-06-15T10:00:00.000Z' }
  ])
})

test('PostgreSQL refuses an overlapping row by itself', async ({ server, member }) => {
  await bookRoom(member, await createRoom(server))
  const [row] = await server.database.select().from(bookings)
  await expect(
    server.database.insert(bookings).values({ ...row, id: randomUUID() })
  ).rejects.toMatchObject({ cause: { constraint: 'bookings_no_overlap' } })
})

test('each broken rule is a field error', async ({ server, member }) => {
  const hours = { ...ALWAYS_OPEN, opensAt: '07:00', closesAt: '20:00' }
  const room = await createRoom(server, { hours })
  for (const [options, expectedFields] of [
    [{ time: '10:15' }, { start: 'not_on_half_hour' }],
    [{ time: '08:30' }, { start: 'booking_in_past' }],
    [{ date: '2027-08-15' }, { start: 'booking_too_far_ahead:60' }],
    [{ time: '19:30' }, { start: 'outside_room_hours' }],
    [{ minutes: 300 }, { end: 'booking_duration' }],
    [{ minutes: -60 }, { end: 'booking_duration' }],
    [{ attendees: 9 }, { attendees: 'over_capacity:8' }],
    [{ attendees: 2 ** 40 }, { attendees: 'over_capacity:8' }],
    [{ attendees: 0 }, { attendees: 'too_small:1' }],
    [{ title: ' ' }, { title: 'required' }]
  ]) {
    expect((await requestBooking(member, room, options)).body.fields).toEqual(expectedFields)
  }
})

test('an archived or unknown room cannot be booked', async ({ server, member }) => {
  for (const room of [await createRoom(server, { active: false }), { id: randomUUID() }]) {
    expect((await requestBooking(member, room)).status).toBe(404)
  }
})

test('a retry with the same id returns the first booking', async ({ server, member }) => {
  const room = await createRoom(server)
  const id = randomUUID()
  const [first, second] = await Promise.all([1, 2].map(() => bookRoom(member, room, { id })))
  expect(second).toEqual(first)
})

test("a colleague's schedule has the period and nothing else", async ({
  server,
  member,
  colleague
}) => {
  const { roomId, start, end } = await bookRoom(member, await createRoom(server))
  expect(await colleague.listItems(roomRoutes.listScheduleBlocks)).toEqual([
    { kind: 'booking', roomId, start, end }
  ])
})

test('a full quota blocks only that company in that week', async ({
  server,
  member,
  colleague,
  otherMember
}) => {
  const room = await createRoom(server)
  await bookHours(member, room, 20)
  const sunday = { date: '2027-06-20', time: '23:30', minutes: 30 }
  const monday = { date: '2027-06-21', time: '00:00', minutes: 30 }
  expect((await requestBooking(colleague, room, sunday)).body.code).toBe('booking_quota_exceeded')
  expect((await requestBooking(colleague, room, monday)).status).toBe(200)
  expect((await requestBooking(otherMember, room, sunday)).status).toBe(200)
})

test('a booking over Sunday midnight counts in the week of its start', async ({
  server,
  member
}) => {
  const room = await createRoom(server)
  await bookRoom(member, room, { date: '2027-06-20', time: '23:00', minutes: 180 })
  const quotas = await Promise.all(
    ['2027-06-20', '2027-06-21'].map((date) =>
      member.call(roomRoutes.getBookingQuota, { query: { date } })
    )
  )
  expect(quotas).toEqual([
    { weekStart: '2027-06-14', usedMinutes: 180, limitMinutes: 1200 },
    { weekStart: '2027-06-21', usedMinutes: 0, limitMinutes: 1200 }
  ])
})

test('the quota counts a running booking, but no ended or cancelled one', async ({
  server,
  member
}) => {
  const room = await createRoom(server)
  await bookRoom(member, room, { time: '09:30', minutes: 30 })
  await bookRoom(member, room, { time: '10:00', minutes: 120 })
  const cancelled = await bookRoom(member, room, { time: '15:00' })
  await member.call(roomRoutes.cancelBooking, { params: cancelled })
  const client = await signInAt(server, getTowerInstant('10:30'))
  expect((await client.call(roomRoutes.getBookingQuota)).usedMinutes).toBe(120)
})

for (const [instant, expectedBody] of [
  ['2027-06-15T07:59:00Z', { status: 'cancelled' }],
  ['2027-06-15T08:01:00Z', { code: 'booking_started' }]
]) {
  test(`cancelling a 10:00 booking at ${instant} answers ${JSON.stringify(expectedBody)}`, async ({
    server,
    member
  }) => {
    const params = await bookRoom(member, await createRoom(server))
    const client = await signInAt(server, instant)
    const { body } = await client.request(roomRoutes.cancelBooking, { params })
    expect(body).toMatchObject(expectedBody)
  })
}

test('a cancelled slot can be booked again', async ({ server, member, otherMember }) => {
  const room = await createRoom(server)
  await member.call(roomRoutes.cancelBooking, { params: await bookRoom(member, room) })
  expect((await bookRoom(otherMember, room)).status).toBe('confirmed')
})

test("an admin's cancellation tells the owner why", async ({ server, member, admin }) => {
  const params = await bookRoom(member, await createRoom(server, { name: 'Library' }))
  await admin.call(roomRoutes.cancelBooking, { params, body: { reason: 'We need the hours' } })
  expect(await listBookingNotifications(server)).toEqual([
    {
      userId: member.user.id,
      title: 'Booking cancelled: Quarterly review',
      body: expect.stringMatching(/^Library.* 10:00\. Your admin cancelled it: We need the hours$/)
    }
  ])
})

test('past bookings are the ended and cancelled ones, paged latest first', async ({
  server,
  member
}) => {
  const room = await createRoom(server)
  const ended = await bookRoom(member, room, { time: '10:00' })
  await bookRoom(member, room, { time: '11:00' })
  const cancelled = await bookRoom(member, room, { time: '15:00' })
  await member.call(roomRoutes.cancelBooking, { params: cancelled })
  const client = await signInAt(server, getTowerInstant('11:30'))
  const getPage = (cursor?) =>
    client.call(roomRoutes.listBookings, { query: { period: 'past', limit: 1, cursor } })
  const firstPage = await getPage()
  expect([firstPage, await getPage(firstPage.nextCursor)]).toMatchObject([
    { items: [{ id: cancelled.id }] },
    { items: [{ id: ended.id }], nextCursor: null }
  ])
})

test('an independent parser reads the calendar file in UTC', async ({ server, member }) => {
  const title = 'Review; Łódź, "Q2"'
  const room = await createRoom(server, { name: 'Library' })
  const params = await bookRoom(member, room, { time: '09:30', title })
  const file = await member.call(roomRoutes.getBookingCalendarFile, { params })
  const calendar = ICAL.Component.fromString(file.toString())
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'))
  expect([String(event.startDate), String(event.endDate), event.summary, event.location]).toEqual([
    '2027-06-15T07:30:00Z',
    '2027-06-15T08:30:00Z',
    title,
    'Library, level 2, Meridian Tower, Meridianplatz 1, 60311 Frankfurt am Main'
  ])
})

test('the reminder comes 15 minutes before a confirmed booking', async ({ server, member }) => {
  const room = await createRoom(server, { name: 'Library' })
  await member.call(roomRoutes.cancelBooking, { params: await bookRoom(member, room) })
  await bookRoom(member, room)
  server.clock.setTime(getTowerInstant('09:44'))
  await server.runJob(bookingReminderJob)
  expect(await listBookingNotifications(server)).toEqual([])
  server.clock.setTime(getTowerInstant('09:45'))
  await server.runJob(bookingReminderJob)
  expect(await listBookingNotifications(server)).toEqual([
    { userId: member.user.id, title: 'Quarterly review starts at 10:00', body: 'Library, level 2' }
  ])
})

test('a second run of the reminder job changes nothing', async ({ server, member }) => {
  await bookRoom(member, await createRoom(server))
  server.clock.setTime(getTowerInstant('09:45'))
  await server.runJob(bookingReminderJob)
  const rowsAfterFirstRun = await server.database.select().from(bookings)
  server.clock.advanceMinutes(1)
  await server.runJob(bookingReminderJob)
  expect(await server.database.select().from(bookings)).toEqual(rowsAfterFirstRun)
})

test("a leaver's future bookings go to the successor", async ({ server, member, colleague }) => {
  const { id } = await bookRoom(member, await createRoom(server))
  await releaseBookings(server, colleague.user.id)
  expect(await colleague.listItems(roomRoutes.listBookings)).toMatchObject([{ id }])
  expect(await bookingUserData.countHoldings(server.context, colleague.user.id)).toBe(1)
})

test("without a successor, a leaver's future bookings are cancelled", async ({
  server,
  member,
  admin
}) => {
  const params = await bookRoom(member, await createRoom(server))
  await releaseBookings(server, null)
  expect(await admin.call(roomRoutes.getBooking, { params })).toMatchObject({
    status: 'cancelled',
    cancellationCause: 'owner_left'
  })
})

test("erasure removes a user's titles and keeps the periods", async ({ server, member }) => {
  const { start } = await bookRoom(member, await createRoom(server))
  await bookingUserData.eraseData(server.context, member.user.id)
  const viewer = await loadViewer(server.database, member.user.id)
  expect(await bookingUserData.exportData(server.context, viewer)).toMatchObject([
    { title: '', start }
  ])
})
