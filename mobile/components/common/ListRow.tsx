import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'

import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

type Props = {
  title: string
  subtitle?: ReactNode
  subtitleLines?: number
  icon?: IconName
  tone?: Tone
  /** Replaces the icon tile. */
  leading?: ReactNode
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode
  onPress?: () => void
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2.5'

export function ListRow({
  title,
  subtitle,
  subtitleLines = 3,
  icon,
  tone,
  leading,
  trailing,
  onPress
}: Props): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          // The page's `pretty` wrapping would split a date to lengthen the last line.
          <Text
            variant="small"
            color="muted"
            numberOfLines={subtitleLines}
            className="web:text-wrap">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  )
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-60 ${ROW_CLASSES}`}>
      {content}
    </Pressable>
  )
}
