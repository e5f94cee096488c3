import type { IncomingHttpHeaders } from 'node:http'

import { ApiError } from '@oriel/contract/errors'
import { paymentErrors } from '@oriel/contract/payments/schemas'
import { and, eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { payments } from '../../db/schema/payments'
import { applyProviderReport } from './paymentStatus'

/** An event about a payment that Oriel did not start is acknowledged and ignored. */
export async function receiveWebhook(
  context: Context,
  body: Buffer,
  headers: IncomingHttpHeaders
): Promise<void> {
  const provider = context.paymentProvider
  if (!provider?.isWebhookAuthentic(body, headers)) {
    throw new ApiError(paymentErrors.webhook_signature_invalid)
  }
  const report = provider.parseWebhook(body)
  if (!report) return
  const [payment] = await context.database
    .select()
    .from(payments)
    .where(and(eq(payments.method, 'card'), eq(payments.reference, report.providerPaymentId)))
  if (payment) await applyProviderReport(context, payment, report)
}
