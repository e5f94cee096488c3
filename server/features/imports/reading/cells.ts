import { unescapeFormulas } from '../../../lib/csv'

/** A CSV cell is always text. A workbook also has numbers and dates, which need no parsing. */
export type Cell = string | number | { date: string }

/** `rowNumber` is one-based and counts empty rows, as a spreadsheet does. */
export type SheetRow = { rowNumber: number; cells: Cell[] }

export type Sheet = { name: string; rows: SheetRow[] }

/** `error` is a field error code. */
export type ParseResult<Value> = { value: Value } | { error: string }

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu
// Some exports write `="0012"`, so that a spreadsheet does not convert the text to a number.
const TEXT_FORMULA = /^="(.*)"$/
const EMPTY_PLACEHOLDER = /^([-–—]+|[nN]\/[aA]|k\. ?A\.|NULL)$/

const REPLACEMENT_CHARACTER = '\ufffd'

export function normalizeCell(cell: Cell): Cell {
  if (typeof cell !== 'string') return cell
  const text = unescapeFormulas(cell)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNSTORABLE_CHARACTERS, REPLACEMENT_CHARACTER)
    .replace(/\r\n?/g, '\n')
    .replace(TEXT_FORMULA, '$1')
    .normalize()
    .trim()
  return EMPTY_PLACEHOLDER.test(text) ? '' : text
}

/** Returns the cell as one line with single spaces. */
export function getCellText(cell: Cell = ''): string {
  return typeof cell === 'object' ? cell.date : String(cell).replace(/\s+/g, ' ')
}

export function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell !== ''
}

/** Names and unit numbers match if their keys are equal. */
export function getMatchKey(text: string): string {
  return getCellText(text).normalize().replaceAll('’', "'").toLowerCase()
}
