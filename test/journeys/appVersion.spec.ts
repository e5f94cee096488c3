import { APP_VERSION_HEADER } from '@oriel/contract/appVersion'
import { expect } from '@playwright/test'

import { getConversationId } from '../fixtures/chat'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'

test('an outdated app asks for an update and keeps its outbox and drafts', async ({
  openApp,
  server
}) => {
  const page = await openApp('member', { path: `/chat/${await getConversationId(server)}` })
  const composer = getTextbox(page, 'Message Reception')
  await composer.fill('Queued')
  await page.context().setOffline(true)
  await getVisibleText(page, 'Offline').first().waitFor()
  await getButton(page, 'Send').click()
  await composer.fill('Draft')
  const address = page.url()
  await page.goto('about:blank')

  await page.route('**', (route) =>
    route.continue({ headers: { ...route.request().headers(), [APP_VERSION_HEADER]: '0.9.0' } })
  )
  await page.context().setOffline(false)
  await page.goto(address)
  await expect(page.getByText('Update Oriel')).toBeVisible()

  await page.unroute('**')
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Update now').click()])
  await page.goto(address)
  await expect(composer).toHaveValue('Draft')
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible()
})
