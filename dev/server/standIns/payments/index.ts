import type { StandIn } from '../standIn'

export type PaymentStandIn = StandIn

export async function startPaymentStandIn(_serverUrl: string): Promise<PaymentStandIn> {
  return {
    environment: {},
    isAvailable: true,
    pagePath: '/dev/payments',
    registerPages() {},
    async stop() {}
  }
}
