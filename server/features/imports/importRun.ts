import type { AuditChanges, AuditEntity } from '@oriel/contract/audit/schemas'
import { sql } from 'drizzle-orm'

import type { Context } from '../../context'

/** One attempt to apply an import. */
export type ImportRun = {
  importId: string
  actorId: string
  /** Call after each batch, with the number of records in it. */
  reportProgress: (recordCount: number) => Promise<void>
}

type AuditedWrite = { id: string; isNew: boolean; changes: AuditChanges }

/** Records one audit entry per element of `writes`, in one statement. */
export async function recordAuditEntries<Write extends AuditedWrite>(
  { database, clock }: Context,
  { actorId }: ImportRun,
  entity: AuditEntity,
  writes: Write[],
  getLabel: (write: Write) => string
): Promise<void> {
  const entries = writes.map((write) => ({
    id: write.id,
    action: write.isNew ? 'created' : 'updated',
    label: getLabel(write),
    changes: write.changes
  }))
  await database.execute(sql`
    insert into audit_entries (actor_id, entity, at, entity_id, action, label, changes)
    select ${actorId}, ${entity}, ${clock.now()}, entry.*
    from jsonb_to_recordset(${JSON.stringify(entries)})
      as entry(id uuid, action text, label text, changes jsonb)`)
}
