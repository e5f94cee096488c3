import { z } from 'zod'

import { defineErrors } from '../errors'
import {
  dateSchema,
  emailSchema,
  idSchema,
  requiredTextSchema,
  textSchema,
  timeSchema
} from '../fields'

/** `expired` is never stored: `getVisitStatus` derives it from the date. */
export const STORED_VISIT_STATUSES = ['expected', 'arrived', 'cancelled'] as const
export const VISIT_STATUSES = [...STORED_VISIT_STATUSES, 'expired'] as const
export type VisitStatus = (typeof VISIT_STATUSES)[number]

export const MAX_GROUP_SIZE = 20

export const visitErrors = defineErrors({
  pass_unknown: [404, 'Not an Oriel pass'],
  pass_not_valid_now: [409, 'Pass not valid now'],
  pass_revoked: [409, 'Pass revoked'],
  pass_already_arrived: [409, 'Already arrived'],
  visit_not_cancellable: [409, 'Only an expected visit can be cancelled'],
  visit_not_arrived: [409, 'The visitor has not arrived']
})

export const visitSchema = z.object({
  id: z.string(),
  /** Shared by the visits of one invitation with several guests. */
  groupId: z.string().nullable(),
  hostId: z.string(),
  hostName: z.string(),
  /** The levels on which the host's company has a unit. */
  hostLevels: z.array(z.int()),
  companyId: z.string(),
  companyName: z.string(),
  createdBy: z.string(),
  createdByName: z.string(),
  visitorName: z.string(),
  visitorCompany: z.string(),
  visitorEmail: z.string().nullable(),
  plate: z.string().nullable(),
  date: z.string(),
  windowStart: z.string(),
  windowEnd: z.string(),
  passToken: z.string(),
  passCode: z.string(),
  passUrl: z.string(),
  status: z.enum(VISIT_STATUSES),
  isWalkIn: z.boolean(),
  createdAt: z.string(),
  arrivedAt: z.string().nullable(),
  checkedOutAt: z.string().nullable(),
  cancelledAt: z.string().nullable(),
  /** Once set, the visitor's name, company, e-mail address and plate are empty. */
  erasedAt: z.string().nullable()
})
export type Visit = z.infer<typeof visitSchema>

/** A form sends an empty string for an optional field, which is stored as null. */
function optionalTextSchema(schema: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable())
}

const visitorSchema = z.object({
  visitorName: requiredTextSchema(80),
  visitorCompany: textSchema(80).default(''),
  visitorEmail: optionalTextSchema(emailSchema).default(null),
  plate: optionalTextSchema(textSchema(16).toUpperCase()).default(null)
})
export type Visitor = z.output<typeof visitorSchema>

const invitationSchema = z.object({
  id: idSchema.optional(),
  /** Defaults to the caller. */
  hostId: idSchema.optional(),
  date: dateSchema,
  windowStart: timeSchema,
  windowEnd: timeSchema
})

export const visitInputSchema = invitationSchema.extend(visitorSchema.shape)
export type VisitInput = z.output<typeof visitInputSchema>

/** `id` becomes the id of the first visitor's visit. */
export const visitGroupInputSchema = invitationSchema.extend({
  visitors: z.array(visitorSchema).min(1).max(MAX_GROUP_SIZE)
})
export type VisitGroupInput = z.output<typeof visitGroupInputSchema>

export const walkInInputSchema = visitorSchema
  .omit({ visitorEmail: true })
  .extend({ id: idSchema.optional(), hostId: idSchema })
export type WalkInInput = z.output<typeof walkInInputSchema>

export const visitFilterSchema = z.object({
  /** `all` and `past` are newest first. `day` and `due` hold the visits on `date`. */
  view: z.enum(['all', 'upcoming', 'past', 'day', 'due', 'on_site']).optional(),
  /** The day that `view` is relative to, today by default. Without `view`, selects that day. */
  date: dateSchema.optional(),
  /** Selects the visits that this user hosts or created. */
  userId: idSchema.optional(),
  groupId: idSchema.optional(),
  /** Matches the visitor's name, company or plate, or the host's name or company. */
  search: textSchema(100).optional()
})
export type VisitFilter = z.infer<typeof visitFilterSchema>
export type VisitView = NonNullable<VisitFilter['view']>

export const visitCountsSchema = z.object({
  dayCount: z.int(),
  dueCount: z.int(),
  onSiteCount: z.int()
})
export type VisitCounts = z.infer<typeof visitCountsSchema>
