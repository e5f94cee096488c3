import { WEB_APP_DIRECTORY } from '@oriel/server/lib/paths'
import { expect } from '@playwright/test'

import { issueInvoice } from '../fixtures/invoices'
import { submitTestCardInBrowser } from '../fixtures/payments'
import { getButton, getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'
import { startTestServer } from '../support/testServer'

const PAY_LABEL = 'Pay €1,190.00'

const getStatus = (page, status: string) => getVisibleText(page, status, { exact: true })

async function openUnpaidInvoice(server, openApp) {
  const { id } = await issueInvoice(server)
  return openApp('admin', { path: `/invoices/${id}` })
}

test('acceptance 9: a paid invoice goes to processing, then to paid with a receipt', async ({
  server,
  openApp
}) => {
  await issueInvoice(server)
  const { simulator } = server.standIns.payments
  simulator.deliversWebhooks = false
  const page = await openApp('admin')
  await getButton(page, /^1 Unpaid invoice/).click()
  await getButton(page, /June 2027-0001/).click()
  await getButton(page, PAY_LABEL).click()
  await submitTestCardInBrowser(page)
  await expect(page.frameLocator('iframe').getByText('Back to Oriel')).toBeVisible()
  await expect(getStatus(page, 'Processing')).toBeVisible()
  await expect(page.getByText('Pay by bank transfer')).toHaveCount(0)

  await simulator.deliverWebhook(simulator.webhooks[0])

  await expect(getVisibleText(page, 'Payment received')).toBeVisible()
  await expect(getVisibleText(page, 'Card ending 4242')).toBeVisible()
  await getButton(page, 'Done').click()
  await expect(getStatus(page, 'Paid')).toBeVisible()
  await expect(getButton(page, PAY_LABEL)).toHaveCount(0)
})

test('no toast repeats on the receipt that the invoice is paid', async ({ server, openApp }) => {
  const page = await openUnpaidInvoice(server, openApp)
  await getButton(page, PAY_LABEL).click()
  // The notification reaches the app after the receipt has opened.
  await page.route('**/notifications/unread', async (route) => {
    await getVisibleText(page, 'Payment received').waitFor()
    await route.continue()
  })
  const paidResponse = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/notifications/unread') && /is paid/.test(await response.text())
  )
  await submitTestCardInBrowser(page)
  await paidResponse
  await getButton(page, 'Done').click()
  await getStatus(page, 'Paid').waitFor()

  // A retrying assertion would pass once the toast has timed out.
  expect(await page.getByText(/is paid/).count()).toBe(0)
})

test('a declined card shows the failed state, and a second card pays', async ({
  server,
  openApp
}) => {
  const page = await openUnpaidInvoice(server, openApp)
  await getButton(page, PAY_LABEL).click()
  await submitTestCardInBrowser(page, 'decline')
  await expect(getStatus(page, 'Failed')).toBeVisible()
  await expect(getVisibleText(page, 'The card was declined')).toBeVisible()

  await getButton(page, 'Try again').click()
  await submitTestCardInBrowser(page)
  await expect(getVisibleText(page, 'Payment received')).toBeVisible()
})

test('a closed payment sheet can be resumed or cancelled, also after a reload', async ({
  server,
  openApp
}) => {
  const page = await openUnpaidInvoice(server, openApp)
  await getButton(page, PAY_LABEL).click()
  await page.frameLocator('iframe').getByLabel('Card number').waitFor()
  await page.reload()
  await expect(getButton(page, PAY_LABEL)).toBeDisabled()

  await getButton(page, 'Resume or cancel').click()
  await getButton(page, 'Resume payment').click()
  await page.frameLocator('iframe').getByLabel('Card number').waitFor()
  await getButton(page, 'Close').click()
  await getButton(page, 'Cancel payment').click()
  await expect(getStatus(page, 'Unpaid')).toBeVisible()
  await expect(getButton(page, PAY_LABEL)).toBeEnabled()
})

test('offline, Pay is replaced by a message', async ({ server, openApp }) => {
  const page = await openUnpaidInvoice(server, openApp)
  await getButton(page, 'Open the PDF').waitFor()
  await page.context().setOffline(true)
  await expect(getVisibleText(page, 'Payments need a connection')).toBeVisible()
  await expect(getButton(page, PAY_LABEL)).toHaveCount(0)
})

test.describe('without a payment provider', () => {
  test.use({
    async server({ browserName: _browserName }, provide) {
      const server = await startTestServer({
        webAppDirectory: WEB_APP_DIRECTORY,
        environment: {
          HYPERSWITCH_URL: '',
          HYPERSWITCH_API_KEY: '',
          HYPERSWITCH_WEBHOOK_SECRET: ''
        }
      })
      await provide(server)
      await server.stop()
    }
  })

  test('the invoice shows the bank details instead of Pay', async ({ server, openApp }) => {
    const page = await openUnpaidInvoice(server, openApp)
    await expect(getVisibleText(page, 'DE89 3704 0044 0532 0130 00')).toBeInViewport()
    await expect(getButton(page, PAY_LABEL)).toHaveCount(0)
  })
})
