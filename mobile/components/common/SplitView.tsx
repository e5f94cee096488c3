import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useIsWideLayout } from '@/hooks/theme'

type Props = {
  list: ReactNode
  detail: ReactNode
  /** The only pane that a narrow window shows. */
  primary: 'list' | 'detail'
}

export function SplitView({ list, detail, primary }: Props): ReactNode {
  const isWide = useIsWideLayout()
  return (
    <View className="flex-1 flex-row bg-page">
      {(isWide || primary === 'list') && (
        <View
          className={`border-line ${isWide ? 'w-[36%] min-w-[320px] max-w-[380px] border-r' : 'flex-1'}`}>
          {list}
        </View>
      )}
      {(isWide || primary === 'detail') && <View className="flex-1">{detail}</View>}
    </View>
  )
}
