import { officeRoutes } from '@oriel/contract/office/routes'
import { getUnit, setUnitStatus, setUnitTenant } from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { eq } from 'drizzle-orm'
import { expect } from 'vitest'

import { notifications } from '../../db/schema/notifications'
import { accessRules } from '../../db/schema/office'
import { users } from '../../db/schema/people'

test('a company with two units gets both, with their verandas', async ({ otherMember }) => {
  expect(await otherMember.listItems(officeRoutes.listUnits)).toMatchObject([
    { unitNumber: '5B', level: 5, areaM2: 260, verandas: [] },
    {
      unitNumber: '15A',
      verandas: [
        { type: 'covered', areaM2: 19 },
        { type: 'open', areaM2: 31 }
      ]
    }
  ])
})

test('a status change stores its note, expected end and desk', async ({ server, member }) => {
  await setUnitStatus(server, {
    status: 'maintenance',
    note: 'Painting',
    expectedEndAt: '2027-06-15T16:00:00+02:00'
  })
  expect(await member.listItems(officeRoutes.listUnits)).toMatchObject([
    {
      status: 'maintenance',
      statusNote: 'Painting',
      statusExpectedEndAt: '2027-06-15T14:00:00.000Z',
      statusDesk: 'facilities'
    }
  ])
})

test("a status change notifies exactly the unit's company", async ({ server }) => {
  const { companyId } = await setUnitStatus(server, { status: 'maintenance' })
  const recipients = await server.database
    .select({ id: notifications.userId })
    .from(notifications)
    .orderBy(notifications.userId)
  expect(recipients).toEqual(
    await server.database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.companyId, companyId))
      .orderBy(users.id)
  )
})

test('a headcount omits deactivated users', async ({ server, member, facilities }) => {
  await server.database
    .update(users)
    .set({ deactivatedAt: server.clock.now() })
    .where(eq(users.id, member.user.id))
  expect(await facilities.listItems(officeRoutes.listHeadcounts)).toContainEqual({
    companyId: member.user.companyId,
    userCount: 4
  })
})

test('an expected end in the past is a field error', async ({ server, facilities }) => {
  const { body } = await facilities.request(officeRoutes.setUnitStatus, {
    params: await getUnit(server),
    body: { status: 'maintenance', expectedEndAt: '2027-06-15T06:59:00Z' }
  })
  expect(body.fields).toEqual({ expectedEndAt: 'end_before_start' })
})

test('of two edits of the same version, one gets 409', async ({
  server,
  facilities,
  management
}) => {
  const unit = await getUnit(server)
  const input = { params: unit, body: { status: 'fit_out', expectedVersion: unit.statusVersion } }
  const responses = await Promise.all(
    [facilities, management].map((staff) => staff.request(officeRoutes.setUnitStatus, input))
  )
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('the history is paged newest first', async ({ server, member }) => {
  for (const status of ['fit_out', 'maintenance', 'active']) await setUnitStatus(server, { status })
  const params = await getUnit(server)
  const firstPage = await member.call(officeRoutes.listUnitStatusChanges, {
    params,
    query: { limit: 2 }
  })
  const secondPage = await member.call(officeRoutes.listUnitStatusChanges, {
    params,
    query: { cursor: firstPage.nextCursor }
  })
  expect(firstPage.items).toMatchObject([{ status: 'active' }, { status: 'maintenance' }])
  expect(secondPage).toMatchObject({ items: [{ status: 'fit_out' }], nextCursor: null })
})

test("a new tenant does not see the previous tenant's history", async ({ server, otherMember }) => {
  const unit = await setUnitStatus(server, { status: 'vacating', note: 'Lease terminated' })
  await setUnitTenant(server, unit.unitNumber, otherMember.user.companyId)
  expect(await otherMember.listItems(officeRoutes.listUnitStatusChanges, { params: unit })).toEqual(
    []
  )
})

test("a user's access exceptions override the company's rules", async ({ server, member }) => {
  const exception = { userId: member.user.id, opensAt: '22:00', closesAt: '06:00' }
  await server.database.insert(accessRules).values([
    { ...exception, zone: 'floor' },
    { ...exception, zone: 'rooftop', isGranted: false }
  ])
  expect(await member.listItems(officeRoutes.listAccessEntitlements)).toMatchObject([
    { zone: 'floor', opensAt: '22:00', closesAt: '06:00' },
    { zone: 'lower_level', opensAt: '05:00', closesAt: '01:00' },
    { zone: 'lounge' }
  ])
})
