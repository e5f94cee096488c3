import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

const VARIANT_CLASSES = {
  outline: 'rounded-2xl border border-line p-4',
  soft: 'rounded-2xl bg-soft p-4',
  hero: 'overflow-hidden rounded-3xl bg-hero p-5'
}

type Props = {
  children: ReactNode
  variant?: keyof typeof VARIANT_CLASSES
  onPress?: () => void
  className?: string
}

export function Card({ children, variant = 'outline', onPress, className = '' }: Props): ReactNode {
  const classes = `${VARIANT_CLASSES[variant]} ${className}`
  if (!onPress) return <View className={classes}>{children}</View>
  return (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-80 ${classes}`}>
      {children}
    </Pressable>
  )
}
