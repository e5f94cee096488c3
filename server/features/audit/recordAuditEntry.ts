import { isDeepStrictEqual } from 'node:util'

import type { AuditChanges } from '@oriel/contract/audit/schemas'

import type { Context } from '../../context'
import { auditEntries } from '../../db/schema/audit'

export type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'at'>

/** Call in the transaction of the change. */
export async function recordAuditEntry(
  { database, clock }: Context,
  entry: NewAuditEntry
): Promise<void> {
  await database.insert(auditEntries).values({ ...entry, at: clock.now() })
}

/** Returns the fields of `after` whose value differs from `before`. */
export function getAuditChanges<Row extends object>(
  before: Row,
  after: Partial<Row>
): AuditChanges {
  const changes: AuditChanges = {}
  for (const [field, to] of Object.entries(after)) {
    const from = before[field as keyof Row]
    if (to !== undefined && !isDeepStrictEqual(from, to)) changes[field] = { from, to }
  }
  return changes
}
