import { getMembershipState, getPaymentDue, getTerm } from '@oriel/contract/memberships/rules'
import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import { addDays } from '@oriel/contract/time'
import { and, isNotNull, isNull, lte, type SQL } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { memberships } from '../../db/schema/memberships'
import type { Job } from '../../lib/jobQueue'
import { getTowerDate } from '../tower/tower'
import { getRecord, lockRecord, type MembershipRecord } from './records'
import { verifyPurchase } from './storePurchases'
import { getPaymentDueText, getStatusText } from './texts'
import { closeMembership, finishWrite, notifyMember, updateMembership } from './writes'

/** Runs `operation` for each membership. A failure is logged, and the next run repeats it. */
async function processMemberships(
  context: Context,
  filter: SQL | undefined,
  operation: (context: Context, id: string) => Promise<void>
): Promise<void> {
  const rows = await context.database.select({ id: memberships.id }).from(memberships).where(filter)
  for (const { id } of rows) {
    await operation(context, id).catch((error: unknown) =>
      context.logger.error({ err: error, membershipId: id }, 'membership job step failed')
    )
  }
}

/** Returns the member's notification about the changes since `previousDate`. */
function getReviewText(
  record: MembershipRecord,
  previousDate: string
): LocalizedNotificationText | undefined {
  const paymentDue = getPaymentDue(record, record.today)
  if (record.status === 'active' && paymentDue) return getPaymentDueText(record, paymentDue)
  const hasChanged =
    getMembershipState(record, previousDate).status !== record.status ||
    getTerm(record, previousDate) !== getTerm(record, record.today)
  return hasChanged ? getStatusText(record) : undefined
}

function reviewMembership(context: Context, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const record = await lockRecord(context, id)
    if (!record.reviewDate || record.reviewDate > record.today) return
    const text = getReviewText(record, addDays(record.reviewDate, -1))
    if (text) await notifyMember(context, record, text)
    if (record.status === 'ended') await closeMembership(context, record)
    await updateMembership(context, id, { reviewDate: null })
    await finishWrite(context, record, null)
  })
}

/** Announces the changes that a new day brings. Reads derive the same state without this job. */
export const reviewMembershipsJob: Job = {
  name: 'review-memberships',
  cron: '*/15 * * * *',
  async run(context) {
    const isDue = lte(memberships.reviewDate, await getTowerDate(context))
    await processMemberships(context, isDue, reviewMembership)
  }
}

async function renewStoreMembership(context: Context, id: string): Promise<void> {
  const { storeReceipt } = await getRecord(context, id)
  const purchase = storeReceipt ? await verifyPurchase(context, storeReceipt) : null
  if (!purchase) return
  await runInTransaction(context, async (context) => {
    const before = await lockRecord(context, id)
    const isRenewal =
      before.storeReceipt === purchase.receipt &&
      before.planId === purchase.planId &&
      before.paidThrough !== purchase.paidThrough
    if (!isRenewal) return
    await updateMembership(context, id, { paidThrough: purchase.paidThrough })
    await finishWrite(context, before, null)
  })
}

/** A store renews a subscription without the app, so the stored receipt is verified again. */
export const renewStoreMembershipsJob: Job = {
  name: 'renew-store-memberships',
  cron: '20 */6 * * *',
  async run(context) {
    if (!context.storeReceiptVerifier) return
    const isExpiring = and(
      isNotNull(memberships.storePurchaseId),
      isNull(memberships.closedAt),
      lte(memberships.paidThrough, await getTowerDate(context))
    )
    await processMemberships(context, isExpiring, renewStoreMembership)
  }
}
