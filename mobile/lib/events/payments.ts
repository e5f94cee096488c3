import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import type { paymentEvents } from '@oriel/contract/payments/events'
import { paymentRoutes } from '@oriel/contract/payments/routes'

import type { EventHandlers } from './types'

export const PAYMENT_QUERY_ROUTES = [
  paymentRoutes.getPayment,
  paymentRoutes.listRefundsDue,
  invoiceRoutes.getInvoice
]

export const paymentEventHandlers: EventHandlers<keyof typeof paymentEvents> = {
  'payment.updated': (_event, { cache }) => cache.invalidateRoutes(PAYMENT_QUERY_ROUTES)
}
