import { randomUUID } from 'node:crypto'

import { officeRoutes } from '@oriel/contract/office/routes'
import { plannedChangeRoutes } from '@oriel/contract/plannedChanges/routes'
import { addMinutes } from '@oriel/contract/time'
import {
  getUnit,
  listUnreadNotifications,
  setUnitStatus,
  setUnitTenant
} from '@oriel/test/fixtures/office'
import {
  buildPlannedChangeBody,
  createPlannedChange,
  PLANNED_START
} from '@oriel/test/fixtures/plannedChanges'
import { startSecondServer } from '@oriel/test/fixtures/servers'
import { test } from '@oriel/test/support/serverTest'
import { DEFAULT_TEST_TIME, startTestServer } from '@oriel/test/support/testServer'
import { waitUntil } from '@oriel/test/support/waitUntil'
import { expect } from 'vitest'

import { startPlannedChangesJob } from './startJob'

const { listPlannedChanges, cancelPlannedChange } = plannedChangeRoutes

/** Runs the job with a clock at `instant`, which leaves the clients' access tokens valid. */
function runJobAt(server, instant = PLANNED_START) {
  return startPlannedChangesJob.run({ ...server.context, clock: { now: () => instant } }, {})
}

async function listTitles(server, { user }) {
  const notifications = await listUnreadNotifications(server)
  return notifications.filter(({ email }) => email === user.email).map(({ title }) => title)
}

test('a change without a start applies to all its units at once', async ({ server }) => {
  await createPlannedChange(server, { unitNumbers: ['12A', '11B'], startsAt: null })
  const expected = { status: 'maintenance', statusNote: 'Sprinkler test' }
  expect([await getUnit(server), await getUnit(server, '11B')]).toMatchObject([expected, expected])
})

test('a version conflict on one unit changes no unit', async ({ server, facilities }) => {
  const { id } = await setUnitStatus(server, { status: 'fit_out' }, { unitNumber: '15A' })
  const body = await buildPlannedChangeBody(server, {
    unitNumbers: ['12A', '15A'],
    startsAt: null,
    expectedVersions: { [id]: 0 }
  })
  const response = await facilities.request(plannedChangeRoutes.createPlannedChange, { body })
  expect(response.body.code).toBe('unit_status_conflict')
  expect((await getUnit(server)).status).toBe('active')
})

test('invalid input is answered with a field error', async ({ server, facilities }) => {
  const cases = [
    [{ startsAt: '2027-06-15T06:59:00Z' }, { startsAt: 'start_not_in_future' }],
    [{ expectedEndAt: PLANNED_START }, { expectedEndAt: 'end_before_start' }],
    [{ unitIds: [] }, { unitIds: 'required' }],
    [{ unitIds: [randomUUID()] }, { unitIds: 'invalid' }]
  ]
  for (const [fields, expected] of cases) {
    const body = await buildPlannedChangeBody(server, fields)
    const response = await facilities.request(plannedChangeRoutes.createPlannedChange, { body })
    expect(response.body.fields).toEqual(expected)
  }
})

test('a retry with the same id plans one change', async ({ server, member }) => {
  const id = randomUUID()
  await Promise.all([createPlannedChange(server, { id }), createPlannedChange(server, { id })])
  expect(await member.listItems(listPlannedChanges)).toMatchObject([{ id }])
})

test("a tenant's list names only the company's own units", async ({ server, otherMember }) => {
  await createPlannedChange(server, { unitNumbers: ['12A', '15A', '5B'] })
  expect(await otherMember.listItems(listPlannedChanges)).toMatchObject([
    { units: [{ unitNumber: '5B' }, { unitNumber: '15A' }] }
  ])
})

test("a tenant's notification names only the company's own units", async ({
  server,
  member,
  otherMember
}) => {
  await createPlannedChange(server, { unitNumbers: ['12A', '15A', '5B'] })
  expect(await listTitles(server, member)).toEqual(['Unit 12A: Maintenance planned'])
  expect(await listTitles(server, otherMember)).toEqual(['Units 5B, 15A: Maintenance planned'])
})

