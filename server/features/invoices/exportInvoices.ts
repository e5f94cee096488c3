import { calculateTotals } from '@oriel/contract/invoices/rules'
import type { InvoiceFilter } from '@oriel/contract/invoices/schemas'
import { asc } from 'drizzle-orm'

import type { Context } from '../../context'
import { invoices } from '../../db/schema/invoices'
import { createCsvFile } from '../../lib/csv'
import type { FileResponse } from '../../lib/http/handlers'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { selectInvoices } from './invoices'

const FILE_NAME = 'invoices.csv'

const HEADER = [
  'Number',
  'Company',
  'Period start',
  'Period end',
  'Issue date',
  'Due date',
  'Status',
  'Overdue',
  'Currency',
  'Net',
  'VAT',
  'Total',
  'Paid',
  'Balance',
  'Credit note'
]

export async function exportInvoices(
  context: Context,
  viewer: Viewer,
  filter: InvoiceFilter
): Promise<FileResponse> {
  const orderBy = [asc(invoices.periodStart), asc(invoices.number)]
  const records = await selectInvoices(context, viewer, { ...filter, orderBy })
  const rows = records.map((invoice) => {
    const { netCents } = calculateTotals(invoice.lines)
    return [
      invoice.number,
      invoice.companyName,
      invoice.periodStart,
      invoice.periodEnd,
      invoice.issueDate,
      invoice.dueDate,
      invoice.status,
      invoice.isOverdue ? 'yes' : 'no',
      invoice.currency,
      invoice.isExternal ? null : netCents / 100,
      invoice.isExternal ? null : (invoice.amountCents - netCents) / 100,
      invoice.amountCents / 100,
      invoice.paidCents / 100,
      invoice.balanceCents / 100,
      invoice.creditNote?.number ?? null
    ]
  })
  await recordAuditEntry(context, {
    actorId: viewer.userId,
    entity: 'export',
    action: 'created',
    label: FILE_NAME
  })
  return createCsvFile(FILE_NAME, HEADER, rows)
}
