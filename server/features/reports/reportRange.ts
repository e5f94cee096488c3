import type { ReportPeriod } from '@oriel/contract/reports/schemas'
import { addDays, toInstant } from '@oriel/contract/time'
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { Temporal } from 'temporal-polyfill'

/** Instants. `end` is exclusive. */
export type Interval = { start: string; end: string }
/** Inclusive tower dates, and the interval that they cover. */
export type DateRange = Interval & { startDate: string; endDate: string }
export type ReportRange = DateRange & { buckets: DateRange[]; timeZone: string }

type BucketUnit = 'days' | 'weeks' | 'months'

const BUCKETS_BY_PERIOD: Record<ReportPeriod, { unit: BucketUnit; count: number }> = {
  week: { unit: 'days', count: 7 },
  month: { unit: 'days', count: 30 },
  quarter: { unit: 'weeks', count: 13 },
  year: { unit: 'months', count: 12 }
}

function getBucketStart(date: Temporal.PlainDate, unit: BucketUnit): Temporal.PlainDate {
  if (unit === 'months') return date.with({ day: 1 })
  return unit === 'weeks' ? date.subtract({ days: date.dayOfWeek - 1 }) : date
}

export function createDateRange(startDate: string, endDate: string, timeZone: string): DateRange {
  const start = toInstant(startDate, '00:00', timeZone)
  return { startDate, endDate, start, end: toInstant(addDays(endDate, 1), '00:00', timeZone) }
}

/** Buckets are calendar days, ISO weeks or calendar months. The last one ends with `today`. */
export function getReportRange(period: ReportPeriod, today: string, timeZone: string): ReportRange {
  const { unit, count } = BUCKETS_BY_PERIOD[period]
  const first = getBucketStart(Temporal.PlainDate.from(today), unit).subtract({ [unit]: count - 1 })
  const getStartDate = (index: number): string => first.add({ [unit]: index }).toString()
  const buckets = Array.from({ length: count }, (_, index) => {
    const endDate = index === count - 1 ? today : addDays(getStartDate(index + 1), -1)
    return createDateRange(getStartDate(index), endDate, timeZone)
  })
  return { ...createDateRange(first.toString(), today, timeZone), buckets, timeZone }
}

export function isWithinInterval(column: SQLWrapper, { start, end }: Interval): SQL {
  return sql`(${column} >= ${start} and ${column} < ${end})`
}

/** The zero-based index of the bucket that contains the instant in `column`. */
export function selectBucketIndex(
  column: SQLWrapper,
  { buckets }: ReportRange
): SQL.Aliased<number> {
  const starts = sql.param(buckets.map(({ start }) => start))
  return sql<number>`width_bucket(${column}, ${starts}::timestamptz[]) - 1`.as('bucket_index')
}
