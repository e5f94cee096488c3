import type { Headcount } from '@oriel/contract/office/schemas'
import { and, count, isNotNull, isNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { isAnyId } from '../../db/queries'
import { users } from '../../db/schema/people'
import type { Topic } from '../../lib/realtime/topics'

type Tenancy = { companyId: string | null }

function getCompanyIds(units: Tenancy[]): string[] {
  return units.flatMap(({ companyId }) => companyId ?? [])
}

/** The audience of an event about `units`: all staff, and the companies that lease them. */
export function getUnitTopics(units: Tenancy[]): Topic[] {
  return ['staff', ...getCompanyIds(units).map((companyId): Topic => `company:${companyId}`)]
}

export function listHeadcounts({ database }: Context): Promise<Headcount[]> {
  return database
    .select({ companyId: sql<string>`${users.companyId}`, userCount: count() })
    .from(users)
    .where(and(isNotNull(users.companyId), isNull(users.deactivatedAt)))
    .groupBy(users.companyId)
}

/** Returns one group per company that leases any of `units`, with its active users. */
export async function groupUnitsByTenant<Row extends Tenancy>(
  { database }: Context,
  units: Row[]
): Promise<{ userIds: string[]; units: Row[] }[]> {
  const tenants = await database
    .select({ companyId: users.companyId, userIds: sql<string[]>`json_agg(${users.id})` })
    .from(users)
    .where(and(isAnyId(users.companyId, getCompanyIds(units)), isNull(users.deactivatedAt)))
    .groupBy(users.companyId)
  return tenants.map(({ companyId, userIds }) => ({
    userIds,
    units: units.filter((unit) => unit.companyId === companyId)
  }))
}
