import { paymentRoutes } from '@oriel/contract/payments/routes'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type PaymentParamList = { Receipt: { paymentId: string }; Refunds: undefined }

export const paymentScreens: ScreenDefinitions<PaymentParamList> = {
  Receipt: { path: 'payments/:paymentId', tab: 'More', roles: paymentRoutes.getPayment.access },
  Refunds: { path: 'billing/refunds', tab: 'More', roles: ['management'] }
}
