import { randomUUID } from 'node:crypto'

import { ApiError, commonErrors, createFieldConflict } from '@oriel/contract/errors'
import { getMonthRange } from '@oriel/contract/invoices/rules'
import {
  type ExternalInvoiceInput,
  type InvoiceDetail,
  invoiceErrors
} from '@oriel/contract/invoices/schemas'
import { and, eq, notInArray } from 'drizzle-orm'

import type { Context } from '../../context'
import { getSingleRow, isAnyId, isCreateRetry } from '../../db/queries'
import { invoiceDocuments, invoices } from '../../db/schema/invoices'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { getTowerDate } from '../tower/tower'
import { notifyAdmins, publishInvoiceUpdated } from './announcements'
import { runBillingTransaction } from './billingTransaction'
import { getIssueDates, refreshDrafts } from './drafts'
import { getInvoiceDetail, type InvoiceRow, listDrafts } from './invoices'
import { mailInvoiceJob } from './mailInvoice'
import { allocateInvoiceNumber, isNumberTaken } from './numbers'
import { assertCompleteParties, getCurrentParties } from './parties'

const PDF_MARKER_WINDOW_BYTES = 1024

async function announceIssue(context: Context, viewer: Viewer, invoice: InvoiceRow): Promise<void> {
  await recordAuditEntry(context, {
    actorId: viewer.userId,
    entity: 'invoice',
    entityId: invoice.id,
    action: 'issued',
    label: invoice.number
  })
  await publishInvoiceUpdated(context, invoice)
  await notifyAdmins(context, invoice, 'issued')
  await context.jobs.enqueue(context.database, mailInvoiceJob, [
    { invoiceId: invoice.id, reason: 'issued' }
  ])
}

/** Ids that are already issued are skipped, so a retry is safe. */
export async function issueDrafts(
  context: Context,
  viewer: Viewer,
  ids: string[]
): Promise<{ issuedCount: number }> {
  const isSelected = isAnyId(invoices.id, ids)
  // A membership can change after the run. The refresh commits, so that it can be reviewed.
  const wasOutdated = await runBillingTransaction(context, (context) =>
    refreshDrafts(context, viewer, isSelected)
  )
  if (wasOutdated) throw new ApiError(invoiceErrors.drafts_outdated)

  return runBillingTransaction(context, async (context) => {
    if ((await context.database.$count(invoices, isSelected)) < new Set(ids).size) {
      throw new ApiError(commonErrors.not_found)
    }
    const dates = await getIssueDates(context)
    const drafts = await listDrafts(context, viewer, isSelected)
    for (const draft of drafts) {
      const parties = await getCurrentParties(context, viewer, draft.companyId)
      assertCompleteParties(parties, draft)
      const number = await allocateInvoiceNumber(context, dates.issueDate)
      const rows = await context.database
        .update(invoices)
        .set({ ...dates, number, parties, state: 'unpaid' })
        .where(eq(invoices.id, draft.id))
        .returning()
      await announceIssue(context, viewer, getSingleRow(rows))
    }
    return { issuedCount: drafts.length }
  })
}

function isPdf(content: Buffer): boolean {
  const hasHeader = content.subarray(0, PDF_MARKER_WINDOW_BYTES).includes('%PDF-')
  return hasHeader && content.subarray(-PDF_MARKER_WINDOW_BYTES).includes('%%EOF')
}

async function assertNoConflict(context: Context, input: ExternalInvoiceInput): Promise<void> {
  if (await isNumberTaken(context, input.number)) {
    throw createFieldConflict(invoiceErrors.invoice_number_taken, 'number')
  }
  const coversSameMonth = and(
    eq(invoices.companyId, input.companyId),
    eq(invoices.periodStart, getMonthRange(input.month).startDate),
    eq(invoices.coversMonthlyCharges, true),
    notInArray(invoices.state, ['draft', 'credited'])
  )
  if (input.coversMonthlyCharges && (await context.database.$count(invoices, coversSameMonth))) {
    throw createFieldConflict(invoiceErrors.month_already_billed, 'month')
  }
}

export function createExternalInvoice(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), ...input }: ExternalInvoiceInput,
  content: Buffer
): Promise<InvoiceDetail> {
  return runBillingTransaction(context, async (context) => {
    const { database } = context
    if (await isCreateRetry(database, invoices, { id, userId: viewer.userId })) {
      return getInvoiceDetail(context, viewer, id)
    }
    if (!isPdf(content)) throw new ApiError(invoiceErrors.pdf_unreadable)
    await assertNoConflict(context, input)

    const { month, ...fields } = input
    const { startDate: periodStart, endDate: periodEnd } = getMonthRange(month)
    const rows = await database
      .insert(invoices)
      .values({
        ...fields,
        id,
        periodStart,
        periodEnd,
        issueDate: await getTowerDate(context),
        state: 'unpaid',
        isExternal: true,
        parties: await getCurrentParties(context, viewer, input.companyId),
        createdBy: viewer.userId
      })
      .returning()
    await database.insert(invoiceDocuments).values({ invoiceId: id, kind: 'invoice', content })
    await refreshDrafts(context, viewer, eq(invoices.companyId, input.companyId))
    await announceIssue(context, viewer, getSingleRow(rows))
    return getInvoiceDetail(context, viewer, id)
  })
}
