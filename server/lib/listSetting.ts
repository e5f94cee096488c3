import { z } from 'zod'

/** A comma-separated setting. */
export const listSettingSchema = z
  .string()
  .default('')
  .transform((value) => value.split(',').flatMap((item) => item.trim() || []))
