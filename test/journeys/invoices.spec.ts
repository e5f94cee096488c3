import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'

import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import { managementRoutes } from '@oriel/contract/management/routes'
import { expect } from '@playwright/test'

import {
  BLANK_PDF,
  createCharge,
  issueInvoice,
  recordTransfer,
  runBilling
} from '../fixtures/invoices'
import { callAsManagement, getCompanyId } from '../fixtures/management'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'

const require = createRequire(import.meta.url)
// Playwright loads the app's modules as CommonJS.
const { buildViewerPage } = require('../../mobile/lib/pdf/viewerPage')

/** A one-line invoice has about twice as many, and a blank page has none. */
const MIN_DARK_PIXEL_COUNT = 4000

function countDarkPixels(canvas: HTMLCanvasElement) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
  let count = 0
  for (let index = 0; index < data.length; index += 4) {
    if (data[index] < 128 && data[index + 3] === 255) count++
  }
  return count
}

test('acceptance 10: a member has no Invoices entry, and the direct route answers 403', async ({
  server,
  openApp
}) => {
  const invoice = await issueInvoice(server)
  const page = await openApp('member')
  await getVisibleText(page, 'Unit 12A').waitFor()
  await page.getByRole('tab', { name: 'More' }).click()
  await getButton(page, 'Sign out').waitFor()
  await expect(page.getByText(/invoice/i)).toHaveCount(0)

  await page.goto(`${server.url}/app/invoices/${invoice.id}`)
  await expect(getVisibleText(page, 'No access')).toBeVisible()
  const member = await server.getClient('member')
  expect((await member.request(invoiceRoutes.listInvoices)).status).toBe(403)
})

test('an admin opens an invoice from More, sees its PDF and downloads it', async ({
  server,
  openApp
}) => {
  await issueInvoice(server)
  const page = await openApp('admin', { path: '/more' })
  await getButton(page, /^Invoices/).click()
  await getButton(page, /June 2027-0001/).click()
  await getButton(page, 'Open the PDF').click()
  await page.waitForURL(/document$/)
  const firstPage = page.getByRole('img', { name: /^Page 1: .*Invoice 2027-0001/ })
  expect(await firstPage.evaluate(countDarkPixels)).toBeGreaterThan(MIN_DARK_PIXEL_COUNT)

  const download = page.waitForEvent('download')
  await getButton(page, 'Download').click()
  expect((await download).suggestedFilename()).toBe('2027-0001.pdf')
})

test("the phones' viewer page draws page 1 without any request", async ({ server, page }) => {
  const admin = await server.getClient('admin')
  const content = await admin.call(invoiceRoutes.getInvoicePdf, {
    params: await issueInvoice(server)
  })
  const scripts = await Promise.all(
    ['pdf.min.mjs', 'pdf.worker.min.mjs'].map((name) =>
      readFile(require.resolve(`pdfjs-dist/legacy/build/${name}`), 'utf8')
    )
  )
  const requestedUrls = []
  page.on('request', (request) => requestedUrls.push(request.url()))
  await page.evaluate(() => {
    window.messages = []
    window.ReactNativeWebView = { postMessage: (message) => window.messages.push(message) }
  })

  await page.setContent(buildViewerPage(scripts))
  await page.evaluate((base64) => window.renderPdf(base64, false), content.toString('base64'))

  expect(await page.evaluate(() => window.messages)).toEqual(['ready', 'rendered'])
  expect(await page.locator('canvas').evaluate(countDarkPixels)).toBeGreaterThan(
    MIN_DARK_PIXEL_COUNT
  )
  expect(requestedUrls).toEqual([])
})

test('management adds a charge, runs the month and issues, and the admin sees it live', async ({
  openApp
}) => {
  const admin = await openApp('admin', { path: '/invoices' })
  await getVisibleText(admin, 'No invoices yet').waitFor()
  const page = await openApp('management', { path: '/billing' })
  await getButton(page, /^Charges/).click()
  await getTextbox(page, 'Search companies').fill('halden')
  await getButton(page, /^Halden Partners/).click()
  await getButton(page, 'Add a charge').click()
  await getTextbox(page, 'Net per month (€)').fill('3.000')
  await getButton(page, 'Save').click()
  await expect(page.getByText('This can be read in two ways')).toBeVisible()
  await getTextbox(page, 'Net per month (€)').fill('3.000,00')
  await getButton(page, 'Save').click()
  await page.getByRole('dialog').waitFor({ state: 'hidden' })

  await getButton(page, 'Back').click()
  await getButton(page, 'Back').click()
  await getButton(page, /^Monthly run/).click()
  await getButton(page, 'Make drafts').click()
  await getButton(page, 'Issue invoice').click()
  await getButton(page.getByRole('dialog'), 'Issue invoice').click()

  // 16 of June's 30 days, plus 19% VAT.
  await expect(getButton(admin, /2027-0001.*€1,904.00 Unpaid/)).toBeVisible()
})

