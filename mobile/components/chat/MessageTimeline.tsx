import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { useViewerSide } from '@/hooks/chat/conversations'
import { type MessageWindow, useMarkRead } from '@/hooks/chat/messages'
import { useTimeline } from '@/hooks/chat/timeline'
import { useAppNavigation } from '@/hooks/navigation'
import { useRuntime } from '@/hooks/runtime'

import { TimelineList, type TimelineListHandle } from './TimelineList'
import { TimelineRow } from './TimelineRow'

type Props = {
  conversation: Conversation
  messageWindow: MessageWindow
  anchorSeq?: number
  onSelectMessage: (message: Message) => void
}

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
  const listRef = useRef<TimelineListHandle>(null)
  const [isAtEnd, setIsAtEnd] = useState(anchorSeq === undefined)
  const showsNewest = isAtEnd && includesNewest
  useMarkRead(conversation, showsNewest ? (query.data?.at(-1)?.seq ?? 0) : 0)

  function showNewest(): void {
    if (anchorSeq === undefined) listRef.current?.scrollToEnd()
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

  const anchorKey = query.data?.find(({ seq }) => seq === anchorSeq)?.id
  return (
    <View className="flex-1">
      <TimelineList
        ref={listRef}
        items={items}
        initialKey={anchorKey}
        followsEnd={showsNewest}
        onAtEndChange={setIsAtEnd}
        onStartReached={loadOlder}
        onEndReached={loadNewer}
        renderItem={(item) => (
          <TimelineRow
            item={item}
            conversation={conversation}
            anchorSeq={anchorSeq}
            onSelectMessage={onSelectMessage}
          />
        )}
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
