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
