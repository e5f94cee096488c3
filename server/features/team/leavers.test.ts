import { randomUUID } from 'node:crypto'

import { authRoutes } from '@oriel/contract/auth/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { getConversationId, listAllMessages, sendMessages } from '@oriel/test/fixtures/chat'
import { getPushes, registerPushToken, waitForPushJobs } from '@oriel/test/fixtures/notifications'
import { setUnitStatus } from '@oriel/test/fixtures/office'
import { startSecondServer } from '@oriel/test/fixtures/servers'
import { createUser, deactivateUser, updateUser } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

async function signInOnSecondServer(server, login) {
  const secondServer = await startSecondServer(server)
  return secondServer.signIn(login)
}

const getErrorCodes = (responses) => responses.flatMap(({ body }) => body.code ?? [])

test("a leaver's tokens, socket and sign-in end at once", async ({ server, admin, member }) => {
  const socket = await member.connect()
  await admin.call(teamRoutes.deactivateUser, { params: member.user })
  const { refreshToken, user } = member
  const responses = [
    await member.request(authRoutes.getCurrentUser),
    await server.signedOut.request(authRoutes.refreshSession, { body: { refreshToken } }),
    await server.signedOut.request(authRoutes.requestCode, { body: { email: user.email } })
  ]
  expect(getErrorCodes(responses)).toEqual(['unauthenticated', 'session_expired', 'not_registered'])
  expect(await socket.closeCode).toBe(4401)
})

test("a leaver's phone gets no more pushes", async ({ server, member, colleague }) => {
  const tokens = [await registerPushToken(member), await registerPushToken(colleague)]
  await deactivateUser(server, member.user.id)
  await setUnitStatus(server, { status: 'maintenance' })
  await waitForPushJobs(server)
  expect(tokens.map((token) => getPushes(server, token).length)).toEqual([0, 1])
})

test('a successor must be an active colleague', async ({
  server,
  admin,
  member,
  colleague,
  otherMember,
  reception
}) => {
  await deactivateUser(server, colleague.user.id)
  const userIds = [member, colleague, otherMember, reception].map(({ user }) => user.id)
  for (const successorId of [...userIds, randomUUID()]) {
    const input = { params: member.user, body: { successorId } }
    const { body } = await admin.request(teamRoutes.deactivateUser, input)
    expect(body.fields).toEqual({ successorId: 'invalid_successor' })
  }
})

test('the last admin can be neither removed nor made a member', async ({ admin, management }) => {
  const params = admin.user
  const responses = [
    await admin.request(teamRoutes.deactivateUser, { params }),
    await management.request(teamRoutes.updateUser, { params, body: { role: 'member' } })
  ]
  expect(getErrorCodes(responses)).toEqual(['last_admin', 'last_admin'])
})

test('of two admins who step down at once on two servers, one stays', async ({
  server,
  admin,
  member
}) => {
  await updateUser(server, member.user.id, { role: 'admin' })
  const secondAdmin = await signInOnSecondServer(server, 'member')
  const responses = await Promise.all([
    admin.request(teamRoutes.updateUser, { params: admin.user, body: { role: 'member' } }),
    secondAdmin.request(teamRoutes.deactivateUser, { params: secondAdmin.user })
  ])
  expect(getErrorCodes(responses)).toEqual(['last_admin'])
})

test('of two managers who step down at once on two servers, one stays', async ({
  server,
  management
}) => {
  const secondManager = await signInOnSecondServer(server, 'secondManagement')
  const body = { staffDesk: 'reception' }
  const responses = await Promise.all([
    management.request(teamRoutes.updateUser, { params: management.user, body }),
    secondManager.request(teamRoutes.deactivateUser, { params: secondManager.user })
  ])
  expect(getErrorCodes(responses)).toEqual(['last_manager'])
})

test('only management sees former users', async ({
  server,
  member,
  admin,
  reception,
  management
}) => {
  await deactivateUser(server, member.user.id)
  const lists = await Promise.all(
    [admin, reception, management].map((client) =>
      client.listItems(teamRoutes.listUsers, { query: { group: 'former' } })
    )
  )
  expect(lists).toMatchObject([[], [], [{ id: member.user.id }]])
})

test('someone who changes employer starts without the old history', async ({
  server,
  member,
  otherAdmin
}) => {
  const { id, name, email } = member.user
  await sendMessages(server, 'member', await getConversationId(server), ['About the merger'])
  await deactivateUser(server, id)
  await otherAdmin.call(teamRoutes.createUser, { body: { name, email } })

  const newUser = await server.getClient(email)
  expect(newUser.user.id).not.toBe(id)
  expect(newUser.user.companyName).toBe('Kestrel')
  expect(
    await listAllMessages(newUser, await getConversationId(server, 'reception', email))
  ).toEqual([])
})

test('management finds a former user by an address that was reused', async ({
  server,
  member,
  management
}) => {
  const { id, email } = member.user
  await deactivateUser(server, id)
  await createUser(server, { email })
  const query = { group: 'former', search: email }
  expect(await management.listItems(teamRoutes.listUsers, { query })).toMatchObject([{ id, email }])
})
