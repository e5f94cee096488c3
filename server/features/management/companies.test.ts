import { randomUUID } from 'node:crypto'

import { authRoutes } from '@oriel/contract/auth/routes'
import { managementRoutes as routes } from '@oriel/contract/management/routes'
import { officeRoutes } from '@oriel/contract/office/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import {
  createCompany,
  createParking,
  getCompanyId,
  listAuditEntries
} from '@oriel/test/fixtures/management'
import { getUnit, setUnitStatus } from '@oriel/test/fixtures/office'
import { createEmail, createUser, updateUser } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

const getCompanyParams = (client) => ({ id: client.user.companyId })

test("a new company's people can enter their own floor", async ({ server }) => {
  const company = await createCompany(server)
  const user = await server.signIn((await createUser(server, { companyId: company.id })).email)
  expect(await user.listItems(officeRoutes.listAccessEntitlements)).toMatchObject([
    { zone: 'floor', opensAt: '00:00', closesAt: '00:00' }
  ])
})

test('a name, unit number or bay that differs only in case is refused', async ({
  management,
  otherMember
}) => {
  const { companyId } = otherMember.user
  const cases = [
    [routes.createCompany, { name: 'KESTREL' }, { name: 'company_name_taken' }],
    [
      routes.createUnit,
      { unitNumber: '12a', level: 12, areaM2: 9 },
      { unitNumber: 'unit_number_taken' }
    ],
    [
      routes.createParking,
      { companyId, kind: 'assigned', bayNumber: 'b2-14' },
      { bayNumber: 'bay_taken' }
    ]
  ]
  for (const [route, body, fields] of cases) {
    expect(await management.request(route, { body })).toMatchObject({
      status: 409,
      body: { fields }
    })
  }
})

test('a repeated create returns the first result to its creator only', async ({
  server,
  management
}) => {
  const secondManager = await server.getClient('secondManagement')
  const cases = [
    [routes.createCompany, { name: 'Juniper' }],
    [routes.createUnit, { unitNumber: '2A', level: 2, areaM2: 90 }],
    [routes.createParking, { companyId: await getCompanyId(server), kind: 'on_street' }],
    [
      teamRoutes.createUser,
      { name: 'Robin', email: createEmail(), role: 'staff', staffDesk: 'reception' }
    ]
  ]
  for (const [route, fields] of cases) {
    const body = { ...fields, id: randomUUID() }
    const first = await management.call(route, { body })
    expect(await management.call(route, { body })).toEqual(first)
    expect((await secondManager.request(route, { body })).body.code).toBe('id_conflict')
    expect(await listAuditEntries(server, body.id)).toMatchObject([{ action: 'created' }])
  }
})

test('adminUserIds follows the roles', async ({ server, member, admin }) => {
  await updateUser(server, member.user.id, { role: 'admin' })
  await updateUser(server, admin.user.id, { role: 'member' })
  expect(await member.listItems(routes.listCompanies)).toMatchObject([
    { name: 'Halden Partners', adminUserIds: [member.user.id], unitNumbers: ['12A'] }
  ])
})

test('a member sees the billing e-mail once it is not hidden', async ({ management, member }) => {
  const params = getCompanyParams(member)
  await management.call(routes.updateCompany, { params, body: { billingEmailHidden: false } })
  expect(await member.listItems(routes.listCompanies)).toMatchObject([
    { billingEmail: 'billing@halden.example' }
  ])
})

test('the audit entry holds only the changed fields', async ({ server, management, member }) => {
  const params = getCompanyParams(member)
  const body = { name: 'Halden Partners', billingEmail: ' ' }
  await management.call(routes.updateCompany, { params, body })
  await management.call(routes.updateCompany, { params, body })
  const entries = await listAuditEntries(server, params.id)
  expect(entries.map(({ actorId, changes }) => ({ actorId, changes }))).toEqual([
    {
      actorId: management.user.id,
      changes: { billingEmail: { from: 'billing@halden.example', to: null } }
    }
  ])
})

test("an exception overrides the company's hours until it is deleted", async ({
  management,
  member
}) => {
  const getRooftop = async () =>
    (await member.listItems(officeRoutes.listAccessEntitlements)).find(
      ({ zone }) => zone === 'rooftop'
    )
  const nightHours = { opensAt: '22:00', closesAt: '02:00' }
  await management.call(routes.setCompanyAccessRule, {
    params: { ...getCompanyParams(member), zone: 'rooftop' },
    body: nightHours
  })
  const params = { id: member.user.id, zone: 'rooftop' }
  await management.call(routes.setAccessException, { params, body: { isGranted: false } })
  expect(await getRooftop()).toBeUndefined()
  await management.call(routes.deleteAccessException, { params })
  expect(await getRooftop()).toMatchObject(nightHours)
})

test('a move-out signs out all of its people and nobody else', async ({
  management,
  member,
  admin,
  otherMember
}) => {
  const socket = await member.connect()
  await management.call(routes.moveOutCompany, { params: getCompanyParams(member) })
  const responses = await Promise.all(
    [member, admin, otherMember].map((client) => client.request(authRoutes.getCurrentUser))
  )
  expect(responses.map(({ status }) => status)).toEqual([401, 401, 200])
  expect(await socket.closeCode).toBe(4401)
})

test('a move-out leaves a vacant unit without the note', async ({ server, management, member }) => {
  await setUnitStatus(server, { status: 'vacating', note: 'Halden is moving to Berlin' })
  await management.call(routes.moveOutCompany, { params: getCompanyParams(member) })
  expect(await getUnit(server)).toMatchObject({
    companyId: null,
    leaseEnd: null,
    status: 'active',
    statusNote: ''
  })
})

test("a move-out frees the company's name and bays", async ({ server, management, member }) => {
  await management.call(routes.moveOutCompany, { params: getCompanyParams(member) })
  const { id: companyId } = await createCompany(server, { name: 'Halden Partners' })
  expect(await createParking(server, { companyId, bayNumber: 'B2-14' })).toMatchObject({
    companyId
  })
  expect(
    await management.listItems(routes.listCompanies, { query: { archived: true } })
  ).toMatchObject([getCompanyParams(member)])
})

test('nothing that is added during a move-out outlives it', async ({
  server,
  management,
  member
}) => {
  const { companyId } = member.user
  const vacantUnit = await getUnit(server, '3A')
  const addUser = () =>
    management.request(teamRoutes.createUser, {
      body: { companyId, name: 'Robin', email: createEmail() }
    })
  const responses = await Promise.all([
    addUser(),
    management.request(routes.moveOutCompany, { params: { id: companyId } }),
    addUser(),
    management.request(routes.updateUnit, { params: vacantUnit, body: { companyId } }),
    management.request(routes.createParking, { body: { companyId, kind: 'on_street' } })
  ])
  expect(responses.filter(({ status }) => status >= 500)).toEqual([])
  expect(await management.call(routes.getCompany, { params: { id: companyId } })).toMatchObject({
    peopleCount: 0,
    unitNumbers: []
  })
  expect(await management.listItems(officeRoutes.listParking, { query: { companyId } })).toEqual([])
})

test('the status "vacating" alone ends no access', async ({ server, member }) => {
  await setUnitStatus(server, { status: 'vacating' })
  expect(await member.listItems(routes.listCompanies)).toMatchObject([
    { archivedAt: null, unitNumbers: ['12A'] }
  ])
})
