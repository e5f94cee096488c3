import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import type { FieldProps } from '@/components/common/Field'
import { OptionRow } from '@/components/common/OptionRow'
import { PickerField } from '@/components/common/PickerField'
import type { QueryState } from '@/components/common/QueryView'
import { VirtualList } from '@/components/common/VirtualList'
import { NoMatchState } from '@/components/lists/NoMatchState'
import { SearchSheet } from '@/components/lists/SearchSheet'
import { filterQuery, matchesSearch } from '@/lib/search'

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
