import { ApiError } from '@oriel/contract/errors'
import {
  type CreditNoteInput,
  type InvoiceDetail,
  invoiceErrors
} from '@oriel/contract/invoices/schemas'
import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { billedItems, invoices } from '../../db/schema/invoices'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { expireLiveAttempts } from '../payments/reconciliation'
import { notifyRefundDue } from '../payments/refunds'
import { getTowerDate } from '../tower/tower'
import { notifyAdmins } from './announcements'
import { runBillingTransaction } from './billingTransaction'
import { refreshInvoiceState } from './invoicePayable'
import { getInvoiceDetail, lockInvoice } from './invoices'
import { mailInvoiceJob } from './mailInvoice'
import { allocateCreditNoteNumber } from './numbers'
import { getInvoiceTitle } from './texts'

/** Money already paid becomes a refund due. Repeating the call keeps the first credit note. */
export function creditInvoice(
  context: Context,
  viewer: Viewer,
  id: string,
  { reason, rebill }: CreditNoteInput
): Promise<InvoiceDetail> {
  return runBillingTransaction(context, async (context) => {
    const { database, jobs } = context
    const invoice = await lockInvoice(context, id)
    if (invoice.state === 'draft') throw new ApiError(invoiceErrors.invoice_not_issued)
    if (invoice.state === 'credited') return getInvoiceDetail(context, viewer, id)

    const date = await getTowerDate(context)
    const creditNote = { number: await allocateCreditNoteNumber(context, date), date, reason }
    await database
      .update(invoices)
      .set({ state: 'credited', creditNote })
      .where(eq(invoices.id, id))
    if (rebill) await database.delete(billedItems).where(eq(billedItems.invoiceId, id))
    await refreshInvoiceState(context, id)
    await expireLiveAttempts(context, { kind: 'invoice', id })

    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'invoice',
      entityId: id,
      action: 'credited',
      label: invoice.number,
      changes: { reason: { from: null, to: reason } }
    })
    await notifyAdmins(context, invoice, 'credited')
    const title = getInvoiceTitle(invoice.number, viewer.locale)
    await notifyRefundDue(context, title, invoice.paidCents)
    await jobs.enqueue(database, mailInvoiceJob, [{ invoiceId: id, reason: 'credited' }])
    return getInvoiceDetail(context, viewer, id)
  })
}
