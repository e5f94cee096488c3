import { chatRoutes } from '@oriel/contract/chat/routes'
import { expect } from '@playwright/test'
import { sql } from 'drizzle-orm'
import sharp from 'sharp'

import {
  createBodies,
  getBodies,
  getConversationId,
  listAllMessages,
  sendMessages
} from '../fixtures/chat'
import { createPortraitCameraJpeg } from '../fixtures/photos'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'

const getMark = (page, name) => page.getByRole('img', { name, exact: true })
const getMessage = (page, body) =>
  page.getByTestId('message-bubble').getByText(body, { exact: true })

async function sendToReception(page, body) {
  await getTextbox(page, 'Message Reception').fill(body)
  await getButton(page, 'Send').click()
}

async function createLongConversation(server) {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, [
    ...createBodies(60, 'Early'),
    'Café Zürich',
    ...createBodies(150)
  ])
  return id
}

test('a conversation works both ways, with typing, unread counts and read marks', async ({
  openApp,
  server
}) => {
  const member = await openApp('member', { path: `/chat/${await getConversationId(server)}` })
  const staff = await openApp('reception', { path: '/chat', viewport: WIDE_VIEWPORT })
  await expect(getVisibleText(member, 'Online')).toBeVisible()

  await sendToReception(member, 'Has my parcel arrived?')
  await expect(getMark(member, 'Sent')).toBeVisible()
  await expect(staff.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible()
  await expect(staff).toHaveTitle(/^\(1\) /)

  await getButton(staff, /Jonas Weber/).click()
  await expect(getMark(member, 'Read')).toBeVisible()
  await getTextbox(staff, 'Reply to Jonas').fill('It is here.')
  await expect(getVisibleText(member, 'Lea is typing…')).toBeVisible()
  await staff.keyboard.press('Enter')
  await expect(getMessage(member, 'It is here.')).toBeVisible()
  await expect(getVisibleText(member, 'Lea · Reception')).toBeVisible()
})

test('a message sent offline shows a clock and is delivered on reconnect', async ({
  openApp,
  server
}) => {
  const id = await getConversationId(server)
  const page = await openApp('member', { path: `/chat/${id}` })
  await getVisibleText(page, 'No messages yet').waitFor()
  await page.context().setOffline(true)
  await getVisibleText(page, 'Offline').waitFor()

  await sendToReception(page, 'In the car park')
  await expect(getMark(page, 'Waiting to send')).toBeVisible()
  await page.context().setOffline(false)

  await expect(getMark(page, 'Sent')).toBeVisible()
  await sendMessages(server, 'reception', id, ['See you soon'])
  await expect(getMessage(page, 'See you soon')).toBeVisible()
  await expect(getMessage(page, 'In the car park')).toHaveCount(1)
})

test('a refused message can be retried', async ({ openApp, server }) => {
  await server.database.execute(sql`alter table messages add constraint reject_all check (false)`)
  const page = await openApp('member', { path: `/chat/${await getConversationId(server)}` })
  await sendToReception(page, 'Hello')
  await expect(getButton(page, 'Discard')).toBeVisible()
  await server.database.execute(sql`alter table messages drop constraint reject_all`)
  await getButton(page, 'Retry').click()
  await expect(getMark(page, 'Sent')).toBeVisible()
})

test('each conversation has its own draft', async ({ openApp }) => {
  const page = await openApp('member', { path: '/chat', viewport: WIDE_VIEWPORT })
  await getButton(page, /^Reception/).click()
  await getTextbox(page, 'Message Reception').fill('bay 12')
  await getButton(page, /^Facilities/).click()
  await expect(getTextbox(page, 'Message Facilities')).toHaveValue('')
  await getButton(page, /^Reception/).click()
  await expect(getTextbox(page, 'Message Reception')).toHaveValue('bay 12')
})

test('Enter sends, except with Shift or during an IME composition', async ({ openApp, server }) => {
  const id = await getConversationId(server)
  const page = await openApp('member', { path: `/chat/${id}` })
  const composer = getTextbox(page, 'Message Reception')
  await composer.fill('会議')
  await composer.dispatchEvent('keydown', { key: 'Enter', isComposing: true })
  await composer.press('Shift+Enter')
  await page.keyboard.insertText('室')
  await composer.press('Enter')
  await getMark(page, 'Sent').waitFor()
  expect(getBodies(await listAllMessages(await server.getClient('member'), id))).toEqual([
    '会議\n室'
  ])
})

test('markup stays text and an address becomes a link', async ({ openApp, server }) => {
  const page = await openApp('member', { path: `/chat/${await getConversationId(server)}` })
  await sendToReception(page, '<img src=x> https://example.com/plan')
  await expect(getMessage(page, '<img src=x> https://example.com/plan')).toBeVisible()
  await expect(page.getByRole('link', { name: 'https://example.com/plan' })).toBeVisible()
})

test('a photo queued offline survives a restart and arrives upright', async ({
  openApp,
  server
}) => {
  const id = await getConversationId(server)
  const page = await openApp('member', { path: `/chat/${id}` })
  await page.route('**/photos/*', (route) => route.abort())
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add a photo').click()
  ])
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPortraitCameraJpeg()
  })
  await getButton(page, 'Send').click()
  await getMark(page, 'Waiting to send').waitFor()
  await page.reload()
  await getMark(page, 'Waiting to send').waitFor()
  const uploadRequest = page.waitForRequest('**/photos/*')
  await page.unroute('**/photos/*')

  await getMark(page, 'Sent').waitFor()
  const uploaded = await sharp((await uploadRequest).postDataBuffer()).metadata()
  expect(uploaded).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 })
  expect(uploaded.exif).toBeUndefined()
  expect(await getButton(page, 'Open photo').boundingBox()).toMatchObject({
    width: 180,
    height: 240
  })
  await getButton(page, 'Open photo').click()
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalHeight', 1600)
})

