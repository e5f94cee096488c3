import { ApiError } from '@oriel/contract/errors'
import {
  getLastDayOfMonth,
  getNextMonthStart,
  getTerm,
  type MembershipTerm
} from '@oriel/contract/memberships/rules'
import {
  type Membership,
  type MembershipChange,
  membershipErrors
} from '@oriel/contract/memberships/schemas'

import { type Context, runInTransaction } from '../../context'
import { membershipTerms } from '../../db/schema/memberships'
import type { Viewer } from '../../lib/viewer'
import { getOwnerFilter } from './access'
import { getOfferedPlan } from './plans'
import { assertStatus, lockRecord, type MembershipRecord } from './records'
import { deleteFutureTerms, finishWrite, updateMembership } from './writes'

// A membership has at most one scheduled change, so each of these replaces the previous one.

export async function clearScheduledChange(
  context: Context,
  record: MembershipRecord
): Promise<void> {
  await deleteFutureTerms(context, record)
  await updateMembership(context, record.id, { endDate: null, endReason: null })
}

export async function scheduleEnd(
  context: Context,
  record: MembershipRecord,
  endReason: 'cancelled' | 'revoked'
): Promise<void> {
  await deleteFutureTerms(context, record)
  await updateMembership(context, record.id, {
    endDate: getLastDayOfMonth(record.today),
    endReason
  })
}

async function scheduleTerm(
  context: Context,
  record: MembershipRecord,
  changes: Partial<MembershipTerm>
): Promise<void> {
  await clearScheduledChange(context, record)
  const current = getTerm(record, record.today)
  const { planId, monthlyCents, isPaused } = { ...current, ...changes }
  if (planId === current.planId && isPaused === current.isPaused) return
  const startDate = getNextMonthStart(record.today)
  await context.database
    .insert(membershipTerms)
    .values({ membershipId: record.id, startDate, planId, monthlyCents, isPaused })
}

/** Also ends a pause. The current plan keeps its agreed price, even if it is archived. */
export async function schedulePlan(
  context: Context,
  record: MembershipRecord,
  planId: string
): Promise<void> {
  const { monthlyCents } = planId === record.planId ? record : await getOfferedPlan(context, planId)
  await scheduleTerm(context, record, { planId, monthlyCents, isPaused: false })
}

export function assertMemberCanChange(record: MembershipRecord): void {
  assertStatus(record, 'active', 'paused')
  if (record.endReason === 'revoked') throw new ApiError(membershipErrors.membership_revoked)
}

async function applyChange(
  context: Context,
  record: MembershipRecord,
  change: MembershipChange | null
): Promise<void> {
  if (!change) return clearScheduledChange(context, record)
  switch (change.type) {
    case 'plan':
      if (record.billing === 'store') throw new ApiError(membershipErrors.store_purchase_required)
      return schedulePlan(context, record, change.planId)
    case 'pause':
    case 'resume':
      return scheduleTerm(context, record, { isPaused: change.type === 'pause' })
    case 'end':
      return scheduleEnd(context, record, 'cancelled')
  }
}

/** Schedules `change` for the start of next month. Null removes the scheduled change. */
export function setScheduledChange(
  context: Context,
  viewer: Viewer,
  id: string,
  change: MembershipChange | null
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    const record = await lockRecord(context, id, getOwnerFilter(viewer))
    assertMemberCanChange(record)
    await applyChange(context, record, change)
    return finishWrite(context, record, viewer.userId)
  })
}
