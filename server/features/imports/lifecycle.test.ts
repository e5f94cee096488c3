import { randomUUID } from 'node:crypto'

import { importRoutes } from '@oriel/contract/imports/routes'
import { IMPORT_DRAFT_RETENTION_DAYS, IMPORT_MAX_BYTES } from '@oriel/contract/imports/schemas'
import { teamRoutes } from '@oriel/contract/team/routes'
import {
  applyDraft,
  describeProblems,
  getImport,
  importFile,
  listRows,
  NEW_PERSON_LINES,
  PEOPLE_HEADER,
  uploadFile,
  waitForImportJob
} from '@oriel/test/fixtures/imports'
import { createUser, deactivateUser } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { eq, like, sql } from 'drizzle-orm'
import { expect } from 'vitest'

import { importRows, imports } from '../../db/schema/imports'
import { users } from '../../db/schema/people'
import { applyImportJob } from './applyImport'
import { deleteExpiredDraftsJob } from './drafts'

const FRENCH_LINES = ['Nom,Courriel,Société', 'Ada Reis,ada@x.example,Kestrel']
const FRENCH_MAPPING = { name: 0, email: 1, companyName: 2 }

/** The first batch adds 1,000 users, and the second renames a stored one. */
const TWO_BATCH_LINES = [
  PEOPLE_HEADER,
  ...Array.from({ length: 1000 }, (_, index) => `P ${index},p${index}@x.example,Kestrel,`),
  'Renamed,member@kestrel.example,Kestrel,'
]

function countImportedUsers(server) {
  return server.database.$count(users, like(users.email, '%@x.example'))
}

function requestApply(management, { id }, body = {}) {
  return management.request(importRoutes.applyImport, { params: { id }, body })
}

/** Calls `inspect` while an import waits for a row lock in its second batch. */
async function inspectRunningImport(server, management, inspect) {
  const draft = await uploadFile(management, 'people', TWO_BATCH_LINES)
  await server.database.transaction(async (transaction) => {
    const isRenamedUser = eq(users.email, 'member@kestrel.example')
    await transaction.select().from(users).where(isRenamedUser).for('no key update')
    await requestApply(management, draft)
    await expect.poll(async () => (await getImport(management, draft)).progressPercent).not.toBe(0)
    await inspect(await getImport(management, draft))
  })
  await waitForImportJob(management, draft)
}

test('one refused row blocks the whole file', async ({ management }) => {
  const draft = await uploadFile(management, 'people', [...NEW_PERSON_LINES, 'Ben,ben,Kestrel,'])
  expect((await requestApply(management, draft)).body.code).toBe('import_not_ready')
})

test('progress is visible before any row is', async ({ server, management }) => {
  await inspectRunningImport(server, management, async (running) => {
    expect(running).toMatchObject({ status: 'applying', progressPercent: 99 })
    expect(await countImportedUsers(server)).toBe(0)
  })
  expect(await countImportedUsers(server)).toBe(1000)
})

test('only one import runs at a time', async ({ server, management }) => {
  const otherDraft = await uploadFile(management, 'people', NEW_PERSON_LINES)
  await inspectRunningImport(server, management, async () => {
    expect((await requestApply(management, otherDraft)).body.code).toBe('import_in_progress')
  })
})

test('a failure in the last batch rolls back the earlier ones', async ({ server, management }) => {
  await server.database.execute(sql`alter table users add check (name <> 'Renamed')`)
  const result = await importFile(management, 'people', TWO_BATCH_LINES)
  expect(result).toMatchObject({ status: 'draft', failure: 'error' })
  expect(await countImportedUsers(server)).toBe(0)
})

test('a change after the preview returns the import to a draft with a new preview', async ({
  server,
  management
}) => {
  const draft = await uploadFile(management, 'people', [PEOPLE_HEADER, 'Ada,a@x.example,Kestrel,'])
  await createUser(server, { email: 'a@x.example' })
  expect(await applyDraft(management, draft)).toMatchObject({
    status: 'draft',
    failure: 'outdated'
  })
  expect(describeProblems(await listRows(management, draft))).toEqual([
    '2 email email_of_other_company'
  ])
})

test('a caller who saw another preview cannot apply the import', async ({ management }) => {
  const draft = await uploadFile(management, 'people', NEW_PERSON_LINES)
  const response = await requestApply(management, draft, { previewHash: 'earlier' })
  expect(response.body.code).toBe('import_preview_outdated')
})

