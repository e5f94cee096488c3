import { officeRoutes } from '@oriel/contract/office/routes'
import {
  createBodies,
  getBodies,
  getConversationId,
  listAllMessages,
  sendMessages
} from '@oriel/test/fixtures/chat'
import { setUnitStatus } from '@oriel/test/fixtures/office'
import { startSignedInApp } from '@oriel/test/support/appRuntime'
import { test } from '@oriel/test/support/serverTest'
import { waitUntil } from '@oriel/test/support/waitUntil'
import { expect } from 'vitest'

import { applyEvent } from '../events/applyEvent'
import { extendMessageWindow } from './messageWindow'

async function openConversation(server) {
  const conversationId = await getConversationId(server)
  await sendMessages(server, 'member', conversationId, ['First'])
  const app = await startSignedInApp(server, 'member')
  const getMessages = app.observeMessages(conversationId)
  await waitUntil(getMessages)
  return { app, conversationId, getMessages }
}

test('after a live message the window equals a fresh fetch, and older rows keep their identity', async ({
  server,
  member
}) => {
  const { conversationId, getMessages } = await openConversation(server)
  const [firstMessage] = getMessages()
  await sendMessages(server, 'reception', conversationId, ['Second'])
  await expect.poll(getMessages).toEqual(await listAllMessages(member, conversationId))
  expect(getMessages()[0]).toBe(firstMessage)
})

test('a live message that overtakes 120 missed ones leaves no gap', async ({ server, member }) => {
  const { app, conversationId, getMessages } = await openConversation(server)
  app.realtime.stop()
  await sendMessages(server, 'reception', conversationId, createBodies(121))
  await applyEvent(
    { type: 'chat.message', ...(await listAllMessages(member, conversationId)).at(-1) },
    app
  )
  await expect.poll(() => getBodies(getMessages())).toEqual(['First', ...createBodies(121)])
})

test('after more missed messages than one catch-up holds, paging back reaches all of them', async ({
  server
}) => {
  const { app, conversationId, getMessages } = await openConversation(server)
  app.realtime.stop()
  await sendMessages(server, 'reception', conversationId, createBodies(290))
  app.realtime.start()
  await waitUntil(() => getMessages().at(-1).seq === 291)
  while (getMessages()[0].seq > 1) {
    await extendMessageWindow(
      { api: app.api, queryClient: app.cache.queryClient },
      { conversationId },
      'older'
    )
  }
  expect(getBodies(getMessages())).toEqual(['First', ...createBodies(290)])
})

test('a reconnect sends the outbox and loads the missed message and unit status', async ({
  server
}) => {
  const { app, conversationId, getMessages } = await openConversation(server)
  const getUnits = app.observeRoute(officeRoutes.listUnits)
  await waitUntil(getUnits)
  app.realtime.stop()
  app.sendText(conversationId, 'Queued')
  await sendMessages(server, 'reception', conversationId, ['Missed'])
  await setUnitStatus(server, { status: 'maintenance' })

  app.realtime.start()

  await expect.poll(() => getBodies(getMessages())).toEqual(['First', 'Missed', 'Queued'])
  await expect.poll(() => getUnits().items[0].status).toBe('maintenance')
})
