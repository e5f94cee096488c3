import { auditRoutes } from '@oriel/contract/audit/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { expect } from 'vitest'

import { createCompany } from '../../../test/fixtures/management'
import { createRequest, createRequestInStatus } from '../../../test/fixtures/requests'
import { deactivateUser, updateUser } from '../../../test/fixtures/team'
import { createArrivedVisit, VISIT_BODY } from '../../../test/fixtures/visits'
import { test } from '../../../test/support/serverTest'
import { auditEntries } from '../../db/schema/audit'

function listEntries(client, query = {}) {
  return client.listItems(auditRoutes.listAuditEntries, { query })
}

async function listLabels(client, query) {
  return (await listEntries(client, query)).map(({ label }) => label)
}

test('an entry names its actor and the changed values', async ({ server, management, member }) => {
  await updateUser(server, member.user.id, { role: 'admin' })
  expect(await listEntries(management)).toMatchObject([
    {
      actorName: 'Daniel Reuter',
      entity: 'user',
      action: 'updated',
      label: 'Jonas Weber',
      changes: { role: { from: 'member', to: 'admin' } }
    }
  ])
})

test('pages are newest first, with no gap between entries of equal time', async ({
  server,
  management
}) => {
  const days = { a: '03', b: '01', c: '02', d: '02', e: '02' }
  await server.database.insert(auditEntries).values(
    Object.entries(days).map(([label, day]) => ({
      entity: 'unit',
      action: 'created',
      label,
      at: `2027-06-${day}T10:00:00Z`
    }))
  )
  const pages = []
  let cursor
  do {
    const page = await management.call(auditRoutes.listAuditEntries, {
      query: { limit: 2, cursor }
    })
    pages.push(page.items.map(({ label }) => label))
    cursor = page.nextCursor
  } while (cursor)
  expect(pages).toEqual([['a', 'e'], ['d', 'c'], ['b']])
})

test("each search word matches the label or the actor's name, literally", async ({
  server,
  management
}) => {
  await createCompany(server, { name: 'Zürich Re' })
  await createCompany(server, { name: '100% Media' })
  const { number } = await createRequest(server)
  const expectedLabelsBySearch = {
    ZURICH: ['Zürich Re'],
    reuter: ['100% Media', 'Zürich Re'],
    'daniel  media': ['100% Media'],
    jonas: [String(number)],
    'jonas media': [],
    '%': ['100% Media'],
    _: [],
    '\\': [],
    'tower.example': []
  }
  for (const [search, expectedLabels] of Object.entries(expectedLabelsBySearch)) {
    expect(await listLabels(management, { search }), search).toEqual(expectedLabels)
  }
})

test('the log filters by kind, record and actor', async ({ server, management }) => {
  const company = await createCompany(server, { name: 'Zürich Re' })
  await createRequest(server)
  const filters = [{ entity: 'company' }, { entityId: company.id }, { actorId: management.user.id }]
  for (const filter of filters) expect(await listLabels(management, filter)).toEqual(['Zürich Re'])
})

test('a user id in a change is returned as a name', async ({ server, management }) => {
  await createRequestInStatus(server, 'accepted')
  const [entry] = await listEntries(management)
  expect(entry.changes.assigneeId).toEqual({ from: null, to: 'Marta Kowalska' })
})

test("an erased user's name is neither found nor returned", async ({
  server,
  management,
  member,
  colleague
}) => {
  await createRequest(server)
  await deactivateUser(server, member.user.id, { successorId: colleague.user.id })
  expect(await listLabels(management, { search: 'Weber' })).not.toEqual([])
  await management.call(teamRoutes.eraseUser, { params: member.user })
  expect(await listLabels(management, { search: 'Weber' })).toEqual([])
  expect(JSON.stringify(await listEntries(management))).not.toContain('Weber')
})

test("a visit's entries do not contain the visitor's name", async ({ server, management }) => {
  await createArrivedVisit(server)
  const entries = await listEntries(management, { entity: 'visit' })
  expect(entries).not.toEqual([])
  expect(JSON.stringify(entries)).not.toContain(VISIT_BODY.visitorName)
})
