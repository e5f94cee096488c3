import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { type Tone, TONE_STYLES } from '@/constants/theme'
import { useFormatter } from '@/hooks/tower'

type Props = { instant: string; tone: Tone }

/** Decorative: the row's text states the date. */
export function DateTile({ instant, tone }: Props): ReactNode {
  const formatter = useFormatter()
  const date = formatter.getDate(instant)
  const { background, color } = TONE_STYLES[tone]
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center rounded-[14px] ${background}`}>
      <Text variant="section" color={color} maxFontSizeMultiplier={1}>
        {Number(date.slice(-2))}
      </Text>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1} className="-mt-1">
        {formatter.formatDateParts(date, { month: 'short' })}
      </Text>
    </View>
  )
}
