import type { ReactNode } from 'react'
import { Pressable, type PressableProps } from 'react-native'

type Props = Omit<PressableProps, 'onPress'> & {
  className: string
  isLoading?: boolean
  onPress: () => void
}

/** Ignores presses while `isLoading`. With `disabled`, a browser would drop the keyboard focus. */
export function ActionPressable({ className, isLoading, onPress, ...props }: Props): ReactNode {
  function handlePress(): void {
    if (!isLoading) onPress()
  }

  return (
    <Pressable
      role="button"
      {...props}
      aria-busy={isLoading}
      onPress={handlePress}
      className={`${className} ${isLoading ? 'pointer-events-none' : ''}`}
    />
  )
}
