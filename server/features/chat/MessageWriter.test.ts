import { chatRoutes } from '@oriel/contract/chat/routes'
import {
  createBodies,
  getBodies,
  getConversationId,
  listAllMessages,
  sendMessages
} from '@oriel/test/fixtures/chat'
import { startSecondServer } from '@oriel/test/fixtures/servers'
import { test } from '@oriel/test/support/serverTest'
import { sql } from 'drizzle-orm'
import { expect } from 'vitest'

test('the delivered message equals the stored one', async ({ server, reception }) => {
  const id = await getConversationId(server)
  const socket = await reception.connect()
  const [ack] = await sendMessages(server, 'member', id, [`<b>"Hi"</b> '); -- \\ 🏢`])
  const { type: _type, ...delivered } = await socket.waitForEvent('chat.message')
  expect(delivered).toMatchObject({
    id: ack.id,
    seq: 1,
    senderName: 'Jonas Weber',
    body: `<b>"Hi"</b> '); -- \\ 🏢`
  })
  expect(await listAllMessages(reception, id)).toEqual([delivered])
})

test('a resend on a new socket gets the first id and is not delivered again', async ({
  server,
  reception
}) => {
  const id = await getConversationId(server)
  const socket = await reception.connect()
  const [firstAck] = await sendMessages(server, 'member', id, [{ clientId: 'X', body: 'Hello' }])
  const [secondAck] = await sendMessages(server, 'member', id, [
    { clientId: 'X', body: 'Hello' },
    'Next'
  ])
  expect(secondAck).toEqual(firstAck)
  await expect.poll(() => getBodies(socket.getEvents('chat.message'))).toEqual(['Hello', 'Next'])
})

test('the same clientId twice in one batch is stored once', async ({ server, member }) => {
  const id = await getConversationId(server)
  const repeated = { clientId: 'X', body: 'Twice' }
  await sendMessages(server, 'member', id, ['Before', repeated, repeated, 'After'])
  expect(getBodies(await listAllMessages(member, id))).toEqual(['Before', 'Twice', 'After'])
})

test("another user's equal clientId is a separate message", async ({ server, member }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'member', id, [{ clientId: 'X', body: 'Question' }])
  await sendMessages(server, 'reception', id, [{ clientId: 'X', body: 'Answer' }])
  expect(getBodies(await listAllMessages(member, id))).toEqual(['Question', 'Answer'])
})

test('pipelined messages keep their order across batches', async ({ server, member }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'member', id, createBodies(400))
  expect(getBodies(await listAllMessages(member, id))).toEqual(createBodies(400))
})

test('a message that the database rejects fails no other and leaves no gap', async ({
  server,
  member
}) => {
  const id = await getConversationId(server)
  await server.database.execute(sql`alter table messages add check (body <> 'Rejected')`)
  const answers = await sendMessages(server, 'member', id, ['A', 'Rejected', 'C'])
  expect(answers.map(({ type }) => type)).toEqual(['chat.ack', 'chat.error', 'chat.ack'])
  expect(await listAllMessages(member, id)).toMatchObject([
    { seq: 1, body: 'A' },
    { seq: 2, body: 'C' }
  ])
})

test('an empty, oversized or unstorable body is refused', async ({ server }) => {
  const bodies = [' ', 'x'.repeat(4001), 'a\u0000', '\ud800']
  const answers = await sendMessages(server, 'member', await getConversationId(server), bodies)
  expect(answers.map(({ code }) => code)).toEqual(bodies.map(() => 'invalid_input'))
})

test('4,000 three-byte characters reach a socket on another server', async ({
  server,
  reception
}) => {
  const socket = await reception.connect((await startSecondServer(server)).url)
  await sendMessages(server, 'member', await getConversationId(server), ['語'.repeat(4000)])
  expect((await socket.waitForEvent('chat.message')).body).toBe('語'.repeat(4000))
})

test('two servers that write to one conversation number it without gaps', async ({
  server,
  reception
}) => {
  const conversationId = await getConversationId(server)
  const socket = await reception.connect((await startSecondServer(server)).url)
  await Promise.all([
    sendMessages(server, 'member', conversationId, createBodies(300)),
    ...createBodies(300).map((body) => socket.sendMessage({ conversationId, body }))
  ])
  const seqs = (await listAllMessages(reception, conversationId)).map(({ seq }) => seq)
  expect(seqs).toEqual(Array.from({ length: 600 }, (_, index) => index + 1))
  expect(
    await reception.call(chatRoutes.getConversation, { params: { id: conversationId } })
  ).toMatchObject({ lastSeq: 600, unreadCount: 300 })
})
