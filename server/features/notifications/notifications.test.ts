import { notificationRoutes } from '@oriel/contract/notifications/routes'
import {
  MAX_UNREAD_ITEMS,
  NOTIFICATION_RETENTION_DAYS
} from '@oriel/contract/notifications/schemas'
import {
  createNotification,
  listJobStates,
  notifyClient,
  registerPushToken
} from '@oriel/test/fixtures/notifications'
import { test } from '@oriel/test/support/serverTest'
import { eq, sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, vi } from 'vitest'

import { runInTransaction } from '../../context'
import { users } from '../../db/schema/people'
import { loadViewer } from '../auth/viewers'
import { deleteOldNotificationsJob } from './notifications'
import { dismissNotifications, notifyUsers } from './notifyUsers'
import { sendPushJob } from './sendPushJob'
import { MAX_TITLE_CODE_POINTS, truncateNotificationText } from './truncateText'
import { notificationUserData } from './userData'

const getTitles = (items) => items.map(({ text }) => text.en.title)
const listTitles = (client) =>
  client.listItems(notificationRoutes.listNotifications).then(getTitles)
const listUnreadTitles = (client) =>
  client.listItems(notificationRoutes.getUnreadNotifications).then(getTitles)

function setMuted(client, kind: string, isMuted: boolean) {
  const input = { params: { kind }, body: { isMuted } }
  return client.call(notificationRoutes.setNotificationSetting, input)
}

test('the list pages through notifications of one instant, each once', async ({
  server,
  member
}) => {
  const titles = ['A', 'B', 'C']
  const items = titles.map((title) => createNotification([member.user.id], { title }))
  await notifyUsers(server.context, items)
  const first = await member.call(notificationRoutes.listNotifications, { query: { limit: 2 } })
  const query = { cursor: first.nextCursor }
  const rest = await member.listItems(notificationRoutes.listNotifications, { query })
  expect(getTitles([...first.items, ...rest]).sort()).toEqual(titles)
})

test('the unread count includes those beyond the returned items', async ({ server, member }) => {
  const items = Array(MAX_UNREAD_ITEMS + 5).fill(createNotification([member.user.id]))
  await notifyUsers(server.context, items)
  const unread = await member.call(notificationRoutes.getUnreadNotifications)
  expect([unread.count, unread.items.length]).toEqual([MAX_UNREAD_ITEMS + 5, MAX_UNREAD_ITEMS])
})

test('a collapse key replaces the earlier notification and makes it unread', async ({
  server,
  member
}) => {
  await notifyClient(server, member, { title: 'First', collapseKey: 'key' })
  await dismissNotifications(server.context, 'key')
  expect(await listUnreadTitles(member)).toEqual([])

  await notifyClient(server, member, { title: 'Second', collapseKey: 'key' })
  expect([await listTitles(member), await listUnreadTitles(member)]).toEqual([
    ['Second'],
    ['Second']
  ])
})

test('a read mark does not cover a replacement that the user has not seen', async ({
  server,
  member
}) => {
  await notifyClient(server, member, { title: 'Seen', collapseKey: 'key' })
  const [{ id, at }] = await member.listItems(notificationRoutes.listNotifications)
  await notifyClient(server, member, { title: 'Unseen', collapseKey: 'key' })

  await member.call(notificationRoutes.markNotificationsRead, { body: { ids: [id], until: at } })
  expect(await listUnreadTitles(member)).toEqual(['Unseen'])
})

test("a user cannot mark another user's notification as read", async ({
  server,
  member,
  admin
}) => {
  await notifyClient(server, member)
  const [{ id }] = await member.listItems(notificationRoutes.listNotifications)
  await admin.call(notificationRoutes.markNotificationsRead, { body: { ids: [id] } })
  await admin.call(notificationRoutes.markNotificationsRead)
  expect(await listUnreadTitles(member)).toHaveLength(1)
})

test('a former admin no longer sees notifications about invoices', async ({ server, admin }) => {
  await notifyClient(server, admin, { kind: 'invoices' })
  expect(await listTitles(admin)).toHaveLength(1)
  await server.database.update(users).set({ role: 'member' }).where(eq(users.id, admin.user.id))
  expect([await listTitles(admin), await listUnreadTitles(admin)]).toEqual([[], []])
})

test('a muted kind is listed without an alert or a push', async ({ server, member }) => {
  await registerPushToken(member)
  await setMuted(member, 'notices', true)
  const socket = await member.connect()

  await notifyClient(server, member, { kind: 'notices', title: 'Lift service' })

  await socket.waitForEvent('notifications.updated')
  expect(await listUnreadTitles(member)).toEqual(['Lift service'])
  expect(socket.getEvents('notification.created')).toEqual([])
  expect(await listJobStates(server, sendPushJob)).toEqual([])
})

test('an unmuted kind is pushed while another kind stays muted', async ({ server, member }) => {
  await registerPushToken(member)
  await setMuted(member, 'chat', true)
  await setMuted(member, 'notices', true)
  await setMuted(member, 'notices', false)
  await notifyClient(server, member, { kind: 'notices' })
  await notifyClient(server, member, { kind: 'chat' })
  expect(await listJobStates(server, sendPushJob)).toHaveLength(1)
})

test('the number of statements does not grow with items or users', async ({ server, member }) => {
  await registerPushToken(member)
  await server.database.execute(sql`
    insert into users (name, email, company_id)
    select 'Person', 'person' || n || '@halden.example', ${member.user.companyId}
    from generate_series(1, 5000) n`)
  const userIds = (await server.database.select().from(users)).map(({ id }) => id)
  const countStatements = (items) =>
    runInTransaction(server.context, async (context) => {
      const spy = vi.spyOn(context.database, 'execute')
      await notifyUsers(context, items)
      return spy.mock.calls.length
    })

  const expectedCount = await countStatements([createNotification([member.user.id])])
  expect(await countStatements([createNotification(userIds)])).toBe(expectedCount)
  expect(await countStatements(userIds.map((id) => createNotification([id])))).toBe(expectedCount)
})

test('notifications are deleted after the retention period', async ({ server, member }) => {
  await notifyClient(server, member, { title: 'Old' })
  server.clock.advanceMinutes(120)
  await notifyClient(server, member, { title: 'Recent' })
  server.clock.advanceMinutes(NOTIFICATION_RETENTION_DAYS * 24 * 60 - 60)
  await server.runJob(deleteOldNotificationsJob)
  expect(await listTitles(member)).toEqual(['Recent'])
})

test('erasure removes everything that the export contains', async ({ server, member }) => {
  const viewer = await loadViewer(server.database, member.user.id)
  const exportData = () => notificationUserData.exportData(server.context, viewer)
  await notifyClient(server, member, { title: 'Lift service' })
  await setMuted(member, 'chat', true)
  expect(await exportData()).toMatchObject({
    mutedKinds: ['chat'],
    items: [{ title: 'Lift service' }]
  })

  await notificationUserData.eraseData(server.context, viewer.userId)
  expect(await exportData()).toEqual({ mutedKinds: [], items: [] })
})

test('any title is truncated to storable text within the limit', () => {
  const unit = fc.constantFrom('a', '😀', '\ud83d', '\0')
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 500, size: 'max' }), (value) => {
      const text = { title: value, body: '' }
      const { title } = truncateNotificationText({ en: text, de: text }).de
      expect([...title].length).toBeLessThanOrEqual(MAX_TITLE_CODE_POINTS)
      expect(title).toMatch(/^[a😀]*…?$/u)
    })
  )
})
