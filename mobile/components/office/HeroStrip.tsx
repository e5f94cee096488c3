import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Fact } from '@/components/common/FactRow'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'

type Props = { facts: Fact[] }

/** The footer of a hero card. Renders nothing without `facts`. */
export function HeroStrip({ facts }: Props): ReactNode {
  if (facts.length === 0) return null
  return (
    <View className="gap-1.5 bg-hero-raised px-5 py-3">
      {facts.map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-2">
          <Icon name={icon} size={16} color="on-hero" />
          <Text variant="small" color="on-hero" numberOfLines={2} className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}
