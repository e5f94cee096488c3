import type { ExportRange } from '@oriel/contract/exports/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'

import { generateBatches } from '../../db/pagination'
import type { CsvCell } from '../../lib/csv'
import type { Viewer } from '../../lib/viewer'

export type ExportScope = ExportRange & { viewer: Viewer; timeZone: string; today: string }
export type ExportTable = { header: string[]; batches: AsyncIterable<CsvCell[][]> }

/** `columns` maps each heading to its cell's accessor. */
export function createExportTable<Row>(
  loadPage: (query: PageQuery) => Promise<Page<Row>>,
  columns: Record<string, (row: Row) => CsvCell>
): ExportTable {
  async function* generateCells(): AsyncGenerator<CsvCell[][]> {
    const accessors = Object.values(columns)
    for await (const rows of generateBatches(loadPage)) {
      yield rows.map((row) => accessors.map((getCell) => getCell(row)))
    }
  }
  return { header: Object.keys(columns), batches: generateCells() }
}
