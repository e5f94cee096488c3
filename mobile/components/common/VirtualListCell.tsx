import { type ReactNode, useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * A layout event can arrive after its cell was removed or recycled. FlashList's handler of that
 * earlier render then throws for an index past the end, so only the current handler is called.
 */
export function VirtualListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const currentHandler = useRef(onLayout)
  useLayoutEffect(() => {
    currentHandler.current = onLayout
    return () => {
      currentHandler.current = undefined
    }
  }, [onLayout])
  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />
}
