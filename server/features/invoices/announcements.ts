import { and, eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { users } from '../../db/schema/people'
import { publishEvent } from '../../lib/realtime/publish'
import { notifyUsers } from '../notifications/notifyUsers'
import { listActiveUserIds } from '../people/people'
import { getBalanceCents, type InvoiceRow } from './invoices'
import { getInvoiceNotificationText, type InvoiceNotificationReason } from './texts'

export function publishInvoiceUpdated({ database }: Context, invoice: InvoiceRow): Promise<void> {
  return publishEvent(database, [`company-admins:${invoice.companyId}`, 'desk:management'], {
    type: 'invoice.updated',
    invoiceId: invoice.id
  })
}

/** Notifies the company's admins, replacing their earlier notification about `invoice`. */
export async function notifyAdmins(
  context: Context,
  invoice: InvoiceRow,
  reason: InvoiceNotificationReason
): Promise<void> {
  const isAdmin = and(eq(users.companyId, invoice.companyId), eq(users.role, 'admin'))
  await notifyUsers(context, [
    {
      userIds: await listActiveUserIds(context, isAdmin),
      kind: 'invoices',
      text: getInvoiceNotificationText(reason, {
        ...invoice,
        balanceCents: getBalanceCents(invoice)
      }),
      path: `/invoices/${invoice.id}`,
      collapseKey: `invoice:${invoice.id}`
    }
  ])
}
