import { z } from 'zod'

import { timeSchema } from './fields'
import { addDays, getLocalDate, getWeekday, toInstant } from './time'

/** `closesAt` at or before `opensAt` is on the next day, so equal times mean 24 hours. */
export const dailyHoursSchema = z.object({ opensAt: timeSchema, closesAt: timeSchema })
export type DailyHours = z.infer<typeof dailyHoursSchema>

export const weeklyHoursSchema = dailyHoursSchema.extend({
  /** ISO weekdays on which an opening period starts. */
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7)
})
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>

/** The opening period that contains `now` or, when closed, the next one. */
export type OpeningPeriod = { isOpen: boolean; start: string; end: string }

export function isOpenAllDay(hours: DailyHours): boolean {
  return hours.opensAt === hours.closesAt
}

export function getOpeningPeriod(
  hours: DailyHours | WeeklyHours,
  now: string,
  timeZone: string
): OpeningPeriod {
  const today = getLocalDate(now, timeZone)
  const closingDayOffset = hours.closesAt <= hours.opensAt ? 1 : 0
  // Starts at yesterday, whose period may run past midnight.
  for (let dayOffset = -1; dayOffset <= 7; dayOffset++) {
    const date = addDays(today, dayOffset)
    if ('weekdays' in hours && !hours.weekdays.includes(getWeekday(date))) continue
    const start = toInstant(date, hours.opensAt, timeZone)
    const end = toInstant(addDays(date, closingDayOffset), hours.closesAt, timeZone)
    if (now < end) return { isOpen: start <= now, start, end }
  }
  throw new Error('hours.weekdays must contain at least one ISO weekday')
}
