import type { Room } from '@oriel/contract/rooms/schemas'
import { joinDetails } from '../text'
import type { WeeklyHours } from '@oriel/contract/openingHours'
import type { Period } from '@oriel/contract/rooms/slots'
import type { TFunction } from 'i18next'

import type { Formatter } from '../Formatter'
import { formatWeekday, WEEKDAYS } from '../weekdays'

/** `14:00–15:30` */
export function formatTimeRange(formatter: Formatter, { start, end }: Period): string {
  return `${formatter.formatTime(start)}–${formatter.formatTime(end)}`
}

/** `Today, 14:00–15:30` */
export function formatPeriod(formatter: Formatter, period: Period): string {
  const day = formatter.formatDay(formatter.getDate(period.start))
  return `${day}, ${formatTimeRange(formatter, period)}`
}

/** `Every day · 07:00–22:00` or `Mon, Wed · All day` */
export function formatRoomHours(t: TFunction, formatter: Formatter, hours: WeeklyHours): string {
  const names = WEEKDAYS.filter((weekday) => hours.weekdays.includes(weekday)).map((weekday) =>
    formatWeekday(formatter, weekday)
  )
  const days = names.length === WEEKDAYS.length ? t('rooms.editor.everyDay') : names.join(', ')
  return joinDetails(days, formatter.formatHours(hours))
}

/** `Level 2 · 14 seats` */
export function formatRoomSummary(t: TFunction, { level, capacity }: Room): string {
  return joinDetails(t('rooms.level', { level }), t('rooms.seats', { count: capacity }))
}

export function getBookingTitle(t: TFunction, booking: { title: string }): string {
  return booking.title || t('rooms.untitled')
}
