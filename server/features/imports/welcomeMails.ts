import { ApiError } from '@oriel/contract/errors'
import {
  type ImportDetail,
  importErrors,
  WELCOME_MAILS_PER_MINUTE
} from '@oriel/contract/imports/schemas'
import { addMinutes } from '@oriel/contract/time'
import { and, count, eq, gt, gte, isNull, or, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { acquireTransactionLock, getSingleRow, isAnyId } from '../../db/queries'
import { importedUsers, imports } from '../../db/schema/imports'
import { users } from '../../db/schema/people'
import type { Job } from '../../lib/jobQueue'
import { welcomeMailJob } from '../team/welcomeMail'
import { getImport, lockImport } from './queries'

const BACKLOG_WINDOW_MINUTES = 30

/** Recent mails that are still unsent use the quota too, so an SMTP outage builds up no burst. */
async function getRemainingQuota({ database }: Context, now: string): Promise<number> {
  const queuedAt = importedUsers.welcomeMailQueuedAt
  const isInCurrentMinute = gte(queuedAt, sql`date_trunc('minute', ${now}::timestamptz)`)
  const isRecent = gt(queuedAt, addMinutes(now, -BACKLOG_WINDOW_MINUTES))
  const { usedCount } = getSingleRow(
    await database
      .select({ usedCount: count() })
      .from(importedUsers)
      .innerJoin(users, eq(users.id, importedUsers.userId))
      .where(and(isRecent, or(isInCurrentMinute, isNull(users.welcomeMailSentAt))))
  )
  return WELCOME_MAILS_PER_MINUTE - usedCount
}

/** Queues the next mails, within one quota for all imports and server processes. */
function queueWelcomeMails(context: Context): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, clock, jobs } = context
    await acquireTransactionLock(database, 'import-welcome-mails')
    const now = clock.now()
    const quota = await getRemainingQuota(context, now)
    if (quota <= 0) return

    const isWaiting = and(isNull(importedUsers.welcomeMailQueuedAt), isNull(users.deactivatedAt))
    const recipients = await database
      .select({ userId: importedUsers.userId })
      .from(importedUsers)
      .innerJoin(imports, eq(imports.id, importedUsers.importId))
      .innerJoin(users, eq(users.id, importedUsers.userId))
      .where(and(eq(imports.isSendingWelcomeMails, true), isWaiting))
      .limit(quota)
    const userIds = recipients.map(({ userId }) => userId)
    await database
      .update(importedUsers)
      .set({ welcomeMailQueuedAt: now })
      .where(isAnyId(importedUsers.userId, userIds))
    await jobs.enqueue(database, welcomeMailJob, recipients)
  })
}

export const queueWelcomeMailsJob: Job = {
  name: 'queue-import-welcome-mails',
  cron: '* * * * *',
  run: queueWelcomeMails
}

export function setWelcomeMailSending(
  context: Context,
  importId: string,
  isSending: boolean
): Promise<ImportDetail> {
  return runInTransaction(context, async (context) => {
    const { status } = await lockImport(context, importId)
    if (status !== 'applied') throw new ApiError(importErrors.import_not_applied)
    await context.database
      .update(imports)
      .set({ isSendingWelcomeMails: isSending })
      .where(eq(imports.id, importId))
    if (isSending) await queueWelcomeMails(context)
    return getImport(context, importId)
  })
}
