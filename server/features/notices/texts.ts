import type { Locale } from '@oriel/contract/fields'
import type { NoticeKind } from '@oriel/contract/notices/schemas'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'

import type { NoticeRow } from './queries'

// The text is stored once per recipient, and a push payload is limited to 4 KB.
const PREVIEW_MAX_LENGTH = 160

const KIND_SUMMARIES: Record<NoticeKind, Record<Locale, string>> = {
  disruption: { en: 'We are working on it.', de: 'Wir arbeiten daran.' },
  works: { en: 'Planned works in the building.', de: 'Geplante Arbeiten im Gebäude.' },
  announcement: { en: 'News from the building.', de: 'Neuigkeiten aus dem Haus.' }
}

/** The body of the chat message that a negative answer to "Working again?" sends. */
export const STILL_BROKEN_MESSAGES: Record<Locale, string> = {
  en: 'Still broken',
  de: 'Noch gestört'
}

function getPreview(text: string): string {
  const codePoints = [...text]
  if (codePoints.length <= PREVIEW_MAX_LENGTH) return text
  return `${codePoints.slice(0, PREVIEW_MAX_LENGTH).join('')}…`
}

export function getPostedText({ kind, title, body }: NoticeRow): LocalizedNotificationText {
  return {
    en: { title, body: getPreview(body) || KIND_SUMMARIES[kind].en },
    de: { title, body: getPreview(body) || KIND_SUMMARIES[kind].de }
  }
}

export function getUpdatedText(
  { title }: NoticeRow,
  updateBody: string
): LocalizedNotificationText {
  const body = getPreview(updateBody)
  return { en: { title: `Update: ${title}`, body }, de: { title: `Neuer Stand: ${title}`, body } }
}

export function getResolvedText({ title, resolutionNote }: NoticeRow): LocalizedNotificationText {
  const body = getPreview(resolutionNote)
  return {
    en: { title: `Resolved: ${title}`, body: body || 'Thank you for your patience.' },
    de: { title: `Erledigt: ${title}`, body: body || 'Vielen Dank für Ihre Geduld.' }
  }
}

export function getFeedbackRequestText({ title }: NoticeRow): LocalizedNotificationText {
  return {
    en: { title: 'Working again?', body: `"${title}" is marked as resolved. Is it for you?` },
    de: {
      title: 'Funktioniert es wieder?',
      body: `„${title}“ gilt als behoben. Ist das bei Ihnen so?`
    }
  }
}
