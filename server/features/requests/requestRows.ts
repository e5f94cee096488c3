import { requestRoutes } from '@oriel/contract/requests/routes'
import type { RequestDetail, RequestEvent } from '@oriel/contract/requests/schemas'
import { buildRoutePath } from '@oriel/contract/route'
import { and, eq, getTableColumns, isNull, or, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import { requestEvents, serviceRequests } from '../../db/schema/requests'
import type { Viewer } from '../../lib/viewer'
import { getEventAccessFilter, getRequestAccessFilter } from './access'

export type RequestRow = typeof serviceRequests.$inferSelect
export type JoinedRequest = RequestRow & Omit<RequestDetail, 'events' | 'linkedRequests'>
type JoinedEvent = RequestEvent & { photoId: string | null }

type Selection = { filter: SQL | undefined; orderBy?: SQL[]; limit?: number }

export const openRequestFilter = isNull(serviceRequests.closedAt)

const assignees = alias(users, 'assignees')
const editors = alias(users, 'editors')

export async function selectRequests(
  { database }: Context,
  viewer: Viewer,
  { filter, orderBy, limit }: Selection
): Promise<JoinedRequest[]> {
  const query = database
    .select({
      ...getTableColumns(serviceRequests),
      companyName: companies.name,
      creatorName: users.name,
      updatedByName: editors.name,
      unitNumber: units.unitNumber,
      assigneeName: assignees.name,
      assigneeDesk: assignees.staffDesk
    })
    .from(serviceRequests)
    .innerJoin(companies, eq(companies.id, serviceRequests.companyId))
    .innerJoin(users, eq(users.id, serviceRequests.createdBy))
    .innerJoin(editors, eq(editors.id, serviceRequests.updatedBy))
    .leftJoin(units, eq(units.id, serviceRequests.unitId))
    .leftJoin(assignees, eq(assignees.id, serviceRequests.assigneeId))
    .where(and(getRequestAccessFilter(viewer), filter))
    .orderBy(...(orderBy ?? [serviceRequests.number]))
  const rows = await (limit === undefined ? query : query.limit(limit))
  return rows.map((row) => ({
    ...row,
    photoUrl:
      row.photoId && buildRoutePath(requestRoutes.getRequestPhoto, { params: { id: row.id } })
  }))
}

/** `filter` is a condition on `requestEvents` or `serviceRequests`. */
export async function selectEvents(
  { database }: Context,
  viewer: Viewer,
  filter: SQL | undefined
): Promise<JoinedEvent[]> {
  const rows = await database
    .select({ ...getTableColumns(requestEvents), byUserId: users.id, byName: users.name })
    .from(requestEvents)
    .innerJoin(serviceRequests, eq(serviceRequests.id, requestEvents.requestId))
    .innerJoin(users, eq(users.id, requestEvents.createdBy))
    .where(and(getRequestAccessFilter(viewer), getEventAccessFilter(viewer), filter))
    .orderBy(requestEvents.seq)
  return rows.map((row) => {
    const params = { id: row.requestId, eventId: row.id }
    const photoUrl = row.photoId && buildRoutePath(requestRoutes.getRequestEventPhoto, { params })
    return { ...row, photoUrl }
  })
}

export async function getRequest(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<JoinedRequest> {
  const filter = eq(serviceRequests.id, id)
  return getRowOrNotFound(await selectRequests(context, viewer, { filter }))
}

export async function getRequestEvent(
  context: Context,
  viewer: Viewer,
  { id, eventId }: { id: string; eventId: string }
): Promise<JoinedEvent> {
  const filter = and(eq(requestEvents.requestId, id), eq(requestEvents.id, eventId))
  return getRowOrNotFound(await selectEvents(context, viewer, filter))
}

export async function getRequestDetail(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<RequestDetail> {
  const request = await getRequest(context, viewer, id)
  const linkFilter = or(
    eq(serviceRequests.followUpOfId, id),
    request.followUpOfId ? eq(serviceRequests.id, request.followUpOfId) : undefined
  )
  return {
    ...request,
    events: await selectEvents(context, viewer, eq(requestEvents.requestId, id)),
    linkedRequests: await selectRequests(context, viewer, { filter: linkFilter })
  }
}

/** Locks in `number` order, so that two transactions cannot deadlock. Checks no access. */
export function lockRequests(
  { database }: Context,
  filter: SQL | undefined
): Promise<RequestRow[]> {
  return database
    .select()
    .from(serviceRequests)
    .where(filter)
    .orderBy(serviceRequests.number)
    .for('no key update')
}

export async function lockRequest(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<RequestRow> {
  const filter = and(eq(serviceRequests.id, id), getRequestAccessFilter(viewer))
  return getRowOrNotFound(await lockRequests(context, filter))
}
