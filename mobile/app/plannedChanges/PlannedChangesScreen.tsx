import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { VirtualList } from '@/components/common/VirtualList'
import { PlanChangeButton } from '@/components/plannedChanges/PlanChangeButton'
import { PlannedChangeRow } from '@/components/plannedChanges/PlannedChangeRow'
import { PlannedChangeSheet } from '@/components/plannedChanges/PlannedChangeSheet'
import { usePlannedChanges } from '@/hooks/plannedChanges'

export default function PlannedChangesScreen(): ReactNode {
  const { t } = useTranslation()
  const query = usePlannedChanges()
  const [openId, setOpenId] = useState<string>()
  return (
    <Screen
      title={t('plannedChanges.title')}
      query={query}
      scrolls={false}
      footer={<PlanChangeButton variant="primary" />}>
      <VirtualList
        query={query}
        empty={
          <EmptyState
            icon="calendar-clear-outline"
            title={t('plannedChanges.emptyTitle')}
            body={t('plannedChanges.emptyBody')}
          />
        }
        renderItem={(change) => (
          <PlannedChangeRow change={change} onPress={() => setOpenId(change.id)} />
        )}
      />
      {openId && <PlannedChangeSheet changeId={openId} onClose={() => setOpenId(undefined)} />}
    </Screen>
  )
}
