import { randomUUID } from 'node:crypto'

import { managementRoutes as routes } from '@oriel/contract/management/routes'
import { officeRoutes } from '@oriel/contract/office/routes'
import { createParking, createUnit, getSortedStatuses } from '@oriel/test/fixtures/management'
import { getUnit, setUnitStatus } from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

test('a tenant sees a new unit with its verandas and lease', async ({ server, member }) => {
  const fields = {
    unitNumber: '2A',
    areaM2: 120.5,
    companyId: member.user.companyId,
    leaseStart: '2027-07-01',
    leaseEnd: '2032-06-30',
    verandas: [{ type: 'open', areaM2: 12.25 }]
  }
  await createUnit(server, fields)
  expect((await member.listItems(officeRoutes.listUnits))[0]).toMatchObject(fields)
})

test('an edit keeps the fields that it leaves out', async ({ server, management }) => {
  await setUnitStatus(server, { status: 'maintenance', note: 'Painting' })
  const unit = await getUnit(server)
  await management.call(routes.updateUnit, { params: unit, body: { areaM2: 430 } })
  expect(await getUnit(server)).toEqual({ ...unit, areaM2: 430 })
})

test("a new tenant gets neither the previous tenant's note nor lease dates", async ({
  server,
  management,
  otherMember
}) => {
  const params = await setUnitStatus(server, {
    status: 'fit_out',
    note: 'Removing the Halden signage',
    expectedEndAt: '2027-07-01T10:00:00Z'
  })
  const { companyId } = otherMember.user
  await management.call(routes.updateUnit, { params, body: { companyId } })
  expect(await otherMember.call(officeRoutes.getUnit, { params })).toMatchObject({
    status: 'fit_out',
    statusNote: '',
    statusExpectedEndAt: null,
    leaseStart: null,
    leaseEnd: null
  })
})

test('invalid unit fields are named', async ({ server, management }) => {
  const params = await getUnit(server)
  const cases = [
    [{ level: 21 }, { level: 'above_top_floor:20' }],
    [{ leaseEnd: '2001-01-01' }, { leaseEnd: 'lease_ends_before_start' }],
    [{ companyId: randomUUID() }, { companyId: 'invalid' }],
    [{ areaM2: 0 }, { areaM2: 'too_small:1' }],
    [{ verandas: [{ type: 'open', areaM2: 1e9 }] }, { 'verandas.0.areaM2': 'too_large:100000' }]
  ]
  for (const [body, fields] of cases) {
    const response = await management.request(routes.updateUnit, { params, body })
    expect(response).toMatchObject({ status: 400, body: { fields } })
  }
})

test('a leased unit cannot be archived', async ({ server, management }) => {
  const { body } = await management.request(routes.archiveUnit, { params: await getUnit(server) })
  expect(body.code).toBe('unit_leased')
})

test('an archived unit is restored with its history', async ({ server, management }) => {
  const params = await setUnitStatus(server, { status: 'fit_out' }, { unitNumber: '3A' })
  await management.call(routes.archiveUnit, { params })
  expect(await getUnit(server, '3A')).toBeUndefined()
  expect(await management.listItems(routes.listArchivedUnits)).toMatchObject([{ id: params.id }])

  await management.call(routes.restoreUnit, { params })
  expect(await management.listItems(officeRoutes.listUnitStatusChanges, { params })).toHaveLength(1)
})

test('a unit whose number was reused cannot be restored', async ({ server, management }) => {
  const params = await getUnit(server, '3A')
  await management.call(routes.archiveUnit, { params })
  await createUnit(server, { unitNumber: '3A' })
  const { body } = await management.request(routes.restoreUnit, { params })
  expect(body.code).toBe('unit_number_taken')
})

test('of two companies that are given one bay at once, one gets it', async ({
  management,
  member,
  otherMember
}) => {
  const responses = await Promise.all(
    [member, otherMember].map(({ user: { companyId } }) =>
      management.request(routes.createParking, {
        body: { companyId, kind: 'assigned', bayNumber: 'B3-1' }
      })
    )
  )
  expect(getSortedStatuses(responses)).toEqual([200, 409])
})

test('an assigned bay needs a number', async ({ server, management }) => {
  const params = await createParking(server, { kind: 'on_street' })
  const body = { kind: 'assigned' }
  const response = await management.request(routes.updateParking, { params, body })
  expect(response.body.fields).toEqual({ bayNumber: 'required' })
})

test('an admin changes the plate and nothing else', async ({ server, admin }) => {
  const parking = await createParking(server)
  const body = { plate: ' f-hp 12 ', bayNumber: 'A1' }
  expect(await admin.call(routes.setParkingPlate, { params: parking, body })).toEqual({
    ...parking,
    plate: 'F-HP 12'
  })
})
