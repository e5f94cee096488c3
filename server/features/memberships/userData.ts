import { membershipSchema } from '@oriel/contract/memberships/schemas'
import { and, asc, eq, inArray, isNull } from 'drizzle-orm'

import type { UserDataHooks } from '../../context'
import { isAnyId } from '../../db/queries'
import { membershipCharges, memberships } from '../../db/schema/memberships'
import { notifications } from '../../db/schema/notifications'
import { deleteNotifications } from '../notifications/notifications'
import { expireLiveAttempts } from '../payments/reconciliation'
import { getOwnerFilter } from './access'
import { listRecords, lockRecord } from './records'
import {
  APPROVALS_APP_PATH,
  closeMembership,
  findOpenCharge,
  finishWrite,
  getApprovalCollapseKey
} from './writes'

export const membershipUserData: UserDataHooks = {
  name: 'memberships',

  async applyRoleChange(context, { userId, role }) {
    if (role === 'admin') return
    const isApprovalRequest = eq(notifications.path, APPROVALS_APP_PATH)
    await deleteNotifications(context, and(eq(notifications.userId, userId), isApprovalRequest))
  },

  async countHoldings(context, userId) {
    const records = await listRecords(context, eq(memberships.userId, userId))
    return records.filter(({ status }) => status !== 'ended').length
  },

  /** A membership is personal, so it ends today even if the leaver has a successor. */
  async releaseHoldings(context, { actor, userIds }) {
    const openRows = await context.database
      .select({ id: memberships.id })
      .from(memberships)
      .where(and(isAnyId(memberships.userId, userIds), isNull(memberships.closedAt)))
      .orderBy(memberships.id)
    for (const { id } of openRows) {
      const record = await lockRecord(context, id)
      const charge = await findOpenCharge(context, id)
      if (charge) await expireLiveAttempts(context, { kind: 'membership_charge', id: charge.id })
      await closeMembership(context, record, 'left')
      await finishWrite(context, record, actor.userId)
    }
  },

  async exportData(context, viewer) {
    const ordering = { orderBy: [asc(memberships.requestedAt)] }
    const records = await listRecords(context, getOwnerFilter(viewer), ordering)
    const ids = records.map(({ id }) => id)
    const charges = await context.database
      .select()
      .from(membershipCharges)
      .where(inArray(membershipCharges.membershipId, ids))
    return records.map((record) => ({
      ...membershipSchema.parse(record),
      terms: record.terms,
      charges: charges.filter(({ membershipId }) => membershipId === record.id)
    }))
  },

  /** Dates and amounts stay as accounting records. Free text and the member's name are removed. */
  async eraseData(context, userId) {
    const rows = await context.database
      .update(memberships)
      .set({ declineNote: '', storeReceipt: null, storePurchaseId: null })
      .where(eq(memberships.userId, userId))
      .returning({ id: memberships.id })
    const collapseKeys = rows.map(({ id }) => getApprovalCollapseKey(id))
    await deleteNotifications(context, inArray(notifications.collapseKey, collapseKeys))
  }
}
