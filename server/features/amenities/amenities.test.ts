import { amenityRoutes } from '@oriel/contract/amenities/routes'
import { AMENITY_KINDS } from '@oriel/contract/amenities/schemas'
import { membershipRoutes } from '@oriel/contract/memberships/routes'
import { officeRoutes } from '@oriel/contract/office/routes'
import { updateAmenity } from '@oriel/test/fixtures/amenities'
import {
  createApprovedMembership,
  getOwnMembership,
  joinPlan,
  offerAmenities,
  scheduleChange,
  setTowerTime,
  SPA_PLAN_ID
} from '@oriel/test/fixtures/memberships'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { accessRules } from '../../db/schema/office'

async function listAccessibleKinds(client) {
  const amenities = await client.listItems(amenityRoutes.listAmenities)
  return amenities.filter(({ hasAccess }) => hasAccess).map(({ kind }) => kind)
}

async function findGymEntitlement(client) {
  const entitlements = await client.listItems(officeRoutes.listAccessEntitlements)
  return entitlements.find(({ zone }) => zone === 'gym')
}

const scanCode = (staff, code) => staff.request(membershipRoutes.scanGymPass, { body: { code } })

test('a new tower offers no amenity, and lists all for management', async ({
  member,
  management
}) => {
  expect(await member.listItems(amenityRoutes.listAmenities)).toEqual([])
  expect(await management.listItems(amenityRoutes.listAmenities)).toMatchObject(
    AMENITY_KINDS.map((kind) => ({ kind, isOffered: false }))
  )
})

test("access to a lease amenity follows the user's access rules", async ({ server, member }) => {
  await offerAmenities(server)
  await server.database.insert(accessRules).values({
    userId: member.user.id,
    zone: 'rooftop',
    isGranted: false,
    opensAt: '00:00',
    closesAt: '00:00'
  })
  expect(await listAccessibleKinds(member)).toEqual(['business_lounge', 'lower_level'])
})

test('an active membership opens only the facilities of its plan', async ({ server, member }) => {
  await createApprovedMembership(server)
  expect(await listAccessibleKinds(member)).toEqual([
    'gym',
    'rooftop_garden',
    'business_lounge',
    'lower_level'
  ])
})

test('the gym is an entitlement only while the membership is active', async ({
  server,
  member
}) => {
  await joinPlan(server)
  expect(await findGymEntitlement(member)).toBeUndefined()
  await scheduleChange(server, await createApprovedMembership(server), { type: 'pause' })
  expect(await findGymEntitlement(member)).toMatchObject({ opensAt: '06:00', closesAt: '23:00' })
  setTowerTime(server, '2027-07-01')
  expect(await findGymEntitlement(member)).toBeUndefined()
})

test('a scan names the member and the facilities that are open', async ({ server, reception }) => {
  await createApprovedMembership(server, { planId: SPA_PLAN_ID })
  const { pass } = await getOwnMembership(server)
  expect((await scanCode(reception, pass.code)).body).toEqual({
    userName: 'Jonas Weber',
    companyName: 'Halden Partners',
    planName: 'Gym & Spa',
    status: 'active',
    openFacilities: ['gym', 'sauna']
  })
})

test('a scan is valid only within the opening hours, in tower time', async ({
  server,
  reception
}) => {
  await createApprovedMembership(server)
  await updateAmenity(server, 'gym')
  const { pass } = await getOwnMembership(server)
  for (const [date, time, expectedMessage] of [
    ['2027-06-18', '07:58', 'Pass not valid now'],
    ['2027-06-18', '08:00', undefined],
    ['2027-06-18', '19:58', undefined],
    ['2027-06-18', '20:00', 'Pass not valid now'],
    ['2027-06-19', '12:00', 'Pass not valid now']
  ]) {
    setTowerTime(server, date, time)
    expect((await scanCode(reception, pass.code)).body.message, `${date} ${time}`).toBe(
      expectedMessage
    )
  }
})

test('a saved pass of a paused membership is refused, with its holder', async ({
  server,
  reception
}) => {
  await scheduleChange(server, await createApprovedMembership(server), { type: 'pause' })
  const { pass } = await getOwnMembership(server)
  setTowerTime(server, '2027-07-01')
  expect((await scanCode(reception, pass.code)).body).toMatchObject({
    code: 'membership_not_active',
    details: { userName: 'Jonas Weber', status: 'paused' }
  })
})

test('a code that is not a pass is not recognised', async ({ server, reception }) => {
  const { id } = await createApprovedMembership(server)
  const { pass } = await getOwnMembership(server)
  for (const code of [
    'gym:',
    `gym:${id}`,
    pass.code.slice(0, -1),
    pass.code.slice('gym:'.length)
  ]) {
    expect((await scanCode(reception, code)).body.code, code).toBe('gym_pass_unknown')
  }
})