test('loading older messages keeps the scroll position', async ({ openApp, server }) => {
  const page = await openApp('member', { path: `/chat/${await createLongConversation(server)}` })
  await expect(getMessage(page, 'Message 150')).toBeInViewport()
  const olderPageRoutes = []
  await page.route(/beforeSeq/, (route) => olderPageRoutes.push(route))
  await getMessage(page, 'Message 101').scrollIntoViewIfNeeded()
  await expect.poll(() => olderPageRoutes.length).toBeGreaterThan(0)
  const boxBefore = await getMessage(page, 'Message 105').boundingBox()

  await olderPageRoutes[0].continue()

  await expect(getMessage(page, 'Message 100')).toBeAttached()
  // The previously first row loses its sender label, which is less than one row high.
  const boxAfter = await getMessage(page, 'Message 105').boundingBox()
  expect(Math.abs(boxAfter.y - boxBefore.y)).toBeLessThan(30)
})

test('search jumps to an old message, and a button leads back to the newest', async ({
  openApp,
  server
}) => {
  await createLongConversation(server)
  const page = await openApp('member', { path: '/chat' })
  await getTextbox(page, 'Search messages').fill('CAFE zurich')
  await getButton(page, /Café Zürich/).click()
  await expect(getMessage(page, 'Café Zürich')).toBeInViewport()
  await getButton(page, /new messages|Go to newest/).click()
  await expect(getMessage(page, 'Message 150')).toBeInViewport()
})

test('an unread search result is marked as read in a conversation that does not scroll', async ({
  openApp,
  server
}) => {
  await sendMessages(server, 'reception', await getConversationId(server), ['Your parcel is here'])
  const member = await server.getClient('member')
  const page = await openApp('member', { path: '/chat' })
  await getTextbox(page, 'Search messages').fill('parcel')
  await getButton(page, /Your parcel is here \d\d:\d\d$/).click()
  await expect.poll(() => member.call(chatRoutes.getConversationCounts)).toEqual({ unreadCount: 0 })
})

test('a line marks the messages that were unread on opening', async ({ openApp, server }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['Your parcel is here'])
  const member = await server.getClient('member')
  const page = await openApp('member', { path: `/chat/${id}` })
  await expect.poll(() => member.call(chatRoutes.getConversationCounts)).toEqual({ unreadCount: 0 })
  await expect(getVisibleText(page, 'New messages')).toBeVisible()
})

test('a message can be copied', async ({ openApp, server }) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['Door code 4711'])
  const page = await openApp('member', {
    path: `/chat/${id}`,
    permissions: ['clipboard-read', 'clipboard-write']
  })
  await getButton(page, /message options/).click()
  await getButton(page, 'Copy text').click()
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Door code 4711')
})

test('out of hours, a desk shows when it opens and the emergency number', async ({
  openApp,
  server
}) => {
  server.clock.setTime('2027-06-15T21:00:00.000Z')
  const page = await openApp('member', { path: `/chat/${await getConversationId(server)}` })
  await expect(getVisibleText(page, 'Reception opens tomorrow, 07:00')).toBeVisible()
  await expect(getButton(page, 'Emergency: +49 69 90009 112')).toBeVisible()
})
