import { requestRoutes } from '@oriel/contract/requests/routes'
import { uploadPhoto } from '@oriel/test/fixtures/photos'
import { addRequestNote, createRequest, createRequestInStatus } from '@oriel/test/fixtures/requests'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { runInTransaction } from '../../context'
import { notifications } from '../../db/schema/notifications'
import { photos } from '../../db/schema/photos'
import { requestEvents, serviceRequests } from '../../db/schema/requests'
import { loadViewer } from '../auth/viewers'
import { requestUserData } from './userData'

/** Creates a done and an accepted request, releases `leaver`, and returns both, newest first. */
async function releaseUser(server, leaver, successor?) {
  await createRequestInStatus(server, 'done')
  await createRequestInStatus(server, 'accepted')
  const management = await server.getClient('management')
  const release = {
    actor: await loadViewer(server.database, management.user.id),
    userIds: [leaver.user.id],
    successorId: successor?.user.id ?? null
  }
  await runInTransaction(server.context, (context) =>
    requestUserData.releaseHoldings(context, release)
  )
  return management.listItems(requestRoutes.listRequests)
}

test('only open requests count as holdings', async ({ server, member }) => {
  await createRequestInStatus(server, 'rejected')
  await createRequest(server)
  expect(await requestUserData.countHoldings(server.context, member.user.id)).toBe(1)
})

test("a leaver's open requests go to the successor", async ({ server, member, colleague }) => {
  expect(await releaseUser(server, member, colleague)).toMatchObject([
    { status: 'accepted', createdBy: colleague.user.id },
    { status: 'done', createdBy: member.user.id }
  ])
})

test("without a successor, a leaver's open requests are cancelled", async ({ server, member }) => {
  expect(await releaseUser(server, member)).toMatchObject([
    { status: 'cancelled' },
    { status: 'done' }
  ])
})

test("a staff leaver's open requests become unassigned", async ({ server, facilities }) => {
  expect(await releaseUser(server, facilities)).toMatchObject([
    { status: 'accepted', assigneeId: null },
    { status: 'done', assigneeId: facilities.user.id }
  ])
})

test('the data export omits staff-only notes', async ({ server, member }) => {
  const request = await createRequest(server)
  await addRequestNote(server, request, { note: 'Recharge this', isStaffOnly: true })
  await addRequestNote(server, request, { note: 'On our way' })
  const viewer = await loadViewer(server.database, member.user.id)
  expect(await requestUserData.exportData(server.context, viewer)).toMatchObject([
    { id: request.id, events: [{ status: 'submitted' }, { note: 'On our way' }] }
  ])
})

test("erasure leaves no text or photo of the tenant's requests", async ({ server, member }) => {
  const fields = { title: 'private', details: 'private', photoId: await uploadPhoto(member) }
  const request = await createRequestInStatus(server, 'cancelled', fields)
  await addRequestNote(server, request, { note: 'private' })
  await runInTransaction(server.context, (context) =>
    requestUserData.eraseData(context, member.user.id)
  )
  for (const table of [serviceRequests, requestEvents, notifications]) {
    expect(JSON.stringify(await server.database.select().from(table))).not.toContain('private')
  }
  expect(await server.database.$count(photos)).toBe(0)
})
