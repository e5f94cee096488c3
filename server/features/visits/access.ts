import type { Visit } from '@oriel/contract/visits/schemas'
import { and, eq, or, type SQL } from 'drizzle-orm'

import { visits } from '../../db/schema/visits'
import type { Topic } from '../../lib/realtime/topics'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'

export type VisitOwners = Pick<Visit, 'companyId' | 'hostId' | 'createdBy'>

/** A visit belongs to its host and to the user who created it. */
export function getOwnerFilter(userId: string): SQL | undefined {
  return or(eq(visits.hostId, userId), eq(visits.createdBy, userId))
}

/** Staff see every visit, an admin the company's, and a member their own. */
export function getVisitAccessFilter(viewer: Viewer): SQL | undefined {
  if (viewer.role === 'staff') return undefined
  return and(
    eq(visits.companyId, getViewerCompanyId(viewer)),
    viewer.role === 'admin' ? undefined : getOwnerFilter(viewer.userId)
  )
}

export function getVisitTopics({ companyId, hostId, createdBy }: VisitOwners): Topic[] {
  return ['staff', `company-admins:${companyId}`, `user:${hostId}`, `user:${createdBy}`]
}
