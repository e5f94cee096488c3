import { membershipRoutes as routes } from '@oriel/contract/memberships/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { runBilling } from '@oriel/test/fixtures/invoices'
import {
  createApprovedMembership,
  createCardMembership,
  getOwnMembership,
  GYM_PLAN_ID,
  joinPlan,
  listUnreadTitles,
  scheduleChange,
  setTowerTime,
  SPA_PLAN_ID
} from '@oriel/test/fixtures/memberships'
import { deactivateUser } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { notifications } from '../../db/schema/notifications'
import { listBillableMemberships } from './billableMemberships'
import { reviewMembershipsJob } from './jobs'

const CHANGES = [
  [
    { type: 'plan', planId: SPA_PLAN_ID },
    { status: 'active', planName: 'Gym & Spa' }
  ],
  [{ type: 'pause' }, { status: 'paused', pauseReason: 'requested', pass: null }],
  [{ type: 'end' }, { status: 'ended', endDate: '2027-06-30', pass: null }]
]

for (const [change, expected] of CHANGES) {
  test(`"${change.type}" takes effect at the tower's next month start, without a job`, async ({
    server
  }) => {
    await scheduleChange(server, await createApprovedMembership(server), change)
    setTowerTime(server, '2027-06-30', '23:58')
    expect(await getOwnMembership(server)).toMatchObject({
      status: 'active',
      planName: 'Gym',
      scheduledChange: { type: change.type, effectiveDate: '2027-07-01' }
    })
    setTowerTime(server, '2027-07-01', '00:00')
    expect(await getOwnMembership(server)).toMatchObject({ ...expected, scheduledChange: null })
  })
}

test('undoing any change restores the membership', async ({ server, member }) => {
  const params = await createApprovedMembership(server)
  const before = await getOwnMembership(server)
  for (const [change] of CHANGES) {
    await scheduleChange(server, params, change)
    await member.call(routes.undoMembershipChange, { params })
    expect(await getOwnMembership(server)).toEqual(before)
  }
})

test('an end that has taken effect cannot be undone', async ({ server, member }) => {
  const params = await scheduleChange(server, await createApprovedMembership(server), {
    type: 'end'
  })
  setTowerTime(server, '2027-07-01')
  expect((await member.request(routes.undoMembershipChange, { params })).status).toBe(409)
})

test('a former member can join again before any job has run', async ({ server, admin }) => {
  const first = await scheduleChange(server, await createApprovedMembership(server), {
    type: 'end'
  })
  setTowerTime(server, '2027-07-01')
  const listGroup = (group) => admin.listItems(routes.listMemberships, { query: { group } })
  expect(await listGroup('current')).toEqual([])
  const second = await joinPlan(server)
  expect(await listGroup('ended')).toMatchObject([{ id: first.id, endDate: '2027-06-30' }])
  expect(await listGroup('pending')).toMatchObject([{ id: second.id }])
})

test('the review job announces a change once', async ({ server }) => {
  await scheduleChange(server, await createApprovedMembership(server), { type: 'pause' })
  setTowerTime(server, '2027-07-03')
  await server.runJob(reviewMembershipsJob)
  expect(await listUnreadTitles(server)).toEqual(['Your membership is paused'])
  await server.database.delete(notifications)
  await server.runJob(reviewMembershipsJob)
  expect(await listUnreadTitles(server)).toEqual([])
})

test("only an admin or management can undo an admin's end", async ({ server, member, admin }) => {
  const params = await createApprovedMembership(server)
  const setRevoked = (isRevoked) =>
    admin.call(routes.setMembershipRevoked, { params, body: { isRevoked } })
  expect((await setRevoked(true)).endDate).toBe('2027-06-30')
  const { body } = await member.request(routes.undoMembershipChange, { params })
  expect(body.code).toBe('membership_revoked')
  expect((await setRevoked(false)).endDate).toBeNull()
})

test("a member keeps their price when the plan's price changes", async ({ server, management }) => {
  await createApprovedMembership(server)
  await management.call(routes.updatePlan, {
    params: { id: GYM_PLAN_ID },
    body: { name: 'Gym', facilities: ['gym'], monthlyCents: 5900 }
  })
  expect((await getOwnMembership(server)).monthlyCents).toBe(4900)
  expect((await joinPlan(server, { login: 'colleague' })).monthlyCents).toBe(5900)
})

test('past and coming months are billable by the history of plans and pauses', async ({
  server
}) => {
  const membership = await createApprovedMembership(server)
  for (const [date, change] of [
    ['2027-06-20', { type: 'plan', planId: SPA_PLAN_ID }],
    ['2027-07-20', { type: 'pause' }],
    ['2027-08-20', { type: 'resume' }],
    ['2027-09-20', { type: 'end' }]
  ]) {
    setTowerTime(server, date)
    await scheduleChange(server, membership, change)
  }
  for (const [month, expected] of Object.entries({
    '2027-05': [],
    '2027-06': [{ grossMonthlyCents: 4900, startDate: '2027-06-15', endDate: '2027-06-30' }],
    '2027-07': [{ grossMonthlyCents: 7900, startDate: '2027-07-01', endDate: '2027-07-31' }],
    '2027-08': [],
    '2027-09': [{ grossMonthlyCents: 7900, startDate: '2027-09-01', endDate: '2027-09-30' }],
    '2027-10': []
  })) {
    expect(await listBillableMemberships(server.context, month), month).toMatchObject(expected)
  }
})

test('pending and personally paid memberships are not billable', async ({ server }) => {
  await createCardMembership(server)
  await joinPlan(server, { login: 'colleague' })
  expect(await listBillableMemberships(server.context, '2027-06')).toEqual([])
})

test('the monthly run bills an approved membership by the day', async ({ server, admin }) => {
  await createApprovedMembership(server)
  expect(await runBilling(server)).toMatchObject([
    { companyId: admin.user.companyId, amountCents: 2613 }
  ])
})

test("a leaver's membership ends that day and is not transferred", async ({
  server,
  member,
  colleague,
  admin
}) => {
  await scheduleChange(server, await createApprovedMembership(server), CHANGES[0][0])
  setTowerTime(server, '2027-06-20')
  await deactivateUser(server, member.user.id, { successorId: colleague.user.id })
  expect(await admin.listItems(routes.listMemberships)).toMatchObject([
    { userId: member.user.id, status: 'ended', endDate: '2027-06-20', endReason: 'left' }
  ])
})

test('the personal data download has the membership without its pass token', async ({
  server,
  member
}) => {
  const { id } = await createApprovedMembership(server)
  const { pass } = await getOwnMembership(server)
  const json = JSON.stringify(await member.call(teamRoutes.downloadOwnData))
  expect(json).toContain(id)
  expect(json).not.toContain(pass.code.slice('gym:'.length))
})
