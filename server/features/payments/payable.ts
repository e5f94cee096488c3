import type { Context } from '../../context'

export type PayablePayment = {
  id: string
  status: 'pending' | 'authorized' | 'captured' | 'declined' | 'cancelled'
  amountCents: number
}

/** A kind of row that can be paid by card. Both functions run in the payment's transaction. */
export type Payable = {
  /** Locks the row `id` and returns the cents that are still owed on it. */
  lockBalanceCents: (context: Context, id: string) => Promise<number>
  /** Applies a payment's new status to the row `id`. */
  applyPayment: (context: Context, id: string, payment: PayablePayment) => Promise<void>
}
