import { CHARGE_KINDS } from '@oriel/contract/invoices/charges'
import {
  addMonths,
  type DateRange,
  getMonth,
  getMonthRange,
  getNetCents,
  prorateCents
} from '@oriel/contract/invoices/rules'
import type { InvoiceLine } from '@oriel/contract/invoices/schemas'
import {
  and,
  eq,
  gte,
  isNull,
  lte,
  ne,
  notExists,
  or,
  type SQL,
  sql,
  type SQLWrapper
} from 'drizzle-orm'

import type { Context } from '../../context'
import { isAnyId } from '../../db/queries'
import { billedItems, charges, invoices } from '../../db/schema/invoices'
import { memberships } from '../../db/schema/memberships'
import {
  type BillableMembership,
  listBillableMemberships
} from '../memberships/billableMemberships'
import { getInvoiceLineDescription } from '../memberships/texts'
import { getTower } from '../tower/tower'
import { getCompanyLocales } from './parties'

export type BillableItem = {
  companyId: string
  sourceId: string
  month: string
  isMonthlyCharge: boolean
  line: InvoiceLine
}

/** A month for some companies or, without `companyIds`, for all. */
export type BillingScope = { month: string; companyIds?: string[] }

type ChargeRow = typeof charges.$inferSelect

/** A run also bills memberships of this many earlier months, if no invoice has billed them yet. */
const MEMBERSHIP_LOOKBACK_MONTHS = 6

export const chargeKindOrder = sql`array_position(${sql.param(CHARGE_KINDS)}::text[], ${charges.kind})`

/** Matches the charges or memberships that have no billed item for which `condition` holds. */
function getUnbilledFilter(sourceId: SQLWrapper, condition: SQL): SQL {
  return sql`not exists (
    select from ${billedItems} where ${and(eq(billedItems.sourceId, sourceId), condition)}
  )`
}

function toChargeItem(charge: ChargeRow, month: DateRange): BillableItem {
  const { companyId, description, netCents, vatBasisPoints, startDate, endDate } = charge
  const isMonthlyCharge = charge.kind !== 'one_off'
  const range = isMonthlyCharge
    ? {
        startDate: startDate > month.startDate ? startDate : month.startDate,
        endDate: endDate !== null && endDate < month.endDate ? endDate : month.endDate
      }
    : { startDate, endDate: startDate }
  return {
    companyId,
    sourceId: charge.id,
    month: getMonth(range.startDate),
    isMonthlyCharge,
    line: {
      ...range,
      description,
      netCents: isMonthlyCharge ? prorateCents(netCents, range, month) : netCents,
      vatBasisPoints,
      grossCents: null
    }
  }
}

async function listChargeItems(
  { database }: Context,
  { month, companyIds }: BillingScope
): Promise<BillableItem[]> {
  const range = getMonthRange(month)
  const isOneOff = eq(charges.kind, 'one_off')
  const coveringInvoice = database
    .select({ id: invoices.id })
    .from(invoices)
    .where(
      and(
        eq(invoices.companyId, charges.companyId),
        eq(invoices.periodStart, range.startDate),
        eq(invoices.isExternal, true),
        eq(invoices.coversMonthlyCharges, true),
        ne(invoices.state, 'credited')
      )
    )
  const hasNotEnded = or(isNull(charges.endDate), gte(charges.endDate, range.startDate))
  const rows = await database
    .select()
    .from(charges)
    .where(
      and(
        companyIds && isAnyId(charges.companyId, companyIds),
        lte(charges.startDate, range.endDate),
        getUnbilledFilter(charges.id, eq(billedItems.month, month)),
        getUnbilledFilter(charges.id, isOneOff),
        or(isOneOff, and(hasNotEnded, notExists(coveringInvoice)))
      )
    )
    .orderBy(chargeKindOrder, charges.startDate, charges.description)
  return rows.map((charge) => toChargeItem(charge, range))
}

function listUnbilledMemberships(
  context: Context,
  month: string,
  companyIds?: string[]
): Promise<BillableMembership[]> {
  const filter = and(
    getUnbilledFilter(memberships.id, eq(billedItems.month, month)),
    companyIds && isAnyId(memberships.companyId, companyIds)
  )
  return listBillableMemberships(context, month, filter)
}

async function listMembershipItems(context: Context, scope: BillingScope): Promise<BillableItem[]> {
  const { defaultVatBasisPoints: vatBasisPoints } = await getTower(context)
  const unbilled: BillableMembership[] = []
  for (let offset = -MEMBERSHIP_LOOKBACK_MONTHS; offset <= 0; offset++) {
    const month = addMonths(scope.month, offset)
    unbilled.push(...(await listUnbilledMemberships(context, month, scope.companyIds)))
  }
  const companyIds = [...new Set(unbilled.map(({ companyId }) => companyId))]
  const locales = await getCompanyLocales(context, companyIds)
  const grossSumsByCompany = new Map<string, number>()

  return unbilled.map((membership) => {
    const { membershipId: sourceId, companyId, startDate, endDate } = membership
    const month = getMonth(startDate)
    const description = getInvoiceLineDescription(membership, locales.get(companyId) ?? 'en')
    const grossCents = prorateCents(membership.grossMonthlyCents, membership, getMonthRange(month))
    // VAT is taken out of the running sum, so that rounding does not accumulate over many lines.
    const previousSum = grossSumsByCompany.get(companyId) ?? 0
    const sum = previousSum + grossCents
    grossSumsByCompany.set(companyId, sum)
    const netCents = getNetCents(sum, vatBasisPoints) - getNetCents(previousSum, vatBasisPoints)
    const line = { description, startDate, endDate, netCents, vatBasisPoints, grossCents }
    return { companyId, sourceId, month, isMonthlyCharge: false, line }
  })
}

/** Returns what a run of `scope` bills and no invoice or draft holds yet, in line order. */
export async function listBillableItems(
  context: Context,
  scope: BillingScope
): Promise<BillableItem[]> {
  const chargeItems = await listChargeItems(context, scope)
  const membershipItems = await listMembershipItems(context, scope)
  return [...chargeItems, ...membershipItems].filter(({ line }) => line.netCents > 0)
}
