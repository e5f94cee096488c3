import { ApiError, commonErrors } from '@oriel/contract/errors'
import { type Payment, paymentErrors } from '@oriel/contract/payments/schemas'
import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { payments } from '../../db/schema/payments'
import type { Viewer } from '../../lib/viewer'
import { getPayment } from './payments'
import { callProvider } from './provider'
import { listUnreconciledAttempts, reconcileAttempt } from './reconciliation'

export async function cancelCardPayment(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<Payment> {
  const { createdBy } = await getPayment(context, viewer, id)
  if (createdBy !== viewer.userId) throw new ApiError(commonErrors.forbidden)

  const [attempt] = await listUnreconciledAttempts(context, eq(payments.id, id))
  if (attempt) {
    await callProvider(context, (provider) =>
      reconcileAttempt(context, provider, attempt, { isAbandoned: true })
    )
  }

  const payment = await getPayment(context, viewer, id)
  if (payment.status === 'cancelled' || payment.status === 'declined') return payment
  throw new ApiError(paymentErrors.payment_not_cancellable)
}
