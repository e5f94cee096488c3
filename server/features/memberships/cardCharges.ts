import { ApiError } from '@oriel/contract/errors'
import { dateSchema, idSchema } from '@oriel/contract/fields'
import { getPaymentDue } from '@oriel/contract/memberships/rules'
import type { MembershipCharge } from '@oriel/contract/memberships/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { type Payment, paymentErrors } from '@oriel/contract/payments/schemas'
import { and, eq, getTableColumns } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getSingleRow } from '../../db/queries'
import { membershipCharges as charges, memberships } from '../../db/schema/memberships'
import type { Viewer } from '../../lib/viewer'
import { startCardPayment } from '../payments/startCardPayment'
import { getTower } from '../tower/tower'
import { getOwnerFilter } from './access'
import { lockOpenRecord } from './records'
import { getChargeDescription } from './texts'
import { cancelOpenCharge, findOpenCharge } from './writes'

/** Returns the charge for the payment that is due today, creating it if necessary. */
export function prepareCharge(context: Context, viewer: Viewer): Promise<MembershipCharge> {
  return runInTransaction(context, async (context) => {
    const record = await lockOpenRecord(context, viewer.userId)
    const due = record && getPaymentDue(record, record.today)
    if (!record || !due) throw new ApiError(paymentErrors.nothing_to_pay)

    const open = await findOpenCharge(context, record.id)
    if (open?.status === 'processing' || open?.periodStart === due.periodStart) return open
    // A part of a month is priced by the day, so the charge of an earlier day is outdated.
    await cancelOpenCharge(context, record.id)
    const values = { ...due, membershipId: record.id, planName: record.planName }
    return getSingleRow(await context.database.insert(charges).values(values).returning())
  })
}

export async function payMembership(context: Context, viewer: Viewer): Promise<Payment> {
  const charge = await prepareCharge(context, viewer)
  const { defaultVatBasisPoints } = await getTower(context)
  return startCardPayment(context, viewer, {
    kind: 'membership_charge',
    id: charge.id,
    description: getChargeDescription(charge, defaultVatBasisPoints, viewer.locale),
    returnPath: '/membership'
  })
}

/** A card charge is personal, so only its member sees it. */
export async function listPaidCharges(
  { database }: Context,
  viewer: Viewer,
  query: PageQuery
): Promise<Page<MembershipCharge>> {
  const keyset = createKeyset(query, 'desc', [
    [charges.periodStart, dateSchema],
    [charges.id, idSchema]
  ])
  const rows = await database
    .select(getTableColumns(charges))
    .from(charges)
    .innerJoin(memberships, eq(memberships.id, charges.membershipId))
    .where(and(getOwnerFilter(viewer), eq(charges.status, 'paid'), keyset.filter))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.periodStart, row.id])
}
