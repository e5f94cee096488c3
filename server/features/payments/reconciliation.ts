import { isLivePayment, type PaymentStatus } from '@oriel/contract/payments/schemas'
import { addMinutes } from '@oriel/contract/time'
import { and, eq, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { payments } from '../../db/schema/payments'
import type { Job } from '../../lib/jobQueue'
import type { PaymentProvider } from '../../lib/payments/paymentProvider'
import { getPayableFilter, type PayableReference, type PaymentRow } from './payables'
import { applyProviderReport, changePaymentStatus } from './paymentStatus'

/** For this long, the request that creates an attempt at the provider may still be in flight. */
const CREATION_GRACE_MINUTES = 1
const MAX_CONCURRENT_REQUESTS = 5

export function listUnreconciledAttempts(
  { database }: Context,
  filter?: SQL
): Promise<PaymentRow[]> {
  return database
    .select()
    .from(payments)
    .where(and(eq(payments.needsReconciliation, true), filter))
    .orderBy(payments.seq)
}

/** Applies the provider's state of `attempt`, cancelling it there if it is over. Returns that state. */
export async function reconcileAttempt(
  context: Context,
  provider: PaymentProvider,
  attempt: PaymentRow,
  { isAbandoned = false } = {}
): Promise<PaymentStatus> {
  const now = context.clock.now()
  const isExpired = attempt.expiresAt !== null && attempt.expiresAt <= now
  let report = await provider.findPayment(attempt.reference)
  if (report?.status === 'pending' && (isAbandoned || isExpired || !isLivePayment(attempt))) {
    report = await provider.cancelPayment(attempt.reference)
  }

  if (report) {
    await applyProviderReport(context, attempt, report)
  } else if (isLivePayment(attempt) && now < addMinutes(attempt.at, CREATION_GRACE_MINUTES)) {
    return attempt.status
  } else {
    await changePaymentStatus(context, attempt, { status: 'cancelled', cardLast4: null })
  }

  const status = report?.status ?? 'cancelled'
  // Until its page expires, a declined attempt can still succeed with another card.
  if (isExpired && !isLivePayment({ status })) {
    await context.database
      .update(payments)
      .set({ needsReconciliation: false })
      .where(eq(payments.id, attempt.id))
  }
  return status
}

/** Cancels abandoned attempts, and catches up on webhooks that never arrived. */
export const reconcilePaymentsJob: Job = {
  name: 'reconcile-payments',
  cron: '* * * * *',
  async run(context) {
    const { paymentProvider, logger } = context
    if (!paymentProvider) return
    const attempts = await listUnreconciledAttempts(context)
    for (let start = 0; start < attempts.length; start += MAX_CONCURRENT_REQUESTS) {
      await Promise.all(
        attempts
          .slice(start, start + MAX_CONCURRENT_REQUESTS)
          .map((attempt) =>
            reconcileAttempt(context, paymentProvider, attempt).catch((error: unknown) =>
              logger.warn({ err: error, paymentId: attempt.id }, 'payment reconciliation failed')
            )
          )
      )
    }
  }
}

/** Has a pending attempt cancelled at the provider. Call it in the transaction that lowers the balance. */
export async function expireLiveAttempts(
  { database, clock, jobs }: Context,
  payable: PayableReference
): Promise<void> {
  const expired = await database
    .update(payments)
    .set({ expiresAt: clock.now() })
    .where(and(getPayableFilter(payable), eq(payments.status, 'pending')))
    .returning({ id: payments.id })
  if (expired.length > 0) await jobs.enqueue(database, reconcilePaymentsJob, [{}])
}
