import type { Locale } from '@oriel/contract/fields'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import { formatUnitNumbers } from '@oriel/contract/office/rules'
import type { Unit, UnitReference, UnitStatus } from '@oriel/contract/office/schemas'

export const UNIT_STATUS_LABELS: Record<Locale, Record<UnitStatus, string>> = {
  en: { active: 'Active', fit_out: 'Fit-out', maintenance: 'Maintenance', vacating: 'Vacating' },
  de: { active: 'Aktiv', fit_out: 'Ausbau', maintenance: 'Wartung', vacating: 'Auszug' }
}

export function getUnitStatusText(
  unit: Pick<Unit, 'unitNumber' | 'status' | 'statusNote'>
): LocalizedNotificationText {
  return {
    en: {
      title: `Unit ${unit.unitNumber}: ${UNIT_STATUS_LABELS.en[unit.status]}`,
      body: unit.statusNote || 'The status of your unit has changed.'
    },
    de: {
      title: `Einheit ${unit.unitNumber}: ${UNIT_STATUS_LABELS.de[unit.status]}`,
      body: unit.statusNote || 'Der Status Ihrer Einheit hat sich geändert.'
    }
  }
}

/** `Unit 12A` or `Units 5B, 15A` */
export function getUnitsLabel(units: UnitReference[]): Record<Locale, string> {
  const numbers = formatUnitNumbers(units)
  return units.length === 1
    ? { en: `Unit ${numbers}`, de: `Einheit ${numbers}` }
    : { en: `Units ${numbers}`, de: `Einheiten ${numbers}` }
}

export function getOverdueText(subject: Record<Locale, string>): LocalizedNotificationText {
  return {
    en: { title: subject.en, body: 'The expected end has passed. Please end or extend it.' },
    de: {
      title: subject.de,
      body: 'Das geplante Ende ist überschritten. Bitte beenden oder verlängern.'
    }
  }
}
