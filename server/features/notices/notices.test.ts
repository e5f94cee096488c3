import { randomUUID } from 'node:crypto'

import { noticeRoutes } from '@oriel/contract/notices/routes'
import { noticeInputSchema } from '@oriel/contract/notices/schemas'
import { officeRoutes } from '@oriel/contract/office/routes'
import { countRecipients } from '@oriel/contract/office/rules'
import { getConversationId, sendMessages } from '@oriel/test/fixtures/chat'
import {
  addNoticeUpdate,
  buildNoticeBody,
  createNotice,
  resolveNotice
} from '@oriel/test/fixtures/notices'
import { listUnreadNotifications, setUnitTenant } from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { runInTransaction } from '../../context'
import { notifications } from '../../db/schema/notifications'
import { loadViewer } from '../auth/viewers'
import { notifyAudienceJob } from './audience'
import { processNoticeEndsJob } from './expectedEnds'
import * as posting from './posting'

const { listNotices, getNotice } = noticeRoutes
const EXPECTED_END = '2027-06-15T07:03:00.000Z'

async function listNoticeNotifications(server, notice) {
  await server.runJob(notifyAudienceJob, { noticeId: notice.id })
  return listUnreadNotifications(server, `/notices/${notice.id}`)
}

async function listDeskAlerts(server, notice) {
  const rows = await listNoticeNotifications(server, notice)
  return rows.filter(({ email }) => email.endsWith('@tower.example'))
}

async function createExpiredNotice(server, fields = {}) {
  const notice = await createNotice(server, { expectedEndAt: EXPECTED_END, ...fields })
  server.clock.setTime(EXPECTED_END)
  await server.runJob(processNoticeEndsJob)
  return notice
}

test('a notice for floors notifies exactly the people on them', async ({ server }) => {
  const notice = await createNotice(server, { scope: 'floors', levels: [11, 15] })
  const rows = await listNoticeNotifications(server, notice)
  expect(rows.map(({ email }) => email)).toEqual(
    ['admin', 'member'].flatMap((name) =>
      ['corvid', 'kestrel', 'lumen'].map((domain) => `${name}@${domain}.example`)
    )
  )
})

test("a tenant sees only the company's own units of a notice", async ({ server, otherMember }) => {
  await createNotice(server, { unitNumbers: ['12A', '15A'] })
  expect(await otherMember.listItems(listNotices)).toMatchObject([
    { units: [{ unitNumber: '15A' }] }
  ])
})

test('a tower-wide notice leaves its notifications to a job after the commit', async ({
  server,
  facilities
}) => {
  const input = noticeInputSchema.parse({ kind: 'announcement', title: 'Drill', scope: 'tower' })
  await runInTransaction(server.context, async (context) => {
    const viewer = await loadViewer(context.database, facilities.user.id)
    await posting.createNotice(context, viewer, input)
    expect(await context.database.$count(notifications)).toBe(0)
  })
  const headcounts = await facilities.listItems(officeRoutes.listHeadcounts)
  await expect
    .poll(async () => server.database.$count(notifications))
    .toBe(countRecipients(headcounts, headcounts))
})

test('a repeated job does not notify again', async ({ server }) => {
  const notice = await createNotice(server)
  const firstRows = await listNoticeNotifications(server, notice)
  server.clock.advanceMinutes(1)
  expect(await listNoticeNotifications(server, notice)).toEqual(firstRows)
})

test('invalid input is answered with a field error', async ({ server, facilities }) => {
  const cases = [
    [{ title: ' ' }, { title: 'required' }],
    [{ system: null }, { system: 'system_required' }],
    [{ unitIds: [] }, { unitIds: 'required' }],
    [{ unitIds: [randomUUID()] }, { unitIds: 'invalid' }],
    [{ scope: 'floors' }, { levels: 'levels_required' }],
    [{ scope: 'floors', levels: [99] }, { levels: 'invalid' }],
    [{ kind: 'works', startsAt: '2027-06-15T06:00:00Z' }, { startsAt: 'start_not_in_future' }],
    [{ expectedEndAt: '2027-06-15T06:00:00Z' }, { expectedEndAt: 'end_before_start' }]
  ]
  for (const [fields, expected] of cases) {
    const body = await buildNoticeBody(server, fields)
    const response = await facilities.request(noticeRoutes.createNotice, { body })
    expect(response.body.fields).toEqual(expected)
  }
})

test('a retry with the same id posts one notice', async ({ server, member }) => {
  const id = randomUUID()
  await Promise.all([createNotice(server, { id }), createNotice(server, { id })])
  expect(await member.listItems(listNotices)).toMatchObject([{ id }])
})

