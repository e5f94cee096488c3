import type { IncomingHttpHeaders } from 'node:http'

import type { Locale } from '@oriel/contract/fields'
import type { PaymentStatus } from '@oriel/contract/payments/schemas'

export type CheckoutRequest = {
  providerPaymentId: string
  amountCents: number
  currency: string
  description: string
  locale: Locale
  returnUrl: string
  lifetimeSeconds: number
}

/** A payment as the provider reports it. */
export type ProviderPayment = {
  providerPaymentId: string
  status: PaymentStatus
  amountCents: number
  currency: string
  cardLast4: string | null
}

/** The provider did not answer, or its answer was an error. The request's outcome is unknown. */
export class PaymentProviderError extends Error {}

export type PaymentProvider = {
  /** The id is stored before the provider hears of it, so no payment exists without a row. */
  generatePaymentId: () => string
  /** Returns the address of the provider's card page. */
  createCheckout: (request: CheckoutRequest) => Promise<string>
  /** Resolves to undefined if the provider has no such payment. */
  findPayment: (providerPaymentId: string) => Promise<ProviderPayment | undefined>
  /** Resolves to the payment's state afterwards, which is unchanged if it was too late to cancel. */
  cancelPayment: (providerPaymentId: string) => Promise<ProviderPayment | undefined>
  isWebhookAuthentic: (body: Buffer, headers: IncomingHttpHeaders) => boolean
  /** Returns undefined for an event that is not about a payment. */
  parseWebhook: (body: Buffer) => ProviderPayment | undefined
}
