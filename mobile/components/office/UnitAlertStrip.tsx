import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Fact } from '@/components/common/FactRow'
import { useUnitNotices } from '@/hooks/notices'
import { useUnitPlannedChanges } from '@/hooks/plannedChanges'
import { useFormatter } from '@/hooks/tower'
import { preventWrapping } from '@/lib/text'

import { HeroStrip } from './HeroStrip'

type Props = { unitId: string }

/** A unit's latest disruption, unanswered "Working again?" and next planned change. */
export function UnitAlertStrip({ unitId }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [change] = useUnitPlannedChanges([unitId])
  const disruptions = useUnitNotices(unitId).filter(({ kind }) => kind === 'disruption')
  const openDisruption = disruptions.find(({ resolvedAt }) => resolvedAt === null)
  const resolvedDisruption = disruptions.find(({ resolvedAt }) => resolvedAt !== null)

  const facts: Fact[] = []
  if (openDisruption) facts.push({ icon: 'warning', text: openDisruption.title })
  if (resolvedDisruption) {
    const text = t('notices.feedback.reminder', { title: resolvedDisruption.title })
    facts.push({ icon: 'help-circle-outline', text })
  }
  if (change) {
    const text = t('plannedChanges.statusFrom', {
      status: t(`office.status.${change.status}`),
      time: preventWrapping(formatter.formatDateTime(change.startsAt, 'inline'))
    })
    facts.push({ icon: 'calendar-outline', text })
  }
  return <HeroStrip facts={facts} />
}
