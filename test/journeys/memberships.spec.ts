import { expect, type Page } from '@playwright/test'

import {
  createApprovedMembership,
  getOwnMembership,
  joinPlan,
  offerAmenities,
  scheduleChange
} from '../fixtures/memberships'
import { submitTestCardInBrowser } from '../fixtures/payments'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'
import { decodeDrawnQrCode } from '../support/qrImages'

const getAccessQr = (page: Page) => page.getByRole('img', { name: 'Access QR code' })

async function joinGymPlan(page: Page, billingLabel: RegExp) {
  await page.getByRole('radio', { name: /^Gym €49.00/ }).click()
  await page.getByRole('radio', { name: billingLabel }).click()
  await getButton(page, 'Join').click()
}

async function expectStatus(page: Page, status: 'Pending' | 'Active') {
  await expect(getVisibleText(page, status, { exact: true })).toBeVisible()
  await expect(getAccessQr(page)).toHaveCount(status === 'Active' ? 1 : 0)
}

test('acceptance check 11: a membership on the company invoice is pending until approved', async ({
  openApp,
  server
}) => {
  await offerAmenities(server)
  const member = await openApp('member', { path: '/amenities' })
  const admin = await openApp('admin', { path: '/company/memberships' })
  await getButton(member, /^Gym 06:00–23:00.*For members/).click()
  await expect(getVisibleText(member, /Private changing rooms and showers/)).toBeVisible()
  await getButton(member, 'Back').click()
  await getButton(member, /^Sauna/).click()
  await getButton(member, 'See membership').click()
  await expect(member.getByRole('radio', { name: /^Gym & Spa/ })).toBeChecked()
  await joinGymPlan(member, /^Company invoice/)
  await expectStatus(member, 'Pending')

  await getButton(admin, /^Jonas Weber Gym/).click()
  await getButton(admin, 'Approve').click()
  await expectStatus(member, 'Active')
  await member.goto(`${server.url}/app/office`)
  await expect(getVisibleText(member, '06:00–23:00')).toBeVisible()
})

test('acceptance check 11: a card membership is pending until paid, and has a receipt', async ({
  openApp,
  server
}) => {
  await offerAmenities(server)
  const page = await openApp('member', { path: '/membership' })
  await joinGymPlan(page, /^Card/)
  await page.getByRole('dialog', { name: 'Pay by card' }).waitFor()
  await expect(page.getByText('Withdraw request')).toHaveCount(0)
  await submitTestCardInBrowser(page, 'decline')
  await expect(getVisibleText(page, /card was declined/)).toBeVisible()
  await expectStatus(page, 'Pending')

  await getButton(page, 'Try again').click()
  await submitTestCardInBrowser(page, 'success')
  await expectStatus(page, 'Active')
  await getButton(page, 'Receipts').click()
  await getButton(page, /^June 2027 Gym €26.13/).click()
  await expect(getVisibleText(page, /including €4.17 VAT/)).toBeVisible()
})

test("a declined request shows the admin's reason above the plans", async ({ openApp, server }) => {
  await joinPlan(server)
  const member = await openApp('member', { path: '/membership' })
  const admin = await openApp('admin', { path: '/company/memberships' })
  await getButton(admin, /^Jonas Weber Gym/).click()
  await getButton(admin, 'Decline').click()
  await getTextbox(admin, 'Reason (optional)').fill('After probation')
  await getButton(admin, 'Decline request').click()
  await expect(
    getVisibleText(member, /declined your last request: “After probation”/)
  ).toBeVisible()
  await expect(getButton(member, 'Join')).toBeVisible()
})

test('a scheduled change is shown, replaced after a warning, and undone', async ({
  openApp,
  server
}) => {
  await createApprovedMembership(server)
  const page = await openApp('member', { path: '/membership' })
  await getButton(page, 'Change plan').click()
  await getButton(page.getByRole('dialog'), 'Change plan').click()
  const callout = getVisibleText(page, 'Changes to Gym & Spa on 1 Jul 2027, at €79.00 a month.')
  await expect(callout).toBeVisible()

  await getButton(page, 'Pause membership').click()
  await expect(getVisibleText(page, 'This cancels your change of plan.')).toBeVisible()
  await getButton(page.getByRole('dialog'), 'Pause membership').click()
  await expect(getVisibleText(page, 'Pauses on 1 Jul 2027.')).toBeVisible()
  await expect(callout).toHaveCount(0)

  await getButton(page, 'Undo').click()
  await expect(getVisibleText(page, 'Pauses on 1 Jul 2027.')).toHaveCount(0)
})

test('the drawn QR decodes in both themes, and the scanner names its holder', async ({
  openApp,
  server
}) => {
  await createApprovedMembership(server)
  const { code } = (await getOwnMembership(server)).pass
  for (const colorScheme of ['light', 'dark']) {
    const member = await openApp('member', { path: '/membership', colorScheme })
    expect(await decodeDrawnQrCode(getAccessQr(member))).toBe(code)
  }

  const staff = await openApp('reception', { path: '/scanner' })
  const requestedPaths = []
  staff.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname))
  await getTextbox(staff, 'Pass code').fill(code)
  await getTextbox(staff, 'Pass code').press('Enter')
  await expect(getVisibleText(staff, 'Valid member pass')).toBeVisible()
  await expect(getVisibleText(staff, 'Jonas Weber')).toBeVisible()
  expect(requestedPaths.filter((path) => path.endsWith('/scan'))).toEqual(['/memberships/scan'])
})

test('without the server, the cached QR shows until its last active day', async ({
  openApp,
  server
}) => {
  await scheduleChange(server, await createApprovedMembership(server), { type: 'end' })
  const page = await openApp('member', { path: '/membership', isIsolated: true })
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('gym:'))
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort()
  )

  await page.clock.setSystemTime('2027-06-30T21:00:00Z')
  await page.reload()
  await expect(getVisibleText(page, 'Offline', { exact: true })).toBeVisible()
  await expectStatus(page, 'Active')
  await page.clock.setSystemTime('2027-06-30T22:00:00Z')
  await page.reload()
  await expect(getVisibleText(page, 'This pass is out of date')).toBeVisible()
  await expect(getAccessQr(page)).toHaveCount(0)
})

test('management sets up the gym and a plan in a tower without amenities', async ({ openApp }) => {
  const member = await openApp('member', { path: '/amenities' })
  const manager = await openApp('management', { path: '/amenities' })
  await expect(getVisibleText(member, 'No amenities yet')).toBeVisible()

  await getButton(manager, 'Set up amenities').click()
  await getButton(manager, 'Gym Not offered').click()
  await manager.getByRole('switch', { name: 'Offered' }).click()
  await getButton(manager, 'Save').click()
  await getButton(manager, 'Add a plan').click()
  await getTextbox(manager, 'Name').fill('Early')
  await getTextbox(manager, 'Monthly price, including VAT').fill('29,5')
  await getButton(manager, 'Save').click()

  await expect(getButton(member, /^Gym 07:00–21:00.*Open now/)).toBeVisible()
  await expect(getVisibleText(member, 'From €29.50 a month')).toBeVisible()
})
