import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { getInitials } from '@/lib/text'

import { Icon } from './Icon'
import { Text } from './Text'

type Props = { size?: number; isOnHero?: boolean } & ({ name: string } | { icon: IconName })

export function Avatar({ size = 48, isOnHero, ...content }: Props): ReactNode {
  const initialsBackground = isOnHero ? 'bg-hero-raised' : 'bg-line'
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${'icon' in content ? 'bg-ink' : initialsBackground}`}
      style={{ width: size, height: size }}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size * 0.46} color="on-ink" />
      ) : (
        <Text
          variant={size >= 56 ? 'bar' : 'strong'}
          color={isOnHero ? 'on-hero' : 'text'}
          maxFontSizeMultiplier={1}>
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  )
}
