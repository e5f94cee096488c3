import { isOpenStatus, REQUEST_DESKS } from '@oriel/contract/requests/rules'
import type { RequestStatus } from '@oriel/contract/requests/schemas'
import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { getSingleRow } from '../../db/queries'
import { requestEvents, serviceRequests } from '../../db/schema/requests'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { dismissNotifications } from '../notifications/notifyUsers'
import { listDeskRecipientIds } from '../people/people'
import { getUrgentCollapseKey, publishRequestUpdate, sendRequestAlert } from './alerts'
import type { RequestRow } from './requestRows'

// The caller of these functions holds the request's row lock and has checked the rules.

type StatusEvent = {
  id?: string
  status: Exclude<RequestStatus, 'submitted'>
  note?: string
  photoId?: string | null
}

/** Stores `changes` as the next version, with its audit entry and socket event. */
export async function writeRequestVersion(
  context: Context,
  actor: Viewer,
  before: RequestRow,
  changes: Partial<Pick<RequestRow, 'status' | 'assigneeId' | 'createdBy'>>
): Promise<RequestRow> {
  const isClosing = changes.status !== undefined && !isOpenStatus(changes.status)
  const rows = await context.database
    .update(serviceRequests)
    .set({
      ...changes,
      closedAt: isClosing ? context.clock.now() : before.closedAt,
      version: before.version + 1,
      updatedBy: actor.userId
    })
    .where(eq(serviceRequests.id, before.id))
    .returning()
  const after = getSingleRow(rows)
  await recordAuditEntry(context, {
    actorId: actor.userId,
    entity: 'request',
    entityId: after.id,
    action: changes.status ? 'status_changed' : 'updated',
    label: String(after.number),
    changes: getAuditChanges(before, changes)
  })
  await publishRequestUpdate(context, after)
  return after
}

/** A cancellation is reported to the assignee or the desk, and every other status to the owner. */
async function listStatusRecipientIds(context: Context, request: RequestRow): Promise<string[]> {
  if (request.status !== 'cancelled') return [request.createdBy]
  if (request.assigneeId) return [request.assigneeId]
  return listDeskRecipientIds(context, REQUEST_DESKS[request.type])
}

/** A staff member who moves an unassigned request towards `done` becomes its assignee. */
export async function writeRequestStatus(
  context: Context,
  actor: Viewer,
  before: RequestRow,
  { id, status, note, photoId }: StatusEvent
): Promise<void> {
  const isProgress = status !== 'cancelled' && status !== 'rejected'
  const assigneeId = before.assigneeId ?? (isProgress ? actor.userId : null)
  const request = await writeRequestVersion(context, actor, before, { status, assigneeId })
  await context.database.insert(requestEvents).values({
    id,
    requestId: request.id,
    kind: 'status',
    status,
    note,
    photoId,
    createdBy: actor.userId,
    at: request.closedAt ?? context.clock.now()
  })
  if (request.isUrgent) await dismissNotifications(context, getUrgentCollapseKey(request))
  const userIds = await listStatusRecipientIds(context, request)
  await sendRequestAlert(context, actor, request, { userIds, reason: status, note })
}

export async function writeRequestAssignee(
  context: Context,
  actor: Viewer,
  before: RequestRow,
  assigneeId: string | null
): Promise<void> {
  const request = await writeRequestVersion(context, actor, before, { assigneeId })
  if (assigneeId) {
    await sendRequestAlert(context, actor, request, { userIds: [assigneeId], reason: 'assigned' })
  }
}
