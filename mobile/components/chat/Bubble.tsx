import type { Card } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import type { PhotoReference } from '@/hooks/photos'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'

import { LinkedText } from './LinkedText'
import { MessageCard } from './MessageCard'

const MARK_ICONS = {
  queued: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  refused: 'alert-circle'
} as const
const PHOTO_SIDE = { min: 96, max: 240 }
// With text or a card, a photo spans a bubble of this width.
const CAPTIONED_BUBBLE_STYLE = { width: PHOTO_SIDE.max + 24 }

type Props = {
  isOutgoing: boolean
  body: string
  card?: Card | null
  photo?: PhotoReference
  imageAspectRatio: number | null
  at: string
  mark?: keyof typeof MARK_ICONS
  onOpenActions?: () => void
}

function getPhotoSize(
  aspectRatio: number,
  isCaptioned: boolean
): { width: number; height: number } {
  return {
    width: isCaptioned
      ? PHOTO_SIDE.max
      : Math.max(PHOTO_SIDE.min, PHOTO_SIDE.max * Math.min(1, aspectRatio)),
    height: Math.max(PHOTO_SIDE.min, PHOTO_SIDE.max / Math.max(1, aspectRatio))
  }
}

export function Bubble({
  isOutgoing,
  body,
  card,
  photo,
  imageAspectRatio,
  at,
  mark,
  onOpenActions
}: Props): ReactNode {
  const { t } = useTranslation()
  const time = useFormatter().formatTime(at)
  const hasActionsIcon = useIsWideLayout()
  const isCaptioned = photo !== undefined && Boolean(body || card)
  const mutedColor = isOutgoing ? 'on-ink-muted' : 'muted'
  return (
    <Pressable
      testID="message-bubble"
      accessible={false}
      tabIndex={-1}
      style={isCaptioned ? CAPTIONED_BUBBLE_STYLE : undefined}
      // In the browser a long press selects text. The time opens the actions on every platform.
      onLongPress={Platform.OS === 'web' ? undefined : onOpenActions}
      className={`max-w-[82%] gap-1.5 rounded-[18px] px-3 pb-1.5 pt-2.5 web:cursor-auto ${isOutgoing ? 'rounded-br bg-ink' : 'rounded-bl bg-soft'}`}>
      {card && <MessageCard card={card} surface={isOutgoing ? 'ink' : 'soft'} />}
      {photo && <Photo photo={photo} {...getPhotoSize(imageAspectRatio ?? 1, isCaptioned)} />}
      {body !== '' && <LinkedText text={body} color={isOutgoing ? 'on-ink' : 'text'} />}
      <View className="-mt-1 flex-row items-center gap-1 self-end">
        <Pressable
          role="button"
          aria-label={t('chat.messageActions', { time })}
          disabled={!onOpenActions}
          onPress={onOpenActions}
          hitSlop={10}
          className="-my-1 flex-row items-center gap-1.5 py-1 active:opacity-60">
          {onOpenActions && hasActionsIcon && (
            <Icon name="ellipsis-horizontal" size={14} color={mutedColor} />
          )}
          <Text variant="caption" color={mutedColor}>
            {time}
          </Text>
        </Pressable>
        {mark && (
          <View accessible role="img" aria-label={t(`chat.marks.${mark}`)}>
            <Icon name={MARK_ICONS[mark]} size={15} color={mutedColor} />
          </View>
        )}
      </View>
    </Pressable>
  )
}
