import { eq, ne, type SQL } from 'drizzle-orm'

import { requestEvents, serviceRequests } from '../../db/schema/requests'
import type { Topic } from '../../lib/realtime/topics'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'

/** A member sees their own requests, an admin the company's, and staff all. */
export function getRequestAccessFilter(viewer: Viewer): SQL | undefined {
  if (viewer.role === 'staff') return undefined
  if (viewer.role === 'admin') return eq(serviceRequests.companyId, getViewerCompanyId(viewer))
  return eq(serviceRequests.createdBy, viewer.userId)
}

/** Applies in addition to the access filter of the event's request. */
export function getEventAccessFilter(viewer: Viewer): SQL | undefined {
  return viewer.role === 'staff' ? undefined : ne(requestEvents.kind, 'staff_note')
}

export function getRequestTopics(request: { createdBy: string; companyId: string }): Topic[] {
  return ['staff', `user:${request.createdBy}`, `company-admins:${request.companyId}`]
}
