import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

type Props = { children: [ReactElement, ReactElement] }

/** Two short fields side by side. */
export function FieldPair({ children }: Props): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <View className="flex-1">{children[0]}</View>
      <View className="flex-1">{children[1]}</View>
    </View>
  )
}
