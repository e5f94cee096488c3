import type { FieldErrors } from '../validation'
import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportSummary
} from './schemas'

export type ImportStage = 'unmatched' | 'refused' | 'unchanged' | 'ready' | 'applying' | 'applied'

function listRequiredFields(kind: ImportKind, mapping: ColumnMapping): ImportField[] {
  if (kind === 'companies') {
    const describesUnits = 'level' in mapping || 'areaM2' in mapping
    return describesUnits ? ['companyName', 'unitNumber'] : ['companyName']
  }
  const hasNameParts = 'firstName' in mapping && 'lastName' in mapping
  return hasNameParts ? ['email', 'companyName'] : ['name', 'email', 'companyName']
}

/** Returns the fields that need a column before any row can be checked. */
export function listMissingFields(kind: ImportKind, mapping: ColumnMapping): ImportField[] {
  return listRequiredFields(kind, mapping).filter((field) => !(field in mapping))
}

export function validateMapping(
  kind: ImportKind,
  mapping: ColumnMapping,
  columnCount: number
): FieldErrors {
  const columnIndexes = IMPORT_FIELDS[kind].flatMap((field) => mapping[field] ?? [])
  const distinctIndexes = new Set(columnIndexes.filter((index) => index < columnCount))
  return distinctIndexes.size === Object.keys(mapping).length ? {} : { mapping: 'invalid' }
}

/** Maps `field` to `columnIndex`, or to no column. A field that had that column loses it. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | undefined
): ColumnMapping {
  const others = Object.fromEntries(
    Object.entries(mapping).filter(([name, index]) => name !== field && index !== columnIndex)
  )
  return columnIndex === undefined ? others : { ...others, [field]: columnIndex }
}

export function getImportStage({
  kind,
  status,
  mapping,
  preview: { counts }
}: Pick<ImportSummary, 'kind' | 'status' | 'mapping' | 'preview'>): ImportStage {
  if (status !== 'draft') return status
  if (listMissingFields(kind, mapping).length > 0) return 'unmatched'
  if (counts.refused > 0) return 'refused'
  return counts.added + counts.changed > 0 ? 'ready' : 'unchanged'
}
