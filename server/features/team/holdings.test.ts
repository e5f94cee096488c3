import { chatRoutes } from '@oriel/contract/chat/routes'
import { managementRoutes } from '@oriel/contract/management/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import { buildBookingBody, createRoom } from '@oriel/test/fixtures/rooms'
import { createHoldings, deactivateUser } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { loadViewer } from '../auth/viewers'
import { createBooking } from '../rooms/createBooking'

const NO_HOLDINGS = { bookings: 0, visits: 0, requests: 0, memberships: 0 }
const ONE_OF_EACH = { bookings: 1, visits: 1, requests: 1, memberships: 1 }

const getHoldings = (viewer, { user }) => viewer.call(teamRoutes.getHoldings, { params: user })

test('a successor takes over everything but the membership', async ({
  server,
  admin,
  member,
  colleague,
  management
}) => {
  await createHoldings(server)
  expect(await getHoldings(admin, member)).toEqual(ONE_OF_EACH)

  const body = { successorId: colleague.user.id }
  await admin.call(teamRoutes.deactivateUser, { params: member.user, body })
  expect(await getHoldings(admin, colleague)).toEqual({ ...ONE_OF_EACH, memberships: 0 })
  expect(await getHoldings(management, member)).toEqual(NO_HOLDINGS)
})

test('without a successor everything is cancelled', async ({
  server,
  admin,
  member,
  management
}) => {
  await createHoldings(server)
  await admin.call(teamRoutes.deactivateUser, { params: member.user })
  expect(await getHoldings(management, member)).toEqual(NO_HOLDINGS)
})

test("a move-out cancels what the company's people hold", async ({
  server,
  member,
  management
}) => {
  await createHoldings(server)
  await management.call(managementRoutes.moveOutCompany, { params: { id: member.user.companyId } })
  expect(await getHoldings(management, member)).toEqual(NO_HOLDINGS)
})

test('a booking that was authenticated before the deactivation is refused', async ({
  server,
  member
}) => {
  const viewer = await loadViewer(server.database, member.user.id)
  const body = buildBookingBody(await createRoom(server))
  await deactivateUser(server, member.user.id)
  await expect(createBooking(server.context, viewer, body)).rejects.toMatchObject({
    code: 'unauthenticated'
  })
})

test("a leaver's conversation is resolved and marked for the desk", async ({
  server,
  member,
  reception
}) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['Your parcel has arrived'])
  await deactivateUser(server, member.user.id)
  const { inbox } = await reception.call(chatRoutes.getConversation, { params: { id } })
  expect(inbox).toMatchObject({ isResolved: true, userDeactivatedAt: expect.any(String) })
})
