import { membershipRoutes as routes } from '@oriel/contract/memberships/routes'
import {
  buildStoreReceiptInput,
  getOwnMembership,
  GYM_PLAN_ID,
  joinPlan,
  setTowerTime,
  SPA_PLAN_ID
} from '@oriel/test/fixtures/memberships'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { renewStoreMembershipsJob } from './jobs'

async function createStoreMembership(server, member) {
  const pending = await joinPlan(server, { billing: 'store' })
  return member.call(routes.submitStoreReceipt, buildStoreReceiptInput(server, pending))
}

test('a verified receipt activates the membership, and can be sent again', async ({
  server,
  member
}) => {
  const membership = await createStoreMembership(server, member)
  expect(membership).toMatchObject({ status: 'active', startDate: '2027-06-15' })
  const input = buildStoreReceiptInput(server, membership)
  expect(await member.call(routes.submitStoreReceipt, input)).toEqual(membership)
})

test('an unsigned receipt, or one for another plan, activates nothing', async ({
  server,
  member
}) => {
  const pending = await joinPlan(server, { billing: 'store', planId: SPA_PLAN_ID })
  const gymReceipt = buildStoreReceiptInput(server, pending).body.receipt
  for (const receipt of ['paid', gymReceipt, gymReceipt.replace(GYM_PLAN_ID, SPA_PLAN_ID)]) {
    const { body } = await member.request(routes.submitStoreReceipt, {
      params: pending,
      body: { receipt }
    })
    expect(body.code).toBe('store_receipt_rejected')
  }
  expect((await getOwnMembership(server)).status).toBe('pending')
})

test("a receipt does not replace the admin's approval", async ({ server, member }) => {
  const input = buildStoreReceiptInput(server, await joinPlan(server))
  expect((await member.request(routes.submitStoreReceipt, input)).status).toBe(409)
})

test('one purchase pays for one membership', async ({ server, member, colleague }) => {
  const { body } = buildStoreReceiptInput(server, await createStoreMembership(server, member))
  const params = await joinPlan(server, { login: 'colleague', billing: 'store' })
  const response = await colleague.request(routes.submitStoreReceipt, { params, body })
  expect(response.body.code).toBe('store_receipt_in_use')
})

test('an unreachable store answers 503', async ({ server, member }) => {
  const input = buildStoreReceiptInput(server, await joinPlan(server, { billing: 'store' }))
  server.standIns.store.isAvailable = false
  expect((await member.request(routes.submitStoreReceipt, input)).status).toBe(503)
})

test('a plan change needs a purchase, and starts next month', async ({ server, member }) => {
  const params = await createStoreMembership(server, member)
  const change = { params, body: { type: 'plan', planId: SPA_PLAN_ID } }
  const refusal = await member.request(routes.scheduleMembershipChange, change)
  expect(refusal.body.code).toBe('store_purchase_required')
  const input = buildStoreReceiptInput(server, params, SPA_PLAN_ID)
  expect(await member.call(routes.submitStoreReceipt, input)).toMatchObject({
    planName: 'Gym',
    scheduledChange: { planName: 'Gym & Spa', effectiveDate: '2027-07-01' }
  })
})

test('the membership stays active only while the store renews it', async ({ server, member }) => {
  await createStoreMembership(server, member)
  setTowerTime(server, '2027-08-01')
  await server.runJob(renewStoreMembershipsJob)
  expect((await getOwnMembership(server)).status).toBe('active')
  server.standIns.store.cancelledAccountIds.add(member.user.id)
  setTowerTime(server, '2027-09-08')
  await server.runJob(renewStoreMembershipsJob)
  expect((await getOwnMembership(server)).pauseReason).toBe('unpaid')
})
