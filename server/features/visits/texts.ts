import type { Locale } from '@oriel/contract/fields'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import { EARLY_ARRIVAL_MINUTES, formatWindow } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'

import { getFormats } from '../../lib/formats'

export function formatSchedule(visit: Visit, locale: Locale): string {
  return `${getFormats(locale).formatFullDate(visit.date)}, ${formatWindow(visit)}`
}

export function getArrivalText({ visitorName, isWalkIn }: Visit): LocalizedNotificationText {
  return {
    en: {
      title: `${visitorName} has arrived`,
      body: isWalkIn
        ? 'A visitor without an invitation is asking for you at reception.'
        : 'Your visitor is at reception.'
    },
    de: {
      title: `${visitorName} ist eingetroffen`,
      body: isWalkIn
        ? 'Ein Gast ohne Einladung fragt am Empfang nach Ihnen.'
        : 'Ihr Gast ist am Empfang.'
    }
  }
}

export function getHostAssignmentText(visit: Visit, groupSize: number): LocalizedNotificationText {
  const guests = groupSize > 1 ? `${visit.visitorName} +${groupSize - 1}` : visit.visitorName
  return {
    en: { title: `You are hosting ${guests}`, body: formatSchedule(visit, 'en') },
    de: { title: `Sie empfangen ${guests}`, body: formatSchedule(visit, 'de') }
  }
}

export function getCancellationText(visit: Visit): LocalizedNotificationText {
  return {
    en: { title: `Visit cancelled: ${visit.visitorName}`, body: formatSchedule(visit, 'en') },
    de: { title: `Besuch abgesagt: ${visit.visitorName}`, body: formatSchedule(visit, 'de') }
  }
}

const ENGLISH_TEXTS = {
  pass: 'Visitor pass',
  qrCode: 'QR code of the pass',
  code: 'Code',
  date: 'Date',
  arrival: 'Arrival',
  host: 'Host',
  address: 'Address',
  addToCalendar: 'Add to calendar',
  instructions: `Show this pass at reception. It is valid on the day of your visit, from ${EARLY_ARRIVAL_MINUTES} minutes before the arrival window until its end.`,
  askHost: 'If you need a new pass, please ask your host.',
  passNotFound: 'This pass was not found',
  states: {
    valid: 'Valid now',
    early: 'Confirmed',
    late: 'Arrival window has ended',
    arrived: 'Checked in',
    cancelled: 'Pass revoked',
    expired: 'Pass revoked'
  },
  refusals: {
    late: 'Give your name at reception, who can still check you in today.',
    arrived: 'This pass has been used. For another visit, please ask your host for a new one.',
    cancelled: 'This visit was cancelled. For a new pass, please ask your host.',
    expired: 'The day of this visit has passed. For a new pass, please ask your host.'
  },
  mail: {
    getPassSubject: (towerName: string) => `Your visitor pass for ${towerName}`,
    getCancellationSubject: (towerName: string) => `Your visit to ${towerName} is cancelled`,
    getGreeting: (visitorName: string) => `Hello ${visitorName},`,
    getInvitation: (hostName: string) => `${hostName} is expecting you. Here is your pass:`,
    attachments: 'The QR code and a calendar entry are attached.',
    getCancellation: (schedule: string) =>
      `Your visit on ${schedule} is cancelled, and its pass is no longer valid.`
  },
  onSite: {
    title: 'Visitors on site',
    columns: ['Visitor', 'Host', 'Level', 'Arrived', 'Vehicle', 'Present'],
    empty: 'No visitors are on site.'
  }
}

const GERMAN_TEXTS: typeof ENGLISH_TEXTS = {
  pass: 'Besucherausweis',
  qrCode: 'QR-Code des Ausweises',
  code: 'Code',
  date: 'Datum',
  arrival: 'Ankunft',
  host: 'Zu Gast bei',
  address: 'Adresse',
  addToCalendar: 'Zum Kalender hinzufügen',
  instructions: `Zeigen Sie diesen Ausweis am Empfang. Er gilt am Tag Ihres Besuchs, ab ${EARLY_ARRIVAL_MINUTES} Minuten vor dem Ankunftsfenster bis zu dessen Ende.`,
  askHost: 'Einen neuen Ausweis erhalten Sie von der Person, die Sie eingeladen hat.',
  passNotFound: 'Dieser Ausweis wurde nicht gefunden',
  states: {
    valid: 'Jetzt gültig',
    early: 'Bestätigt',
    late: 'Ankunftsfenster ist vorbei',
    arrived: 'Eingecheckt',
    cancelled: 'Ausweis widerrufen',
    expired: 'Ausweis widerrufen'
  },
  refusals: {
    late: 'Nennen Sie am Empfang Ihren Namen. Dort kann man Sie heute noch einchecken.',
    arrived: 'Dieser Ausweis wurde verwendet. Ein weiterer Besuch braucht eine neue Einladung.',
    cancelled: 'Dieser Besuch wurde abgesagt. Bitten Sie bei Bedarf um eine neue Einladung.',
    expired: 'Der Tag dieses Besuchs ist vorbei. Bitten Sie bei Bedarf um eine neue Einladung.'
  },
  mail: {
    getPassSubject: (towerName) => `Ihr Besucherausweis: ${towerName}`,
    getCancellationSubject: (towerName) => `Ihr Besuch wurde abgesagt: ${towerName}`,
    getGreeting: (visitorName) => `Guten Tag ${visitorName},`,
    getInvitation: (hostName) => `${hostName} erwartet Sie. Hier ist Ihr Ausweis:`,
    attachments: 'Den QR-Code und einen Kalendereintrag finden Sie im Anhang.',
    getCancellation: (schedule) =>
      `Ihr Besuch am ${schedule} wurde abgesagt. Der Ausweis gilt nicht mehr.`
  },
  onSite: {
    title: 'Gäste im Haus',
    columns: ['Gast', 'Zu Gast bei', 'Etage', 'Ankunft', 'Fahrzeug', 'Anwesend'],
    empty: 'Es sind keine Gäste im Haus.'
  }
}

/** The texts of the pass page, the visitor's mail and the on-site list. */
export const VISIT_TEXTS = { en: ENGLISH_TEXTS, de: GERMAN_TEXTS }
