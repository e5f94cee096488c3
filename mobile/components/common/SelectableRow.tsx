import { createContext, type ReactNode } from 'react'
import { View } from 'react-native'

type Props = { isSelected: boolean; children: ReactNode }

export const IsRowSelectedContext = createContext(false)

/** Highlights the row whose detail is shown. Use in a `VirtualList` with `isPadded={false}`. */
export function SelectableRow({ isSelected, children }: Props): ReactNode {
  return (
    <View className={`px-5 ${isSelected ? 'bg-soft' : 'bg-page'}`}>
      <IsRowSelectedContext value={isSelected}>{children}</IsRowSelectedContext>
    </View>
  )
}
