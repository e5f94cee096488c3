import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'

type Props = { instant: string; isSelected: boolean }

export function DateTile({ instant, isSelected }: Props): ReactNode {
  const formatter = useFormatter()
  const date = formatter.getDate(instant)
  return (
    <View
      aria-hidden
      className={`h-[52px] w-[52px] items-center justify-center rounded-[14px] ${isSelected ? 'bg-ink' : 'bg-soft'}`}>
      <Text variant="caption" color={isSelected ? 'on-ink' : 'muted'} maxFontSizeMultiplier={1.2}>
        {formatter.formatDateParts(date, { month: 'short' })}
      </Text>
      <Text variant="bar" color={isSelected ? 'on-ink' : 'text'} maxFontSizeMultiplier={1.2}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  )
}
