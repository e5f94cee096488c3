import { buildRoutePath } from '@oriel/contract/route'
import { visitRoutes } from '@oriel/contract/visits/routes'
import { getVisitStatus } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'
import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import type { Context } from '../../context'
import { getRowOrNotFound, getSingleRow } from '../../db/queries'
import { units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import { visits } from '../../db/schema/visits'
import type { Viewer } from '../../lib/viewer'
import { getTowerDate } from '../tower/tower'
import { getVisitAccessFilter } from './access'

const creators = alias(users, 'creators')

const hostLevels = sql<number[]>`array(
  select distinct ${units.level} from ${units}
  where ${units.companyId} = ${visits.companyId} and ${units.archivedAt} is null
  order by 1
)`

// With a join, PostgreSQL hashes the companies and sorts every match instead of stopping at a page.
export const hostCompanyName = sql<string>`(
  select ${companies.name} from ${companies} where ${companies.id} = ${visits.companyId}
)`

/** Applies no access rule. `filter` may refer to `visits` and to the host in `users`. */
export async function selectVisits(
  context: Context,
  filter: SQL | undefined,
  { orderBy = [], limit }: { orderBy?: SQL[]; limit?: number } = {}
): Promise<Visit[]> {
  const today = await getTowerDate(context)
  const query = context.database
    .select({
      ...getTableColumns(visits),
      hostName: users.name,
      hostLevels,
      companyName: hostCompanyName,
      createdByName: creators.name
    })
    .from(visits)
    .innerJoin(users, eq(users.id, visits.hostId))
    .innerJoin(creators, eq(creators.id, visits.createdBy))
    .where(filter)
    .orderBy(...orderBy)
  const rows = await (limit ? query.limit(limit) : query)
  return rows.map((row) => ({
    ...row,
    status: getVisitStatus(row, today),
    passUrl: context.settings.PUBLIC_URL + buildRoutePath(visitRoutes.getPassPage, { params: row })
  }))
}

export async function getVisit(context: Context, viewer: Viewer, id: string): Promise<Visit> {
  return getRowOrNotFound(
    await selectVisits(context, and(getVisitAccessFilter(viewer), eq(visits.id, id)))
  )
}

export async function findVisitByToken(
  context: Context,
  passToken: string
): Promise<Visit | undefined> {
  const [visit] = await selectVisits(
    context,
    and(eq(visits.passToken, passToken), isNull(visits.erasedAt))
  )
  return visit
}

/** Locks the matching rows until the transaction ends, and returns their state under the lock. */
export async function lockVisits(context: Context, filter: SQL | undefined): Promise<Visit[]> {
  await context.database
    .select({ id: visits.id })
    .from(visits)
    .where(filter)
    .orderBy(visits.id)
    .for('no key update')
  return selectVisits(context, filter)
}

export async function lockVisit(context: Context, viewer: Viewer, id: string): Promise<Visit> {
  return getRowOrNotFound(
    await lockVisits(context, and(getVisitAccessFilter(viewer), eq(visits.id, id)))
  )
}

export async function updateVisit(
  context: Context,
  id: string,
  values: Partial<typeof visits.$inferInsert>
): Promise<Visit> {
  await context.database.update(visits).set(values).where(eq(visits.id, id))
  return getSingleRow(await selectVisits(context, eq(visits.id, id)))
}
