import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { type Tone, TONE_STYLES } from '@/constants/theme'

import { Icon } from './Icon'

type Props = { icon: IconName; tone?: Tone }

export function IconTile({ icon, tone = 'neutral' }: Props): ReactNode {
  const { background, color } = TONE_STYLES[tone]
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-[14px] ${background}`}>
      <Icon name={icon} size={21} color={tone === 'neutral' ? 'text' : color} />
    </View>
  )
}
