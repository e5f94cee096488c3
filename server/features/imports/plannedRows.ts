import type { AuditChanges } from '@oriel/contract/audit/schemas'
import type { ImportRow, RowProblem } from '@oriel/contract/imports/schemas'

import { getMatchKey } from './reading/cells'
import type { ParsedRow } from './reading/parseRows'

export function hasChanges(changes: AuditChanges): boolean {
  return Object.keys(changes).length > 0
}

export function refuseRow(row: ParsedRow, problems: RowProblem[]): ImportRow {
  return { ...row, outcome: 'refused', changes: {}, problems }
}

/** `changes` are those to stored records. `isNew` is true if the row also creates one. */
export function acceptRow(row: ParsedRow, isNew: boolean, changes: AuditChanges): ImportRow {
  // A change outranks an addition, so that a misspelt company that takes over a unit stands out.
  if (hasChanges(changes)) return { ...row, outcome: 'changed', changes }
  return { ...row, outcome: isNew ? 'added' : 'unchanged', changes }
}

/** An active record hides an archived one with the same key. */
export function indexByMatchKey<Item extends { archivedAt: string | null }>(
  items: Item[],
  getName: (item: Item) => string
): Map<string, Item> {
  const itemsByKey = new Map<string, Item>()
  for (const item of items) {
    const key = getMatchKey(getName(item))
    if (!item.archivedAt || !itemsByKey.has(key)) itemsByKey.set(key, item)
  }
  return itemsByKey
}
