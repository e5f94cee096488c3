import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto'

import type { PaymentStatus } from '@oriel/contract/payments/schemas'
import { z } from 'zod'

import type { Settings } from '../settings'
import { type PaymentProvider, PaymentProviderError, type ProviderPayment } from './paymentProvider'

// Field names follow api-reference/v1/openapi_spec_v1.json of juspay/hyperswitch.

const REQUEST_TIMEOUT_MS = 10_000

/** Every other `IntentStatus` means that money may be under way, and maps to `authorized`. */
const STATUSES: Record<string, PaymentStatus> = {
  requires_payment_method: 'pending',
  requires_confirmation: 'pending',
  requires_customer_action: 'pending',
  succeeded: 'captured',
  failed: 'declined',
  cancelled: 'cancelled',
  cancelled_post_capture: 'cancelled',
  expired: 'cancelled'
}

const cardDataSchema = z.object({ card: z.object({ last4: z.string().regex(/^\d{4}$/) }) })

const paymentResponseSchema = z
  .object({
    payment_id: z.string(),
    status: z.string(),
    amount: z.int(),
    currency: z.string(),
    payment_method_data: cardDataSchema.nullish().catch(null)
  })
  .transform((payment): ProviderPayment => ({
    providerPaymentId: payment.payment_id,
    status: STATUSES[payment.status] ?? 'authorized',
    amountCents: payment.amount,
    currency: payment.currency,
    cardLast4: payment.payment_method_data?.card.last4 ?? null
  }))

const createResponseSchema = z.object({
  payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) })
})

const webhookSchema = z.object({ content: z.object({ type: z.string(), object: z.unknown() }) })

class HyperswitchError extends PaymentProviderError {
  constructor(
    path: string,
    readonly status: number | undefined,
    cause: unknown
  ) {
    super(`Hyperswitch request to ${path} failed with status ${status}`, { cause })
  }
}

function hasErrorStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof HyperswitchError && statuses.some((status) => status === error.status)
}

export function createHyperswitchProvider(settings: Settings): PaymentProvider | undefined {
  const { HYPERSWITCH_API_KEY: apiKey, HYPERSWITCH_WEBHOOK_SECRET: webhookSecret } = settings
  if (!settings.HYPERSWITCH_URL || !apiKey || !webhookSecret) return undefined
  const baseUrl = settings.HYPERSWITCH_URL.replace(/\/$/, '')
  const commonHeaders = { 'api-key': apiKey, 'content-type': 'application/json' }

  async function sendRequest<Result>(
    path: string,
    schema: z.ZodType<Result>,
    { body, headers }: { body?: object; headers?: Record<string, string> } = {}
  ): Promise<Result> {
    let response: Response | undefined
    try {
      response = await fetch(baseUrl + path, {
        method: body ? 'POST' : 'GET',
        headers: { ...commonHeaders, ...headers },
        body: body && JSON.stringify(body),
        // A redirect would forward the API key.
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
      })
      if (!response.ok) throw new Error((await response.text()).slice(0, 500))
      return schema.parse(await response.json())
    } catch (cause) {
      throw new HyperswitchError(path, response?.status, cause)
    }
  }

  async function findPayment(id: string): Promise<ProviderPayment | undefined> {
    try {
      return await sendRequest(`/payments/${id}?force_sync=true`, paymentResponseSchema)
    } catch (error) {
      if (hasErrorStatus(error, [404])) return undefined
      throw error
    }
  }

  return {
    // `payment_id` must have exactly 30 characters.
    generatePaymentId: () => `pay_${randomBytes(13).toString('hex')}`,
    async createCheckout(request) {
      const response = await sendRequest('/payments', createResponseSchema, {
        headers: { 'accept-language': request.locale },
        body: {
          payment_id: request.providerPaymentId,
          amount: request.amountCents,
          currency: request.currency,
          description: request.description,
          capture_method: 'automatic',
          payment_link: true,
          return_url: request.returnUrl,
          session_expiry: request.lifetimeSeconds,
          profile_id: settings.HYPERSWITCH_PROFILE_ID || undefined
        }
      })
      return response.payment_link.link
    },
    findPayment,
    async cancelPayment(id) {
      try {
        return await sendRequest(`/payments/${id}/cancel`, paymentResponseSchema, {
          body: { cancellation_reason: 'abandoned' }
        })
      } catch (error) {
        // 400 means that the payment's status does not allow cancelling.
        if (hasErrorStatus(error, [400, 404])) return findPayment(id)
        throw error
      }
    },
    isWebhookAuthentic(body, headers) {
      const expected = createHmac('sha512', webhookSecret).update(body).digest()
      const received = Buffer.from(String(headers['x-webhook-signature-512']), 'hex')
      return received.length === expected.length && timingSafeEqual(received, expected)
    },
    parseWebhook(body) {
      const { content } = webhookSchema.parse(JSON.parse(body.toString()))
      if (content.type !== 'payment_details') return undefined
      return paymentResponseSchema.parse(content.object)
    }
  }
}
