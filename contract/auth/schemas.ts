import { z } from 'zod'

import { defineErrors } from '../errors'
import { emailSchema, localeSchema, textSchema } from '../fields'
import { deskSchema, USER_ROLES } from '../roles'

export const CODE_LENGTH = 6
export const CODE_LIFETIME_MINUTES = 10
export const CODE_MAX_ATTEMPTS = 5
export const DEVICE_NAME_MAX_LENGTH = 80

export const authErrors = defineErrors({
  not_registered: [403, 'Not registered with a tenant company; contact reception'],
  code_invalid: [400, 'That code is not right'],
  code_expired: [400, 'That code has expired; ask for a new one'],
  code_attempts_exceeded: [429, 'Too many wrong codes; ask for a new one'],
  code_delivery_failed: [503, 'The code could not be sent; try again'],
  session_expired: [401, 'Your session has expired; sign in again']
})

export const currentUserSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  role: z.enum(USER_ROLES),
  staffDesk: deskSchema.nullable(),
  companyId: z.string().nullable(),
  companyName: z.string().nullable(),
  locale: localeSchema
})
export type CurrentUser = z.infer<typeof currentUserSchema>

/** With `cookie`, the refresh token is set as an HttpOnly cookie and omitted from the body. */
export const tokenTransportSchema = z.enum(['body', 'cookie']).default('body')
export type TokenTransport = z.output<typeof tokenTransportSchema>

export const codeRequestSchema = z.object({ email: emailSchema })

export const codeConfirmationSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalid_code')
})

/** The fields that every way of signing in takes. */
export const signInOptionsSchema = z.object({
  tokenTransport: tokenTransportSchema,
  /** The phone's model, for the list of signed-in devices. */
  deviceName: textSchema(DEVICE_NAME_MAX_LENGTH).optional()
})

export const codeVerificationSchema = z.object({
  ...codeRequestSchema.shape,
  ...codeConfirmationSchema.shape,
  ...signInOptionsSchema.shape
})

export const sessionGrantSchema = z.object({
  accessToken: z.string(),
  /** Lifetime of `accessToken` in seconds. */
  expiresIn: z.int(),
  refreshToken: z.string().optional(),
  user: currentUserSchema,
  serverTime: z.string()
})
export type SessionGrant = z.infer<typeof sessionGrantSchema>

/** A session, as its user sees it. */
export const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  type: z.enum(['phone', 'computer']),
  lastActiveAt: z.string(),
  isCurrent: z.boolean()
})
export type Device = z.infer<typeof deviceSchema>
