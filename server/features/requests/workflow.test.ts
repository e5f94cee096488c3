import { randomUUID } from 'node:crypto'

import { requestRoutes } from '@oriel/contract/requests/routes'
import { REQUEST_STATUSES } from '@oriel/contract/requests/schemas'
import { SIGNED_IN, STAFF } from '@oriel/test/access/expectations'
import { uploadPhoto } from '@oriel/test/fixtures/photos'
import {
  addRequestNote,
  createRequest,
  createRequestInStatus,
  setRequestStatus
} from '@oriel/test/fixtures/requests'
import { startSecondServer } from '@oriel/test/fixtures/servers'
import { test } from '@oriel/test/support/serverTest'
import { createTestClient } from '@oriel/test/support/testClient'
import { expect } from 'vitest'

/** Status, next status, and the personas that may make the change. `member` is the creator. */
const EXPECTED_TRANSITIONS = {
  submitted: { accepted: STAFF, cancelled: ['member'], rejected: STAFF },
  accepted: { in_progress: STAFF, rejected: STAFF },
  in_progress: { done: STAFF, rejected: STAFF },
  done: {},
  cancelled: {},
  rejected: {}
}

function requestTransition(client, request, status) {
  if (status === 'cancelled' && client.user.role !== 'staff') {
    return client.request(requestRoutes.cancelRequest, { params: request })
  }
  const body = { status, note: 'A reason', expectedVersion: request.version }
  return client.request(requestRoutes.setRequestStatus, { params: request, body })
}

function requestAssignment(client, request, assigneeId) {
  const body = { assigneeId, expectedVersion: request.version }
  return client.request(requestRoutes.assignRequest, { params: request, body })
}

async function sortByHttpStatus(responses) {
  return (await Promise.all(responses)).sort((first, second) => first.status - second.status)
}

for (const from of REQUEST_STATUSES) {
  test(`from ${from}, each role can make exactly the transitions of the table`, async ({
    server
  }) => {
    const allowedPersonas = {}
    let request = await createRequestInStatus(server, from)
    for (const to of REQUEST_STATUSES) {
      for (const persona of SIGNED_IN) {
        const { status, body } = await requestTransition(
          await server.getClient(persona),
          request,
          to
        )
        expect(status).toBeLessThan(500)
        if (status !== 200) continue
        allowedPersonas[body.status] = [...(allowedPersonas[body.status] ?? []), persona]
        request = await createRequestInStatus(server, from)
      }
    }
    expect(allowedPersonas).toEqual(EXPECTED_TRANSITIONS[from])
  })
}

test('each status change writes one event, in order', async ({ server }) => {
  const { events } = await createRequestInStatus(server, 'done')
  expect(events.map(({ status }) => status)).toEqual([
    'submitted',
    'accepted',
    'in_progress',
    'done'
  ])
})

test('closedAt is the time at which the request became done', async ({ server }) => {
  const { closedAt, events } = await createRequestInStatus(server, 'done')
  expect(closedAt).toBe(events.at(-1).at)
})

test('rejecting without a note is a field error', async ({ server, facilities }) => {
  const { body } = await facilities.request(requestRoutes.setRequestStatus, {
    params: await createRequest(server),
    body: { status: 'rejected', note: ' ' }
  })
  expect(body.fields).toEqual({ note: 'rejection_note_required' })
})

test('the first staff member to advance a request stays its assignee', async ({ server }) => {
  const request = await createRequestInStatus(server, 'accepted')
  const started = await setRequestStatus(server, request, { status: 'in_progress' }, 'management')
  expect(started.assigneeName).toBe('Marta Kowalska')
})

test('a retried status change or note is stored once', async ({ server }) => {
  const request = await createRequest(server)
  const change = { id: randomUUID(), status: 'accepted', expectedVersion: request.version }
  const note = { id: randomUUID(), note: 'On our way' }
  await setRequestStatus(server, request, change)
  await setRequestStatus(server, request, change)
  await addRequestNote(server, request, note)
  expect((await addRequestNote(server, request, note)).events).toHaveLength(3)
})

test('of a cancel and an accept on two servers, one wins and the other learns the status', async ({
  server,
  member,
  facilities
}) => {
  const secondServer = await startSecondServer(server, { environment: { PUBLIC_URL: server.url } })
  const remoteStaff = createTestClient(secondServer.url, facilities)
  for (let round = 0; round < 5; round++) {
    const request = await createRequest(server)
    const [winner, loser] = await sortByHttpStatus([
      requestTransition(member, request, 'cancelled'),
      requestTransition(remoteStaff, request, 'accepted')
    ])
    expect(winner.body.events).toHaveLength(2)
    expect(loser).toMatchObject({ status: 409, body: { details: { status: winner.body.status } } })
  }
})

test('of an accept and a reject of one version, the loser learns who won', async ({
  server,
  facilities,
  management
}) => {
  const request = await createRequest(server)
  const [winner, loser] = await sortByHttpStatus([
    requestTransition(facilities, request, 'accepted'),
    requestTransition(management, request, 'rejected')
  ])
  expect(loser.body).toMatchObject({
    code: 'request_conflict',
    details: { status: winner.body.status, name: winner.body.updatedByName }
  })
})

test('of two staff members who assign themselves at once, one gets 409', async ({
  server,
  facilities,
  management
}) => {
  const request = await createRequest(server)
  const responses = await sortByHttpStatus(
    [facilities, management].map((staff) => requestAssignment(staff, request, staff.user.id))
  )
  expect(responses).toMatchObject([{ status: 200 }, { status: 409 }])
})

test('a tenant cannot be the assignee', async ({ server, member, facilities }) => {
  const { body } = await requestAssignment(facilities, await createRequest(server), member.user.id)
  expect(body.fields).toEqual({ assigneeId: 'invalid' })
})

test('a closed request cannot be assigned', async ({ server, facilities }) => {
  const request = await createRequestInStatus(server, 'cancelled')
  expect((await requestAssignment(facilities, request, facilities.user.id)).status).toBe(409)
})

test('a staff-only note changes nothing in what the tenant reads', async ({ server, member }) => {
  const request = await createRequest(server)
  await addRequestNote(server, request, { note: 'Recharge this', isStaffOnly: true })
  expect(await member.call(requestRoutes.getRequest, { params: request })).toEqual(request)
})

test("a staff-only note's photo answers 404 to the tenant", async ({
  server,
  member,
  facilities
}) => {
  const body = { photoId: await uploadPhoto(facilities), isStaffOnly: true }
  const { events } = await addRequestNote(server, await createRequest(server), body)
  expect((await member.request({ method: 'GET', path: events.at(-1).photoUrl })).status).toBe(404)
})

test('only a done request can be rated', async ({ server, member }) => {
  for (const status of REQUEST_STATUSES) {
    const params = await createRequestInStatus(server, status)
    const { body } = await member.request(requestRoutes.rateRequest, {
      params,
      body: { rating: 4 }
    })
    expect(body).toMatchObject(status === 'done' ? { rating: 4 } : { code: 'request_not_done' })
  }
})
