import type { Membership } from '@oriel/contract/memberships/schemas'
import { useTranslation } from 'react-i18next'

import { useFormatter } from './tower'

/** Returns one sentence on the change that waits for the start of next month, if there is one. */
export function useScheduledChangeText({ scheduledChange, endDate }: Membership): string | null {
  const { t } = useTranslation()
  const formatter = useFormatter()
  if (!scheduledChange) return null
  const { type, effectiveDate, planName, monthlyCents } = scheduledChange
  return t(`memberships.scheduled.${type}`, {
    date: formatter.formatFullDate(endDate ?? effectiveDate),
    plan: planName,
    price: formatter.formatMoney(monthlyCents)
  })
}
