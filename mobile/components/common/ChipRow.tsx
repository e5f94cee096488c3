import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { useIsWideLayout } from '@/hooks/theme'

type Props = { children: ReactNode; wraps?: boolean }

/** On a phone it scrolls sideways to the screen's edges, so its parent must have the page padding. */
export function ChipRow({ children, wraps }: Props): ReactNode {
  // A mouse cannot scroll sideways.
  if (useIsWideLayout() || wraps)
    return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-5">
        {children}
      </ScrollView>
    </View>
  )
}
