import type { Locale } from '@oriel/contract/fields'
import type { Invoice, InvoiceSummary } from '@oriel/contract/invoices/schemas'
import type { Payment } from '@oriel/contract/payments/schemas'
import { getDaysBetween } from '@oriel/contract/time'
import type { TFunction } from 'i18next'

import type { Formatter } from './Formatter'

export function getInvoiceTitle(t: TFunction, { number }: Invoice): string {
  return number ? t('invoices.invoiceNumber', { number }) : t('invoices.draft')
}

export function getPaymentMethodLabel(t: TFunction, { method, cardLast4 }: Payment): string {
  return cardLast4 ? t('payments.cardEnding', { cardLast4 }) : t(`payments.methods.${method}`)
}

/** `June 2027`, for a `YYYY-MM` month or a date in it. */
export function formatMonth(formatter: Formatter, month: string): string {
  return formatter.formatDateParts(`${month.slice(0, 7)}-01`, { month: 'long', year: 'numeric' })
}

/** `15 Jun` */
export function formatShortDate(formatter: Formatter, date: string): string {
  return formatter.formatDateParts(date, { day: 'numeric', month: 'short' })
}

export function formatVatRate(t: TFunction, formatter: Formatter, basisPoints: number): string {
  return t('invoices.percent', { value: formatter.formatNumber(basisPoints / 100) })
}

/** A field's initial text. It has no thousands separator, which could be ambiguous. */
export function formatDecimalInput(hundredths: number, locale: Locale): string {
  const text = (hundredths / 100).toFixed(hundredths % 100 === 0 ? 0 : 2)
  return locale === 'de' ? text.replace('.', ',') : text
}

/** `due in 8 days` or `€120.00 overdue`. Undefined if nothing is outstanding. */
export function formatUrgency(
  t: TFunction,
  formatter: Formatter,
  { overdueCents, earliestDueDate }: InvoiceSummary
): string | undefined {
  if (!earliestDueDate) return undefined
  if (overdueCents > 0) {
    return t('invoices.summary.overdue', { amount: formatter.formatMoney(overdueCents) })
  }
  const count = getDaysBetween(formatter.today, earliestDueDate)
  if (count < 0) return t('invoices.wasDue', { date: formatShortDate(formatter, earliestDueDate) })
  return count === 0 ? t('invoices.summary.dueToday') : t('invoices.summary.dueIn', { count })
}
