import { chatRoutes, inboxRoutes } from '@oriel/contract/chat/routes'
import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import { issueInvoice, startPayment } from '@oriel/test/fixtures/invoices'
import { joinPlan } from '@oriel/test/fixtures/memberships'
import { notifyClient } from '@oriel/test/fixtures/notifications'
import { createUser, getUserId, updateUser } from '@oriel/test/fixtures/team'
import { startSignedInApp } from '@oriel/test/support/appRuntime'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

async function demoteAdmin(server) {
  await updateUser(server, await getUserId(server, 'colleague'), { role: 'admin' })
  await updateUser(server, await getUserId(server, 'admin'), { role: 'member' })
}

async function listNotificationKinds(client) {
  const notifications = await client.listItems(notificationRoutes.listNotifications)
  return notifications.map(({ kind }) => kind).sort()
}

/** Hands the member's Reception conversation to `reception`, and returns its id. */
async function assignToReception(server) {
  const id = await getConversationId(server)
  const management = await server.getClient('management')
  const body = { assigneeId: await getUserId(server, 'reception') }
  await management.call(inboxRoutes.assignConversation, { params: { id }, body })
  return id
}

test('staff who change desk get no alert about a conversation of the previous desk', async ({
  server,
  reception,
  facilities
}) => {
  const id = await assignToReception(server)
  await updateUser(server, reception.user.id, { staffDesk: 'facilities' })
  await updateUser(server, facilities.user.id, { staffDesk: 'reception' })

  await sendMessages(server, 'member', id, ['My door code is 4711'])

  await expect.poll(() => listNotificationKinds(facilities)).toEqual(['chat'])
  expect(await listNotificationKinds(reception)).toEqual([])
})

test('a new manager keeps their conversations', async ({ server, reception }) => {
  const id = await assignToReception(server)
  await updateUser(server, reception.user.id, { staffDesk: 'management' })
  const { inbox } = await reception.call(chatRoutes.getConversation, { params: { id } })
  expect(inbox.assigneeId).toBe(reception.user.id)
})

test("a demoted admin keeps only a member's notifications", async ({ server, admin }) => {
  await issueInvoice(server)
  await joinPlan(server)
  await notifyClient(server, admin, { kind: 'notices' })
  await createUser(server)
  expect(await listNotificationKinds(admin)).toEqual(['invoices', 'membership', 'notices', 'team'])

  await demoteAdmin(server)

  expect(await listNotificationKinds(admin)).toEqual(['notices'])
})

test("a demoted admin's data download has no invoice payment", async ({ server, admin }) => {
  await startPayment(server, await issueInvoice(server))
  expect((await admin.call(teamRoutes.downloadOwnData)).payments).toHaveLength(1)
  await demoteAdmin(server)
  expect((await admin.call(teamRoutes.downloadOwnData)).payments).toEqual([])
})

test("a demoted admin's app discards its cached invoices", async ({ server }) => {
  const { queryClient } = (await startSignedInApp(server, 'admin')).cache
  const queryKey = [invoiceRoutes.listInvoices.path]
  queryClient.setQueryData(queryKey, { items: [await issueInvoice(server)] })
  await demoteAdmin(server)
  await expect.poll(() => queryClient.getQueryData(queryKey)).toBeUndefined()
})
