import { addDays, getLocalDate, getLocalTime, getMinutesBetween } from '../time'
import type { FieldErrors } from '../validation'
import { type Booking, type BookingQuota, isSlotTime, type Room } from './schemas'
import { listOpenSlots, MAX_BOOKING_MINUTES, type Period, SLOT_MINUTES } from './slots'

export const MAX_ADVANCE_DAYS = 60
export const WEEKLY_QUOTA_MINUTES = 20 * 60
export const REMINDER_LEAD_MINUTES = 15

export type BookingPhase = 'upcoming' | 'running' | 'ended' | 'cancelled'

export function getLastBookableDate(today: string): string {
  return addDays(today, MAX_ADVANCE_DAYS)
}

export function validateBookingPeriod(
  { start, end }: Period,
  now: string,
  timeZone: string
): FieldErrors {
  if (!start.endsWith(':00.000Z') || !isSlotTime(getLocalTime(start, timeZone))) {
    return { start: 'not_on_half_hour' }
  }
  if (start < now) return { start: 'booking_in_past' }
  if (getLocalDate(start, timeZone) > getLastBookableDate(getLocalDate(now, timeZone))) {
    return { start: `booking_too_far_ahead:${MAX_ADVANCE_DAYS}` }
  }
  const minutes = getMinutesBetween(start, end)
  const isValidDuration =
    Number.isInteger(minutes) && minutes >= SLOT_MINUTES && minutes <= MAX_BOOKING_MINUTES
  return isValidDuration ? {} : { end: 'booking_duration' }
}

export function validateAttendees(attendees: number, capacity: number): FieldErrors {
  return attendees > capacity ? { attendees: `over_capacity:${capacity}` } : {}
}

/** The rules that depend on the room. `booking` must have a valid period. */
export function validateRoomFit(
  booking: Period & { attendees: number },
  room: Pick<Room, 'capacity' | 'hours'>,
  timeZone: string
): FieldErrors {
  const openMinutes = listOpenSlots(room.hours, booking, timeZone).length * SLOT_MINUTES
  const isOpen = openMinutes >= getMinutesBetween(booking.start, booking.end)
  return {
    ...(!isOpen && { start: 'outside_room_hours' }),
    ...validateAttendees(booking.attendees, room.capacity)
  }
}

export function validateClosurePeriod(
  { start, end }: { start: string | null; end: string },
  now: string
): FieldErrors {
  return end <= now || end <= (start ?? now) ? { end: 'end_before_start' } : {}
}

export function getRemainingMinutes({ limitMinutes, usedMinutes }: BookingQuota): number {
  return Math.max(0, limitMinutes - usedMinutes)
}

/** Only an `upcoming` booking can be cancelled. */
export function getBookingPhase(
  booking: Pick<Booking, 'status' | 'start' | 'end'>,
  now: string
): BookingPhase {
  if (booking.status === 'cancelled') return 'cancelled'
  if (now <= booking.start) return 'upcoming'
  return now < booking.end ? 'running' : 'ended'
}
