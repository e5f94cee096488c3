import { AUDIT_ACTIONS, AUDIT_ENTITIES, type AuditChanges } from '@oriel/contract/audit/schemas'
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant } from '../columns'
import { users } from './people'

/** An entry's label, followed by the strings in its changes as a JSON array. */
export function getAuditText({ label, changes }: Record<'label' | 'changes', SQLWrapper>): SQL {
  return sql`(${label} || jsonb_path_query_array(${changes}, 'strict $.** ? (@.type() == "string")')::text)`
}

/** 0007_record_indexes.sql adds the trigram index `audit_entries_search`. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Null for a change made by a job or by the payment provider. */
    actorId: uuid().references(() => users.id),
    entity: text({ enum: AUDIT_ENTITIES }).notNull(),
    entityId: uuid(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    /** The entity's display name at the time, such as a unit number or an invoice number. */
    label: text().notNull(),
    changes: jsonb().$type<AuditChanges>().notNull().default({}),
    at: instant().notNull()
  },
  (table) => [
    index('audit_entries_by_time').on(table.at, table.id),
    index('audit_entries_by_entity').on(table.entity, table.at, table.id),
    index('audit_entries_by_entity_id').on(table.entityId, table.at, table.id),
    index('audit_entries_by_actor').on(table.actorId, table.at, table.id),
    index('audit_entries_text').using('gin', sql`${getAuditText(table)} gin_trgm_ops`)
  ]
)
