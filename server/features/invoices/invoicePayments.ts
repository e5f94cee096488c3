import { randomUUID } from 'node:crypto'

import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { validateTransferInput } from '@oriel/contract/invoices/rules'
import {
  type InvoiceDetail,
  invoiceErrors,
  type TransferInput
} from '@oriel/contract/invoices/schemas'
import { type Payment, paymentErrors } from '@oriel/contract/payments/schemas'
import { getLocalDate, toInstant } from '@oriel/contract/time'
import { and, eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, isCreateRetry } from '../../db/queries'
import { payments } from '../../db/schema/payments'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { updatePayment } from '../payments/payments'
import { expireLiveAttempts } from '../payments/reconciliation'
import { notifyRefundDue } from '../payments/refunds'
import { startCardPayment } from '../payments/startCardPayment'
import { getTower } from '../tower/tower'
import { refreshInvoiceState } from './invoicePayable'
import { getBalanceCents, getInvoice, getInvoiceDetail, lockInvoice } from './invoices'
import { getInvoiceTitle } from './texts'

export async function payInvoice(context: Context, viewer: Viewer, id: string): Promise<Payment> {
  const invoice = await getInvoice(context, viewer, id)
  if (invoice.state === 'credited') throw new ApiError(invoiceErrors.invoice_credited)
  return startCardPayment(context, viewer, {
    kind: 'invoice',
    id,
    description: getInvoiceTitle(invoice.number, viewer.locale),
    returnPath: `/invoices/${id}`
  })
}

async function getReceivedInstant(context: Context, input: TransferInput): Promise<string> {
  const now = context.clock.now()
  const { timeZone } = await getTower(context)
  const today = getLocalDate(now, timeZone)
  assertNoFieldErrors(validateTransferInput(input, today))
  const { receivedDate = today } = input
  return receivedDate === today ? now : toInstant(receivedDate, '12:00', timeZone)
}

/** Money above the balance, also for a paid or credited invoice, is recorded as a refund due. */
export function recordTransfer(
  context: Context,
  viewer: Viewer,
  invoiceId: string,
  { id = randomUUID(), ...input }: TransferInput
): Promise<InvoiceDetail> {
  return runInTransaction(context, async (context) => {
    if (await isCreateRetry(context.database, payments, { id, userId: viewer.userId })) {
      return getInvoiceDetail(context, viewer, invoiceId)
    }
    const invoice = await lockInvoice(context, invoiceId)
    if (invoice.state === 'draft') throw new ApiError(invoiceErrors.invoice_not_issued)
    const balanceCents = getBalanceCents(invoice)
    const { amountCents = balanceCents, reference } = input
    if (amountCents === 0) throw new ApiError(paymentErrors.nothing_to_pay)

    const description = getInvoiceTitle(invoice.number, invoice.parties?.locale ?? viewer.locale)
    await context.database.insert(payments).values({
      id,
      invoiceId,
      method: 'transfer',
      status: 'captured',
      amountCents,
      description,
      reference,
      createdBy: viewer.userId,
      at: await getReceivedInstant(context, input)
    })
    await refreshInvoiceState(context, invoiceId)
    await expireLiveAttempts(context, { kind: 'invoice', id: invoiceId })
    await notifyRefundDue(context, description, amountCents - balanceCents)
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'payment',
      entityId: id,
      action: 'created',
      label: description,
      changes: { amountCents: { from: null, to: amountCents } }
    })
    return getInvoiceDetail(context, viewer, invoiceId)
  })
}

export function reverseTransfer(
  context: Context,
  viewer: Viewer,
  invoiceId: string,
  paymentId: string
): Promise<InvoiceDetail> {
  return runInTransaction(context, async (context) => {
    await lockInvoice(context, invoiceId)
    const rows = await context.database
      .select()
      .from(payments)
      .where(and(eq(payments.id, paymentId), eq(payments.invoiceId, invoiceId)))
      .for('update')
    const payment = getRowOrNotFound(rows)
    if (payment.method !== 'transfer' || payment.refundedCents > 0) {
      throw new ApiError(paymentErrors.payment_not_cancellable)
    }
    if (payment.status === 'captured') {
      await updatePayment(context, paymentId, { status: 'cancelled', excessCents: 0 })
      await refreshInvoiceState(context, invoiceId)
      await recordAuditEntry(context, {
        actorId: viewer.userId,
        entity: 'payment',
        entityId: paymentId,
        action: 'cancelled',
        label: payment.description
      })
    }
    return getInvoiceDetail(context, viewer, invoiceId)
  })
}
