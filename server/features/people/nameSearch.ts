import type { SQL, SQLWrapper } from 'drizzle-orm'

import type { Context } from '../../context'
import { containsText, isAnyId } from '../../db/queries'
import { companies, type users } from '../../db/schema/people'

const MAX_RESOLVED_ID_COUNT = 500

/** Returns the ids of the companies with `search` in their name. */
export async function searchCompanyIds({ database }: Context, search: string): Promise<string[]> {
  const rows = await database
    .select({ id: companies.id })
    .from(companies)
    .where(containsText(companies.name, search))
  return rows.map(({ id }) => id)
}

/**
 * Matches the rows whose `foreignKey` refers to a row of `table` with `search` in its name. The
 * query must join `table`.
 *
 * PostgreSQL uses no index for an `or` across joined tables, so a rare name is resolved to its ids.
 * A frequent name fills a page early in the list's own order, and stays a condition on the join.
 */
export async function buildNameFilter(
  { database }: Context,
  foreignKey: SQLWrapper,
  table: typeof users | typeof companies,
  search: string
): Promise<SQL> {
  const nameFilter = containsText(table.name, search)
  const rows = await database
    .select({ id: table.id })
    .from(table)
    .where(nameFilter)
    .limit(MAX_RESOLVED_ID_COUNT + 1)
  const ids = rows.map(({ id }) => id)
  return ids.length > MAX_RESOLVED_ID_COUNT ? nameFilter : isAnyId(foreignKey, ids)
}
