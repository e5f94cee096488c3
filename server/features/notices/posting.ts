import { randomUUID } from 'node:crypto'

import type { AuditAction } from '@oriel/contract/audit/schemas'
import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { normalizeNoticeInput, validateNoticeInput } from '@oriel/contract/notices/rules'
import {
  type Notice,
  noticeErrors,
  type NoticeInput,
  type NoticeUpdateInput
} from '@oriel/contract/notices/schemas'
import { validateExpectedEnd } from '@oriel/contract/office/rules'
import { eq, inArray } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getSingleRow, isCreateRetry } from '../../db/queries'
import { notices, noticeUnits, noticeUpdates } from '../../db/schema/notices'
import { units } from '../../db/schema/office'
import { getViewerDesk, type Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { dismissNotifications } from '../notifications/notifyUsers'
import { lockSelectedUnits, lockUnits, type UnitRow } from '../office/unitRows'
import { announceNotice } from './audience'
import { getNotice, lockNotice, type NoticeRow } from './queries'

type Revision = {
  /** Null for a job. */
  actorId: string | null
  action: AuditAction
  fields: Partial<Pick<NoticeRow, 'expectedEndAt' | 'resolvedAt' | 'resolutionNote'>>
}

export function getOverdueCollapseKey(notice: NoticeRow): string {
  return `overdue-notice:${notice.id}`
}

async function lockUnitsOnLevels(context: Context, levels: number[]): Promise<UnitRow[]> {
  const rows = await lockUnits(context, inArray(units.level, levels))
  assertNoFieldErrors(rows.length > 0 ? {} : { levels: 'invalid' })
  return rows
}

async function insertNoticeUnits(
  context: Context,
  noticeId: string,
  { scope, levels, unitIds }: NoticeInput
): Promise<void> {
  if (scope === 'tower') return
  const rows =
    scope === 'floors'
      ? await lockUnitsOnLevels(context, levels)
      : await lockSelectedUnits(context, unitIds)
  await context.database
    .insert(noticeUnits)
    .values(rows.map(({ id, companyId }) => ({ noticeId, unitId: id, companyId })))
}

export async function createNotice(
  context: Context,
  viewer: Viewer,
  rawInput: NoticeInput
): Promise<Notice> {
  const { id = randomUUID(), ...input } = normalizeNoticeInput(rawInput)
  await runInTransaction(context, async (context) => {
    const { userId } = viewer
    if (await isCreateRetry(context.database, notices, { id, userId })) return
    const now = context.clock.now()
    assertNoFieldErrors(validateNoticeInput(input, now))
    const desk = getViewerDesk(viewer)
    const rows = await context.database
      .insert(notices)
      .values({ ...input, id, desk, createdBy: userId, createdAt: now, updatedAt: now })
      .returning()
    await insertNoticeUnits(context, id, input)
    await recordAuditEntry(context, {
      actorId: userId,
      entity: 'notice',
      entityId: id,
      action: 'created',
      label: input.title
    })
    await announceNotice(context, getSingleRow(rows))
  })
  return getNotice(context, viewer, id)
}

/** Stores the next version of a locked notice, and notifies its audience. */
export async function reviseNotice(
  context: Context,
  notice: NoticeRow,
  { actorId, action, fields }: Revision
): Promise<void> {
  const changes = getAuditChanges(notice, fields)
  const answersOverdueAlert = 'expectedEndAt' in changes || 'resolvedAt' in changes
  await context.database
    .update(notices)
    .set({
      ...fields,
      isOverdueAlertSent: notice.isOverdueAlertSent && !answersOverdueAlert,
      version: notice.version + 1,
      updatedAt: context.clock.now()
    })
    .where(eq(notices.id, notice.id))
  if (answersOverdueAlert) await dismissNotifications(context, getOverdueCollapseKey(notice))
  await recordAuditEntry(context, {
    actorId,
    entity: 'notice',
    entityId: notice.id,
    action,
    label: notice.title,
    changes
  })
  await announceNotice(context, notice)
}

export async function addNoticeUpdate(
  context: Context,
  viewer: Viewer,
  noticeId: string,
  { id = randomUUID(), body, expectedEndAt }: NoticeUpdateInput
): Promise<Notice> {
  await runInTransaction(context, async (context) => {
    const { userId } = viewer
    if (await isCreateRetry(context.database, noticeUpdates, { id, userId })) return
    const notice = await lockNotice(context, noticeId)
    if (notice.resolvedAt !== null) throw new ApiError(noticeErrors.notice_resolved)
    const now = context.clock.now()
    const earliestEnd = notice.startsAt !== null && notice.startsAt > now ? notice.startsAt : now
    assertNoFieldErrors(validateExpectedEnd(expectedEndAt ?? null, earliestEnd))
    await context.database.insert(noticeUpdates).values({
      id,
      noticeId,
      version: notice.version + 1,
      body,
      desk: getViewerDesk(viewer),
      createdBy: userId,
      at: now
    })
    await reviseNotice(context, notice, {
      actorId: userId,
      action: 'updated',
      fields: { expectedEndAt }
    })
  })
  return getNotice(context, viewer, noticeId)
}

/** Resolving a resolved notice changes nothing, so a retry is safe. */
export async function resolveNotice(
  context: Context,
  viewer: Viewer,
  noticeId: string,
  resolutionNote: string
): Promise<Notice> {
  await runInTransaction(context, async (context) => {
    const notice = await lockNotice(context, noticeId)
    if (notice.resolvedAt !== null) return
    await reviseNotice(context, notice, {
      actorId: viewer.userId,
      action: 'status_changed',
      fields: { resolvedAt: context.clock.now(), resolutionNote }
    })
  })
  return getNotice(context, viewer, noticeId)
}
