import type { Report, ReportPeriod } from '@oriel/contract/reports/schemas'

import type { Formatter } from '../Formatter'

/** A null `value` means that there is no data, which differs from 0. */
export type Point = { label: string; value: number | null; axisLabel?: string }

const DAY_AND_MONTH: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' }
const AXIS_DATE_FORMATS: Record<ReportPeriod, Intl.DateTimeFormatOptions> = {
  week: { weekday: 'short' },
  month: DAY_AND_MONTH,
  quarter: DAY_AND_MONTH,
  year: { month: 'short' }
}

function formatBucket(
  formatter: Formatter,
  period: ReportPeriod,
  { startDate, endDate }: Report['buckets'][number]
): string {
  if (period === 'year')
    return formatter.formatDateParts(startDate, { month: 'long', year: 'numeric' })
  if (startDate === endDate)
    return formatter.formatDateParts(startDate, { weekday: 'short', ...DAY_AND_MONTH })
  return [startDate, endDate]
    .map((date) => formatter.formatDateParts(date, DAY_AND_MONTH))
    .join(' – ')
}

/** Labels `values`, which has one item per bucket of the report. */
export function toBucketPoints(
  formatter: Formatter,
  { period, buckets }: Report,
  values: (number | null)[]
): Point[] {
  return buckets.map((bucket, index) => ({
    label: formatBucket(formatter, period, bucket),
    axisLabel: formatter.formatDateParts(bucket.startDate, AXIS_DATE_FORMATS[period]),
    value: values[index] ?? null
  }))
}

export function getMaxValue(points: Point[]): number {
  return Math.max(0, ...points.map(({ value }) => value ?? 0))
}
