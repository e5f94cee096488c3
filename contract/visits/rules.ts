import { addDays, addMinutes, getLocalDate, getLocalTime, toInstant } from '../time'
import type { FieldErrors } from '../validation'
import type { Visit, VisitStatus } from './schemas'

export const MAX_DAYS_AHEAD = 30
export const EARLY_ARRIVAL_MINUTES = 60
/** A visitor who was not checked out counts as on site until this time on the next day. */
const ON_SITE_CUTOFF_TIME = '06:00'

export type ArrivalWindow = Pick<Visit, 'date' | 'windowStart' | 'windowEnd'>
export type PassState = 'valid' | 'early' | 'late' | Exclude<VisitStatus, 'expected'>

export function validateArrivalWindow(
  { date, windowStart, windowEnd }: ArrivalWindow,
  today: string
): FieldErrors {
  const errors: FieldErrors = {}
  if (date < today || date > addDays(today, MAX_DAYS_AHEAD)) {
    errors.date = `visit_date_out_of_range:${MAX_DAYS_AHEAD}`
  }
  if (windowEnd <= windowStart) errors.windowEnd = 'end_before_start'
  return errors
}

export function getVisitStatus(visit: Pick<Visit, 'status' | 'date'>, today: string): VisitStatus {
  return visit.status === 'expected' && visit.date < today ? 'expired' : visit.status
}

/** The window has a resolution of one minute, so the whole minute of `windowEnd` is included. */
export function getPassState(
  visit: ArrivalWindow & Pick<Visit, 'status'>,
  now: string,
  timeZone: string
): PassState {
  const today = getLocalDate(now, timeZone)
  const status = getVisitStatus(visit, today)
  if (status !== 'expected') return status
  const start = toInstant(visit.date, visit.windowStart, timeZone)
  if (today < visit.date || now < addMinutes(start, -EARLY_ARRIVAL_MINUTES)) return 'early'
  const end = toInstant(visit.date, visit.windowEnd, timeZone)
  return now < addMinutes(end, 1) ? 'valid' : 'late'
}

/** Returns the earliest visit date whose visitors can still count as on site. */
export function getEarliestOnSiteDate(now: string, timeZone: string): string {
  const today = getLocalDate(now, timeZone)
  return getLocalTime(now, timeZone) < ON_SITE_CUTOFF_TIME ? addDays(today, -1) : today
}

/** Returns the time one hour after `windowStart`, and at most 23:59. */
export function getDefaultWindowEnd(windowStart: string): string {
  const hour = Number(windowStart.slice(0, 2)) + 1
  return hour > 23 ? '23:59' : `${String(hour).padStart(2, '0')}${windowStart.slice(2)}`
}

/** Returns a one-hour window that starts at the next full hour. */
export function getDefaultWindow(now: string, timeZone: string): ArrivalWindow {
  const inOneHour = addMinutes(now, 60)
  const windowStart = `${getLocalTime(inOneHour, timeZone).slice(0, 2)}:00`
  return {
    date: getLocalDate(inOneHour, timeZone),
    windowStart,
    windowEnd: getDefaultWindowEnd(windowStart)
  }
}

/** `14:00–15:00` */
export function formatWindow({ windowStart, windowEnd }: ArrivalWindow): string {
  return `${windowStart}–${windowEnd}`
}
