import { Children, type ReactNode } from 'react'
import { View } from 'react-native'

type Props = { children: ReactNode }

/** Buttons that fill one line, or a line each if their labels do not fit. */
export function ButtonRow({ children }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => (
        <View className="min-w-[40%] max-w-full grow">{button}</View>
      ))}
    </View>
  )
}