test('a run that lacks billing details links to them, and then stays on its month', async ({
  server,
  openApp
}) => {
  const { companyId } = await createCharge(server)
  await runBilling(server, '2027-06')
  await runBilling(server, '2027-07')
  await callAsManagement(server, managementRoutes.updateCompany, {
    params: { id: companyId },
    body: { legalName: '' }
  })
  const page = await openApp('management', { path: '/billing/run' })
  const confirmButton = getButton(page.getByRole('dialog'), 'Issue invoice')
  await getButton(page, 'Issue invoice').click()
  await confirmButton.click()
  await getButton(page, 'Add the details').click()
  await getTextbox(page, 'Legal name').fill('Halden Partners GmbH')
  await getButton(page, 'Save').click()
  await confirmButton.click()

  await expect(getVisibleText(page, 'No drafts for June 2027')).toBeVisible()
})

test("a company's page leads to its invoice, whose transfer is reversed", async ({
  server,
  openApp
}) => {
  await issueInvoice(server, { companyId: await getCompanyId(server, 'otherAdmin') })
  const { companyId } = await recordTransfer(server, await issueInvoice(server))
  const page = await openApp('management', { path: `/manage/companies/${companyId}` })
  await getButton(page, /^Invoices/).click()
  await expect(getButton(page, /€1,190.00/)).toHaveText([/Halden Partners/])
  await getButton(page, /^Halden Partners/).click()
  await getButton(page, /Bank transfer/).click()
  await getButton(page, 'Reverse transfer').click()
  await getButton(page.getByRole('dialog'), 'Reverse transfer').click()
  await getButton(page, 'Done').click()

  await expect(getVisibleText(page, 'Unpaid', { exact: true })).toBeVisible()
})

test('crediting a partly transferred invoice leads to its refund', async ({ server, openApp }) => {
  await issueInvoice(server)
  const page = await openApp('management', { path: '/billing' })
  await getButton(page, /^Halden Partners/).click()
  await getButton(page, 'Record a transfer').click()
  await getTextbox(page, 'Amount received (€)').fill('110,7')
  await getButton(page, 'Record transfer').click()
  await expect(getVisibleText(page, '€1,079.30 still to pay Due')).toBeVisible()

  await getButton(page, 'Cancel with a credit note').click()
  await getTextbox(page, 'Reason').fill('Wrong floor area')
  await getButton(page, 'Issue credit note').click()
  await expect(getVisibleText(page, 'Cancelled by credit note CN-2027-0001')).toBeVisible()

  await page.goto(`${server.url}/app/billing`)
  await getButton(page, 'Refunds due').click()
  await getButton(page, 'Record the refund').click()
  await expect(page.getByRole('dialog', { name: 'Have you refunded €110.70?' })).toBeVisible()
  await getButton(page, 'Mark as refunded').click()
  await expect(getVisibleText(page, 'Nothing to refund')).toBeVisible()
})

test('management enters an invoice with its own number and PDF', async ({ openApp }) => {
  const page = await openApp('management', { path: '/billing' })
  await getButton(page, 'Enter an invoice').click()
  await getButton(page, /^Company:/).click()
  await page.getByRole('radio', { name: 'Halden Partners' }).click()
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, /^PDF:/).click()
  await (
    await fileChooser
  ).setFiles({ name: 'RE-77.pdf', mimeType: 'application/pdf', buffer: BLANK_PDF })
  await getTextbox(page, 'Invoice number').fill('RE-77')
  await getTextbox(page, 'Total including VAT (€)').fill('1.234,56')
  await getButton(page, 'Send to the tenant').click()

  await expect(page.getByRole('heading', { name: 'Invoice RE-77' })).toBeVisible()
  await expect(getVisibleText(page, '€1,234.56')).toBeVisible()
  await expect(getButton(page, 'Open the PDF')).toBeVisible()
})
