import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'

import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

type Props = {
  icon: IconName
  title: string
  body: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, title, body, action }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-1.5 px-6 py-12">
      <View className="mb-2.5 h-[72px] w-[72px] items-center justify-center rounded-3xl bg-soft">
        <Icon name={icon} size={32} />
      </View>
      <Text variant="bar" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="mb-3 max-w-[320px] text-center">
        {body}
      </Text>
      {action && (
        <View className="min-w-[120px] max-w-full">
          <Button {...action} isCompact />
        </View>
      )}
    </View>
  )
}
