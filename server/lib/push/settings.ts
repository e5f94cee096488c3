import { createPrivateKey } from 'node:crypto'

import { z } from 'zod'

function getKeyType(pem: string): string | undefined {
  try {
    return createPrivateKey(pem).asymmetricKeyType
  } catch {
    return undefined
  }
}

/** A PEM private key. Line breaks may be written as `\n`, as in a service account's JSON file. */
function privateKeySchema(keyType: 'ec' | 'rsa'): z.ZodString {
  return z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine(
      (pem) => getKeyType(pem) === keyType,
      `must be an ${keyType.toUpperCase()} private key in PEM format`
    )
}

const httpUrlSchema = z.url({ protocol: /^https?$/ })

export const apnsSettings = {
  APNS_PRIVATE_KEY: privateKeySchema('ec').optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  /** The app's bundle identifier. */
  APNS_TOPIC: z.string().optional(),
  APNS_URL: httpUrlSchema.default('https://api.push.apple.com')
}

export const fcmSettings = {
  FCM_PRIVATE_KEY: privateKeySchema('rsa').optional(),
  FCM_CLIENT_EMAIL: z.string().optional(),
  FCM_PROJECT_ID: z.string().optional(),
  FCM_URL: httpUrlSchema.default('https://fcm.googleapis.com'),
  FCM_TOKEN_URL: httpUrlSchema.default('https://oauth2.googleapis.com/token')
}
