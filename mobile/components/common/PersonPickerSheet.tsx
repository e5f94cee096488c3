import type { PeopleFilter, Person } from '@oriel/contract/people/routes'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { usePeople } from '@/hooks/people'
import { useSearchTerm } from '@/hooks/search'

import { Avatar } from './Avatar'
import { EmptyState } from './EmptyState'
import { ListRow } from './ListRow'
import { SearchSheet } from './SearchSheet'
import { VirtualList } from './VirtualList'

type ListProps = { filter?: PeopleFilter; onSelect: (person: Person) => void }
type Props = ListProps & { title: string; onClose: () => void; footer?: ReactNode }

function PersonList({
  filter,
  searchText,
  onSelect
}: ListProps & { searchText: string }): ReactNode {
  const { t } = useTranslation()
  const people = usePeople({ ...filter, search: useSearchTerm(searchText) })
  return (
    <VirtualList
      query={people}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('common.people.emptyTitle')}
          body={t('common.people.emptyBody')}
        />
      }
      renderItem={(person) => (
        <ListRow
          leading={<Avatar name={person.name} size={44} />}
          title={person.name}
          subtitle={
            person.staffDesk ? t(`common.desks.${person.staffDesk}`) : (person.companyName ?? '')
          }
          onPress={() => onSelect(person)}
        />
      )}
    />
  )
}

export function PersonPickerSheet({ filter, onSelect, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <SearchSheet {...sheetProps} searchLabel={t('common.people.search')}>
      {(searchText) => <PersonList filter={filter} searchText={searchText} onSelect={onSelect} />}
    </SearchSheet>
  )
}
