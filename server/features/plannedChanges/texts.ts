import type { Locale } from '@oriel/contract/fields'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import type { PlannedChange } from '@oriel/contract/plannedChanges/schemas'
import { getLocalDate, getLocalTime } from '@oriel/contract/time'

import { getFormats } from '../../lib/formats'
import { getUnitsLabel, UNIT_STATUS_LABELS } from '../office/texts'

/** `Sat 19 Jun, 08:00` */
function formatStart({ startsAt }: PlannedChange, locale: Locale, timeZone: string): string {
  const date = getFormats(locale).formatShortDate(getLocalDate(startsAt, timeZone))
  return `${date}, ${getLocalTime(startsAt, timeZone)}`
}

export function getScheduledText(
  change: PlannedChange,
  timeZone: string
): LocalizedNotificationText {
  const unitsLabel = getUnitsLabel(change.units)
  return {
    en: {
      title: `${unitsLabel.en}: ${UNIT_STATUS_LABELS.en[change.status]} planned`,
      body: `From ${formatStart(change, 'en', timeZone)}. ${change.note}`.trim()
    },
    de: {
      title: `${unitsLabel.de}: ${UNIT_STATUS_LABELS.de[change.status]} geplant`,
      body: `Ab ${formatStart(change, 'de', timeZone)}. ${change.note}`.trim()
    }
  }
}

export function getCancelledText(
  change: PlannedChange,
  timeZone: string
): LocalizedNotificationText {
  const unitsLabel = getUnitsLabel(change.units)
  return {
    en: {
      title: `${unitsLabel.en}: planned change cancelled`,
      body: `The change to "${UNIT_STATUS_LABELS.en[change.status]}" on ${formatStart(change, 'en', timeZone)} will not take place.`
    },
    de: {
      title: `${unitsLabel.de}: geplante Änderung abgesagt`,
      body: `Die Änderung auf „${UNIT_STATUS_LABELS.de[change.status]}“ am ${formatStart(change, 'de', timeZone)} entfällt.`
    }
  }
}

export function getSkippedText(change: PlannedChange): LocalizedNotificationText {
  const unitsLabel = getUnitsLabel(change.units)
  return {
    en: {
      title: `${unitsLabel.en}: planned change skipped`,
      body: `"${UNIT_STATUS_LABELS.en[change.status]}" was not set, because the tenant has changed.`
    },
    de: {
      title: `${unitsLabel.de}: geplante Änderung übersprungen`,
      body: `„${UNIT_STATUS_LABELS.de[change.status]}“ wurde wegen eines Mieterwechsels nicht gesetzt.`
    }
  }
}
