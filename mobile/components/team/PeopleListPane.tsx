import type { AccessRole } from '@oriel/contract/roles'
import { ASSIGNABLE_ROLES } from '@oriel/contract/team/rules'
import type { UserGroup } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { ListToolbar } from '@/components/common/ListToolbar'
import { Screen } from '@/components/common/Screen'
import { SelectableRow } from '@/components/common/SelectableRow'
import { VirtualList } from '@/components/common/VirtualList'
import { useAppNavigation } from '@/hooks/navigation'
import { useSearchTerm } from '@/hooks/search'
import { useAccessRole } from '@/hooks/session'
import { useUsers } from '@/hooks/team'

import { UserRow } from './UserRow'

type Props = {
  group: UserGroup
  companyId?: string
  selectedId?: string
  onSelect: (userId: string) => void
}

function listGroups(role: AccessRole, companyId?: string): UserGroup[] {
  const groups: UserGroup[] = ['tenants']
  if (role !== 'admin' && !companyId) groups.push('staff')
  if (role === 'management') groups.push('former')
  return groups
}

/** Returns what `role` can add to `group`, if anything. */
function getAdditionKind(
  role: AccessRole,
  group: UserGroup
): 'colleague' | 'tenant' | 'staff' | undefined {
  const assignableRoles = ASSIGNABLE_ROLES[role]
  if (group === 'staff' && assignableRoles.includes('staff')) return 'staff'
  if (group !== 'tenants' || !assignableRoles.includes('member')) return undefined
  return role === 'admin' ? 'colleague' : 'tenant'
}

export function PeopleListPane({ group, companyId, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const role = useAccessRole()
  const [searchText, setSearchText] = useState('')
  const search = useSearchTerm(searchText)
  const users = useUsers({ group, companyId, search })
  const groups = listGroups(role, companyId)
  const additionKind = getAdditionKind(role, group)
  const isSingleCompany = role === 'admin' || companyId !== undefined
  const emptyReason = search ? 'search' : group
  return (
    <Screen
      title={t(role === 'admin' ? 'team.title' : 'team.people.title')}
      subtitle={(isSingleCompany && users.data?.[0]?.companyName) || undefined}
      query={users}
      scrolls={false}
      toolbar={
        <ListToolbar
          search={{ label: t('team.people.search'), value: searchText, onChange: setSearchText }}
          filters={groups}
          selectedFilter={group}
          getFilterLabel={(name) => t(`team.people.groups.${name}`)}
          onFilterChange={(name) => navigation.setParams({ group: name })}
        />
      }
      footer={
        additionKind && (
          <Button
            label={t(`team.add.${additionKind}`)}
            icon="person-add-outline"
            onPress={() => navigation.navigate('AddPerson', { companyId, group })}
          />
        )
      }>
      <VirtualList
        query={users}
        isPadded={false}
        empty={
          <EmptyState
            icon="people-outline"
            title={t(`team.people.empty.${emptyReason}.title`)}
            body={t(`team.people.empty.${emptyReason}.body`)}
          />
        }
        renderItem={(user) => (
          <SelectableRow isSelected={user.id === selectedId}>
            <UserRow
              user={user}
              showsAffiliation={!isSingleCompany}
              onPress={() => onSelect(user.id)}
            />
          </SelectableRow>
        )}
      />
    </Screen>
  )
}
