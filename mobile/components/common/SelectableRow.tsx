import { createContext, type ReactNode, use } from 'react'
import { View } from 'react-native'

import { type Tone, TONE_STYLES } from '@/constants/theme'

type Props = { isSelected: boolean; children: ReactNode }

const IsRowSelectedContext = createContext(false)

/** The background class of `tone`. The neutral one is inverted in a selected row, which shares it. */
export function useToneBackground(tone: Tone): string {
  const isInverted = use(IsRowSelectedContext) && tone === 'neutral'
  return isInverted ? 'bg-page' : TONE_STYLES[tone].background
}

/** Highlights the row whose detail is shown. Use in a `VirtualList` with `isPadded={false}`. */
export function SelectableRow({ isSelected, children }: Props): ReactNode {
  return (
    <View className={`px-5 ${isSelected ? 'bg-soft' : 'bg-page'}`}>
      <IsRowSelectedContext value={isSelected}>{children}</IsRowSelectedContext>
    </View>
  )
}
