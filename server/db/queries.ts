import { ApiError, commonErrors } from '@oriel/contract/errors'
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'

import type { Database } from './connection'

/** Returns the first row, or throws `not_found`. */
export function getRowOrNotFound<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined) throw new ApiError(commonErrors.not_found)
  return row
}

/** Returns the row of a statement that always yields one, such as an insert or an aggregate. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined) throw new Error('expected 1 row, received 0')
  return row
}

/** Serializes transactions that use the same `key`, across server processes. */
export async function acquireTransactionLock(transaction: Database, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`)
}

/**
 * Call first in a create transaction. Returns true if `userId` already created the row `id`, and
 * throws `id_conflict` if another user did.
 */
export async function isCreateRetry(
  transaction: Database,
  table: PgTable & { id: PgColumn; createdBy: PgColumn },
  { id, userId }: { id: string; userId: string }
): Promise<boolean> {
  await acquireTransactionLock(transaction, `create:${id}`)
  const [existing] = await transaction
    .select({ createdBy: table.createdBy })
    .from(table)
    .where(eq(table.id, id))
  if (existing && existing.createdBy !== userId) throw new ApiError(commonErrors.id_conflict)
  return existing !== undefined
}

/**
 * Matches `search` as a literal substring, ignoring case and accents. It can use a trigram index on
 * `normalize_search_text(column)`.
 */
export function containsText(column: SQLWrapper, search: string): SQL {
  // Escaped after normalization, which maps some characters to LIKE's wildcards.
  const literal = sql`regexp_replace(normalize_search_text(${search}), '([%_!])', '!\\1', 'g')`
  return sql`normalize_search_text(${column}) like '%' || ${literal} || '%' escape '!'`
}

/** Like `inArray`, with one bound parameter for any number of `ids`. */
export function isAnyId(column: SQLWrapper, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`
}
