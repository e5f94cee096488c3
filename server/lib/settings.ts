import { existsSync } from 'node:fs'

import { APP_VERSION_PATTERN } from '@oriel/contract/appVersion'
import { z } from 'zod'

import { passkeySettings } from '../features/passkeys/settings'
import { listSettingSchema } from './listSetting'
import { paymentSettings } from './payments/settings'
import { apnsSettings, fcmSettings } from './push/settings'
import { StartupError } from './startup'

function isStrongSecret(secret: string): boolean {
  return secret.length >= 32 && new Set(secret).size >= 10
}

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  AUTH_SECRET: z
    .string()
    .refine(isStrongSecret, 'must be at least 32 random characters (openssl rand -base64 32)'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  /** Origins of a browser app that is not served by this server. */
  APP_ORIGINS: listSettingSchema,
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES: listSettingSchema,
  USER_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  MIN_APP_VERSION: z
    .string()
    .regex(APP_VERSION_PATTERN, 'must be a version such as 1.2.0')
    .default('1.0.0'),
  APP_UPDATE_URL: z.url().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...apnsSettings,
  ...fcmSettings,
  ...passkeySettings,
  ...paymentSettings
})

export type Settings = z.output<typeof settingsSchema>

export const SETTING_NAMES = Object.keys(settingsSchema.shape)

/** Optional services. Each needs all of its settings that have no default, or none of them. */
const SERVICE_SETTINGS: Record<string, z.ZodType>[] = [apnsSettings, fcmSettings, paymentSettings]

function listMissingServiceSettings(environment: object): string[] {
  return SERVICE_SETTINGS.flatMap((shape) => {
    const requiredNames = Object.entries(shape)
      .filter(([, schema]) => schema.parse(undefined) === undefined)
      .map(([name]) => name)
    const missingNames = requiredNames.filter((name) => !(name in environment))
    return missingNames.length < requiredNames.length ? missingNames : []
  })
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmpty = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const result = settingsSchema.safeParse(nonEmpty)
  const problems = [
    ...(result.error?.issues ?? []).map(
      ({ path: [name = ''], message }) =>
        `  ${String(name)}: ${name in nonEmpty ? message : 'is not set'}`
    ),
    ...listMissingServiceSettings(nonEmpty).map(
      (name) => `  ${name}: is not set, although other settings of its service are`
    )
  ]
  if (result.success && problems.length === 0) return result.data
  throw new StartupError(
    ['Oriel cannot start. Fix these settings (see .env.example):', ...problems].join('\n')
  )
}

/** Reads the environment, completed by the file `.env` in the working directory if there is one. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile()
  return parseSettings(process.env)
}
