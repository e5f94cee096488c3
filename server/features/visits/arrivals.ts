import { ApiError } from '@oriel/contract/errors'
import { getLocalDate, getLocalTime } from '@oriel/contract/time'
import { parseScannedCode } from '@oriel/contract/visits/passCodes'
import { getPassState } from '@oriel/contract/visits/rules'
import { type Visit, visitErrors } from '@oriel/contract/visits/schemas'
import { and, eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { visits } from '../../db/schema/visits'
import type { Viewer } from '../../lib/viewer'
import { getTower } from '../tower/tower'
import { getArrivalText } from './texts'
import { notifyVisitOwners, recordVisitChange } from './visitChanges'
import { lockVisit, lockVisits, updateVisit } from './visitRows'

/** The error carries the visit, so that reception can tell the visitor why and whom to call. */
function createRefusal(visit: Visit, now: string, timeZone: string): ApiError {
  // On a later day a bare time would read as today's, so a used pass then counts as revoked.
  if (visit.arrivedAt && visit.date === getLocalDate(now, timeZone)) {
    const time = getLocalTime(visit.arrivedAt, timeZone)
    const definition = visitErrors.pass_already_arrived
    return new ApiError(
      { ...definition, message: `${definition.message} at ${time}` },
      { details: { time, visit } }
    )
  }
  const definition =
    visit.status === 'expected' ? visitErrors.pass_not_valid_now : visitErrors.pass_revoked
  return new ApiError(definition, { details: { visit } })
}

async function markArrived(
  context: Context,
  viewer: Viewer,
  id: string,
  method: 'pass' | 'manual'
): Promise<Visit> {
  const visit = await updateVisit(context, id, {
    status: 'arrived',
    arrivedAt: context.clock.now()
  })
  await recordVisitChange(context, viewer, visit, {
    action: 'status_changed',
    changes: {
      status: { from: 'expected', to: 'arrived' },
      checkInMethod: { from: null, to: method }
    }
  })
  await notifyVisitOwners(context, viewer, visit, getArrivalText(visit))
  return visit
}

async function lockScannedVisit(context: Context, code: string): Promise<Visit | undefined> {
  const pass = parseScannedCode(code)
  if (!pass) return undefined
  const [visit] = await lockVisits(
    context,
    'passCode' in pass
      ? eq(visits.passCode, pass.passCode)
      : and(eq(visits.id, pass.id), eq(visits.passToken, pass.passToken))
  )
  return visit
}

export function scanPass(context: Context, viewer: Viewer, code: string): Promise<Visit> {
  return runInTransaction(context, async (context) => {
    const visit = await lockScannedVisit(context, code)
    if (!visit) throw new ApiError(visitErrors.pass_unknown)
    const now = context.clock.now()
    const { timeZone } = await getTower(context)
    if (getPassState(visit, now, timeZone) !== 'valid') {
      throw createRefusal(visit, now, timeZone)
    }
    return markArrived(context, viewer, visit.id, 'pass')
  })
}

/** Unlike a scan, ignores the arrival window: admitting an early or late guest is staff's decision. */
export function checkInVisit(context: Context, viewer: Viewer, id: string): Promise<Visit> {
  return runInTransaction(context, async (context) => {
    const visit = await lockVisit(context, viewer, id)
    const now = context.clock.now()
    const { timeZone } = await getTower(context)
    const isToday = visit.date === getLocalDate(now, timeZone)
    if (visit.status !== 'expected' || !isToday) throw createRefusal(visit, now, timeZone)
    return markArrived(context, viewer, id, 'manual')
  })
}

export function checkOutVisit(context: Context, viewer: Viewer, id: string): Promise<Visit> {
  return runInTransaction(context, async (context) => {
    const before = await lockVisit(context, viewer, id)
    if (before.status !== 'arrived') throw new ApiError(visitErrors.visit_not_arrived)
    if (before.checkedOutAt) return before
    const visit = await updateVisit(context, id, { checkedOutAt: context.clock.now() })
    await recordVisitChange(context, viewer, visit, {
      action: 'updated',
      changes: { checkedOutAt: { from: null, to: visit.checkedOutAt } }
    })
    return visit
  })
}
