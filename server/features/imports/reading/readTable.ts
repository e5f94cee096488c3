import { ApiError } from '@oriel/contract/errors'
import {
  IMPORT_MAX_ROWS,
  type ImportColumn,
  importErrors,
  type ImportKind
} from '@oriel/contract/imports/schemas'

import { mapInBatches } from '../batches'
import { type Cell, getCellText, isFilled, normalizeCell, type Sheet, type SheetRow } from './cells'
import { countMatchedColumns, findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './headers'
import { readCsv } from './readCsv'
import { readWorkbook } from './readWorkbook'

export type Table = { sheetName: string | null; columns: ImportColumn[]; rows: SheetRow[] }

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04')
const MAX_EXCERPT_LENGTH = 60
/** Enough to tell that a file exceeds the row limit, wherever its header is. */
const MAX_READ_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + IMPORT_MAX_ROWS + 1

/** Returns the start of the cell's text, for display. */
export function getCellExcerpt(cell: Cell | undefined): string {
  const text = getCellText(cell)
  if (text.length <= MAX_EXCERPT_LENGTH) return text
  return `${text.slice(0, MAX_EXCERPT_LENGTH).replace(/\p{Surrogate}$/u, '')}…`
}

async function readSheets(kind: ImportKind, content: Buffer): Promise<Sheet[]> {
  const isWorkbook = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
  const sheets = isWorkbook
    ? await readWorkbook(content, MAX_READ_ROW_COUNT)
    : [{ name: '', rows: await readCsv(kind, content, MAX_READ_ROW_COUNT) }]
  return sheets.filter(({ rows }) => rows.length > 0)
}

/** Returns the sheet whose header has the most known titles. */
function selectSheet(kind: ImportKind, sheets: Sheet[]): Sheet & { header: SheetRow } {
  const candidates = sheets.flatMap((sheet) => {
    const header = findHeaderRow(kind, sheet.rows)
    return header ? { ...sheet, header, matchCount: countMatchedColumns(kind, header.cells) } : []
  })
  const [best, runnerUp] = candidates.sort((a, b) => b.matchCount - a.matchCount)
  if (!best) throw new ApiError(importErrors.import_header_missing)
  if (runnerUp?.matchCount === best.matchCount) {
    const details = { firstSheet: best.name, secondSheet: runnerUp.name }
    throw new ApiError(importErrors.import_sheet_ambiguous, { details })
  }
  return best
}

/** Reads a CSV or .xlsx file. Throws an `importErrors` entry that names why it cannot be read. */
export async function readTable(kind: ImportKind, content: Buffer): Promise<Table> {
  const sheets = await readSheets(kind, content)
  if (sheets.length === 0) throw new ApiError(importErrors.import_no_rows)
  const { name, header, rows: sheetRows } = selectSheet(kind, sheets)
  const bodyRows = sheetRows.filter(({ rowNumber }) => rowNumber > header.rowNumber)
  if (bodyRows.length > IMPORT_MAX_ROWS) throw new ApiError(importErrors.import_too_many_rows)

  const titles = header.cells.map(normalizeCell)
  const isRepeatedHeader = (cells: Cell[]): boolean =>
    titles.every((title, index) => title === cells[index])
  const normalizedRows = await mapInBatches(bodyRows, ({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.map(normalizeCell)
  }))
  const rows = normalizedRows.filter(
    ({ cells }) => cells.some(isFilled) && !isRepeatedHeader(cells)
  )
  if (rows.length === 0) throw new ApiError(importErrors.import_no_rows)

  const columns = titles.map((title, index) => ({
    title: getCellExcerpt(title),
    sample: getCellExcerpt(rows.find(({ cells }) => isFilled(cells[index]))?.cells[index])
  }))
  return {
    sheetName: sheets.length > 1 ? getCellExcerpt(normalizeCell(name)) : null,
    columns,
    rows
  }
}
