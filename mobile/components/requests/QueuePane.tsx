import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { VirtualList } from '@/components/common/VirtualList'
import { useQueue, useQueueFilter, useTakeRequest } from '@/hooks/requests/queue'
import { useRequestSelection } from '@/hooks/requests/requests'
import { useSearchTerm } from '@/hooks/search'
import { showToast } from '@/lib/toast'

import { QueueActions } from './QueueActions'
import { QueueCard } from './QueueCard'
import { QueueToolbar } from './QueueToolbar'

export function QueuePane(): ReactNode {
  const { t } = useTranslation()
  const [paneWidth, setPaneWidth] = useState(useWindowDimensions().width)
  const { selectedId, selectRequest } = useRequestSelection()
  const [filter] = useQueueFilter()
  const [searchText, setSearchText] = useState('')
  const search = useSearchTerm(searchText)
  const queue = useQueue(filter, search)
  const emptyState = search || filter.desk || filter.type || filter.status ? 'noMatch' : filter.view

  const { takingId, takeRequest } = useTakeRequest(({ id, number }) => {
    const leavesList = !search && (filter.view === 'unassigned' || filter.status === 'submitted')
    if (!leavesList) return
    showToast({
      icon: 'checkmark-circle-outline',
      title: t('requests.queue.taken', { number }),
      action: { label: t('requests.queue.openTaken'), onPress: () => selectRequest(id) }
    })
  })

  return (
    <View
      className="flex-1"
      // A hidden tab reports a width of 0 in the browser, which must not replace a measurement.
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width || paneWidth)}>
      <Screen
        variant="tab"
        title={t('common.tabs.Queue')}
        query={queue}
        scrolls={false}
        actions={<QueueActions headerWidth={paneWidth} />}
        toolbar={<QueueToolbar searchText={searchText} onSearchTextChange={setSearchText} />}>
        <VirtualList
          key={search ? 'search' : JSON.stringify(filter)}
          query={queue}
          separator={null}
          empty={
            <EmptyState
              icon={emptyState === 'noMatch' ? 'search-outline' : 'checkmark-done-outline'}
              title={t(`requests.queue.empty.${emptyState}.title`)}
              body={t(`requests.queue.empty.${emptyState}.body`)}
            />
          }
          renderItem={(request) => (
            <QueueCard
              request={request}
              isSelected={request.id === selectedId}
              isTaking={request.id === takingId}
              onPress={() => selectRequest(request.id)}
              onTake={() => takeRequest(request)}
            />
          )}
        />
      </Screen>
    </View>
  )
}
