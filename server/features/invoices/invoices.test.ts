import { randomUUID } from 'node:crypto'

import { authRoutes } from '@oriel/contract/auth/routes'
import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import { paymentRoutes } from '@oriel/contract/payments/routes'
import {
  createCharge,
  creditInvoice,
  getInvoice,
  issueInvoice,
  listInvoiceNotificationTitles,
  recordTransfer,
  startPayment
} from '@oriel/test/fixtures/invoices'
import { getCompanyId, listAuditEntries } from '@oriel/test/fixtures/management'
import { test } from '@oriel/test/support/serverTest'
import { parse } from 'csv-parse/sync'
import { expect } from 'vitest'

import { isConstraintViolation } from '../../db/errors'
import { invoiceDocuments, invoices } from '../../db/schema/invoices'
import { notifications } from '../../db/schema/notifications'
import { sendInvoiceRemindersJob } from './reminders'

test('the database refuses to change or delete an issued invoice', async ({ server, admin }) => {
  const { database } = server
  await admin.call(invoiceRoutes.getInvoicePdf, { params: await issueInvoice(server) })
  const statements = [
    database.update(invoices).set({ amountCents: 1 }),
    database.update(invoices).set({ lines: [] }),
    database.update(invoices).set({ state: 'draft', number: '' }),
    database.update(invoiceDocuments).set({ content: Buffer.from('') }),
    database.delete(invoices)
  ]
  for (const statement of statements) {
    await expect(statement.execute()).rejects.toSatisfy((error) =>
      isConstraintViolation(error, 'issued_invoice_is_immutable')
    )
  }
})

test('an invoice becomes overdue at midnight after its due date, in tower time', async ({
  server
}) => {
  const invoice = await issueInvoice(server)
  server.clock.setTime('2027-06-29T21:55:00Z')
  expect((await getInvoice(server, invoice)).status).toBe('unpaid')
  server.clock.setTime('2027-06-29T22:00:00Z')
  expect((await getInvoice(server, invoice)).status).toBe('overdue')
})

test('a credited invoice is not outstanding and cannot be paid', async ({ server, admin }) => {
  const invoice = await creditInvoice(server, await issueInvoice(server))
  expect(invoice).toMatchObject({ status: 'credited', creditNote: { number: 'CN-2027-0001' } })
  expect((await admin.call(invoiceRoutes.getInvoiceSummary)).unpaidCount).toBe(0)
  await expect(startPayment(server, invoice)).rejects.toThrow('invoice_credited')
})

test('crediting a paid invoice makes its payment a refund due', async ({ server }) => {
  const invoice = await recordTransfer(server, await issueInvoice(server))
  expect((await creditInvoice(server, invoice)).payments).toMatchObject([
    { refundDueCents: 119_000 }
  ])
})

test('a retried transfer is recorded once', async ({ server }) => {
  const invoice = await issueInvoice(server)
  const body = { id: randomUUID(), amountCents: 19_000 }
  await Promise.all([recordTransfer(server, invoice, body), recordTransfer(server, invoice, body)])
  expect(await getInvoice(server, invoice)).toMatchObject({
    status: 'unpaid',
    balanceCents: 100_000
  })
})

test("a payment names its invoice in the reader's language", async ({ server, admin }) => {
  const { payments } = await recordTransfer(server, await issueInvoice(server))
  await admin.call(authRoutes.updateCurrentUser, { body: { locale: 'de' } })
  const payment = await admin.call(paymentRoutes.getPayment, { params: payments[0] })
  expect(payment.description).toBe('Rechnung 2027-0001')
})

test("a charge's audit entry names the company", async ({ server }) => {
  const { id } = await createCharge(server)
  expect(await listAuditEntries(server, id)).toMatchObject([{ label: 'Halden Partners · Rent' }])
})

