import { ApiError } from '@oriel/contract/errors'
import { paymentErrors } from '@oriel/contract/payments/schemas'

import type { Context } from '../../context'
import { type PaymentProvider, PaymentProviderError } from '../../lib/payments/paymentProvider'

/** Runs `operation`, and turns a missing or failing provider into an error for the payer. */
export async function callProvider<Result>(
  { paymentProvider, logger }: Context,
  operation: (provider: PaymentProvider) => Promise<Result>
): Promise<Result> {
  if (!paymentProvider) throw new ApiError(paymentErrors.card_payments_unavailable)
  try {
    return await operation(paymentProvider)
  } catch (error) {
    if (!(error instanceof PaymentProviderError)) throw error
    logger.warn({ err: error }, 'payment provider request failed')
    throw new ApiError(paymentErrors.payment_provider_unavailable)
  }
}
