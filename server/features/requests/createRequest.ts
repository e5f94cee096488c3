import { randomUUID } from 'node:crypto'

import {
  ApiError,
  assertNoFieldErrors,
  commonErrors,
  createFieldError
} from '@oriel/contract/errors'
import type { RequestInput } from '@oriel/contract/requests/inputs'
import { isVehicleType, REQUEST_DESKS, validatePreferredTime } from '@oriel/contract/requests/rules'
import { type RequestDetail, requestErrors } from '@oriel/contract/requests/schemas'
import { getSearchTerms } from '@oriel/contract/searchTerms'
import { and, eq, isNull, ne } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getSingleRow, isCreateRetry } from '../../db/queries'
import { units } from '../../db/schema/office'
import { requestEvents, serviceRequests } from '../../db/schema/requests'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { getConversationRow } from '../chat/conversationRows'
import { getMessageRow } from '../chat/messages'
import { listDeskRecipientIds, lockUserIfActive } from '../people/people'
import { attachPhoto } from '../photos/photos'
import { getUrgentCollapseKey, publishRequestUpdate, sendRequestAlert } from './alerts'
import { getRequestDetail, lockRequest, type RequestRow } from './requestRows'

type Owner = Pick<RequestRow, 'createdBy' | 'companyId'>

async function lockOwner(
  context: Context,
  viewer: Viewer,
  tenantId: string | null
): Promise<Owner> {
  const createdBy = tenantId ?? viewer.userId
  if (viewer.role === 'staff' && tenantId === null) throw createFieldError('tenantId', 'required')
  if (viewer.role !== 'staff' && createdBy !== viewer.userId)
    throw new ApiError(commonErrors.forbidden)
  const tenant = await lockUserIfActive(context, createdBy)
  if (!tenant?.companyId) throw createFieldError('tenantId')
  return { createdBy, companyId: tenant.companyId }
}

async function resolveUnitId(
  { database }: Context,
  owner: Owner,
  unitId: string | null
): Promise<string | null> {
  const leasedUnits = await database
    .select({ id: units.id })
    .from(units)
    .where(and(eq(units.companyId, owner.companyId), isNull(units.archivedAt)))
  if (unitId === null) return leasedUnits.length === 1 ? getSingleRow(leasedUnits).id : null
  if (!leasedUnits.some(({ id }) => id === unitId)) throw createFieldError('unitId')
  return unitId
}

async function resolvePhotoId(
  context: Context,
  viewer: Viewer,
  owner: Owner,
  { photoId, sourceMessage }: RequestInput
): Promise<string | null> {
  if (photoId) return (await attachPhoto(context, viewer, photoId)).id
  if (!sourceMessage) return null
  const conversation = await getConversationRow(context, viewer, sourceMessage.conversationId)
  if (conversation.userId !== owner.createdBy) throw createFieldError('sourceMessage')
  return (await getMessageRow(context, viewer, [conversation.id, sourceMessage.seq])).photoId
}

/** Throws unless the request `id` is the owner's, is done, and has no uncancelled follow-up. */
async function lockOriginalRequest(
  context: Context,
  viewer: Viewer,
  owner: Owner,
  id: string
): Promise<RequestRow> {
  const original = await lockRequest(context, viewer, id)
  if (original.createdBy !== owner.createdBy) throw createFieldError('followUpOfId')
  if (original.status !== 'done') throw new ApiError(requestErrors.request_not_done)
  const followUpCount = await context.database.$count(
    serviceRequests,
    and(eq(serviceRequests.followUpOfId, id), ne(serviceRequests.status, 'cancelled'))
  )
  if (followUpCount > 0) throw new ApiError(requestErrors.request_has_follow_up)
  return original
}

async function insertRequest(
  context: Context,
  viewer: Viewer,
  owner: Owner,
  input: RequestInput
): Promise<RequestRow> {
  const { id, type, title, details, preferredAt, isUrgent, followUpOfId } = input
  const vehicleFields = {
    passengers: input.passengers,
    destination: input.destination || null,
    bay: input.bay || null
  }
  const rows = await context.database
    .insert(serviceRequests)
    .values({
      ...owner,
      ...(isVehicleType(type) && vehicleFields),
      id,
      type,
      title,
      titleTerms: getSearchTerms(title).join(' '),
      details,
      preferredAt,
      isUrgent,
      followUpOfId,
      unitId: await resolveUnitId(context, owner, input.unitId),
      photoId: await resolvePhotoId(context, viewer, owner, input),
      updatedBy: viewer.userId,
      createdAt: context.clock.now()
    })
    .returning()
  return getSingleRow(rows)
}

async function sendCreationAlerts(
  context: Context,
  viewer: Viewer,
  request: RequestRow,
  original: RequestRow | null
): Promise<void> {
  if (viewer.role === 'staff') {
    await sendRequestAlert(context, viewer, request, {
      userIds: [request.createdBy],
      reason: 'filed'
    })
  }
  if (request.isUrgent) {
    await sendRequestAlert(context, viewer, request, {
      userIds: await listDeskRecipientIds(context, REQUEST_DESKS[request.type]),
      reason: 'urgent',
      collapseKey: getUrgentCollapseKey(request)
    })
  }
  if (original?.assigneeId) {
    await sendRequestAlert(context, viewer, request, {
      userIds: [original.assigneeId],
      reason: 'not_fixed'
    })
  }
}

export function createRequest(
  context: Context,
  viewer: Viewer,
  input: RequestInput
): Promise<RequestDetail> {
  const { id = randomUUID(), followUpOfId } = input
  return runInTransaction(context, async (context) => {
    const { database, clock } = context
    // The `submitted` event has the request's id, and records the caller instead of the owner.
    if (await isCreateRetry(database, requestEvents, { id, userId: viewer.userId })) {
      return getRequestDetail(context, viewer, id)
    }
    assertNoFieldErrors(validatePreferredTime(input.preferredAt, clock.now()))
    const owner = await lockOwner(context, viewer, input.tenantId)
    const original = followUpOfId
      ? await lockOriginalRequest(context, viewer, owner, followUpOfId)
      : null
    const request = await insertRequest(context, viewer, owner, { ...input, id })
    await database.insert(requestEvents).values({
      id,
      requestId: id,
      kind: 'status',
      status: request.status,
      createdBy: viewer.userId,
      at: request.createdAt
    })
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'request',
      entityId: id,
      action: 'created',
      label: String(request.number)
    })
    await publishRequestUpdate(context, request)
    await sendCreationAlerts(context, viewer, request, original)
    return getRequestDetail(context, viewer, id)
  })
}
