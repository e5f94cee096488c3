import type { Locale } from '@oriel/contract/fields'
import type { ImportField } from '@oriel/contract/imports/schemas'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'

export const COLUMN_TITLES: Record<ImportField, Record<Locale, string>> = {
  companyName: { en: 'Company', de: 'Unternehmen' },
  unitNumber: { en: 'Unit', de: 'Einheit' },
  level: { en: 'Level', de: 'Etage' },
  areaM2: { en: 'Area (m²)', de: 'Fläche (m²)' },
  coveredVerandaM2: { en: 'Covered veranda (m²)', de: 'Überdachte Terrasse (m²)' },
  openVerandaM2: { en: 'Open veranda (m²)', de: 'Offene Terrasse (m²)' },
  leaseStart: { en: 'Lease start', de: 'Mietbeginn' },
  leaseEnd: { en: 'Lease end', de: 'Mietende' },
  legalName: { en: 'Legal name', de: 'Firmierung' },
  billingAddress: { en: 'Billing address', de: 'Rechnungsadresse' },
  billingEmail: { en: 'Billing e-mail', de: 'Rechnungs-E-Mail' },
  vatId: { en: 'VAT ID', de: 'USt-IdNr.' },
  name: { en: 'Name', de: 'Name' },
  firstName: { en: 'First name', de: 'Vorname' },
  lastName: { en: 'Last name', de: 'Nachname' },
  email: { en: 'E-mail', de: 'E-Mail' },
  role: { en: 'Role', de: 'Rolle' },
  locale: { en: 'Language', de: 'Sprache' }
}

export function getUsersImportedText(count: number): LocalizedNotificationText {
  return {
    en: {
      title: `${count === 1 ? '1 person was' : `${count} people were`} added to your team`,
      body: 'Building management imported a list. If someone does not belong, remove them.'
    },
    de: {
      title: `${count === 1 ? '1 Person gehört' : `${count} Personen gehören`} neu zu Ihrem Team`,
      body: 'Die Verwaltung hat eine Liste importiert. Entfernen Sie, wer nicht dazugehört.'
    }
  }
}
