import type { UnitReportCount, UnitReports } from '@oriel/contract/notices/schemas'
import { count, countDistinct, desc, eq, isNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { noticeReports, notices } from '../../db/schema/notices'
import { units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'

/** Joins `users`. A report counts while its author is an active user of the unit's tenant. */
const isCurrentReporter = sql`
  ${users.id} = ${noticeReports.userId}
  and ${users.companyId} = ${units.companyId}
  and ${users.deactivatedAt} is null`

/** A subquery over the outer notice. */
export const noticeReportCount = sql<number>`(
  select count(*)::int from ${noticeReports}
  join ${units} on ${units.id} = ${noticeReports.unitId}
  join ${users} on ${isCurrentReporter}
  where ${noticeReports.noticeId} = ${notices.id}
)`

export function listReportCounts({ database }: Context): Promise<UnitReportCount[]> {
  return database
    .select({ unitId: units.id, reportCount: countDistinct(users.id) })
    .from(notices)
    .innerJoin(noticeReports, eq(noticeReports.noticeId, notices.id))
    .innerJoin(units, eq(units.id, noticeReports.unitId))
    .innerJoin(users, isCurrentReporter)
    .where(isNull(notices.resolvedAt))
    .groupBy(units.id)
    .orderBy(units.level, units.unitNumber)
}

/** The unit with the most reports comes first. */
export function listReportsByUnit({ database }: Context, noticeId: string): Promise<UnitReports[]> {
  return database
    .select({
      unitId: units.id,
      unitNumber: units.unitNumber,
      companyName: companies.name,
      reportCount: count(),
      workingCount: sql`count(*) filter (where ${noticeReports.isWorking})`.mapWith(Number),
      brokenCount: sql`count(*) filter (where not ${noticeReports.isWorking})`.mapWith(Number)
    })
    .from(noticeReports)
    .innerJoin(units, eq(units.id, noticeReports.unitId))
    .innerJoin(users, isCurrentReporter)
    .innerJoin(companies, eq(companies.id, units.companyId))
    .where(eq(noticeReports.noticeId, noticeId))
    .groupBy(units.id, companies.id)
    .orderBy(desc(count()), units.level, units.unitNumber)
}
