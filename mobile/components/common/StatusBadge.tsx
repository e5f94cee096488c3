import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Tone, TONE_STYLES } from '@/constants/theme'

import { useToneBackground } from './SelectableRow'
import { Text } from './Text'

type Props = { label: string; tone: Tone }

export function StatusBadge({ label, tone }: Props): ReactNode {
  const { solid, color } = TONE_STYLES[tone]
  const background = useToneBackground(tone)
  return (
    <View className="flex-row">
      <View
        className={`shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${background}`}>
        <View className={`h-[7px] w-[7px] rounded-full ${solid}`} />
        <Text variant="tag" color={color} maxFontSizeMultiplier={1.5} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  )
}
