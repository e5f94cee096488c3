import type { Locale } from '@oriel/contract/fields'
import type {
  LocalizedNotificationText,
  NotificationText
} from '@oriel/contract/notifications/schemas'
import type { Desk } from '@oriel/contract/roles'

export const DESK_LABELS: Record<Locale, Record<Desk, string>> = {
  en: { reception: 'Reception', facilities: 'Facilities', management: 'Management' },
  de: { reception: 'Empfang', facilities: 'Haustechnik', management: 'Verwaltung' }
}

const ATTACHMENT_LABELS: Record<Locale, { photo: string; card: string }> = {
  en: { photo: 'Photo', card: 'Attachment' },
  de: { photo: 'Foto', card: 'Anhang' }
}

export type MessageSummary = {
  senderName: string
  /** Null when the sender is staff. */
  companyName: string | null
  desk: Desk
  preview: string
  hasImage: boolean
}

export function getMessageAlertText(message: MessageSummary): LocalizedNotificationText {
  const getText = (locale: Locale): NotificationText => ({
    title: `${message.senderName} · ${message.companyName ?? DESK_LABELS[locale][message.desk]}`,
    body: message.preview || ATTACHMENT_LABELS[locale][message.hasImage ? 'photo' : 'card']
  })
  return { en: getText('en'), de: getText('de') }
}
