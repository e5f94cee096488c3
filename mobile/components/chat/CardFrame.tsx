import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'

/** The props of each feature's message card. `surface` is the colour behind the card. */
export type MessageCardProps = { id: string; surface: 'ink' | 'soft' }

type Props = Pick<MessageCardProps, 'surface'> & {
  icon: IconName
  isLoading: boolean
  /** Undefined while loading, or if the reader cannot see the entity. */
  content?: { title: string; detail: string; onPress: () => void }
}

export function CardFrame({ icon, surface, isLoading, content }: Props): ReactNode {
  const { t } = useTranslation()
  const color = surface === 'ink' ? 'on-ink' : 'text'
  return (
    <Pressable
      role="button"
      disabled={!content}
      onPress={content?.onPress}
      className={`min-h-11 flex-row items-center gap-2 rounded-xl px-3 py-1.5 active:opacity-70 ${surface === 'ink' ? 'bg-ink-raised' : 'bg-line'}`}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="small" color={color} numberOfLines={2} className="shrink web:text-wrap">
        {content ? (
          <>
            <Text variant="label" color={color}>
              {content.title}
            </Text>
            {`\u00a0· ${content.detail}`}
          </>
        ) : (
          t(isLoading ? 'common.loading' : 'chat.cardUnavailable')
        )}
      </Text>
    </Pressable>
  )
}
