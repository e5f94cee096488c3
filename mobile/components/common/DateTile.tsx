import type { ReactNode } from 'react'

import { type Tone, TONE_STYLES } from '@/constants/theme'
import { useFormatter } from '@/hooks/tower'

import { Text } from './Text'
import { Tile } from './Tile'

type Props = { instant: string; tone?: Tone }

/** Decorative: the row's text states the date. */
export function DateTile({ instant, tone = 'neutral' }: Props): ReactNode {
  const formatter = useFormatter()
  const date = formatter.getDate(instant)
  const { color } = TONE_STYLES[tone]
  return (
    <Tile tone={tone}>
      <Text variant="section" color={tone === 'neutral' ? 'text' : color} maxFontSizeMultiplier={1}>
        {Number(date.slice(-2))}
      </Text>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1} className="-mt-1">
        {formatter.formatDateParts(date, { month: 'short' })}
      </Text>
    </Tile>
  )
}
