import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'

import { getFormats } from '../../lib/formats'

export const RETURN_PAGE_TEXTS = {
  en: {
    title: 'Back to Oriel',
    body: 'Oriel shows the result as soon as the bank has answered.',
    openApp: 'Open the app',
    openBrowserApp: 'Continue in the browser'
  },
  de: {
    title: 'Zurück zu Oriel',
    body: 'Oriel zeigt das Ergebnis, sobald die Bank geantwortet hat.',
    openApp: 'App öffnen',
    openBrowserApp: 'Im Browser fortfahren'
  }
}

export const RECEIPT_TEXTS = {
  en: {
    title: 'Receipt',
    date: 'Paid on',
    method: 'Paid by',
    card: 'Card',
    transfer: 'Bank transfer',
    description: 'Payment for',
    amount: 'Amount',
    total: 'Received',
    note: 'Thank you. We have received your payment. The amount includes any VAT.'
  },
  de: {
    title: 'Zahlungsbeleg',
    date: 'Bezahlt am',
    method: 'Zahlungsart',
    card: 'Karte',
    transfer: 'Überweisung',
    description: 'Zahlung für',
    amount: 'Betrag',
    total: 'Erhalten',
    note: 'Vielen Dank. Wir haben Ihre Zahlung erhalten. Anfallende Umsatzsteuer ist enthalten.'
  }
}

export function getRefundDueText(description: string, cents: number): LocalizedNotificationText {
  return {
    en: {
      title: `Refund due: ${getFormats('en').formatMoney(cents)}`,
      body: `${description}: more was paid than is owed.`
    },
    de: {
      title: `Erstattung fällig: ${getFormats('de').formatMoney(cents)}`,
      body: `${description}: Es wurde mehr gezahlt als geschuldet.`
    }
  }
}
