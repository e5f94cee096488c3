import { addMinutes, getMinutesBetween } from '../time'
import type { Placement, Room, ScheduleBlock } from './schemas'
import {
  getDayPeriod,
  getSchedulePeriod,
  hasOverlap,
  listOpenSlots,
  MAX_BOOKING_MINUTES,
  type Period,
  SLOT_MINUTES
} from './slots'

const ALTERNATIVE_COUNT = 3

/** The blocks of all rooms on `date`, as seen at `now`. */
export type DaySchedule = { date: string; blocks: ScheduleBlock[]; now: string; timeZone: string }

export type Slot = Period & {
  block?: ScheduleBlock
  /** The longest booking that can start in this slot. Zero if it is blocked or has begun. */
  freeMinutes: number
}

export type Alternative = Placement & { room: Room }

/** Returns the slots of `schedule.date` in which `room` is open. */
export function listRoomSlots(room: Room, { date, blocks, now, timeZone }: DaySchedule): Slot[] {
  const roomBlocks = blocks.filter(({ roomId }) => roomId === room.id)
  const periods = listOpenSlots(room.hours, getSchedulePeriod(date, timeZone), timeZone)
  const slots: Slot[] = []
  // Latest first, because a slot's free time continues into the next slot.
  for (const period of periods.reverse()) {
    const [nextSlot] = slots
    const followingMinutes = nextSlot?.start === period.end ? nextSlot.freeMinutes : 0
    const block = roomBlocks.find((candidate) => hasOverlap(candidate, period))
    const isFree = !block && period.start >= now
    const freeMinutes = isFree ? Math.min(MAX_BOOKING_MINUTES, SLOT_MINUTES + followingMinutes) : 0
    slots.unshift({ ...period, block, freeMinutes })
  }
  const dayEnd = getDayPeriod(date, timeZone).end
  return slots.filter(({ start }) => start < dayEnd)
}

/**
 * Returns the free periods of the same length that start nearest to `request.start`: `times` in the
 * same room, and one in each of the other `rooms` that seat `request.attendees`.
 */
export function findAlternatives(
  request: Placement & { attendees: number },
  rooms: Room[],
  schedule: DaySchedule
): { times: Alternative[]; rooms: Alternative[] } {
  const minutes = getMinutesBetween(request.start, request.end)
  const getDistance = ({ start }: Period): number =>
    Math.abs(getMinutesBetween(request.start, start))

  function listNearest(room: Room, count: number): Alternative[] {
    return listRoomSlots(room, schedule)
      .filter(({ start }) => room.id !== request.roomId || start !== request.start)
      .filter(({ freeMinutes }) => freeMinutes >= minutes)
      .sort((a, b) => getDistance(a) - getDistance(b))
      .slice(0, count)
      .map(({ start }) => ({ room, roomId: room.id, start, end: addMinutes(start, minutes) }))
  }

  return {
    times: rooms
      .filter(({ id }) => id === request.roomId)
      .flatMap((room) => listNearest(room, ALTERNATIVE_COUNT))
      .sort((a, b) => getMinutesBetween(b.start, a.start)),
    rooms: rooms
      .filter(({ id, capacity }) => id !== request.roomId && capacity >= request.attendees)
      .flatMap((room) => listNearest(room, 1))
      .sort((a, b) => getDistance(a) - getDistance(b) || a.room.capacity - b.room.capacity)
      .slice(0, ALTERNATIVE_COUNT)
  }
}
