import { membershipRoutes as routes } from '@oriel/contract/memberships/routes'
import { paymentRoutes } from '@oriel/contract/payments/routes'
import { getSortedStatuses } from '@oriel/test/fixtures/management'
import {
  createCardMembership,
  getOwnMembership,
  joinPlan,
  listUnreadTitles,
  payByCard,
  setTowerTime,
  SPA_PLAN_ID
} from '@oriel/test/fixtures/memberships'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { changePaymentStatus } from '../payments/paymentStatus'
import { reviewMembershipsJob } from './jobs'

test('the first card payment covers the rest of the month and activates', async ({
  server,
  member
}) => {
  await joinPlan(server, { billing: 'card' })
  const payment = await payByCard(server)
  expect(payment.description).toMatch(
    /^Gym membership, 15.+30 June 2027, including €4.17 VAT \(19%\)$/
  )
  expect(await getOwnMembership(server)).toMatchObject({
    status: 'active',
    paymentDue: null,
    pass: { validThrough: '2027-07-07' }
  })
  expect(await member.listItems(routes.listMembershipReceipts)).toMatchObject([
    { paymentId: payment.id, amountCents: 2613, periodStart: '2027-06-15', periodEnd: '2027-06-30' }
  ])
})

test('a declined card leaves the membership pending', async ({ server }) => {
  await joinPlan(server, { billing: 'card' })
  await payByCard(server, 'decline')
  expect(await getOwnMembership(server)).toMatchObject({
    status: 'pending',
    latestPayment: { status: 'declined' }
  })
})

test('a retry on a later day is priced from that day', async ({ server }) => {
  await joinPlan(server, { billing: 'card' })
  await payByCard(server, 'decline')
  setTowerTime(server, '2027-06-28')
  expect((await payByCard(server)).amountCents).toBe(490)
  expect((await getOwnMembership(server)).startDate).toBe('2027-06-28')
})

test('parallel attempts to pay start one payment', async ({ server, member }) => {
  await joinPlan(server, { billing: 'card' })
  const responses = await Promise.all([1, 2, 3].map(() => member.request(routes.payMembership)))
  expect(getSortedStatuses(responses)).toEqual([200, 409, 409])
})

test('a paid month cannot be paid again', async ({ server, member }) => {
  await createCardMembership(server)
  expect((await member.request(routes.payMembership)).body.code).toBe('nothing_to_pay')
})

test('the plan cannot change while its payment is in progress', async ({ server, member }) => {
  await joinPlan(server, { billing: 'card' })
  await member.call(routes.payMembership)
  const { body } = await member.request(routes.joinPlan, {
    body: { planId: SPA_PLAN_ID, billing: 'card' }
  })
  expect(body.code).toBe('membership_payment_open')
})

test('late money for a replaced plan activates nothing and is due for refund', async ({
  server,
  management
}) => {
  await joinPlan(server, { billing: 'card' })
  const payment = await payByCard(server, 'decline')
  await joinPlan(server, { billing: 'card', planId: SPA_PLAN_ID })
  await changePaymentStatus(server.context, payment, { status: 'captured', cardLast4: null })
  expect((await getOwnMembership(server)).status).toBe('pending')
  expect(await management.listItems(paymentRoutes.listRefundsDue)).toMatchObject([
    { refundDueCents: 2613 }
  ])
})

test('the member is asked to pay each next month', async ({ server }) => {
  await createCardMembership(server)
  for (const monthStart of ['2027-07-01', '2027-08-01']) {
    setTowerTime(server, monthStart)
    await server.runJob(reviewMembershipsJob)
    expect(await listUnreadTitles(server)).toEqual(['€49.00 is due for Gym'])
    await payByCard(server)
    expect(await listUnreadTitles(server)).toEqual(['Your Gym membership is active'])
  }
})

test('a payment that is 7 days late pauses the membership until it is made', async ({ server }) => {
  await createCardMembership(server)
  setTowerTime(server, '2027-07-07', '23:58')
  expect((await getOwnMembership(server)).status).toBe('active')
  setTowerTime(server, '2027-07-08', '00:00')
  expect(await getOwnMembership(server)).toMatchObject({
    status: 'paused',
    pauseReason: 'unpaid',
    pass: null
  })
  expect((await payByCard(server)).amountCents).toBe(4900)
  expect((await getOwnMembership(server)).status).toBe('active')
})

test('unpaid months do not accumulate', async ({ server }) => {
  await createCardMembership(server)
  setTowerTime(server, '2027-09-16')
  expect((await payByCard(server)).amountCents).toBe(2450)
  expect(await getOwnMembership(server)).toMatchObject({ status: 'active', paymentDue: null })
})
