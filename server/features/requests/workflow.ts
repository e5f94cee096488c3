import {
  ApiError,
  commonErrors,
  createFieldError,
  type ErrorDefinition
} from '@oriel/contract/errors'
import type {
  RequestAssignment,
  RequestNoteInput,
  RequestStatusInput
} from '@oriel/contract/requests/inputs'
import { canTransition, isOpenStatus } from '@oriel/contract/requests/rules'
import { type RequestDetail, requestErrors } from '@oriel/contract/requests/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isCreateRetry } from '../../db/queries'
import { requestEvents, serviceRequests } from '../../db/schema/requests'
import type { Viewer } from '../../lib/viewer'
import { loadViewer } from '../auth/viewers'
import { lockUserIfActive } from '../people/people'
import { attachPhoto } from '../photos/photos'
import { publishRequestUpdate, sendRequestAlert } from './alerts'
import { writeRequestAssignee, writeRequestStatus } from './requestChanges'
import { getRequestDetail, lockRequest, type RequestRow } from './requestRows'

/** Calls `edit` in a transaction that holds the request's row lock, and returns the result. */
function editRequest(
  context: Context,
  viewer: Viewer,
  id: string,
  edit: (context: Context, request: RequestRow) => Promise<void>
): Promise<RequestDetail> {
  return runInTransaction(context, async (context) => {
    await edit(context, await lockRequest(context, viewer, id))
    return getRequestDetail(context, viewer, id)
  })
}

async function createStateError(
  { database }: Context,
  definition: ErrorDefinition,
  { status, updatedBy }: RequestRow
): Promise<ApiError> {
  const { name } = await loadViewer(database, updatedBy)
  return new ApiError(definition, { details: { status, name } })
}

async function assertVersion(
  context: Context,
  request: RequestRow,
  expectedVersion?: number
): Promise<void> {
  if (expectedVersion === undefined || expectedVersion === request.version) return
  throw await createStateError(context, requestErrors.request_conflict, request)
}

/** An admin can read a colleague's request, but cannot change it. */
function assertOwner(viewer: Viewer, request: RequestRow): void {
  if (request.createdBy !== viewer.userId) throw new ApiError(commonErrors.forbidden)
}

async function lockAssignee(context: Context, userId: string): Promise<void> {
  const assignee = await lockUserIfActive(context, userId)
  if (assignee?.role !== 'staff') throw createFieldError('assigneeId')
}

async function isEventRetry(
  { database }: Context,
  { userId }: Viewer,
  id?: string
): Promise<boolean> {
  return id !== undefined && isCreateRetry(database, requestEvents, { id, userId })
}

export function setRequestStatus(
  context: Context,
  viewer: Viewer,
  id: string,
  input: RequestStatusInput
): Promise<RequestDetail> {
  return editRequest(context, viewer, id, async (context, request) => {
    if (await isEventRetry(context, viewer, input.id)) return
    await assertVersion(context, request, input.expectedVersion)
    if (!canTransition(request.status, input.status, 'staff')) {
      throw await createStateError(context, requestErrors.request_transition_invalid, request)
    }
    if (input.photoId) await attachPhoto(context, viewer, input.photoId)
    await writeRequestStatus(context, viewer, request, input)
  })
}

export function cancelRequest(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<RequestDetail> {
  return editRequest(context, viewer, id, async (context, request) => {
    assertOwner(viewer, request)
    if (!canTransition(request.status, 'cancelled', 'creator')) {
      throw await createStateError(context, requestErrors.request_not_cancellable, request)
    }
    await writeRequestStatus(context, viewer, request, { status: 'cancelled' })
  })
}

export function assignRequest(
  context: Context,
  viewer: Viewer,
  id: string,
  { assigneeId, expectedVersion }: RequestAssignment
): Promise<RequestDetail> {
  return editRequest(context, viewer, id, async (context, request) => {
    if (assigneeId === request.assigneeId) return
    await assertVersion(context, request, expectedVersion)
    if (!isOpenStatus(request.status)) {
      throw await createStateError(context, requestErrors.request_conflict, request)
    }
    if (assigneeId) await lockAssignee(context, assigneeId)
    await writeRequestAssignee(context, viewer, request, assigneeId)
  })
}

export function addRequestNote(
  context: Context,
  viewer: Viewer,
  requestId: string,
  { id, note, photoId, isStaffOnly }: RequestNoteInput
): Promise<RequestDetail> {
  return editRequest(context, viewer, requestId, async (context, request) => {
    if (await isEventRetry(context, viewer, id)) return
    if (photoId) await attachPhoto(context, viewer, photoId)
    await context.database.insert(requestEvents).values({
      id,
      requestId,
      kind: isStaffOnly ? 'staff_note' : 'note',
      status: request.status,
      note,
      photoId,
      createdBy: viewer.userId,
      at: context.clock.now()
    })
    if (isStaffOnly) return publishRequestUpdate(context, request, ['staff'])
    await publishRequestUpdate(context, request)
    await sendRequestAlert(context, viewer, request, {
      userIds: [request.createdBy],
      reason: 'note',
      note
    })
  })
}

export function rateRequest(
  context: Context,
  viewer: Viewer,
  id: string,
  rating: number
): Promise<RequestDetail> {
  return editRequest(context, viewer, id, async (context, request) => {
    assertOwner(viewer, request)
    if (request.status !== 'done') throw new ApiError(requestErrors.request_not_done)
    await context.database.update(serviceRequests).set({ rating }).where(eq(serviceRequests.id, id))
    await publishRequestUpdate(context, request)
  })
}
