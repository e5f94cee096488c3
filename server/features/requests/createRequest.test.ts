import { randomUUID } from 'node:crypto'

import { requestRoutes } from '@oriel/contract/requests/routes'
import { addMinutes } from '@oriel/contract/time'
import { getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import { getUnit } from '@oriel/test/fixtures/office'
import { uploadPhoto } from '@oriel/test/fixtures/photos'
import { createRequest, createRequestInStatus, REQUEST_BODY } from '@oriel/test/fixtures/requests'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

function postRequest(client, fields) {
  return client.request(requestRoutes.createRequest, { body: { ...REQUEST_BODY, ...fields } })
}

async function sendPhotoMessage(server) {
  const conversationId = await getConversationId(server)
  const photoId = await uploadPhoto(await server.getClient('member'))
  await sendMessages(server, 'member', conversationId, [{ body: 'It drips', photoId }])
  return { conversationId, seq: 1 }
}

test("a type and a title make a submitted request in the company's only unit", async ({
  server,
  member
}) => {
  expect(await createRequest(server)).toMatchObject({
    number: 1001,
    status: 'submitted',
    createdBy: member.user.id,
    unitNumber: '12A',
    preferredAt: null,
    events: [{ status: 'submitted', byUserId: member.user.id }]
  })
})

test('a company with several units gets the chosen one', async ({ server }) => {
  const { id: unitId } = await getUnit(server, '15A')
  expect(await createRequest(server, { unitId }, 'otherMember')).toMatchObject({
    unitNumber: '15A'
  })
})

test('input that conflicts with the clock or with stored rows is a field error', async ({
  server,
  member,
  colleague,
  reception
}) => {
  const cases = [
    [
      member,
      { preferredAt: addMinutes(server.clock.now(), 14) },
      { preferredAt: 'request_too_soon:15' }
    ],
    [member, { unitId: (await getUnit(server, '15A')).id }, { unitId: 'invalid' }],
    [member, { photoId: await uploadPhoto(colleague) }, { photoId: 'invalid' }],
    [reception, {}, { tenantId: 'required' }],
    [reception, { tenantId: reception.user.id }, { tenantId: 'invalid' }],
    [reception, { tenantId: randomUUID() }, { tenantId: 'invalid' }]
  ]
  for (const [client, fields, expectedErrors] of cases) {
    expect((await postRequest(client, fields)).body.fields).toEqual(expectedErrors)
  }
})

test('parallel submissions of one id make one request', async ({ server, member }) => {
  const id = randomUUID()
  await Promise.all(Array.from({ length: 5 }, () => createRequest(server, { id })))
  expect(await member.listItems(requestRoutes.listRequests)).toMatchObject([{ id }])
})

test('a retry succeeds after its preferred time has come too close', async ({ server }) => {
  const fields = { id: randomUUID(), preferredAt: addMinutes(server.clock.now(), 17) }
  const request = await createRequest(server, fields)
  server.clock.advanceMinutes(3)
  expect(await createRequest(server, fields)).toEqual(request)
})

test("another user's request id is refused", async ({ server, admin }) => {
  const { id } = await createRequest(server)
  expect((await postRequest(admin, { id })).body.code).toBe('id_conflict')
})

test('a tenant can cancel a request that staff filed for them', async ({ server, member }) => {
  const request = await createRequest(server, { tenantId: member.user.id }, 'reception')
  expect(await member.call(requestRoutes.cancelRequest, { params: request })).toMatchObject({
    createdBy: member.user.id,
    events: [{ byName: 'Lea Sommer' }, { status: 'cancelled' }]
  })
})

test("a request from a chat message serves the message's photo to another desk", async ({
  server,
  member,
  facilities
}) => {
  const fields = { tenantId: member.user.id, sourceMessage: await sendPhotoMessage(server) }
  const { photoUrl } = await createRequest(server, fields, 'reception')
  const { headers } = await facilities.request({ method: 'GET', path: photoUrl })
  expect(headers.get('content-type')).toBe('image/jpeg')
})

test("a message's photo cannot be attached to another tenant's request", async ({
  server,
  reception,
  otherMember
}) => {
  const fields = { tenantId: otherMember.user.id, sourceMessage: await sendPhotoMessage(server) }
  expect((await postRequest(reception, fields)).body.fields).toEqual({ sourceMessage: 'invalid' })
  expect((await postRequest(otherMember, fields)).status).toBe(404)
})

test('a follow-up and its original link to each other', async ({ server, member }) => {
  const original = await createRequestInStatus(server, 'done')
  const followUp = await createRequest(server, { followUpOfId: original.id })
  const { linkedRequests } = await member.call(requestRoutes.getRequest, { params: original })
  expect(followUp.linkedRequests).toMatchObject([{ id: original.id }])
  expect(linkedRequests).toMatchObject([{ id: followUp.id }])
})

test('an open request cannot be followed up', async ({ server, member }) => {
  const { id: followUpOfId } = await createRequest(server)
  expect((await postRequest(member, { followUpOfId })).body.code).toBe('request_not_done')
})

test('of two parallel follow-ups, one is refused', async ({ server, member }) => {
  const fields = { followUpOfId: (await createRequestInStatus(server, 'done')).id }
  const responses = await Promise.all([postRequest(member, fields), postRequest(member, fields)])
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
})
