import { eq } from 'drizzle-orm'

import { getSingleRow } from '../../db/queries'
import { invoices } from '../../db/schema/invoices'
import { companies } from '../../db/schema/people'
import type { Job } from '../../lib/jobQueue'
import { getIssuedDocument } from './documents'
import { getBalanceCents } from './invoices'
import { DOCUMENT_TEXTS, getInvoiceNotificationText } from './texts'

type InvoiceMail = { invoiceId: string; reason: 'issued' | 'overdue' | 'credited' | 'still_open' }

/** Sends the invoice or its credit note to the company's billing e-mail, if it has one. */
export const mailInvoiceJob: Job<InvoiceMail> = {
  name: 'mail-invoice',
  async run(context, { invoiceId, reason }) {
    const rows = await context.database
      .select({ invoice: invoices, to: companies.billingEmail })
      .from(invoices)
      .innerJoin(companies, eq(companies.id, invoices.companyId))
      .where(eq(invoices.id, invoiceId))
    const { invoice, to } = getSingleRow(rows)
    if (!to || !invoice.parties) return

    const balanceCents = reason === 'issued' ? invoice.amountCents : getBalanceCents(invoice)
    if (balanceCents === 0 && reason !== 'credited') return
    const { locale, issuer } = invoice.parties
    const { title, body } = getInvoiceNotificationText(reason, { ...invoice, balanceCents })[locale]
    const kind = reason === 'credited' ? 'credit_note' : 'invoice'
    const { fileName, ...file } = await getIssuedDocument(context, invoice, kind)
    await context.mailer.send({
      to,
      subject: title,
      text: [body, DOCUMENT_TEXTS[locale].attachmentHint, issuer.legalName].join('\n\n'),
      attachments: [{ ...file, filename: fileName }]
    })
  }
}
