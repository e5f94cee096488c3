import { requestEventSchema, serviceRequestSchema } from '@oriel/contract/requests/schemas'
import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm'

import type { Context, UserDataHooks } from '../../context'
import { isAnyId } from '../../db/queries'
import { notifications } from '../../db/schema/notifications'
import { requestEvents, serviceRequests } from '../../db/schema/requests'
import type { Viewer } from '../../lib/viewer'
import { loadViewer } from '../auth/viewers'
import { deleteNotifications } from '../notifications/notifications'
import { deleteUnreferencedPhotos } from '../photos/photos'
import { getRequestAppPath, publishRequestUpdate, sendRequestAlert } from './alerts'
import { writeRequestAssignee, writeRequestStatus, writeRequestVersion } from './requestChanges'
import {
  lockRequests,
  openRequestFilter,
  type RequestRow,
  selectEvents,
  selectRequests
} from './requestRows'

function buildHoldingsFilter(userIds: string[]): SQL | undefined {
  return and(
    openRequestFilter,
    or(isAnyId(serviceRequests.createdBy, userIds), isAnyId(serviceRequests.assigneeId, userIds))
  )
}

/** Hands the request over to a `successor` of the same company, and otherwise cancels it. */
async function releaseOwnership(
  context: Context,
  actor: Viewer,
  request: RequestRow,
  successor: Viewer | null
): Promise<void> {
  if (successor?.companyId !== request.companyId) {
    return writeRequestStatus(context, actor, request, { status: 'cancelled' })
  }
  await writeRequestVersion(context, actor, request, { createdBy: successor.userId })
  await sendRequestAlert(context, actor, request, {
    userIds: [successor.userId],
    reason: 'handed_over'
  })
}

export const requestUserData: UserDataHooks = {
  name: 'requests',

  countHoldings: ({ database }, userId) =>
    database.$count(serviceRequests, buildHoldingsFilter([userId])),

  async releaseHoldings(context, { actor, userIds, successorId }) {
    const successor = successorId ? await loadViewer(context.database, successorId) : null
    const nextAssigneeId = successor?.role === 'staff' ? successor.userId : null
    for (const request of await lockRequests(context, buildHoldingsFilter(userIds))) {
      if (userIds.includes(request.createdBy)) {
        await releaseOwnership(context, actor, request, successor)
      } else {
        await writeRequestAssignee(context, actor, request, nextAssigneeId)
      }
    }
  },

  async exportData(context, viewer) {
    const filter = eq(serviceRequests.createdBy, viewer.userId)
    const requests = await selectRequests(context, viewer, { filter })
    const events = requestEventSchema.array().parse(await selectEvents(context, viewer, filter))
    return requests.map((request) => ({
      ...serviceRequestSchema.parse(request),
      events: events.filter(({ requestId }) => requestId === request.id)
    }))
  },

  /** Removes the texts and photos of a tenant's requests. Types, statuses and times stay. */
  async eraseData(context, userId) {
    const { database } = context
    const requests = await lockRequests(context, eq(serviceRequests.createdBy, userId))
    const ids = requests.map(({ id }) => id)
    const eventFilter = isAnyId(requestEvents.requestId, ids)
    const events = await database.select().from(requestEvents).where(eventFilter)
    await database.update(requestEvents).set({ note: '', photoId: null }).where(eventFilter)
    await database
      .update(serviceRequests)
      .set({
        title: sql`'#' || ${serviceRequests.number}`,
        titleTerms: '',
        details: '',
        destination: null,
        bay: null,
        photoId: null
      })
      .where(isAnyId(serviceRequests.id, ids))
    // Notifications to staff quote the title.
    await deleteNotifications(context, inArray(notifications.path, ids.map(getRequestAppPath)))
    const photoIds = [...requests, ...events].flatMap(({ photoId }) => photoId ?? [])
    await deleteUnreferencedPhotos(context, photoIds)
    for (const request of requests) await publishRequestUpdate(context, request)
  }
}
