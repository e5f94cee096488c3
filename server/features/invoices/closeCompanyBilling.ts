import { chargeInputSchema } from '@oriel/contract/invoices/charges'
import { and, eq, gt, isNull, ne, or } from 'drizzle-orm'

import type { Context } from '../../context'
import { charges } from '../../db/schema/invoices'
import type { Viewer } from '../../lib/viewer'
import { runBillingTransaction } from './billingTransaction'
import { deleteCharge, selectCharges, updateCharge } from './charges'
import { selectInvoices } from './invoices'
import { mailInvoiceJob } from './mailInvoice'

/** Ends a company's monthly charges on `endDate`, and mails its open invoices to its billing address. */
export function closeCompanyBilling(
  context: Context,
  viewer: Viewer,
  companyId: string,
  endDate: string
): Promise<void> {
  return runBillingTransaction(context, async (context) => {
    const runsPastEndDate = and(
      eq(charges.companyId, companyId),
      ne(charges.kind, 'one_off'),
      or(isNull(charges.endDate), gt(charges.endDate, endDate))
    )
    for (const charge of await selectCharges(context, runsPastEndDate)) {
      if (charge.startDate > endDate) {
        await deleteCharge(context, viewer, charge.id)
      } else {
        const input = chargeInputSchema.parse({ ...charge, endDate })
        await updateCharge(context, viewer, charge.id, input)
      }
    }

    const openInvoices = await selectInvoices(context, viewer, { companyId, view: 'open' })
    const mails = openInvoices.map(({ id }) => ({ invoiceId: id, reason: 'still_open' as const }))
    await context.jobs.enqueue(context.database, mailInvoiceJob, mails)
  })
}
