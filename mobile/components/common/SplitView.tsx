import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useIsWideLayout } from '@/hooks/theme'

type Props = {
  list: ReactNode
  detail: ReactNode
  /** The only pane that a narrow window shows. */
  primary: 'list' | 'detail'
  /** For a detail that has two panes of its own. */
  hasNarrowList?: boolean
}

export function SplitView({ list, detail, primary, hasNarrowList }: Props): ReactNode {
  const isWide = useIsWideLayout()
  const listWidth = hasNarrowList ? 'w-[356px]' : 'w-[36%] min-w-[320px] max-w-[420px]'
  return (
    <View className="flex-1 flex-row bg-page">
      {(isWide || primary === 'list') && (
        <View className={`border-line ${isWide ? `border-r ${listWidth}` : 'flex-1'}`}>{list}</View>
      )}
      {(isWide || primary === 'detail') && <View className="flex-1">{detail}</View>}
    </View>
  )
}
