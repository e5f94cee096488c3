import type { Visit } from '@oriel/contract/visits/schemas'
import { and, asc, eq, gte, type SQL } from 'drizzle-orm'

import type { Context, UserDataHooks } from '../../context'
import { isAnyId } from '../../db/queries'
import { visits } from '../../db/schema/visits'
import type { Viewer } from '../../lib/viewer'
import { getTowerDate } from '../tower/tower'
import { getOwnerFilter, getVisitAccessFilter } from './access'
import { cancelVisit } from './cancelVisit'
import { eraseVisitorDetails } from './erasure'
import { getHostAssignmentText } from './texts'
import { notifyAboutVisit, recordVisitChange } from './visitChanges'
import { lockVisits, selectVisits, updateVisit } from './visitRows'

async function getOpenVisitFilter(context: Context, hostIds: string[]): Promise<SQL | undefined> {
  return and(
    isAnyId(visits.hostId, hostIds),
    eq(visits.status, 'expected'),
    gte(visits.date, await getTowerDate(context))
  )
}

async function transferVisit(
  context: Context,
  actor: Viewer,
  before: Visit,
  hostId: string
): Promise<void> {
  const visit = await updateVisit(context, before.id, { hostId })
  await recordVisitChange(context, actor, visit, {
    action: 'updated',
    changes: { hostId: { from: before.hostId, to: hostId } }
  })
  await notifyAboutVisit(context, [hostId], visit, getHostAssignmentText(visit, 1))
}

export const visitUserData: UserDataHooks = {
  name: 'visits',

  async countHoldings(context, userId) {
    return context.database.$count(visits, await getOpenVisitFilter(context, [userId]))
  },

  async releaseHoldings(context, { actor, userIds, successorId }) {
    for (const visit of await lockVisits(context, await getOpenVisitFilter(context, userIds))) {
      if (successorId) await transferVisit(context, actor, visit, successorId)
      else await cancelVisit(context, actor, visit.id)
    }
  },

  /** Omits the pass secrets, which would let the file's reader enter the tower. */
  async exportData(context, viewer) {
    if (viewer.role === 'staff') return []
    const filter = and(getVisitAccessFilter(viewer), getOwnerFilter(viewer.userId))
    const ownVisits = await selectVisits(context, filter, { orderBy: [asc(visits.createdAt)] })
    return ownVisits.map(({ passToken, passCode, passUrl, ...visit }) => visit)
  },

  eraseData: (context, userId) => eraseVisitorDetails(context, eq(visits.hostId, userId))
}
