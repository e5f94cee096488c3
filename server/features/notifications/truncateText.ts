import type {
  LocalizedNotificationText,
  NotificationText
} from '@oriel/contract/notifications/schemas'

// A code point takes at most 6 bytes in JSON, so the text fits the 4 KB that APNs and FCM accept.
export const MAX_TITLE_CODE_POINTS = 140
const MAX_BODY_CODE_POINTS = 400
const MAX_EXCERPT_CODE_POINTS = 160

// PostgreSQL's jsonb rejects both. An unpaired surrogate results from slicing a string.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu

function truncateString(value: string, maxCodePoints: number): string {
  const storable = value.replace(UNSTORABLE_CHARACTERS, '')
  const codePoints = [...storable]
  if (codePoints.length <= maxCodePoints) return storable
  return `${codePoints.slice(0, maxCodePoints - 1).join('')}…`
}

/** Shortens a user's text for a notification, which is stored once per recipient. */
export function getExcerpt(text: string): string {
  return truncateString(text, MAX_EXCERPT_CODE_POINTS)
}

function truncateText({ title, body }: NotificationText): NotificationText {
  return {
    title: truncateString(title, MAX_TITLE_CODE_POINTS),
    body: truncateString(body, MAX_BODY_CODE_POINTS)
  }
}

export function truncateNotificationText(
  text: LocalizedNotificationText
): LocalizedNotificationText {
  return { en: truncateText(text.en), de: truncateText(text.de) }
}
