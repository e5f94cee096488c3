import { idSchema, textSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import type { PeopleFilter, Person } from '@oriel/contract/people/routes'
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { containsText } from '../../db/queries'
import { companies, users } from '../../db/schema/people'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'

function getPeopleAccessFilter(viewer: Viewer): SQL | undefined {
  return viewer.role === 'staff' ? undefined : eq(users.companyId, getViewerCompanyId(viewer))
}

export async function listPeople(
  { database }: Context,
  viewer: Viewer,
  query: PageQuery & PeopleFilter
): Promise<Page<Person>> {
  const keyset = createKeyset(query, 'asc', [
    [users.name, textSchema(200)],
    [users.id, idSchema]
  ])
  const rows = await database
    .select({
      id: users.id,
      name: users.name,
      staffDesk: users.staffDesk,
      companyId: users.companyId,
      companyName: companies.name
    })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(
      and(
        getPeopleAccessFilter(viewer),
        isNull(users.deactivatedAt),
        query.search ? containsText(users.name, query.search) : undefined,
        query.group && (query.group === 'staff' ? isNotNull : isNull)(users.staffDesk),
        query.desk && eq(users.staffDesk, query.desk),
        query.companyId ? eq(users.companyId, query.companyId) : undefined,
        keyset.filter
      )
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.name, row.id])
}

/** Returns the ids of the active users that match `filter`, a condition on `users`. */
export async function listActiveUserIds(
  { database }: Context,
  filter: SQL | undefined
): Promise<string[]> {
  const rows = await database
    .select({ id: users.id })
    .from(users)
    .where(and(filter, isNull(users.deactivatedAt)))
  return rows.map(({ id }) => id)
}
