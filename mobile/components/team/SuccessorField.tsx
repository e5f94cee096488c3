import type { User, UserFilter } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Field } from '@/components/common/Field'
import { NoMatchState } from '@/components/common/NoMatchState'
import { OptionRow } from '@/components/common/OptionRow'
import { RowGroup } from '@/components/common/RowGroup'
import { SearchSheet } from '@/components/common/SearchSheet'
import { VirtualList } from '@/components/common/VirtualList'
import { useSearchTerm } from '@/hooks/search'
import { useUsers } from '@/hooks/team'
import { filterQuery } from '@/lib/search'

import { UserRow } from './UserRow'

type Props = {
  leaver: User
  /** Null cancels the leaver's items. Undefined until the user has chosen. */
  value: User | null | undefined
  onChange: (successor: User | null) => void
}
type ListProps = { leaver: User; searchText: string; onSelect: (user: User) => void }

function ColleagueList({ leaver, searchText, onSelect }: ListProps): ReactNode {
  const filter: UserFilter = leaver.companyId ? { companyId: leaver.companyId } : { group: 'staff' }
  const users = useUsers({ ...filter, search: useSearchTerm(searchText) })
  return (
    <VirtualList
      query={filterQuery(users, ({ id }) => id !== leaver.id)}
      empty={<NoMatchState />}
      renderItem={(user) => (
        <UserRow
          user={user}
          showsAffiliation={user.role === 'staff'}
          onPress={() => onSelect(user)}
        />
      )}
    />
  )
}

export function SuccessorField({ leaver, value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [isPicking, setIsPicking] = useState(false)

  function selectSuccessor(successor: User): void {
    setIsPicking(false)
    onChange(successor)
  }

  return (
    <Field label={t('team.leaver.question')}>
      <RowGroup>
        <OptionRow
          icon="arrow-redo-outline"
          title={t('team.leaver.handOver')}
          subtitle={value?.name ?? t('team.leaver.chooseSuccessor')}
          isSelected={Boolean(value)}
          onPress={() => setIsPicking(true)}
        />
        <OptionRow
          icon="close-circle-outline"
          title={t(leaver.role === 'staff' ? 'team.leaver.unassign' : 'team.leaver.cancel')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </RowGroup>
      {isPicking && (
        <SearchSheet title={t('team.leaver.successor')} onClose={() => setIsPicking(false)}>
          {(searchText) => (
            <ColleagueList leaver={leaver} searchText={searchText} onSelect={selectSuccessor} />
          )}
        </SearchSheet>
      )}
    </Field>
  )
}
