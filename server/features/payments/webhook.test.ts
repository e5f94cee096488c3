import { paymentRoutes } from '@oriel/contract/payments/routes'
import {
  getInvoice,
  issueInvoice,
  listInvoiceNotificationTitles,
  startPayment
} from '@oriel/test/fixtures/invoices'
import { submitTestCard } from '@oriel/test/fixtures/payments'
import { test } from '@oriel/test/support/serverTest'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { expect } from 'vitest'

import { signWebhook } from '../../../dev/server/standIns/payments/PaymentSimulator'
import { auditEntries } from '../../db/schema/audit'
import { reconcilePaymentsJob } from './reconciliation'
import { ATTEMPT_LIFETIME_MINUTES } from './startCardPayment'

/** Starts a payment whose webhooks the test delivers itself. */
async function startManualAttempt(server) {
  const { simulator } = server.standIns.payments
  simulator.deliversWebhooks = false
  const invoice = await issueInvoice(server)
  const payment = await startPayment(server, invoice)
  return {
    invoice,
    payment,
    createWebhook: (status, { providerPaymentId } = payment) =>
      simulator.setStatus(providerPaymentId, status),
    deliverWebhook: (webhook) => simulator.deliverWebhook(webhook)
  }
}

test('repeated success events capture one payment once', async ({ server }) => {
  const { invoice, payment, createWebhook, deliverWebhook } = await startManualAttempt(server)
  const webhook = await createWebhook('succeeded')
  const statuses = await Promise.all([deliverWebhook(webhook), deliverWebhook(webhook)])
  statuses.push(await deliverWebhook(await createWebhook('succeeded')))

  expect(statuses).toEqual([204, 204, 204])
  expect((await getInvoice(server, invoice)).payments).toMatchObject([
    { status: 'captured', refundDueCents: 0 }
  ])
  expect(await server.database.$count(auditEntries, eq(auditEntries.entityId, payment.id))).toBe(1)
  expect(await listInvoiceNotificationTitles(server, 'admin')).toEqual([
    'Invoice 2027-0001 is paid'
  ])
})

test('a decline that arrives after a later success leaves the invoice paid', async ({ server }) => {
  const { invoice, createWebhook, deliverWebhook } = await startManualAttempt(server)
  const decline = await createWebhook('failed')
  await deliverWebhook(await createWebhook('succeeded', await startPayment(server, invoice)))
  await deliverWebhook(decline)
  expect((await getInvoice(server, invoice)).status).toBe('paid')
  await expect(startPayment(server, invoice)).rejects.toThrow('nothing_to_pay')
})

test('failed and then succeeded for one provider payment ends captured', async ({ server }) => {
  const { invoice, createWebhook, deliverWebhook } = await startManualAttempt(server)
  await deliverWebhook(await createWebhook('failed'))
  await deliverWebhook(await createWebhook('succeeded'))
  expect(await getInvoice(server, invoice)).toMatchObject({
    status: 'paid',
    payments: [{ status: 'captured' }]
  })
})

test('reconciliation finds a capture, and its late webhook changes nothing', async ({ server }) => {
  const { invoice, createWebhook, deliverWebhook } = await startManualAttempt(server)
  const webhook = await createWebhook('succeeded')
  await server.runJob(reconcilePaymentsJob)
  const reconciled = await getInvoice(server, invoice)
  expect(reconciled.status).toBe('paid')
  await deliverWebhook(webhook)
  expect(await getInvoice(server, invoice)).toEqual(reconciled)
})

test('a webhook with a wrong signature, amount, currency or subject pays nothing', async ({
  server
}) => {
  const { invoice, createWebhook, deliverWebhook } = await startManualAttempt(server)
  const { body, signature } = await createWebhook('succeeded')
  const signChanged = (changes, type = 'payment_details') =>
    signWebhook({ content: { type, object: { ...JSON.parse(body).content.object, ...changes } } })
  const cases = [
    [{ body, signature: '' }, 401],
    [{ body, signature: 'ab'.repeat(64) }, 401],
    [{ body: `${body} `, signature }, 401],
    [signChanged({ amount: 1 }), 400],
    [signChanged({ currency: 'USD' }), 400],
    [signChanged({ payment_id: 'pay_of_another_system' }), 204],
    [signChanged({ status: 'partially_captured' }), 204],
    [signChanged({}, 'refund_details'), 204]
  ]
  for (const [webhook, status] of cases) expect(await deliverWebhook(webhook)).toBe(status)
  expect((await getInvoice(server, invoice)).status).toBe('processing')
})

const EXPECTED_STATUSES = { succeeded: 'captured', failed: 'declined', cancelled: 'cancelled' }

const attemptArbitrary = fc.record({
  outcome: fc.constantFrom('decline', 'decline', 'abandon', 'success', 'decline_then_success'),
  /** Each index picks any webhook so far, so that webhooks are shuffled, repeated and dropped. */
  deliveryBatches: fc.array(fc.array(fc.nat(), { maxLength: 3 }), { maxLength: 3 })
})

test(
  "any delivery of webhooks ends on the provider's state, with one charge",
  { timeout: 240_000 },
  async ({ server }) => {
    const { simulator } = server.standIns.payments
    simulator.deliversWebhooks = false

    async function playAttempt(invoice, outcome) {
      const payment = await startPayment(server, invoice).catch((error) => {
        expect(error.message).toContain('nothing_to_pay')
      })
      if (!payment) return
      if (outcome === 'abandon') return server.clock.advanceMinutes(ATTEMPT_LIFETIME_MINUTES)
      await submitTestCard(payment, outcome === 'success' ? 'success' : 'decline')
      if (outcome === 'decline_then_success')
        await simulator.setStatus(payment.providerPaymentId, 'succeeded')
    }

    async function deliverWebhooks(batches) {
      const { webhooks } = simulator
      for (const indexes of webhooks.length > 0 ? batches : []) {
        const statuses = await Promise.all(
          indexes.map((index) => simulator.deliverWebhook(webhooks[index % webhooks.length]))
        )
        expect(statuses).toEqual(indexes.map(() => 204))
      }
    }

    const property = fc.asyncProperty(
      fc.array(attemptArbitrary, { maxLength: 3 }),
      attemptArbitrary,
      async (attempts, lastAttempt) => {
        simulator.intents.clear()
        simulator.webhooks.length = 0
        const invoice = await issueInvoice(server)
        for (const { outcome, deliveryBatches } of [
          ...attempts,
          { ...lastAttempt, outcome: 'success' }
        ]) {
          await playAttempt(invoice, outcome)
          await deliverWebhooks(deliveryBatches)
        }
        server.clock.advanceMinutes(ATTEMPT_LIFETIME_MINUTES)
        await server.runJob(reconcilePaymentsJob)
        await deliverWebhooks(lastAttempt.deliveryBatches)

        const intents = [...simulator.intents.values()].reverse()
        expect(intents.filter(({ status }) => status === 'succeeded')).toHaveLength(1)
        expect(await getInvoice(server, invoice)).toMatchObject({
          status: 'paid',
          payments: intents.map((intent) => ({
            providerPaymentId: intent.payment_id,
            status: EXPECTED_STATUSES[intent.status]
          }))
        })
        const management = await server.getClient('management')
        expect(await management.listItems(paymentRoutes.listRefundsDue)).toEqual([])
      }
    )
    await fc.assert(property, { numRuns: 25 })
  }
)
