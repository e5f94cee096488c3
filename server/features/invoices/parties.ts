import { ApiError } from '@oriel/contract/errors'
import type { Locale } from '@oriel/contract/fields'
import { formatIban } from '@oriel/contract/invoices/rules'
import { invoiceErrors } from '@oriel/contract/invoices/schemas'
import { eq, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound, isAnyId } from '../../db/queries'
import type { InvoiceParties } from '../../db/schema/invoices'
import { companies } from '../../db/schema/people'
import type { Statement } from '../../lib/pdf/renderStatement'
import type { Viewer } from '../../lib/viewer'
import { getTower, type TowerRow } from '../tower/tower'
import { DOCUMENT_TEXTS } from './texts'

type Issuer = InvoiceParties['issuer']

export function getIssuer(tower: TowerRow): Issuer {
  const { name, legalName, legalAddress: address, vatId, bankName, iban, bic } = tower
  return { name, legalName, address, vatId, bankName, iban, bic }
}

/** A subquery over the outer company: the language of its first admin, or else of its first user. */
const companyLocale = sql<Locale | null>`(
  select locale from users where users.company_id = companies.id
  order by role = 'admin' desc, deactivated_at desc nulls first, users.created_at, users.id
  limit 1
)`

/** Returns the language of each company's invoices. It is null for a company without users. */
export async function getCompanyLocales(
  { database }: Context,
  companyIds: string[]
): Promise<Map<string, Locale | null>> {
  const rows = await database
    .select({ id: companies.id, locale: companyLocale })
    .from(companies)
    .where(isAnyId(companies.id, companyIds))
  return new Map(rows.map(({ id, locale }) => [id, locale]))
}

/** A company without users gets the viewer's language. */
export async function getCurrentParties(
  context: Context,
  viewer: Viewer,
  companyId: string
): Promise<InvoiceParties> {
  const { legalName, billingAddress: address, vatId } = companies
  const rows = await context.database
    .select({ legalName, address, vatId, locale: companyLocale })
    .from(companies)
    .where(eq(companies.id, companyId))
  const { locale, ...recipient } = getRowOrNotFound(rows)
  return { locale: locale ?? viewer.locale, issuer: getIssuer(await getTower(context)), recipient }
}

export function assertCompleteParties(
  { issuer, recipient }: InvoiceParties,
  { companyId, companyName }: { companyId: string; companyName: string }
): void {
  if (!issuer.legalName || !issuer.address || !issuer.vatId || !issuer.iban) {
    throw new ApiError(invoiceErrors.tower_billing_details_missing)
  }
  if (!recipient.legalName || !recipient.address) {
    throw new ApiError(invoiceErrors.company_billing_details_missing, {
      details: { companyId, companyName }
    })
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
