import type { TFunction } from 'i18next'

import type { Formatter } from '../Formatter'
import { preventWrapping } from '../text'

// Prevents the line break that a dash allows after it.
const WORD_JOINER = '\u2060'

/** `Sat 19 Jun, 08:00–14:00`, `Today, 08:00 – tomorrow, 12:00` or `From tomorrow, 08:00` */
export function formatPeriod(
  t: TFunction,
  formatter: Formatter,
  start: string,
  end: string | null
): string {
  if (end === null)
    return t('office.periodFrom', { time: formatter.formatDateTime(start, 'inline') })
  const startText = preventWrapping(formatter.formatDateTime(start))
  return formatter.getDate(start) === formatter.getDate(end)
    ? `${startText}–${WORD_JOINER}${formatter.formatTime(end)}`
    : `${startText} – ${preventWrapping(formatter.formatDateTime(end, 'inline'))}`
}
