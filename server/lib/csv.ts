import { Readable } from 'node:stream'

import { type Options, stringify } from 'csv-stringify/sync'

import type { FileResponse } from './http/handlers'

export type CsvCell = string | number | null

const CONTENT_TYPE = 'text/csv; charset=utf-8'

// A spreadsheet that splits at semicolons or tabs ignores the quotes of a comma-separated file, so
// a cell can also start after one of these characters or a line break inside a text.
const CELL_START = String.raw`(?<=^|[;\t\r\n])`
const FORMULA_START = String.raw`(?=[ "]*[=+\-@＝＋－＠])`
const ESCAPE_POSITION = new RegExp(`${CELL_START}${FORMULA_START}`, 'g')
const ESCAPE_CHARACTER = new RegExp(`${CELL_START}'${FORMULA_START}`, 'g')

/** Inserts an apostrophe wherever a spreadsheet could read `text` as a formula. */
function escapeFormulas(text: string): string {
  return text.replace(ESCAPE_POSITION, "'")
}

/** Removes the apostrophes that an export inserted into `text`. */
export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPE_CHARACTER, '')
}

const OPTIONS: Options = {
  cast: { string: escapeFormulas },
  quoted_string: true,
  record_delimiter: 'windows'
}

export function createCsvFile(fileName: string, header: string[], rows: CsvCell[][]): FileResponse {
  const content = stringify([header, ...rows], { ...OPTIONS, bom: true })
  return { fileName, contentType: CONTENT_TYPE, content }
}

/** Reads from `batches` only as fast as the client downloads, and stops if it disconnects. */
export function streamCsvFile(
  fileName: string,
  header: string[],
  batches: AsyncIterable<CsvCell[][]>
): FileResponse {
  async function* generateChunks(): AsyncGenerator<string> {
    yield stringify([header], { ...OPTIONS, bom: true })
    for await (const rows of batches) yield stringify(rows, OPTIONS)
  }
  const content = Readable.from(generateChunks(), { objectMode: false })
  return { fileName, contentType: CONTENT_TYPE, content }
}
