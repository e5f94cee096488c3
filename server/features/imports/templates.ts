import type { Locale } from '@oriel/contract/fields'
import { IMPORT_FIELDS, type ImportKind } from '@oriel/contract/imports/schemas'
import { stringify } from 'csv-stringify/sync'

import type { FileResponse } from '../../lib/http/handlers'
import { COLUMN_TITLES } from './texts'

/** Excel splits a CSV file at the list separator of the computer's region. */
const DELIMITERS: Record<Locale, string> = { en: ',', de: ';' }

export async function createTemplate(kind: ImportKind, locale: Locale): Promise<FileResponse> {
  const titles = IMPORT_FIELDS[kind]
    .filter((field) => field !== 'firstName' && field !== 'lastName')
    .map((field) => COLUMN_TITLES[field][locale])
  const delimiter = DELIMITERS[locale]
  return {
    fileName: `${kind}.csv`,
    contentType: 'text/csv; charset=utf-8',
    content: stringify([titles], { bom: true, delimiter, record_delimiter: 'windows' })
  }
}
