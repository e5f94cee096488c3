import { authRoutes } from '@oriel/contract/auth/routes'
import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { expect, type Page } from '@playwright/test'

import { getConversationId, sendMessages } from '../fixtures/chat'
import { notifyClient } from '../fixtures/notifications'
import { setUnitStatus } from '../fixtures/office'
import { getButton, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'

const getToast = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text })

/** A notification that is created before the socket opens is listed without an alert. */
async function waitForSocket(server, login: string) {
  const { user } = await server.getClient(login)
  await expect.poll(() => server.context.hub.hasConnections(`user:${user.id}`)).toBe(true)
}

/** Headless Chromium shows no notifications and always has the focus, so both are replaced. */
function installNotificationStandIn() {
  globalThis.shownNotifications = []
  document.hasFocus = () => false
  globalThis.Notification = Object.assign(
    function (title, options) {
      const notification = Object.assign(new EventTarget(), { title, ...options, close() {} })
      globalThis.shownNotifications.push(notification)
      return notification
    },
    { permission: 'default', requestPermission: async () => (Notification.permission = 'granted') }
  )
}

test("a toast in the reader's language opens the notification's screen", async ({
  server,
  openApp
}) => {
  const member = await server.getClient('member')
  await member.call(authRoutes.updateCurrentUser, { body: { locale: 'de' } })
  const page = await openApp('member', { path: '/more' })
  await waitForSocket(server, 'member')
  await page.getByRole('heading').first().waitFor()

  const unit = await setUnitStatus(server, { status: 'maintenance' })

  await getButton(getToast(page, 'Einheit 12A: Wartung'), 'Öffnen').click()
  await expect(page).toHaveURL(`${server.url}/app/office?unitId=${unit.id}`)
})

test('the bell counts unread notifications until they are opened or marked', async ({
  server,
  openApp
}) => {
  const member = await server.getClient('member')
  await notifyClient(server, member, { title: 'Lift service', path: '/profile' })
  await notifyClient(server, member, { title: 'Window cleaning', path: '/passkeys' })
  const page = await openApp('member')

  await getButton(page, 'Notifications, 2 unread').click()
  await getButton(page, /Lift service/).click()
  await expect(page).toHaveURL(/profile$/)
  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, '1 unread')).toBeVisible()
  await getButton(page, 'Mark all as read').click()
  await getButton(page, 'Back').click()

  await expect(getButton(page, 'Notifications')).toBeVisible()
})

test('a change on the open screen is marked as read without a toast', async ({
  server,
  openApp
}) => {
  const page = await openApp('member', { path: '/office' })
  await expect(getVisibleText(page, 'Live', { exact: true })).toBeVisible()
  await expect(getVisibleText(page, 'Unit 12A').first()).toBeVisible()

  await setUnitStatus(server, { status: 'maintenance' })

  const member = await server.getClient('member')
  await expect.poll(() => member.listItems(notificationRoutes.getUnreadNotifications)).toEqual([])
  // A toast appears 100 ms after it is requested.
  await page.waitForTimeout(300)
  expect(await getToast(page, 'Maintenance').count()).toBe(0)
})

test('a kind that is switched off reaches the bell without a toast', async ({
  server,
  openApp
}) => {
  const member = await server.getClient('member')
  const page = await openApp('member', { path: '/more' })
  await getButton(page, /^Notifications/).click()
  await page.getByRole('switch', { name: 'Building notices' }).press('Space')
  await expect
    .poll(() => member.call(notificationRoutes.getNotificationSettings))
    .toMatchObject({ mutedKinds: ['notices'] })
  await getButton(page, 'Back').click()
  await page.getByRole('tab', { name: 'Home' }).click()

  await notifyClient(server, member, { kind: 'notices', title: 'Lift service' })

  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible()
  await page.waitForTimeout(300)
  expect(await getToast(page, 'Lift service').count()).toBe(0)
})

test("a desk's browser shows a system notification that opens the conversation", async ({
  server,
  openApp
}) => {
  const page = await openApp('reception', {
    path: '/notifications',
    viewport: WIDE_VIEWPORT,
    isIsolated: true
  })
  await page.addInitScript(installNotificationStandIn)
  await page.reload()
  await getButton(page, 'Turn on').click()
  await expect(getButton(page, 'Turn on')).toBeHidden()
  await waitForSocket(server, 'reception')

  const conversationId = await getConversationId(server)
  await sendMessages(server, 'member', conversationId, ['Has a parcel arrived?'])

  await expect
    .poll(() => page.evaluate(() => globalThis.shownNotifications.map(({ body }) => body)))
    .toEqual(['Has a parcel arrived?'])
  await page.evaluate(() => globalThis.shownNotifications[0].dispatchEvent(new Event('click')))
  await expect(page).toHaveURL(`${server.url}/app/chat/${conversationId}`)
})
