import { idParamsSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { TENANT_ROLES } from '../roles'
import { defineRoutes } from '../route'
import { paymentSchema } from './schemas'

const PAYMENT_READER_ROLES = [...TENANT_ROLES, 'management'] as const

export const paymentRoutes = defineRoutes({
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Read one payment',
    access: PAYMENT_READER_ROLES,
    params: idParamsSchema,
    response: paymentSchema
  },
  getReceipt: {
    method: 'GET',
    path: '/payments/:id/receipt',
    summary: 'Download the PDF receipt of a captured payment',
    access: PAYMENT_READER_ROLES,
    params: idParamsSchema,
    response: 'file'
  },
  cancelPayment: {
    method: 'POST',
    path: '/payments/:id/cancel',
    summary: 'Cancel your own card payment at the provider',
    access: TENANT_ROLES,
    params: idParamsSchema,
    response: paymentSchema
  },
  listRefundsDue: {
    method: 'GET',
    path: '/payments/refunds-due',
    summary: 'List the payments with money to pay back, oldest first',
    access: ['management'],
    query: pageQuerySchema,
    response: pageSchema(paymentSchema)
  },
  recordRefund: {
    method: 'POST',
    path: '/payments/:id/refund',
    summary: 'Record that the money due on a payment was paid back',
    access: ['management'],
    params: idParamsSchema,
    response: paymentSchema
  },
  getReturnPage: {
    method: 'GET',
    path: '/payments/:id/return',
    summary: "Show the page that leads from the provider's card page back to the app",
    access: 'public',
    params: idParamsSchema,
    response: 'file'
  },
  receiveWebhook: {
    method: 'POST',
    path: '/payments/webhook',
    summary: 'Receive a signed event from the payment provider',
    access: 'public',
    upload: { maxBytes: 256 * 1024 }
  }
})
