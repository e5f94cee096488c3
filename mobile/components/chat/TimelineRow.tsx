import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { StaffNoteBubble } from '@/components/inbox/StaffNoteBubble'
import { useFormatter } from '@/hooks/tower'
import { getRecipientSide, type TimelineItem } from '@/lib/chat/timeline'

import { PendingMessage } from './PendingMessage'
import { StoredMessage } from './StoredMessage'

type Props = {
  item: TimelineItem
  conversation: Conversation
  anchorSeq?: number
  onSelectMessage: (message: Message) => void
}

function DaySeparator({ date }: { date: string }): ReactNode {
  return (
    <View className="mb-1 mt-3 self-center rounded-full bg-soft px-3 py-1">
      <Text variant="caption" color="muted">
        {useFormatter().formatDay(date)}
      </Text>
    </View>
  )
}

function UnreadSeparator(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-3 px-4 pb-1 pt-3">
      <View className="h-px flex-1 bg-brass opacity-40" />
      <Text variant="tag" color="brass">
        {t('chat.newMessages')}
      </Text>
      <View className="h-px flex-1 bg-brass opacity-40" />
    </View>
  )
}

export function TimelineRow({ item, conversation, anchorSeq, onSelectMessage }: Props): ReactNode {
  switch (item.type) {
    case 'day':
      return <DaySeparator date={item.date} />
    case 'unread':
      return <UnreadSeparator />
    case 'note':
      return <StaffNoteBubble note={item.note} />
    case 'pending':
      return <PendingMessage entry={item.entry} />
    case 'message':
      return (
        <StoredMessage
          message={item.message}
          desk={conversation.desk}
          isGroupStart={item.isGroupStart}
          isRead={item.message.seq <= conversation[`${getRecipientSide(item.message)}ReadSeq`]}
          isHighlighted={item.message.seq === anchorSeq}
          onSelect={onSelectMessage}
        />
      )
  }
}
