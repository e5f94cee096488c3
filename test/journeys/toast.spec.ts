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
  await getButton(page, 'Back').click()
  await getButton(page, /Unit 12A/).hover({ position: { x: 100, y: 4 } })
  await page.mouse.down()
  await notifyClient(server, await server.getClient('member'))
  await expect(page.getByTestId('toast')).toBeInViewport({ ratio: 1 })

  await page.mouse.up()

  await expect(page.getByRole('heading', { name: 'My Office' })).toBeVisible()
})