test('updates are listed newest first, and a retried one once', async ({ server, member }) => {
  const notice = await createNotice(server)
  const secondUpdate = { id: randomUUID(), body: 'Second' }
  for (const update of [{ body: 'First' }, secondUpdate, secondUpdate]) {
    await addNoticeUpdate(server, notice, update)
  }
  const { updates } = await member.call(getNotice, { params: notice })
  expect(updates).toMatchObject([{ body: 'Second' }, { body: 'First' }])
})

test("an update replaces each tenant's notification", async ({ server }) => {
  const notice = await createNotice(server, { unitNumbers: ['15A'] })
  await listNoticeNotifications(server, notice)
  await addNoticeUpdate(server, notice, { body: 'The engineer is on site' })
  expect(await listNoticeNotifications(server, notice)).toMatchObject([
    { email: 'admin@kestrel.example', title: 'Update: No cooling' },
    { email: 'member@kestrel.example', title: 'Update: No cooling' }
  ])
})

test('a resolved notice moves from the current list to the history', async ({ server, member }) => {
  const { id } = await resolveNotice(server, await createNotice(server))
  const listView = (view) => member.listItems(listNotices, { query: { view } })
  expect(await listView('current')).toEqual([])
  expect(await listView('resolved')).toMatchObject([{ id }])
})

test('a resolved notice takes no update', async ({ server, facilities }) => {
  const params = await resolveNotice(server, await createNotice(server))
  const input = { params, body: { body: 'One more thing' } }
  const response = await facilities.request(noticeRoutes.addNoticeUpdate, input)
  expect(response.body.code).toBe('notice_resolved')
})

test('a second resolution changes nothing', async ({ server }) => {
  const resolved = await resolveNotice(server, await createNotice(server), { note: 'Fixed' })
  expect(await resolveNotice(server, resolved, { note: 'Fixed again' })).toEqual(resolved)
})

test('the list is paged newest first', async ({ server, member }) => {
  for (const title of ['First', 'Second', 'Third']) await createNotice(server, { title })
  const firstPage = await member.call(listNotices, { query: { limit: 2 } })
  const secondPage = await member.call(listNotices, { query: { cursor: firstPage.nextCursor } })
  expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }])
  expect(secondPage).toMatchObject({ items: [{ title: 'First' }], nextCursor: null })
})

test("a new tenant does not see the previous tenant's notices", async ({ server, otherMember }) => {
  await createNotice(server)
  await createNotice(server, { scope: 'floors', levels: [12] })
  await setUnitTenant(server, '12A', otherMember.user.companyId)
  expect(await otherMember.listItems(listNotices)).toEqual([])
})

test('after a change of tenant, an update notifies neither tenant', async ({
  server,
  otherMember
}) => {
  const notice = await createNotice(server)
  const rowsBefore = await listNoticeNotifications(server, notice)
  await setUnitTenant(server, '12A', otherMember.user.companyId)
  await addNoticeUpdate(server, notice, { body: 'The engineer is on site' })
  expect(await listNoticeNotifications(server, notice)).toEqual(rowsBefore)
})

test('staff cannot send a notice card to a tenant whom it does not affect', async ({ server }) => {
  const { id } = await createNotice(server, { unitNumbers: ['15A'] })
  const answers = await sendMessages(server, 'reception', await getConversationId(server), [
    { card: { type: 'notice', id } }
  ])
  expect(answers).toMatchObject([{ type: 'chat.error', code: 'not_found' }])
})

test('an announcement closes at its end', async ({ server, member }) => {
  const notice = await createExpiredNotice(server, { kind: 'announcement' })
  expect(await member.listItems(listNotices, { query: { view: 'current' } })).toEqual([])
  expect(await listNoticeNotifications(server, notice)).toEqual([])
})

test('a disruption stays open after its expected end, and its desk is asked', async ({
  server,
  member
}) => {
  const notice = await createExpiredNotice(server)
  expect((await member.call(getNotice, { params: notice })).resolvedAt).toBeNull()
  expect(await listDeskAlerts(server, notice)).toMatchObject([
    { email: 'facilities2@tower.example' },
    { email: 'facilities@tower.example' }
  ])
})

test("a new expected end dismisses the desk's alert until it passes too", async ({ server }) => {
  const notice = await createExpiredNotice(server)
  const expectedEndAt = '2027-06-15T07:06:00.000Z'
  await addNoticeUpdate(server, notice, { body: 'It takes longer', expectedEndAt })
  expect(await listDeskAlerts(server, notice)).toEqual([])
  server.clock.setTime(expectedEndAt)
  await server.runJob(processNoticeEndsJob)
  expect(await listDeskAlerts(server, notice)).toHaveLength(2)
})
