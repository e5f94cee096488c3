import { randomUUID } from 'node:crypto'

import { authRoutes } from '@oriel/contract/auth/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { getSortedStatuses } from '@oriel/test/fixtures/management'
import {
  createEmail,
  createUser,
  listWelcomeMails,
  updateUser,
  waitForWelcomeMail
} from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { waitUntil } from '@oriel/test/support/waitUntil'
import { isNotNull } from 'drizzle-orm'
import { expect } from 'vitest'

import { notifications } from '../../db/schema/notifications'
import { users } from '../../db/schema/people'
import { welcomeMailJob } from './welcomeMail'

const name = 'Ben Ott'

test('every way of adding an address stores it in lower case and refuses its twin', async ({
  server,
  admin,
  reception,
  management
}) => {
  const { companyId } = admin.user
  const add = (client, fields) => (email) =>
    client.request(teamRoutes.createUser, { body: { name, email, ...fields } })
  const provisioners = [
    add(admin, {}),
    add(reception, { companyId }),
    add(management, { companyId, role: 'admin' }),
    add(management, { role: 'staff', staffDesk: 'facilities' }),
    async (email) =>
      admin.request(teamRoutes.updateUser, { params: await createUser(server), body: { email } })
  ]
  for (const [index, provision] of provisioners.entries()) {
    const { body: user } = await provision(`Ben${index}@Example.com`)
    expect((await server.signIn(`ben${index}@example.com`)).user.id).toBe(user.id)
    expect((await provision(`ben${index}@example.com`)).body.code).toBe('email_taken')
  }
})

test('of two companies that add one address at once, one gets it', async ({
  admin,
  otherAdmin
}) => {
  const body = { name, email: createEmail() }
  const responses = await Promise.all(
    [admin, otherAdmin].map((client) => client.request(teamRoutes.createUser, { body }))
  )
  expect(getSortedStatuses(responses)).toEqual([200, 409])
})

test('a refusal does not tell an admin whose address it is', async ({ admin }) => {
  for (const email of ['member@kestrel.example', 'reception@tower.example']) {
    const { body } = await admin.request(teamRoutes.createUser, { body: { name, email } })
    expect(body).toEqual({
      code: 'email_unavailable',
      message: 'This e-mail address cannot be added; contact reception',
      fields: { email: 'email_unavailable' }
    })
  }
})

test('nobody adds a role above their own reach', async ({ admin, reception }) => {
  const staffRole = { role: 'staff', staffDesk: 'management' }
  const cases = [
    [reception, { role: 'admin', companyId: admin.user.companyId }],
    [reception, staffRole],
    [admin, staffRole]
  ]
  for (const [client, fields] of cases) {
    const body = { name, email: createEmail(), ...fields }
    expect((await client.request(teamRoutes.createUser, { body })).status).toBe(403)
  }
})

test('an edit cannot turn a tenant into staff', async ({ admin, member }) => {
  for (const body of [{ role: 'staff', staffDesk: 'management' }, { staffDesk: 'reception' }]) {
    const response = await admin.request(teamRoutes.updateUser, { params: member.user, body })
    expect(response.body.fields).toEqual({ role: 'invalid' })
  }
})

test('staff must name an existing company for a tenant', async ({ reception }) => {
  for (const [companyId, errorCode] of [
    [undefined, 'required'],
    [randomUUID(), 'invalid']
  ]) {
    const body = { name, email: createEmail(), companyId }
    const response = await reception.request(teamRoutes.createUser, { body })
    expect(response.body.fields).toEqual({ companyId: errorCode })
  }
})

test("the company's admins are told when Reception adds a member", async ({
  server,
  admin,
  reception
}) => {
  const body = { name, email: createEmail(), companyId: admin.user.companyId }
  const user = await reception.call(teamRoutes.createUser, { body })
  expect(await server.database.select().from(notifications)).toMatchObject([
    { userId: admin.user.id, kind: 'team', path: `/people/${user.id}` }
  ])
})

test("the welcome mail is in the user's language and links to the app", async ({ server }) => {
  const { email } = await createUser(server, { locale: 'de' })
  expect(await waitForWelcomeMail(server, email)).toMatchObject({
    subject: 'Meridian Tower: Willkommen bei Oriel',
    text: expect.stringContaining(`${server.url}/app`)
  })
})

test('a repeated welcome mail job sends no second mail', async ({ server }) => {
  const user = await createUser(server)
  await waitUntil(() => server.database.$count(users, isNotNull(users.welcomeMailSentAt)))
  await server.runJob(welcomeMailJob, { userId: user.id })
  expect(listWelcomeMails(server, user.email)).toHaveLength(1)
})

test('the welcome mail can be resent three times a day', async ({ server, admin, member }) => {
  const resend = () => admin.request(teamRoutes.resendWelcomeMail, { params: member.user })
  const responses = await Promise.all([resend(), resend(), resend(), resend()])
  expect(getSortedStatuses(responses)).toEqual([204, 204, 204, 429])
  await waitForWelcomeMail(server, member.user.email)
})

test('a change of role, desk or name closes the open socket and keeps the session', async ({
  server,
  member,
  reception
}) => {
  const cases = [
    [member, { role: 'admin' }],
    [member, { name: 'Jonas Berg' }],
    [reception, { staffDesk: 'facilities' }]
  ]
  for (const [client, changes] of cases) {
    const socket = await client.connect()
    await updateUser(server, client.user.id, changes)
    expect(await socket.closeCode).toBe(4401)
    expect(await client.call(authRoutes.getCurrentUser)).toMatchObject(changes)
  }
})

test('an admin cannot change the address of a colleague who has signed in', async ({
  admin,
  member
}) => {
  const input = { params: member.user, body: { email: createEmail() } }
  expect((await admin.request(teamRoutes.updateUser, input)).body.code).toBe('email_locked')
})

test('a change of address ends the sessions of the previous one', async ({ server, member }) => {
  await updateUser(server, member.user.id, { email: createEmail() })
  expect((await member.request(authRoutes.getCurrentUser)).status).toBe(401)
})

test('the search matches words of names and addresses literally', async ({ reception }) => {
  const cases = [
    ['ZIELINSKI', ['Piotr Zieliński']],
    ['weber jon', ['Jonas Weber']],
    ['admin@kest', ['Tomas Adler']],
    ['%', []],
    ['j_nas', []],
    ['!', []],
    ['\\', []]
  ]
  for (const [search, expectedNames] of cases) {
    const items = await reception.listItems(teamRoutes.listUsers, { query: { search } })
    expect(items.map((user) => user.name)).toEqual(expectedNames)
  }
})

test('the pages of a team hold each person once', async ({ admin }) => {
  const first = await admin.call(teamRoutes.listUsers, { query: { limit: 3 } })
  const second = await admin.call(teamRoutes.listUsers, { query: { cursor: first.nextCursor } })
  expect([...first.items, ...second.items]).toEqual(await admin.listItems(teamRoutes.listUsers))
  expect(second.items).toHaveLength(2)
})
