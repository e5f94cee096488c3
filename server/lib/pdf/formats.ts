import type { Locale } from '@oriel/contract/fields'
import { CURRENCY } from '@oriel/contract/payments/schemas'

export type Formats = {
  formatMoney: (cents: number) => string
  formatRate: (basisPoints: number) => string
  formatDate: (date: string) => string
  formatDateRange: (startDate: string, endDate: string) => string
}

const INTL_LOCALES: Record<Locale, string> = { en: 'en-GB', de: 'de-DE' }

const formatsByLocale: Partial<Record<Locale, Formats>> = {}

function createFormats(intlLocale: string): Formats {
  const money = new Intl.NumberFormat(intlLocale, { style: 'currency', currency: CURRENCY })
  const rate = new Intl.NumberFormat(intlLocale, { style: 'percent', maximumFractionDigits: 2 })
  const day = new Intl.DateTimeFormat(intlLocale, { dateStyle: 'long', timeZone: 'UTC' })
  return {
    formatMoney: (cents) => money.format(cents / 100),
    formatRate: (basisPoints) => rate.format(basisPoints / 10_000),
    formatDate: (date) => day.format(new Date(date)),
    formatDateRange: (startDate, endDate) => day.formatRange(new Date(startDate), new Date(endDate))
  }
}

/** The formats of billing documents and of the messages about them. */
export function getFormats(locale: Locale): Formats {
  return (formatsByLocale[locale] ??= createFormats(INTL_LOCALES[locale]))
}
