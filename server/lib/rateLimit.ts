import { ApiError, commonErrors } from '@oriel/contract/errors'
import { addMinutes } from '@oriel/contract/time'
import { and, eq, gt, gte, lte, sql } from 'drizzle-orm'

import type { Context } from '../context'
import { getSingleRow } from '../db/queries'
import { rateLimitCounters as counters } from '../db/schema/auth'

/** A fixed-window limit. Its counters are rows, so it holds across server processes. */
export type RateLimit = { name: string; maxCount: number; windowMinutes: number }

function getCounterKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${subject}`
}

/** Counts one use by `subject`, and throws `rate_limited` if that exceeds the limit. */
export async function consumeRateLimit(
  { database, clock }: Context,
  limit: RateLimit,
  subject: string
): Promise<void> {
  const now = clock.now()
  const hasWindowEnded = lte(counters.resetsAt, now)
  const rows = await database
    .insert(counters)
    .values({
      key: getCounterKey(limit, subject),
      count: 1,
      resetsAt: addMinutes(now, limit.windowMinutes)
    })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        count: sql`case when ${hasWindowEnded} then 1 else ${counters.count} + 1 end`,
        resetsAt: sql`case when ${hasWindowEnded} then excluded.resets_at else ${counters.resetsAt} end`
      }
    })
    .returning({ count: counters.count })
  if (getSingleRow(rows).count > limit.maxCount) throw new ApiError(commonErrors.rate_limited)
}

/** Throws `rate_limited` if `subject` has reached the limit. Counts nothing. */
export async function assertBelowRateLimit(
  { database, clock }: Context,
  limit: RateLimit,
  subject: string
): Promise<void> {
  const isExhausted = and(
    eq(counters.key, getCounterKey(limit, subject)),
    gte(counters.count, limit.maxCount),
    gt(counters.resetsAt, clock.now())
  )
  if ((await database.$count(counters, isExhausted)) > 0) {
    throw new ApiError(commonErrors.rate_limited)
  }
}

export async function resetRateLimit(
  { database }: Context,
  limit: RateLimit,
  subject: string
): Promise<void> {
  await database.delete(counters).where(eq(counters.key, getCounterKey(limit, subject)))
}
