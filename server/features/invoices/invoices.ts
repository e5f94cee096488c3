import { dateSchema, textSchema } from '@oriel/contract/fields'
import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import {
  type Invoice,
  type InvoiceDetail,
  type InvoiceFilter,
  type InvoiceSummary,
  OPEN_INVOICE_STATES
} from '@oriel/contract/invoices/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { CURRENCY } from '@oriel/contract/payments/schemas'
import { buildRoutePath } from '@oriel/contract/route'
import { and, asc, count, eq, inArray, lt, min, ne, or, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { containsText, getRowOrNotFound, getSingleRow } from '../../db/queries'
import { invoices } from '../../db/schema/invoices'
import { companies } from '../../db/schema/people'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'
import { listPayments } from '../payments/payments'
import { buildNameFilter } from '../people/nameSearch'
import { getTower, getTowerDate } from '../tower/tower'

export type InvoiceRow = typeof invoices.$inferSelect
type InvoiceRecord = InvoiceRow & Invoice
type InvoiceSelection = Partial<InvoiceFilter> & { filter?: SQL; orderBy?: SQL[]; limit?: number }

export const isOpenInvoice = inArray(invoices.state, OPEN_INVOICE_STATES)
export const isDraftInvoice = eq(invoices.state, 'draft')
export const isIssuedInvoice = ne(invoices.state, 'draft')

/** Management sees everything, an admin the company's issued invoices, and nobody else any. */
function getInvoiceAccessFilter(viewer: Viewer): SQL | undefined {
  if (viewer.accessRole === 'management') return undefined
  if (viewer.accessRole !== 'admin') return sql`false`
  return and(eq(invoices.companyId, getViewerCompanyId(viewer)), isIssuedInvoice)
}

export function getBalanceCents({ state, amountCents, paidCents }: InvoiceRow): number {
  return state === 'draft' || state === 'credited' ? 0 : amountCents - paidCents
}

function toInvoiceRecord(row: InvoiceRow, companyName: string, today: string): InvoiceRecord {
  const balanceCents = getBalanceCents(row)
  const isOverdue = balanceCents > 0 && row.dueDate < today
  return {
    ...row,
    companyName,
    balanceCents,
    isOverdue,
    currency: CURRENCY,
    status: isOverdue && row.state === 'unpaid' ? 'overdue' : row.state,
    pdfUrl: buildRoutePath(invoiceRoutes.getInvoicePdf, { params: row })
  }
}

export async function selectInvoices(
  context: Context,
  viewer: Viewer,
  { view, companyId, search, filter, orderBy = [], limit }: InvoiceSelection
): Promise<InvoiceRecord[]> {
  const today = await getTowerDate(context)
  const viewFilters = {
    all: isIssuedInvoice,
    open: isOpenInvoice,
    overdue: and(isOpenInvoice, lt(invoices.dueDate, today)),
    paid: eq(invoices.state, 'paid')
  }
  const query = context.database
    .select({ row: invoices, companyName: companies.name })
    .from(invoices)
    .innerJoin(companies, eq(companies.id, invoices.companyId))
    .where(
      and(
        getInvoiceAccessFilter(viewer),
        view && viewFilters[view],
        companyId ? eq(invoices.companyId, companyId) : undefined,
        search
          ? or(
              containsText(invoices.number, search),
              await buildNameFilter(context, invoices.companyId, companies, search)
            )
          : undefined,
        filter
      )
    )
    .orderBy(...orderBy)
  const rows = await (limit ? query.limit(limit) : query)
  return rows.map(({ row, companyName }) => toInvoiceRecord(row, companyName, today))
}

export async function listInvoices(
  context: Context,
  viewer: Viewer,
  query: PageQuery & InvoiceFilter
): Promise<Page<Invoice>> {
  const keyset = createKeyset(query, 'desc', [
    [invoices.periodStart, dateSchema],
    [invoices.number, textSchema(40)]
  ])
  const rows = await selectInvoices(context, viewer, { ...query, ...keyset })
  return keyset.toPage(rows, (row) => [row.periodStart, row.number])
}

export function listDrafts(
  context: Context,
  viewer: Viewer,
  filter?: SQL
): Promise<InvoiceRecord[]> {
  return selectInvoices(context, viewer, {
    filter: and(isDraftInvoice, filter),
    orderBy: [asc(invoices.periodStart), asc(companies.name), asc(invoices.id)]
  })
}

export async function getInvoice(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<InvoiceRecord> {
  return getRowOrNotFound(await selectInvoices(context, viewer, { filter: eq(invoices.id, id) }))
}

export async function getInvoiceDetail(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<InvoiceDetail> {
  return {
    ...(await getInvoice(context, viewer, id)),
    payments: await listPayments(context, viewer, 'invoice', [id]),
    acceptsCards: context.paymentProvider !== undefined,
    bankAccount: await getTower(context)
  }
}

/** Checks no access. Every change of an invoice's payment state holds this lock. */
export async function lockInvoice({ database }: Context, id: string): Promise<InvoiceRow> {
  const rows = await database
    .select()
    .from(invoices)
    .where(eq(invoices.id, id))
    .for('no key update')
  return getRowOrNotFound(rows)
}

export async function getInvoiceSummary(context: Context, viewer: Viewer): Promise<InvoiceSummary> {
  const balanceSum = sql`sum(${invoices.amountCents} - ${invoices.paidCents})`
  const overdueFilter = sql`filter (where ${lt(invoices.dueDate, await getTowerDate(context))})`
  const rows = await context.database
    .select({
      unpaidCount: count(),
      // The driver returns a sum of bigint values as a string.
      outstandingCents: sql`coalesce(${balanceSum}, 0)`.mapWith(Number),
      overdueCount: sql`count(*) ${overdueFilter}`.mapWith(Number),
      overdueCents: sql`coalesce(${balanceSum} ${overdueFilter}, 0)`.mapWith(Number),
      earliestDueDate: min(invoices.dueDate)
    })
    .from(invoices)
    .where(and(getInvoiceAccessFilter(viewer), isOpenInvoice))
  return getSingleRow(rows)
}
