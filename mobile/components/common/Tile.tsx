import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/constants/theme'

import { useToneBackground } from './SelectableRow'

type Props = { tone: Tone; children: ReactNode }

/** The decorative square at the start of a row. */
export function Tile({ tone, children }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center rounded-[14px] ${useToneBackground(tone)}`}>
      {children}
    </View>
  )
}
