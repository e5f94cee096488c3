import type { Locale } from '@oriel/contract/fields'
import { CHARGE_KINDS } from '@oriel/contract/invoices/charges'
import {
  DOCUMENT_KINDS,
  INVOICE_STATES,
  type InvoiceDetail,
  type InvoiceLine
} from '@oriel/contract/invoices/schemas'
import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { bytes, primaryId } from '../columns'
import { companies, users } from './people'

/** Both parties' details as they were when the invoice was issued. */
export type InvoiceParties = {
  locale: Locale
  issuer: InvoiceDetail['bankAccount'] & { name: string; address: string; vatId: string }
  recipient: { legalName: string; address: string; vatId: string }
}

export const charges = pgTable(
  'charges',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    kind: text({ enum: CHARGE_KINDS }).notNull(),
    description: text().notNull(),
    netCents: integer().notNull(),
    vatBasisPoints: integer().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id)
  },
  (table) => [
    index('charges_by_company').on(table.companyId, table.startDate),
    check('charges_end_not_before_start', sql`${table.endDate} >= ${table.startDate}`)
  ]
)

/** A trigger in 0004_immutable_invoices.sql freezes a row once it is no longer a draft. */
export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    number: text().notNull().default(''),
    state: text({ enum: INVOICE_STATES }).notNull().default('draft'),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    amountCents: bigint({ mode: 'number' }).notNull(),
    paidCents: bigint({ mode: 'number' }).notNull().default(0),
    lines: jsonb().$type<InvoiceLine[]>().notNull().default([]),
    parties: jsonb().$type<InvoiceParties>(),
    isExternal: boolean().notNull().default(false),
    /** Whether the invoice bills monthly charges or, if it is external, covers them. */
    coversMonthlyCharges: boolean().notNull(),
    creditNote: jsonb().$type<InvoiceDetail['creditNote']>(),
    lastReminder: text({ enum: ['due_soon', 'overdue'] }),
    createdBy: uuid()
      .notNull()
      .references(() => users.id)
  },
  (table) => [
    index('invoices_by_period').on(table.periodStart, table.number),
    index('invoices_by_company').on(table.companyId, table.periodStart, table.number),
    index('invoices_unsettled')
      .on(table.state, table.companyId)
      .where(sql`${table.state} not in ('paid', 'credited')`),
    uniqueIndex('invoices_number')
      .on(sql`lower(${table.number})`)
      .where(sql`${table.state} <> 'draft'`),
    uniqueIndex('invoices_one_draft')
      .on(table.companyId, table.periodStart)
      .where(sql`${table.state} = 'draft'`),
    check('invoices_issued_has_number', sql`(${table.state} = 'draft') = (${table.number} = '')`),
    check(
      'invoices_credited_has_note',
      sql`(${table.state} = 'credited') = (${table.creditNote} is not null)`
    ),
    check('invoices_paid_within_amount', sql`${table.paidCents} between 0 and ${table.amountCents}`)
  ]
)

/** The invoice or draft that bills a charge or a membership for a month. */
export const billedItems = pgTable(
  'billed_items',
  {
    /** A charge's or a membership's id. */
    sourceId: uuid().notNull(),
    month: text().notNull(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' })
  },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.month] }),
    index('billed_items_by_month').on(table.month, table.sourceId),
    index('billed_items_by_invoice').on(table.invoiceId)
  ]
)

export const invoiceDocuments = pgTable(
  'invoice_documents',
  {
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    content: bytes().notNull()
  },
  (table) => [primaryKey({ columns: [table.invoiceId, table.kind] })]
)

/** Unlike a sequence, a counter row rolls back with its transaction and so leaves no gap. */
export const documentCounters = pgTable('document_counters', {
  series: text().primaryKey(),
  lastValue: integer().notNull()
})
