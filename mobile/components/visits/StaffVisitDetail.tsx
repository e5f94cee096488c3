import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { MessageTenantButton } from '@/components/inbox/MessageTenantButton'
import { useFormatter } from '@/hooks/tower'
import { useVisit } from '@/hooks/visits/visits'

import { CancelVisitButton } from './CancelVisitButton'
import { PassCard } from './PassCard'
import { getPresenceAction, PresenceButton } from './PresenceButton'
import { VisitTimeline } from './VisitTimeline'

type Props = { visitId: string; variant: 'bar' | 'pane' }

export function StaffVisitDetail({ visitId, variant }: Props): ReactNode {
  const { t } = useTranslation()
  const { today } = useFormatter()
  const query = useVisit(visitId)
  const action = query.data && getPresenceAction(query.data, today)
  return (
    <Screen
      title={t('visits.reception.visit')}
      variant={variant}
      query={query}
      footer={query.data && action && <PresenceButton visit={query.data} action={action} />}>
      <QueryView query={query} skeleton={<Skeleton hasHero rowCount={2} />}>
        {(visit) => (
          <>
            <PassCard visit={visit} />
            <ListRow
              leading={<Avatar name={visit.hostName} size={44} />}
              title={visit.hostName}
              subtitle={visit.companyName}
              trailing={
                <MessageTenantButton
                  label={t('visits.reception.messageHost')}
                  userId={visit.hostId}
                  card={{ type: 'visit', id: visit.id }}
                />
              }
            />
            <VisitTimeline visit={visit} />
            {visit.status === 'expected' && <CancelVisitButton visit={visit} />}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
