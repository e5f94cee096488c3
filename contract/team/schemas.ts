import { z } from 'zod'

import { currentUserSchema } from '../auth/schemas'
import { defineErrors } from '../errors'
import { emailSchema, idSchema, localeSchema, requiredTextSchema, textSchema } from '../fields'
import { accessRuleSchema } from '../management/schemas'
import { type AccessRole, deskSchema, USER_ROLES } from '../roles'

export const USER_CREATOR_ROLES: readonly AccessRole[] = ['admin', 'reception', 'management']
export const USER_EDITOR_ROLES: readonly AccessRole[] = ['admin', 'management']

export const teamErrors = defineErrors({
  email_taken: [409, 'Someone with this e-mail address is already registered'],
  email_unavailable: [409, 'This e-mail address cannot be added; contact reception'],
  email_locked: [409, 'Only management can change the e-mail address after the first sign-in'],
  last_admin: [409, 'A company needs an admin; make someone else an admin first'],
  last_manager: [409, 'The tower needs a manager; add another one first'],
  user_deactivated: [409, 'This person has left'],
  user_active: [409, 'Only the details of someone who has left can be erased']
})

export const userSchema = currentUserSchema.extend({
  /** Null once erased. */
  email: z.string().nullable(),
  deactivatedAt: z.string().nullable(),
  erasedAt: z.string().nullable()
})
export type User = z.infer<typeof userSchema>

export const userDetailSchema = userSchema.extend({
  /** True for the only admin of a company and for the only manager. */
  isLastInRole: z.boolean(),
  accessExceptions: z.array(accessRuleSchema)
})
export type UserDetail = z.infer<typeof userDetailSchema>

export const USER_GROUPS = ['tenants', 'staff', 'former'] as const
export type UserGroup = (typeof USER_GROUPS)[number]

export const userFilterSchema = z.object({
  /** A part of a name or an e-mail address. */
  search: textSchema(100).optional(),
  /** Without it, every active user. Only management sees former users. */
  group: z.enum(USER_GROUPS).optional(),
  role: z.enum(USER_ROLES).optional(),
  companyId: idSchema.optional()
})
export type UserFilter = z.infer<typeof userFilterSchema>

export const userIdentitySchema = z.object({ name: requiredTextSchema(80), email: emailSchema })

const userFieldsSchema = userIdentitySchema.extend({
  role: z.enum(USER_ROLES),
  staffDesk: deskSchema.nullable()
})

export const userChangesSchema = userFieldsSchema.partial()
export type UserChanges = z.output<typeof userChangesSchema>

export const newUserSchema = userFieldsSchema.extend({
  id: idSchema.optional(),
  role: z.enum(USER_ROLES).default('member'),
  staffDesk: deskSchema.nullable().default(null),
  /** Defaults to a tenant admin's own company. */
  companyId: idSchema.nullable().default(null),
  /** The language of the welcome mail and the app. Defaults to the caller's. */
  locale: localeSchema.optional()
})
export type NewUser = z.output<typeof newUserSchema>

/** The names of the features' user data hooks that a leaver's summary counts. */
export const HOLDING_KINDS = ['bookings', 'visits', 'requests', 'memberships'] as const
export type HoldingKind = (typeof HOLDING_KINDS)[number]

export const holdingsSchema = z.record(z.enum(HOLDING_KINDS), z.int())
export type Holdings = z.infer<typeof holdingsSchema>

export const deactivationInputSchema = z.object({
  /** The colleague who takes over the open items. Null cancels them. */
  successorId: idSchema.nullable().default(null)
})
