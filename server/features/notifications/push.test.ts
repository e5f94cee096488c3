import { authRoutes } from '@oriel/contract/auth/routes'
import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { PUSH_PLATFORMS } from '@oriel/contract/notifications/schemas'
import { getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import {
  createNotification,
  getPushes,
  listJobStates,
  notifyClient,
  registerPushToken,
  waitForPushJobs
} from '@oriel/test/fixtures/notifications'
import { setUnitStatus } from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { sql } from 'drizzle-orm'
import { expect } from 'vitest'

import { runInTransaction } from '../../context'
import { sessions } from '../../db/schema/auth'
import { pendingMessageAlerts } from '../../db/schema/chat'
import { pushTokens } from '../../db/schema/notifications'
import { notifyUsers } from './notifyUsers'
import { sendPushJob } from './sendPushJob'

/** Notifies `client` during an outage. Resolves once the push has failed and awaits its retry. */
async function queueFailedPush(server, client, fields) {
  server.standIns.push.isAvailable = false
  await notifyClient(server, client, fields)
  await expect.poll(() => listJobStates(server, sendPushJob)).toEqual(['retry'])
}

async function endOutage(server) {
  server.standIns.push.isAvailable = true
  await server.database.execute(sql`update pgboss.job set start_after = now()`)
  await waitForPushJobs(server)
}

test("a change is pushed to each of a user's devices, in the user's language", async ({
  server,
  member
}) => {
  const tokens = [
    await registerPushToken(member, 'ios'),
    await registerPushToken(await server.signIn('member'), 'android')
  ]
  await member.call(authRoutes.updateCurrentUser, { body: { locale: 'de' } })

  const unit = await setUnitStatus(server, { status: 'maintenance', note: 'Lüftung' })

  await waitForPushJobs(server)
  for (const token of tokens) {
    expect(getPushes(server, token)).toEqual([
      { title: 'Einheit 12A: Wartung', body: 'Lüftung', path: `/office?unitId=${unit.id}` }
    ])
  }
})

test('an iOS push carries the unread count and the id to collapse by', async ({
  server,
  member
}) => {
  await notifyClient(server, member)
  await registerPushToken(member)
  await notifyClient(server, member)

  await waitForPushJobs(server)
  const [newest] = await member.listItems(notificationRoutes.listNotifications)
  expect(server.standIns.push.pushes).toMatchObject([{ badge: 2, collapseId: newest.id }])
})

test('a job is queued only for a recipient with a token', async ({ server, member }) => {
  await registerPushToken(member)
  await setUnitStatus(server, { status: 'maintenance' })
  expect(await listJobStates(server, sendPushJob)).toHaveLength(1)
})

test('a change that rolls back queues no push', async ({ server, member }) => {
  await registerPushToken(member)
  const transaction = runInTransaction(server.context, async (context) => {
    await notifyUsers(context, [createNotification([member.user.id])])
    throw new Error('rollback')
  })
  await expect(transaction).rejects.toThrow('rollback')
  expect(await listJobStates(server, sendPushJob)).toEqual([])
})

test('the longest text fits the payload limit of both services', async ({ server, member }) => {
  const text = '\u0001'.repeat(5000)
  for (const platform of PUSH_PLATFORMS) {
    const token = await registerPushToken(member, platform)
    await notifyClient(server, member, { title: text, body: text })
    await waitForPushJobs(server)
    expect(getPushes(server, token)).toHaveLength(1)
  }
})

test('a push that fails during an outage is sent once afterwards', async ({ server, member }) => {
  const token = await registerPushToken(member)
  await queueFailedPush(server, member)
  await endOutage(server)
  expect(getPushes(server, token)).toHaveLength(1)
})

test('a delayed push does not overwrite the one that replaced it', async ({ server, member }) => {
  const token = await registerPushToken(member)
  await queueFailedPush(server, member, { title: 'Accepted', collapseKey: 'request' })
  server.standIns.push.isAvailable = true
  await notifyClient(server, member, { title: 'Done', collapseKey: 'request' })
  await endOutage(server)
  expect(getPushes(server, token).filter(({ title }) => title === 'Done')).toHaveLength(1)
  expect(getPushes(server, token).at(-1).title).toBe('Done')
})

test('a delayed push is not sent after its session has ended', async ({ server, member }) => {
  const token = await registerPushToken(member)
  await queueFailedPush(server, member)
  await member.call(authRoutes.signOut)
  await endOutage(server)
  expect(getPushes(server, token)).toEqual([])
})

test('a token that its service reports as unregistered is deleted', async ({ server, member }) => {
  for (const platform of PUSH_PLATFORMS) {
    server.standIns.push.deadTokens.add(await registerPushToken(member, platform))
    await notifyClient(server, member)
    await waitForPushJobs(server)
    expect(await server.database.$count(pushTokens)).toBe(0)
  }
})

test("after sign-out, the next user of the device gets none of the first user's pushes", async ({
  server,
  member,
  otherMember
}) => {
  const token = await registerPushToken(member)
  await member.call(authRoutes.signOut)
  await otherMember.call(notificationRoutes.registerPushToken, { body: { platform: 'ios', token } })

  await notifyClient(server, member, { kind: 'requests', title: 'For the first user' })
  await notifyClient(server, otherMember, { title: 'For the second user' })

  await waitForPushJobs(server)
  expect(getPushes(server, token)).toMatchObject([{ title: 'For the second user' }])
})

test('a token moves to the last user who registers it', async ({ server, member, otherMember }) => {
  const token = await registerPushToken(member)
  await otherMember.call(notificationRoutes.registerPushToken, { body: { platform: 'ios', token } })
  await notifyClient(server, member)
  expect(await listJobStates(server, sendPushJob)).toEqual([])
})

test('parallel registrations of one token leave one row', async ({ server, member, admin }) => {
  const body = { platform: 'ios', token: 'ab12' }
  await Promise.all(
    [member, admin, member, admin].map((client) =>
      client.call(notificationRoutes.registerPushToken, { body })
    )
  )
  expect(await server.database.$count(pushTokens)).toBe(1)
})

test('an expired session gets no push', async ({ server, member }) => {
  await registerPushToken(member)
  await server.database.update(sessions).set({ expiresAt: new Date(Date.now() - 1000) })
  await notifyClient(server, member)
  expect(await listJobStates(server, sendPushJob)).toEqual([])
})

test('a message that is sent again after a lost acknowledgement is pushed once', async ({
  server,
  member
}) => {
  const token = await registerPushToken(member)
  const conversationId = await getConversationId(server)

  for (let attempt = 0; attempt < 2; attempt += 1) {
    await sendMessages(server, 'reception', conversationId, [{ clientId: 'X', body: 'A parcel' }])
    server.clock.advanceMinutes(1)
    await expect.poll(() => server.database.$count(pendingMessageAlerts)).toBe(0)
    await waitForPushJobs(server)
  }

  expect(getPushes(server, token)).toMatchObject([
    { body: 'A parcel', path: `/chat/${conversationId}` }
  ])
})

test('a chat push overtakes the queued pushes of a notice', async ({ server, member }) => {
  const token = await registerPushToken(member)
  const userIds = [member.user.id]
  const noticeCount = 150

  await runInTransaction(server.context, async (context) => {
    const notices = Array.from({ length: noticeCount }, () => createNotification(userIds))
    await notifyUsers(context, notices)
    await context.database.execute(sql`update pgboss.job set created_on = now() - interval '1s'`)
    await notifyUsers(context, [createNotification(userIds, { kind: 'chat', title: 'Reply' })])
  })

  await waitForPushJobs(server)
  const titles = getPushes(server, token).map(({ title }) => title)
  expect(titles.slice(0, noticeCount / 2)).toContain('Reply')
})
