import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import { paymentRoutes } from '@oriel/contract/payments/routes'
import {
  creditInvoice,
  extractPdfPages,
  getInvoice,
  issueInvoice,
  listInvoiceNotificationTitles,
  recordTransfer,
  startPayment
} from '@oriel/test/fixtures/invoices'
import { submitTestCard } from '@oriel/test/fixtures/payments'
import { startSecondServer } from '@oriel/test/fixtures/servers'
import { test } from '@oriel/test/support/serverTest'
import { startTestServer } from '@oriel/test/support/testServer'
import { eq } from 'drizzle-orm'
import { expect, onTestFinished } from 'vitest'

import { users } from '../../db/schema/people'
import { reconcilePaymentsJob } from './reconciliation'
import { ATTEMPT_LIFETIME_MINUTES } from './startCardPayment'

async function startAttempt(server) {
  const invoice = await issueInvoice(server)
  const payment = await startPayment(server, invoice)
  const { simulator } = server.standIns.payments
  return {
    invoice,
    payment,
    simulator,
    intent: simulator.intents.get(payment.providerPaymentId),
    getStatus: async () => (await getInvoice(server, invoice)).status
  }
}

function promoteColleague(server) {
  return server.database
    .update(users)
    .set({ role: 'admin' })
    .where(eq(users.email, 'colleague@halden.example'))
}

test('Pay sets processing, and the webhook sets paid', async ({ server }) => {
  const { invoice, payment, getStatus } = await startAttempt(server)
  expect(await getStatus()).toBe('processing')
  await submitTestCard(payment)
  expect(await getInvoice(server, invoice)).toMatchObject({
    status: 'paid',
    balanceCents: 0,
    payments: [{ status: 'captured', amountCents: 119_000, cardLast4: '4242', checkoutUrl: null }]
  })
})

test('the receipt exists only once the payment is captured', async ({ server, admin }) => {
  const { payment } = await startAttempt(server)
  expect((await admin.request(paymentRoutes.getReceipt, { params: payment })).status).toBe(404)
  await submitTestCard(payment)
  const [text] = await extractPdfPages(
    await admin.call(paymentRoutes.getReceipt, { params: payment })
  )
  for (const part of ['Invoice 2027-0001', '€1,190.00', '4242', payment.reference]) {
    expect(text).toContain(part)
  }
})

test('a failed invoice counts as unpaid, and as late after its due date', async ({ server }) => {
  const { payment } = await startAttempt(server)
  await submitTestCard(payment, 'decline')
  server.clock.setTime('2027-06-30T07:00:00Z')
  const admin = await server.signIn('admin')
  expect(
    await admin.listItems(invoiceRoutes.listInvoices, { query: { view: 'overdue' } })
  ).toMatchObject([{ status: 'failed', isOverdue: true }])
  expect(await admin.call(invoiceRoutes.getInvoiceSummary)).toMatchObject({
    unpaidCount: 1,
    overdueCents: 119_000
  })
})

test('two admins on two servers get one live attempt', async ({ server, admin }) => {
  const invoice = await issueInvoice(server)
  await promoteColleague(server)
  const secondServer = await startSecondServer(server, {
    environment: server.standIns.payments.environment
  })
  const clients = [admin, await secondServer.signIn('colleague')]
  const responses = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      clients[index % 2].request(invoiceRoutes.payInvoice, { params: invoice })
    )
  )
  expect(responses.map(({ body }) => body.code ?? 'started').sort()).toEqual([
    ...Array(9).fill('payment_in_progress'),
    'started'
  ])
  expect(server.standIns.payments.simulator.intents.size).toBe(1)
})

test("another admin can neither resume nor cancel the payer's attempt", async ({ server }) => {
  const { payment } = await startAttempt(server)
  await promoteColleague(server)
  const colleague = await server.signIn('colleague')
  const input = { params: payment }
  expect((await colleague.call(paymentRoutes.getPayment, input)).checkoutUrl).toBeNull()
  expect((await colleague.request(paymentRoutes.cancelPayment, input)).status).toBe(403)
})

test('cancelling closes the attempt at the provider', async ({ server, admin }) => {
  const { payment, intent, getStatus } = await startAttempt(server)
  await admin.call(paymentRoutes.cancelPayment, { params: payment })
  expect([intent.status, await getStatus()]).toEqual(['cancelled', 'unpaid'])
})

test('an attempt that is with the bank survives Cancel and its deadline', async ({
  server,
  admin
}) => {
  const { payment, getStatus } = await startAttempt(server)
  await submitTestCard(payment, 'hang')
  const { body } = await admin.request(paymentRoutes.cancelPayment, { params: payment })
  server.clock.advanceMinutes(ATTEMPT_LIFETIME_MINUTES)
  await server.runJob(reconcilePaymentsJob)
  expect([body.code, await getStatus()]).toEqual(['payment_not_cancellable', 'processing'])
})

