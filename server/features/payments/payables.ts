import { eq, type SQL } from 'drizzle-orm'

import { payments } from '../../db/schema/payments'

export type PaymentRow = typeof payments.$inferSelect

/** The column of `payments` that refers to each kind of payable. */
export const PAYABLE_FIELDS = {
  invoice: 'invoiceId',
  membership_charge: 'membershipChargeId'
} as const

export type PayableKind = keyof typeof PAYABLE_FIELDS
export type PayableReference = { kind: PayableKind; id: string }

export function getPayableFilter({ kind, id }: PayableReference): SQL {
  return eq(payments[PAYABLE_FIELDS[kind]], id)
}

export function getPayableReference(payment: PaymentRow): PayableReference {
  const { invoiceId, membershipChargeId } = payment
  if (invoiceId) return { kind: 'invoice', id: invoiceId }
  if (membershipChargeId) return { kind: 'membership_charge', id: membershipChargeId }
  throw new Error(`payment ${payment.id} has neither invoiceId nor membershipChargeId`)
}
