import { z } from 'zod'

import { idSchema, textSchema } from '../fields'

export const AUDIT_ENTITIES = [
  'tower',
  'company',
  'unit',
  'parking',
  'access_rule',
  'user',
  'planned_change',
  'notice',
  'request',
  'room',
  'room_closure',
  'booking',
  'visit',
  'charge',
  'invoice',
  'payment',
  'amenity',
  'plan',
  'membership',
  'import',
  'export'
] as const
export type AuditEntity = (typeof AUDIT_ENTITIES)[number]

export const AUDIT_ACTIONS = [
  'created',
  'updated',
  'status_changed',
  'cancelled',
  'archived',
  'restored',
  'deleted',
  'erased',
  'issued',
  'credited'
] as const
export type AuditAction = (typeof AUDIT_ACTIONS)[number]

/** Field name to its value before and after. */
export type AuditChanges = Record<string, { from: unknown; to: unknown }>

/** Fields that are stored as a user id. The API returns the user's current name instead. */
export const AUDIT_USER_FIELDS = ['assigneeId', 'createdBy', 'hostId'] as const

export const auditFilterSchema = z.object({
  /** Words that must each occur in the label or in the actor's name. */
  search: textSchema(100).optional(),
  entity: z.enum(AUDIT_ENTITIES).optional(),
  entityId: idSchema.optional(),
  actorId: idSchema.optional()
})
export type AuditFilter = z.infer<typeof auditFilterSchema>

export const auditEntrySchema = z.object({
  id: z.int(),
  /** Null for a change made by a job or by the payment provider. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  entity: z.enum(AUDIT_ENTITIES),
  entityId: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  label: z.string(),
  changes: z.record(z.string(), z.object({ from: z.unknown().optional(), to: z.unknown() })),
  at: z.string()
})
export type AuditEntry = z.infer<typeof auditEntrySchema>
