import type { DurationStats, Report } from '@oriel/contract/reports/schemas'
import { REQUEST_TYPES } from '@oriel/contract/requests/schemas'
import { DESKS } from '@oriel/contract/roles'
import { and, count, eq, isNotNull, sql, type SQLWrapper } from 'drizzle-orm'

import type { Context } from '../../context'
import { conversations, messages } from '../../db/schema/chat'
import { serviceRequests } from '../../db/schema/requests'
import { isWithinInterval, type ReportRange, selectBucketIndex } from './reportRange'
import { sumBy } from './sumBy'

type DurationSummary<Group extends string> = {
  total: DurationStats
  byBucket: DurationStats[]
  byGroup: Record<Group, DurationStats>
}

type StatsRow = DurationStats & { bucketIndex: number | null; groupKey: string | null }

/** `samples` selects a bucket index, one of `groups` and a duration in seconds, in this order. */
async function summarizeDurations<Group extends string>(
  { database }: Context,
  range: ReportRange,
  groups: readonly Group[],
  samples: SQLWrapper
): Promise<DurationSummary<Group>> {
  const { rows } = await database.execute<StatsRow>(sql`
    select bucket_index as "bucketIndex", group_key as "groupKey", count(*)::int as count,
      round(percentile_cont(0.5) within group (order by seconds)) as "medianSeconds"
    from ${samples} as samples(bucket_index, group_key, seconds)
    group by grouping sets ((bucket_index), (group_key), ())`)

  function getStats(bucketIndex: number | null, groupKey: Group | null): DurationStats {
    const stats = rows.find((row) => row.bucketIndex === bucketIndex && row.groupKey === groupKey)
    return { count: stats?.count ?? 0, medianSeconds: stats?.medianSeconds ?? null }
  }

  const groupEntries = groups.map((group) => [group, getStats(null, group)])
  return {
    total: getStats(null, null),
    byBucket: range.buckets.map((_, index) => getStats(index, null)),
    byGroup: Object.fromEntries(groupEntries) as Record<Group, DurationStats>
  }
}

export function getReplyTimes(context: Context, range: ReportRange): Promise<Report['replyTimes']> {
  const samples = context.database
    .select({
      bucketIndex: selectBucketIndex(messages.at, range),
      desk: conversations.desk,
      seconds: messages.replySeconds
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(isNotNull(messages.replySeconds), isWithinInterval(messages.at, range)))
  return summarizeDurations(context, range, DESKS, samples)
}

/** A request counts in the bucket in which it was done, whenever it was submitted. */
export function getCompletionTimes(
  context: Context,
  range: ReportRange
): Promise<Report['completionTimes']> {
  const { type, status, createdAt, closedAt } = serviceRequests
  const samples = context.database
    .select({
      bucketIndex: selectBucketIndex(closedAt, range),
      type,
      seconds: sql`date_part('epoch', ${closedAt} - ${createdAt})`
    })
    .from(serviceRequests)
    .where(and(eq(status, 'done'), isWithinInterval(closedAt, range)))
  return summarizeDurations(context, range, REQUEST_TYPES, samples)
}

export async function getRequestVolume(
  { database }: Context,
  range: ReportRange
): Promise<Report['requestVolume']> {
  const bucketIndex = selectBucketIndex(serviceRequests.createdAt, range)
  const rows = await database
    .select({ bucketIndex, type: serviceRequests.type, count: count() })
    .from(serviceRequests)
    .where(isWithinInterval(serviceRequests.createdAt, range))
    .groupBy(bucketIndex, serviceRequests.type)
  const countMatches = (predicate: (row: (typeof rows)[number]) => boolean): number =>
    sumBy(rows.filter(predicate), 'count')
  return {
    total: sumBy(rows, 'count'),
    byBucket: range.buckets.map((_, index) => countMatches((row) => row.bucketIndex === index)),
    byType: REQUEST_TYPES.map((type) => ({ type, count: countMatches((row) => row.type === type) }))
  }
}
