import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'
import { TextLink } from './TextLink'

type Props = { title: string; action?: { label: string; onPress: () => void }; children: ReactNode }

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="section" className="shrink">
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </View>
      {children}
    </View>
  )
}
