import type { Locale } from '@oriel/contract/fields'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import type { RequestStatus } from '@oriel/contract/requests/schemas'

import { getExcerpt } from '../notifications/truncateText'

export type AlertReason =
  | Exclude<RequestStatus, 'submitted'>
  | 'filed'
  | 'urgent'
  | 'not_fixed'
  | 'assigned'
  | 'handed_over'
  | 'note'

const ALERT_HEADLINES: Record<AlertReason, Record<Locale, string>> = {
  accepted: { en: 'Accepted', de: 'Angenommen' },
  in_progress: { en: 'In progress', de: 'In Arbeit' },
  done: { en: 'Done', de: 'Erledigt' },
  cancelled: { en: 'Cancelled', de: 'Storniert' },
  rejected: { en: 'Rejected', de: 'Abgelehnt' },
  filed: { en: 'Filed for you', de: 'Für Sie erfasst' },
  urgent: { en: 'Urgent', de: 'Dringend' },
  not_fixed: { en: 'Not fixed', de: 'Nicht behoben' },
  assigned: { en: 'Assigned to you', de: 'Ihnen zugewiesen' },
  handed_over: { en: 'Handed over to you', de: 'An Sie übergeben' },
  note: { en: 'New note', de: 'Neue Notiz' }
}

export function getRequestAlertText(
  { number, title }: { number: number; title: string },
  reason: AlertReason,
  note = ''
): LocalizedNotificationText {
  const body = note ? `${title} · ${getExcerpt(note)}` : title
  return {
    en: { title: `Request ${number}: ${ALERT_HEADLINES[reason].en}`, body },
    de: { title: `Anfrage ${number}: ${ALERT_HEADLINES[reason].de}`, body }
  }
}
