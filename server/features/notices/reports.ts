import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { coversUnit } from '@oriel/contract/notices/rules'
import { noticeErrors } from '@oriel/contract/notices/schemas'
import { and, eq, type SQL } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { noticeReports } from '../../db/schema/notices'
import { units } from '../../db/schema/office'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { ensureConversation } from '../chat/conversationRows'
import { buildNewMessage, postMessages } from '../chat/postMessages'
import { getUnitsLabel } from '../office/texts'
import { getUnit } from '../office/units'
import { getVisibleNotice, lockNotice, type NoticeRow } from './queries'
import { STILL_BROKEN_MESSAGES } from './texts'

function isOwnReport(viewer: Viewer, noticeId: string): SQL | undefined {
  return and(eq(noticeReports.noticeId, noticeId), eq(noticeReports.userId, viewer.userId))
}

function publishReport({ database }: Context, viewer: Viewer, noticeId: string): Promise<void> {
  return publishEvent(database, ['staff', `user:${viewer.userId}`], {
    type: 'notice.updated',
    noticeId
  })
}

/** A user has one report per notice. Reporting again moves it to `unitId`. */
export function saveReport(
  context: Context,
  viewer: Viewer,
  noticeId: string,
  unitId: string
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockNotice(context, noticeId, 'share')
    const notice = await getVisibleNotice(context, viewer, noticeId)
    if (notice.kind !== 'disruption') throw new ApiError(noticeErrors.notice_not_disruption)
    if (notice.resolvedAt !== null) throw new ApiError(noticeErrors.notice_resolved)
    const unit = await getUnit(context, viewer, unitId)
    assertNoFieldErrors(coversUnit(notice, unit.id) ? {} : { unitId: 'invalid' })
    await context.database
      .insert(noticeReports)
      .values({ noticeId, userId: viewer.userId, unitId, at: context.clock.now() })
      .onConflictDoUpdate({
        target: [noticeReports.noticeId, noticeReports.userId],
        set: { unitId }
      })
    await publishReport(context, viewer, noticeId)
  })
}

export function deleteReport(context: Context, viewer: Viewer, noticeId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const notice = await getVisibleNotice(context, viewer, noticeId)
    if (notice.resolvedAt !== null) throw new ApiError(noticeErrors.notice_resolved)
    await context.database.delete(noticeReports).where(isOwnReport(viewer, noticeId))
    await publishReport(context, viewer, noticeId)
  })
}

/** Returns the id of the tenant's conversation with the desk that posted `notice`. */
async function postStillBrokenMessage(
  context: Context,
  viewer: Viewer,
  notice: NoticeRow,
  unitId: string
): Promise<string> {
  const { userId, locale } = viewer
  const conversationId = await ensureConversation(context, userId, notice.desk)
  const reportedUnits = await context.database.select().from(units).where(eq(units.id, unitId))
  const message = buildNewMessage(viewer, {
    conversationId,
    // Deterministic, so a retry stores no second message, and longer than any client's own id.
    clientId: `still-broken:${notice.id}:${userId}`,
    body: `${STILL_BROKEN_MESSAGES[locale]} (${getUnitsLabel(reportedUnits)[locale]})`,
    card: { type: 'notice', id: notice.id }
  })
  await postMessages(context, [message])
  return conversationId
}

export function sendFeedback(
  context: Context,
  viewer: Viewer,
  noticeId: string,
  isWorking: boolean
): Promise<{ conversationId: string | null }> {
  return runInTransaction(context, async (context) => {
    const notice = await getVisibleNotice(context, viewer, noticeId)
    if (notice.resolvedAt === null) throw new ApiError(noticeErrors.notice_not_resolved)
    if (!notice.ownReport) throw new ApiError(noticeErrors.notice_not_reported)
    await context.database
      .update(noticeReports)
      .set({ isWorking })
      .where(isOwnReport(viewer, noticeId))
    await publishReport(context, viewer, noticeId)
    if (isWorking) return { conversationId: null }
    const { unitId } = notice.ownReport
    return { conversationId: await postStillBrokenMessage(context, viewer, notice, unitId) }
  })
}
