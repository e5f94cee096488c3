import type { Company } from '@oriel/contract/management/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { ListRow } from '@/components/common/ListRow'
import { ListToolbar } from '@/components/common/ListToolbar'
import { NoMatchState } from '@/components/common/NoMatchState'
import { Screen } from '@/components/common/Screen'
import { SelectableRow } from '@/components/common/SelectableRow'
import { StatusBadge } from '@/components/common/StatusBadge'
import { VirtualList } from '@/components/common/VirtualList'
import { useCompanies } from '@/hooks/management'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { filterQuery, matchesSearch } from '@/lib/search'

type Props = { selectedId?: string; onSelect: (companyId: string) => void }

const FILTERS = ['current', 'former'] as const

function CompanyRow({ company, onPress }: { company: Company; onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { name, unitNumbers, adminUserIds, archivedAt } = company
  const subtitle = archivedAt
    ? t('management.companies.movedOut', {
        date: formatter.formatFullDate(formatter.getDate(archivedAt))
      })
    : t('management.companies.unitList', {
        count: unitNumbers.length,
        numbers: unitNumbers.join(', ')
      })
  const needsAdmin = !archivedAt && adminUserIds.length === 0
  return (
    <ListRow
      leading={<Avatar name={name} size={44} />}
      title={name}
      subtitle={subtitle}
      trailing={
        needsAdmin ? <StatusBadge tone="warn" label={t('management.companies.noAdmin')} /> : null
      }
      onPress={onPress}
    />
  )
}

export function CompanyListPane({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('current')
  const companies = filterQuery(useCompanies({ isArchived: filter === 'former' }), (company) =>
    matchesSearch([company.name, company.legalName, ...company.unitNumbers], searchText)
  )
  return (
    <Screen
      title={t('management.companies.title')}
      query={companies}
      scrolls={false}
      toolbar={
        <ListToolbar
          search={{
            label: t('management.companies.search'),
            value: searchText,
            onChange: setSearchText
          }}
          filters={FILTERS}
          selectedFilter={filter}
          getFilterLabel={(name) => t(`management.companies.filters.${name}`)}
          onFilterChange={setFilter}
        />
      }
      footer={
        <Button
          label={t('management.companies.add')}
          icon="add"
          onPress={() => navigation.navigate('CompanyForm')}
        />
      }>
      <VirtualList
        query={companies}
        isPadded={false}
        empty={
          searchText ? (
            <NoMatchState />
          ) : (
            <EmptyState
              icon="briefcase-outline"
              title={t(`management.companies.empty.${filter}.title`)}
              body={t(`management.companies.empty.${filter}.body`)}
            />
          )
        }
        renderItem={(company) => (
          <SelectableRow isSelected={company.id === selectedId}>
            <CompanyRow company={company} onPress={() => onSelect(company.id)} />
          </SelectableRow>
        )}
      />
    </Screen>
  )
}
