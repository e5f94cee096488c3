import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { useIsCompactLayout, usePalette } from '@/hooks/theme'
import { useTower } from '@/hooks/tower'

export type PassFact = { label: string; value: string }

type Props = {
  name: string
  companyName: string
  badge: ReactNode
  facts: PassFact[]
  /** Stands between the name and the facts. */
  children?: ReactNode
}

/** The hero card of a pass: its holder, its status, and facts in two columns. */
export function PassFrame({ name, companyName, badge, facts, children }: Props): ReactNode {
  const tower = useTower()
  const palette = usePalette()
  const valueVariant = useIsCompactLayout() ? 'label' : 'strong'
  return (
    <Card variant="hero" className="gap-5">
      <View>
        <View className="mb-2 min-h-6 flex-row items-center justify-between gap-3">
          <Text variant="small" color="on-hero-muted" className="flex-1">
            {tower.name}
          </Text>
          <View aria-live="polite">{badge}</View>
        </View>
        <Text variant="title" color="on-hero" maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        {companyName ? <Text color="on-hero-muted">{companyName}</Text> : null}
      </View>
      {children}
      {/* iOS cannot draw a dashed border on one side only. */}
      <Svg width="100%" height={1}>
        <Line x1={0} x2="100%" y1={0.5} y2={0.5} stroke={palette.field} strokeDasharray="3 3" />
      </Svg>
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        {facts.map(({ label, value }) => (
          <View key={label} accessible className="grow basis-[45%]">
            <Text variant="caption" color="on-hero-muted">
              {label}
            </Text>
            <Text variant={valueVariant} color="on-hero">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  )
}