test('a repeated request and a repeated job apply an import once', async ({
  server,
  management
}) => {
  const draft = await uploadFile(management, 'people', [PEOPLE_HEADER, 'Ada,a@x.example,Kestrel,'])
  const responses = await Promise.all([1, 2].map(() => requestApply(management, draft)))
  const jobData = { importId: draft.id, actorId: management.user.id }
  await Promise.all([1, 2].map(() => server.runJob(applyImportJob, jobData)))
  expect(responses.map(({ status }) => status)).toEqual([200, 200])
  expect(await getImport(management, draft)).toMatchObject({ status: 'applied', failure: null })
  expect(await countImportedUsers(server)).toBe(1)
})

test('a repeated upload with the same id creates one draft', async ({ management }) => {
  const query = { id: randomUUID() }
  await uploadFile(management, 'people', NEW_PERSON_LINES, query)
  await uploadFile(management, 'people', NEW_PERSON_LINES, query)
  expect(await management.listItems(importRoutes.listImports)).toMatchObject([query])
})

test('a corrected file replaces its draft and keeps the corrected columns', async ({
  management
}) => {
  const draft = await uploadFile(management, 'people', FRENCH_LINES)
  await management.call(importRoutes.updateImport, {
    params: draft,
    body: { mapping: FRENCH_MAPPING }
  })
  const { id } = await uploadFile(management, 'people', FRENCH_LINES, { replacesId: draft.id })
  expect(await management.listItems(importRoutes.listImports)).toMatchObject([
    { id, mapping: FRENCH_MAPPING, preview: { counts: { added: 1 } } }
  ])
})

test("a mapping needs distinct, existing columns and the kind's own fields", async ({
  management
}) => {
  const params = await uploadFile(management, 'people', FRENCH_LINES)
  for (const mapping of [{ name: 0, email: 0 }, { name: 3 }, { level: 0 }]) {
    const { body } = await management.request(importRoutes.updateImport, {
      params,
      body: { mapping }
    })
    expect(body.fields).toEqual({ mapping: 'invalid' })
  }
})

test('rows can be listed by the causes that the preview counts', async ({ management }) => {
  const lines = [PEOPLE_HEADER, 'A,a,Kestrel,', 'B,b@x.example,Nowhere,', 'C,c,Kestrel,']
  const draft = await uploadFile(management, 'people', lines)
  const [cause] = draft.preview.causes
  expect(cause).toEqual({ field: 'email', code: 'invalid_email', rowCount: 2 })
  expect(await listRows(management, draft, cause)).toMatchObject([{ id: 2 }, { id: 4 }])
})

test("an applied import keeps none of the file's cells", async ({ server, management }) => {
  await importFile(management, 'people', NEW_PERSON_LINES)
  expect(await server.database.$count(importRows)).toBe(0)
  expect(JSON.stringify(await server.database.select().from(imports))).not.toContain('Ada Reis')
})

test('an applied import cannot be discarded', async ({ management }) => {
  const params = await importFile(management, 'people', NEW_PERSON_LINES)
  const { body } = await management.request(importRoutes.deleteImport, { params })
  expect(body.code).toBe('import_not_draft')
})

test('only drafts expire', async ({ server, management }) => {
  const { id } = await importFile(management, 'people', NEW_PERSON_LINES)
  await uploadFile(management, 'people', NEW_PERSON_LINES)
  server.clock.advanceMinutes(IMPORT_DRAFT_RETENTION_DAYS * 24 * 60 + 1)
  await server.runJob(deleteExpiredDraftsJob)
  expect(await server.database.select().from(imports)).toMatchObject([{ id }])
})

test('erasing a user deletes the drafts that contain their address', async ({
  server,
  management
}) => {
  const leaver = await createUser(server)
  await deactivateUser(server, leaver.id)
  const { id } = await uploadFile(management, 'people', NEW_PERSON_LINES)
  await uploadFile(management, 'people', [PEOPLE_HEADER, `Robin,${leaver.email},Kestrel,`])
  await management.call(teamRoutes.eraseUser, { params: leaver })
  expect(await management.listItems(importRoutes.listImports)).toMatchObject([{ id }])
})

test('a file over the byte limit is refused', async ({ server, management }) => {
  // Injected, because over a socket the early answer races with the rest of the upload.
  const response = await server.app.inject({
    method: 'POST',
    url: '/imports?kind=people&fileName=people.csv',
    headers: { authorization: `Bearer ${management.accessToken}`, 'content-type': 'text/csv' },
    payload: Buffer.alloc(IMPORT_MAX_BYTES + 1)
  })
  expect(response.statusCode).toBe(413)
})
