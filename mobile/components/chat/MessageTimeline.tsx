import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { useViewerSide } from '@/hooks/chat/conversations'
import { type MessageWindow, useMarkRead } from '@/hooks/chat/messages'
import { useTimeline } from '@/hooks/chat/timeline'
import { useTimelineScroll } from '@/hooks/chat/timelineScroll'
import { useAppNavigation } from '@/hooks/navigation'
import { useRuntime } from '@/hooks/runtime'

import { TimelineRow } from './TimelineRow'

type Props = {
  conversation: Conversation
  messageWindow: MessageWindow
  anchorSeq?: number
  onSelectMessage: (message: Message) => void
}

const CONTENT_STYLE = { paddingVertical: 10 }
// Leaves room for a few messages above a search result.
const ANCHOR_SCROLL_PARAMS = { viewOffset: -160 }

export function MessageTimeline({
  conversation,
  messageWindow,
  anchorSeq,
  onSelectMessage
}: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { outbox } = useRuntime()
  const side = useViewerSide()
  const { query, includesNewest, loadOlder, loadNewer } = messageWindow
  const items = useTimeline(conversation, query.data)
  const { isAtEnd, scrollToEnd, listProps } = useTimelineScroll(anchorSeq === undefined)
  const showsNewest = isAtEnd && includesNewest
  useMarkRead(conversation, showsNewest ? (query.data?.at(-1)?.seq ?? 0) : 0)

  function showNewest(): void {
    if (anchorSeq === undefined) scrollToEnd()
    else navigation.setParams({ seq: undefined })
  }

  const handleEnqueued = useEffectEvent((conversationId: string) => {
    if (conversationId === conversation.id) showNewest()
  })
  useEffect(() => {
    const subscription = outbox.enqueued$.subscribe((conversationId) =>
      handleEnqueued(conversationId)
    )
    return () => subscription.unsubscribe()
  }, [outbox])

  if (items.length === 0) {
    const body =
      side === 'tenant' ? t(`chat.deskTopics.${conversation.desk}`) : t('chat.emptyStaffBody')
    return (
      <View className="flex-1 justify-end overflow-hidden p-5">
        <QueryView query={query}>
          {() => <EmptyState icon="chatbubbles-outline" title={t('chat.emptyTitle')} body={body} />}
        </QueryView>
      </View>
    )
  }

  const anchorIndex = items.findIndex(
    (item) => item.type === 'message' && item.message.seq === anchorSeq
  )
  return (
    <View className="flex-1">
      <FlashList
        {...listProps}
        {...(anchorIndex >= 0 && {
          initialScrollIndex: anchorIndex,
          initialScrollIndexParams: ANCHOR_SCROLL_PARAMS
        })}
        // A page of newer messages must not pull the list to its end.
        onContentSizeChange={includesNewest ? listProps.onContentSizeChange : undefined}
        testID="message-timeline"
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <TimelineRow
            item={item}
            conversation={conversation}
            anchorSeq={anchorSeq}
            onSelectMessage={onSelectMessage}
          />
        )}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={loadOlder}
        onStartReachedThreshold={0.5}
        onEndReached={loadNewer}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      {!showsNewest && (
        <View className="absolute bottom-3 self-center">
          <Button
            isCompact
            variant="secondary"
            icon="arrow-down"
            label={
              conversation.unreadCount > 0
                ? t('chat.newMessageCount', { count: conversation.unreadCount })
                : t('chat.toNewest')
            }
            onPress={showNewest}
          />
        </View>
      )}
    </View>
  )
}
