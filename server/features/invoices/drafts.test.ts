import { randomUUID } from 'node:crypto'

import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import {
  buildExternalInvoiceInput,
  createCharge,
  createDraft,
  creditInvoice,
  getInvoice,
  issueDrafts,
  issueInvoice,
  runBilling
} from '@oriel/test/fixtures/invoices'
import { getCompanyId } from '@oriel/test/fixtures/management'
import { test } from '@oriel/test/support/serverTest'
import { eq } from 'drizzle-orm'
import { expect } from 'vitest'

import { companies } from '../../db/schema/people'
import { tower } from '../../db/schema/tower'
import { closeCompanyBilling } from './closeCompanyBilling'

test('the run prorates monthly charges by day and adds the one-offs that are due', async ({
  server
}) => {
  await createCharge(server, { startDate: '2027-06-21' })
  await createCharge(server, { kind: 'parking', netCents: 15_000, endDate: '2027-06-07' })
  await createCharge(server, { kind: 'one_off', netCents: 999, startDate: '2027-05-20' })
  await createCharge(server, { kind: 'one_off', startDate: '2027-07-01' })
  await createCharge(server, { endDate: '2027-05-31' })
  const [draft] = await runBilling(server)
  expect(await getInvoice(server, draft)).toMatchObject({
    status: 'draft',
    amountCents: 45_020,
    lines: [
      { startDate: '2027-06-21', endDate: '2027-06-30', netCents: 33_333 },
      { startDate: '2027-06-01', endDate: '2027-06-07', netCents: 3500 },
      { startDate: '2027-05-20', netCents: 999 }
    ]
  })
})

test('lines of 70000 and 5000 cents read back as the number 75000', async ({ server, admin }) => {
  for (const netCents of [70_000, 5000]) await createCharge(server, { netCents, vatBasisPoints: 0 })
  await issueDrafts(server, await runBilling(server))
  expect((await admin.listItems(invoiceRoutes.listInvoices))[0].amountCents).toBe(75_000)
  expect((await admin.call(invoiceRoutes.getInvoiceSummary)).outstandingCents).toBe(75_000)
})

test('parallel and repeated runs and issues bill a charge once', async ({ server, admin }) => {
  await createCharge(server)
  const [drafts] = await Promise.all([runBilling(server), runBilling(server), runBilling(server)])
  await Promise.all([issueDrafts(server, drafts), runBilling(server), issueDrafts(server, drafts)])
  expect(await runBilling(server)).toEqual([])
  expect(await admin.listItems(invoiceRoutes.listInvoices)).toMatchObject([
    { number: '2027-0001', amountCents: 119_000, dueDate: '2027-06-29', status: 'unpaid' }
  ])
})

test("the next month's run repeats a monthly charge but not a one-off", async ({ server }) => {
  await createCharge(server)
  await issueInvoice(server, { netCents: 5000 })
  expect(await runBilling(server, '2027-07')).toMatchObject([{ amountCents: 119_000 }])
})

test('a run more than one month ahead is a field error', async ({ server }) => {
  await expect(runBilling(server, '2027-08')).rejects.toThrow('month_too_far_ahead')
})

test('an admin cannot see a draft', async ({ server, admin }) => {
  const draft = await createDraft(server)
  expect(await admin.listItems(invoiceRoutes.listInvoices)).toEqual([])
  for (const route of [
    invoiceRoutes.getInvoice,
    invoiceRoutes.getInvoicePdf,
    invoiceRoutes.payInvoice
  ]) {
    expect((await admin.request(route, { params: draft })).status).toBe(404)
  }
})

test('changing a charge updates its draft', async ({ server, management }) => {
  const charge = await createCharge(server)
  const [draft] = await runBilling(server)
  await management.call(invoiceRoutes.updateCharge, {
    params: charge,
    body: { ...charge, netCents: 200_000 }
  })
  expect((await getInvoice(server, draft)).amountCents).toBe(238_000)
})

test('a one-off on an issued invoice cannot be deleted', async ({ server, management }) => {
  const charge = await createCharge(server, { kind: 'one_off' })
  await issueDrafts(server, await runBilling(server))
  const { body } = await management.request(invoiceRoutes.deleteCharge, { params: charge })
  expect(body.code).toBe('charge_already_billed')
})

test('a charge is refused for an unknown company, no amount or an end before its start', async ({
  server
}) => {
  const cases = [
    [{ companyId: randomUUID() }, 'not_found'],
    [{ netCents: 0 }, 'amount_too_small'],
    [{ endDate: '2026-12-31' }, 'charge_ends_before_start']
  ]
  for (const [fields, code] of cases)
    await expect(createCharge(server, fields)).rejects.toThrow(code)
})

