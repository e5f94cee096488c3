import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ScreenLoader } from '@/components/common/ScreenLoader'
import { Skeleton } from '@/components/common/Skeleton'
import { StaffVisitDetail } from '@/components/visits/StaffVisitDetail'
import { TenantVisitDetail } from '@/components/visits/TenantVisitDetail'
import { useCurrentUser } from '@/hooks/session'
import { useVisit } from '@/hooks/visits/visits'

type Props = { visitId: string; action?: 'share' }

export default function VisitScreen({ visitId, action }: Props): ReactNode {
  const { t } = useTranslation()
  const query = useVisit(visitId)
  if (useCurrentUser().role === 'staff') return <StaffVisitDetail visitId={visitId} variant="bar" />
  return (
    <ScreenLoader
      query={query}
      skeleton={<Skeleton hasHero rowCount={2} />}
      title={t('visits.pass.title')}
      width="wide">
      {(visit) => (
        <TenantVisitDetail visit={visit} query={query} sharesOnOpen={action === 'share'} />
      )}
    </ScreenLoader>
  )
}
