import { ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '@oriel/contract/roles'

import { ROOM_ICON } from '@/constants/rooms'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type RoomParamList = {
  Room: { roomId: string; date?: string }
  NewBooking: { roomId: string; start: string; end: string }
  Booking: { bookingId: string }
  RoomSchedule: { date?: string } | undefined
  /** With a future `date`, the closure starts on that day. */
  CloseRoom: { date?: string } | undefined
  RoomCatalog: undefined
  RoomEditor: { roomId?: string } | undefined
}

export const roomScreens: ScreenDefinitions<RoomParamList> = {
  Room: { path: 'rooms/:roomId', tab: 'Bookings', roles: TENANT_ROLES },
  NewBooking: { path: 'rooms/:roomId/book', tab: 'Bookings', roles: TENANT_ROLES },
  Booking: { path: 'bookings/:bookingId', tab: 'Bookings', staffTab: 'Services', roles: ALL_ROLES },
  RoomSchedule: {
    path: 'room-schedule',
    tab: 'Services',
    roles: STAFF_ROLES,
    menuEntry: {
      menu: 'services',
      icon: ROOM_ICON,
      title: 'rooms.schedule.title',
      subtitle: 'rooms.schedule.subtitle'
    }
  },
  CloseRoom: { path: 'room-schedule/close', tab: 'Services', roles: STAFF_ROLES },
  RoomCatalog: {
    path: 'manage/rooms',
    tab: 'More',
    roles: ['management'],
    menuEntry: {
      menu: 'building',
      icon: ROOM_ICON,
      title: 'rooms.catalog.title',
      subtitle: 'rooms.catalog.subtitle'
    }
  },
  RoomEditor: { path: 'manage/rooms/edit', tab: 'More', roles: ['management'] }
}
