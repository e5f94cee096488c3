import { z } from 'zod'

import { defineErrors } from '../errors'

export const passkeyErrors = defineErrors({
  passkey_invalid: [400, 'The passkey could not be verified'],
  passkey_unknown: [400, 'This passkey is not registered; sign in with a code'],
  passkey_challenge_expired: [400, 'The passkey request has expired; try again'],
  passkey_code_required: [403, 'Confirm a new sign-in code before adding a passkey']
})

export const passkeySchema = z.object({
  id: z.string(),
  /** The device on which the passkey was added. */
  deviceName: z.string().nullable(),
  /** The password manager that stores it, if it is a known one. */
  providerName: z.string().nullable(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable()
})
export type Passkey = z.infer<typeof passkeySchema>

/** Identifies a challenge. It is opaque to the client, which returns it with the credential. */
export const challengeTokenSchema = z
  .string()
  .max(300)
  .regex(/^[\w.%=-]+$/)

// The rest is the subset of WebAuthn's JSON types that Oriel uses. Extensions and transport hints
// are left out on purpose, because the platforms' support for them differs.
const base64UrlSchema = z
  .string()
  .max(16_384)
  .regex(/^[\w=-]+$/)
const credentialTypeSchema = z.literal('public-key')
const requirementSchema = z.enum(['required', 'preferred', 'discouraged']).optional()

export const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
  timeout: z.int().optional(),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })).optional(),
  authenticatorSelection: z
    .object({
      residentKey: requirementSchema,
      requireResidentKey: z.boolean().optional(),
      userVerification: requirementSchema
    })
    .optional()
})
export type CreationOptions = z.infer<typeof creationOptionsSchema>

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string().optional(),
  timeout: z.int().optional(),
  userVerification: requirementSchema
})
export type RequestOptions = z.infer<typeof requestOptionsSchema>

const credentialSchema = z.object({
  // WebAuthn limits a credential id to 1,023 bytes.
  id: base64UrlSchema.max(1364),
  rawId: base64UrlSchema,
  type: credentialTypeSchema
})

export const attestationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema })
})
export type Attestation = z.infer<typeof attestationSchema>

export const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema
  })
})
export type Assertion = z.infer<typeof assertionSchema>
