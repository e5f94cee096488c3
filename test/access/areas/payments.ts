import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import { paymentRoutes } from '@oriel/contract/payments/routes'

import { signWebhook } from '../../../dev/server/standIns/payments/PaymentSimulator'
import { issueInvoice, recordTransfer, startPayment } from '../../fixtures/invoices'
import { submitTestCard } from '../../fixtures/payments'
import { type AccessExpectations, EVERYONE, KESTREL } from '../expectations'

const PAYMENT_READERS = ['admin', 'management']
const OTHER_TENANTS = ['member', 'colleague', ...KESTREL]

async function createAttemptInput(server) {
  return { params: await startPayment(server, await issueInvoice(server)) }
}

async function createTransferInput(server) {
  const { payments } = await recordTransfer(server, await issueInvoice(server), {
    amountCents: 120_000
  })
  return { params: payments[0] }
}

export const expectations: AccessExpectations = {
  routes: [
    ...[paymentRoutes.getPayment, paymentRoutes.getReceipt].map((route) => ({
      route,
      allowed: PAYMENT_READERS,
      notFound: OTHER_TENANTS,
      createInput: createTransferInput
    })),
    {
      route: paymentRoutes.cancelPayment,
      allowed: ['admin'],
      notFound: OTHER_TENANTS,
      createInput: createAttemptInput
    },
    { route: paymentRoutes.listRefundsDue, allowed: ['management'] },
    {
      route: paymentRoutes.recordRefund,
      allowed: ['management'],
      createInput: createTransferInput
    },
    { route: paymentRoutes.getReturnPage, allowed: EVERYONE, createInput: createAttemptInput },
    {
      route: paymentRoutes.receiveWebhook,
      allowed: EVERYONE,
      createInput() {
        const { body, signature } = signWebhook({ content: { type: 'refund_details', object: {} } })
        return { body: Buffer.from(body), headers: { 'x-webhook-signature-512': signature } }
      }
    }
  ],
  events: [
    {
      type: 'payment.updated',
      recipients: PAYMENT_READERS,
      async prepare(server) {
        const { params: payment } = await createAttemptInput(server)
        return {
          trigger: () => submitTestCard(payment),
          changedQueries: [
            [paymentRoutes.getPayment, { params: { id: payment.id } }],
            [invoiceRoutes.getInvoice, { params: { id: payment.invoiceId } }]
          ]
        }
      }
    }
  ]
}
