import { isUtf8 } from 'node:buffer'
import { Readable } from 'node:stream'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

import { ApiError } from '@oriel/contract/errors'
import { IMPORT_MAX_COLUMNS, importErrors, type ImportKind } from '@oriel/contract/imports/schemas'
import type { Info } from 'csv-parse'

import { isFilled, type SheetRow } from './cells'
import { countMatchedColumns, HEADER_SEARCH_ROW_COUNT } from './headers'

const DELIMITERS = [',', ';', '\t', '|']
const CHUNK_BYTES = 32 * 1024

const PARSER_OPTIONS = {
  bom: true,
  trim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  skip_empty_lines: true
}

/** Picks the delimiter that yields the most known column titles, then the most split rows. */
async function detectDelimiter(kind: ImportKind, content: Buffer): Promise<string | undefined> {
  const { parse } = await import('csv-parse/sync')
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parse(content.subarray(0, CHUNK_BYTES), {
      ...PARSER_OPTIONS,
      delimiter,
      // The sample can end inside a quoted cell, and titles are matched without punctuation.
      quote: false,
      to: HEADER_SEARCH_ROW_COUNT
    })
    return {
      delimiter,
      matchCount: Math.max(0, ...records.map((cells) => countMatchedColumns(kind, cells))),
      splitRowCount: records.filter((cells) => cells.length > 1).length
    }
  })
  candidates.sort((a, b) => b.matchCount - a.matchCount || b.splitRowCount - a.splitRowCount)
  return candidates[0]?.delimiter
}

async function* generateChunks(content: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES)
    await yieldToEventLoop()
  }
}

/** Returns the non-empty rows, and stops reading after `maxRowCount` of them. */
export async function readCsv(
  kind: ImportKind,
  content: Buffer,
  maxRowCount: number
): Promise<SheetRow[]> {
  if (!isUtf8(content) || content.includes(0)) throw new ApiError(importErrors.import_not_text)
  const { CsvError, parse } = await import('csv-parse')
  const delimiter = await detectDelimiter(kind, content)
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    generateChunks(content)
  ).pipe(parse({ ...PARSER_OPTIONS, delimiter, info: true }))

  const rows: SheetRow[] = []
  try {
    for await (const { record: cells, info } of records) {
      if (cells.length > IMPORT_MAX_COLUMNS)
        throw new ApiError(importErrors.import_too_many_columns)
      if (cells.some(isFilled)) rows.push({ rowNumber: info.records + info.empty_lines, cells })
      if (rows.length === maxRowCount) break
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1
    throw new ApiError(importErrors.import_misplaced_quote, { details: { rowNumber } })
  }
  return rows
}
