import { ApiError } from '@oriel/contract/errors'
import { paymentRoutes } from '@oriel/contract/payments/routes'
import {
  CURRENCY,
  isLivePayment,
  type Payment,
  paymentErrors
} from '@oriel/contract/payments/schemas'
import { buildRoutePath } from '@oriel/contract/route'
import { addMinutes } from '@oriel/contract/time'

import { type Context, runInTransaction } from '../../context'
import { payments } from '../../db/schema/payments'
import type { PaymentProvider } from '../../lib/payments/paymentProvider'
import { consumeRateLimit, type RateLimit } from '../../lib/rateLimit'
import type { Viewer } from '../../lib/viewer'
import {
  getPayableFilter,
  PAYABLE_FIELDS,
  type PayableReference,
  type PaymentRow
} from './payables'
import { getPayment, updatePayment } from './payments'
import { changePaymentStatus, getPayable } from './paymentStatus'
import { callProvider } from './provider'
import { listUnreconciledAttempts, reconcileAttempt } from './reconciliation'

export type CardPaymentRequest = PayableReference & {
  /** Shown on the card page and on the receipt. */
  description: string
  /** The app address that the provider's page leads back to. */
  returnPath: string
}

export const ATTEMPT_LIFETIME_MINUTES = 15

const ATTEMPTS_PER_USER: RateLimit = { name: 'card-attempts', maxCount: 100, windowMinutes: 60 }

async function assertEarlierAttemptsClosed(
  context: Context,
  provider: PaymentProvider,
  payable: PayableReference
): Promise<void> {
  for (const attempt of await listUnreconciledAttempts(context, getPayableFilter(payable))) {
    const status = await reconcileAttempt(context, provider, attempt)
    if (isLivePayment({ status })) throw new ApiError(paymentErrors.payment_in_progress)
  }
}

function insertAttempt(
  context: Context,
  viewer: Viewer,
  { kind, id, description, returnPath }: CardPaymentRequest,
  reference: string
): Promise<PaymentRow> {
  return runInTransaction(context, async (context) => {
    const amountCents = await getPayable(kind).lockBalanceCents(context, id)
    if (amountCents <= 0) throw new ApiError(paymentErrors.nothing_to_pay)
    const at = context.clock.now()
    const [attempt] = await context.database
      .insert(payments)
      .values({
        [PAYABLE_FIELDS[kind]]: id,
        method: 'card',
        status: 'pending',
        amountCents,
        description,
        reference,
        returnPath,
        expiresAt: addMinutes(at, ATTEMPT_LIFETIME_MINUTES),
        needsReconciliation: true,
        createdBy: viewer.userId,
        at
      })
      // The conflict is on the index `payments_one_live_attempt`.
      .onConflictDoNothing()
      .returning()
    if (!attempt) throw new ApiError(paymentErrors.payment_in_progress)
    await getPayable(kind).applyPayment(context, id, attempt)
    return attempt
  })
}

async function createCheckout(
  context: Context,
  provider: PaymentProvider,
  viewer: Viewer,
  attempt: PaymentRow
): Promise<string> {
  const returnPagePath = buildRoutePath(paymentRoutes.getReturnPage, { params: attempt })
  try {
    return await provider.createCheckout({
      providerPaymentId: attempt.reference,
      amountCents: attempt.amountCents,
      currency: CURRENCY,
      description: attempt.description,
      locale: viewer.locale,
      returnUrl: context.settings.PUBLIC_URL + returnPagePath,
      lifetimeSeconds: ATTEMPT_LIFETIME_MINUTES * 60
    })
  } catch (error) {
    // Nobody has received the card page, so the attempt cannot be paid even if it was created.
    await changePaymentStatus(context, attempt, { status: 'cancelled', cardLast4: null })
    throw error
  }
}

/** Checks no access to the payable. Call it outside a transaction, because it calls the provider. */
export function startCardPayment(
  context: Context,
  viewer: Viewer,
  request: CardPaymentRequest
): Promise<Payment> {
  return callProvider(context, async (provider) => {
    await consumeRateLimit(context, ATTEMPTS_PER_USER, viewer.userId)
    await assertEarlierAttemptsClosed(context, provider, request)
    const attempt = await insertAttempt(context, viewer, request, provider.generatePaymentId())
    const checkoutUrl = await createCheckout(context, provider, viewer, attempt)
    await runInTransaction(context, (context) =>
      updatePayment(context, attempt.id, { checkoutUrl })
    )
    return getPayment(context, viewer, attempt.id)
  })
}
