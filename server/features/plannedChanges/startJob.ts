import { and, eq, lte } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { acquireTransactionLock } from '../../db/queries'
import { plannedChanges } from '../../db/schema/plannedChanges'
import type { Job } from '../../lib/jobQueue'
import { dismissNotifications } from '../notifications/notifyUsers'
import { applyUnitStatus } from '../office/unitStatus'
import {
  getPlannedChangeCollapseKey,
  notifyDeskOfSkippedUnits,
  publishPlannedChange
} from './alerts'
import { lockPlannedUnits } from './queries'

/** Returns false if no change is due. */
async function startEarliestDueChange(context: Context): Promise<boolean> {
  const { database, clock } = context
  // One process at a time, so that changes that are due together start in their planned order.
  await acquireTransactionLock(database, 'start-planned-changes')
  const [change] = await database
    .select()
    .from(plannedChanges)
    .where(and(eq(plannedChanges.state, 'scheduled'), lte(plannedChanges.startsAt, clock.now())))
    .orderBy(plannedChanges.startsAt, plannedChanges.createdAt)
    .limit(1)
    .for('no key update')
  if (!change) return false

  await database
    .update(plannedChanges)
    .set({ state: 'started' })
    .where(eq(plannedChanges.id, change.id))
  const { targetUnits, skippedUnits } = await lockPlannedUnits(context, change.id)
  const author = { userId: change.createdBy, staffDesk: change.desk }
  await applyUnitStatus(context, author, targetUnits, change)
  await publishPlannedChange(context, change, targetUnits)
  await dismissNotifications(context, getPlannedChangeCollapseKey(change))
  await notifyDeskOfSkippedUnits(context, change, skippedUnits)
  return true
}

/** Each scheduled change enqueues a run for its start. The cron runs catch up after a failure. */
export const startPlannedChangesJob: Job = {
  name: 'start-planned-changes',
  cron: '* * * * *',
  async run(context) {
    let hasStartedChange = true
    while (hasStartedChange) {
      hasStartedChange = await runInTransaction(context, startEarliestDueChange)
    }
  }
}
