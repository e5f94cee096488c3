import { exportRoutes } from '@oriel/contract/exports/routes'
import { parse } from 'csv-parse/sync'
import { expect } from 'vitest'

import { uploadFile } from '../../../test/fixtures/imports'
import { listAuditEntries } from '../../../test/fixtures/management'
import { insertBookings, insertRequests } from '../../../test/fixtures/reports'
import { createRequest } from '../../../test/fixtures/requests'
import { createRoom } from '../../../test/fixtures/rooms'
import { deactivateUser, updateUser } from '../../../test/fixtures/team'
import { createVisit, VISIT_BODY } from '../../../test/fixtures/visits'
import { test } from '../../../test/support/serverTest'
import { EXPORT_BATCH_SIZE } from '../../db/pagination'
import { visits } from '../../db/schema/visits'

async function exportRows(client, kind: string, query = {}) {
  const content = await client.call(exportRoutes.exportRecords, { params: { kind }, query })
  return parse(content, { bom: true, columns: true })
}

test('the people export lists current tenants only', async ({ server, management, colleague }) => {
  await deactivateUser(server, colleague.user.id)
  const rows = await exportRows(management, 'people')
  expect(rows).toContainEqual({
    Name: 'Jonas Weber',
    'E-mail': 'member@halden.example',
    Company: 'Halden Partners',
    Role: 'member',
    Language: 'en'
  })
  expect(rows.filter(({ Name }) => ['Aiko Sato', 'Daniel Reuter'].includes(Name))).toEqual([])
})

test("the staff export has each person's desk", async ({ management }) => {
  const rows = await exportRows(management, 'staff')
  expect(rows).toHaveLength(6)
  expect(rows[0]).toMatchObject({ Name: 'Daniel Reuter', Desk: 'management' })
})

test('the units export has leased and vacant units', async ({ management }) => {
  const rows = await exportRows(management, 'units')
  expect(rows.filter(({ Unit }) => ['11B', '12A'].includes(Unit))).toMatchObject([
    { Unit: '11B', Company: '', 'Lease start': '' },
    {
      Company: 'Halden Partners',
      Level: '12',
      'Area (m²)': '420',
      'Covered veranda (m²)': '24',
      'Open veranda (m²)': '38'
    }
  ])
})

test('importing the people and units exports changes nothing', async ({
  server,
  management,
  member
}) => {
  await updateUser(server, member.user.id, { name: '=Jonas; "Jo" Weber' })
  for (const [kind, importKind] of Object.entries({ people: 'people', units: 'companies' })) {
    const content = await management.call(exportRoutes.exportRecords, { params: { kind } })
    const { preview } = await uploadFile(management, importKind, content)
    const rowCount = parse(content, { bom: true, columns: true }).length
    expect(preview.counts, kind).toEqual({ refused: 0, added: 0, changed: 0, unchanged: rowCount })
  }
})

test('times are in tower time, in winter and in summer', async ({ server, management }) => {
  await insertBookings(server, await createRoom(server), [
    { start: '2027-01-14T23:00:00Z' },
    { start: '2027-06-14T08:00:00Z', minutes: 90 }
  ])
  expect(await exportRows(management, 'bookings')).toMatchObject([
    { Start: '2027-01-15 00:00', End: '2027-01-15 01:00', 'Booked by': 'Jonas Weber' },
    { Start: '2027-06-14 10:00', End: '2027-06-14 11:30', Minutes: '90' }
  ])
})

test('a date range includes both of its tower dates', async ({ server, management }) => {
  const times = ['06-09T23:59', '06-10T00:00', '06-11T23:59', '06-12T00:00']
  await insertRequests(
    server,
    times.map((time) => ({ createdAt: `2027-${time}+02:00` }))
  )
  const rows = await exportRows(management, 'requests', { from: '2027-06-10', to: '2027-06-11' })
  expect(rows.map((row) => row.Submitted)).toEqual(['2027-06-10 00:00', '2027-06-11 23:59'])
})

test('a reversed date range is refused', async ({ management }) => {
  const { body } = await management.request(exportRoutes.exportRecords, {
    params: { kind: 'visits' },
    query: { from: '2027-06-11', to: '2027-06-10' }
  })
  expect(body).toMatchObject({ code: 'invalid_input' })
})

test('the visits export contains no pass credential', async ({ server, management }) => {
  await createVisit(server)
  const [{ passToken, passCode }] = await server.database.select().from(visits)
  const rows = await exportRows(management, 'visits', { from: '2027-06-15', to: '2027-06-15' })
  expect(rows).toMatchObject([{ Visitor: VISIT_BODY.visitorName, Status: 'expected' }])
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${passToken}|${passCode}`))
})

test("a user's formula is exported as text", async ({ server, management }) => {
  await createRequest(server, { title: '=1+1', details: '@SUM(A1), "quoted"\nsecond line' })
  expect(await exportRows(management, 'requests')).toMatchObject([
    { Title: "'=1+1", Details: `'@SUM(A1), "quoted"\nsecond line` }
  ])
})

test('an export of several batches has each row once', async ({ server, management }) => {
  const rowCount = 2 * EXPORT_BATCH_SIZE + 1
  await insertRequests(server, Array(rowCount).fill({ createdAt: '2027-06-10T08:00:00Z' }))
  const numbers = (await exportRows(management, 'requests')).map((row) => Number(row.Number))
  expect(numbers).toEqual(Array.from({ length: rowCount }, (_, index) => 1001 + index))
})

test('an export is recorded in the audit log', async ({ server, management }) => {
  await exportRows(management, 'people')
  expect(await listAuditEntries(server)).toMatchObject([
    { entity: 'export', label: 'people-2027-06-15.csv' }
  ])
})
