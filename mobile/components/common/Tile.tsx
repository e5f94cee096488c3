import { type ReactNode, use } from 'react'
import { View } from 'react-native'

import { type Tone, TONE_STYLES } from '@/constants/theme'

import { IsRowSelectedContext } from './SelectableRow'

type Props = { tone: Tone; children: ReactNode }

/** The decorative square at the start of a row. */
export function Tile({ tone, children }: Props): ReactNode {
  // A selected row has the neutral tile's colour.
  const isInverted = use(IsRowSelectedContext) && tone === 'neutral'
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center rounded-[14px] ${isInverted ? 'bg-page' : TONE_STYLES[tone].background}`}>
      {children}
    </View>
  )
}
