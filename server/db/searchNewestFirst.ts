import { and, gte, type SQL, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Database } from './connection'
import type { Keyset } from './pagination'

const RECENT_ROW_COUNT = 5000
const MAX_RARE_MATCH_COUNT = 2000
// The index builds a bitmap of each prefix's rows. One that exceeds `work_mem` keeps only page
// numbers, and every row on those pages is rechecked. This limit covers a table of 4 GB.
const SEARCH_WORK_MEM = '32MB'

type Search = {
  searchFilter: SQL | undefined
  /** The first key of `keyset`, which must be descending. It needs an index. */
  sortColumn: PgColumn
  keyset: Keyset
}

/** Returns the sort keys of up to `MAX_RARE_MATCH_COUNT + 1` matches, from the search index. */
function listMatchKeys(
  database: Database,
  { searchFilter, sortColumn }: Search
): Promise<string[]> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select set_config('work_mem', ${SEARCH_WORK_MEM}, true)`)
    // A materialized query is planned without the outer limit, so it uses the search index.
    const { rows } = await transaction.execute<{ key: string }>(sql`
      with matches as materialized (
        select ${sortColumn} as key from ${sortColumn.table} where ${searchFilter}
      )
      select key::text from matches limit ${MAX_RARE_MATCH_COUNT + 1}`)
    return rows.map(({ key }) => key)
  })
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
  search: Search,
  selectPage: (filter: SQL | undefined) => Promise<Row[]>
): Promise<Row[]> {
  const { searchFilter, sortColumn, keyset } = search
  const { table } = sortColumn
  // `is true` rules out the search index, which would read the matches of the whole table.
  const rowFilter = sql`(${searchFilter}) is true`
  const oldestRecentKey = sql`(
    select min(key) from (
      select ${sortColumn} as key from ${table} where ${keyset.filter ?? sql`true`}
      order by key desc limit ${RECENT_ROW_COUNT}
    ) recent_keys
  )`
  const recentRows = await selectPage(and(rowFilter, gte(sortColumn, oldestRecentKey)))
  if (recentRows.length === keyset.limit) return recentRows

  const keys = await listMatchKeys(database, search)
  if (keys.length === 0) return []
  if (keys.length > MAX_RARE_MATCH_COUNT) return selectPage(searchFilter)
  // Keys need not be unique, so the rows are rechecked.
  return selectPage(sql`${sortColumn} = any(${sql.param(keys)}) and ${rowFilter}`)
}
