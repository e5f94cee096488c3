import { isApiError } from '@oriel/contract/errors'
import { roomRoutes } from '@oriel/contract/rooms/routes'
import {
  affectedBookingsSchema,
  type Booking,
  type Room,
  type RoomClosure,
  roomErrors
} from '@oriel/contract/rooms/schemas'
import { useState } from 'react'

import {
  type ListQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  useRouteList,
  useRouteMutation
} from '../api'

const { listRooms, listRoomClosures, listScheduleBlocks } = roomRoutes

export function useRooms(): ListQuery<Room> {
  return useRouteList(listRooms, {})
}

export function useCreateRoom(
  callbacks: RouteMutationCallbacks<typeof roomRoutes.createRoom>
): RouteMutation<typeof roomRoutes.createRoom> {
  return useRouteMutation(roomRoutes.createRoom, { ...callbacks, invalidates: [listRooms] })
}

export function useUpdateRoom(
  callbacks: RouteMutationCallbacks<typeof roomRoutes.updateRoom>
): RouteMutation<typeof roomRoutes.updateRoom> {
  return useRouteMutation(roomRoutes.updateRoom, { ...callbacks, invalidates: [listRooms] })
}

export function useRoomClosures(): ListQuery<RoomClosure> {
  return useRouteList(listRoomClosures, {})
}

export function useCreateRoomClosure(
  callbacks: RouteMutationCallbacks<typeof roomRoutes.createRoomClosure>
): RouteMutation<typeof roomRoutes.createRoomClosure> {
  const invalidates = [listRoomClosures, listScheduleBlocks]
  return useRouteMutation(roomRoutes.createRoomClosure, { ...callbacks, invalidates })
}

export function useDeleteRoomClosure(
  callbacks: RouteMutationCallbacks<typeof roomRoutes.deleteRoomClosure>
): RouteMutation<typeof roomRoutes.deleteRoomClosure> {
  const invalidates = [listRoomClosures, listScheduleBlocks]
  return useRouteMutation(roomRoutes.deleteRoomClosure, { ...callbacks, invalidates })
}

export type AffectedBookings = {
  /** The bookings whose cancellation must be confirmed. Empty until the server lists any. */
  bookings: Booking[]
  /** A mutation's `onError`. Returns true for a `bookings_affected` error. */
  captureError: (error: Error) => boolean
  clear: () => void
}

export function useAffectedBookings(): AffectedBookings {
  const [bookings, setBookings] = useState<Booking[]>([])
  return {
    bookings,
    captureError(error) {
      const isAffected = isApiError(error, roomErrors.bookings_affected)
      setBookings(isAffected ? affectedBookingsSchema.parse(error.details).bookings : [])
      return isAffected
    },
    clear: () => setBookings([])
  }
}
