import { and, gte, type SQL, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Database } from './connection'
import type { Keyset } from './pagination'

const RECENT_ROW_COUNT = 5000
const MAX_RARE_MATCH_COUNT = 2000

type Search = {
  searchFilter: SQL | undefined
  /** The first key of `keyset`, which must be descending. It needs an index. */
  sortColumn: PgColumn
  keyset: Keyset
}

/**
 * Returns one page of a text search over a whole table. `selectPage` applies the keyset, the access
 * rule and the filter that it is given.
 *
 * PostgreSQL estimates up to 2% of a table for a prefix that it has no statistics on, and then reads
 * every row in sort order to find a rare term. So the plan is chosen here, by actual match counts.
 */
export async function searchNewestFirst<Row>(
  database: Database,
  { searchFilter, sortColumn, keyset }: Search,
  selectPage: (filter: SQL | undefined) => Promise<Row[]>
): Promise<Row[]> {
  const { table } = sortColumn
  const oldestRecentKey = sql`(
    select min(key) from (
      select ${sortColumn} as key from ${table} where ${keyset.filter ?? sql`true`}
      order by key desc limit ${RECENT_ROW_COUNT}
    ) recent_keys
  )`
  const recentRows = await selectPage(and(searchFilter, gte(sortColumn, oldestRecentKey)))
  if (recentRows.length === keyset.limit) return recentRows

  // A materialized query is planned without the outer limit, so it uses the search index.
  const { rows } = await database.execute<{ key: string }>(sql`
    with matches as materialized (
      select ${sortColumn} as key from ${table} where ${searchFilter}
    )
    select key::text from matches limit ${MAX_RARE_MATCH_COUNT + 1}`)
  if (rows.length > MAX_RARE_MATCH_COUNT) return selectPage(searchFilter)
  const keys = sql.param(rows.map(({ key }) => key))
  // Keys need not be unique. `is true` rechecks the rows without a second scan of the search index.
  return selectPage(sql`${sortColumn} = any(${keys}) and (${searchFilter}) is true`)
}
