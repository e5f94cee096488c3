import { getLapseDate, getLastActiveDate, getPaymentDue } from '@oriel/contract/memberships/rules'
import {
  type BillingMethod,
  GYM_PASS_PREFIX,
  type MembershipOverview,
  type OwnMembership
} from '@oriel/contract/memberships/schemas'
import { desc } from 'drizzle-orm'

import type { Context } from '../../context'
import { memberships } from '../../db/schema/memberships'
import type { Viewer } from '../../lib/viewer'
import { listPayments } from '../payments/payments'
import { getOwnerFilter } from './access'
import { listRecords, type MembershipRecord } from './records'
import { findOpenCharge } from './writes'

export function listBillingMethods(context: Context): BillingMethod[] {
  const methods: BillingMethod[] = ['invoice']
  if (context.paymentProvider) methods.push('card')
  if (context.storeReceiptVerifier) methods.push('store')
  return methods
}

async function toOwnMembership(
  context: Context,
  viewer: Viewer,
  record: MembershipRecord
): Promise<OwnMembership> {
  const { id, status, passToken, today } = record
  const pass = { code: GYM_PASS_PREFIX + passToken, validThrough: getLastActiveDate(record, today) }
  const charge = await findOpenCharge(context, id)
  const attempts = charge && (await listPayments(context, viewer, 'membership_charge', [charge.id]))
  return {
    ...record,
    pass: status === 'active' ? pass : null,
    paymentDue: getPaymentDue(record, today),
    lapseDate: getLapseDate(record),
    latestPayment: attempts?.[0] ?? null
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
    membership: record ? await toOwnMembership(context, viewer, record) : null,
    billingMethods: listBillingMethods(context)
  }
}
