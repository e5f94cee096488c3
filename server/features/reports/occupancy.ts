import type { Report } from '@oriel/contract/reports/schemas'
import { and, count, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { getSingleRow } from '../../db/queries'
import { units } from '../../db/schema/office'

function sumArea(filter: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${units.areaM2}) filter (where ${filter}), 0)`.mapWith(Number)
}

export async function getOccupancy(
  { database }: Context,
  today: string
): Promise<Report['occupancy']> {
  const isCurrent = isNull(units.archivedAt)
  const isLeased = isNotNull(units.companyId)
  const isExpiring = lte(units.leaseEnd, sql`${today}::date + interval '12 months'`)
  const figures = {
    unitCount: count(),
    leasedUnitCount: count(units.companyId),
    areaM2: sumArea(),
    leasedAreaM2: sumArea(isLeased),
    expiringAreaM2: sumArea(and(isLeased, isExpiring))
  }
  return {
    total: getSingleRow(await database.select(figures).from(units).where(isCurrent)),
    byLevel: await database
      .select({ ...figures, level: units.level })
      .from(units)
      .where(isCurrent)
      .groupBy(units.level)
      .orderBy(units.level)
  }
}
