import type { Locale } from '@oriel/contract/fields'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import type { User } from '@oriel/contract/team/schemas'

import type { Mail } from '../../lib/mailer'

type WelcomeDetails = {
  name: string
  email: string
  /** Null for a staff member. */
  companyName: string | null
  /** Empty until the tower is set up. */
  towerName: string
  appUrl: string
}

/** Replaces an erased user's name, in the language of the manager who erased it. */
export const ERASED_USER_NAMES: Record<Locale, string> = {
  en: 'Former user',
  de: 'Ehemalige Person'
}

export function getWelcomeMail(details: WelcomeDetails): Record<Locale, Omit<Mail, 'to'>> {
  const { name, email, companyName, towerName, appUrl } = details
  const subjectPrefix = towerName ? `${towerName}: ` : ''
  return {
    en: {
      subject: `${subjectPrefix}Welcome to Oriel`,
      text: [
        `Hello ${name},`,
        companyName
          ? `You have been added to ${companyName} in Oriel, the app of your building. Use it to see your office, book rooms, invite visitors and chat with the building team.`
          : 'You have been added to the building team in Oriel. Use it to answer tenants, work on requests and keep unit statuses current.',
        `Open ${appUrl} or the Oriel app on your phone, and sign in with ${email}. You get a code by e-mail, so there is no password to remember.`
      ].join('\n\n')
    },
    de: {
      subject: `${subjectPrefix}Willkommen bei Oriel`,
      text: [
        `Guten Tag ${name},`,
        companyName
          ? `Sie wurden in Oriel, der App Ihres Gebäudes, zu ${companyName} hinzugefügt. Dort sehen Sie Ihr Büro, buchen Räume, laden Gäste ein und schreiben dem Gebäudeteam.`
          : 'Sie wurden in Oriel zum Gebäudeteam hinzugefügt. Dort antworten Sie Mietern, bearbeiten Anfragen und halten den Status der Einheiten aktuell.',
        `Öffnen Sie ${appUrl} oder die Oriel-App auf Ihrem Telefon und melden Sie sich mit ${email} an. Sie erhalten einen Code per E-Mail und brauchen kein Passwort.`
      ].join('\n\n')
    }
  }
}

export function getUserAddedText({ name, email }: User): LocalizedNotificationText {
  return {
    en: {
      title: `${name} was added to your team`,
      body: `The building team added ${email}. If this is a mistake, remove them.`
    },
    de: {
      title: `${name} gehört jetzt zu Ihrem Team`,
      body: `Das Gebäudeteam hat ${email} hinzugefügt. Falls das ein Irrtum ist, entfernen Sie die Person.`
    }
  }
}
