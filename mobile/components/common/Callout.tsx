import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { type Tone, TONE_STYLES } from '@/constants/theme'

import { Icon } from './Icon'
import { Text } from './Text'
import { TextLink } from './TextLink'

type Props = {
  text: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress: () => void }
}

export function Callout({
  text,
  tone = 'warn',
  icon = 'alert-circle-outline',
  action
}: Props): ReactNode {
  const { background, color } = TONE_STYLES[tone]
  return (
    <View role="alert" className={`flex-row gap-2.5 rounded-2xl px-4 py-3 ${background}`}>
      <Icon name={icon} size={18} color={color} />
      <View className="flex-1 items-start gap-1.5">
        <Text variant="small" color={color}>
          {text}
        </Text>
        {action && <TextLink {...action} color={tone === 'neutral' ? 'brass' : color} />}
      </View>
    </View>
  )
}
