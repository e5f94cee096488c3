import { z } from 'zod'

export const LOCALES = ['en', 'de'] as const
export const localeSchema = z.enum(LOCALES)
export type Locale = z.infer<typeof localeSchema>

/** The BCP 47 tag by which each language formats dates and numbers. */
export const INTL_LOCALES: Record<Locale, string> = { en: 'en-GB', de: 'de-DE' }

// PostgreSQL rejects NUL in text, and UTF-8 encoding replaces an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u

/** Trimmed user text of at most `maxLength` characters. May be empty. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid_characters')
}

export function requiredTextSchema(maxLength: number): z.ZodString {
  return textSchema(maxLength).min(1)
}

function hasSupportedYear(isoValue: string): boolean {
  return isoValue >= '1970' && isoValue < '2200'
}

export const idSchema = z.uuid().toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .regex(z.regexes.email, 'invalid_email')

/** An instant. Normalized to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, { error: 'invalid', abort: true })
  .overwrite((value) => new Date(value).toISOString())

/** A calendar date in tower time, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date().refine(hasSupportedYear, 'invalid')

/** A wall-clock time in tower time, `HH:MM`. */
export const timeSchema = z.iso.time({ precision: -1 })
