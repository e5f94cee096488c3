import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { useAppNavigation } from '@/hooks/navigation'
import { usePlannedChanges } from '@/hooks/plannedChanges'

import { PlanChangeButton } from './PlanChangeButton'
import { PlannedChangeRows } from './PlannedChangeRows'

const MAX_ROW_COUNT = 4

/** For staff: the next changes in the whole tower. */
export function PlannedChangesSection(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <Section
      title={t('plannedChanges.title')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('PlannedChanges') }}>
      <QueryView query={usePlannedChanges()} skeleton={<Skeleton rowCount={2} />}>
        {(changes) =>
          changes.length > 0 ? (
            <PlannedChangeRows changes={changes.slice(0, MAX_ROW_COUNT)} />
          ) : (
            <ListRow
              icon="calendar-clear-outline"
              title={t('plannedChanges.emptyTitle')}
              subtitle={t('plannedChanges.emptyBody')}
            />
          )
        }
      </QueryView>
      <PlanChangeButton variant="secondary" />
    </Section>
  )
}
