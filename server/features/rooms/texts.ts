import type { Locale } from '@oriel/contract/fields'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import type { Booking, CancellationCause } from '@oriel/contract/rooms/schemas'
import { getLocalDate, getLocalTime } from '@oriel/contract/time'

import { getFormats } from '../../lib/formats'

type NotifiedCause = Exclude<CancellationCause, 'owner' | 'owner_left'>

const CAUSE_TEXTS: Record<NotifiedCause, Record<Locale, string>> = {
  admin: { en: 'Your admin cancelled it', de: 'Ihr Admin hat sie storniert' },
  staff: { en: 'Building staff cancelled it', de: 'Das Gebäudeteam hat sie storniert' },
  room_closed: { en: 'The room is closed', de: 'Der Raum ist gesperrt' },
  room_changed: {
    en: "The room's hours or capacity have changed",
    de: 'Öffnungszeiten oder Plätze des Raums haben sich geändert'
  },
  room_archived: { en: 'The room is no longer offered', de: 'Der Raum wird nicht mehr angeboten' }
}

export function formatRoomLocation({ roomName, roomLevel }: Booking, locale: Locale): string {
  return `${roomName}, ${{ en: 'level', de: 'Etage' }[locale]} ${roomLevel}`
}

/** `Boardroom, level 2, Tue 15 Jun 10:00` */
function formatPlacement(booking: Booking, locale: Locale, timeZone: string): string {
  const date = getFormats(locale).formatShortDate(getLocalDate(booking.start, timeZone))
  return `${formatRoomLocation(booking, locale)}, ${date} ${getLocalTime(booking.start, timeZone)}`
}

export function getCalendarDescription({ userName, companyName }: Booking, locale: Locale): string {
  return `${{ en: 'Booked by', de: 'Gebucht von' }[locale]} ${userName}, ${companyName}`
}

export function getReminderText(booking: Booking, timeZone: string): LocalizedNotificationText {
  const time = getLocalTime(booking.start, timeZone)
  return {
    en: { title: `${booking.title} starts at ${time}`, body: formatRoomLocation(booking, 'en') },
    de: { title: `${booking.title} beginnt um ${time}`, body: formatRoomLocation(booking, 'de') }
  }
}

export function getCancellationText(
  booking: Booking,
  cause: NotifiedCause,
  timeZone: string
): LocalizedNotificationText {
  const ending = booking.cancellationReason ? `: ${booking.cancellationReason}` : '.'
  const getBody = (locale: Locale): string =>
    `${formatPlacement(booking, locale, timeZone)}. ${CAUSE_TEXTS[cause][locale]}${ending}`
  return {
    en: { title: `Booking cancelled: ${booking.title}`, body: getBody('en') },
    de: { title: `Buchung storniert: ${booking.title}`, body: getBody('de') }
  }
}

export function getRoomChangeText(booking: Booking, timeZone: string): LocalizedNotificationText {
  return {
    en: {
      title: `Room details changed: ${booking.title}`,
      body: `Your booking stands: ${formatPlacement(booking, 'en', timeZone)}. Please check the room's name, level and equipment.`
    },
    de: {
      title: `Raumangaben geändert: ${booking.title}`,
      body: `Ihre Buchung bleibt bestehen: ${formatPlacement(booking, 'de', timeZone)}. Bitte prüfen Sie Name, Etage und Ausstattung des Raums.`
    }
  }
}

export function getTransferText(booking: Booking, timeZone: string): LocalizedNotificationText {
  return {
    en: {
      title: `Booking handed over to you: ${booking.title}`,
      body: formatPlacement(booking, 'en', timeZone)
    },
    de: {
      title: `Buchung an Sie übergeben: ${booking.title}`,
      body: formatPlacement(booking, 'de', timeZone)
    }
  }
}
