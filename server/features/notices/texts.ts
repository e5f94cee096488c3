import type { Locale } from '@oriel/contract/fields'
import type { NoticeKind } from '@oriel/contract/notices/schemas'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'

import { getExcerpt } from '../notifications/truncateText'
import type { NoticeRow } from './queries'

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

export function getPostedText({ kind, title, body }: NoticeRow): LocalizedNotificationText {
  return {
    en: { title, body: getExcerpt(body) || KIND_SUMMARIES[kind].en },
    de: { title, body: getExcerpt(body) || KIND_SUMMARIES[kind].de }
  }
}

export function getUpdatedText(
  { title }: NoticeRow,
  updateBody: string
): LocalizedNotificationText {
  const body = getExcerpt(updateBody)
  return { en: { title: `Update: ${title}`, body }, de: { title: `Neuer Stand: ${title}`, body } }
}

export function getResolvedText({ title, resolutionNote }: NoticeRow): LocalizedNotificationText {
  const body = getExcerpt(resolutionNote)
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
