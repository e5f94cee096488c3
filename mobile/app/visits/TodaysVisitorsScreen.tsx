import { VISIT_ICON } from '@/constants/visits'
import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { SplitView } from '@/components/common/SplitView'
import { ReceptionList } from '@/components/visits/ReceptionList'
import { StaffVisitDetail } from '@/components/visits/StaffVisitDetail'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'
import { useCacheVisit, useOpenVisit } from '@/hooks/visits/visits'

type Props = { visitId?: string }

export default function TodaysVisitorsScreen({ visitId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()
  const cacheVisit = useCacheVisit()
  const openVisit = useOpenVisit()

  function showBesideList(visit: Visit): void {
    cacheVisit(visit)
    navigation.setParams({ visitId: visit.id })
  }

  return (
    <SplitView
      primary="list"
      list={
        <ReceptionList
          selectedId={isWide ? visitId : undefined}
          onSelect={isWide ? showBesideList : openVisit}
        />
      }
      detail={
        visitId ? (
          <StaffVisitDetail key={visitId} visitId={visitId} variant="pane" />
        ) : (
          <EmptyState
            icon={VISIT_ICON}
            title={t('visits.reception.selectTitle')}
            body={t('visits.reception.selectBody')}
          />
        )
      }
    />
  )
}
