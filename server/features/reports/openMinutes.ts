import type { WeeklyHours } from '@oriel/contract/openingHours'
import { addDays, getWeekday, toInstant } from '@oriel/contract/time'

import { createDateRange, type DateRange, type Interval } from './reportRange'

const MINUTE_MS = 60_000
const DAY_MS = 24 * 60 * MINUTE_MS

/** Epoch milliseconds. `endMs` is exclusive. */
export type Span = { startMs: number; endMs: number }
export type CalendarDay = Span & { date: string; weekday: number; timeZone: string }

export function toSpan({ start, end }: Interval): Span {
  return { startMs: Date.parse(start), endMs: Date.parse(end) }
}

export function listCalendarDays(range: DateRange, timeZone: string): CalendarDay[] {
  const days: CalendarDay[] = []
  for (let date = range.startDate; date <= range.endDate; date = addDays(date, 1)) {
    const span = toSpan(createDateRange(date, date, timeZone))
    days.push({ ...span, date, weekday: getWeekday(date), timeZone })
  }
  return days
}

/** A time zone conversion is slow, and only a day with a clock change needs one. */
function getEpochMs(day: CalendarDay, time: string): number {
  if (day.endMs - day.startMs !== DAY_MS) return Date.parse(toInstant(day.date, time, day.timeZone))
  return day.startMs + (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS
}

/** Hours that run past midnight are split between their two calendar days. */
function listOpeningSpans(day: CalendarDay, { opensAt, closesAt, weekdays }: WeeklyHours): Span[] {
  const isOvernight = closesAt <= opensAt
  const previousWeekday = day.weekday === 1 ? 7 : day.weekday - 1
  const closingMs = getEpochMs(day, closesAt)
  const spans: Span[] = []
  if (isOvernight && weekdays.includes(previousWeekday)) {
    spans.push({ startMs: day.startMs, endMs: closingMs })
  }
  if (weekdays.includes(day.weekday)) {
    spans.push({ startMs: getEpochMs(day, opensAt), endMs: isOvernight ? day.endMs : closingMs })
  }
  return spans
}

function getUncoveredMs(span: Span, sortedClosures: Span[]): number {
  let uncoveredMs = 0
  let cursorMs = span.startMs
  for (const closure of sortedClosures) {
    if (closure.startMs >= span.endMs) break
    uncoveredMs += Math.max(0, closure.startMs - cursorMs)
    cursorMs = Math.max(cursorMs, closure.endMs)
  }
  return uncoveredMs + Math.max(0, span.endMs - cursorMs)
}

/** `sortedClosures` are ordered by start, and may overlap. */
export function getOpenMinutes(
  days: CalendarDay[],
  hours: WeeklyHours,
  sortedClosures: Span[]
): number {
  const openMs = days
    .flatMap((day) => listOpeningSpans(day, hours))
    .reduce((totalMs, span) => totalMs + getUncoveredMs(span, sortedClosures), 0)
  return Math.round(openMs / MINUTE_MS)
}
