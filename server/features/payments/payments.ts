import { idSchema, instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { CURRENCY, type Payment } from '@oriel/contract/payments/schemas'
import { and, desc, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getRowOrNotFound, getSingleRow, isAnyId } from '../../db/queries'
import { invoices } from '../../db/schema/invoices'
import { payments } from '../../db/schema/payments'
import { companies, users } from '../../db/schema/people'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'
import { getInvoiceTitle } from '../invoices/texts'
import { PAYABLE_FIELDS, type PayableKind, type PaymentRow } from './payables'

/** A tenant sees their personal payments, and an admin also those of the company's invoices. */
function getPaymentAccessFilter(viewer: Viewer): SQL | undefined {
  if (viewer.accessRole === 'management') return undefined
  return or(
    and(isNull(payments.invoiceId), eq(payments.createdBy, viewer.userId)),
    viewer.role === 'admin' ? eq(invoices.companyId, getViewerCompanyId(viewer)) : undefined
  )
}

async function selectPayments(
  { database }: Context,
  viewer: Viewer,
  filter: SQL | undefined,
  { orderBy, limit }: { orderBy: SQL[]; limit?: number } = { orderBy: [desc(payments.seq)] }
): Promise<Payment[]> {
  const query = database
    .select({
      row: payments,
      invoiceNumber: invoices.number,
      debtorName: sql<string>`coalesce(${companies.name}, ${users.name})`
    })
    .from(payments)
    .innerJoin(users, eq(users.id, payments.createdBy))
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .leftJoin(companies, eq(companies.id, invoices.companyId))
    .where(and(getPaymentAccessFilter(viewer), filter))
    .orderBy(...orderBy)
  const rows = await (limit ? query.limit(limit) : query)
  return rows.map(({ row, invoiceNumber, debtorName }) => {
    const canResume = row.status === 'pending' && row.createdBy === viewer.userId
    return {
      ...row,
      // The stored description is in the language of whoever paid.
      description: invoiceNumber ? getInvoiceTitle(invoiceNumber, viewer.locale) : row.description,
      debtorName,
      currency: CURRENCY,
      providerPaymentId: row.method === 'card' ? row.reference : null,
      refundDueCents: row.excessCents - row.refundedCents,
      checkoutUrl: canResume ? row.checkoutUrl : null
    }
  })
}

export async function getPayment(context: Context, viewer: Viewer, id: string): Promise<Payment> {
  return getRowOrNotFound(await selectPayments(context, viewer, eq(payments.id, id)))
}

/** Returns the payments towards the rows `payableIds`, newest first. */
export function listPayments(
  context: Context,
  viewer: Viewer,
  kind: PayableKind,
  payableIds: string[]
): Promise<Payment[]> {
  return selectPayments(context, viewer, isAnyId(payments[PAYABLE_FIELDS[kind]], payableIds))
}

export async function listRefundsDue(
  context: Context,
  viewer: Viewer,
  query: PageQuery
): Promise<Page<Payment>> {
  const keyset = createKeyset(query, 'asc', [
    [payments.at, instantSchema],
    [payments.id, idSchema]
  ])
  const filter = and(gt(payments.excessCents, payments.refundedCents), keyset.filter)
  const rows = await selectPayments(context, viewer, filter, keyset)
  return keyset.toPage(rows, (row) => [row.at, row.id])
}

export function exportCardPayments({ database }: Context, viewer: Viewer): Promise<object[]> {
  const { reference, description, status, amountCents, cardLast4, at } = payments
  return database
    .select({ reference, description, status, amountCents, cardLast4, at })
    .from(payments)
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(
      and(
        getPaymentAccessFilter(viewer),
        eq(payments.createdBy, viewer.userId),
        eq(payments.method, 'card')
      )
    )
    .orderBy(payments.seq)
}

async function getDebtorTopic({ database }: Context, payment: PaymentRow): Promise<Topic> {
  if (!payment.invoiceId) return `user:${payment.createdBy}`
  const rows = await database
    .select({ companyId: invoices.companyId })
    .from(invoices)
    .where(eq(invoices.id, payment.invoiceId))
  return `company-admins:${getSingleRow(rows).companyId}`
}

/** Writes `changes` and publishes `payment.updated`. Call it in a transaction. */
export async function updatePayment(
  context: Context,
  id: string,
  changes: Partial<typeof payments.$inferInsert>
): Promise<PaymentRow> {
  const { database } = context
  const rows = await database.update(payments).set(changes).where(eq(payments.id, id)).returning()
  const payment = getSingleRow(rows)
  await publishEvent(database, [await getDebtorTopic(context, payment), 'desk:management'], {
    type: 'payment.updated',
    paymentId: id,
    status: payment.status
  })
  return payment
}
