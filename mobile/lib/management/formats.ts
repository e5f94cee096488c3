import type { ParkingEntitlement } from '@oriel/contract/office/schemas'
import type { TFunction } from 'i18next'

import type { Formatter } from '../Formatter'
import { formatWeekday, WEEKDAYS } from '../weekdays'

/** `Mon–Fri` for three or more days in a row, and otherwise `Mon, Wed`. */
export function formatWeekdays(formatter: Formatter, weekdays: number[]): string {
  const days = WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
  const names = days.map((weekday) => formatWeekday(formatter, weekday))
  const isRange = days.length > 2 && Math.max(...days) - Math.min(...days) === days.length - 1
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ')
}

/** `America/New_York` becomes `New York, America`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').split('/').reverse().join(', ')
}

export function getParkingTitle(t: TFunction, { bayNumber }: ParkingEntitlement): string {
  return bayNumber
    ? t('office.space.bay', { number: bayNumber })
    : t('management.parking.kinds.on_street')
}
