import { getLastDayOfMonth, getTerm } from '@oriel/contract/memberships/rules'
import { and, asc, eq, gte, isNull, lte, or, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { memberships } from '../../db/schema/memberships'
import { users } from '../../db/schema/people'
import { listRecords } from './records'

/** The days of one month for which a membership goes on its company's invoice. */
export type BillableMembership = {
  membershipId: string
  companyId: string
  userName: string
  planName: string
  /** The price of a whole month, including VAT. */
  grossMonthlyCents: number
  startDate: string
  /** Inclusive. */
  endDate: string
}

/** `month` is `YYYY-MM`. A membership has one term in a month, so it appears at most once. */
export async function listBillableMemberships(
  context: Context,
  month: string,
  filter?: SQL
): Promise<BillableMembership[]> {
  const monthStart = `${month}-01`
  const monthEnd = getLastDayOfMonth(monthStart)
  const records = await listRecords(
    context,
    and(
      eq(memberships.billing, 'invoice'),
      lte(memberships.startDate, monthEnd),
      or(isNull(memberships.endDate), gte(memberships.endDate, monthStart)),
      filter
    ),
    { orderBy: [asc(users.name), asc(memberships.id)] }
  )
  return records.flatMap((record) => {
    const { id, companyId, userName, startDate, endDate } = record
    const term = getTerm(record, monthEnd)
    if (term.isPaused) return []
    return {
      membershipId: id,
      companyId,
      userName,
      planName: term.planName,
      grossMonthlyCents: term.monthlyCents,
      startDate: startDate && startDate > monthStart ? startDate : monthStart,
      endDate: endDate && endDate < monthEnd ? endDate : monthEnd
    }
  })
}
