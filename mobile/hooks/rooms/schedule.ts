import { dateSchema } from '@oriel/contract/fields'
import { type DaySchedule, listRoomSlots, type Slot } from '@oriel/contract/rooms/availability'
import { roomRoutes } from '@oriel/contract/rooms/routes'
import { getLastBookableDate } from '@oriel/contract/rooms/rules'
import type { Room } from '@oriel/contract/rooms/schemas'
import { useMemo } from 'react'

import { useRouteList } from '../api'
import { useNow } from '../runtime'
import { useFormatter } from '../tower'
import { useRooms } from './rooms'

export type RoomDay = { room: Room; slots: Slot[] }

export type RoomDaysQuery = {
  /** One entry per active room. */
  data: RoomDay[] | undefined
  schedule: DaySchedule | undefined
  dataUpdatedAt: number
  error: Error | null
  refetch: () => Promise<unknown>
}

/** One request serves all rooms, so a room's day opens from the cache of the room list. */
export function useRoomDays(date: string): RoomDaysQuery {
  const now = useNow()
  const { timeZone } = useFormatter()
  const rooms = useRooms()
  const blocks = useRouteList(roomRoutes.listScheduleBlocks, { query: { date } })
  const schedule = useMemo(
    () => blocks.data && { date, blocks: blocks.data, now, timeZone },
    [blocks.data, date, now, timeZone]
  )
  const data = useMemo(
    () =>
      schedule &&
      rooms.data
        ?.filter(({ active }) => active)
        .map((room) => ({ room, slots: listRoomSlots(room, schedule) })),
    [rooms.data, schedule]
  )
  return {
    data,
    schedule,
    dataUpdatedAt: blocks.dataUpdatedAt,
    error: rooms.error ?? blocks.error,
    refetch: () => Promise.all([rooms.refetch(), blocks.refetch()])
  }
}

/** Returns the bookable range, with `requestedDate` as `value` if it is in range, or else today. */
export function useBookableDate(requestedDate?: string): {
  value: string
  minDate: string
  maxDate: string
} {
  const { today } = useFormatter()
  const maxDate = getLastBookableDate(today)
  const date = dateSchema.safeParse(requestedDate).data
  return { value: date && date >= today && date <= maxDate ? date : today, minDate: today, maxDate }
}
