import { expect } from '@playwright/test'

import { getUnit, setUnitStatus } from '../fixtures/office'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'

test('a status change by staff appears live in My Office and its history', async ({ openApp }) => {
  const member = await openApp('member', { path: '/office' })
  const staff = await openApp('management')
  await getVisibleText(member, 'Live', { exact: true }).waitFor()

  await getButton(staff, /^Unit 12A/).click()
  await staff.getByRole('radio', { name: 'Maintenance' }).click()
  await getTextbox(staff, 'What is happening').fill('Air handling unit being replaced')
  await getButton(staff, 'Update status').click()

  await expect(getButton(staff, /^Unit 12A, Halden Partners, Maintenance/)).toBeVisible()
  await expect(member.getByRole('main').getByText('Air handling unit being replaced')).toBeVisible()
  await getButton(member, 'Status history').click()
  await expect(getVisibleText(member, /^Today, 09:/)).toBeVisible()
})

test("a colleague's change is pointed out before it can be overwritten", async ({
  openApp,
  server
}) => {
  const staff = await openApp('management')
  await getButton(staff, /^Unit 12A/).click()
  await staff.getByRole('radio', { name: 'Vacating' }).click()
  await setUnitStatus(server, { status: 'maintenance', note: 'Leak' })

  await expect(
    staff.getByText('A colleague has just changed this unit to: Maintenance · Leak')
  ).toBeVisible()
  await expect(getButton(staff, 'Update status')).toBeDisabled()
  await getButton(staff, 'Continue with my change').click()
  await getButton(staff, 'Update status').click()
  await expect.poll(async () => (await getUnit(server)).status).toBe('vacating')
})

test("Home flags trouble in a company's other unit", async ({ openApp, server }) => {
  await setUnitStatus(server, { status: 'maintenance' }, { unitNumber: '15A' })
  const page = await openApp('otherMember')
  await getButton(page, 'Unit 15A · Maintenance').click()
  await expect(getVisibleText(page, 'Level 15 · 340')).toBeVisible()
})

test('a cold start without the server draws Home and My Office from the cache', async ({
  openApp
}) => {
  const page = await openApp('member')
  await page.waitForFunction(() =>
    ['B2-14', 'rooftop', '12A'].every((text) => JSON.stringify(localStorage).includes(text))
  )
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort()
  )
  await page.reload()

  await expect(getVisibleText(page, /^Updated .*\d\d:\d\d$/)).toBeVisible()
  await getVisibleText(page, 'Unit 12A').click()
  await expect(getVisibleText(page, 'Bay B2-14')).toBeVisible()
  await expect(getVisibleText(page, 'Live', { exact: true })).toHaveCount(0)
})

test('"Contact management" sends a live unit card', async ({ openApp, server }) => {
  const page = await openApp('member', { path: '/office' })
  await getVisibleText(page, 'Bay B2-14').waitFor()
  await getButton(page, 'Contact management').click()
  await getTextbox(page, 'Message Management').fill('Will it be noisy?')
  await getButton(page, 'Send').click()
  await expect(page.getByTestId('message-bubble')).toContainText('Unit 12A · Active')
  await setUnitStatus(server, { status: 'maintenance' })
  await expect(page.getByTestId('message-bubble')).toContainText('Unit 12A · Maintenance')
})
