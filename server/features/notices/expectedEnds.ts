import { and, eq, isNull, lte } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { notices } from '../../db/schema/notices'
import type { Job } from '../../lib/jobQueue'
import { notifyUsers } from '../notifications/notifyUsers'
import { getOverdueText } from '../office/texts'
import { listDeskRecipientIds } from '../people/people'
import { getOverdueCollapseKey, reviseNotice } from './posting'
import type { NoticeRow } from './queries'

function closeAnnouncement(context: Context, notice: NoticeRow): Promise<void> {
  return reviseNotice(context, notice, {
    actorId: null,
    action: 'archived',
    fields: { resolvedAt: context.clock.now() }
  })
}

async function sendOverdueAlert(context: Context, notice: NoticeRow): Promise<void> {
  await context.database
    .update(notices)
    .set({ isOverdueAlertSent: true })
    .where(eq(notices.id, notice.id))
  await notifyUsers(context, [
    {
      userIds: await listDeskRecipientIds(context, notice.desk),
      kind: 'notices',
      text: getOverdueText({ en: notice.title, de: notice.title }),
      path: `/notices/${notice.id}`,
      collapseKey: getOverdueCollapseKey(notice)
    }
  ])
}

async function processNoticeEnds(context: Context): Promise<void> {
  const dueNotices = await context.database
    .select()
    .from(notices)
    .where(
      and(
        isNull(notices.resolvedAt),
        lte(notices.expectedEndAt, context.clock.now()),
        eq(notices.isOverdueAlertSent, false)
      )
    )
    .for('no key update', { skipLocked: true })
  for (const notice of dueNotices) {
    if (notice.kind === 'announcement') await closeAnnouncement(context, notice)
    else await sendOverdueAlert(context, notice)
  }
}

/** At its expected end an announcement closes. Works and disruptions stay open, with an alert. */
export const processNoticeEndsJob: Job = {
  name: 'process-notice-ends',
  cron: '* * * * *',
  run: (context) => runInTransaction(context, processNoticeEnds)
}
