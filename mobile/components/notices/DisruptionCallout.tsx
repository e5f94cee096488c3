import type { ReactNode } from 'react'

import { useUnitNotices } from '@/hooks/notices'

import { DisruptionCard } from './DisruptionCard'

type Props = {
  unitId: string
  /** Also shows the resolved disruptions that wait for the tenant's "Working again?". */
  asksForFeedback?: boolean
}

/** A card for each open disruption that covers the unit. */
export function DisruptionCallout({ unitId, asksForFeedback }: Props): ReactNode {
  return useUnitNotices(unitId)
    .filter(({ kind }) => kind === 'disruption')
    .filter(({ resolvedAt }) => resolvedAt === null || asksForFeedback)
    .map((notice) => <DisruptionCard key={notice.id} notice={notice} unitId={unitId} />)
}
