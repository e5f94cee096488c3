import type { ReactNode } from 'react'

import { Chip } from './Chip'
import { ChipRow } from './ChipRow'
import { SearchField } from './SearchField'

type Props<Filter> = {
  search: { label: string; value: string; onChange: (text: string) => void }
  filters: readonly Filter[]
  selectedFilter: Filter
  getFilterLabel: (filter: Filter) => string
  onFilterChange: (filter: Filter) => void
}

/** A search field above filter chips. A single filter shows no chips. */
export function ListToolbar<Filter extends string>({
  search,
  filters,
  selectedFilter,
  getFilterLabel,
  onFilterChange
}: Props<Filter>): ReactNode {
  return (
    <>
      <SearchField {...search} />
      {filters.length > 1 && (
        <ChipRow>
          {filters.map((filter) => (
            <Chip
              key={filter}
              label={getFilterLabel(filter)}
              isSelected={filter === selectedFilter}
              onPress={() => onFilterChange(filter)}
            />
          ))}
        </ChipRow>
      )}
    </>
  )
}
