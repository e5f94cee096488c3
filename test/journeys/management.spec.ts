import { expect } from '@playwright/test'

import { getCompanyId } from '../fixtures/management'
import { getUnit } from '../fixtures/office'
import { getUserId } from '../fixtures/team'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'

test("a unit's new area, lease and veranda appear live in My Office", async ({ openApp }) => {
  const member = await openApp('member', { path: '/office' })
  const manager = await openApp('management', { path: '/manage/units' })
  await getVisibleText(member, 'Live', { exact: true }).waitFor()

  await getTextbox(manager, 'Search by unit or tenant').fill('halden')
  await getButton(manager, /^12A/).click()
  await getTextbox(manager, 'Area (m²)').fill('1.200')
  await getButton(manager, 'Save').click()
  await expect(manager.getByText(/^Enter a number like/)).toBeVisible()
  await getTextbox(manager, 'Area (m²)').fill('431,5')
  await getButton(manager, /^Lease end/).click()
  await getButton(manager.getByRole('dialog'), 'No end date').click()
  await getButton(manager, 'Open veranda').click()
  await getTextbox(manager, 'Open veranda (m²)').last().fill('77')
  await getButton(manager, 'Save').click()

  for (const text of [/431\.5\sm²/, /77\sm²/, 'No end date']) {
    await expect(getVisibleText(member, text)).toBeVisible()
  }
})

test('a new bay and an access exception appear live in My Office', async ({ openApp, server }) => {
  const member = await openApp('member', { path: '/office' })
  const manager = await openApp('management', { path: `/people/${await getUserId(server)}` })
  await getVisibleText(member, 'Rooftop garden').waitFor()

  await getButton(manager, /^Rooftop garden/).click()
  await manager.getByRole('radio', { name: 'No access' }).click()
  await getButton(manager, 'Save').click()
  await expect(getVisibleText(member, 'Rooftop garden')).toHaveCount(0)

  await getButton(manager, /^Halden Partners/).click()
  await getButton(manager, 'Add parking').click()
  await getTextbox(manager, 'Bay number').fill('B2-9')
  await getButton(manager, 'Save').click()
  await expect(manager.getByText('This bay already belongs to a company.')).toBeVisible()
  await getTextbox(manager, 'Bay number').fill('B3-1')
  await getButton(manager, 'Save').click()
  await expect(getVisibleText(member, 'Bay B3-1')).toBeVisible()
})

test('moving a company out signs its people out and archives it', async ({ openApp, server }) => {
  const member = await openApp('member')
  const manager = await openApp('management', {
    path: `/manage/companies?companyId=${await getCompanyId(server)}`,
    viewport: WIDE_VIEWPORT
  })
  await getButton(manager, 'Move out').click()
  await expect(getVisibleText(manager, '5 people lose access')).toBeVisible()
  await getButton(manager, 'Move out now').click()
  await getButton(manager.getByRole('dialog'), 'Move out now').click()

  await expect(getTextbox(member, 'Work e-mail')).toBeVisible()
  await expect(getVisibleText(manager, /^Moved out on 15 Jun 2027/)).toBeVisible()
  await getButton(manager, 'Moved out').click()
  await expect(getButton(manager, /^Halden Partners/)).toBeVisible()
})

test('a vacant unit is archived and restored', async ({ openApp, server }) => {
  const page = await openApp('management', { path: '/manage/units' })
  await getButton(page, /^3A/).click()
  await getButton(page, 'Archive unit').click()
  await getButton(page, 'Archived').click()
  await getButton(page, 'Restore').click()
  await expect(getVisibleText(page, 'No archived units')).toBeVisible()
  expect(await getUnit(server, '3A')).toMatchObject({ areaM2: 720 })
})

test('a wide window edits a unit beside the list', async ({ openApp }) => {
  const page = await openApp('management', { path: '/manage/units', viewport: WIDE_VIEWPORT })
  await getButton(page, /^3A/).click()
  await getTextbox(page, 'Area (m²)').fill('705')
  await expect(getTextbox(page, 'Search by unit or tenant')).toBeVisible()
  await getButton(page, 'Save').click()
  await expect(getButton(page, /^3A.*705\sm²/)).toBeVisible()
  await expect(getVisibleText(page, 'Choose a unit')).toBeVisible()
})
