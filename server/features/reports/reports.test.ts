import { eq } from 'drizzle-orm'
import { expect, onTestFinished, test as unitTest } from 'vitest'

import { FIRST_MANAGER, startEmptyTower } from '../../../test/fixtures/management'
import {
  getReport,
  insertBookings,
  insertInvoices,
  insertReplies,
  insertRequests
} from '../../../test/fixtures/reports'
import { ALWAYS_OPEN, createRoom } from '../../../test/fixtures/rooms'
import { test } from '../../../test/support/serverTest'
import { units } from '../../db/schema/office'
import { roomClosures } from '../../db/schema/rooms'
import { createFirstManager } from '../management/createFirstManager'
import { getOpenMinutes, listCalendarDays, toSpan } from './openMinutes'
import { createDateRange, getReportRange } from './reportRange'

// Today is Tuesday 2027-06-15 in Berlin (UTC+2), so the `week` period starts on Wednesday 06-09.
const TIME_ZONE = 'Europe/Berlin'
const OFFICE_HOURS = { opensAt: '08:00', closesAt: '18:00', weekdays: [1, 2, 3, 4, 5] }

function getOpenMinutesOn(date: string, hours, closures = []) {
  const days = listCalendarDays(createDateRange(date, date, TIME_ZONE), TIME_ZONE)
  return getOpenMinutes(days, hours, closures.map(toSpan))
}

unitTest.for([
  ['week', 7, '2027-06-09', '2027-06-15'],
  ['month', 30, '2027-05-17', '2027-06-15'],
  ['quarter', 13, '2027-03-22', '2027-06-14'],
  ['year', 12, '2026-07-01', '2027-06-01']
])('the %s period has %i calendar buckets', ([period, bucketCount, firstStart, lastStart]) => {
  const { buckets } = getReportRange(period, '2027-06-15', TIME_ZONE)
  expect(buckets).toHaveLength(bucketCount)
  expect(buckets[0].startDate).toBe(firstStart)
  expect(buckets.at(-1)).toMatchObject({ startDate: lastStart, endDate: '2027-06-15' })
})

unitTest('open minutes follow the clock changes', () => {
  expect(getOpenMinutesOn('2027-03-28', ALWAYS_OPEN)).toBe(23 * 60)
  expect(getOpenMinutesOn('2027-10-31', ALWAYS_OPEN)).toBe(25 * 60)
})

unitTest('overnight hours are split at midnight', () => {
  const hours = { opensAt: '20:00', closesAt: '02:00', weekdays: [7] }
  expect(getOpenMinutesOn('2027-06-13', hours)).toBe(240)
  expect(getOpenMinutesOn('2027-06-14', hours)).toBe(120)
})

unitTest('overlapping closures are subtracted once', () => {
  const closures = [
    { start: '2027-06-14T06:00+02:00', end: '2027-06-14T11:00+02:00' },
    { start: '2027-06-14T09:00+02:00', end: '2027-06-14T10:00+02:00' },
    { start: '2027-06-14T17:30+02:00', end: '2027-06-15T10:00+02:00' }
  ]
  expect(getOpenMinutesOn('2027-06-14', OFFICE_HOURS, closures)).toBe(390)
})

unitTest('an empty tower has zero counts and no medians', async () => {
  const server = await startEmptyTower()
  onTestFinished(() => server.stop())
  await createFirstManager(server, FIRST_MANAGER)
  expect(await getReport(server, 'year')).toMatchObject({
    replyTimes: { total: { count: 0, medianSeconds: null } },
    requestVolume: { total: 0 },
    completionTimes: { total: { count: 0, medianSeconds: null } },
    roomUse: { total: { bookedMinutes: 0, openMinutes: 0 }, byRoom: [] },
    occupancy: { total: { unitCount: 0, areaM2: 0 }, byLevel: [] },
    arrears: { total: { overdueCents: 0 }, byCompany: [] }
  })
})

test('reply times are medians per period, tower day and desk', async ({ server }) => {
  await insertReplies(server, [
    ['reception', '2027-06-08T23:59:59+02:00', 9999],
    ['reception', '2027-06-09T00:00:00+02:00', 60],
    ['reception', '2027-06-09T12:00:00+02:00', 180],
    ['reception', '2027-06-09T12:01:00+02:00', null],
    ['facilities', '2027-06-15T00:30:00+02:00', 3600]
  ])
  const { total, byBucket, byGroup } = (await getReport(server)).replyTimes
  expect(total).toEqual({ count: 3, medianSeconds: 180 })
  expect(byBucket.map((row) => row.medianSeconds)).toEqual([120, ...Array(5).fill(null), 3600])
  expect(byGroup).toEqual({
    reception: { count: 2, medianSeconds: 120 },
    facilities: { count: 1, medianSeconds: 3600 },
    management: { count: 0, medianSeconds: null }
  })
})

test('request volume counts submissions of any status', async ({ server }) => {
  const createdAt = '2027-06-14T00:10+02:00'
  await insertRequests(server, [
    { createdAt: '2027-06-08T12:00+02:00' },
    { createdAt: '2027-06-10T12:00+02:00' },
    { createdAt },
    { createdAt, type: 'cleaning', status: 'cancelled', closedAt: createdAt }
  ])
  const { total, byBucket, byType } = (await getReport(server)).requestVolume
  expect(total).toBe(3)
  expect(byBucket).toEqual([0, 1, 0, 0, 0, 2, 0])
  expect(byType.filter(({ count }) => count > 0)).toEqual([
    { type: 'maintenance', count: 2 },
    { type: 'cleaning', count: 1 }
  ])
})

