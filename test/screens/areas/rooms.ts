import { roomRoutes } from '@oriel/contract/rooms/routes'
import { addMinutes } from '@oriel/contract/time'

import type { ScreenScenario } from '../scenario'

async function getRoomId(client, name: string) {
  return (await client.listItems(roomRoutes.listRooms)).find((room) => room.name === name).id
}

async function getBooking(client, title: string) {
  const bookings = await client.listItems(roomRoutes.listBookings)
  return bookings.find((booking) => booking.title === title)
}

/** The form for one hour that starts `offsetMinutes` after the member's booking in two days. */
async function getFormPath(client, offsetMinutes: number) {
  const booking = await getBooking(client, 'Client presentation')
  const start = addMinutes(booking.start, offsetMinutes)
  return `/rooms/${booking.roomId}/book?start=${start}&end=${addMinutes(start, 60)}`
}

const getBookingPath = (title: string) => async (client) =>
  `/bookings/${(await getBooking(client, title)).id}`

const getEditorPath = async (client) =>
  `/manage/rooms/edit?roomId=${await getRoomId(client, 'Skyline')}`

export const roomScenarios: ScreenScenario[] = [
  { name: 'rooms', login: 'member', path: '/bookings', text: 'Boardroom' },
  {
    name: 'rooms-day',
    login: 'member',
    async path(client) {
      const { roomId, start } = await getBooking(client, 'Client presentation')
      return `/rooms/${roomId}?date=${start.slice(0, 10)}`
    },
    text: 'Client presentation'
  },
  {
    name: 'rooms-day-selection',
    login: 'otherMember',
    path: async (client) => `/rooms/${await getRoomId(client, 'Boardroom')}`,
    text: 'Duration',
    interact: (page, t) =>
      page.getByRole('radio', { name: t('rooms.day.freeSlot', { time: '10:30' }) }).click()
  },
  {
    name: 'rooms-form',
    login: 'member',
    path: (client) => getFormPath(client, 60),
    text: 'Confirm booking'
  },
  {
    name: 'rooms-slot-taken',
    login: 'member',
    path: (client) => getFormPath(client, 30),
    text: 'Slot just taken'
  },
  {
    name: 'rooms-bookings',
    login: 'member',
    path: '/bookings?view=mine',
    text: 'Client presentation'
  },
  {
    name: 'rooms-booking',
    login: 'member',
    path: getBookingPath('Client presentation'),
    text: 'Add to calendar'
  },
  {
    name: 'rooms-booking-cancelled',
    login: 'member',
    path: getBookingPath('Team retrospective'),
    text: 'Team retrospective'
  },
  { name: 'rooms-schedule', login: 'reception', path: '/room-schedule', text: 'Boardroom' },
  {
    name: 'rooms-closures',
    login: 'facilities',
    path: '/room-schedule',
    text: 'Boardroom',
    interact: (page, t) =>
      page.getByRole('button', { name: t('rooms.schedule.closureCount', { count: 1 }) }).click()
  },
  { name: 'rooms-close', login: 'facilities', path: '/room-schedule/close', text: 'Until' },
  { name: 'rooms-catalog', login: 'management', path: '/manage/rooms', text: 'Boardroom' },
  { name: 'rooms-editor', login: 'management', path: getEditorPath, text: 'Archive room' },
  {
    name: 'rooms-affected-bookings',
    login: 'management',
    path: getEditorPath,
    text: 'Archive room',
    // The server refuses the unconfirmed request, so this changes no data.
    async interact(page, t) {
      await page.getByRole('button', { name: t('rooms.editor.archive') }).click()
      await page.getByRole('dialog').waitFor()
    }
  }
]
