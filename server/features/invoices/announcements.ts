import type { Context } from '../../context'
import { publishEvent } from '../../lib/realtime/publish'
import { notifyUsers } from '../notifications/notifyUsers'
import { listCompanyAdminIds } from '../people/people'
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
  await notifyUsers(context, [
    {
      userIds: await listCompanyAdminIds(context, invoice.companyId),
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
