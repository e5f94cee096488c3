import { noticeRoutes } from '@oriel/contract/notices/routes'
import { getConversationId, listAllMessages } from '@oriel/test/fixtures/chat'
import { createNotice, reportDisruption, resolveNotice } from '@oriel/test/fixtures/notices'
import {
  getUnit,
  getUnitIds,
  listUnreadNotifications,
  setUnitTenant
} from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { loadViewer } from '../auth/viewers'
import { notifyAudienceJob } from './audience'
import { noticeUserData } from './userData'

const { getNotice, listNotices, listReportCounts, sendFeedback } = noticeRoutes
const CURRENT_VIEW = { query: { view: 'current' } }

async function createReportedNotice(server) {
  const notice = await createNotice(server)
  await reportDisruption(server, notice)
  return notice
}

test('reports are counted per unit, and each person once', async ({ server, facilities }) => {
  const notice = await createNotice(server, { scope: 'tower' })
  for (const login of ['member', 'member', 'colleague'])
    await reportDisruption(server, notice, login)
  await reportDisruption(server, notice, 'otherMember', '15A')
  await createReportedNotice(server)
  const [haldenUnitId, kestrelUnitId] = await getUnitIds(server, ['12A', '15A'])
  expect(await facilities.listItems(listReportCounts)).toEqual([
    { unitId: haldenUnitId, reportCount: 2 },
    { unitId: kestrelUnitId, reportCount: 1 }
  ])
})

test('a withdrawn report is not counted', async ({ server, member, facilities }) => {
  await member.call(noticeRoutes.deleteReport, { params: await createReportedNotice(server) })
  expect(await facilities.listItems(listReportCounts)).toEqual([])
})

test('the reports of a resolved disruption are not counted', async ({ server, facilities }) => {
  await resolveNotice(server, await createReportedNotice(server))
  expect(await facilities.listItems(listReportCounts)).toEqual([])
})

test("the previous tenant's reports are not counted", async ({
  server,
  otherMember,
  facilities
}) => {
  await createReportedNotice(server)
  await setUnitTenant(server, '12A', otherMember.user.companyId)
  expect(await facilities.listItems(listReportCounts)).toEqual([])
})

test("a tenant does not see other people's reports", async ({ server, colleague }) => {
  const params = await createReportedNotice(server)
  expect(await colleague.call(getNotice, { params })).toMatchObject({
    ownReport: null,
    reportCount: null,
    reportsByUnit: []
  })
})

test("a report needs an open disruption that covers the tenant's unit", async ({
  server,
  otherMember
}) => {
  const unitNumbers = ['12A', '15A']
  const cases = [
    [await createNotice(server, { unitNumbers }), '12A', 'not_found'],
    [await createNotice(server, { unitNumbers }), '5B', 'invalid_input'],
    [await createNotice(server, { unitNumbers, kind: 'works' }), '15A', 'notice_not_disruption'],
    [
      await resolveNotice(server, await createNotice(server, { unitNumbers })),
      '15A',
      'notice_resolved'
    ]
  ]
  for (const [params, unitNumber, expectedCode] of cases) {
    const body = { unitId: (await getUnit(server, unitNumber)).id }
    const response = await otherMember.request(noticeRoutes.saveReport, { params, body })
    expect(response.body.code).toBe(expectedCode)
  }
})

test('only those who reported a disruption are asked "Working again?"', async ({ server }) => {
  const notice = await createNotice(server, { unitNumbers: ['15A'] })
  await reportDisruption(server, notice, 'otherMember', '15A')
  await resolveNotice(server, notice)
  await server.runJob(notifyAudienceJob, { noticeId: notice.id })
  expect(await listUnreadNotifications(server)).toMatchObject([
    { email: 'admin@kestrel.example', title: 'Resolved: No cooling' },
    { email: 'member@kestrel.example', title: 'Working again?' }
  ])
})

test('a resolved disruption stays current for a reporter until they answer', async ({
  server,
  member
}) => {
  const params = await resolveNotice(server, await createReportedNotice(server))
  expect(await member.listItems(listNotices, CURRENT_VIEW)).toMatchObject([{ id: params.id }])
  await member.call(sendFeedback, { params, body: { isWorking: true } })
  expect(await member.listItems(listNotices, CURRENT_VIEW)).toEqual([])
})

test('an unanswered "Working again?" expires after seven days', async ({ server }) => {
  await resolveNotice(server, await createReportedNotice(server))
  server.clock.advanceMinutes(7 * 24 * 60 + 1)
  const member = await server.signIn('member')
  expect(await member.listItems(listNotices, CURRENT_VIEW)).toEqual([])
})

test('"Still broken" reaches the desk once, as a message with the notice card', async ({
  server,
  member,
  facilities
}) => {
  const params = await resolveNotice(server, await createReportedNotice(server))
  const input = { params, body: { isWorking: false } }
  const [{ conversationId }] = await Promise.all([
    member.call(sendFeedback, input),
    member.call(sendFeedback, input)
  ])
  expect(await listAllMessages(facilities, conversationId)).toMatchObject([
    {
      senderId: member.user.id,
      body: 'Still broken (Unit 12A)',
      card: { type: 'notice', id: params.id }
    }
  ])
})

test('a positive answer sends no message', async ({ server, member }) => {
  const params = await resolveNotice(server, await createReportedNotice(server))
  await member.call(sendFeedback, { params, body: { isWorking: true } })
  expect(await listAllMessages(member, await getConversationId(server, 'facilities'))).toEqual([])
})

test('feedback needs a resolved disruption that the tenant reported', async ({
  server,
  member,
  colleague
}) => {
  const input = { params: await createReportedNotice(server), body: { isWorking: false } }
  expect((await member.request(sendFeedback, input)).body.code).toBe('notice_not_resolved')
  await resolveNotice(server, input.params)
  expect((await colleague.request(sendFeedback, input)).body.code).toBe('notice_not_reported')
})

test('staff see the answers per unit', async ({ server, member, colleague, facilities }) => {
  const params = await createNotice(server)
  for (const login of ['member', 'colleague', 'admin'])
    await reportDisruption(server, params, login)
  await resolveNotice(server, params)
  await member.call(sendFeedback, { params, body: { isWorking: true } })
  await colleague.call(sendFeedback, { params, body: { isWorking: false } })
  expect(await facilities.call(getNotice, { params })).toMatchObject({
    reportCount: 3,
    reportsByUnit: [{ unitNumber: '12A', reportCount: 3, workingCount: 1, brokenCount: 1 }]
  })
})

test("erasing a user's data removes their reports from the export", async ({ server, member }) => {
  await createReportedNotice(server)
  const viewer = await loadViewer(server.database, member.user.id)
  const exportReports = () => noticeUserData.exportData(server.context, viewer)
  expect(await exportReports()).toMatchObject([{ noticeTitle: 'No cooling', unitNumber: '12A' }])
  await noticeUserData.eraseData(server.context, viewer.userId)
  expect(await exportReports()).toEqual([])
})
