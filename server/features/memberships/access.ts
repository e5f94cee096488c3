import { and, eq, type SQL } from 'drizzle-orm'

import { memberships } from '../../db/schema/memberships'
import type { Topic } from '../../lib/realtime/topics'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'
import type { MembershipRecord } from './records'

export function getOwnerFilter(viewer: Viewer): SQL {
  return eq(memberships.userId, viewer.userId)
}

/** Management sees every membership. An admin sees only those that the company pays for. */
export function getManagerFilter(viewer: Viewer): SQL | undefined {
  if (viewer.accessRole === 'management') return undefined
  return and(
    eq(memberships.companyId, getViewerCompanyId(viewer)),
    eq(memberships.billing, 'invoice')
  )
}

export function getMembershipTopics({ userId, companyId, billing }: MembershipRecord): Topic[] {
  const topics: Topic[] = [`user:${userId}`, 'desk:management']
  return billing === 'invoice' ? [...topics, `company-admins:${companyId}`] : topics
}
