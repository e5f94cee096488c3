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

/** The width of both header actions with their labels, in the language with the longest ones. */
const LABELLED_ACTIONS_WIDTH = 240
const HEADER_PADDING = 48
const TITLE_CHARACTER_WIDTH = 16

function UnitsButton({ hasLabel }: { hasLabel: boolean }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const action = { label: t('office.units'), onPress: () => navigation.navigate('Units') }
  if (!hasLabel) return <IconButton icon="business-outline" {...action} />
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
  const title = t('common.tabs.Queue')
  const freeHeaderWidth =
    paneWidth - HEADER_PADDING - title.length * TITLE_CHARACTER_WIDTH * fontScale
  const actionsFitHeader = actionsWidth <= freeHeaderWidth
  // A hidden tab reports a width of 0 in the browser, which must not replace a measurement.
  const actions = (
    <View
      className="flex-row flex-wrap gap-1.5 self-start"
      onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width || actionsWidth)}>
      <UnitsButton hasLabel={freeHeaderWidth >= LABELLED_ACTIONS_WIDTH * fontScale} />
      <ScanPassButton />
    </View>
  )

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width || paneWidth)}>
      <Screen
        variant="tab"
        title={title}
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
