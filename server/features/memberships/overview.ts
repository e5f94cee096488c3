import { getLapseDate, getLastActiveDate, getPaymentDue } from '@oriel/contract/memberships/rules'
import {
  type BillingMethod,
  GYM_PASS_PREFIX,
  type MembershipCharge,
  type MembershipOverview,
  type OwnMembership
} from '@oriel/contract/memberships/schemas'
import { desc } from 'drizzle-orm'

import type { Context } from '../../context'
import { membershipCharges, memberships } from '../../db/schema/memberships'
import type { Viewer } from '../../lib/viewer'
import { getOwnerFilter } from './access'
import { listRecords, type MembershipRecord } from './records'
import { getOpenChargeFilter } from './writes'

export function listBillingMethods(context: Context): BillingMethod[] {
  const methods: BillingMethod[] = ['invoice']
  if (context.paymentProvider) methods.push('card')
  if (context.storeReceiptVerifier) methods.push('store')
  return methods
}

export async function findOpenCharge(
  { database }: Context,
  membershipId: string
): Promise<MembershipCharge | undefined> {
  const [charge] = await database
    .select()
    .from(membershipCharges)
    .where(getOpenChargeFilter(membershipId))
  return charge
}

async function toOwnMembership(context: Context, record: MembershipRecord): Promise<OwnMembership> {
  const { id, status, passToken, today } = record
  const pass = { code: GYM_PASS_PREFIX + passToken, validThrough: getLastActiveDate(record, today) }
  return {
    ...record,
    pass: status === 'active' ? pass : null,
    paymentDue: getPaymentDue(record, today),
    lapseDate: getLapseDate(record),
    openCharge: (await findOpenCharge(context, id)) ?? null
  }
}

export async function getMembershipOverview(
  context: Context,
  viewer: Viewer
): Promise<MembershipOverview> {
  // Descending order puts null first, which is the open membership.
  const ordering = { orderBy: [desc(memberships.closedAt)], limit: 1 }
  const [record] = await listRecords(context, getOwnerFilter(viewer), ordering)
  return {
    membership: record ? await toOwnMembership(context, record) : null,
    billingMethods: listBillingMethods(context)
  }
}
