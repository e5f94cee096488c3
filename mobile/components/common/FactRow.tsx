import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'

import { Icon } from './Icon'
import { Text } from './Text'

export type Fact = { icon: IconName; text: string }

type Props = { facts: Fact[] }

export function FactRow({ facts }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {facts.map(({ icon, text }) => (
        <View key={`${icon}:${text}`} className="max-w-full flex-row items-center gap-1.5">
          <Icon name={icon} size={16} color="muted" />
          <Text variant="small" color="muted" className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  )
}
