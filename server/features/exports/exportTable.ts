import type { ExportRange } from '@oriel/contract/exports/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'

import type { CsvCell } from '../../lib/csv'
import type { Viewer } from '../../lib/viewer'

export const EXPORT_BATCH_SIZE = 500

export type ExportScope = ExportRange & { viewer: Viewer; timeZone: string; today: string }
export type ExportTable = { header: string[]; batches: AsyncIterable<CsvCell[][]> }

/**
 * `columns` maps each heading to its cell's accessor. Each batch is a separate query, so a slow
 * download holds no database connection.
 */
export function createExportTable<Row>(
  loadPage: (query: PageQuery) => Promise<Page<Row>>,
  columns: Record<string, (row: Row) => CsvCell>
): ExportTable {
  async function* generateBatches(): AsyncGenerator<CsvCell[][]> {
    const accessors = Object.values(columns)
    let cursor: string | undefined
    do {
      const { items, nextCursor } = await loadPage({ cursor, limit: EXPORT_BATCH_SIZE })
      yield items.map((row) => accessors.map((getCell) => getCell(row)))
      cursor = nextCursor ?? undefined
    } while (cursor)
  }
  return { header: Object.keys(columns), batches: generateBatches() }
}
