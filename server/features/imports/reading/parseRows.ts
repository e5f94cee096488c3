import { detectDecimalSeparator } from '@oriel/contract/decimals'
import {
  AREA_FIELDS,
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
  type ImportKind,
  type ImportRow,
  type ReadOptions
} from '@oriel/contract/imports/schemas'

import { mapInBatches } from '../batches'
import { CELL_PARSERS, type Formats, removeAreaUnit } from './cellParsers'
import { type Cell, getCellText, getMatchKey, isFilled, type SheetRow } from './cells'
import { detectDateOrder } from './dates'
import { getCellExcerpt } from './readTable'

export type TableLayout = ReadOptions & { kind: ImportKind; columns: ImportColumn[] }

export type ParsedRow = Pick<ImportRow, 'id' | 'values' | 'problems'>

/** The field that no two rows may share. */
const KEY_FIELDS = { companies: 'unitNumber', people: 'email' } as const

function getCell(row: SheetRow, mapping: ColumnMapping, field: ImportField): Cell | undefined {
  const columnIndex = mapping[field]
  return columnIndex === undefined ? undefined : row.cells[columnIndex]
}

/** Returns the format that the unambiguous text cells have, or null if they have none or several. */
async function inferFormat<Format>(
  cells: (Cell | undefined)[],
  detectFormat: (text: string) => Format | undefined
): Promise<Format | null> {
  const textCells = cells.filter((cell) => typeof cell === 'string' && isFilled(cell))
  const formats = await mapInBatches(textCells, (cell) => detectFormat(getCellText(cell)))
  const [format, otherFormat] = new Set(formats.filter(Boolean))
  return format && !otherFormat ? format : null
}

async function resolveFormats(options: ReadOptions, rows: SheetRow[]): Promise<Formats> {
  const listCells = (field: ImportField): (Cell | undefined)[] =>
    rows.map((row) => getCell(row, options.mapping, field))
  return {
    decimalSeparator:
      options.decimalSeparator ??
      (await inferFormat(AREA_FIELDS.flatMap(listCells), (text) =>
        detectDecimalSeparator(removeAreaUnit(text))
      )),
    dateOrder:
      options.dateOrder ??
      (await inferFormat([...listCells('leaseStart'), ...listCells('leaseEnd')], detectDateOrder))
  }
}

function parseCells({ kind, mapping }: TableLayout, formats: Formats, row: SheetRow): ParsedRow {
  const parsedRow: ParsedRow = { id: row.rowNumber, values: {}, problems: [] }
  for (const field of IMPORT_FIELDS[kind]) {
    const cell = getCell(row, mapping, field)
    if (!isFilled(cell)) continue
    const result = CELL_PARSERS[field](cell, formats)
    if ('value' in result) Object.assign(parsedRow.values, { [field]: result.value })
    else parsedRow.problems.push({ field, code: result.error, cellText: getCellExcerpt(cell) })
  }
  return parsedRow
}

/** Parses each row's cells, and reports the problems that need no stored data to be found. */
export async function parseRows(layout: TableLayout, rows: SheetRow[]): Promise<ParsedRow[]> {
  const formats = await resolveFormats(layout, rows)
  const columnCount = layout.columns.length
  const hasTrailingDelimiters = rows.every(({ cells }) => cells.length > columnCount)
  const maxCellCount = hasTrailingDelimiters ? columnCount + 1 : columnCount
  const keyField = KEY_FIELDS[layout.kind]
  const rowNumbersByKey = new Map<string, number>()

  return mapInBatches(rows, (row) => {
    // An unquoted delimiter inside a value shifts every later cell of its row.
    if (row.cells.length > maxCellCount || isFilled(row.cells[columnCount])) {
      const cellText = getCellExcerpt(row.cells.map(getCellText).join(' | '))
      return { id: row.rowNumber, values: {}, problems: [{ code: 'extra_cells', cellText }] }
    }
    const parsedRow = parseCells(layout, formats, row)
    const key = getMatchKey(parsedRow.values[keyField] ?? '')
    const otherRowNumber = rowNumbersByKey.get(key)
    if (otherRowNumber)
      parsedRow.problems.push({ field: keyField, code: 'duplicate_row', otherRowNumber })
    else if (key) rowNumbersByKey.set(key, row.rowNumber)
    return parsedRow
  })
}
