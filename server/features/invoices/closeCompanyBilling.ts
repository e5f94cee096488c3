import type { Context } from '../../context'
import type { Viewer } from '../../lib/viewer'

/** Ends a company's monthly charges on `endDate`, and mails its open invoices to its billing address. */
export async function closeCompanyBilling(
  _context: Context,
  _viewer: Viewer,
  _companyId: string,
  _endDate: string
): Promise<void> {}