test('time to done covers the requests that were done in the period', async ({ server }) => {
  const closedAt = '2027-06-10T12:00+02:00'
  await insertRequests(server, [
    { status: 'done', createdAt: '2027-06-10T10:00+02:00', closedAt },
    { status: 'done', createdAt: '2027-06-08T12:00+02:00', closedAt },
    { status: 'rejected', createdAt: '2027-06-10T11:59+02:00', closedAt },
    { status: 'done', createdAt: '2027-06-01T12:00+02:00', closedAt: '2027-06-08T12:00+02:00' }
  ])
  const { total, byBucket } = (await getReport(server)).completionTimes
  expect(total).toEqual({ count: 2, medianSeconds: 25 * 3600 })
  expect(byBucket[1]).toEqual(total)
})

test('room use is confirmed time against opening hours less closures', async ({
  server,
  management
}) => {
  const room = await createRoom(server, { hours: OFFICE_HOURS })
  await insertBookings(server, room, [
    { start: '2027-06-01T10:00+02:00' },
    { start: '2027-06-09T10:00+02:00', minutes: 90 },
    { start: '2027-06-10T10:00+02:00', status: 'cancelled' },
    { start: '2027-06-15T14:00+02:00', minutes: 120 },
    { start: '2027-06-16T10:00+02:00' }
  ])
  await server.database.insert(roomClosures).values({
    roomId: room.id,
    start: '2027-06-11T16:00+02:00',
    end: '2027-06-14T09:00+02:00',
    reason: 'Painting',
    createdBy: management.user.id
  })
  const { byRoom, byBucket } = (await getReport(server)).roomUse
  expect(byBucket.map((row) => row.openMinutes)).toEqual([600, 600, 480, 0, 0, 540, 600])
  expect(byRoom).toMatchObject([{ id: room.id, bookedMinutes: 210, openMinutes: 2820 }])
})

test('a booking across midnight counts on both days', async ({ server }) => {
  const room = await createRoom(server)
  await insertBookings(server, room, [{ start: '2027-06-09T23:30+02:00', minutes: 120 }])
  const { byBucket } = (await getReport(server)).roomUse
  expect(byBucket.map((row) => row.bookedMinutes)).toEqual([30, 90, 0, 0, 0, 0, 0])
})

test("days before the tower's first booking have no opening hours", async ({ server }) => {
  await insertBookings(server, await createRoom(server), [{ start: '2027-06-14T10:00+02:00' }])
  expect((await getReport(server, 'year')).roomUse.total.openMinutes).toBe(2 * 24 * 60)
})

test('occupancy is the leased area of the units that are not archived', async ({
  server,
  member
}) => {
  await server.database.update(units).set({ archivedAt: server.clock.now() })
  const { companyId } = member.user
  for (const [unitNumber, fields] of Object.entries({
    '12A': { areaM2: 100.25, companyId, leaseEnd: '2028-06-15' },
    '12B': { areaM2: 50, companyId: null },
    '15A': { areaM2: 200, companyId, leaseEnd: '2028-06-16' }
  })) {
    await server.database
      .update(units)
      .set({ ...fields, archivedAt: null })
      .where(eq(units.unitNumber, unitNumber))
  }
  expect((await getReport(server)).occupancy).toMatchObject({
    total: {
      unitCount: 3,
      leasedUnitCount: 2,
      areaM2: 350.25,
      leasedAreaM2: 300.25,
      expiringAreaM2: 100.25
    },
    byLevel: [
      { level: 12, areaM2: 150.25, leasedAreaM2: 100.25 },
      { level: 15, areaM2: 200, leasedAreaM2: 200 }
    ]
  })
})

test('arrears are the open balances past their due date, largest debtor first', async ({
  server
}) => {
  await insertInvoices(server, 'admin', [
    { paidCents: 4000 },
    { dueDate: '2027-06-15' },
    { state: 'paid', paidCents: 10_000 },
    { state: 'draft', number: '' },
    { state: 'credited', creditNote: { number: 'C-1', date: '2027-06-02', reason: 'Error' } }
  ])
  await insertInvoices(server, 'otherAdmin', [{ state: 'failed', amountCents: 3_000_000_000 }])
  expect((await getReport(server)).arrears).toMatchObject({
    total: { overdueCents: 3_000_006_000, invoiceCount: 2 },
    byCompany: [{ name: 'Kestrel' }, { name: 'Halden Partners', overdueCents: 6000 }]
  })
})

test('an age band includes both of its bounds', async ({ server }) => {
  await insertInvoices(server, 'admin', [
    { dueDate: '2027-06-14', amountCents: 1 },
    { dueDate: '2027-05-16', amountCents: 30 },
    { dueDate: '2027-05-15', amountCents: 310 },
    { dueDate: '2027-03-17', amountCents: 90 },
    { dueDate: '2027-03-16', amountCents: 91 }
  ])
  const { byAge } = (await getReport(server)).arrears
  expect(byAge.map((band) => band.overdueCents)).toEqual([31, 310, 90, 91])
})
