import { expect } from '@playwright/test'

import { notifyClient } from '../fixtures/notifications'
import { getButton, getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'

test('a toast that covers a pressed button does not swallow the click', async ({
  openApp,
  server
}) => {
  const page = await openApp('member', { path: '/office' })
  await getVisibleText(page, 'Live', { exact: true }).waitFor()
  await page.waitForLoadState('networkidle')
  await getButton(page, 'Back').hover()
  await page.mouse.down()
  await notifyClient(server, await server.getClient('member'))
  await expect(page.getByTestId('toast')).toBeInViewport({ ratio: 1 })

  await page.mouse.up()

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})
