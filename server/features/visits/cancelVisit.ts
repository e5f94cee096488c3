import { ApiError } from '@oriel/contract/errors'
import { type Visit, visitErrors } from '@oriel/contract/visits/schemas'

import { type Context, runInTransaction } from '../../context'
import type { Viewer } from '../../lib/viewer'
import { enqueueCancellationMail } from './passMail'
import { getCancellationText } from './texts'
import { notifyVisitOwners, recordVisitChange } from './visitChanges'
import { lockVisit, updateVisit } from './visitRows'

export function cancelVisit(context: Context, viewer: Viewer, id: string): Promise<Visit> {
  return runInTransaction(context, async (context) => {
    const before = await lockVisit(context, viewer, id)
    if (before.status === 'cancelled') return before
    if (before.status !== 'expected') throw new ApiError(visitErrors.visit_not_cancellable)
    const visit = await updateVisit(context, id, {
      status: 'cancelled',
      cancelledAt: context.clock.now()
    })
    await recordVisitChange(context, viewer, visit, { action: 'cancelled' })
    await notifyVisitOwners(context, viewer, visit, getCancellationText(visit))
    await enqueueCancellationMail(context, viewer, visit)
    return visit
  })
}
