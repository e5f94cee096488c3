import { randomUUID } from 'node:crypto'

import { visitRoutes } from '@oriel/contract/visits/routes'
import {
  cancelVisit,
  createArrivedVisit,
  createVisit,
  DEFAULT_WINDOW,
  setTowerTime,
  VISIT_BODY
} from '@oriel/test/fixtures/visits'
import { test } from '@oriel/test/support/serverTest'
import { waitUntil } from '@oriel/test/support/waitUntil'
import ICAL from 'ical.js'
import { expect } from 'vitest'

import { rateLimitCounters } from '../../db/schema/auth'
import { notifications } from '../../db/schema/notifications'
import { visits } from '../../db/schema/visits'
import { PASS_MAIL_LIMIT } from './passMail'

const GROUP_BODY = {
  ...DEFAULT_WINDOW,
  visitors: ['Ada', 'Ben', 'Cy'].map((visitorName) => ({ visitorName }))
}
const visitorEmail = 'sofia@northgate.example'

function waitForVisitorMail(server, subjectPart: string) {
  return waitUntil(() =>
    server.standIns.mail.messages.find(
      ({ to, subject }) => to === visitorEmail && subject.includes(subjectPart)
    )
  )
}

test("the spec's fields create one expected visit with a 128-bit token", async ({
  server,
  member
}) => {
  expect(await createVisit(server, { hostId: member.user.id, plate: ' nbx 204 ' })).toMatchObject({
    ...VISIT_BODY,
    companyId: member.user.companyId,
    hostName: 'Jonas Weber',
    hostLevels: [12],
    plate: 'NBX 204',
    status: 'expected',
    passToken: expect.stringMatching(/^[\da-f]{32}$/)
  })
})

test('invalid input is a field error', async ({ member, otherMember, reception }) => {
  const cases = [
    ['visitorName', ' ', 'required'],
    ['visitorEmail', 'sofia', 'invalid_email'],
    ['plate', 'A\0', 'invalid_characters'],
    ['date', '2027-06-14', 'visit_date_out_of_range:30'],
    ['date', '2027-07-16', 'visit_date_out_of_range:30'],
    ['windowEnd', '14:00', 'end_before_start'],
    ['hostId', otherMember.user.id, 'unknown_host'],
    ['hostId', reception.user.id, 'unknown_host'],
    ['hostId', randomUUID(), 'unknown_host']
  ]
  for (const [field, value, expectedCode] of cases) {
    const { body } = await member.request(visitRoutes.createVisit, {
      body: { ...VISIT_BODY, [field]: value }
    })
    expect(body.fields).toEqual({ [field]: expectedCode })
  }
})

test('the 30 days count from the date in tower time', async ({ server }) => {
  setTowerTime(server, '00:30', '2027-06-16')
  expect(await createVisit(server, { date: '2027-07-16' })).toMatchObject({ status: 'expected' })
})

test('a visit for a colleague is listed for both', async ({ server, member, colleague }) => {
  const { id } = await createVisit(server, { hostId: colleague.user.id })
  expect(await member.listItems(visitRoutes.listVisits)).toMatchObject([{ id }])
  expect(await colleague.listItems(visitRoutes.listVisits)).toMatchObject([{ id }])
})

test('the host of a group is notified once', async ({ server, member, colleague }) => {
  await member.call(visitRoutes.createVisitGroup, {
    body: { ...GROUP_BODY, hostId: colleague.user.id }
  })
  expect(await server.database.select().from(notifications)).toMatchObject([
    { userId: colleague.user.id, text: { en: { title: 'You are hosting Ada +2' } } }
  ])
})

test('parallel retries of a group create one pass per guest', async ({ server, member }) => {
  const input = { body: { ...GROUP_BODY, id: randomUUID() } }
  const [first, second] = await Promise.all(
    [1, 2].map(() => member.listItems(visitRoutes.createVisitGroup, input))
  )
  expect(second).toEqual(first)
  expect(new Set(first.map(({ passToken }) => passToken)).size).toBe(3)
  expect(await server.database.$count(visits)).toBe(3)
})

test("another user's id is refused", async ({ server, otherMember }) => {
  const { id } = await createVisit(server)
  const { body } = await otherMember.request(visitRoutes.createVisit, {
    body: { ...VISIT_BODY, id }
  })
  expect(body.code).toBe('id_conflict')
})

test('past visits are expired and paged newest first', async ({ server, member }) => {
  for (const date of ['2027-06-15', '2027-06-16', '2027-06-17']) await createVisit(server, { date })
  setTowerTime(server, '00:00', '2027-06-17')
  const query = { view: 'past', limit: 1 }
  const firstPage = await member.call(visitRoutes.listVisits, { query })
  const secondPage = await member.call(visitRoutes.listVisits, {
    query: { ...query, cursor: firstPage.nextCursor }
  })
  expect(firstPage.items).toMatchObject([{ date: '2027-06-16', status: 'expired' }])
  expect(secondPage).toMatchObject({ items: [{ date: '2027-06-15' }], nextCursor: null })
})

test('an arrived visit cannot be cancelled', async ({ server, member }) => {
  const { body } = await member.request(visitRoutes.cancelVisit, {
    params: await createArrivedVisit(server)
  })
  expect(body.code).toBe('visit_not_cancellable')
})

test("the visitor's mail holds the pass link and a calendar entry for the window", async ({
  server
}) => {
  const { passUrl } = await createVisit(server, { visitorEmail })
  const { text, attachments } = await waitForVisitorMail(server, 'Your visitor pass')
  const { base64 } = attachments.find(({ filename }) => filename === 'visit.ics')
  const calendar = ICAL.Component.fromString(Buffer.from(base64, 'base64').toString())
  const { startDate, endDate } = new ICAL.Event(calendar.getFirstSubcomponent('vevent'))
  expect(text).toContain(passUrl)
  expect([startDate, endDate].map(String)).toEqual(['2027-06-15T12:00:00Z', '2027-06-15T13:00:00Z'])
})

test('a cancellation is mailed to the visitor', async ({ server }) => {
  await cancelVisit(server, await createVisit(server, { visitorEmail }))
  expect((await waitForVisitorMail(server, 'is cancelled')).text).toContain('14:00–15:00')
})

test('an invitation above the mail limit is refused', async ({ server, member }) => {
  await createVisit(server, { visitorEmail })
  await server.database.update(rateLimitCounters).set({ count: PASS_MAIL_LIMIT.maxCount })
  const { status } = await member.request(visitRoutes.createVisit, {
    body: { ...VISIT_BODY, visitorEmail }
  })
  expect(status).toBe(429)
  expect(await server.database.$count(visits)).toBe(1)
})
