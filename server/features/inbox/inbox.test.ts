import { randomUUID } from 'node:crypto'

import { chatRoutes, inboxRoutes } from '@oriel/contract/chat/routes'
import { getConversationId, listAllMessages, sendMessages } from '@oriel/test/fixtures/chat'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { notifications } from '../../db/schema/notifications'
import { sendMessageAlerts } from '../chat/messageAlerts'

async function sendToReception(server, login = 'member', bodies = ['Question']) {
  const id = await getConversationId(server, 'reception', login)
  await sendMessages(server, login, id, bodies)
  return id
}

async function listViewIds(staff, view) {
  return (await staff.listItems(chatRoutes.listConversations, { query: { view } })).map(
    ({ id }) => id
  )
}

const resolveConversation = (staff, id, seenSeq?) =>
  staff.request(inboxRoutes.setConversationResolved, {
    params: { id },
    body: { isResolved: true, seenSeq }
  })

test("a row names the tenant's company and units", async ({ server, reception }) => {
  await sendToReception(server, 'otherMember')
  const [{ inbox }] = await reception.listItems(chatRoutes.listConversations)
  expect(inbox).toMatchObject({
    userName: 'Priya Nair',
    companyName: 'Kestrel',
    unitNumbers: ['5B', '15A']
  })
})

test('the waiting view is ordered by the first unanswered message', async ({
  server,
  reception
}) => {
  const firstId = await sendToReception(server, 'member')
  const secondId = await sendToReception(server, 'admin')
  await sendToReception(server, 'member')
  expect(await listViewIds(reception, 'waiting')).toEqual([firstId, secondId])
})

test('a reply ends the wait and assigns the conversation to its author', async ({
  server,
  reception
}) => {
  const id = await sendToReception(server)
  await sendMessages(server, 'reception', id, ['Answer'])
  expect(await listViewIds(reception, 'waiting')).toEqual([])
  expect(await listViewIds(reception, 'mine')).toEqual([id])
})

test("a tenant's message reopens a resolved conversation", async ({ server, reception }) => {
  const id = await sendToReception(server)
  await resolveConversation(reception, id)
  expect(await listViewIds(reception, 'resolved')).toEqual([id])
  await sendToReception(server)
  expect(await listViewIds(reception, 'resolved')).toEqual([])
  expect(await listViewIds(reception, 'waiting')).toEqual([id])
})

test('resolving is refused if the tenant wrote after seenSeq', async ({ server, reception }) => {
  const id = await sendToReception(server, 'member', ['Seen', 'Unseen'])
  expect((await resolveConversation(reception, id, 1)).body.code).toBe(
    'conversation_has_new_message'
  )
})

test('a conversation cannot be handed to staff who cannot read it', async ({
  server,
  reception,
  facilities
}) => {
  const input = {
    params: { id: await sendToReception(server) },
    body: { assigneeId: facilities.user.id }
  }
  expect((await reception.request(inboxRoutes.assignConversation, input)).body.fields).toEqual({
    assigneeId: 'invalid'
  })
})

test('forwarding twice copies only the chosen messages, once', async ({
  server,
  reception,
  facilities
}) => {
  const id = await sendToReception(server, 'member', ['Tap leaks', 'Private', 'In the kitchen'])
  const input = { params: { id }, body: { desk: 'facilities', seqs: [3, 1] } }
  await reception.call(inboxRoutes.forwardMessages, input)
  await reception.call(inboxRoutes.forwardMessages, input)
  const [targetId] = await listViewIds(facilities, 'waiting')
  expect(await listAllMessages(facilities, targetId)).toMatchObject([
    { seq: 1, body: 'Tap leaks', forwardedFrom: 'reception', senderName: 'Jonas Weber' },
    { seq: 2, body: 'In the kitchen' }
  ])
})

test('a staff note changes nothing that the tenant can read or receive', async ({
  server,
  member,
  reception
}) => {
  const params = { id: await sendToReception(server) }
  const socket = await member.connect()
  const tenantRoutes = Object.values(chatRoutes).filter(
    ({ method, response }) => method === 'GET' && response !== 'file'
  )
  const readEverything = () =>
    Promise.all(
      tenantRoutes.map((route) => member.call(route, { params, query: { search: 'secret' } }))
    )
  const before = await readEverything()

  await reception.call(inboxRoutes.createStaffNote, { params, body: { body: 'secret' } })
  server.clock.advanceMinutes(1)
  await sendMessageAlerts(server.context)

  expect(await readEverything()).toEqual(before)
  expect(socket.events.map(({ type }) => type)).toEqual(['ready'])
  expect(JSON.stringify(await server.database.select().from(notifications))).not.toContain('secret')
})

test('a retried note is stored once', async ({ server, reception }) => {
  const params = { id: await sendToReception(server) }
  const body = { id: randomUUID(), body: 'Call back' }
  await Promise.all(
    [body, body].map(() => reception.call(inboxRoutes.createStaffNote, { params, body }))
  )
  expect(await reception.listItems(inboxRoutes.listStaffNotes, { params })).toMatchObject([
    { ...body, afterSeq: 1 }
  ])
})
