import { Temporal } from 'temporal-polyfill'

// Instants are ISO strings in UTC, dates are `YYYY-MM-DD` and times are `HH:MM` (see fields.ts).

const MILLISECONDS_PER_MINUTE = 60_000

export function addMinutes(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + minutes * MILLISECONDS_PER_MINUTE).toISOString()
}

export function getMinutesBetween(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_MINUTE
}

export function addDays(date: string, days: number): string {
  return Temporal.PlainDate.from(date).add({ days }).toString()
}

export function getDaysBetween(startDate: string, endDate: string): number {
  return Temporal.PlainDate.from(startDate).until(endDate).days
}

/** Returns the ISO weekday: 1 is Monday, 7 is Sunday. */
export function getWeekday(date: string): number {
  return Temporal.PlainDate.from(date).dayOfWeek
}

function toZonedDateTime(instant: string, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(Date.parse(instant)).toZonedDateTimeISO(timeZone)
}

export function getLocalDate(instant: string, timeZone: string): string {
  return toZonedDateTime(instant, timeZone).toPlainDate().toString()
}

export function getLocalTime(instant: string, timeZone: string): string {
  return toZonedDateTime(instant, timeZone).toPlainTime().toString({ smallestUnit: 'minute' })
}

/** A time skipped by daylight saving moves forward; a repeated one is its first occurrence. */
export function toInstant(date: string, time: string, timeZone: string): string {
  const zoned = Temporal.PlainDate.from(date).toZonedDateTime({ timeZone, plainTime: time })
  return new Date(zoned.epochMilliseconds).toISOString()
}
