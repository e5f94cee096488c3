import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import { eq, isNotNull } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { acquireTransactionLock, getSingleRow } from '../../db/queries'
import { noticeReports, notices, noticeUnits } from '../../db/schema/notices'
import { units } from '../../db/schema/office'
import { users } from '../../db/schema/people'
import type { Job } from '../../lib/jobQueue'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import {
  dismissNotifications,
  type NewNotification,
  notifyUsers
} from '../notifications/notifyUsers'
import { getUnitTopics, groupUnitsByTenant } from '../office/recipients'
import { isSameTenancy } from '../office/unitRows'
import { listActiveUserIds } from '../people/people'
import { listNoticeUpdates, type NoticeRow } from './queries'
import { getFeedbackRequestText, getPostedText, getResolvedText, getUpdatedText } from './texts'

function getCollapseKey(notice: NoticeRow): string {
  return `notice:${notice.id}`
}

function listAddressedUnits(
  { database }: Context,
  notice: NoticeRow
): Promise<{ companyId: string | null }[]> {
  return database
    .select({ companyId: units.companyId })
    .from(noticeUnits)
    .innerJoin(units, isSameTenancy(noticeUnits))
    .where(eq(noticeUnits.noticeId, notice.id))
}

async function listRecipientIds(context: Context, notice: NoticeRow): Promise<string[]> {
  if (notice.scope === 'tower') return listActiveUserIds(context, isNotNull(users.companyId))
  const tenants = await groupUnitsByTenant(context, await listAddressedUnits(context, notice))
  return tenants.flatMap(({ userIds }) => userIds)
}

async function getReporterIds({ database }: Context, notice: NoticeRow): Promise<Set<string>> {
  const rows = await database
    .select({ userId: noticeReports.userId })
    .from(noticeReports)
    .where(eq(noticeReports.noticeId, notice.id))
  return new Set(rows.map(({ userId }) => userId))
}

/** Describes the current state of `notice`. */
async function buildNotifications(context: Context, notice: NoticeRow): Promise<NewNotification[]> {
  const recipientIds = await listRecipientIds(context, notice)
  const buildItem = (userIds: string[], text: LocalizedNotificationText): NewNotification => ({
    userIds,
    kind: 'notices',
    text,
    path: `/notices/${notice.id}`,
    collapseKey: getCollapseKey(notice)
  })

  if (notice.resolvedAt === null) {
    const [latestUpdate] = await listNoticeUpdates(context, notice.id)
    const text = latestUpdate ? getUpdatedText(notice, latestUpdate.body) : getPostedText(notice)
    return [buildItem(recipientIds, text)]
  }
  const reporterIds = await getReporterIds(context, notice)
  const askedIds = recipientIds.filter((userId) => reporterIds.has(userId))
  const otherIds = recipientIds.filter((userId) => !reporterIds.has(userId))
  return [
    buildItem(askedIds, getFeedbackRequestText(notice)),
    buildItem(otherIds, getResolvedText(notice))
  ]
}

async function notifyAudience(context: Context, noticeId: string): Promise<void> {
  const { database } = context
  const hasId = eq(notices.id, noticeId)
  // Not a row lock, which would block updates and reports while thousands of rows are inserted.
  await acquireTransactionLock(database, `notify-notice:${noticeId}`)
  const notice = getSingleRow(await database.select().from(notices).where(hasId))
  if (notice.notifiedVersion === notice.version) return

  const isClosedAnnouncement = notice.kind === 'announcement' && notice.resolvedAt !== null
  if (isClosedAnnouncement) await dismissNotifications(context, getCollapseKey(notice))
  else await notifyUsers(context, await buildNotifications(context, notice))
  await database.update(notices).set({ notifiedVersion: notice.version }).where(hasId)
}

export const notifyAudienceJob: Job<{ noticeId: string }> = {
  name: 'notify-notice-audience',
  run: (context, { noticeId }) =>
    runInTransaction(context, (context) => notifyAudience(context, noticeId))
}

/**
 * Sends the socket event on commit, and leaves the notifications to a job, so that the time to the
 * commit does not depend on the number of recipients.
 */
export async function announceNotice(context: Context, notice: NoticeRow): Promise<void> {
  const { database, jobs } = context
  const topics: Topic[] =
    notice.scope === 'tower' ? ['tower'] : getUnitTopics(await listAddressedUnits(context, notice))
  await publishEvent(database, topics, { type: 'notice.updated', noticeId: notice.id })
  await jobs.enqueue(database, notifyAudienceJob, [{ noticeId: notice.id }])
}
