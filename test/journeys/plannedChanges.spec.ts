import { startPlannedChangesJob } from '@oriel/server/features/plannedChanges/startJob'
import { expect } from '@playwright/test'

import { getUnit } from '../fixtures/office'
import { createPlannedChange } from '../fixtures/plannedChanges'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'

async function createOverdueWork(server) {
  const expectedEndAt = '2027-06-15T07:02:00.000Z'
  await createPlannedChange(server, { unitNumbers: ['12A', '12B'], startsAt: null, expectedEndAt })
  server.clock.setTime(expectedEndAt)
}

test('a change planned for later shows on Home, and starts live', async ({ openApp, server }) => {
  const member = await openApp('member')
  const staff = await openApp('facilities')
  await getButton(staff, /^Unit 12A/).click()
  await expect(staff.getByText('Halden Partners · 5 people will be told')).toBeVisible()
  await staff.getByRole('radio', { name: 'Maintenance' }).click()
  await getTextbox(staff, 'What is happening').fill('Sprinkler test')
  await getButton(staff, 'Starts: Now').click()
  await getButton(staff, 'Done').click()
  await getButton(staff, 'Schedule change').click()

  await getVisibleText(member, 'Maintenance from today, 11:00').click()
  await expect(getVisibleText(member, 'No works in this unit')).toBeVisible()
  await expect(getButton(member, /^Sprinkler test/)).toBeVisible()

  server.clock.setTime('2027-06-15T09:00:00.000Z')
  await server.runJob(startPlannedChangesJob)
  await expect(getVisibleText(member, 'Maintenance', { exact: true })).toBeVisible()
  await expect(getVisibleText(member, 'Coming up')).toHaveCount(0)
})

test('staff change a whole floor and one more unit at once', async ({ openApp }) => {
  const staff = await openApp('facilities')
  await getButton(staff, /^Unit 12A/).click()
  await getButton(staff, 'Add more units').click()
  await getButton(staff, 'All of level 15').click()
  await expect(staff.getByText('3 units · 9 people will be told')).toBeVisible()
  await getButton(staff, 'Done').click()
  await staff.getByRole('radio', { name: 'Fit-out' }).click()
  await getButton(staff, 'Update status').click()
  await expect(getButton(staff, /^Unit (12A|15A|15B), .*, Fit-out$/)).toHaveCount(3)
})

test("a cancelled change disappears from the tenant's My Office", async ({ openApp, server }) => {
  await createPlannedChange(server)
  const member = await openApp('member', { path: '/office' })
  const staff = await openApp('management')
  await getVisibleText(member, 'Coming up').waitFor()

  await getButton(staff, 'Planned 1').click()
  await getButton(staff, /^Sprinkler test/).click()
  await getButton(staff, 'Cancel this change').click()
  await getButton(staff, 'Yes, cancel it').click()

  await expect(getVisibleText(staff, 'Nothing planned')).toBeVisible()
  await expect(getVisibleText(member, 'Coming up')).toHaveCount(0)
})

test('overdue work stays open for the tenant until the desk ends it', async ({
  openApp,
  server
}) => {
  await createOverdueWork(server)
  const member = await openApp('member', { path: '/office' })
  const staff = await openApp('facilities')
  await expect(getVisibleText(member, /Waiting for an update/)).toBeVisible()

  await expect(getVisibleText(staff, 'Units 12A, 12B · Maintenance')).toBeVisible()
  await getButton(staff, 'End now').click()
  await getButton(staff, 'Set to Active').click()

  await expect(getVisibleText(member, 'No works in this unit')).toBeVisible()
  await expect(getVisibleText(staff, 'Is this finished?')).toHaveCount(0)
})

test('extending overdue work keeps its status and note', async ({ openApp, server }) => {
  await createOverdueWork(server)
  const staff = await openApp('facilities')
  await getButton(staff, 'Extend').click()
  await getButton(staff, '+ 4 h').click()
  await getButton(staff, 'Set new end').click()
  await expect
    .poll(() => getUnit(server, '12B'))
    .toMatchObject({
      status: 'maintenance',
      statusNote: 'Sprinkler test',
      statusExpectedEndAt: '2027-06-15T11:15:00.000Z'
    })
})
