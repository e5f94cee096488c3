import { ApiError } from '@oriel/contract/errors'
import type { Locale } from '@oriel/contract/fields'
import { formatIban } from '@oriel/contract/invoices/rules'
import { invoiceErrors } from '@oriel/contract/invoices/schemas'
import { and, eq, isNull } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import type { InvoiceParties } from '../../db/schema/invoices'
import { companies, users } from '../../db/schema/people'
import type { Statement } from '../../lib/pdf/renderStatement'
import type { Viewer } from '../../lib/viewer'
import { getTower, type TowerRow } from '../tower/tower'
import { DOCUMENT_TEXTS } from './texts'

type Issuer = InvoiceParties['issuer']

export function getIssuer(tower: TowerRow): Issuer {
  const { name, legalName, legalAddress: address, vatId, bankName, iban, bic } = tower
  return { name, legalName, address, vatId, bankName, iban, bic }
}

/** The language is that of the company's first admin or, without one, the viewer's. */
export async function getCurrentParties(
  context: Context,
  viewer: Viewer,
  companyId: string
): Promise<InvoiceParties> {
  const { legalName, billingAddress: address, vatId } = companies
  const rows = await context.database
    .select({ legalName, address, vatId, locale: users.locale })
    .from(companies)
    .leftJoin(
      users,
      and(eq(users.companyId, companies.id), eq(users.role, 'admin'), isNull(users.deactivatedAt))
    )
    .where(eq(companies.id, companyId))
    .orderBy(users.createdAt, users.id)
    .limit(1)
  const { locale, ...recipient } = getRowOrNotFound(rows)
  return { locale: locale ?? viewer.locale, issuer: getIssuer(await getTower(context)), recipient }
}

export function assertCompleteParties(
  { issuer, recipient }: InvoiceParties,
  companyName: string
): void {
  if (!issuer.legalName || !issuer.address || !issuer.vatId || !issuer.iban) {
    throw new ApiError(invoiceErrors.tower_billing_details_missing)
  }
  if (!recipient.legalName || !recipient.address) {
    throw new ApiError(invoiceErrors.company_billing_details_missing, { details: { companyName } })
  }
}

export function joinLines(...lines: string[]): string {
  return lines.filter(Boolean).join('\n')
}

export function buildLetterhead(
  issuer: Issuer,
  locale: Locale
): Pick<Statement, 'locale' | 'brand' | 'senderLine' | 'footerColumns'> {
  const { name, legalName, vatId, bankName, iban, bic } = issuer
  const addressLine = issuer.address.replace(/\s*\n\s*/g, ', ')
  return {
    locale,
    brand: name || legalName,
    senderLine: joinLines(legalName, addressLine),
    footerColumns: [
      joinLines(legalName, addressLine, vatId && `${DOCUMENT_TEXTS[locale].vatId} ${vatId}`),
      joinLines(bankName, iban && `IBAN ${formatIban(iban)}`, bic && `BIC ${bic}`)
    ]
  }
}
