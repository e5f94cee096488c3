import { membershipSchema } from '@oriel/contract/memberships/schemas'
import { and, asc, eq, inArray, isNull } from 'drizzle-orm'

import type { UserDataHooks } from '../../context'
import { isAnyId } from '../../db/queries'
import { auditEntries } from '../../db/schema/audit'
import { memberships } from '../../db/schema/memberships'
import { notifications } from '../../db/schema/notifications'
import { getOwnerFilter } from './access'
import { findReceipts } from './receipts'
import { listRecords, lockRecord } from './records'
import { closeMembership, finishWrite, getApprovalCollapseKey } from './writes'

export const membershipUserData: UserDataHooks = {
  name: 'memberships',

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
      await closeMembership(context, record, 'left')
      await finishWrite(context, record, actor.userId)
    }
  },

  async exportData(context, viewer) {
    const ordering = { orderBy: [asc(memberships.requestedAt)] }
    const records = await listRecords(context, getOwnerFilter(viewer), ordering)
    const receipts = await findReceipts(context, viewer)
    return records.map((record) => ({
      ...membershipSchema.parse(record),
      terms: record.terms,
      receipts: receipts.filter(({ membershipId }) => membershipId === record.id)
    }))
  },

  /** Dates and amounts stay as accounting records. Free text and the member's name are removed. */
  async eraseData({ database }, userId) {
    const rows = await database
      .update(memberships)
      .set({ declineNote: '', storeReceipt: null, storePurchaseId: null })
      .where(eq(memberships.userId, userId))
      .returning({ id: memberships.id })
    const ids = rows.map(({ id }) => id)
    await database
      .delete(notifications)
      .where(inArray(notifications.collapseKey, ids.map(getApprovalCollapseKey)))
    await database
      .update(auditEntries)
      .set({ label: '' })
      .where(and(eq(auditEntries.entity, 'membership'), inArray(auditEntries.entityId, ids)))
  }
}
