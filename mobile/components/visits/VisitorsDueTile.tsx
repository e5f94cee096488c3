import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatTile } from '@/components/common/StatTile'
import { useAppNavigation } from '@/hooks/navigation'
import { useVisitCounts } from '@/hooks/visits/visits'

export function VisitorsDueTile(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <StatTile
      value={useVisitCounts().data?.dueCount}
      label={t('visits.reception.dueTile')}
      onPress={() => navigation.navigate('TodaysVisitors')}
    />
  )
}
