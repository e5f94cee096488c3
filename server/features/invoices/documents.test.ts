import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import {
  BLANK_PDF,
  buildExternalInvoiceInput,
  createCharge,
  creditInvoice,
  extractPdfPages,
  issueInvoice
} from '@oriel/test/fixtures/invoices'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { companies, users } from '../../db/schema/people'
import { tower } from '../../db/schema/tower'

async function readPages(client, invoice, kind = 'invoice') {
  return extractPdfPages(
    await client.call(invoiceRoutes.getInvoicePdf, { params: invoice, query: { kind } })
  )
}

test('the PDF has both parties, the VAT per rate and the bank details', async ({
  server,
  admin
}) => {
  await createCharge(server, { netCents: 5000, vatBasisPoints: 700 })
  const [text] = await readPages(admin, await issueInvoice(server))
  const expectedParts = [
    'Invoice 2027-0001',
    'Meridian Tower Verwaltungs GmbH',
    'VAT ID DE123456789',
    'Halden Partners GmbH Meridianplatz 1',
    'VAT 19% on €1,000.00 €190.00',
    'VAT 7% on €50.00 €3.50',
    'Please pay €1,243.50 by 29 June 2027.',
    'IBAN DE89 3704 0044 0532 0130 00'
  ]
  for (const part of expectedParts) expect(text).toContain(part)
})

test('Polish and Greek letters and symbols survive in the PDF', async ({ server, admin }) => {
  await server.database.update(companies).set({ legalName: 'Łódź Ωμέγα Ltd' })
  const [text] = await readPages(
    admin,
    await issueInvoice(server, { description: '120 m², €1,250.00' })
  )
  expect(text).toContain('Łódź Ωμέγα Ltd')
  expect(text).toContain('120 m², €1,250.00')
})

test("the PDF is in the language of the company's admin", async ({ server, admin }) => {
  await server.database.update(users).set({ locale: 'de' })
  const [text] = await readPages(admin, await issueInvoice(server))
  expect(text).toContain('Bitte zahlen Sie 1.190,00 € bis zum 29. Juni 2027.')
})

test('a PDF that is first opened later has the details of the issue date', async ({
  server,
  admin
}) => {
  await server.database.update(companies).set({ billingEmail: null })
  const invoice = await issueInvoice(server)
  await server.database.update(tower).set({ legalName: 'New Owner AG' })
  const [text] = await readPages(admin, invoice)
  expect(text).toContain('Meridian Tower Verwaltungs GmbH')
  expect(text).not.toContain('New Owner AG')
})

test('a long invoice continues on numbered pages and loses no line', async ({ server, admin }) => {
  await Promise.all(
    Array.from({ length: 20 }, () => createCharge(server, { description: 'Parking bay' }))
  )
  const pages = await readPages(admin, await issueInvoice(server))
  expect(pages.join().match(/Parking bay/g)).toHaveLength(20)
  expect(pages[1]).toContain(`2 / ${pages.length}`)
})

test('the credit note names the invoice and negates its total', async ({ server, admin }) => {
  const invoice = await creditInvoice(server, await issueInvoice(server))
  const [text] = await readPages(admin, invoice, 'credit_note')
  for (const part of [
    'Credit note CN-2027-0001',
    'cancels invoice 2027-0001',
    'Total -€1,190.00'
  ]) {
    expect(text).toContain(part)
  }
})

test('issuing mails the stored PDF to the billing e-mail', async ({ server, admin }) => {
  const content = await admin.call(invoiceRoutes.getInvoicePdf, {
    params: await issueInvoice(server)
  })
  await expect
    .poll(() => server.standIns.mail.messages.find(({ to }) => to === 'billing@halden.example'))
    .toMatchObject({ attachments: [{ base64: content.toString('base64') }] })
})

test('an external invoice serves the uploaded PDF', async ({ server, admin, management }) => {
  const invoice = await management.call(
    invoiceRoutes.createExternalInvoice,
    await buildExternalInvoiceInput(server)
  )
  expect(await admin.call({ method: 'GET', path: invoice.pdfUrl })).toEqual(BLANK_PDF)
})

test('an upload that is not a complete PDF is refused', async ({ server, management }) => {
  const { query } = await buildExternalInvoiceInput(server)
  for (const body of [Buffer.from('<html>'), Buffer.alloc(0), BLANK_PDF.subarray(0, 60)]) {
    const response = await management.request(invoiceRoutes.createExternalInvoice, { query, body })
    expect(response.body.code).toBe('pdf_unreadable')
  }
})