test('a transfer dated in the future is a field error', async ({ server }) => {
  const transfer = recordTransfer(server, await issueInvoice(server), {
    receivedDate: '2027-06-16'
  })
  await expect(transfer).rejects.toThrow('transfer_in_future')
})

test('an overpayment is listed until its refund is recorded', async ({ server, management }) => {
  await recordTransfer(server, await issueInvoice(server), { amountCents: 120_000 })
  const [payment] = await management.listItems(paymentRoutes.listRefundsDue)
  expect(payment.refundDueCents).toBe(1000)
  await management.call(paymentRoutes.recordRefund, { params: payment })
  expect(await management.listItems(paymentRoutes.listRefundsDue)).toEqual([])
})

test('reversing a transfer applies the money that was in excess', async ({
  server,
  management
}) => {
  const invoice = await recordTransfer(server, await issueInvoice(server))
  await recordTransfer(server, invoice, { amountCents: 19_000 })
  const params = { id: invoice.id, paymentId: invoice.payments[0].id }
  expect(await management.call(invoiceRoutes.reverseTransfer, { params })).toMatchObject({
    status: 'unpaid',
    balanceCents: 100_000,
    payments: [{ refundDueCents: 0 }, { status: 'cancelled' }]
  })
})

test("issuing notifies only the company's admins", async ({ server }) => {
  await issueInvoice(server)
  expect(await listInvoiceNotificationTitles(server, 'admin')).toEqual(['New invoice 2027-0001'])
  expect(await server.database.$count(notifications)).toBe(1)
})

test('each reminder is sent once, by day, and only for an open invoice', async ({ server }) => {
  await issueInvoice(server)
  await recordTransfer(server, await issueInvoice(server))
  const expectedTitlesByTime = {
    '2027-06-25T10:00:00Z': [],
    '2027-06-26T03:00:00Z': [],
    '2027-06-26T06:05:00Z': ['Invoice 2027-0001 is due soon'],
    '2027-06-29T10:00:00Z': [],
    '2027-06-30T06:05:00Z': ['Invoice 2027-0001 is overdue'],
    '2027-07-01T06:05:00Z': []
  }
  for (const [time, titles] of Object.entries(expectedTitlesByTime)) {
    await server.database.delete(notifications)
    server.clock.setTime(time)
    await server.runJob(sendInvoiceRemindersJob)
    expect(await listInvoiceNotificationTitles(server, 'admin'), time).toEqual(titles)
  }
})

test('the list filters by view, company and search text', async ({ server, management }) => {
  const companyId = await getCompanyId(server, 'otherAdmin')
  await recordTransfer(server, await issueInvoice(server))
  await issueInvoice(server, { companyId })
  const cases = [
    [{ view: 'paid' }, '2027-0001'],
    [{ view: 'open' }, '2027-0002'],
    [{ companyId }, '2027-0002'],
    [{ search: 'halden' }, '2027-0001'],
    [{ search: '0002' }, '2027-0002']
  ]
  for (const [query, number] of cases) {
    expect(await management.listItems(invoiceRoutes.listInvoices, { query })).toMatchObject([
      { number }
    ])
  }
})

test('the cursor continues the list without a gap', async ({ server, admin }) => {
  for (let count = 0; count < 3; count++) await issueInvoice(server)
  const { nextCursor: cursor } = await admin.call(invoiceRoutes.listInvoices, {
    query: { limit: 2 }
  })
  expect(await admin.call(invoiceRoutes.listInvoices, { query: { cursor } })).toMatchObject({
    items: [{ number: '2027-0001' }],
    nextCursor: null
  })
})

test('the CSV export has the amounts in euros', async ({ server, management }) => {
  await recordTransfer(server, await issueInvoice(server), { amountCents: 19_050 })
  const csv = await management.call(invoiceRoutes.exportInvoices)
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { Number: '2027-0001', Company: 'Halden Partners', VAT: '190', Paid: '190.5', Balance: '999.5' }
  ])
})