test('an abandoned attempt is cancelled at its deadline, and the invoice is payable again', async ({
  server
}) => {
  const { invoice, intent, simulator, getStatus } = await startAttempt(server)
  simulator.deliversWebhooks = false
  await server.runJob(reconcilePaymentsJob)
  expect(await getStatus()).toBe('processing')

  server.clock.advanceMinutes(ATTEMPT_LIFETIME_MINUTES)
  await server.runJob(reconcilePaymentsJob)
  expect([intent.status, await getStatus()]).toEqual(['cancelled', 'unpaid'])
  expect((await startPayment(server, invoice)).status).toBe('pending')
})

test('an attempt stays live past its deadline while the provider is unreachable', async ({
  server,
  admin
}) => {
  const { invoice, getStatus } = await startAttempt(server)
  server.standIns.payments.isAvailable = false
  server.clock.advanceMinutes(ATTEMPT_LIFETIME_MINUTES)
  await server.runJob(reconcilePaymentsJob)
  const { body } = await admin.request(invoiceRoutes.payInvoice, { params: invoice })
  expect([body.code, await getStatus()]).toEqual(['payment_provider_unavailable', 'processing'])
})

test('a provider outage at Pay leaves the invoice payable', async ({ server }) => {
  const invoice = await issueInvoice(server)
  server.standIns.payments.isAvailable = false
  await expect(startPayment(server, invoice)).rejects.toThrow('payment_provider_unavailable')
  expect((await getInvoice(server, invoice)).status).toBe('unpaid')
  server.standIns.payments.isAvailable = true
  expect((await startPayment(server, invoice)).status).toBe('pending')
})

test('a new attempt is refused if the declined one has succeeded at the provider', async ({
  server
}) => {
  const { invoice, payment, simulator, getStatus } = await startAttempt(server)
  await submitTestCard(payment, 'decline')
  simulator.deliversWebhooks = false
  await simulator.setStatus(payment.providerPaymentId, 'succeeded')
  await expect(startPayment(server, invoice)).rejects.toThrow('nothing_to_pay')
  expect(await getStatus()).toBe('paid')
})

test('after a partial transfer the card pays only the balance', async ({ server }) => {
  const invoice = await issueInvoice(server)
  await recordTransfer(server, invoice, { amountCents: 19_000 })
  await submitTestCard(await startPayment(server, invoice))
  expect(await getInvoice(server, invoice)).toMatchObject({
    status: 'paid',
    payments: [{ method: 'card', amountCents: 100_000 }, { method: 'transfer' }]
  })
})

test('a transfer cancels the pending attempt for the old balance', async ({ server }) => {
  const { invoice, intent, getStatus } = await startAttempt(server)
  await recordTransfer(server, invoice, { amountCents: 19_000 })
  await expect.poll(getStatus).toBe('unpaid')
  expect(intent.status).toBe('cancelled')
})

for (const [status, settleInvoice] of Object.entries({
  paid: recordTransfer,
  credited: creditInvoice
})) {
  test(`money captured for a ${status} invoice is listed for refund`, async ({
    server,
    management
  }) => {
    const { invoice, payment, simulator, getStatus } = await startAttempt(server)
    await submitTestCard(payment, 'hang')
    await settleInvoice(server, invoice)
    await simulator.setStatus(payment.providerPaymentId, 'succeeded')
    expect(await getStatus()).toBe(status)
    expect(await management.listItems(paymentRoutes.listRefundsDue)).toMatchObject([
      { id: payment.id, debtorName: 'Halden Partners', refundDueCents: 119_000 }
    ])
    expect(await listInvoiceNotificationTitles(server, 'management')).toEqual([
      'Refund due: €1,190.00'
    ])
  })
}

test('without a provider the invoice has bank details and refuses Pay', async () => {
  const server = await startTestServer({ services: { paymentProvider: undefined } })
  onTestFinished(server.stop)
  const invoice = await issueInvoice(server)
  expect(invoice).toMatchObject({
    acceptsCards: false,
    bankAccount: { iban: 'DE89370400440532013000' }
  })
  await expect(startPayment(server, invoice)).rejects.toThrow('card_payments_unavailable')
})

test('opening the return page with a success status pays nothing', async ({ server }) => {
  const { invoice, intent, getStatus } = await startAttempt(server)
  const response = await fetch(`${intent.return_url}?status=succeeded`)
  expect(await response.text()).toContain(`oriel://invoices/${invoice.id}`)
  expect(await getStatus()).toBe('processing')
})
