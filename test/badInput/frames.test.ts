import { chatSendSchema, chatTypingSchema } from '@oriel/contract/chat/frames'
import { expect } from 'vitest'

import { getConversationId } from '../fixtures/chat'
import { getUnit } from '../fixtures/office'
import { test } from '../support/serverTest'
import { listMutations } from './mutations'

test('every bad chat.send is acknowledged or refused, never with a server error', async ({
  server,
  member
}) => {
  const socket = await member.connect()
  const card = { type: 'unit', id: (await getUnit(server)).id }
  const frames = listMutations(chatSendSchema, {
    clientId: 'X',
    conversationId: await getConversationId(server),
    body: 'Hello',
    card
  })
  for (const frame of frames) socket.send({ type: 'chat.send', ...frame })

  await expect
    .poll(() => socket.getEvents('chat.ack').length + socket.getEvents('chat.error').length)
    .toBe(frames.length)
  expect(new Set(socket.getEvents('chat.error').map(({ code }) => code))).toEqual(
    new Set(['invalid_input', 'not_found'])
  )
})

test('a bad chat.typing is ignored', async ({ member }) => {
  const socket = await member.connect()
  for (const frame of listMutations(chatTypingSchema, {}))
    socket.send({ type: 'chat.typing', ...frame })
  socket.send({ type: 'ping' })
  await socket.waitForEvent('pong')
  expect(socket.events.map(({ type }) => type)).toEqual(['ready', 'pong'])
})
