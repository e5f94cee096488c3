import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Point } from '@/lib/reports/points'
import { formatOptionalValue, type Scale } from '@/lib/reports/scales'

import { BarList } from './BarList'
import { ColumnChart } from './ColumnChart'
import type { FigureGroup } from './FiguresSheet'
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
  const breakdownTitle = t(`reports.${metric}.breakdown`)
  const seriesTitle = t(metric === 'arrears' ? 'reports.arrears.series' : 'reports.overTime')

  function toFigureGroup(title: string, points: Point[]): FigureGroup {
    const figures = points.map(({ label, value }) => ({
      label,
      value: formatOptionalValue(scale, value)
    }))
    return { title, figures }
  }

  return (
    <ReportCard
      metric={metric}
      headline={total === null ? null : scale.formatValue(total)}
      caption={caption}
      figureGroups={[toFigureGroup(breakdownTitle, breakdown), toFigureGroup(seriesTitle, series)]}>
      <ColumnChart title={t(`reports.${metric}.title`)} points={series} scale={scale} />
      <BarList title={breakdownTitle} points={breakdown} scale={scale} />
    </ReportCard>
  )
}
