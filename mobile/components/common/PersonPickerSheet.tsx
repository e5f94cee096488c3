import type { PeopleFilter, Person } from '@oriel/contract/people/routes'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { usePeople } from '@/hooks/people'
import { useSearchTerm } from '@/hooks/search'

import { Avatar } from './Avatar'
import { EmptyState } from './EmptyState'
import { ListRow } from './ListRow'
import { SearchField } from './SearchField'
import { Sheet } from './Sheet'
import { VirtualList } from './VirtualList'

type Props = {
  title: string
  filter?: PeopleFilter
  onSelect: (person: Person) => void
  onClose: () => void
  footer?: ReactNode
}

export function PersonPickerSheet({ filter, onSelect, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const people = usePeople({ ...filter, search: useSearchTerm(searchText) })
  return (
    <Sheet {...sheetProps} scrolls={false}>
      <View className="px-5 pb-2">
        <SearchField
          autoFocus="hardwareKeyboard"
          label={t('common.people.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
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
    </Sheet>
  )
}
