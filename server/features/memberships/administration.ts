import { ApiError } from '@oriel/contract/errors'
import { idSchema, instantSchema } from '@oriel/contract/fields'
import {
  type Membership,
  membershipErrors,
  type MembershipFilter,
  type MembershipGroup
} from '@oriel/contract/memberships/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { and, gte, isNotNull, isNull, lt, or, type SQL } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { createKeyset } from '../../db/pagination'
import { containsText } from '../../db/queries'
import { memberships } from '../../db/schema/memberships'
import { users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { getTowerDate } from '../tower/tower'
import { getManagerFilter } from './access'
import { clearScheduledChange, scheduleEnd } from './changes'
import { assertStatus, listRecords, lockRecord } from './records'
import { getDeclinedText, getRevocationText, getStatusText } from './texts'
import {
  closeMembership,
  finishWrite,
  notifyMember,
  startMembership,
  updateMembership
} from './writes'

function getGroupFilter(group: MembershipGroup, today: string): SQL | undefined {
  const { startDate, endDate, closedAt } = memberships
  switch (group) {
    case 'pending':
      return and(isNull(startDate), isNull(closedAt))
    case 'current':
      return and(isNotNull(startDate), isNull(closedAt), or(isNull(endDate), gte(endDate, today)))
    case 'ended':
      return or(isNotNull(closedAt), lt(endDate, today))
  }
}

export async function listMemberships(
  context: Context,
  viewer: Viewer,
  query: PageQuery & MembershipFilter
): Promise<Page<Membership>> {
  const keyset = createKeyset(query, 'desc', [
    [memberships.requestedAt, instantSchema],
    [memberships.id, idSchema]
  ])
  const filter = and(
    getManagerFilter(viewer),
    query.group && getGroupFilter(query.group, await getTowerDate(context)),
    query.search ? containsText(users.name, query.search) : undefined,
    keyset.filter
  )
  const records = await listRecords(context, filter, keyset)
  return keyset.toPage(records, (record) => [record.requestedAt, record.id])
}

export function approveMembership(
  context: Context,
  viewer: Viewer,
  id: string,
  expectedPlanId?: string
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    const record = await lockRecord(context, id, getManagerFilter(viewer))
    if (record.status === 'active') return record
    assertStatus(record, 'pending')
    if (expectedPlanId && expectedPlanId !== record.planId) {
      throw new ApiError(membershipErrors.membership_changed)
    }
    await startMembership(context, id, record.today)
    const approved = await finishWrite(context, record, viewer.userId)
    if (record.userId !== viewer.userId)
      await notifyMember(context, record, getStatusText(approved))
    return approved
  })
}

export function declineMembership(
  context: Context,
  viewer: Viewer,
  id: string,
  note: string
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    const record = await lockRecord(context, id, getManagerFilter(viewer))
    if (record.endReason === 'declined') return record
    assertStatus(record, 'pending')
    await updateMembership(context, id, { declineNote: note })
    await closeMembership(context, record, 'declined')
    await notifyMember(context, record, getDeclinedText(note))
    return finishWrite(context, record, viewer.userId)
  })
}

export function setMembershipRevoked(
  context: Context,
  viewer: Viewer,
  id: string,
  isRevoked: boolean
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    const record = await lockRecord(context, id, getManagerFilter(viewer))
    assertStatus(record, 'active', 'paused')
    // An end that the member chose stays theirs, so that nobody else can undo it.
    const isUnchanged = isRevoked ? record.endReason !== null : record.endReason !== 'revoked'
    if (isUnchanged) return record
    if (isRevoked) await scheduleEnd(context, record, 'revoked')
    else await clearScheduledChange(context, record)
    await notifyMember(context, record, getRevocationText(isRevoked, viewer.name))
    return finishWrite(context, record, viewer.userId)
  })
}
