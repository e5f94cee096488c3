import { getPassPayload } from '@oriel/contract/visits/passCodes'
import { visitRoutes } from '@oriel/contract/visits/routes'
import { expect } from '@playwright/test'

import {
  cancelVisit,
  createArrivedVisit,
  createVisit,
  CURRENT_WINDOW,
  setTowerTime
} from '../fixtures/visits'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'
import { decodeDrawnQrCode } from '../support/qrImages'

const getPassQrCode = (page) => page.getByRole('img', { name: 'QR code of the pass' })

async function enterCode(page, code: string) {
  await getTextbox(page, 'Pass code').fill(code)
  await getButton(page, 'Check').click()
}

async function submitInvitation(page, label = 'Create pass') {
  await getButton(page, label).click()
  await getButton(page.getByRole('dialog', { name: 'Share pass' }), 'Close').click()
  await page.getByRole('dialog').waitFor({ state: 'detached' })
}

async function confirmAction(page, label: string) {
  await getButton(page, label).click()
  await getButton(page.getByRole('dialog'), label).click()
  await page.getByRole('dialog').waitFor({ state: 'detached' })
}

test('acceptance 7: a pass for 14:00–15:00 is refused at 12:30 and admits at 13:15', async ({
  openApp,
  server
}) => {
  const host = await openApp('member', { path: '/visitors/invite' })
  await getTextbox(host, "Visitor's name").fill('Sofia Brandt')
  await getButton(host, /^Arrives from/).click()
  await host.getByRole('radio', { name: '14' }).click()
  await getButton(host, 'Done').click()
  await submitInvitation(host)
  await expect(getVisibleText(host, '14:00–15:00')).toBeVisible()
  const code = await decodeDrawnQrCode(getPassQrCode(host))
  const staff = await openApp('reception', { path: '/queue' })
  await getButton(staff, 'Scan pass').click()

  setTowerTime(server, '12:30')
  await enterCode(staff, code)
  await expect(getVisibleText(staff, 'Pass not valid now')).toBeVisible()

  setTowerTime(server, '13:15')
  await enterCode(staff, code)
  await expect(getVisibleText(staff, 'Arrived', { exact: true })).toBeVisible()
  await expect(getVisibleText(host, 'Arrived at 13:15')).toBeVisible()
})

test('acceptance 8: a pass that the host cancelled is revoked', async ({ openApp, server }) => {
  const { id } = await createVisit(server, CURRENT_WINDOW)
  const host = await openApp('member', { path: `/visitors/${id}` })
  const code = await decodeDrawnQrCode(getPassQrCode(host))
  await confirmAction(host, 'Cancel visit')
  await expect(getPassQrCode(host)).toHaveCount(0)

  const staff = await openApp('reception', { path: '/scanner' })
  await getVisibleText(staff, 'No access to the camera').waitFor()
  await getButton(staff, 'Allow camera').click()
  await getVisibleText(staff, "allow it in your browser's settings").waitFor()
  await enterCode(staff, code)
  await expect(getVisibleText(staff, 'Pass revoked')).toBeVisible()
})

test('an offline scan has no verdict until the server answers', async ({ openApp, server }) => {
  const visit = await createVisit(server, CURRENT_WINDOW)
  const staff = await openApp('reception', { path: '/scanner', viewport: WIDE_VIEWPORT })
  await getButton(staff, /^Sofia Brandt/).waitFor()
  await staff.context().setOffline(true)
  await cancelVisit(server, visit)

  await enterCode(staff, getPassPayload(visit))
  await expect(getVisibleText(staff, 'Pass not checked')).toBeVisible()
  await staff.context().setOffline(false)
  await getButton(staff, 'Retry').click()
  await expect(getVisibleText(staff, 'Pass revoked')).toBeVisible()
})

test('a USB scanner checks in one visitor after another without a click', async ({
  openApp,
  server
}) => {
  const staff = await openApp('reception', { path: '/scanner', viewport: WIDE_VIEWPORT })
  await getTextbox(staff, 'Pass code').waitFor()
  for (const visitorName of ['Ada Byron', 'Ben Okri']) {
    const visit = await createVisit(server, { ...CURRENT_WINDOW, visitorName })
    await staff.keyboard.type(`${getPassPayload(visit)}\n`)
    await expect(staff.getByRole('alert')).toHaveText(new RegExp(`Arrived.*${visitorName}`))
  }
})

test('a desk keeps the focus in the code field after a typed code', async ({ openApp, server }) => {
  const { passCode } = await createVisit(server, CURRENT_WINDOW)
  const staff = await openApp('reception', { path: '/scanner', viewport: WIDE_VIEWPORT })
  await getTextbox(staff, 'Pass code').pressSequentially(`${passCode}\n`)
  await getButton(staff, 'Scan next').waitFor()
  await expect(getTextbox(staff, 'Pass code')).toBeFocused()
})

