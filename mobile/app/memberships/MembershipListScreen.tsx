import { MEMBERSHIP_GROUPS } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { VirtualList } from '@/components/common/VirtualList'
import { MembershipRow } from '@/components/memberships/MembershipRow'
import { MembershipSheet } from '@/components/memberships/MembershipSheet'
import { useMemberships } from '@/hooks/memberships'
import { useAppNavigation } from '@/hooks/navigation'
import { useSearchTerm } from '@/hooks/search'
import { useAccessRole } from '@/hooks/session'

type Props = { group?: string }

export default function MembershipListScreen({ group: groupParam }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isAdmin = useAccessRole() === 'admin'
  const [searchText, setSearchText] = useState('')
  const [selectedId, setSelectedId] = useState<string>()
  const search = useSearchTerm(searchText) || undefined
  const group = MEMBERSHIP_GROUPS.find((name) => name === groupParam)
  const query = useMemberships({ group, search })
  const selected = query.data?.find(({ id }) => id === selectedId)
  const emptyState = search ? (
    <EmptyState
      icon="search-outline"
      title={t('common.people.emptyTitle')}
      body={t('common.people.emptyBody')}
    />
  ) : (
    <EmptyState
      icon="barbell-outline"
      title={t(`memberships.list.empty.${group ?? 'all'}`)}
      body={t(isAdmin ? 'memberships.list.adminEmptyBody' : 'memberships.list.managerEmptyBody')}
    />
  )

  return (
    <Screen
      title={t('memberships.list.title')}
      subtitle={isAdmin ? t('memberships.list.onCompanyInvoice') : undefined}
      query={query}
      scrolls={false}
      toolbar={
        <>
          <SearchField
            label={t('common.people.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <ChipRow>
            {[undefined, ...MEMBERSHIP_GROUPS].map((name) => (
              <Chip
                key={name ?? 'all'}
                label={name ? t(`memberships.list.groups.${name}`) : t('common.all')}
                isSelected={name === group}
                onPress={() => navigation.setParams({ group: name })}
              />
            ))}
          </ChipRow>
        </>
      }>
      <VirtualList
        query={query}
        empty={emptyState}
        renderItem={(membership) => (
          <MembershipRow membership={membership} onPress={() => setSelectedId(membership.id)} />
        )}
      />
      {selected && (
        <MembershipSheet membership={selected} onClose={() => setSelectedId(undefined)} />
      )}
    </Screen>
  )
}
