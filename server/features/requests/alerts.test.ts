import { requestRoutes } from '@oriel/contract/requests/routes'
import { addRequestNote, createRequest, createRequestInStatus } from '@oriel/test/fixtures/requests'
import { test } from '@oriel/test/support/serverTest'
import { eq, isNull } from 'drizzle-orm'
import { expect } from 'vitest'

import { notifications } from '../../db/schema/notifications'
import { users } from '../../db/schema/people'

/** Returns "<recipient>: <English title>" for each unread notification, sorted. */
async function listUnreadAlerts(server) {
  const rows = await server.database
    .select({ name: users.name, text: notifications.text })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(isNull(notifications.readAt))
  return rows.map(({ name, text }) => `${name}: ${text.en.title}`).sort()
}

test('each status change by staff notifies only the owner', async ({ server }) => {
  await createRequestInStatus(server, 'done')
  expect(await listUnreadAlerts(server)).toEqual([
    'Jonas Weber: Request 1001: Accepted',
    'Jonas Weber: Request 1001: Done',
    'Jonas Weber: Request 1001: In progress'
  ])
})

test("a cancellation notifies the request's desk", async ({ server }) => {
  await createRequestInStatus(server, 'cancelled', { type: 'delivery' })
  expect(await listUnreadAlerts(server)).toEqual([
    'Kwame Boateng: Request 1001: Cancelled',
    'Lea Sommer: Request 1001: Cancelled'
  ])
})

test('an urgent request notifies all of Facilities', async ({ server }) => {
  await createRequest(server, { isUrgent: true })
  expect(await listUnreadAlerts(server)).toEqual([
    'Marta Kowalska: Request 1001: Urgent',
    'Stefan Braun: Request 1001: Urgent'
  ])
})

test("accepting an urgent request dismisses the desk's notifications", async ({ server }) => {
  await createRequestInStatus(server, 'accepted', { isUrgent: true })
  expect(await listUnreadAlerts(server)).toEqual(['Jonas Weber: Request 1001: Accepted'])
})

test('a note notifies the owner unless it is staff-only', async ({ server }) => {
  const request = await createRequest(server)
  await addRequestNote(server, request, { note: `x${'🔧'.repeat(200)}` })
  await addRequestNote(server, request, { note: 'Recharge this', isStaffOnly: true })
  expect(await listUnreadAlerts(server)).toEqual(['Jonas Weber: Request 1001: New note'])
})

test('an assignment notifies the assignee unless they made it', async ({
  server,
  facilities,
  management
}) => {
  const params = await createRequest(server)
  for (const { user } of [management, facilities]) {
    await management.call(requestRoutes.assignRequest, { params, body: { assigneeId: user.id } })
  }
  expect(await listUnreadAlerts(server)).toEqual(['Marta Kowalska: Request 1001: Assigned to you'])
})

test('a request filed by staff notifies its tenant', async ({ server, member }) => {
  await createRequest(server, { tenantId: member.user.id }, 'reception')
  expect(await listUnreadAlerts(server)).toEqual(['Jonas Weber: Request 1001: Filed for you'])
})

test("a follow-up notifies the original's assignee", async ({ server }) => {
  const original = await createRequestInStatus(server, 'done')
  await createRequest(server, { followUpOfId: original.id })
  expect(await listUnreadAlerts(server)).toContain('Marta Kowalska: Request 1002: Not fixed')
})