test('the pass in both themes and its shared page hold the exact payload', async ({
  openApp,
  server
}) => {
  const { id, passToken } = await createVisit(server)
  const expectedPayload = `visit:${id}:${passToken}`
  const page = await openApp('member', {
    path: `/visitors/${id}`,
    permissions: ['clipboard-read', 'clipboard-write']
  })
  expect(await decodeDrawnQrCode(getPassQrCode(page))).toBe(expectedPayload)
  await page.emulateMedia({ colorScheme: 'dark' })
  expect(await decodeDrawnQrCode(getPassQrCode(page))).toBe(expectedPayload)

  await getButton(page, 'Share pass').click()
  await getButton(page, 'Copy link').click()
  await getVisibleText(page, 'Link copied').waitFor()
  const visitor = await page.context().browser().newPage({ javaScriptEnabled: false })
  await visitor.goto(await page.evaluate(() => navigator.clipboard.readText()))
  expect(await decodeDrawnQrCode(visitor.getByRole('figure'))).toBe(expectedPayload)
})

test('a draft with a past visitor and a new guest creates a pass for each', async ({
  openApp,
  server
}) => {
  await createVisit(server, { plate: 'NBX 204' })
  setTowerTime(server, '09:00', '2027-06-16')
  const page = await openApp('member', { path: '/visitors/invite' })
  await getButton(page, 'Sofia Brandt').click()
  await getButton(page, 'Add a guest').click()
  await getTextbox(page, "Visitor's name").last().fill('Ben Okri')
  await getButton(page, /^Host/).click()
  await getButton(page, /^Aiko Sato/).click()
  await page.waitForFunction(() => /hostName[\\":]+Aiko/.test(JSON.stringify(localStorage)))
  await page.reload()
  await submitInvitation(page, 'Create 2 passes')
  await getButton(page, 'Ben Okri').click()

  const host = await server.getClient('colleague')
  const visits = await host.listItems(visitRoutes.listVisits)
  expect(visits.map(({ visitorName, plate }) => [visitorName, plate]).sort()).toEqual([
    ['Ben Okri', null],
    ['Sofia Brandt', 'NBX 204']
  ])
  expect(await decodeDrawnQrCode(getPassQrCode(page))).toBe(
    getPassPayload(visits.find(({ plate }) => !plate))
  )
})

test('a past visitor is invited again from the list', async ({ openApp, server }) => {
  await createVisit(server)
  setTowerTime(server, '09:00', '2027-06-16')
  const page = await openApp('member', { path: '/bookings?view=visitors' })
  await getButton(page, 'Past').click()
  await getButton(page, 'Invite Sofia Brandt again').click()
  await submitInvitation(page)
  await getButton(page, 'Back').click()
  await getButton(page, 'Upcoming').click()
  await expect(getButton(page, /^Sofia Brandt 10:00–11:00 Northgate Audit Expected/)).toBeVisible()
})

test('reception finds a new visit by plate, and checks it in and out', async ({
  openApp,
  server
}) => {
  await createVisit(server, { visitorName: 'Ben Okri' })
  const page = await openApp('reception')
  await getButton(page, /Visitors due/).click()
  await getButton(page, 'Due 1').waitFor()
  await createVisit(server, { plate: 'NBX 204' })
  await getButton(page, /^Sofia Brandt/).waitFor()
  await getTextbox(page, 'Name, company or plate').fill('nbx2')
  await expect(getButton(page, /^Ben Okri/)).toHaveCount(0)

  await confirmAction(page, 'Check in')
  await expect(getButton(page, 'On site 1')).toBeVisible()
  await confirmAction(page, 'Check out')
  await expect(getButton(page, /^Sofia Brandt.*Checked out 09:/)).toBeVisible()
})

test('a walk-in is on the printed list of who is on site', async ({ openApp, server }) => {
  await createArrivedVisit(server)
  await createVisit(server, { visitorName: 'Ben Okri' })
  const page = await openApp('reception', { path: '/visitors/today', isIsolated: true })
  await page.addInitScript(() => {
    window.print = () => {
      window.top.printedNames = [...document.querySelectorAll('td strong')].map(
        (cell) => cell.textContent
      )
    }
  })
  await getButton(page, 'Add a walk-in').click()
  await getTextbox(page, "Visitor's name").fill('Ada Byron')
  await getButton(page, /^Host/).click()
  await getButton(page, /^Aiko Sato/).click()
  await getButton(page, 'Check in').click()
  await getButton(page, 'Print who is on site').press('Enter')

  await expect
    .poll(() => page.evaluate(() => window.printedNames))
    .toEqual(['Ada Byron', 'Sofia Brandt'])
})

test('a question to reception carries a live visit card', async ({ openApp, server }) => {
  const visit = await createVisit(server)
  const page = await openApp('member', { path: '/chat' })
  await getButton(page, /^Reception/).waitFor()
  await page.getByRole('tab', { name: 'Bookings' }).click()
  await page.getByRole('radio', { name: 'Visitors' }).click()
  await getButton(page, /^Sofia Brandt/).click()
  await getButton(page, 'Ask reception about this visit').click()
  await getTextbox(page, 'Message Reception').fill('She needs step-free access.')
  await getButton(page, 'Send').click()
  await expect(page.getByTestId('message-bubble')).toContainText('Sofia Brandt · Expected')
  await cancelVisit(server, visit)
  await expect(page.getByTestId('message-bubble')).toContainText('Sofia Brandt · Cancelled')
})
