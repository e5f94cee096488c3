import { getOpeningPeriod, type WeeklyHours } from '../openingHours'
import { addDays, addMinutes, getWeekday, toInstant } from '../time'

export const SLOT_MINUTES = 30
export const MAX_BOOKING_MINUTES = 240

/** 30, 60, … 240 */
export const BOOKING_DURATIONS = Array.from(
  { length: MAX_BOOKING_MINUTES / SLOT_MINUTES },
  (_, index) => (index + 1) * SLOT_MINUTES
)

/** Includes `start` and excludes `end`. */
export type Period = { start: string; end: string }

export function hasOverlap(first: Period, second: Period): boolean {
  return first.start < second.end && second.start < first.end
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date))
}

export function getDayPeriod(date: string, timeZone: string, dayCount = 1): Period {
  return {
    start: toInstant(date, '00:00', timeZone),
    end: toInstant(addDays(date, dayCount), '00:00', timeZone)
  }
}

/** The day, and as much of the next day as a booking that starts on `date` can reach. */
export function getSchedulePeriod(date: string, timeZone: string): Period {
  const { start, end } = getDayPeriod(date, timeZone)
  return { start, end: addMinutes(end, MAX_BOOKING_MINUTES - SLOT_MINUTES) }
}

/** Steps in elapsed time, so a day on which the clocks change has 46 or 50 slots. */
export function listOpenSlots(hours: WeeklyHours, period: Period, timeZone: string): Period[] {
  const slots: Period[] = []
  let opening = getOpeningPeriod(hours, period.start, timeZone)
  for (let start = period.start; start < period.end; start = addMinutes(start, SLOT_MINUTES)) {
    if (start >= opening.end) opening = getOpeningPeriod(hours, start, timeZone)
    if (start >= opening.start) slots.push({ start, end: addMinutes(start, SLOT_MINUTES) })
  }
  return slots
}
