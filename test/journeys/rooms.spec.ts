import { readFile } from 'node:fs/promises'

import { roomRoutes } from '@oriel/contract/rooms/routes'
import { expect } from '@playwright/test'

import { bookHours, bookRoom, createRoom } from '../fixtures/rooms'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'

const getFreeSlot = (page, time: string) => page.getByRole('radio', { name: `${time}, free` })

async function fillBookingForm(page, time: string, title: string) {
  await getFreeSlot(page, time).click()
  await getButton(page, 'Continue').click()
  await getTextbox(page, 'Title').fill(title)
}

test('acceptance 5: an overlapping booking gets "Slot just taken", and the form is kept', async ({
  openApp,
  server
}) => {
  const [member, otherMember] = await server.signInAll(['member', 'otherMember'])
  const room = await createRoom(server, { name: 'Room A' })
  await createRoom(server, { name: 'Room B' })
  const page = await openApp('otherMember', { path: `/rooms/${room.id}` })
  await fillBookingForm(page, '10:30', 'Design critique')
  await bookRoom(member, room, { time: '10:00', minutes: 60 })

  const refusal = page.waitForResponse(`${server.url}/bookings`)
  await getButton(page, 'Confirm booking').click()
  expect((await refusal).status()).toBe(409)
  await expect(getVisibleText(page, 'Slot just taken', { exact: true })).toBeVisible()
  expect(await otherMember.listItems(roomRoutes.listBookings)).toEqual([])

  await expect(getButton(page, '11:00–12:00')).toBeVisible()
  await getButton(page, /^Room B 10:30–11:30/).click()
  await getButton(page, 'Confirm booking').click()
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible()
  expect(await otherMember.listItems(roomRoutes.listBookings)).toMatchObject([
    { roomName: 'Room B', title: 'Design critique', start: '2027-06-15T08:30:00.000Z' }
  ])
})

test('acceptance 6: the longest duration on offer is 240 minutes', async ({ openApp, server }) => {
  const page = await openApp('member', { path: `/rooms/${(await createRoom(server)).id}` })
  await getFreeSlot(page, '10:00').click()
  const durations = getButton(page, /^[\d.]+\s(h|min)/)
  await expect(durations).toHaveCount(8)
  await durations.last().click()
  await expect(getVisibleText(page, '10:00–14:00')).toBeVisible()
})

test('a member filters the rooms, books a later day, exports it and cancels', async ({
  openApp,
  server
}) => {
  await createRoom(server, { name: 'Studio', capacity: 4, equipment: ['video'] })
  await createRoom(server, { name: 'Library', capacity: 10, equipment: [] })
  await createRoom(server, { name: 'Boardroom', capacity: 14, equipment: ['video'] })
  const page = await openApp('member')
  await getButton(page, /^Need a room/).click()
  await getButton(page, 'Video').click()
  await getButton(page, 'People').click()
  await getTextbox(page, 'People').fill('6')
  await getButton(page, 'Done').click()
  await getButton(page, 'Choose a day').click()
  await page.getByRole('radio', { name: '30 Jun 2027' }).click()
  await expect(getButton(page, /seats/)).toHaveText([/^Boardroom/])

  await getButton(page, /^Boardroom/).click()
  await fillBookingForm(page, '09:30', 'Kick-off')
  await getButton(page, 'Confirm booking').click()
  const download = page.waitForEvent('download')
  await getButton(page, 'Add to calendar').click()
  expect(await readFile(await (await download).path(), 'utf8')).toContain('20270630T073000Z')

  await getButton(page, 'Cancel booking').click()
  await getButton(page.getByRole('dialog'), 'Cancel booking').click()
  await expect(getVisibleText(page, 'Cancelled', { exact: true })).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, '20 of 20 h left')).toBeVisible()
})

test('another company\'s booking appears live as "Booked" in its row on a clock-change day', async ({
  openApp,
  server
}) => {
  server.clock.setTime('2027-10-29T07:00:00Z')
  const room = await createRoom(server)
  const page = await openApp('otherMember', { path: `/rooms/${room.id}?date=2027-10-31` })
  await expect(getFreeSlot(page, '')).toHaveCount(50)
  await getFreeSlot(page, '09:00').hover()
  const slotBox = await getFreeSlot(page, '09:00').boundingBox()
  await bookRoom(await server.getClient('member'), room, { date: '2027-10-31', time: '09:00' })

  const block = page.getByRole('group', { name: '09:00–10:00' })
  await expect(block).toHaveText('Booked')
  expect((await block.boundingBox()).y).toBeCloseTo(slotBox.y, -1)
})

test("a selection above the company's remaining hours cannot continue", async ({
  openApp,
  server
}) => {
  const room = await createRoom(server)
  await bookHours(await server.getClient('colleague'), room, 19)
  const page = await openApp('member', { path: `/rooms/${room.id}` })
  await expect(getVisibleText(page, '1 of 20 h left')).toBeVisible()
  await getFreeSlot(page, '10:00').click()
  await getButton(page, /^2\sh$/).click()
  await expect(getVisibleText(page, 'more than your company has left')).toBeVisible()
  await expect(getButton(page, 'Continue')).toBeDisabled()
})

