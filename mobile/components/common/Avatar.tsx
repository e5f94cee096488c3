import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { getInitials } from '@/lib/text'

import { Icon } from './Icon'
import { Text } from './Text'

type Props = { size?: number } & ({ name: string } | { icon: IconName })

export function Avatar({ size = 48, ...content }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${'icon' in content ? 'bg-ink' : 'bg-line'}`}
      style={{ width: size, height: size }}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size * 0.46} color="on-ink" />
      ) : (
        <Text variant={size >= 56 ? 'bar' : 'strong'} maxFontSizeMultiplier={1}>
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  )
}
