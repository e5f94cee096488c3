import { addDays } from '@oriel/contract/time'

import type { Formatter } from './Formatter'

const REFERENCE_SUNDAY = '2023-12-31'

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

export function formatWeekday(formatter: Formatter, weekday: number): string {
  return formatter.formatDateParts(addDays(REFERENCE_SUNDAY, weekday), { weekday: 'short' })
}
