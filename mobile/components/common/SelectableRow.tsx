import type { ReactNode } from 'react'
import { View } from 'react-native'

type Props = { isSelected: boolean; children: ReactNode }

/** Highlights the row whose detail is shown. Use in a `VirtualList` without padding or separator. */
export function SelectableRow({ isSelected, children }: Props): ReactNode {
  return (
    <View className={`mx-2 rounded-2xl px-3 ${isSelected ? 'bg-soft' : 'bg-page'}`}>
      {children}
    </View>
  )
}
