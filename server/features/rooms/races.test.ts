import { roomRoutes } from '@oriel/contract/rooms/routes'
import { getWeekStart } from '@oriel/contract/rooms/slots'
import { addDays } from '@oriel/contract/time'
import { bookHours, buildClosureBody, createRoom, requestBooking } from '@oriel/test/fixtures/rooms'
import { findFreePort } from '@oriel/test/support/ports'
import { startServerProcess } from '@oriel/test/support/serverProcess'
import { createTestClient } from '@oriel/test/support/testClient'
import { startTestServer } from '@oriel/test/support/testServer'
import { afterAll, beforeAll, expect, test } from 'vitest'

// One server runs in this process and one in a child process, on one database and the system clock.
let server
let childServer

beforeAll(async () => {
  server = await startTestServer({ now: new Date().toISOString() })
  childServer = await startServerProcess(server.environment, await findFreePort())
}, 180_000)

afterAll(async () => {
  await childServer?.kill()
  await server?.stop()
})

/** Returns a Wednesday. Each test books in its own week, so that the tests share no quota. */
function getFutureDate(weekCount: number) {
  return addDays(getWeekStart(server.clock.now().slice(0, 10)), weekCount * 7 + 2)
}

/** Returns one client per login, alternating between the two processes. */
async function getClients(logins: string[]) {
  const clients = await server.signInAll(logins)
  return clients.map(({ accessToken, user }, index) =>
    createTestClient(index % 2 === 0 ? server.url : childServer.url, { accessToken, user })
  )
}

test('of ten parallel requests for one slot, nine get "Slot just taken"', async () => {
  const room = await createRoom(server)
  const domains = 'halden kestrel solenne quill baltic aster lumen orbis nord arc'.split(' ')
  const clients = await getClients(domains.map((domain) => `member@${domain}.example`))
  const responses = await Promise.all(
    clients.map((client) => requestBooking(client, room, { date: getFutureDate(1) }))
  )
  expect(responses.map(({ body }) => body.message ?? body.status).sort()).toEqual([
    ...Array(9).fill('Slot just taken'),
    'confirmed'
  ])
})

test("of two parallel overlapping requests, one becomes its sender's booking", async () => {
  const room = await createRoom(server)
  const clients = await getClients(['member', 'otherMember'])
  const responses = await Promise.all(
    ['10:00', '10:30'].map((time, index) =>
      requestBooking(clients[index], room, { date: getFutureDate(2), time })
    )
  )
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
  const index = responses.findIndex(({ status }) => status === 200)
  expect(
    await clients[index].call(roomRoutes.getBooking, { params: responses[index].body })
  ).toMatchObject({ userId: clients[index].user.id, status: 'confirmed' })
})

test('with 19 hours held, one of two parallel bookings in different rooms succeeds', async () => {
  const date = getFutureDate(3)
  const rooms = [await createRoom(server), await createRoom(server)]
  const clients = await getClients(['member', 'colleague'])
  await bookHours(clients[1], await createRoom(server), 19, date)
  const responses = await Promise.all(
    clients.map((client, index) => requestBooking(client, rooms[index], { date }))
  )
  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'booking_quota_exceeded',
    'confirmed'
  ])
  const quota = await clients[0].call(roomRoutes.getBookingQuota, { query: { date } })
  expect(quota.usedMinutes).toBe(20 * 60)
})

test('of a parallel booking and closure of one period, exactly one succeeds', async () => {
  const date = getFutureDate(4)
  const [member, facilities] = await getClients(['member', 'facilities'])
  for (let attempt = 0; attempt < 5; attempt++) {
    const room = await createRoom(server)
    const responses = await Promise.all([
      requestBooking(member, room, { date }),
      facilities.request(roomRoutes.createRoomClosure, { body: buildClosureBody(room, { date }) })
    ])
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
  }
})