test('a change starts at its start and not before', async ({ server, member }) => {
  await createPlannedChange(server)
  await runJobAt(server, addMinutes(PLANNED_START, -1))
  expect((await getUnit(server)).status).toBe('active')
  await runJobAt(server)
  expect(await getUnit(server)).toMatchObject({ status: 'maintenance', statusDesk: 'facilities' })
  expect(await member.listItems(listPlannedChanges)).toEqual([])
})

test('the delayed job starts a change after a restart, without the cron schedule', async () => {
  const stoppedClock = { now: () => DEFAULT_TEST_TIME }
  const firstServer = await startTestServer({ services: { clock: stoppedClock } })
  const startsAt = '2027-06-15T07:00:03.000Z'
  await createPlannedChange(firstServer, { startsAt })
  await firstServer.stop()

  const restartedServer = await startSecondServer(firstServer, { now: startsAt })
  await waitUntil(async () => (await getUnit(restartedServer)).statusVersion > 0)
  expect((await getUnit(restartedServer)).status).toBe('maintenance')
})

test('two processes start each overdue change once, in the planned order', async ({
  server,
  member
}) => {
  const secondServer = await startSecondServer(server)
  await createPlannedChange(server, { status: 'active', startsAt: addMinutes(PLANNED_START, 20) })
  await createPlannedChange(server, { status: 'fit_out', startsAt: addMinutes(PLANNED_START, 10) })
  await createPlannedChange(server)

  const workers = [server, secondServer, server, secondServer]
  await Promise.all(workers.map((worker) => runJobAt(worker, addMinutes(PLANNED_START, 60))))

  const params = await getUnit(server)
  const history = await member.listItems(officeRoutes.listUnitStatusChanges, { params })
  expect(history.map(({ status }) => status)).toEqual(['active', 'fit_out', 'maintenance'])
})

test('a cancelled change does not start', async ({ server, management }) => {
  await management.call(cancelPlannedChange, { params: await createPlannedChange(server) })
  await runJobAt(server)
  expect((await getUnit(server)).statusVersion).toBe(0)
})

test("a cancellation replaces the tenant's notification", async ({
  server,
  member,
  management
}) => {
  await management.call(cancelPlannedChange, { params: await createPlannedChange(server) })
  expect(await listTitles(server, member)).toEqual(['Unit 12A: planned change cancelled'])
})

test('a started change cannot be cancelled', async ({ server, management }) => {
  const params = await createPlannedChange(server)
  await runJobAt(server)
  const { body } = await management.request(cancelPlannedChange, { params })
  expect(body.code).toBe('planned_change_started')
})

test('after a change of tenant, neither tenant sees the plan', async ({
  server,
  member,
  otherMember
}) => {
  await createPlannedChange(server)
  await setUnitTenant(server, '12A', otherMember.user.companyId)
  expect(await otherMember.listItems(listPlannedChanges)).toEqual([])
  expect(await member.listItems(listPlannedChanges)).toEqual([])
})

test('a change skips the units whose tenant has changed, and tells the desk', async ({
  server,
  otherMember,
  facilities
}) => {
  await createPlannedChange(server, { unitNumbers: ['11B', '12A', '14A'] })
  await setUnitTenant(server, '11B', otherMember.user.companyId)
  await setUnitTenant(server, '12A', otherMember.user.companyId)
  await runJobAt(server)

  const units = await facilities.listItems(officeRoutes.listUnits)
  expect(units.filter(({ status }) => status !== 'active')).toMatchObject([{ unitNumber: '14A' }])
  expect(await listTitles(server, otherMember)).toEqual([])
  expect(await listTitles(server, facilities)).toEqual(['Units 11B, 12A: planned change skipped'])
})
