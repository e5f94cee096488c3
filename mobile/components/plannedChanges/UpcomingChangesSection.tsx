import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Section } from '@/components/common/Section'
import { useUnitPlannedChanges } from '@/hooks/plannedChanges'

import { PlannedChangeRows } from './PlannedChangeRows'

type Props = { unitIds: string[] }

/** For tenants. Renders nothing if no change is planned for `unitIds`. */
export function UpcomingChangesSection({ unitIds }: Props): ReactNode {
  const { t } = useTranslation()
  const changes = useUnitPlannedChanges(unitIds)
  if (changes.length === 0) return null
  return (
    <Section title={t('plannedChanges.upcoming')}>
      <PlannedChangeRows changes={changes} />
    </Section>
  )
}
