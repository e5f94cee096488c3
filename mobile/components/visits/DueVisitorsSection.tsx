import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'
import { useOpenTodaysVisitors, useOpenVisit, useVisits } from '@/hooks/visits/visits'

import { ReceptionRow } from './ReceptionRow'

const MAX_ROW_COUNT = 5

export function DueVisitorsSection(): ReactNode {
  const { t } = useTranslation()
  const openVisit = useOpenVisit()
  const openTodaysVisitors = useOpenTodaysVisitors()
  const query = useVisits({ view: 'due', date: useFormatter().today })
  return (
    <Section
      title={t('visits.reception.dueTile')}
      action={{ label: t('common.seeAll'), onPress: openTodaysVisitors }}>
      <QueryView query={query}>
        {(visits) =>
          visits.length === 0 ? (
            <Text color="muted">{t('visits.reception.empty.due')}</Text>
          ) : (
            <RowGroup>
              {visits.slice(0, MAX_ROW_COUNT).map((visit) => (
                <ReceptionRow key={visit.id} visit={visit} onPress={openVisit} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  )
}
