import { paymentRoutes } from '@oriel/contract/payments/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { cancelCardPayment } from './cancelCardPayment'
import { exportCardPayments, getPayment, listRefundsDue } from './payments'
import { getReceipt } from './receipt'
import { reconcilePaymentsJob } from './reconciliation'
import { recordRefund } from './refunds'
import { getReturnPage } from './returnPage'
import { receiveWebhook } from './webhook'

export const paymentFeature: Feature = {
  routes: bindRoutes(paymentRoutes, {
    getPayment: ({ context, viewer, params }) => getPayment(context, viewer, params.id),
    getReceipt: ({ context, viewer, params }) => getReceipt(context, viewer, params.id),
    cancelPayment: ({ context, viewer, params }) => cancelCardPayment(context, viewer, params.id),
    listRefundsDue: ({ context, viewer, query }) => listRefundsDue(context, viewer, query),
    recordRefund: ({ context, viewer, params }) => recordRefund(context, viewer, params.id),
    getReturnPage: ({ context, params, reply }) => getReturnPage(context, params.id, reply),
    receiveWebhook: ({ context, body, request }) => receiveWebhook(context, body, request.headers)
  }),
  jobs: [reconcilePaymentsJob],
  // Payments are accounting records, so erasing a user keeps them.
  userData: { name: 'payments', exportData: exportCardPayments }
}
