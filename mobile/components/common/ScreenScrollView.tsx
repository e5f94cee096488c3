import { type ReactNode, useState } from 'react'
import { Platform, RefreshControl, View } from 'react-native'

import { PAGE_PADDING } from '@/constants/theme'
import { useBottomInset } from '@/hooks/navigation'
import { usePullToRefresh } from '@/hooks/pullToRefresh'
import { useRuntime } from '@/hooks/runtime'

import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard'

type Props = { children: ReactNode; footer?: ReactNode }

/** Scrolls the focused field into view above the keyboard and above `footer`. */
export function ScreenScrollView({ children, footer }: Props): ReactNode {
  const { cache } = useRuntime()
  const bottomInset = useBottomInset()
  const [footerHeight, setFooterHeight] = useState(0)
  const refreshProps = usePullToRefresh(() => cache.invalidate([]))
  return (
    <>
      <KeyboardAwareScrollView
        // In the browser, a region without controls must be focusable to scroll by keyboard.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + PAGE_PADDING}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: PAGE_PADDING + (footer ? 0 : bottomInset)
        }}>
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  )
}
