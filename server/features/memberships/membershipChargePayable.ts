import type { Payable } from '../payments/payable'

export const membershipChargePayable: Payable = {
  lockBalanceCents: async () => 0,
  async applyPayment() {}
}
