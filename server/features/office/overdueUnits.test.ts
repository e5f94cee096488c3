import { getUnit, listUnreadNotifications, setUnitStatus } from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { eq } from 'drizzle-orm'
import { expect } from 'vitest'

import { users } from '../../db/schema/people'
import { alertOverdueUnitsJob } from './overdueUnits'

// Within the lifetime of the access tokens that the tests hold.
const EXPECTED_END = '2027-06-15T07:03:00.000Z'
const EXTENDED_END = '2027-06-15T07:06:00.000Z'

async function createOverdueUnits(server, unitNumbers = ['12A']) {
  const body = { status: 'maintenance', expectedEndAt: EXPECTED_END }
  for (const unitNumber of unitNumbers) await setUnitStatus(server, body, { unitNumber })
  server.clock.setTime(EXPECTED_END)
  await server.runJob(alertOverdueUnitsJob)
}

const listAlerts = (server) => listUnreadNotifications(server, '/units')

test('nobody is asked before the expected end', async ({ server }) => {
  await setUnitStatus(server, { status: 'maintenance', expectedEndAt: EXPECTED_END })
  await server.runJob(alertOverdueUnitsJob)
  expect(await listAlerts(server)).toEqual([])
})

test('the desk that set the status gets one alert for all its overdue units', async ({
  server
}) => {
  await createOverdueUnits(server, ['12A', '5B'])
  expect(await listAlerts(server)).toMatchObject([
    { email: 'facilities2@tower.example', title: 'Units 5B, 12A' },
    { email: 'facilities@tower.example', title: 'Units 5B, 12A' }
  ])
})

test('a passed expected end does not change the status', async ({ server }) => {
  await createOverdueUnits(server)
  expect(await getUnit(server)).toMatchObject({ status: 'maintenance', statusVersion: 1 })
})

test('a later run does not repeat the alert', async ({ server }) => {
  await createOverdueUnits(server)
  const firstAlerts = await listAlerts(server)
  server.clock.advanceMinutes(1)
  await server.runJob(alertOverdueUnitsJob)
  expect(await listAlerts(server)).toEqual(firstAlerts)
})

test("the alert is dismissed with the desk's last overdue unit", async ({ server }) => {
  await createOverdueUnits(server, ['12A', '5B'])
  await setUnitStatus(server, { status: 'active' })
  expect(await listAlerts(server)).toHaveLength(2)
  await setUnitStatus(server, { status: 'active' }, { unitNumber: '5B' })
  expect(await listAlerts(server)).toEqual([])
})

test('the desk is asked again when an extension passes', async ({ server }) => {
  await createOverdueUnits(server)
  await setUnitStatus(server, { status: 'maintenance', expectedEndAt: EXTENDED_END })
  server.clock.setTime(EXTENDED_END)
  await server.runJob(alertOverdueUnitsJob)
  expect(await listAlerts(server)).toHaveLength(2)
})

test('management is asked if the desk has no active staff', async ({ server }) => {
  await setUnitStatus(server, { status: 'maintenance', expectedEndAt: EXPECTED_END })
  await server.database
    .update(users)
    .set({ deactivatedAt: server.clock.now() })
    .where(eq(users.staffDesk, 'facilities'))
  server.clock.setTime(EXPECTED_END)
  await server.runJob(alertOverdueUnitsJob)
  expect(await listAlerts(server)).toMatchObject([
    { email: 'management2@tower.example' },
    { email: 'management@tower.example' }
  ])
})
