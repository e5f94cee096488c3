import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { useUnitPlannedChanges } from '@/hooks/plannedChanges'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod } from '@/lib/office/formatPeriod'
import { getUnitsLabel } from '@/lib/office/units'
import { joinDetails } from '@/lib/text'

type Props = { unitIds: string[] }

/** Reminds the editor of a status that these plans will replace it when they start. */
export function ExistingPlansCallout({ unitIds }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const changes = useUnitPlannedChanges(unitIds)
  if (changes.length === 0) return null
  const lines = changes.map(({ status, units, startsAt, expectedEndAt }) => {
    const sharedUnits = units.filter(({ id }) => unitIds.includes(id))
    return joinDetails(
      unitIds.length > 1 && getUnitsLabel(t, sharedUnits),
      t(`office.status.${status}`),
      formatPeriod(t, formatter, startsAt, expectedEndAt)
    )
  })
  return (
    <Callout
      tone="info"
      icon="calendar-outline"
      text={[t('plannedChanges.alreadyPlanned'), ...lines].join('\n')}
    />
  )
}
