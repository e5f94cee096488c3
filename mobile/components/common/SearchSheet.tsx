import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SearchField } from './SearchField'
import { Sheet } from './Sheet'

type Props = {
  title: string
  /** Defaults to "Search". */
  searchLabel?: string
  onClose: () => void
  footer?: ReactNode
  /** Renders a `VirtualList` of the items that match `searchText`. */
  children: (searchText: string) => ReactNode
}

export function SearchSheet({ searchLabel, children, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  return (
    <Sheet {...sheetProps} scrolls={false}>
      <View className="px-5 pb-2">
        <SearchField
          autoFocus="hardwareKeyboard"
          label={searchLabel ?? t('common.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      {children(searchText)}
    </Sheet>
  )
}
