import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { useFormatter } from '@/hooks/tower'
import { useVisitLabels } from '@/hooks/visits/labels'
import { useOpenVisit, useVisits } from '@/hooks/visits/visits'
import { joinDetails } from '@/lib/text'

type Props = { userId: string }

const MAX_ROW_COUNT = 4

function VisitRow({ visit }: { visit: Visit }): ReactNode {
  const openVisit = useOpenVisit()
  const { name, status, schedule } = useVisitLabels(visit)
  return (
    <ListRow
      icon="person-outline"
      title={name}
      subtitle={joinDetails(visit.status !== 'expected' && status, schedule)}
      onPress={() => openVisit(visit)}
    />
  )
}

export function TenantVisitsSection({ userId }: Props): ReactNode {
  const { t } = useTranslation()
  const visits = useVisits({ view: 'upcoming', date: useFormatter().today, userId }).data
  if (!visits?.length) return null
  return (
    <Section title={t('visits.list.title')}>
      <RowGroup>
        {visits.slice(0, MAX_ROW_COUNT).map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      </RowGroup>
    </Section>
  )
}
