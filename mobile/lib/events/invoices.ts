import type { invoiceEvents } from '@oriel/contract/invoices/events'
import { invoiceRoutes } from '@oriel/contract/invoices/routes'

import { PAYMENT_QUERY_ROUTES } from './payments'
import type { EventHandlers } from './types'

export const INVOICE_QUERY_ROUTES = [
  ...PAYMENT_QUERY_ROUTES,
  invoiceRoutes.listInvoices,
  invoiceRoutes.getInvoiceSummary
]

export const BILLING_QUERY_ROUTES = [
  invoiceRoutes.getInvoice,
  invoiceRoutes.listDrafts,
  invoiceRoutes.listCharges,
  invoiceRoutes.listBillingAccounts
]

export const invoiceEventHandlers: EventHandlers<keyof typeof invoiceEvents> = {
  'invoice.updated': (_event, { cache }) => cache.invalidateRoutes(INVOICE_QUERY_ROUTES),
  'billing.updated': (_event, { cache }) => cache.invalidateRoutes(BILLING_QUERY_ROUTES)
}
