import { idSchema, instantSchema } from '@oriel/contract/fields'
import { getFeedbackCutoff } from '@oriel/contract/notices/rules'
import type { Notice, NoticeSummary, NoticeView } from '@oriel/contract/notices/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  isNull,
  or,
  type SQL,
  sql
} from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getRowOrNotFound } from '../../db/queries'
import { noticeReports, notices, noticeUpdates } from '../../db/schema/notices'
import type { Viewer } from '../../lib/viewer'
import { unitReferences } from '../office/unitRows'
import { getNoticeAccessFilter, selectFromVisibleUnits } from './access'
import { listReportsByUnit, noticeReportCount } from './reportCounts'

export type NoticeRow = typeof notices.$inferSelect

const ownReports = alias(noticeReports, 'own_reports')

function selectNotices(
  { database }: Context,
  viewer: Viewer,
  filter: SQL | undefined,
  limit: number
): Promise<(NoticeRow & NoticeSummary)[]> {
  return database
    .select({
      ...getTableColumns(notices),
      units: selectFromVisibleUnits(viewer, unitReferences),
      ownReport: { unitId: ownReports.unitId, isWorking: ownReports.isWorking },
      reportCount: viewer.role === 'staff' ? noticeReportCount : sql<null>`null`
    })
    .from(notices)
    .leftJoin(
      ownReports,
      and(eq(ownReports.noticeId, notices.id), eq(ownReports.userId, viewer.userId))
    )
    .where(and(filter, getNoticeAccessFilter(viewer)))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(limit)
}

function getViewFilter(view: NoticeView, now: string): SQL | undefined {
  if (view === 'resolved') return isNotNull(notices.resolvedAt)
  const isAwaitingFeedback = and(
    gt(notices.resolvedAt, getFeedbackCutoff(now)),
    isNotNull(ownReports.userId),
    isNull(ownReports.isWorking)
  )
  return or(isNull(notices.resolvedAt), isAwaitingFeedback)
}

export async function listNotices(
  context: Context,
  viewer: Viewer,
  query: PageQuery & { view?: NoticeView }
): Promise<Page<NoticeSummary>> {
  const keyset = createKeyset(query, 'desc', [
    [notices.createdAt, instantSchema],
    [notices.id, idSchema]
  ])
  const filter = and(query.view && getViewFilter(query.view, context.clock.now()), keyset.filter)
  const rows = await selectNotices(context, viewer, filter, keyset.limit)
  return keyset.toPage(rows, (row) => [row.createdAt, row.id])
}

export function listNoticeUpdates(
  { database }: Context,
  noticeId: string
): Promise<Notice['updates']> {
  return database
    .select()
    .from(noticeUpdates)
    .where(eq(noticeUpdates.noticeId, noticeId))
    .orderBy(desc(noticeUpdates.version))
}

export async function getVisibleNotice(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<NoticeRow & NoticeSummary> {
  return getRowOrNotFound(await selectNotices(context, viewer, eq(notices.id, id), 1))
}

export async function getNotice(context: Context, viewer: Viewer, id: string): Promise<Notice> {
  return {
    ...(await getVisibleNotice(context, viewer, id)),
    updates: await listNoticeUpdates(context, id),
    reportsByUnit: viewer.role === 'staff' ? await listReportsByUnit(context, id) : []
  }
}

/** Reports take `share`, so that they exclude a resolution but not each other. */
export async function lockNotice(
  { database }: Context,
  id: string,
  strength: 'share' | 'no key update' = 'no key update'
): Promise<NoticeRow> {
  return getRowOrNotFound(
    await database.select().from(notices).where(eq(notices.id, id)).for(strength)
  )
}
