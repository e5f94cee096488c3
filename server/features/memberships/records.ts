import { ApiError } from '@oriel/contract/errors'
import {
  getMembershipState,
  getScheduledChange,
  getTerm,
  type MembershipTimeline
} from '@oriel/contract/memberships/rules'
import {
  type Membership,
  membershipErrors,
  type MembershipStatus
} from '@oriel/contract/memberships/schemas'
import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import {
  membershipPlans as plans,
  memberships,
  membershipTerms as terms
} from '../../db/schema/memberships'
import { companies, users } from '../../db/schema/people'
import { getTowerDate } from '../tower/tower'

/** A membership's row and terms, with the state that they give on the tower's date `today`. */
export type MembershipRecord = typeof memberships.$inferSelect &
  MembershipTimeline &
  Membership & { today: string }

type Ordering = { orderBy?: SQL[]; limit?: number }

const orderedTerms = sql<MembershipTimeline['terms']>`(
  select json_agg(
    json_build_object(
      'startDate', ${terms.startDate}, 'planId', ${plans.id}, 'planName', ${plans.name},
      'facilities', ${plans.facilities}, 'monthlyCents', ${terms.monthlyCents},
      'isPaused', ${terms.isPaused}
    )
    order by ${terms.startDate}
  )
  from ${terms} join ${plans} on ${plans.id} = ${terms.planId}
  where ${terms.membershipId} = ${memberships.id}
)`

export async function listRecords(
  context: Context,
  filter: SQL | undefined,
  { orderBy = [], limit }: Ordering = {}
): Promise<MembershipRecord[]> {
  const query = context.database
    .select({
      ...getTableColumns(memberships),
      userName: users.name,
      companyName: companies.name,
      terms: orderedTerms
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(filter)
    .orderBy(...orderBy)
  const rows = await (limit === undefined ? query : query.limit(limit))
  if (rows.length === 0) return []

  const today = await getTowerDate(context)
  return rows.map((row) => {
    const { planId, planName, facilities, monthlyCents } = getTerm(row, today)
    return {
      ...row,
      ...getMembershipState(row, today),
      scheduledChange: getScheduledChange(row, today),
      planId,
      planName,
      facilities,
      monthlyCents,
      today
    }
  })
}

export async function getRecord(context: Context, id: string): Promise<MembershipRecord> {
  return getRowOrNotFound(await listRecords(context, eq(memberships.id, id)))
}

/** Every write to a membership, its terms or its charges takes this lock first. */
export async function lockRecord(
  context: Context,
  id: string,
  accessFilter?: SQL
): Promise<MembershipRecord> {
  const lockedRows = await context.database
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.id, id), accessFilter))
    .for('no key update')
  // The locking statement's snapshot predates the lock, so the terms need a second statement.
  return getRecord(context, getRowOrNotFound(lockedRows).id)
}

/** Locks the user's membership that is not closed. Its end date may have passed. */
export async function lockOpenRecord(
  context: Context,
  userId: string
): Promise<MembershipRecord | undefined> {
  const [open] = await context.database
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isNull(memberships.closedAt)))
  return open && lockRecord(context, open.id)
}

export function assertStatus(record: MembershipRecord, ...expected: MembershipStatus[]): void {
  if (!expected.includes(record.status)) throw new ApiError(membershipErrors.membership_changed)
}
