import type { InvoiceState } from '@oriel/contract/invoices/schemas'
import { isLivePayment } from '@oriel/contract/payments/schemas'
import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { invoices } from '../../db/schema/invoices'
import { payments } from '../../db/schema/payments'
import type { Payable } from '../payments/payable'
import type { PaymentRow } from '../payments/payables'
import { updatePayment } from '../payments/payments'
import { notifyAdmins, publishInvoiceUpdated } from './announcements'
import { getBalanceCents, type InvoiceRow, lockInvoice } from './invoices'

/** Applies captured money in order of arrival, marks the rest as excess, and returns the sum applied. */
async function allocatePayments(
  context: Context,
  owedCents: number,
  rows: PaymentRow[]
): Promise<number> {
  const captured = rows
    .filter(({ status }) => status === 'captured')
    .sort((a, b) => a.at.localeCompare(b.at))
  let paidCents = 0
  for (const payment of captured) {
    const retainedCents = payment.amountCents - payment.refundedCents
    const appliedCents = Math.min(retainedCents, owedCents - paidCents)
    const excessCents = payment.amountCents - appliedCents
    if (excessCents !== payment.excessCents) {
      await updatePayment(context, payment.id, { excessCents })
    }
    paidCents += appliedCents
  }
  return paidCents
}

function deriveState(invoice: InvoiceRow, paidCents: number, rows: PaymentRow[]): InvoiceState {
  if (invoice.creditNote) return 'credited'
  if (paidCents === invoice.amountCents) return 'paid'
  if (rows.some(isLivePayment)) return 'processing'
  return rows.at(-1)?.status === 'declined' ? 'failed' : 'unpaid'
}

/** Derives an issued invoice's paid amount and state from all of its payments. */
export async function refreshInvoiceState(context: Context, id: string): Promise<void> {
  const before = await lockInvoice(context, id)
  const rows = await context.database
    .select()
    .from(payments)
    .where(eq(payments.invoiceId, id))
    .orderBy(payments.seq)
    .for('update')
  const owedCents = before.creditNote ? 0 : before.amountCents
  const paidCents = await allocatePayments(context, owedCents, rows)
  const state = deriveState(before, paidCents, rows)
  await context.database.update(invoices).set({ paidCents, state }).where(eq(invoices.id, id))

  await publishInvoiceUpdated(context, before)
  if (state !== before.state && (state === 'paid' || state === 'failed')) {
    await notifyAdmins(context, { ...before, paidCents, state }, state)
  }
}

export const invoicePayable: Payable = {
  lockBalanceCents: async (context, id) => getBalanceCents(await lockInvoice(context, id)),
  applyPayment: refreshInvoiceState
}
