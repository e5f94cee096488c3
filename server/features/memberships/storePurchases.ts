import { ApiError, commonErrors } from '@oriel/contract/errors'
import { type Membership, membershipErrors } from '@oriel/contract/memberships/schemas'
import { getLocalDate } from '@oriel/contract/time'
import { and, eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isConstraintViolation } from '../../db/errors'
import { getRowOrNotFound } from '../../db/queries'
import { memberships, STORE_PURCHASE_INDEX } from '../../db/schema/memberships'
import type { Viewer } from '../../lib/viewer'
import { getTower } from '../tower/tower'
import { getOwnerFilter } from './access'
import { assertMemberCanChange, schedulePlan } from './changes'
import { assertStatus, listRecords, lockRecord, type MembershipRecord } from './records'
import { getStatusText } from './texts'
import { finishWrite, notifyMember, startMembership, updateMembership } from './writes'

type Purchase = { receipt: string; purchaseId: string; planId: string; paidThrough: string }

/** Returns null unless the store confirms a running subscription. Call outside a transaction. */
export async function verifyPurchase(context: Context, receipt: string): Promise<Purchase | null> {
  const { storeReceiptVerifier, clock, logger } = context
  if (!storeReceiptVerifier) throw new ApiError(membershipErrors.billing_method_unavailable)
  const verified = await storeReceiptVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.warn({ err: error }, 'store receipt verification failed')
    throw new ApiError(commonErrors.unavailable)
  })
  if (!verified || verified.expiresAt <= clock.now()) return null
  const { timeZone } = await getTower(context)
  return { ...verified, receipt, paidThrough: getLocalDate(verified.expiresAt, timeZone) }
}

async function applyPurchase(
  context: Context,
  record: MembershipRecord,
  purchase: Purchase
): Promise<void> {
  const isCurrentPlan = purchase.planId === record.planId
  if (record.status === 'pending') {
    if (!isCurrentPlan) throw new ApiError(membershipErrors.store_receipt_rejected)
    await startMembership(context, record.id, record.today)
  } else if (!isCurrentPlan || record.scheduledChange?.type === 'plan') {
    assertMemberCanChange(record)
    await schedulePlan(context, record, purchase.planId)
  }
  await updateMembership(context, record.id, {
    storeReceipt: purchase.receipt,
    storePurchaseId: purchase.purchaseId,
    // The purchase of another plan pays for nothing until that plan starts.
    paidThrough: isCurrentPlan ? purchase.paidThrough : record.paidThrough
  })
}

export async function submitStoreReceipt(
  context: Context,
  viewer: Viewer,
  id: string,
  receipt: string
): Promise<Membership> {
  getRowOrNotFound(await listRecords(context, and(eq(memberships.id, id), getOwnerFilter(viewer))))
  const purchase = await verifyPurchase(context, receipt)
  if (!purchase) throw new ApiError(membershipErrors.store_receipt_rejected)
  try {
    return await runInTransaction(context, async (context) => {
      const before = await lockRecord(context, id)
      assertStatus(before, 'pending', 'active', 'paused')
      if (before.billing !== 'store') throw new ApiError(membershipErrors.membership_changed)
      await applyPurchase(context, before, purchase)
      const after = await finishWrite(context, before, viewer.userId)
      if (after.status !== before.status) await notifyMember(context, after, getStatusText(after))
      return after
    })
  } catch (error) {
    if (!isConstraintViolation(error, STORE_PURCHASE_INDEX)) throw error
    throw new ApiError(membershipErrors.store_receipt_in_use)
  }
}
