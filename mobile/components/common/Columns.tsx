import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useIsWideLayout } from '@/hooks/theme'

type Props = { first: ReactNode; second: ReactNode }

/** Two stacks of sections: side by side in a wide window, and one above the other on a phone. */
export function Columns({ first, second }: Props): ReactNode {
  const isWide = useIsWideLayout()
  const columnClasses = isWide ? 'flex-1 gap-4' : 'gap-4'
  return (
    <View className={isWide ? 'flex-row items-start gap-8' : 'gap-4'}>
      <View className={columnClasses}>{first}</View>
      <View className={columnClasses}>{second}</View>
    </View>
  )
}
