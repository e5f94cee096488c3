import type { MembershipCharge, MembershipChargeStatus } from '@oriel/contract/memberships/schemas'
import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { membershipCharges } from '../../db/schema/memberships'
import type { Payable, PayablePayment } from '../payments/payable'
import { lockRecord, type MembershipRecord } from './records'
import { getStatusText } from './texts'
import {
  findOpenCharge,
  finishWrite,
  notifyMember,
  startMembership,
  updateMembership
} from './writes'

const CHARGE_STATUS_BY_PAYMENT_STATUS: Record<PayablePayment['status'], MembershipChargeStatus> = {
  pending: 'processing',
  authorized: 'processing',
  captured: 'paid',
  declined: 'unpaid',
  cancelled: 'unpaid'
}

/** Locks the charge's membership. Returns undefined if the charge is paid or cancelled. */
async function lockOpenCharge(
  context: Context,
  chargeId: string
): Promise<{ record: MembershipRecord; charge: MembershipCharge } | undefined> {
  const { membershipId } = getRowOrNotFound(
    await context.database
      .select({ membershipId: membershipCharges.membershipId })
      .from(membershipCharges)
      .where(eq(membershipCharges.id, chargeId))
  )
  const record = await lockRecord(context, membershipId)
  const charge = await findOpenCharge(context, membershipId)
  return charge?.id === chargeId ? { record, charge } : undefined
}

export const membershipChargePayable: Payable = {
  async lockBalanceCents(context, id) {
    return (await lockOpenCharge(context, id))?.charge.amountCents ?? 0
  },

  async applyPayment(context, id, payment) {
    const open = await lockOpenCharge(context, id)
    if (!open) return
    const { record, charge } = open
    const status = CHARGE_STATUS_BY_PAYMENT_STATUS[payment.status]
    const isPaid = status === 'paid'
    await context.database
      .update(membershipCharges)
      .set({ status, paymentId: isPaid ? payment.id : null })
      .where(eq(membershipCharges.id, id))
    if (isPaid) {
      await updateMembership(context, record.id, { paidThrough: charge.periodEnd })
      if (record.status === 'pending') await startMembership(context, record.id, charge.periodStart)
    }
    const after = await finishWrite(context, record, null)
    if (isPaid) await notifyMember(context, after, getStatusText(after))
  }
}
