import { createFirstManager } from '@oriel/server/features/management/createFirstManager'
import { WEB_APP_DIRECTORY } from '@oriel/server/lib/paths'
import { expect } from '@playwright/test'

import { FIRST_MANAGER, startEmptyTower } from '../fixtures/management'
import { createRoom } from '../fixtures/rooms'
import { listAccessibilityViolations } from '../screens/accessibility'
import { waitForStableScreen } from '../screens/scenarioTest'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { test as journeyTest } from '../support/journeyTest'

const test = journeyTest.extend({
  async server({ browserName: _browserName }, provide) {
    const server = await startEmptyTower({ webAppDirectory: WEB_APP_DIRECTORY })
    await createFirstManager(server, FIRST_MANAGER)
    await provide(server)
    await server.stop()
  }
})

async function submitForm(page, valuesByLabel: Record<string, string>, buttonName = 'Save') {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getTextbox(page, label).fill(value)
  }
  await getButton(page, buttonName).click()
  await getButton(page, buttonName).waitFor({ state: 'hidden' })
}

test('the checklist leads from an empty database to a tenant who sees their office', async ({
  openApp,
  server
}) => {
  const page = await openApp('management')
  await expect(getVisibleText(page, '0 of 9 steps done')).toBeVisible()
  await waitForStableScreen(page)
  expect(await listAccessibilityViolations(page)).toEqual([])

  await getButton(page, /^Describe the building/).click()
  await getButton(page, 'Time zone: Berlin, Europe').click()
  await getTextbox(page, 'Search').fill('lisbon')
  await page.getByRole('radio', { name: 'Lisbon, Europe' }).click()
  await submitForm(page, { 'Name of the tower': 'Zenith', Address: 'Cais 1', Floors: '30' })

  await getButton(page, /^Enter bank details/).click()
  await submitForm(page, {
    'Legal name': 'Zenith Lda',
    'Registered address': 'Cais 1',
    'VAT ID': 'PT123456789',
    IBAN: 'GB82 WEST 1234 5698 7654 32'
  })

  await getButton(page, /^Add companies/).click()
  await getButton(page, 'Add company').click()
  await submitForm(page, { 'Company name': 'Juniper' })
  await getButton(page, 'Assign a unit').click()
  await getButton(page, 'Add unit').click()
  await submitForm(page, { 'Unit number': '21A', 'Area (m²)': '300', Level: '21' })
  await getButton(page, 'Add person').click()
  const tenant = { 'Full name': 'Ada Reis', 'Work e-mail': 'Ada@Juniper.example' }
  await submitForm(page, tenant, 'Add and invite')
  await getButton(page, 'Back').click()
  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, '5 of 9 steps done')).toBeVisible()

  await getButton(page, /^Invite your staff/).click()
  await getButton(page, 'Add staff member').click()
  const receptionist = { 'Full name': 'Rui Melo', 'Work e-mail': 'rui@zenith.example' }
  await submitForm(page, receptionist, 'Add and invite')
  await createRoom(server)
  await getButton(page, 'Back').click()
  await expect(getVisibleText(page, '7 of 9 steps done')).toBeVisible()
  await getButton(page, /^Skip: .*amenities/i).click()
  await expect(getButton(page, /^Unit 21A/)).toBeVisible()
  await expect(getVisibleText(page, 'Open your tower')).toHaveCount(0)

  const admin = await openApp('ada@juniper.example', { path: '/office' })
  await expect(getVisibleText(admin, 'Unit 21A')).toBeVisible()
})
