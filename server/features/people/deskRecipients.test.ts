import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import { createRequest } from '@oriel/test/fixtures/requests'
import { test } from '@oriel/test/support/serverTest'
import { eq } from 'drizzle-orm'
import { expect } from 'vitest'

import { users } from '../../db/schema/people'

async function deactivateFacilities({ database, clock }) {
  await database
    .update(users)
    .set({ deactivatedAt: clock.now() })
    .where(eq(users.staffDesk, 'facilities'))
}

test('an urgent request for a desk without staff alerts management', async ({
  server,
  management
}) => {
  await deactivateFacilities(server)
  const { id } = await createRequest(server, { isUrgent: true })
  expect(await management.listItems(notificationRoutes.listNotifications)).toMatchObject([
    { path: `/requests/${id}` }
  ])
})

test('a message to a desk without staff alerts management', async ({ server, management }) => {
  await deactivateFacilities(server)
  const id = await getConversationId(server, 'facilities')
  await sendMessages(server, 'member', id, ['The tap is leaking'])
  await expect
    .poll(() => management.listItems(notificationRoutes.listNotifications))
    .toMatchObject([{ path: `/chat/${id}` }])
})
