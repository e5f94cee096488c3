import { AUDIT_ACTIONS, AUDIT_ENTITIES, type AuditChanges } from '@oriel/contract/audit/schemas'
import { bigint, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant } from '../columns'
import { users } from './people'

export const auditEntries = pgTable('audit_entries', {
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
})
