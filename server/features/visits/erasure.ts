import { addDays, getLocalDate } from '@oriel/contract/time'
import { and, inArray, isNull, lt, type SQL } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { notifications } from '../../db/schema/notifications'
import { visits } from '../../db/schema/visits'
import type { Job } from '../../lib/jobQueue'
import { deleteNotifications } from '../notifications/notifications'
import { getTower } from '../tower/tower'
import { getVisitCollapseKey, publishVisitsUpdated } from './visitChanges'

const BATCH_SIZE = 1000

/** Returns the number of erased visits. */
async function eraseBatch(context: Context, filter: SQL): Promise<number> {
  const { database, clock } = context
  const batchIds = database
    .select({ id: visits.id })
    .from(visits)
    .where(and(filter, isNull(visits.erasedAt)))
    .limit(BATCH_SIZE)
  const erased = await database
    .update(visits)
    .set({
      visitorName: '',
      visitorCompany: '',
      visitorEmail: null,
      plate: null,
      erasedAt: clock.now()
    })
    .where(inArray(visits.id, batchIds))
    .returning()
  const collapseKeys = erased.map(({ id }) => getVisitCollapseKey(id))
  await deleteNotifications(context, inArray(notifications.collapseKey, collapseKeys))
  await publishVisitsUpdated(context, erased)
  return erased.length
}

/** Keeps the rows, for counts. Audit entries and job data never hold a visitor's details. */
export async function eraseVisitorDetails(context: Context, filter: SQL): Promise<void> {
  let erasedCount: number
  do {
    erasedCount = await runInTransaction(context, (context) => eraseBatch(context, filter))
  } while (erasedCount === BATCH_SIZE)
}

export const visitorRetentionJob: Job = {
  name: 'visitor-retention',
  cron: '10 * * * *',
  async run(context) {
    const { timeZone, visitorRetentionDays } = await getTower(context)
    const today = getLocalDate(context.clock.now(), timeZone)
    await eraseVisitorDetails(context, lt(visits.date, addDays(today, -visitorRetentionDays)))
  }
}
