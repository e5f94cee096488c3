import type { Message } from '@oriel/contract/chat/schemas'
import type { Desk } from '@oriel/contract/roles'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { useViewerSide } from '@/hooks/chat/conversations'
import { useCurrentUser } from '@/hooks/session'
import { getFirstName, joinDetails } from '@/lib/text'

import { Bubble } from './Bubble'

type Props = {
  message: Message
  desk: Desk
  isGroupStart: boolean
  isRead: boolean
  isHighlighted: boolean
  onSelect: (message: Message) => void
}

export const StoredMessage = memo(function StoredMessage({
  message,
  desk,
  isGroupStart,
  isRead,
  isHighlighted,
  onSelect
}: Props): ReactNode {
  const { t } = useTranslation()
  const { senderSide, senderId, forwardedFrom, imageUrl, imageAspectRatio } = message
  const isOutgoing = senderSide === useViewerSide()
  const isOtherStaff = senderId !== useCurrentUser().id && senderSide === 'desk'
  const origin = forwardedFrom
    ? t('chat.forwardedFrom', { desk: t(`common.desks.${forwardedFrom}`) })
    : t(`common.desks.${desk}`)
  const deliveredMark = isRead ? 'read' : 'sent'
  return (
    <View
      className={`gap-1 px-4 ${isGroupStart || isHighlighted ? 'pt-2' : 'pt-0.5'} ${isOutgoing ? 'items-end' : 'items-start'} ${isHighlighted ? 'bg-info-soft pb-2' : 'bg-page pb-0.5'}`}>
      {isGroupStart && (isOtherStaff || forwardedFrom) && (
        <Text variant="caption" color="muted" className="px-1">
          {joinDetails(getFirstName(message.senderName), origin)}
        </Text>
      )}
      <Bubble
        isOutgoing={isOutgoing}
        body={message.body}
        card={message.card}
        photo={imageUrl ? { path: imageUrl } : undefined}
        imageAspectRatio={imageAspectRatio}
        at={message.at}
        mark={isOutgoing ? deliveredMark : undefined}
        onOpenActions={() => onSelect(message)}
      />
    </View>
  )
})
