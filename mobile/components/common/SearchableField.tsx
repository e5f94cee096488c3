import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { filterQuery, matchesSearch } from '@/lib/search'

import { Button } from './Button'
import type { FieldProps } from './Field'
import { NoMatchState } from './NoMatchState'
import { OptionRow } from './OptionRow'
import { PickerField } from './PickerField'
import type { QueryState } from './QueryView'
import { SearchSheet } from './SearchSheet'
import { VirtualList } from './VirtualList'

export type SearchableFieldProps = FieldProps & {
  /** The selected item's id. */
  value: string | null
  onChange: (id: string | null) => void
  /** Names the null value, and offers it in the sheet. */
  emptyLabel?: string
}

type Props<Item> = SearchableFieldProps & {
  query: QueryState<Item[]>
  getTitle: (item: Item) => string
  valueText?: string
  /** Shown if `query` has no items at all. */
  empty?: ReactElement
}

/** Picks one item of a list that is too long to scan, and short enough to filter on the device. */
export function SearchableField<Item extends { id: string }>({
  value,
  onChange,
  emptyLabel,
  query,
  getTitle,
  valueText,
  empty,
  ...fieldProps
}: Props<Item>): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  function selectItem(id: string | null): void {
    setIsOpen(false)
    if (id !== value) onChange(id)
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ? valueText : emptyLabel}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={fieldProps.label}
          onClose={() => setIsOpen(false)}
          footer={
            emptyLabel && (
              <Button label={emptyLabel} variant="secondary" onPress={() => selectItem(null)} />
            )
          }>
          {(searchText) => (
            <VirtualList
              query={filterQuery(query, (item) => matchesSearch([getTitle(item)], searchText))}
              empty={searchText ? <NoMatchState /> : empty}
              renderItem={(item) => (
                <OptionRow
                  title={getTitle(item)}
                  isSelected={item.id === value}
                  onPress={() => selectItem(item.id)}
                />
              )}
            />
          )}
        </SearchSheet>
      )}
    </>
  )
}
