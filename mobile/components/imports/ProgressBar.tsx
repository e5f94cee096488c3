import type { ReactNode } from 'react'
import { View } from 'react-native'

type Props = { label: string; percent: number; isOnHero?: boolean }

export function ProgressBar({ label, percent, isOnHero }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full ${isOnHero ? 'bg-hero-raised' : 'bg-line'}`}>
      <View
        className={`h-full rounded-full ${isOnHero ? 'bg-on-hero' : 'bg-ink'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
