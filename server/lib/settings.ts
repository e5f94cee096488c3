import { z } from 'zod'

import { passkeySettings } from '../features/passkeys/settings'
import { listSettingSchema } from './listSetting'
import { paymentSettings } from './payments/settings'
import { apnsSettings, fcmSettings } from './push/settings'
import { StartupError } from './startup'

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  AUTH_SECRET: z.string().min(32, 'must be at least 32 random characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  /** Origins of a browser app that is not served by this server. */
  APP_ORIGINS: listSettingSchema,
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES: listSettingSchema,
  USER_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...apnsSettings,
  ...fcmSettings,
  ...passkeySettings,
  ...paymentSettings
})

export type Settings = z.output<typeof settingsSchema>

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmpty = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const result = settingsSchema.safeParse(nonEmpty)
  if (result.success) return result.data
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0])
    return `  ${name}: ${name in nonEmpty ? issue.message : 'is not set'}`
  })
  throw new StartupError(['Oriel cannot start. Fix these settings:', ...problems].join('\n'))
}
