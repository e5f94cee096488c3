import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { getMaxValue, type Point } from '@/lib/reports/points'
import { formatOptionalValue, getPercentage, type Scale } from '@/lib/reports/scales'

const MAX_ROWS = 6

type Props = { title: string; points: Point[]; scale: Scale }

/** The largest of `points`, as bars relative to the first. */
export function BarList({ title, points, scale }: Props): ReactNode {
  const maxValue = getMaxValue(points)
  const sorted = [...points].sort((first, second) => (second.value ?? -1) - (first.value ?? -1))
  return (
    <View className="gap-2.5 border-t border-line pt-3.5">
      <Text variant="label">{title}</Text>
      {sorted.slice(0, MAX_ROWS).map(({ label, value }, index) => (
        <View key={index} accessible className="gap-1">
          <View className="flex-row gap-3">
            <Text variant="small" color="muted" numberOfLines={1} className="flex-1">
              {label}
            </Text>
            <Text variant="label">{formatOptionalValue(scale, value)}</Text>
          </View>
          <View className="h-1 rounded-full bg-soft">
            <View
              className="h-1 rounded-full bg-field"
              style={{ width: `${getPercentage(value ?? 0, maxValue) ?? 0}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  )
}
