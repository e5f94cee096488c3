import type { AuditEntry } from '@oriel/contract/audit/schemas'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { InsetDivider } from '@/components/common/InsetDivider'
import { SelectableRow } from '@/components/common/SelectableRow'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import type { AuditQuery } from '@/hooks/audit'
import { useFormatter } from '@/hooks/tower'

import { AuditEntryRow } from './AuditEntryRow'

type Props = {
  query: AuditQuery
  isFiltered: boolean
  selectedId?: number
  onSelect: (id: number) => void
}

export function AuditEntryList({ query, isFiltered, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const emptyKey = isFiltered ? 'audit.noMatch' : 'audit.empty'

  function renderEntry(entry: AuditEntry, index: number): ReactElement {
    const date = formatter.getDate(entry.at)
    const previous = query.data?.[index - 1]
    return (
      <View>
        {previous && formatter.getDate(previous.at) === date ? (
          <InsetDivider />
        ) : (
          <Text role="heading" aria-level={2} variant="section" className="px-5 pb-1 pt-3">
            {formatter.formatDay(date)}
          </Text>
        )}
        <SelectableRow isSelected={entry.id === selectedId}>
          <AuditEntryRow entry={entry} onPress={() => onSelect(entry.id)} />
        </SelectableRow>
      </View>
    )
  }

  return (
    <VirtualList
      query={query}
      renderItem={renderEntry}
      separator={null}
      isPadded={false}
      empty={
        <EmptyState
          icon={isFiltered ? 'search-outline' : 'time-outline'}
          title={t(`${emptyKey}.title`)}
          body={t(`${emptyKey}.body`)}
        />
      }
    />
  )
}
