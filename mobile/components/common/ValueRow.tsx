import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

type Props = { label: string; value: string; isTotal?: boolean }

export function ValueRow({ label, value, isTotal }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text variant={isTotal ? 'section' : 'body'} color={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text selectable variant={isTotal ? 'section' : 'body'} className="max-w-full shrink">
        {value}
      </Text>
    </View>
  )
}
