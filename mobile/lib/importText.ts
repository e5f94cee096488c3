import type {
  ImportColumn,
  ImportField,
  ImportPreview,
  RefusalCause
} from '@oriel/contract/imports/schemas'
import type { TFunction } from 'i18next'

import type { Formatter } from './Formatter'
import { translateFieldError } from './i18n'
import { joinDetails } from './text'

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'

/** Returns the spreadsheet's name for a zero-based column index: `A`, `Z`, `AA`. */
export function getColumnLetters(index: number): string {
  const prefix =
    index < LETTERS.length ? '' : getColumnLetters(Math.floor(index / LETTERS.length) - 1)
  return prefix + LETTERS.charAt(index % LETTERS.length)
}

export function formatColumn({ title }: ImportColumn, index: number): string {
  return joinDetails(getColumnLetters(index), title)
}

export function formatCause(t: TFunction, { field, code }: RefusalCause): string {
  const message = translateFieldError(t, code)
  return field ? `${t(`imports.fields.${field}`)}: ${message}` : message
}

/** `12 new · 3 changed`. Empty if no row is added or changed. */
export function formatWriteCounts(
  t: TFunction,
  { added, changed }: ImportPreview['counts']
): string {
  return joinDetails(
    added > 0 && t('imports.counts.added', { total: added }),
    changed > 0 && t('imports.counts.changed', { total: changed })
  )
}

export function formatFieldValue(
  t: TFunction,
  formatter: Formatter,
  field: ImportField,
  value: unknown
): string {
  if (value === null || value === '') {
    if (field === 'companyName') return t('imports.values.vacant')
    return t(field === 'leaseEnd' ? 'imports.values.openEnded' : 'imports.values.empty')
  }
  switch (field) {
    case 'areaM2':
    case 'coveredVerandaM2':
    case 'openVerandaM2':
      return formatter.formatArea(Number(value))
    case 'leaseStart':
    case 'leaseEnd':
      return formatter.formatFullDate(String(value))
    case 'role':
      return t(value === 'admin' ? 'common.roles.admin' : 'common.roles.member')
    case 'locale':
      return t(value === 'de' ? 'common.languages.de' : 'common.languages.en')
    default:
      return String(value)
  }
}