test('offline, booking is blocked and the draft survives a restart', async ({
  openApp,
  server
}) => {
  const page = await openApp('member', { path: `/rooms/${(await createRoom(server)).id}` })
  await fillBookingForm(page, '10:00', 'Budget call')
  await page.context().setOffline(true)
  await expect(getVisibleText(page, 'Booking needs a connection')).toBeVisible()
  await expect(getButton(page, 'Confirm booking')).toBeDisabled()

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Budget call'))
  await page.context().setOffline(false)
  await page.goto(`${server.url}/app/bookings`)
  await getButton(page, /^Unfinished booking/).click()
  await expect(getTextbox(page, 'Title')).toHaveValue('Budget call')
  await expect(getVisibleText(page, '10:00–11:00')).toBeVisible()
})

test('Home shows the next booking in tower time in Chicago and in Tokyo', async ({
  openApp,
  server
}) => {
  await bookRoom(await server.getClient('member'), await createRoom(server))
  for (const timezoneId of ['America/Chicago', 'Asia/Tokyo']) {
    const page = await openApp('member', { timezoneId })
    await expect(getButton(page, /^Quarterly review Today, 10:00–11:00/)).toBeVisible()
  }
})

test("staff confirm a closure's bookings, the owner's chat card follows, and staff reopen", async ({
  openApp,
  server
}) => {
  const room = await createRoom(server, { name: 'Library' })
  const booking = await bookRoom(await server.getClient('member'), room)
  const member = await openApp('member', { path: `/bookings/${booking.id}` })
  const staff = await openApp('facilities', { path: '/room-schedule' })
  await getButton(staff, 'Close a room').click()
  await getButton(staff, /^Room:/).click()
  await staff.getByRole('radio', { name: 'Library' }).click()
  await getButton(staff, /^Until:/).click()
  await getButton(staff, 'Done').click()
  await getTextbox(staff, 'Reason').fill('Water leak')
  await getButton(staff, 'Close room').click()
  await expect(staff.getByRole('dialog', { name: 'This cancels 1 booking' })).toContainText(
    'Quarterly review · Jonas Weber'
  )

  await getButton(member, /^Ask reception/).click()
  await getTextbox(member, 'Message Reception').fill('Coffee for four, please')
  await getButton(member, 'Send').click()
  await getButton(staff, 'Cancel it and continue').click()
  await expect(member.getByTestId('message-bubble')).toContainText('Library · Cancelled')

  await getButton(staff, 'All closures (1)').click()
  await getButton(staff, 'Reopen').click()
  await getButton(staff.getByRole('dialog', { name: 'Reopen Library?' }), 'Reopen').click()
  await expect(getVisibleText(staff, 'No bookings on this day')).toBeVisible()
})

test('a closure starts on the day that the schedule shows', async ({ openApp, server }) => {
  await createRoom(server)
  const page = await openApp('facilities', { path: '/room-schedule?date=2027-06-17' })
  await getButton(page, 'Close a room').click()
  await expect(getButton(page, 'From: Thu 17 Jun, 08:00')).toBeVisible()
})

test("an admin cancels a colleague's booking with a reason", async ({ openApp, server }) => {
  const member = await server.getClient('member')
  const room = await createRoom(server)
  await bookRoom(member, room)
  const params = await bookRoom(member, room, { time: '14:00', title: 'Offsite planning' })
  const page = await openApp('admin', { path: '/bookings?view=mine', viewport: WIDE_VIEWPORT })
  await getButton(page, 'Whole company').click()
  await getButton(page, /^Offsite planning/).click()
  await getButton(page, 'Cancel booking').click()
  await getTextbox(page, 'Reason (optional)').fill('We need the hours')
  await getButton(page.getByRole('dialog'), 'Cancel booking').click()
  await expect(getVisibleText(page, '19 of 20 h left')).toBeVisible()
  expect(await member.call(roomRoutes.getBooking, { params })).toMatchObject({
    cancellationCause: 'admin',
    cancellationReason: 'We need the hours'
  })
})

test('management adds a room, and archives it after confirming its booking', async ({
  openApp,
  server
}) => {
  const member = await server.getClient('member')
  const page = await openApp('management', { path: '/manage/rooms' })
  await getButton(page, 'Add a room').click()
  await getTextbox(page, 'Name').fill('Atrium')
  await getButton(page, 'Whiteboard').click()
  await getButton(page, 'Save').click()
  await getButton(page, /^Atrium/).click()
  const [room] = await member.listItems(roomRoutes.listRooms)
  expect(room).toMatchObject({ name: 'Atrium', equipment: ['whiteboard'] })

  await bookRoom(member, room)
  await getButton(page, 'Archive room').click()
  await getButton(page, 'Cancel it and continue').click()
  await expect(getButton(page, 'Restore room')).toBeVisible()
  expect(await member.listItems(roomRoutes.listBookings)).toMatchObject([
    { cancellationCause: 'room_archived' }
  ])
})
