import { listTransitionDates } from '@oriel/contract/memberships/rules'
import type { EndReason, MembershipCharge } from '@oriel/contract/memberships/schemas'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import { and, eq, gt, notInArray, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { membershipCharges, memberships, membershipTerms } from '../../db/schema/memberships'
import { publishEvent } from '../../lib/realtime/publish'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { dismissNotifications, notifyUsers } from '../notifications/notifyUsers'
import { getMembershipTopics } from './access'
import { getRecord, type MembershipRecord } from './records'

// The steps that membership operations share. The caller holds the lock of `lockRecord`.

export const APPROVALS_APP_PATH = '/company/memberships'

export function getApprovalCollapseKey(membershipId: string): string {
  return `membership-approval:${membershipId}`
}

function isAwaitingApproval({ status, billing }: MembershipRecord): boolean {
  return status === 'pending' && billing === 'invoice'
}

function getOpenChargeFilter(membershipId: string): SQL | undefined {
  return and(
    eq(membershipCharges.membershipId, membershipId),
    notInArray(membershipCharges.status, ['paid', 'cancelled'])
  )
}

export async function findOpenCharge(
  { database }: Context,
  membershipId: string
): Promise<MembershipCharge | undefined> {
  const rows = await database
    .select()
    .from(membershipCharges)
    .where(getOpenChargeFilter(membershipId))
  return rows[0]
}

/** A payment that still arrives for a cancelled charge is shown to management to refund. */
export async function cancelOpenCharge({ database }: Context, membershipId: string): Promise<void> {
  await database
    .update(membershipCharges)
    .set({ status: 'cancelled' })
    .where(getOpenChargeFilter(membershipId))
}

export async function updateMembership(
  { database }: Context,
  id: string,
  values: Partial<typeof memberships.$inferInsert>
): Promise<void> {
  await database.update(memberships).set(values).where(eq(memberships.id, id))
}

/** Starts a pending membership, which has exactly one term. */
export async function startMembership(
  context: Context,
  id: string,
  startDate: string
): Promise<void> {
  await updateMembership(context, id, { startDate })
  await context.database
    .update(membershipTerms)
    .set({ startDate })
    .where(eq(membershipTerms.membershipId, id))
}

export async function deleteFutureTerms(
  { database }: Context,
  { id, today }: MembershipRecord
): Promise<void> {
  await database
    .delete(membershipTerms)
    .where(and(eq(membershipTerms.membershipId, id), gt(membershipTerms.startDate, today)))
}

/** Ends the membership today. One that has already ended keeps its end date and reason. */
export async function closeMembership(
  context: Context,
  record: MembershipRecord,
  endReason?: EndReason
): Promise<void> {
  const end = record.status === 'ended' ? {} : { endDate: record.today, endReason }
  await updateMembership(context, record.id, {
    ...end,
    closedAt: context.clock.now(),
    reviewDate: null
  })
  await deleteFutureTerms(context, record)
  await cancelOpenCharge(context, record.id)
}

export async function notifyMember(
  context: Context,
  { id, userId }: MembershipRecord,
  text: LocalizedNotificationText
): Promise<void> {
  const collapseKey = `membership:${id}`
  await notifyUsers(context, [
    { userIds: [userId], kind: 'membership', text, path: '/membership', collapseKey }
  ])
}

function getAuditedFields(record: MembershipRecord): Record<string, unknown> {
  const { status, planName, billing, startDate, endDate, paidThrough } = record
  const scheduledChange = record.scheduledChange?.type ?? null
  return { status, planName, billing, startDate, endDate, paidThrough, scheduledChange }
}

/** Ends every write: schedules the next review, audits and publishes. Returns the new record. */
export async function finishWrite(
  context: Context,
  before: MembershipRecord,
  actorId: string | null
): Promise<MembershipRecord> {
  const after = await getRecord(context, before.id)
  const { id, userId, today } = after
  const isReviewDue = after.reviewDate !== null && after.reviewDate <= today
  if (!isReviewDue) {
    const reviewDate = listTransitionDates(after, today)[0] ?? null
    await updateMembership(context, id, { reviewDate })
  }

  const changes = getAuditChanges(getAuditedFields(before), getAuditedFields(after))
  if (Object.keys(changes).length > 0) {
    await recordAuditEntry(context, {
      actorId,
      entity: 'membership',
      entityId: id,
      action: changes.status ? 'status_changed' : 'updated',
      label: getAuditLabel(after),
      changes
    })
  }
  if (isAwaitingApproval(before) && !isAwaitingApproval(after)) {
    await dismissNotifications(context, getApprovalCollapseKey(id))
  }
  // A change of the billing method changes who sees the membership.
  const topics = [before, after].flatMap(getMembershipTopics)
  await publishEvent(context.database, topics, { type: 'membership.updated', membershipId: id })
  if (after.startDate) {
    await publishEvent(context.database, [`user:${userId}`], { type: 'office.updated' })
  }
  return after
}

export function getAuditLabel({ userName, planName }: MembershipRecord): string {
  return `${userName} · ${planName}`
}
