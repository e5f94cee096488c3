import { ApiError } from '@oriel/contract/errors'
import { CARD_PAYMENT_TRANSITIONS, CURRENCY, paymentErrors } from '@oriel/contract/payments/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getSingleRow } from '../../db/queries'
import { payments } from '../../db/schema/payments'
import type { ProviderPayment } from '../../lib/payments/paymentProvider'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { invoicePayable } from '../invoices/invoicePayable'
import { membershipChargePayable } from '../memberships/membershipChargePayable'
import type { Payable } from './payable'
import { getPayableReference, type PayableKind, type PaymentRow } from './payables'
import { updatePayment } from './payments'
import { notifyRefundDue } from './refunds'

export function getPayable(kind: PayableKind): Payable {
  return kind === 'invoice' ? invoicePayable : membershipChargePayable
}

/** Moves a card payment to `status`. A repeated or outdated status changes nothing. */
export function changePaymentStatus(
  context: Context,
  payment: PaymentRow,
  { status, cardLast4 }: Pick<ProviderPayment, 'status' | 'cardLast4'>
): Promise<void> {
  const { kind, id: payableId } = getPayableReference(payment)
  return runInTransaction(context, async (context) => {
    // The payable's lock serializes every status change of its payments.
    const balanceCents = await getPayable(kind).lockBalanceCents(context, payableId)
    const rows = await context.database.select().from(payments).where(eq(payments.id, payment.id))
    const before = getSingleRow(rows)
    if (!CARD_PAYMENT_TRANSITIONS[before.status].includes(status)) return

    const isCaptured = status === 'captured'
    const after = await updatePayment(context, payment.id, {
      status,
      cardLast4,
      excessCents: isCaptured ? Math.max(0, before.amountCents - balanceCents) : 0,
      needsReconciliation: !isCaptured,
      at: context.clock.now()
    })
    await getPayable(kind).applyPayment(context, payableId, after)
    await notifyRefundDue(context, after.description, after.excessCents)
    await recordAuditEntry(context, {
      entity: 'payment',
      entityId: after.id,
      action: 'status_changed',
      label: after.description,
      changes: getAuditChanges(before, { status })
    })
  })
}

export async function applyProviderReport(
  context: Context,
  payment: PaymentRow,
  report: ProviderPayment
): Promise<void> {
  const { amountCents, currency } = report
  if (amountCents !== payment.amountCents || currency !== CURRENCY) {
    context.logger.error(
      { paymentId: payment.id, amountCents, currency },
      'provider reported a different amount or currency'
    )
    throw new ApiError(paymentErrors.payment_mismatch)
  }
  await changePaymentStatus(context, payment, report)
}
