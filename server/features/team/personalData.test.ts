import { managementRoutes } from '@oriel/contract/management/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { createBodies, getBodies, getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import { callAsManagement, createCompany, listAuditEntries } from '@oriel/test/fixtures/management'
import { createHoldings, createUser, deactivateUser, updateUser } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { sql } from 'drizzle-orm'
import { expect } from 'vitest'

import { EXPORT_BATCH_SIZE } from '../../db/pagination'

async function deactivateAndErase(server, id) {
  await deactivateUser(server, id)
  await callAsManagement(server, teamRoutes.eraseUser, { params: { id } })
}

async function listTablesContaining({ database }, text) {
  const { rows } = await database.execute(sql`
    select tablename from pg_tables
    where schemaname = 'public'
      and query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text ~* ${text}`)
  return rows.map(({ tablename }) => tablename)
}

test("the download holds the user's profile, access and messages", async ({ server, member }) => {
  await sendMessages(server, 'member', await getConversationId(server), ['My parcel'])
  const { headers, body } = await member.request(teamRoutes.downloadOwnData)
  expect(headers.get('content-disposition')).toContain('oriel-my-data.json')
  expect(body).toMatchObject({
    profile: { name: 'Jonas Weber', companyName: 'Halden Partners' },
    access: expect.arrayContaining([expect.objectContaining({ zone: 'floor' })]),
    messages: [{ body: 'My parcel' }]
  })
})

test("a staff member's download holds each of their replies, across batches", async ({
  server,
  reception
}) => {
  const conversationId = await getConversationId(server)
  const bodies = createBodies(2 * EXPORT_BATCH_SIZE + 1)
  await sendMessages(server, 'member', conversationId, ['My parcel'])
  await server.database.execute(sql`
    insert into messages (conversation_id, seq, id, client_id, sender_id, sender_side,
      recipient_side, body, search_terms, at)
    select ${conversationId}, 1 + number, gen_random_uuid(), number, ${reception.user.id}, 'desk',
      'tenant', body, '', now()
    from unnest(${sql.param(bodies)}::text[]) with ordinality as replies(body, number)`)
  const { body } = await reception.request(teamRoutes.downloadOwnData)
  expect(getBodies(body.messages)).toEqual(bodies)
})

test('an active user cannot be erased', async ({ management, member }) => {
  const { body } = await management.request(teamRoutes.eraseUser, { params: member.user })
  expect(body.code).toBe('user_active')
})

test("no table holds any of an erased user's names or addresses", async ({ server, colleague }) => {
  const { id } = await createUser(server, {
    name: 'Robin "R" \\ Quast',
    email: 'quast@one.example'
  })
  await updateUser(server, id, { name: 'Robin Quast-Ebert', email: 'quast@two.example' })
  await callAsManagement(server, managementRoutes.setAccessException, {
    params: { id, zone: 'lounge' }
  })
  await deactivateUser(server, colleague.user.id, { successorId: id })
  const conversationId = await getConversationId(server, 'reception', 'quast@two.example')
  await sendMessages(server, 'quast@two.example', conversationId, ['This is Robin Quast'])
  expect(await listTablesContaining(server, 'quast')).toContain('audit_entries')

  await deactivateAndErase(server, id)
  expect(await listTablesContaining(server, 'quast')).toEqual([])
})

test("no feature keeps an erased member's name", async ({ server, member }) => {
  await createHoldings(server)
  await deactivateAndErase(server, member.user.id)
  expect(await listTablesContaining(server, 'Jonas|member@halden')).toEqual([])
})

test('erasing a former user leaves the new user with the same address', async ({
  server,
  member
}) => {
  const { id, name, email } = member.user
  await deactivateUser(server, id)
  const newUser = await createUser(server, { name, email })
  await deactivateAndErase(server, id)
  expect((await server.signIn(email)).user).toMatchObject({ id: newUser.id, name })
  expect(await listAuditEntries(server, newUser.id)).toMatchObject([
    { label: name, changes: { email: { to: email } } }
  ])
})

test('erasing a short name leaves longer words that contain it', async ({ server }) => {
  const company = await createCompany(server, { name: 'Alarm Systems' })
  await deactivateAndErase(server, (await createUser(server, { name: 'Al' })).id)
  expect(await listAuditEntries(server, company.id)).toMatchObject([{ label: 'Alarm Systems' }])
})
