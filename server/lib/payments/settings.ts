import { z } from 'zod'

export const paymentSettings = {
  HYPERSWITCH_URL: z.url({ protocol: /^https?$/ }).optional(),
  HYPERSWITCH_API_KEY: z.string().optional(),
  /** The business profile's `payment_response_hash_key`, which signs webhooks. */
  HYPERSWITCH_WEBHOOK_SECRET: z.string().optional(),
  /** Required by Hyperswitch only if the merchant account has several business profiles. */
  HYPERSWITCH_PROFILE_ID: z.string().default('')
}
