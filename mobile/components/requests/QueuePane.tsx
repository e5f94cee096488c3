import type { ServiceRequest } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { VirtualList } from '@/components/common/VirtualList'
import { ScanPassButton } from '@/components/visits/ScanPassButton'
import { useAppNavigation } from '@/hooks/navigation'
import { useQueue, useQueueFilter, useRequestMutation, useSelectRequest } from '@/hooks/requests'
import { useSearchTerm } from '@/hooks/search'
import { useCurrentUser } from '@/hooks/session'
import { createId } from '@/lib/device/createId'
import { playHaptic } from '@/lib/device/haptics'

import { QueueCard } from './QueueCard'
import { QueueToolbar } from './QueueToolbar'

type Props = { selectedId?: string }

/** The width that the header needs for its padding and title, beside the actions. */
const TITLE_WIDTH = 150
const UNITS_LABEL_MIN_WIDTH = 375

function UnitsButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { width, fontScale } = useWindowDimensions()
  const action = { label: t('office.units'), onPress: () => navigation.navigate('Units') }
  if (width / fontScale < UNITS_LABEL_MIN_WIDTH)
    return <IconButton icon="business-outline" {...action} />
  return <Button isCompact variant="secondary" icon="business-outline" {...action} />
}

export function QueuePane({ selectedId }: Props): ReactNode {
  const { t } = useTranslation()
  const selectRequest = useSelectRequest()
  const user = useCurrentUser()
  const [filter] = useQueueFilter()
  const [searchText, setSearchText] = useState('')
  const search = useSearchTerm(searchText)
  const queue = useQueue(filter, search)
  const emptyState = search || filter.desk || filter.type || filter.status ? 'noMatch' : filter.view

  const acceptance = useRequestMutation('setRequestStatus', {
    onSuccess: () => playHaptic('success')
  })
  const assignment = useRequestMutation('assignRequest', { onSuccess: () => playHaptic('success') })
  const takingId = [acceptance, assignment].find(({ isPending }) => isPending)?.variables?.params.id

  function takeRequest({ id, status, version: expectedVersion }: ServiceRequest): void {
    if (status === 'submitted') {
      acceptance.mutate({
        params: { id },
        body: { id: createId(), status: 'accepted', expectedVersion }
      })
    } else {
      assignment.mutate({ params: { id }, body: { assigneeId: user.id, expectedVersion } })
    }
  }

  const { width: windowWidth, fontScale } = useWindowDimensions()
  const [paneWidth, setPaneWidth] = useState(windowWidth)
  const [actionsWidth, setActionsWidth] = useState(0)
  const actionsFitHeader = actionsWidth + TITLE_WIDTH * fontScale <= paneWidth
  // A hidden tab reports a width of 0 in the browser, which must not replace a measurement.
  const actions = (
    <View
      className="flex-row flex-wrap gap-1.5 self-start"
      onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width || actionsWidth)}>
      <UnitsButton />
      <ScanPassButton />
    </View>
  )

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width || paneWidth)}>
      <Screen
        variant="tab"
        title={t('common.tabs.Queue')}
        query={queue}
        scrolls={false}
        actions={actionsFitHeader && actions}
        toolbar={
          <>
            {!actionsFitHeader && actions}
            <QueueToolbar searchText={searchText} onSearchTextChange={setSearchText} />
          </>
        }>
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
