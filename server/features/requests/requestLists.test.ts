import { requestRoutes } from '@oriel/contract/requests/routes'
import { addMinutes } from '@oriel/contract/time'
import {
  createRequest,
  createRequestInStatus,
  getTitles,
  insertOpenRequests
} from '@oriel/test/fixtures/requests'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { serviceRequests } from '../../db/schema/requests'

async function createMixedRequests(server) {
  await createRequestInStatus(server, 'in_progress', { title: 'Tap' })
  await createRequestInStatus(server, 'done', { title: 'Tür klemmt' })
  await createRequestInStatus(server, 'rejected', { type: 'reception', title: 'Keys' })
  await createRequest(server, { type: 'cleaning', title: 'Spill' }, 'admin')
  await createRequest(server, { type: 'delivery', title: 'Pallet' }, 'otherMember')
}

async function listTitles(client, route, query = {}) {
  return getTitles(await client.listItems(route, { query }))
}

test('the Queue sorts by preferred time, and by creation time without one', async ({ server }) => {
  const now = server.clock.now()
  await createRequest(server, { title: 'Fourth', preferredAt: addMinutes(now, 120) })
  await createRequest(server, { title: 'Second', preferredAt: addMinutes(now, 20) })
  await createRequest(server, { title: 'First' })
  server.clock.advanceMinutes(30)
  await createRequest(server, { title: 'Third' }, 'admin')
  const reception = await server.getClient('reception')
  expect(await listTitles(reception, requestRoutes.listQueue)).toEqual([
    'First',
    'Second',
    'Third',
    'Fourth'
  ])
})

test('the Queue pages through requests that share a preferred time', async ({
  server,
  reception
}) => {
  await insertOpenRequests(server, 3)
  await server.database.update(serviceRequests).set({ preferredAt: server.clock.now() })
  const { items, nextCursor } = await reception.call(requestRoutes.listQueue, {
    query: { limit: 2 }
  })
  expect(getTitles(items)).toEqual(['Task 1', 'Task 2'])
  expect(await listTitles(reception, requestRoutes.listQueue, { cursor: nextCursor })).toEqual([
    'Task 3'
  ])
})

test('each Queue filter selects its requests', async ({ server, facilities }) => {
  await createMixedRequests(server)
  const cases = [
    [{}, ['Tap', 'Spill', 'Pallet']],
    [{ view: 'mine' }, ['Tap']],
    [{ view: 'unassigned' }, ['Spill', 'Pallet']],
    [{ view: 'closed' }, ['Keys', 'Tür klemmt']],
    [{ view: 'closed', status: 'done' }, ['Tür klemmt']],
    [{ desk: 'facilities' }, ['Tap', 'Spill']],
    [{ desk: 'reception' }, ['Pallet']],
    [{ desk: 'management' }, []],
    [{ type: 'cleaning' }, ['Spill']]
  ]
  for (const [query, expectedTitles] of cases) {
    expect(await listTitles(facilities, requestRoutes.listQueue, query)).toEqual(expectedTitles)
  }
})

test('search matches number, title and company', async ({ server, reception }) => {
  await createMixedRequests(server)
  const cases = [
    ['1003', ['Keys']],
    ['#1001', ['Tap']],
    ['TUR kle', ['Tür klemmt']],
    ['kestr', ['Pallet']],
    ["%' & :*", []],
    ['99999999999', []]
  ]
  for (const [search, expectedTitles] of cases) {
    expect(await listTitles(reception, requestRoutes.listRequests, { search })).toEqual(
      expectedTitles
    )
  }
})

test("an admin's history filters by status and creator, newest first", async ({
  server,
  admin
}) => {
  await createMixedRequests(server)
  const cases = [
    [{}, ['Spill', 'Keys', 'Tür klemmt', 'Tap']],
    [{ status: 'open' }, ['Spill', 'Tap']],
    [{ status: 'rejected' }, ['Keys']],
    [{ createdBy: admin.user.id }, ['Spill']]
  ]
  for (const [query, expectedTitles] of cases) {
    expect(await listTitles(admin, requestRoutes.listRequests, query)).toEqual(expectedTitles)
  }
})

test("the counts cover a desk's open requests", async ({ server, facilities }) => {
  await createMixedRequests(server)
  const counts = await facilities.call(requestRoutes.countOpenRequests, {
    query: { desk: 'facilities' }
  })
  expect(counts).toEqual({ open: 2, inProgress: 1, mine: 1, unassigned: 1 })
})
