import { type ReactNode, useLayoutEffect, useRef } from 'react'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming
} from 'react-native-reanimated'

type Props = { value: string; children: ReactNode }

/** Fades its content in when `value` changes. Reanimated skips this under reduced motion. */
export function CrossFade({ value, children }: Props): ReactNode {
  const opacity = useSharedValue(1)
  const previousValue = useRef(value)
  useLayoutEffect(() => {
    if (previousValue.current === value) return
    previousValue.current = value
    opacity.set(withSequence(withTiming(0.2, { duration: 0 }), withTiming(1, { duration: 350 })))
  }, [value, opacity])
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return <Animated.View style={style}>{children}</Animated.View>
}
