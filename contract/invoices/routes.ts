import { z } from 'zod'

import { idParamsSchema, idSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { paymentSchema } from '../payments/schemas'
import { defineRoutes } from '../route'
import { billingAccountSchema, chargeInputSchema, chargeSchema, newChargeSchema } from './charges'
import {
  creditNoteInputSchema,
  DOCUMENT_KINDS,
  externalInvoiceInputSchema,
  INVOICE_PDF_MAX_BYTES,
  INVOICE_READER_ROLES,
  invoiceDetailSchema,
  invoiceFilterSchema,
  invoiceSchema,
  invoiceSummarySchema,
  monthSchema,
  transferInputSchema
} from './schemas'

const MAX_INVOICES_PER_ISSUE = 5000

export const invoiceRoutes = defineRoutes({
  listInvoices: {
    method: 'GET',
    path: '/invoices',
    summary: 'List issued invoices, latest period first',
    access: INVOICE_READER_ROLES,
    query: pageQuerySchema.extend(invoiceFilterSchema.shape),
    response: pageSchema(invoiceSchema)
  },
  getInvoiceSummary: {
    method: 'GET',
    path: '/invoices/summary',
    summary: 'Read what is outstanding and overdue',
    access: INVOICE_READER_ROLES,
    response: invoiceSummarySchema
  },
  exportInvoices: {
    method: 'GET',
    path: '/invoices/export',
    summary: 'Download issued invoices as CSV',
    access: INVOICE_READER_ROLES,
    query: invoiceFilterSchema,
    response: 'file'
  },
  getInvoice: {
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Read one invoice with its lines and payments',
    access: INVOICE_READER_ROLES,
    params: idParamsSchema,
    response: invoiceDetailSchema
  },
  getInvoicePdf: {
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: 'Download the PDF of an invoice or of its credit note',
    access: INVOICE_READER_ROLES,
    params: idParamsSchema,
    query: z.object({ kind: z.enum(DOCUMENT_KINDS).default('invoice') }),
    response: 'file'
  },
  payInvoice: {
    method: 'POST',
    path: '/invoices/:id/pay',
    summary: "Start a card payment of the invoice's balance, and get the provider's page",
    access: ['admin'],
    params: idParamsSchema,
    response: paymentSchema
  },
  recordTransfer: {
    method: 'POST',
    path: '/invoices/:id/transfers',
    summary: 'Record a bank transfer, in full or in part',
    access: ['management'],
    params: idParamsSchema,
    body: transferInputSchema,
    response: invoiceDetailSchema
  },
  reverseTransfer: {
    method: 'DELETE',
    path: '/invoices/:id/transfers/:paymentId',
    summary: 'Reverse a transfer that was recorded by mistake',
    access: ['management'],
    params: idParamsSchema.extend({ paymentId: idSchema }),
    response: invoiceDetailSchema
  },
  creditInvoice: {
    method: 'POST',
    path: '/invoices/:id/credit',
    summary: 'Cancel an issued invoice with a credit note',
    access: ['management'],
    params: idParamsSchema,
    body: creditNoteInputSchema,
    response: invoiceDetailSchema
  },
  createExternalInvoice: {
    method: 'POST',
    path: '/invoices/external',
    summary: 'Enter an invoice from an accounting system. The body is its PDF',
    access: ['management'],
    query: externalInvoiceInputSchema,
    upload: { maxBytes: INVOICE_PDF_MAX_BYTES },
    response: invoiceDetailSchema
  },
  runBilling: {
    method: 'POST',
    path: '/billing/runs',
    summary: "Make or refresh a month's drafts from everything that is not billed yet",
    access: ['management'],
    body: z.object({ month: monthSchema }),
    response: z.object({ draftCount: z.int() })
  },
  listDrafts: {
    method: 'GET',
    path: '/billing/drafts',
    summary: 'List the drafts by month and company',
    access: ['management'],
    response: pageSchema(invoiceSchema)
  },
  discardDrafts: {
    method: 'DELETE',
    path: '/billing/drafts',
    summary: "Discard a month's drafts, or one company's",
    access: ['management'],
    query: z.object({ month: monthSchema, companyId: idSchema.optional() })
  },
  issueDrafts: {
    method: 'POST',
    path: '/billing/drafts/issue',
    summary: 'Number and issue drafts, all or none',
    access: ['management'],
    body: z.object({ ids: z.array(idSchema).min(1).max(MAX_INVOICES_PER_ISSUE) }),
    response: z.object({ issuedCount: z.int() })
  },
  listBillingAccounts: {
    method: 'GET',
    path: '/billing/accounts',
    summary: 'List the companies with the sum of their monthly charges',
    access: ['management'],
    response: pageSchema(billingAccountSchema)
  },
  listCharges: {
    method: 'GET',
    path: '/billing/charges',
    summary: "List a company's charges",
    access: ['management'],
    query: z.object({ companyId: idSchema }),
    response: pageSchema(chargeSchema)
  },
  createCharge: {
    method: 'POST',
    path: '/billing/charges',
    summary: 'Add a monthly or one-off charge',
    access: ['management'],
    body: newChargeSchema,
    response: chargeSchema
  },
  updateCharge: {
    method: 'PUT',
    path: '/billing/charges/:id',
    summary: 'Change a charge. Issued invoices keep their lines',
    access: ['management'],
    params: idParamsSchema,
    body: chargeInputSchema,
    response: chargeSchema
  },
  deleteCharge: {
    method: 'DELETE',
    path: '/billing/charges/:id',
    summary: 'Delete a charge',
    access: ['management'],
    params: idParamsSchema
  }
})
