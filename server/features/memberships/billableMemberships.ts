import type { Context } from '../../context'

/** The days of one month for which a membership goes on its company's invoice. */
export type BillableMembership = {
  membershipId: string
  companyId: string
  description: string
  /** The price of a whole month, including VAT. */
  grossMonthlyCents: number
  startDate: string
  /** Inclusive. */
  endDate: string
}

/** `month` is `YYYY-MM`. */
export async function listBillableMemberships(
  _context: Context,
  _month: string
): Promise<BillableMembership[]> {
  return []
}
