import { chatRoutes } from '@oriel/contract/chat/routes'
import { getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { notifications } from '../../db/schema/notifications'
import { MIN_REPLY_SAMPLES } from './deskAvailability'
import { sendMessageAlerts } from './messageAlerts'

const markRead = (client, id, seq) =>
  client.call(chatRoutes.markConversationRead, { params: { id }, body: { seq } })
const getUnreadCount = async (client) =>
  (await client.call(chatRoutes.getConversationCounts)).unreadCount

async function getReceptionAvailability(client) {
  return (await client.listItems(chatRoutes.listDesks)).find(({ desk }) => desk === 'reception')
}

async function replyAfterMinutes(server, waits: number[]) {
  const id = await getConversationId(server)
  for (const minutes of waits) {
    await sendMessages(server, 'member', id, ['Question'])
    server.clock.advanceMinutes(minutes)
    await sendMessages(server, 'reception', id, ['Answer', 'Follow-up'])
  }
}

test('a new tenant has three empty conversations', async ({ member }) => {
  expect(await member.listItems(chatRoutes.listConversations)).toMatchObject(
    ['reception', 'management', 'facilities'].map((desk) => ({
      desk,
      unreadCount: 0,
      lastMessage: null
    }))
  )
})

test('sending a message does not mark earlier replies as read', async ({ server, member }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['One', 'Two'])
  await sendMessages(server, 'member', id, ['Written offline'])
  expect(await getUnreadCount(member)).toBe(2)
})

test('the read position only moves forward', async ({ server, member }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['One', 'Two', 'Three'])
  await markRead(member, id, 2)
  await markRead(member, id, 1)
  expect(await getUnreadCount(member)).toBe(1)
})

test('a read position past the end does not cover later messages', async ({ server, member }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['One'])
  await markRead(member, id, 99)
  expect((await member.call(chatRoutes.getConversation, { params: { id } })).tenantReadSeq).toBe(1)
})

test("one receptionist's read clears the colleague's count", async ({ server, reception }) => {
  const colleague = await server.getClient('secondReception')
  const id = await getConversationId(server)
  await sendMessages(server, 'member', id, ['Hello'])
  expect(await getUnreadCount(colleague)).toBe(1)
  await markRead(reception, id, 1)
  expect(await getUnreadCount(colleague)).toBe(0)
})

test('unread replies become one notification with the newest text', async ({ server, member }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['One', 'Two'])
  await expect
    .poll(() => server.database.select().from(notifications))
    .toMatchObject([
      {
        userId: member.user.id,
        path: `/chat/${id}`,
        text: { de: { title: 'Lea Sommer · Empfang', body: 'Two' } }
      }
    ])
})

test('a message that is read at once causes no notification', async ({ server, member }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['Hello'])
  server.clock.advanceMinutes(-1)
  await markRead(member, id, 1)
  server.clock.advanceMinutes(2)
  await sendMessageAlerts(server.context)
  expect(await server.database.select().from(notifications)).toEqual([])
})

test('a desk is online while one of its staff has a socket', async ({ member, reception }) => {
  const socket = await reception.connect()
  await expect.poll(() => getReceptionAvailability(member)).toMatchObject({ isOnline: true })
  await socket.close()
  await expect.poll(() => getReceptionAvailability(member)).toMatchObject({ isOnline: false })
})

test('a desk with too few replies has no usual reply time', async ({ server, member }) => {
  await replyAfterMinutes(server, Array(MIN_REPLY_SAMPLES - 1).fill(4))
  expect((await getReceptionAvailability(member)).usualReplySeconds).toBeNull()
})

test('the usual reply time is the median wait for a first reply', async ({ server, member }) => {
  await replyAfterMinutes(server, [1, 2, 4, 9, 600])
  expect(Math.round((await getReceptionAvailability(member)).usualReplySeconds / 60)).toBe(4)
})
