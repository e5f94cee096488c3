import { ApiError, commonErrors } from '@oriel/contract/errors'
import type { DocumentKind } from '@oriel/contract/invoices/schemas'
import { and, eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { getSingleRow } from '../../db/queries'
import { invoiceDocuments } from '../../db/schema/invoices'
import { renderStatement } from '../../lib/pdf/renderStatement'
import type { Viewer } from '../../lib/viewer'
import { buildStatement } from './buildStatement'
import { getIssueDates } from './drafts'
import { getInvoice, type InvoiceRow } from './invoices'
import { getCurrentParties } from './parties'

type PdfFile = { contentType: string; fileName: string; content: Buffer }

function toPdfFile(name: string, content: Buffer): PdfFile {
  return { contentType: 'application/pdf', fileName: `${name}.pdf`, content }
}

/** Renders the PDF from the invoice's frozen data on first use, and returns the stored bytes. */
export async function getIssuedDocument(
  { database }: Context,
  invoice: InvoiceRow,
  kind: DocumentKind
): Promise<PdfFile> {
  const number = kind === 'invoice' ? invoice.number : invoice.creditNote?.number
  if (!number || !invoice.parties) throw new ApiError(commonErrors.not_found)
  const filter = and(eq(invoiceDocuments.invoiceId, invoice.id), eq(invoiceDocuments.kind, kind))
  if ((await database.$count(invoiceDocuments, filter)) === 0) {
    const content = await renderStatement(buildStatement(invoice, invoice.parties, kind))
    await database
      .insert(invoiceDocuments)
      .values({ invoiceId: invoice.id, kind, content })
      .onConflictDoNothing()
  }
  const { content } = getSingleRow(await database.select().from(invoiceDocuments).where(filter))
  return toPdfFile(number, content)
}

export async function getInvoicePdf(
  context: Context,
  viewer: Viewer,
  id: string,
  kind: DocumentKind
): Promise<PdfFile> {
  const invoice = await getInvoice(context, viewer, id)
  if (invoice.state !== 'draft' || kind !== 'invoice') {
    return getIssuedDocument(context, invoice, kind)
  }
  const parties = await getCurrentParties(context, viewer, invoice.companyId)
  const preview = { ...invoice, ...(await getIssueDates(context)) }
  return toPdfFile('draft', await renderStatement(buildStatement(preview, parties, kind)))
}
