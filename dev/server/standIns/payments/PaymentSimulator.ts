import { createHmac, randomUUID } from 'node:crypto'

import { z } from 'zod'

export const WEBHOOK_SECRET = 'stand-in-webhook-secret'

export const TEST_CARDS = {
  success: '4242 4242 4242 4242',
  decline: '4000 0000 0000 0002',
  hang: '4000 0000 0000 0259'
}

/** The fields of Hyperswitch's `PaymentsCreateRequest` that Oriel may send. */
export const createRequestSchema = z.strictObject({
  payment_id: z.string().length(30),
  amount: z.int().min(0),
  currency: z.string().length(3),
  description: z.string(),
  capture_method: z.literal('automatic'),
  payment_link: z.literal(true),
  return_url: z.url(),
  session_expiry: z.int().min(0),
  profile_id: z.string().optional()
})

const EVENT_TYPES = {
  processing: 'payment_processing',
  succeeded: 'payment_succeeded',
  failed: 'payment_failed',
  cancelled: 'payment_cancelled'
}

const MERCHANT_ID = 'merchant_stand_in'
const WEBHOOK_TIMEOUT_MS = 20_000

type ReportedStatus = keyof typeof EVENT_TYPES

export type PaymentIntent = z.infer<typeof createRequestSchema> & {
  status: 'requires_payment_method' | ReportedStatus
  locale: string
  linkId: string
  cardLast4?: string
}

export type Webhook = { body: string; signature: string }

export function signWebhook(event: object): Webhook {
  const body = JSON.stringify(event)
  return { body, signature: createHmac('sha512', WEBHOOK_SECRET).update(body).digest('hex') }
}

/** The state of a Hyperswitch merchant account, in memory. */
export class PaymentSimulator {
  readonly intents = new Map<string, PaymentIntent>()
  /** Every webhook so far, newest first, whether or not it was delivered. */
  readonly webhooks: Webhook[] = []
  /** Set to false to drop webhooks, or to deliver them with `deliverWebhook`. */
  deliversWebhooks = true

  constructor(
    private readonly origin: string,
    private readonly webhookUrl: string
  ) {}

  /** Returns Hyperswitch's `PaymentsResponse`. */
  toResponse(intent: PaymentIntent): object {
    const { payment_id, status, amount, currency, description, linkId, cardLast4 } = intent
    return {
      payment_id,
      merchant_id: MERCHANT_ID,
      status,
      amount,
      net_amount: amount,
      amount_capturable: 0,
      amount_received: status === 'succeeded' ? amount : null,
      currency,
      description,
      payment_method: 'card',
      payment_method_data: cardLast4 ? { card: { last4: cardLast4 } } : null,
      attempt_count: 1,
      payment_link: { link: `${this.origin}/payment_link/${linkId}`, payment_link_id: linkId }
    }
  }

  /** Returns the receiver's HTTP status. */
  async deliverWebhook({ body, signature }: Webhook): Promise<number> {
    const response = await fetch(this.webhookUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-webhook-signature-512': signature },
      body,
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS)
    })
    await response.arrayBuffer()
    return response.status
  }

  async setStatus(paymentId: string, status: ReportedStatus): Promise<Webhook> {
    const intent = this.intents.get(paymentId)
    if (!intent) throw new Error(`no payment intent with payment_id ${paymentId}`)
    intent.status = status
    const webhook = signWebhook({
      merchant_id: MERCHANT_ID,
      event_id: `evt_${randomUUID()}`,
      event_type: EVENT_TYPES[status],
      content: { type: 'payment_details', object: this.toResponse(intent) },
      timestamp: new Date().toISOString()
    })
    this.webhooks.unshift(webhook)
    if (this.deliversWebhooks) {
      await this.deliverWebhook(webhook).catch((error: Error) =>
        console.warn(`Payment stand-in: webhook not delivered: ${error.message}`)
      )
    }
    return webhook
  }

  /** Returns false if `cardNumber` is not a test card. */
  async submitCard(intent: PaymentIntent, cardNumber: string): Promise<boolean> {
    const digits = cardNumber.replace(/\D/g, '')
    const card = Object.values(TEST_CARDS).find((number) => number.replaceAll(' ', '') === digits)
    if (!card) return false
    intent.cardLast4 = digits.slice(-4)
    await this.setStatus(intent.payment_id, 'processing')
    if (card === TEST_CARDS.success) await this.setStatus(intent.payment_id, 'succeeded')
    if (card === TEST_CARDS.decline) await this.setStatus(intent.payment_id, 'failed')
    return true
  }
}
