import { dateSchema } from '@oriel/contract/fields'
import { DATE_ORDERS, type DateOrder } from '@oriel/contract/imports/schemas'

import type { ParseResult } from './cells'

type DateParts = { year?: string; month?: string; day?: string }

const MONTH_NAMES = [
  ['january', 'januar', 'jänner'],
  ['february', 'februar'],
  ['march', 'märz', 'maerz', 'mrz'],
  ['april'],
  ['may', 'mai'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'dezember']
]

/** A two-digit year below this is in the 2000s. */
const CENTURY_PIVOT = 70

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so)[a-z]*\.?,? /
// A time with an offset is accepted at midnight only, since any other can be on another local day.
const TIME_SUFFIX =
  /(t|,? )(00:00(:00(\.0+)?)? ?(z|utc|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)$/,
  /^(?<day>\d\d?)(st|nd|rd|th|\.)?[ /-]?(?<month>\p{L}{3,})\.?,?[ /-]?(?<year>\d{4}|\d\d)$/u,
  /^(?<month>\p{L}{3,})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})$/u
]

// With hyphens the year needs four digits, because 27-01-05 can also start with the year.
const ORDER_DEPENDENT_PATTERN = /^(\d\d?)(?:\/|-(?=.*\d{4}$))(\d\d?)[/-](\d{4}|\d\d)$/

// A spreadsheet counts days from 1900 or from 1904, and the number does not tell which.
const SERIAL_NUMBER = /^\d{5}$/

function getMonthNumber(month: string): number {
  if (/^\d+$/.test(month)) return Number(month)
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1
}

function buildDate({ year = '', month = '', day = '' }: DateParts): string | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19'
  const monthText = String(getMonthNumber(month)).padStart(2, '0')
  return dateSchema.safeParse(`${year.padStart(4, century)}-${monthText}-${day.padStart(2, '0')}`)
    .data
}

/** Returns the ISO date that `text` means in each order, where it is a valid date. */
function getDatesByOrder(text: string): Partial<Record<DateOrder, string>> {
  const dateText = text.toLowerCase().replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '')
  const [, first, second, year] = ORDER_DEPENDENT_PATTERN.exec(dateText) ?? []
  if (year) {
    return {
      day_first: buildDate({ year, month: second, day: first }),
      month_first: buildDate({ year, month: first, day: second })
    }
  }
  const parts = UNAMBIGUOUS_PATTERNS.map((pattern) => pattern.exec(dateText)?.groups).find(Boolean)
  const date = parts && buildDate(parts)
  return { day_first: date, month_first: date }
}

/** Returns the only order in which `text` is a date: `day_first` for `31/12/2027`. */
export function detectDateOrder(text: string): DateOrder | undefined {
  const dates = getDatesByOrder(text)
  const orders = DATE_ORDERS.filter((order) => dates[order])
  return orders.length === 1 ? orders[0] : undefined
}

/** Parses an English or German date. `dateOrder` decides a text with two meanings: `01/02/2027`. */
export function parseDate(text: string, dateOrder: DateOrder | null): ParseResult<string> {
  const dates = getDatesByOrder(text)
  const [date, alternative] = new Set(Object.values(dates).filter(Boolean))
  if (!date) return { error: SERIAL_NUMBER.test(text) ? 'date_as_number' : 'unreadable_date' }
  if (!alternative) return { value: date }
  const chosenDate = dateOrder && dates[dateOrder]
  return chosenDate ? { value: chosenDate } : { error: 'ambiguous_date' }
}
