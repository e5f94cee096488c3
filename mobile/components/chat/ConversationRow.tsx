import type { Conversation } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { CountBadge } from '@/components/common/CountBadge'
import { Text } from '@/components/common/Text'
import { useOpenConversation } from '@/hooks/chat/conversations'
import { useMessageDraft } from '@/hooks/chat/messageDraft'
import { usePendingMessages } from '@/hooks/chat/messages'
import { useTypingLabel } from '@/hooks/chat/typing'
import { useCurrentUser } from '@/hooks/session'
import { useIsCompactLayout } from '@/hooks/theme'

type Props = {
  conversation: Conversation
  isSelected: boolean
  avatar: ReactNode
  title: string
  time: string | null
  detail: string
}

function usePreview(conversation: Conversation, isSelected: boolean): string {
  const { id, desk, lastMessage, unreadCount } = conversation
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { draft } = useMessageDraft(conversation)
  const pending = usePendingMessages(id).at(-1)
  const showsLocalText = unreadCount === 0 && !isSelected
  const getText = (body: string, hasImage: boolean): string =>
    body || t(hasImage ? 'common.photo.label' : 'chat.preview.card')

  if (pending && showsLocalText) {
    return t('chat.preview.unsent', {
      text: getText(pending.frame.body, pending.imageAspectRatio !== null)
    })
  }
  if (draft.body && showsLocalText) return t('chat.preview.draft', { text: draft.body })
  if (!lastMessage) return t(`chat.deskTopics.${desk}`)
  const text = getText(lastMessage.preview, lastMessage.hasImage)
  return lastMessage.senderId === user.id ? t('chat.preview.own', { text }) : text
}

export function ConversationRow({
  conversation,
  isSelected,
  avatar,
  title,
  time,
  detail
}: Props): ReactNode {
  const openConversation = useOpenConversation()
  const preview = usePreview(conversation, isSelected)
  const typingLabel = useTypingLabel(conversation.id)
  const isUnread = conversation.unreadCount > 0
  return (
    <Pressable
      role="button"
      onPress={() => openConversation(conversation)}
      className={`flex-row items-center gap-3 px-5 py-3.5 active:bg-soft ${isSelected ? 'bg-soft' : 'bg-page'}`}>
      {avatar}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="small" color={isUnread ? 'text' : 'muted'}>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant={isUnread ? 'strong' : 'body'}
            color={isUnread ? 'text' : 'muted'}
            numberOfLines={1}
            className="flex-1">
            {preview}
          </Text>
          <CountBadge count={conversation.unreadCount} />
        </View>
        <Text
          variant="caption"
          color={typingLabel ? 'brass' : 'muted'}
          numberOfLines={useIsCompactLayout() ? 2 : 1}>
          {typingLabel ?? detail}
        </Text>
      </View>
    </Pressable>
  )
}
