import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { ListToolbar } from '@/components/common/ListToolbar'
import { NoMatchState } from '@/components/common/NoMatchState'
import { Screen } from '@/components/common/Screen'
import { SelectableRow } from '@/components/common/SelectableRow'
import { VirtualList } from '@/components/common/VirtualList'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { filterQuery, matchesSearch } from '@/lib/search'

import { ArchivedUnitList } from './ArchivedUnitList'
import { UnitRow } from './UnitRow'

type Props = { selectedId?: string; onSelect: (unitId: string) => void }

const FILTERS = ['all', 'vacant', 'archived'] as const

export function UnitListPane({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all')
  const units = filterQuery(
    useUnits(),
    ({ unitNumber, companyName }) =>
      (filter === 'all' || !companyName) && matchesSearch([unitNumber, companyName], searchText)
  )
  const emptyState = searchText ? (
    <NoMatchState />
  ) : (
    <EmptyState
      icon="key-outline"
      title={t(`management.units.empty.${filter}.title`)}
      body={t(`management.units.empty.${filter}.body`)}
    />
  )
  return (
    <Screen
      title={t('management.units.title')}
      query={units}
      scrolls={false}
      toolbar={
        <ListToolbar
          search={{
            label: t('management.units.search'),
            value: searchText,
            onChange: setSearchText
          }}
          filters={FILTERS}
          selectedFilter={filter}
          getFilterLabel={(name) => t(`management.units.filters.${name}`)}
          onFilterChange={setFilter}
        />
      }
      footer={
        <Button
          label={t('management.units.add')}
          icon="add"
          variant={selectedId ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('UnitForm')}
        />
      }>
      {filter === 'archived' ? (
        <ArchivedUnitList searchText={searchText} empty={emptyState} />
      ) : (
        <VirtualList
          query={units}
          isPadded={false}
          empty={emptyState}
          renderItem={(unit) => (
            <SelectableRow isSelected={unit.id === selectedId}>
              <UnitRow
                unit={unit}
                title={unit.companyName ?? t('office.vacant')}
                onPress={() => onSelect(unit.id)}
              />
            </SelectableRow>
          )}
        />
      )}
    </Screen>
  )
}
