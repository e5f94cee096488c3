import { stringify } from 'csv-stringify/sync'

import type { FileResponse } from './http/handlers'

export type CsvCell = string | number | null

/** Text that starts like a formula is prefixed, so that a spreadsheet shows it as text. */
export function createCsvFile(fileName: string, header: string[], rows: CsvCell[][]): FileResponse {
  const content = stringify([header, ...rows], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows'
  })
  return { fileName, contentType: 'text/csv; charset=utf-8', content }
}
