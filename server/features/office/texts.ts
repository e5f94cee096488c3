import type { Locale } from '@oriel/contract/fields'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import type { Unit, UnitStatus } from '@oriel/contract/office/schemas'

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
