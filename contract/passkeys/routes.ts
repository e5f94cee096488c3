import { z } from 'zod'

import { sessionGrantSchema, signInOptionsSchema } from '../auth/schemas'
import { idParamsSchema } from '../fields'
import { pageSchema } from '../pagination'
import { ALL_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  assertionSchema,
  attestationSchema,
  challengeTokenSchema,
  creationOptionsSchema,
  passkeySchema,
  requestOptionsSchema
} from './schemas'

export const passkeyRoutes = defineRoutes({
  createSignInChallenge: {
    method: 'POST',
    path: '/auth/passkey/challenge',
    summary: 'Create the WebAuthn options for signing in with a passkey',
    access: 'public',
    response: z.object({ challengeToken: z.string(), options: requestOptionsSchema })
  },
  verifyPasskey: {
    method: 'POST',
    path: '/auth/passkey/verify',
    summary: "Exchange a passkey's assertion for tokens",
    access: 'public',
    body: signInOptionsSchema.extend({
      challengeToken: challengeTokenSchema,
      credential: assertionSchema
    }),
    response: sessionGrantSchema
  },
  createRegistrationChallenge: {
    method: 'POST',
    path: '/passkeys/challenge',
    summary: 'Create the WebAuthn options for adding a passkey',
    access: ALL_ROLES,
    response: z.object({ challengeToken: z.string(), options: creationOptionsSchema })
  },
  registerPasskey: {
    method: 'POST',
    path: '/passkeys',
    summary: 'Add a passkey',
    access: ALL_ROLES,
    body: z.object({ challengeToken: challengeTokenSchema, credential: attestationSchema }),
    response: passkeySchema
  },
  listPasskeys: {
    method: 'GET',
    path: '/passkeys',
    summary: "List the signed-in user's passkeys",
    access: ALL_ROLES,
    response: pageSchema(passkeySchema)
  },
  deletePasskey: {
    method: 'DELETE',
    path: '/passkeys/:id',
    summary: 'Remove a passkey',
    access: ALL_ROLES,
    params: idParamsSchema
  },
  getPasskeyOffer: {
    method: 'GET',
    path: '/passkeys/offer',
    summary: 'Read whether to offer the user a passkey',
    access: ALL_ROLES,
    response: z.object({ isDue: z.boolean() })
  },
  dismissPasskeyOffer: {
    method: 'POST',
    path: '/passkeys/offer/dismiss',
    summary: 'Stop offering the user a passkey',
    access: ALL_ROLES
  },
  getAppleAssociation: {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: "List the iOS apps that may use this domain's passkeys",
    access: 'public',
    response: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) })
  },
  getAndroidAssociation: {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: "List the Android apps that may use this domain's passkeys",
    access: 'public',
    response: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.literal('android_app'),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string())
        })
      })
    )
  }
})
