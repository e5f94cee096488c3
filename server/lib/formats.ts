import { INTL_LOCALES, type Locale } from '@oriel/contract/fields'
import { CURRENCY } from '@oriel/contract/payments/schemas'

export type Formats = {
  formatMoney: (cents: number) => string
  formatRate: (basisPoints: number) => string
  /** `15 June 2027` */
  formatDate: (date: string) => string
  /** `Tuesday, 15 June 2027` */
  formatFullDate: (date: string) => string
  /** `Tue 15 Jun` */
  formatShortDate: (date: string) => string
  formatDateRange: (startDate: string, endDate: string) => string
}

const formatsByLocale: Partial<Record<Locale, Formats>> = {}

function createFormats(intlLocale: string): Formats {
  const money = new Intl.NumberFormat(intlLocale, { style: 'currency', currency: CURRENCY })
  const rate = new Intl.NumberFormat(intlLocale, { style: 'percent', maximumFractionDigits: 2 })
  const day = new Intl.DateTimeFormat(intlLocale, { dateStyle: 'long', timeZone: 'UTC' })
  const fullDay = new Intl.DateTimeFormat(intlLocale, { dateStyle: 'full', timeZone: 'UTC' })
  const shortDay = new Intl.DateTimeFormat(intlLocale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC'
  })
  return {
    formatMoney: (cents) => money.format(cents / 100),
    formatRate: (basisPoints) => rate.format(basisPoints / 10_000),
    formatDate: (date) => day.format(new Date(date)),
    formatFullDate: (date) => fullDay.format(new Date(date)),
    formatShortDate: (date) => shortDay.format(new Date(date)),
    formatDateRange: (startDate, endDate) => day.formatRange(new Date(startDate), new Date(endDate))
  }
}

/** The formats of every text that the server writes: documents, pages, mail and notifications. */
export function getFormats(locale: Locale): Formats {
  return (formatsByLocale[locale] ??= createFormats(INTL_LOCALES[locale]))
}
