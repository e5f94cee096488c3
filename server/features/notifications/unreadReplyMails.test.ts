import { authRoutes } from '@oriel/contract/auth/routes'
import { chatRoutes } from '@oriel/contract/chat/routes'
import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import { registerPushToken, waitForJobs } from '@oriel/test/fixtures/notifications'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { queueUnreadReplyMailsJob, sendUnreadReplyMailJob } from './unreadReplyMails'

async function sendReplies(server, bodies = ['Your parcel is here']) {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, bodies)
  return id
}

/** Runs the schedule twice in parallel, `minutes` later. Returns all reply mails, newest first. */
async function getMailsAfter(server, minutes: number) {
  server.clock.advanceMinutes(minutes)
  await Promise.all([1, 2].map(() => server.runJob(queueUnreadReplyMailsJob)))
  await waitForJobs(server, sendUnreadReplyMailJob)
  return server.standIns.mail.messages.filter(({ text }) => text.includes('/app/chat/'))
}

test('replies that stay unread for 15 minutes go in one e-mail, once', async ({
  server,
  member
}) => {
  const id = await sendReplies(server, ['Your parcel is here', 'It is heavy'])
  expect(await getMailsAfter(server, 14)).toEqual([])
  expect(await getMailsAfter(server, 1)).toHaveLength(1)
  expect(await getMailsAfter(server, 60)).toMatchObject([
    {
      to: member.user.email,
      subject: 'Unread message from Reception',
      text: expect.stringMatching(`Your parcel is here[^]*It is heavy[^]*/app/chat/${id}`)
    }
  ])
})

test('a later reply gets its own e-mail, without the earlier one', async ({ server }) => {
  await sendReplies(server, ['First reply'])
  await getMailsAfter(server, 15)
  await sendReplies(server, ['Second reply'])
  const [{ text }] = await getMailsAfter(server, 15)
  expect(text.match(/\w+ reply/g)).toEqual(['Second reply'])
})

test("the e-mail is in the reader's language", async ({ server, member }) => {
  await member.call(authRoutes.updateCurrentUser, { body: { locale: 'de' } })
  await sendReplies(server)
  const mails = await getMailsAfter(server, 15)
  expect(mails).toMatchObject([{ subject: 'Ungelesene Nachricht: Empfang' }])
})

test('a reply that was read is not e-mailed', async ({ server, member }) => {
  const id = await sendReplies(server)
  await member.call(chatRoutes.markConversationRead, { params: { id } })
  expect(await getMailsAfter(server, 15)).toEqual([])
})

test('a user with push gets no e-mail', async ({ server, member }) => {
  await registerPushToken(member)
  await sendReplies(server)
  expect(await getMailsAfter(server, 15)).toEqual([])
})

test('a user who has muted messages gets no e-mail', async ({ server, member }) => {
  const input = { params: { kind: 'chat' }, body: { isMuted: true } }
  await member.call(notificationRoutes.setNotificationSetting, input)
  await sendReplies(server)
  expect(await getMailsAfter(server, 15)).toEqual([])
})

test("a tenant's unread message is e-mailed to nobody", async ({ server }) => {
  await sendMessages(server, 'member', await getConversationId(server), ['Any parcels?'])
  expect(await getMailsAfter(server, 15)).toEqual([])
})
