import { addDays } from '@oriel/contract/time'
import { visitRoutes } from '@oriel/contract/visits/routes'
import { registerPushToken } from '@oriel/test/fixtures/notifications'
import {
  createArrivedVisit,
  createVisit,
  DEFAULT_WINDOW,
  setTowerTime
} from '@oriel/test/fixtures/visits'
import { test } from '@oriel/test/support/serverTest'
import { sql } from 'drizzle-orm'
import { expect } from 'vitest'

import { tower } from '../../db/schema/tower'
import { loadViewer } from '../auth/viewers'
import { visitorRetentionJob } from './erasure'
import { visitUserData } from './userData'

const CONTACT_DETAILS = { visitorEmail: 'sofia@audit.example', plate: 'NBX 204' }

/** Searches every table, the job queue's included. */
async function listTablesWithVisitorDetails({ database }) {
  const { rows: tables } = await database.execute(
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss') order by tablename`
  )
  const tableNames = []
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await database.execute(sql`
      select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} stored_row
      where stored_row::text ~* 'sofia|Northgate Audit|NBX 204'`)
    if (rowCount > 0) tableNames.push(tablename)
  }
  return tableNames
}

async function runRetentionAfterDays(server, days: number) {
  setTowerTime(server, '00:10', addDays(DEFAULT_WINDOW.date, days))
  await server.runJob(visitorRetentionJob)
}

async function releaseMemberVisits(server, successorId) {
  const [member, admin] = await server.signInAll(['member', 'admin'])
  const actor = await loadViewer(server.database, admin.user.id)
  await visitUserData.releaseHoldings(server.context, {
    actor,
    userIds: [member.user.id],
    successorId
  })
}

test("no table holds a visitor's details after 90 days", async ({ server, member }) => {
  await registerPushToken(member)
  await createArrivedVisit(server, CONTACT_DETAILS)
  await runRetentionAfterDays(server, 90)
  expect(await listTablesWithVisitorDetails(server)).toEqual(['notifications', 'visits'])
  await runRetentionAfterDays(server, 91)
  expect(await listTablesWithVisitorDetails(server)).toEqual([])
})

test("the pass page ends with the tower's own retention period", async ({ server }) => {
  const params = await createVisit(server)
  await server.database.update(tower).set({ visitorRetentionDays: 7 })
  await runRetentionAfterDays(server, 8)
  expect((await server.signedOut.request(visitRoutes.getPassPage, { params })).status).toBe(404)
})

test("erasing a user erases their visitors' details", async ({ server }) => {
  const { hostId } = await createArrivedVisit(server, CONTACT_DETAILS)
  await visitUserData.eraseData(server.context, hostId)
  expect(await listTablesWithVisitorDetails(server)).toEqual([])
})

test("a successor gets only the leaver's expected visits", async ({ server, colleague }) => {
  const { id } = await createVisit(server)
  await createArrivedVisit(server)
  await releaseMemberVisits(server, colleague.user.id)
  expect(await colleague.listItems(visitRoutes.listVisits)).toMatchObject([
    { id, hostName: 'Aiko Sato' }
  ])
})

test("without a successor, the leaver's visits are cancelled", async ({ server, admin }) => {
  await createVisit(server)
  await releaseMemberVisits(server, null)
  expect(await admin.listItems(visitRoutes.listVisits)).toMatchObject([{ status: 'cancelled' }])
})

test('a personal data download holds the visit without its pass', async ({ server }) => {
  const { hostId, passToken, passCode } = await createVisit(server)
  const json = JSON.stringify(
    await visitUserData.exportData(server.context, await loadViewer(server.database, hostId))
  )
  expect(json).toContain('Sofia Brandt')
  expect(json).not.toMatch(new RegExp(`${passToken}|${passCode}`))
})
