import { QUEUE_VIEWS, type QueueView } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { IconButton } from '@/components/common/IconButton'
import { SearchField } from '@/components/common/SearchField'
import { Text } from '@/components/common/Text'
import { TextLink } from '@/components/common/TextLink'
import { useQueueFilter } from '@/hooks/requests/queue'
import { useOpenRequestCounts } from '@/hooks/requests/requests'
import { joinDetails } from '@/lib/text'

import { QueueFilterSheet } from './QueueFilterSheet'

type Props = { searchText: string; onSearchTextChange: (text: string) => void }

export function QueueToolbar({ searchText, onSearchTextChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [filter, setFilter] = useQueueFilter()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { desk, type, status } = filter
  const counts = useOpenRequestCounts({ desk, type }).data
  const isSearching = searchText.trim() !== ''
  const filterSummary = joinDetails(
    desk && t(`common.desks.${desk}`),
    type && t(`requests.types.${type}.name`),
    status && t(`requests.status.${status}`)
  )

  function getViewLabel(view: QueueView): string {
    const label = t(`requests.queue.views.${view}`)
    return view !== 'closed' && counts?.[view] ? `${label} ${counts[view]}` : label
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1">
          <SearchField
            label={t('requests.queue.search')}
            value={searchText}
            onChange={onSearchTextChange}
          />
        </View>
        {!isSearching && (
          <IconButton
            icon="options-outline"
            label={t('requests.queue.filter')}
            isFilled={filterSummary !== ''}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {!isSearching && (
        <ChipRow>
          {QUEUE_VIEWS.map((view) => (
            <Chip
              key={view}
              label={getViewLabel(view)}
              isSelected={view === filter.view}
              onPress={() => setFilter({ view, desk, type })}
            />
          ))}
        </ChipRow>
      )}
      {!isSearching && filterSummary !== '' && (
        <View className="flex-row items-center gap-3 py-1">
          <Text variant="small" color="muted" className="flex-1">
            {t('requests.queue.showing', { filter: filterSummary })}
          </Text>
          <TextLink
            label={t('requests.queue.showAll')}
            onPress={() => setFilter({ view: filter.view })}
          />
        </View>
      )}
      {isSheetOpen && (
        <QueueFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  )
}
