import type { Payment } from '@oriel/contract/payments/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getSingleRow } from '../../db/queries'
import { payments } from '../../db/schema/payments'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { notifyUsers } from '../notifications/notifyUsers'
import { listDeskRecipientIds } from '../people/people'
import { getPayment, updatePayment } from './payments'
import { getRefundDueText } from './texts'

/** Notifies management of an overpayment. Does nothing unless `cents` is positive. */
export async function notifyRefundDue(
  context: Context,
  description: string,
  cents: number
): Promise<void> {
  if (cents <= 0) return
  await notifyUsers(context, [
    {
      userIds: await listDeskRecipientIds(context, 'management'),
      kind: 'invoices',
      text: getRefundDueText(description, cents),
      path: '/billing/refunds'
    }
  ])
}

/** Only records the refund. Management pays it at the bank or in the provider's dashboard. */
export function recordRefund(context: Context, viewer: Viewer, id: string): Promise<Payment> {
  return runInTransaction(context, async (context) => {
    const { description } = await getPayment(context, viewer, id)
    const before = getSingleRow(
      await context.database.select().from(payments).where(eq(payments.id, id)).for('update')
    )
    if (before.refundedCents < before.excessCents) {
      const changes = { refundedCents: before.excessCents }
      await updatePayment(context, id, changes)
      await recordAuditEntry(context, {
        actorId: viewer.userId,
        entity: 'payment',
        entityId: id,
        action: 'updated',
        label: description,
        changes: getAuditChanges(before, changes)
      })
    }
    return getPayment(context, viewer, id)
  })
}