test('a refused batch names the company and leaves no gap in the numbers', async ({
  server,
  management
}) => {
  const kestrelId = await getCompanyId(server, 'otherAdmin')
  const setLegalName = (legalName) =>
    server.database.update(companies).set({ legalName }).where(eq(companies.id, kestrelId))
  await createCharge(server)
  await createCharge(server, { companyId: kestrelId })
  const drafts = await runBilling(server)
  await setLegalName('')
  await expect(issueDrafts(server, drafts)).rejects.toThrow(
    /company_billing_details_missing.*Kestrel/
  )

  await setLegalName('Kestrel GmbH')
  await Promise.all(drafts.map((draft) => issueDrafts(server, [draft])))
  const issued = await management.listItems(invoiceRoutes.listInvoices)
  expect(issued.map(({ number }) => number)).toEqual(['2027-0002', '2027-0001'])
})

test("issuing needs the tower's bank details", async ({ server }) => {
  await server.database.update(tower).set({ iban: '' })
  await expect(issueInvoice(server)).rejects.toThrow('tower_billing_details_missing')
})

test('numbers restart with the new year in tower time', async ({ server }) => {
  server.clock.setTime('2027-12-31T22:50:00Z')
  expect((await issueInvoice(server)).number).toBe('2027-0001')
  server.clock.setTime('2027-12-31T23:00:00Z')
  expect((await issueInvoice(server)).number).toBe('2028-0001')
})

async function enterExternalInvoice(server, fields) {
  const management = await server.getClient('management')
  return management.call(
    invoiceRoutes.createExternalInvoice,
    await buildExternalInvoiceInput(server, fields)
  )
}

test('an external invoice that stands for the month leaves only one-offs to bill', async ({
  server,
  management
}) => {
  await createCharge(server)
  await createDraft(server, { netCents: 1000 })
  await enterExternalInvoice(server, { coversMonthlyCharges: true })
  expect(await management.listItems(invoiceRoutes.listDrafts)).toMatchObject([
    { amountCents: 1190 }
  ])
  expect(await runBilling(server)).toMatchObject([{ amountCents: 1190 }])
})

test('an additional external invoice does not affect the run', async ({ server }) => {
  await createCharge(server)
  await enterExternalInvoice(server, { coversMonthlyCharges: false })
  expect(await runBilling(server)).toMatchObject([{ amountCents: 119_000 }])
})

test('an external invoice cannot stand for a month that is billed', async ({ server }) => {
  await createCharge(server)
  await issueDrafts(server, await runBilling(server))
  await expect(enterExternalInvoice(server, { coversMonthlyCharges: true })).rejects.toThrow(
    'month_already_billed'
  )
})

test('own and external invoices never share a number', async ({ server }) => {
  await enterExternalInvoice(server, { number: '2027-0001' })
  const { number } = await issueInvoice(server)
  expect(number).toBe('2027-0002')
  await expect(enterExternalInvoice(server, { number })).rejects.toThrow('invoice_number_taken')
})

test("a credited invoice's charges are billed again only on request", async ({ server }) => {
  await creditInvoice(server, await issueInvoice(server, { netCents: 1000 }), { rebill: false })
  await creditInvoice(server, await issueInvoice(server, { netCents: 2000 }), { rebill: true })
  expect(await runBilling(server)).toMatchObject([{ amountCents: 2380 }])
})

async function moveOutHalden(server, endDate) {
  const { user } = await server.getClient('management')
  const viewer = { ...user, userId: user.id, accessRole: 'management' }
  await closeCompanyBilling(server.context, viewer, await getCompanyId(server), endDate)
}

test('a move-out ends the monthly charges on its date', async ({ server }) => {
  await createCharge(server)
  await createCharge(server, { startDate: '2027-07-01' })
  await moveOutHalden(server, '2027-06-15')
  expect(await runBilling(server, '2027-07')).toEqual([])
  expect(await runBilling(server)).toMatchObject([{ amountCents: 59_500 }])
})

test('a move-out mails the open invoices to the billing e-mail', async ({ server }) => {
  await issueInvoice(server)
  await moveOutHalden(server, '2027-06-15')
  await expect
    .poll(() => server.standIns.mail.messages.find(({ subject }) => subject.endsWith('still open')))
    .toMatchObject({ to: 'billing@halden.example', attachments: [{ filename: '2027-0001.pdf' }] })
})
