import { MEMBERSHIP_GROUPS } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { ListToolbar } from '@/components/common/ListToolbar'
import { NoMatchState } from '@/components/common/NoMatchState'
import { Screen } from '@/components/common/Screen'
import { SelectableRow } from '@/components/common/SelectableRow'
import { SplitView } from '@/components/common/SplitView'
import { VirtualList } from '@/components/common/VirtualList'
import { MembershipReview } from '@/components/memberships/MembershipReview'
import { MembershipRow } from '@/components/memberships/MembershipRow'
import { useInitialValue } from '@/hooks/initialValue'
import { useMemberships } from '@/hooks/memberships'
import { useAppNavigation } from '@/hooks/navigation'
import { useSearchTerm } from '@/hooks/search'
import { useAccessRole } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'

type Props = { group?: string }

const FILTERS = ['all', ...MEMBERSHIP_GROUPS] as const

export default function MembershipListScreen({ group: groupParam }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()
  const isAdmin = useAccessRole() === 'admin'
  const [searchText, setSearchText] = useState('')
  const [selectedId, setSelectedId] = useState<string>()
  const search = useSearchTerm(searchText) || undefined
  const group = MEMBERSHIP_GROUPS.find((name) => name === groupParam)
  const query = useMemberships({ group, search })
  const defaultId = useInitialValue(query.data?.[0]?.id)
  const shownId = selectedId ?? (isWide ? defaultId : undefined)
  const shown = query.data?.find(({ id }) => id === shownId)

  const emptyState = search ? (
    <NoMatchState />
  ) : (
    <EmptyState
      icon="barbell-outline"
      title={t(`memberships.list.empty.${group ?? 'all'}`)}
      body={t(isAdmin ? 'memberships.list.adminEmptyBody' : 'memberships.list.managerEmptyBody')}
    />
  )

  const list = (
    <Screen
      title={t('memberships.list.title')}
      subtitle={isAdmin ? t('memberships.list.onCompanyInvoice') : undefined}
      query={query}
      scrolls={false}
      toolbar={
        <ListToolbar
          search={{ label: t('common.people.search'), value: searchText, onChange: setSearchText }}
          filters={FILTERS}
          selectedFilter={group ?? 'all'}
          getFilterLabel={(name) => t(`memberships.list.groups.${name}`)}
          onFilterChange={(name) => navigation.setParams({ group: name })}
        />
      }>
      <VirtualList
        query={query}
        isPadded={false}
        empty={emptyState}
        renderItem={(membership) => (
          <SelectableRow isSelected={membership.id === shownId}>
            <MembershipRow membership={membership} onPress={() => setSelectedId(membership.id)} />
          </SelectableRow>
        )}
      />
      {!isWide && shown && (
        <MembershipReview membership={shown} onClose={() => setSelectedId(undefined)} />
      )}
    </Screen>
  )

  return (
    <SplitView
      primary="list"
      list={list}
      detail={shown && <MembershipReview key={shown.id} membership={shown} />}
    />
  )
}
