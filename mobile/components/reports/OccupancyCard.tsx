import type { Report } from '@oriel/contract/reports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { useScales } from '@/hooks/reports'
import { useFormatter } from '@/hooks/tower'
import { getPercentage } from '@/lib/reports/scales'

import { AxisLabel } from './AxisLabel'
import { ReportCard } from './ReportCard'

type Occupancy = Report['occupancy']['total']

const MAX_LEVEL_LABELS = 8
const SEGMENTS = [
  {
    name: 'leased',
    colorClass: 'bg-ink',
    getArea: (row: Occupancy) => row.leasedAreaM2 - row.expiringAreaM2
  },
  { name: 'expiring', colorClass: 'bg-brass', getArea: (row: Occupancy) => row.expiringAreaM2 },
  {
    name: 'vacant',
    colorClass: 'border border-field',
    getArea: (row: Occupancy) => row.areaM2 - row.leasedAreaM2
  }
] as const

type Props = { occupancy: Report['occupancy'] }

/** Draws the tower with one bar per level, divided by lease state. */
export function OccupancyCard({ occupancy: { total, byLevel } }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { percent } = useScales()
  const percentage = getPercentage(total.leasedAreaM2, total.areaM2)
  const labelStride = Math.ceil(byLevel.length / MAX_LEVEL_LABELS)
  const figures = byLevel.map(({ level, leasedAreaM2, areaM2 }) => ({
    label: t('office.level', { level }),
    value: t('reports.occupancy.share', {
      leased: formatter.formatNumber(leasedAreaM2),
      total: formatter.formatArea(areaM2)
    })
  }))
  return (
    <ReportCard
      metric="occupancy"
      headline={percentage === null ? null : percent.formatValue(percentage)}
      caption={t('reports.occupancy.caption', {
        leased: total.leasedUnitCount,
        count: total.unitCount
      })}
      figureGroups={[{ title: t('reports.occupancy.breakdown'), figures }]}>
      <View className="grow flex-row flex-wrap items-center gap-x-6 gap-y-4">
        <View
          accessible
          role="img"
          aria-label={t('reports.occupancy.description')}
          className="h-[260px] grow basis-[140px] flex-col-reverse">
          {byLevel.map((row, index) => (
            <View key={row.level} className="min-h-0 flex-1 flex-row items-center">
              <AxisLabel
                text={index % labelStride === 0 ? String(row.level) : ''}
                className="w-7"
              />
              <View className="h-[76%] flex-1 flex-row gap-0.5">
                {SEGMENTS.filter(({ getArea }) => getArea(row) > 0).map(
                  ({ name, colorClass, getArea }) => (
                    <View
                      key={name}
                      className={`rounded-sm ${colorClass}`}
                      style={{ flex: getArea(row) }}
                    />
                  )
                )}
              </View>
            </View>
          ))}
        </View>
        <View className="grow basis-[130px] gap-4">
          {SEGMENTS.map(({ name, colorClass, getArea }) => (
            <View key={name} accessible className="flex-row gap-2">
              <View className={`mt-1 h-3 w-3 rounded-sm ${colorClass}`} />
              <View className="flex-1">
                <Text variant="strong">{formatter.formatArea(getArea(total))}</Text>
                <Text variant="small" color="muted">
                  {t(`reports.occupancy.segments.${name}`)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </View>
    </ReportCard>
  )
}
