import { z } from 'zod'

import { defineErrors } from '../errors'

export const CURRENCY = 'EUR'

export const PAYMENT_METHODS = ['card', 'transfer'] as const
export const PAYMENT_STATUSES = [
  'pending',
  'authorized',
  'captured',
  'declined',
  'cancelled'
] as const
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number]

/** `pending` waits for a card. `authorized` is with the bank and can no longer be cancelled. */
export const LIVE_PAYMENT_STATUSES: PaymentStatus[] = ['pending', 'authorized']

/** Captured money always counts, and no report reopens an attempt, so their order is irrelevant. */
export const CARD_PAYMENT_TRANSITIONS: Record<PaymentStatus, PaymentStatus[]> = {
  pending: ['authorized', 'captured', 'declined', 'cancelled'],
  authorized: ['captured', 'declined', 'cancelled'],
  declined: ['captured'],
  cancelled: ['captured'],
  captured: []
}

export const paymentErrors = defineErrors({
  payment_in_progress: [409, 'A payment is already being processed'],
  nothing_to_pay: [409, 'There is nothing left to pay'],
  card_payments_unavailable: [409, 'Card payments are not set up'],
  payment_provider_unavailable: [503, 'The payment provider cannot be reached'],
  payment_not_cancellable: [409, 'This payment can no longer be cancelled'],
  webhook_signature_invalid: [401, 'The webhook signature is not valid'],
  payment_mismatch: [400, 'The amount or currency differs from the payment']
})

export const paymentSchema = z.object({
  id: z.string(),
  invoiceId: z.string().nullable(),
  membershipChargeId: z.string().nullable(),
  method: z.enum(PAYMENT_METHODS),
  providerPaymentId: z.string().nullable(),
  /** The provider's payment id, or the text that management entered for a transfer. */
  reference: z.string(),
  status: z.enum(PAYMENT_STATUSES),
  amountCents: z.int(),
  currency: z.literal(CURRENCY),
  /** The part that was not owed and has not been paid back yet. */
  refundDueCents: z.int(),
  refundedCents: z.int(),
  description: z.string(),
  /** Who paid by card, or who recorded the transfer. */
  createdBy: z.string(),
  /** The company for an invoice, and the member for a personal charge. */
  debtorName: z.string(),
  cardLast4: z.string().nullable(),
  /** The provider's card page. Only the payer gets it, and only while the payment is pending. */
  checkoutUrl: z.string().nullable(),
  at: z.string()
})
export type Payment = z.infer<typeof paymentSchema>

export function isLivePayment({ status }: Pick<Payment, 'status'>): boolean {
  return LIVE_PAYMENT_STATUSES.includes(status)
}
