import type { Locale } from '@oriel/contract/fields'
import { getNetCents } from '@oriel/contract/invoices/rules'
import { PAYMENT_GRACE_DAYS } from '@oriel/contract/memberships/rules'
import type {
  BillingPeriod,
  Membership,
  MembershipCharge
} from '@oriel/contract/memberships/schemas'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import { addDays } from '@oriel/contract/time'

import { getFormats } from '../../lib/formats'

const ENGLISH = getFormats('en')
const GERMAN = getFormats('de')

function getMembershipTitle(planName: string, locale: Locale): string {
  return { en: `${planName} membership`, de: `Mitgliedschaft „${planName}“` }[locale]
}

export function getInvoiceLineDescription(
  { planName, userName }: Pick<Membership, 'planName' | 'userName'>,
  locale: Locale
): string {
  return `${getMembershipTitle(planName, locale)}, ${userName}`
}

/** The text of a card charge on the provider's page and on the receipt. */
export function getChargeDescription(
  { planName, periodStart, periodEnd, amountCents }: MembershipCharge,
  vatBasisPoints: number,
  locale: Locale
): string {
  const { formatDateRange, formatMoney, formatRate } = getFormats(locale)
  const period = formatDateRange(periodStart, periodEnd)
  const rate = formatRate(vatBasisPoints)
  const vat = formatMoney(amountCents - getNetCents(amountCents, vatBasisPoints))
  const includedVat = { en: `including ${vat} VAT`, de: `inklusive ${vat} USt.` }[locale]
  return `${getMembershipTitle(planName, locale)}, ${period}, ${includedVat} (${rate})`
}

export function getApprovalRequestText(membership: Membership): LocalizedNotificationText {
  const { userName, planName, monthlyCents } = membership
  return {
    en: {
      title: `${userName} asks for a membership`,
      body: `${planName}, ${ENGLISH.formatMoney(monthlyCents)} a month on the company invoice.`
    },
    de: {
      title: `${userName} beantragt eine Mitgliedschaft`,
      body: `${planName}, ${GERMAN.formatMoney(monthlyCents)} im Monat auf der Firmenrechnung.`
    }
  }
}

export function getDeclinedText(note: string): LocalizedNotificationText {
  return {
    en: {
      title: 'Your membership request was declined',
      body: note || 'Your company does not take it on its invoice.'
    },
    de: {
      title: 'Ihr Antrag auf Mitgliedschaft wurde abgelehnt',
      body: note || 'Ihr Unternehmen übernimmt sie nicht auf seine Rechnung.'
    }
  }
}

export function getRevocationText(isRevoked: boolean, name: string): LocalizedNotificationText {
  if (!isRevoked) {
    return {
      en: { title: 'Your membership continues', body: `${name} has taken back its end.` },
      de: {
        title: 'Ihre Mitgliedschaft läuft weiter',
        body: `${name} hat das Ende zurückgenommen.`
      }
    }
  }
  return {
    en: {
      title: 'Your membership ends this month',
      body: `${name} has ended it as of the last day of the month.`
    },
    de: {
      title: 'Ihre Mitgliedschaft endet diesen Monat',
      body: `${name} hat sie zum Monatsende beendet.`
    }
  }
}

export function getPaymentDueText(
  { planName }: Membership,
  { periodStart, amountCents }: BillingPeriod
): LocalizedNotificationText {
  const lastDate = addDays(periodStart, PAYMENT_GRACE_DAYS - 1)
  return {
    en: {
      title: `${ENGLISH.formatMoney(amountCents)} is due for ${planName}`,
      body: `Pay by ${ENGLISH.formatDate(lastDate)} to keep your access pass.`
    },
    de: {
      title: `${GERMAN.formatMoney(amountCents)} für ${planName} sind fällig`,
      body: `Zahlen Sie bis zum ${GERMAN.formatDate(lastDate)}, damit Ihr Zugangspass gültig bleibt.`
    }
  }
}

const ENDED_TEXT: LocalizedNotificationText = {
  en: { title: 'Your membership has ended', body: 'You can join again at any time.' },
  de: { title: 'Ihre Mitgliedschaft ist beendet', body: 'Sie können jederzeit wieder beitreten.' }
}

const PAUSE_BODIES = {
  requested: {
    en: 'You can resume it for any coming month.',
    de: 'Sie können sie zu jedem Monatsanfang fortsetzen.'
  },
  unpaid: {
    en: 'A payment is overdue. Pay to get your access pass back at once.',
    de: 'Eine Zahlung ist überfällig. Nach der Zahlung gilt Ihr Zugangspass sofort wieder.'
  }
}

/** Describes a membership that has started. */
export function getStatusText(membership: Membership): LocalizedNotificationText {
  const { status, pauseReason, planName } = membership
  if (status === 'ended') return ENDED_TEXT
  if (pauseReason) {
    return {
      en: { title: 'Your membership is paused', body: PAUSE_BODIES[pauseReason].en },
      de: { title: 'Ihre Mitgliedschaft pausiert', body: PAUSE_BODIES[pauseReason].de }
    }
  }
  return {
    en: { title: `Your ${planName} membership is active`, body: 'Your access pass is ready.' },
    de: {
      title: `Ihre Mitgliedschaft „${planName}“ ist aktiv`,
      body: 'Ihr Zugangspass ist bereit.'
    }
  }
}
