import { VISIT_ICON } from '@/constants/visits'
import { ReceptionRow } from './ReceptionRow'
import { ListToolbar } from '@/components/common/ListToolbar'
import { SelectableRow } from '@/components/common/SelectableRow'
import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { VirtualList } from '@/components/common/VirtualList'
import { useAppNavigation } from '@/hooks/navigation'
import { useSearchTerm } from '@/hooks/search'
import { useFormatter } from '@/hooks/tower'
import { useOnSitePrint } from '@/hooks/visits/onSitePrint'
import { useVisitCounts, useVisits } from '@/hooks/visits/visits'

type Props = { selectedId?: string; onSelect: (visit: Visit) => void }

const VIEWS = ['day', 'due', 'on_site'] as const
const COUNT_FIELDS = { day: 'dayCount', due: 'dueCount', on_site: 'onSiteCount' } as const

export function ReceptionList({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const [view, setView] = useState<(typeof VIEWS)[number]>('day')
  const [searchText, setSearchText] = useState('')
  const search = useSearchTerm(searchText) || undefined
  const visits = useVisits({ view, date: formatter.today, search })
  const counts = useVisitCounts().data
  const print = useOnSitePrint()

  return (
    <Screen
      title={t('visits.reception.title')}
      subtitle={formatter.formatDate(formatter.today)}
      query={visits}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon="print-outline"
            label={t('visits.reception.print')}
            isLoading={print.isPending}
            onPress={print.mutate}
          />
          <IconButton
            icon="scan-outline"
            label={t('visits.scanner.title')}
            isFilled
            onPress={() => navigation.navigate('Scanner', undefined, { pop: true })}
          />
        </>
      }
      toolbar={
        <ListToolbar
          search={{
            label: t('visits.reception.search'),
            value: searchText,
            onChange: setSearchText
          }}
          filters={VIEWS}
          selectedFilter={view}
          getFilterLabel={(name) =>
            `${t(`visits.reception.views.${name}`)} ${counts?.[COUNT_FIELDS[name]] ?? ''}`
          }
          onFilterChange={setView}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('visits.walkIn.add')}
          onPress={() => navigation.navigate('WalkIn')}
        />
      }>
      <VirtualList
        key={view}
        query={visits}
        isPadded={false}
        renderItem={(visit) => (
          <SelectableRow isSelected={visit.id === selectedId}>
            <ReceptionRow visit={visit} onPress={onSelect} />
          </SelectableRow>
        )}
        empty={
          <EmptyState
            icon={search ? 'search-outline' : VISIT_ICON}
            title={t(search ? 'common.people.emptyTitle' : `visits.reception.empty.${view}`)}
            body={t(search ? 'visits.reception.noMatchBody' : 'visits.reception.emptyBody')}
          />
        }
      />
    </Screen>
  )
}
