import { getLocalDate } from '@oriel/contract/time'
import { formatPassCode, getPassPayload } from '@oriel/contract/visits/passCodes'
import { visitRoutes } from '@oriel/contract/visits/routes'
import {
  cancelVisit,
  createArrivedVisit,
  createVisit,
  CURRENT_WINDOW,
  setTowerTime
} from '@oriel/test/fixtures/visits'
import { findFreePort } from '@oriel/test/support/ports'
import { startServerProcess } from '@oriel/test/support/serverProcess'
import { test } from '@oriel/test/support/serverTest'
import { createTestClient } from '@oriel/test/support/testClient'
import { expect, onTestFinished } from 'vitest'

import { notifications } from '../../db/schema/notifications'

async function scanCode(staff, code: string) {
  return (await staff.request(visitRoutes.scanPass, { body: { code } })).body
}

async function listVisitorNames(staff, query) {
  return (await staff.listItems(visitRoutes.listVisits, { query })).map(
    (visit) => visit.visitorName
  )
}

test('a pass outside its window is not valid now', async ({ server, reception }) => {
  const code = getPassPayload(await createVisit(server))
  for (const time of ['12:30', '15:01']) {
    setTowerTime(server, time)
    expect((await scanCode(reception, code)).message).toBe('Pass not valid now')
  }
})

test('a typed code in lower case with a space marks the visit arrived', async ({
  server,
  reception
}) => {
  const { id, passCode } = await createVisit(server, CURRENT_WINDOW)
  expect(await scanCode(reception, formatPassCode(passCode).toLowerCase())).toMatchObject({
    id,
    status: 'arrived'
  })
})

test('a second scan reports the arrival in tower time', async ({ server, reception }) => {
  const { passCode } = await createVisit(server)
  setTowerTime(server, '13:15')
  await scanCode(reception, passCode)
  setTowerTime(server, '16:00')
  expect((await scanCode(reception, passCode)).message).toBe('Already arrived at 13:15')
})

test('a cancelled pass is revoked', async ({ server, reception }) => {
  const visit = await cancelVisit(server, await createVisit(server, CURRENT_WINDOW))
  expect((await scanCode(reception, getPassPayload(visit))).message).toBe('Pass revoked')
})

test('a pass is revoked after its date, with no job run', async ({ server, reception }) => {
  const passes = [await createVisit(server), await createArrivedVisit(server)]
  setTowerTime(server, '00:00', '2027-06-16')
  for (const { passCode } of passes)
    expect((await scanCode(reception, passCode)).message).toBe('Pass revoked')
})

test('any other text is not an Oriel pass, and reveals no visit', async ({ server, reception }) => {
  const { id, passToken } = await createVisit(server, CURRENT_WINDOW)
  for (const code of [
    '',
    '\0',
    'WIFI:S:guest;;',
    'visit:1:2',
    'AAAAAAAA',
    passToken,
    `visit:${id}:${'0'.repeat(32)}`
  ]) {
    expect(await scanCode(reception, code)).toEqual({
      code: 'pass_unknown',
      message: 'Not an Oriel pass'
    })
  }
})

test('an arrival notifies the host and the inviting colleague', async ({
  server,
  member,
  colleague
}) => {
  await createArrivedVisit(server, { hostId: colleague.user.id })
  const rows = await server.database.select().from(notifications)
  expect(Object.fromEntries(rows.map(({ userId, text }) => [userId, text.en.title]))).toEqual({
    [member.user.id]: 'Sofia Brandt has arrived',
    [colleague.user.id]: 'Sofia Brandt has arrived'
  })
})

test(
  'of two conflicting changes on two server processes, exactly one succeeds',
  { timeout: 180_000 },
  async ({ server }) => {
    // The second process runs on the system clock.
    server.clock.setTime(new Date().toISOString())
    const secondProcess = await startServerProcess(server.environment, await findFreePort())
    onTestFinished(() => secondProcess.kill())
    const firstDesk = await server.getClient('reception')
    const secondDesk = createTestClient(secondProcess.url, firstDesk)
    const allDay = {
      date: getLocalDate(server.clock.now(), 'Europe/Berlin'),
      windowStart: '00:00',
      windowEnd: '23:59'
    }

    for (const route of [visitRoutes.scanPass, visitRoutes.checkInVisit, visitRoutes.cancelVisit]) {
      for (let attempt = 0; attempt < 4; attempt++) {
        const visit = await createVisit(server, allDay)
        const input = { params: visit, body: { code: visit.passCode } }
        const responses = await Promise.all([
          firstDesk.request(visitRoutes.scanPass, input),
          secondDesk.request(route, input)
        ])
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
      }
    }
  }
)

test('staff can check a visitor in outside the window', async ({ server, reception }) => {
  expect(
    await reception.call(visitRoutes.checkInVisit, { params: await createVisit(server) })
  ).toMatchObject({ status: 'arrived' })
})

test("staff cannot check in another day's visitor", async ({ server, reception }) => {
  const params = await createVisit(server, { date: '2027-06-16' })
  expect((await reception.request(visitRoutes.checkInVisit, { params })).body.code).toBe(
    'pass_not_valid_now'
  )
})

test('a check-out removes the visitor from the on-site count', async ({ server, reception }) => {
  await createVisit(server)
  await createArrivedVisit(server)
  await reception.call(visitRoutes.checkOutVisit, { params: await createArrivedVisit(server) })
  expect(await reception.call(visitRoutes.getVisitCounts)).toEqual({
    dayCount: 3,
    dueCount: 1,
    onSiteCount: 1
  })
})

test('a visitor who has not arrived cannot be checked out', async ({ server, reception }) => {
  const { body } = await reception.request(visitRoutes.checkOutVisit, {
    params: await createVisit(server)
  })
  expect(body.code).toBe('visit_not_arrived')
})

test('a late walk-in stays on site past midnight, until 06:00', async ({
  server,
  member,
  reception
}) => {
  setTowerTime(server, '23:59')
  await reception.call(visitRoutes.createWalkIn, {
    body: { visitorName: 'Ada', hostId: member.user.id }
  })
  setTowerTime(server, '05:58', '2027-06-16')
  expect(await listVisitorNames(reception, { view: 'on_site' })).toEqual(['Ada'])
  setTowerTime(server, '06:00', '2027-06-16')
  expect(await listVisitorNames(reception, { view: 'on_site' })).toEqual([])
})

test('search matches name, company, host and plate in any spelling', async ({
  server,
  reception
}) => {
  await createVisit(server, { visitorName: 'Zoë Müller', plate: 'F-AB 123' })
  await createVisit(
    server,
    { visitorName: 'Ben', visitorCompany: 'Other', plate: 'X 1' },
    'otherMember'
  )
  for (const search of ['zoe mul', 'NORTHGATE', 'halden', 'jonas', 'fab123', 'F AB-1']) {
    expect(await listVisitorNames(reception, { view: 'day', search })).toEqual(['Zoë Müller'])
  }
})
