import type { Locale } from '@oriel/contract/fields'
import type { Invoice } from '@oriel/contract/invoices/schemas'
import type {
  LocalizedNotificationText,
  NotificationText
} from '@oriel/contract/notifications/schemas'

import { getFormats } from '../../lib/formats'

export type InvoiceNotificationReason =
  'issued' | 'due_soon' | 'overdue' | 'still_open' | 'paid' | 'failed' | 'credited'

type NotificationTemplates = (values: {
  number: string
  amount: string
  date: string
}) => Record<InvoiceNotificationReason, [title: string, body: string]>

export const DOCUMENT_TEXTS = {
  en: {
    invoice: 'Invoice',
    creditNote: 'Credit note',
    draft: 'Draft invoice',
    date: 'Date',
    period: 'Period',
    dueDate: 'Due',
    description: 'Description',
    vat: 'VAT',
    vatId: 'VAT ID',
    net: 'Net',
    netTotal: 'Net total',
    total: 'Total',
    includingVat: 'incl. VAT',
    reference: 'Reference',
    attachmentHint: 'The PDF is attached.',
    getVatLabel: (rate: string, base: string) => `VAT ${rate} on ${base}`,
    getPaymentText: (amount: string, date: string) => `Please pay ${amount} by ${date}.`,
    getCreditText: (number: string, date: string) =>
      `This credit note cancels invoice ${number} of ${date} in full.`
  },
  de: {
    invoice: 'Rechnung',
    creditNote: 'Stornorechnung',
    draft: 'Rechnungsentwurf',
    date: 'Datum',
    period: 'Zeitraum',
    dueDate: 'Fällig am',
    description: 'Leistung',
    vat: 'USt.',
    vatId: 'USt-IdNr.',
    net: 'Netto',
    netTotal: 'Summe netto',
    total: 'Gesamtbetrag',
    includingVat: 'inkl. USt.',
    reference: 'Verwendungszweck',
    attachmentHint: 'Das PDF finden Sie im Anhang.',
    getVatLabel: (rate: string, base: string) => `USt. ${rate} auf ${base}`,
    getPaymentText: (amount: string, date: string) => `Bitte zahlen Sie ${amount} bis zum ${date}.`,
    getCreditText: (number: string, date: string) =>
      `Hiermit stornieren wir die Rechnung ${number} vom ${date} in voller Höhe.`
  }
}

const NOTIFICATION_TEMPLATES: Record<Locale, NotificationTemplates> = {
  en: ({ number, amount, date }) => ({
    issued: [`New invoice ${number}`, `${amount} is due on ${date}.`],
    due_soon: [`Invoice ${number} is due soon`, `${amount} is due on ${date}.`],
    overdue: [`Invoice ${number} is overdue`, `${amount} was due on ${date}.`],
    still_open: [`Invoice ${number} is still open`, `Please transfer ${amount}, due on ${date}.`],
    paid: [`Invoice ${number} is paid`, 'Thank you. Your receipt is ready.'],
    failed: [`Payment of invoice ${number} failed`, `${amount} is still open. Please try again.`],
    credited: [`Invoice ${number} was cancelled`, 'A credit note cancels it. Please do not pay it.']
  }),
  de: ({ number, amount, date }) => ({
    issued: [`Neue Rechnung ${number}`, `${amount} sind am ${date} fällig.`],
    due_soon: [`Rechnung ${number} ist bald fällig`, `${amount} sind am ${date} fällig.`],
    overdue: [`Rechnung ${number} ist überfällig`, `${amount} waren am ${date} fällig.`],
    still_open: [
      `Rechnung ${number} ist noch offen`,
      `Bitte überweisen Sie ${amount}, fällig am ${date}.`
    ],
    paid: [`Rechnung ${number} ist bezahlt`, 'Vielen Dank. Ihr Beleg liegt bereit.'],
    failed: [
      `Zahlung der Rechnung ${number} fehlgeschlagen`,
      `${amount} sind noch offen. Bitte versuchen Sie es erneut.`
    ],
    credited: [`Rechnung ${number} wurde storniert`, 'Bitte zahlen Sie diese Rechnung nicht.']
  })
}

export function getInvoiceTitle(number: string, locale: Locale): string {
  return `${DOCUMENT_TEXTS[locale].invoice} ${number}`
}

export function getInvoiceNotificationText(
  reason: InvoiceNotificationReason,
  { number, balanceCents, dueDate }: Pick<Invoice, 'number' | 'balanceCents' | 'dueDate'>
): LocalizedNotificationText {
  function getText(locale: Locale): NotificationText {
    const { formatMoney, formatDate } = getFormats(locale)
    const values = { number, amount: formatMoney(balanceCents), date: formatDate(dueDate) }
    const [title, body] = NOTIFICATION_TEMPLATES[locale](values)[reason]
    return { title, body }
  }
  return { en: getText('en'), de: getText('de') }
}
