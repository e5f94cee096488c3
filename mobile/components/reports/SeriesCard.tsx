import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Point } from '@/lib/reports/points'
import { formatOptionalValue, type Scale } from '@/lib/reports/scales'

import { BarList } from './BarList'
import { ColumnChart } from './ColumnChart'
import { type Metric, ReportCard } from './ReportCard'

type Props = {
  metric: Exclude<Metric, 'occupancy'>
  scale: Scale
  /** Null shows the empty state. */
  total: number | null
  caption: string
  series: Point[]
  breakdown: Point[]
}

export function SeriesCard({ metric, scale, total, caption, series, breakdown }: Props): ReactNode {
  const { t } = useTranslation()
  const figures = [...series, ...breakdown].map(({ label, value }) => ({
    label,
    value: formatOptionalValue(scale, value)
  }))
  return (
    <ReportCard
      metric={metric}
      headline={total === null ? null : scale.formatValue(total)}
      caption={caption}
      figures={figures}>
      <ColumnChart title={t(`reports.${metric}.title`)} points={series} scale={scale} />
      <BarList title={t(`reports.${metric}.breakdown`)} points={breakdown} scale={scale} />
    </ReportCard>
  )
}
