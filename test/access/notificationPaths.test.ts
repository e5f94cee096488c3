import { NOTIFICATION_KINDS } from '@oriel/contract/notifications/schemas'
import { getAccessRole } from '@oriel/contract/roles'
import { roomRoutes } from '@oriel/contract/rooms/routes'
import { notifications } from '@oriel/server/db/schema/notifications'
import { users } from '@oriel/server/db/schema/people'
import { eq } from 'drizzle-orm'
import { expect } from 'vitest'

import { SCREENS } from '@/app/navigation/screens'

import { getConversationId, sendMessages } from '../fixtures/chat'
import { issueInvoice, recordTransfer } from '../fixtures/invoices'
import { createApprovedMembership } from '../fixtures/memberships'
import { createNotice } from '../fixtures/notices'
import { setUnitStatus } from '../fixtures/office'
import { createPlannedChange } from '../fixtures/plannedChanges'
import { createRequestInStatus } from '../fixtures/requests'
import { bookRoom, createRoom } from '../fixtures/rooms'
import { createUser, getUserId } from '../fixtures/team'
import { createVisit } from '../fixtures/visits'
import { test } from '../support/serverTest'

async function triggerEveryKind(server) {
  const [member, admin] = await server.signInAll(['member', 'admin'])
  const conversationId = await getConversationId(server)
  await sendMessages(server, 'member', conversationId, ['Question'])
  await sendMessages(server, 'reception', conversationId, ['Answer'])
  await setUnitStatus(server, { status: 'maintenance', expectedEndAt: '2027-06-15T08:00:00Z' })
  await createPlannedChange(server)
  await createNotice(server)
  await createRequestInStatus(server, 'done', { isUrgent: true })
  const booking = await bookRoom(member, await createRoom(server))
  await admin.call(roomRoutes.cancelBooking, { params: booking })
  await createVisit(server, { hostId: await getUserId(server, 'colleague') })
  await recordTransfer(server, await issueInvoice(server), { amountCents: 200_000 })
  await createApprovedMembership(server)
  await createUser(server)
  server.clock.advanceMinutes(120)
  const jobs = server.context.features.flatMap((feature) => feature.jobs ?? [])
  for (const job of jobs.filter(({ cron }) => cron)) await server.runJob(job)
}

function listNotifications({ database }) {
  const { kind, path } = notifications
  return database
    .select({ kind, path, role: users.role, staffDesk: users.staffDesk })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
}

function canRecipientOpen({ path, ...recipient }) {
  return Object.values(SCREENS).some(
    (screen) =>
      new RegExp(`^/${screen.path.replace(/:\w+/g, '[\\da-f-]{36}')}(\\?|$)`).test(path) &&
      screen.roles.includes(getAccessRole(recipient))
  )
}

test("each kind of notification opens a screen of its recipient's role", async ({ server }) => {
  await triggerEveryKind(server)
  await expect
    .poll(async () => new Set((await listNotifications(server)).map(({ kind }) => kind)))
    .toEqual(new Set(NOTIFICATION_KINDS))
  expect((await listNotifications(server)).filter((row) => !canRecipientOpen(row))).toEqual([])
})
