import { randomUUID } from 'node:crypto'

import { membershipRoutes as routes } from '@oriel/contract/memberships/routes'
import { getSortedStatuses } from '@oriel/test/fixtures/management'
import {
  createApprovedMembership,
  getOwnMembership,
  GYM_PLAN_ID,
  joinPlan,
  listUnreadTitles,
  offerAmenities,
  setTowerTime,
  SPA_PLAN_ID
} from '@oriel/test/fixtures/memberships'
import { startSecondServer } from '@oriel/test/fixtures/servers'
import { test } from '@oriel/test/support/serverTest'
import { createTestClient } from '@oriel/test/support/testClient'
import { expect } from 'vitest'

const JOIN_INPUT = { body: { planId: GYM_PLAN_ID } }

/** Returns `client`'s session on a second server of the same database. */
async function connectToSecondServer(server, client, services = {}) {
  const secondServer = await startSecondServer(server, { services })
  return createTestClient(secondServer.url, client)
}

test('a membership is pending, without a pass, until the admin approves', async ({
  server,
  admin
}) => {
  const params = await joinPlan(server)
  expect(await getOwnMembership(server)).toMatchObject({
    status: 'pending',
    startDate: null,
    pass: null
  })
  setTowerTime(server, '2027-07-02', '00:30')
  await admin.call(routes.approveMembership, { params })
  expect(await getOwnMembership(server)).toMatchObject({
    status: 'active',
    startDate: '2027-07-02',
    pass: { code: expect.stringMatching(/^gym:[0-9a-f]{32}$/), validThrough: null }
  })
})

test('the admin is told of a request, and the member of its approval', async ({
  server,
  admin
}) => {
  const params = await joinPlan(server)
  expect(await listUnreadTitles(server, 'admin')).toEqual(['Jonas Weber asks for a membership'])
  await admin.call(routes.approveMembership, { params })
  expect(await listUnreadTitles(server, 'admin')).toEqual([])
  expect(await listUnreadTitles(server)).toEqual(['Your Gym membership is active'])
})

test('joining while active answers "Already a member"', async ({ server, member }) => {
  await createApprovedMembership(server)
  expect(await member.request(routes.joinPlan, JOIN_INPUT)).toMatchObject({
    status: 409,
    body: { message: 'Already a member' }
  })
})

test('joining while pending resumes that membership with the new choice', async ({ server }) => {
  const { id } = await joinPlan(server)
  expect(await joinPlan(server, { planId: SPA_PLAN_ID, billing: 'card' })).toMatchObject({
    id,
    monthlyCents: 7900,
    billing: 'card'
  })
})

test('parallel joins on two servers create one membership', async ({
  server,
  member,
  management
}) => {
  await offerAmenities(server)
  const clients = [member, await connectToSecondServer(server, member)]
  const results = await Promise.all(
    Array.from({ length: 10 }, (_, index) => clients[index % 2].call(routes.joinPlan, JOIN_INPUT))
  )
  const stored = await management.listItems(routes.listMemberships)
  expect(stored).toHaveLength(1)
  expect(results).toEqual(Array(10).fill(stored[0]))
})

test('of a parallel approval and withdrawal, exactly one succeeds', async ({
  server,
  member,
  admin
}) => {
  const params = await joinPlan(server)
  const responses = await Promise.all([
    admin.request(routes.approveMembership, { params }),
    member.request(routes.withdrawMembership, { params })
  ])
  expect(getSortedStatuses(responses)).toEqual([200, 409])
})

test("another user's membership id is refused", async ({ server, colleague }) => {
  const { id } = await joinPlan(server)
  const { body } = await colleague.request(routes.joinPlan, { body: { id, planId: GYM_PLAN_ID } })
  expect(body.code).toBe('id_conflict')
})

test('an approval is refused if the plan is not the one that the admin saw', async ({
  server,
  admin
}) => {
  const params = await joinPlan(server, { planId: SPA_PLAN_ID })
  const { body } = await admin.request(routes.approveMembership, {
    params,
    query: { planId: GYM_PLAN_ID }
  })
  expect(body.code).toBe('membership_changed')
})

test('an admin can neither see nor approve a personally paid membership', async ({
  server,
  admin
}) => {
  const params = await joinPlan(server, { billing: 'card' })
  expect(await admin.listItems(routes.listMemberships)).toEqual([])
  expect((await admin.request(routes.approveMembership, { params })).status).toBe(404)
})

test('a declined member reads the note and can join again', async ({ server, admin }) => {
  const params = await joinPlan(server)
  await admin.call(routes.declineMembership, { params, body: { note: 'No budget' } })
  expect(await getOwnMembership(server)).toMatchObject({
    status: 'ended',
    declineNote: 'No budget'
  })
  const { id } = await joinPlan(server)
  expect(await getOwnMembership(server)).toMatchObject({ id, status: 'pending' })
})

test('an archived or unknown plan cannot be joined', async ({ server, member, management }) => {
  await offerAmenities(server)
  await management.call(routes.setPlanArchived, {
    params: { id: GYM_PLAN_ID },
    body: { isArchived: true }
  })
  expect(await member.listItems(routes.listPlans)).toMatchObject([{ id: SPA_PLAN_ID }])
  for (const planId of [GYM_PLAN_ID, randomUUID()]) {
    const { body } = await member.request(routes.joinPlan, { body: { planId } })
    expect(body.code).toBe('plan_unavailable')
  }
})

test('without a provider and a verifier, only company billing is offered', async ({
  server,
  member
}) => {
  await offerAmenities(server)
  const services = { paymentProvider: undefined, storeReceiptVerifier: undefined }
  const client = await connectToSecondServer(server, member, services)
  expect((await client.call(routes.getMembershipOverview)).billingMethods).toEqual(['invoice'])
  for (const billing of ['card', 'store']) {
    const { body } = await client.request(routes.joinPlan, {
      body: { planId: GYM_PLAN_ID, billing }
    })
    expect(body.code).toBe('billing_method_unavailable')
  }
})
