import { ApiError, commonErrors } from '@oriel/contract/errors'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { z } from 'zod'

/** The page size with which a download reads its rows. */
export const EXPORT_BATCH_SIZE = 500

type CursorValue = string | number

/** A non-null sort column and the schema of its values. Together the keys must be unique. */
type SortKey = [column: SQLWrapper, schema: z.ZodType<CursorValue>]

export type Keyset = {
  /** Selects the rows after the cursor. */
  filter: SQL | undefined
  orderBy: SQL[]
  /** One more than the page size, to detect a next page. */
  limit: number
  toPage: <Row>(rows: Row[], getKeyValues: (row: Row) => (CursorValue | null)[]) => Page<Row>
}

function decodeCursor(cursor: string, keys: SortKey[]): CursorValue[] {
  try {
    const json: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString())
    const values = z.array(z.unknown()).parse(json)
    return keys.map(([, schema], index) => schema.parse(values[index]))
  } catch {
    throw new ApiError(commonErrors.invalid_input, { fields: { cursor: 'invalid' } })
  }
}

export function createKeyset(query: PageQuery, direction: 'asc' | 'desc', keys: SortKey[]): Keyset {
  const columns = keys.map(([column]) => column)
  const comparison = direction === 'asc' ? sql`>` : sql`<`
  return {
    filter: query.cursor
      ? sql`${columns} ${comparison} ${decodeCursor(query.cursor, keys)}`
      : undefined,
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    limit: query.limit + 1,
    toPage(rows, getKeyValues) {
      const items = rows.slice(0, query.limit)
      const lastItem = rows.length > query.limit ? items.at(-1) : undefined
      const nextCursor = lastItem
        ? Buffer.from(JSON.stringify(getKeyValues(lastItem))).toString('base64url')
        : null
      return { items, nextCursor }
    }
  }
}

/** Yields each page's items. Each is a separate query, so a slow reader holds no connection. */
export async function* generateBatches<Item>(
  loadPage: (query: PageQuery) => Promise<Page<Item>>
): AsyncGenerator<Item[]> {
  let cursor: string | undefined
  do {
    const { items, nextCursor } = await loadPage({ cursor, limit: EXPORT_BATCH_SIZE })
    yield items
    cursor = nextCursor ?? undefined
  } while (cursor)
}

/** For a list that is bounded by the size of the building. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null }
}
