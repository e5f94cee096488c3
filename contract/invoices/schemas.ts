import { z } from 'zod'

import { defineErrors } from '../errors'
import { dateSchema, idSchema, requiredTextSchema, textSchema } from '../fields'
import { CURRENCY, paymentSchema } from '../payments/schemas'

export const INVOICE_READER_ROLES = ['admin', 'management'] as const

export const OPEN_INVOICE_STATES = ['unpaid', 'processing', 'failed'] as const
/** The stored states. `overdue` is derived from `unpaid` and the date. */
export const INVOICE_STATES = ['draft', ...OPEN_INVOICE_STATES, 'paid', 'credited'] as const
export type InvoiceState = (typeof INVOICE_STATES)[number]
export type InvoiceStatus = InvoiceState | 'overdue'

export const INVOICE_VIEWS = ['all', 'open', 'overdue', 'paid'] as const
export type InvoiceView = (typeof INVOICE_VIEWS)[number]

export const DOCUMENT_KINDS = ['invoice', 'credit_note'] as const
export type DocumentKind = (typeof DOCUMENT_KINDS)[number]

export const MAX_AMOUNT_CENTS = 1_000_000_000
export const INVOICE_PDF_MAX_BYTES = 5 * 1024 * 1024

export const invoiceErrors = defineErrors({
  tower_billing_details_missing: [
    409,
    "Add the tower's legal name, legal address, VAT ID and IBAN before issuing"
  ],
  company_billing_details_missing: [
    409,
    "Add the company's legal name and billing address before issuing"
  ],
  drafts_outdated: [409, 'The drafts have changed since the run; review them and issue again'],
  invoice_not_issued: [409, 'This invoice is still a draft'],
  invoice_credited: [409, 'A credit note has cancelled this invoice'],
  invoice_number_taken: [409, 'An invoice with this number exists'],
  month_already_billed: [409, "Another invoice already bills this month's charges"],
  charge_already_billed: [409, 'This charge is on an issued invoice'],
  pdf_unreadable: [400, 'The file is not a PDF']
})

export const amountCentsSchema = z
  .int()
  .min(1, 'amount_too_small')
  .max(MAX_AMOUNT_CENTS, 'amount_too_large')

/** `YYYY-MM` */
export const monthSchema = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/)

export const invoiceLineSchema = z.object({
  description: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  netCents: z.int(),
  /** 1900 is 19%. */
  vatBasisPoints: z.int(),
  /** The price including VAT, for a line that is priced that way. */
  grossCents: z.int().nullable()
})
export type InvoiceLine = z.infer<typeof invoiceLineSchema>

export const invoiceSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  companyName: z.string(),
  /** Empty for a draft. */
  number: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  issueDate: z.string(),
  dueDate: z.string(),
  amountCents: z.int(),
  balanceCents: z.int(),
  currency: z.literal(CURRENCY),
  status: z.enum([...INVOICE_STATES, 'overdue']),
  /** Also true for a failed or processing invoice after its due date. */
  isOverdue: z.boolean(),
  /** Made in an accounting system. It has its own number and PDF, and no lines. */
  isExternal: z.boolean(),
  pdfUrl: z.string()
})
export type Invoice = z.infer<typeof invoiceSchema>

export const invoiceDetailSchema = invoiceSchema.extend({
  lines: z.array(invoiceLineSchema),
  /** Newest first. */
  payments: z.array(paymentSchema),
  creditNote: z.object({ number: z.string(), date: z.string(), reason: z.string() }).nullable(),
  acceptsCards: z.boolean(),
  bankAccount: z.object({
    legalName: z.string(),
    bankName: z.string(),
    iban: z.string(),
    bic: z.string()
  })
})
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>

export const invoiceSummarySchema = z.object({
  unpaidCount: z.int(),
  outstandingCents: z.int(),
  overdueCount: z.int(),
  overdueCents: z.int(),
  earliestDueDate: z.string().nullable()
})
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>

export const invoiceFilterSchema = z.object({
  view: z.enum(INVOICE_VIEWS).default('all'),
  companyId: idSchema.optional(),
  /** A part of the invoice number or of the company's name. */
  search: textSchema(100).optional()
})
export type InvoiceFilter = z.output<typeof invoiceFilterSchema>

export const transferInputSchema = z.object({
  id: idSchema.optional(),
  /** Defaults to the invoice's balance. */
  amountCents: amountCentsSchema.optional(),
  /** Defaults to today. */
  receivedDate: dateSchema.optional(),
  reference: textSchema(140).default('')
})
export type TransferInput = z.output<typeof transferInputSchema>

export const creditNoteInputSchema = z.object({
  reason: requiredTextSchema(200),
  /** Whether a later run bills the invoice's charges again. */
  rebill: z.boolean().default(true)
})
export type CreditNoteInput = z.output<typeof creditNoteInputSchema>

export const externalInvoiceInputSchema = z.object({
  id: idSchema.optional(),
  companyId: idSchema,
  number: requiredTextSchema(40),
  month: monthSchema,
  dueDate: dateSchema,
  /** Including VAT. */
  amountCents: z.coerce.number<number>().pipe(amountCentsSchema),
  /** Whether the invoice covers the month's monthly charges, so that the run skips them. */
  coversMonthlyCharges: z.stringbool().default(false)
})
export type ExternalInvoiceInput = z.output<typeof externalInvoiceInputSchema>
