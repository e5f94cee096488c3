import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type DimensionValue, View } from 'react-native'

import { Text } from '@/components/common/Text'
import { getMaxValue, type Point } from '@/lib/reports/points'
import { formatOptionalValue, type Scale } from '@/lib/reports/scales'

import { CategoryAxis } from './CategoryAxis'
import { ValueAxis } from './ValueAxis'

type Props = { title: string; points: Point[]; scale: Scale }

/** Names the highest column, or the one that was last touched or is under the pointer. */
export function ColumnChart({ title, points, scale }: Props): ReactNode {
  const { t } = useTranslation()
  const [selectedIndex, setSelectedIndex] = useState<number>()
  const maxValue = getMaxValue(points)
  const ticks = scale.listTicks(maxValue)
  const axisMax = Math.max(...ticks.map(({ value }) => value))
  const getHeight = (value: number): DimensionValue => `${(100 * value) / axisMax}%`

  const activeIndex = selectedIndex ?? points.findIndex(({ value }) => value === maxValue)
  const activePoint = points[activeIndex]
  const readout = t(selectedIndex === undefined ? 'reports.chart.highest' : 'reports.chart.point', {
    label: activePoint?.label,
    value: formatOptionalValue(scale, activePoint?.value ?? null)
  })

  return (
    <View
      className="grow"
      accessible
      role="img"
      aria-label={t('reports.chart.description', { title, readout })}>
      <Text variant="tag" color="brass" className="pb-4">
        {readout}
      </Text>
      <View className="min-h-[132px] grow">
        <ValueAxis ticks={ticks} />
        <View
          className="ml-14 flex-1 flex-row"
          onPointerLeave={({ nativeEvent }) =>
            nativeEvent.pointerType === 'mouse' && setSelectedIndex(undefined)
          }>
          {points.map(({ label, value }, index) => (
            <View
              key={label}
              className="flex-1 items-center justify-end"
              onPointerEnter={() => setSelectedIndex(index)}
              onTouchStart={() => setSelectedIndex(index)}>
              {value !== null && value > 0 && (
                <View
                  className={`absolute bottom-0 min-h-0.5 w-[68%] max-w-10 rounded-t ${index === activeIndex ? 'bg-brass' : 'bg-ink'}`}
                  style={{ height: getHeight(value) }}
                />
              )}
            </View>
          ))}
        </View>
      </View>
      <View className="ml-14">
        <CategoryAxis labels={points.map(({ label, axisLabel }) => axisLabel ?? label)} />
      </View>
    </View>
  )
}
