import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'

import { assertNoFieldErrors } from '@oriel/contract/errors'
import {
  calculateTotals,
  getLatestBillableMonth,
  getMonth,
  getMonthRange
} from '@oriel/contract/invoices/rules'
import { addDays, getLocalDate } from '@oriel/contract/time'
import { and, eq, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { isAnyId } from '../../db/queries'
import { billedItems, invoices } from '../../db/schema/invoices'
import type { Viewer } from '../../lib/viewer'
import { getTower, getTowerDate } from '../tower/tower'
import { type BillableItem, type BillingScope, listBillableItems } from './billableItems'
import { runBillingTransaction } from './billingTransaction'
import { isDraftInvoice, listDrafts } from './invoices'

/** The dates of an invoice that is issued now. */
export async function getIssueDates(
  context: Context
): Promise<{ issueDate: string; dueDate: string }> {
  const { timeZone, paymentTermDays } = await getTower(context)
  const issueDate = getLocalDate(context.clock.now(), timeZone)
  return { issueDate, dueDate: addDays(issueDate, paymentTermDays) }
}

/** Also releases the drafts' billed items. Returns the deleted ids by company id. */
async function deleteDrafts(
  { database }: Context,
  { month, companyIds }: BillingScope
): Promise<Map<string, string>> {
  const rows = await database
    .delete(invoices)
    .where(
      and(
        isDraftInvoice,
        eq(invoices.periodStart, getMonthRange(month).startDate),
        companyIds && isAnyId(invoices.companyId, companyIds)
      )
    )
    .returning({ id: invoices.id, companyId: invoices.companyId })
  return new Map(rows.map((row) => [row.companyId, row.id]))
}

function groupByCompany(items: BillableItem[]): [companyId: string, items: BillableItem[]][] {
  const groups = new Map<string, BillableItem[]>()
  for (const item of items) {
    const group = groups.get(item.companyId) ?? []
    group.push(item)
    groups.set(item.companyId, group)
  }
  return [...groups]
}

/** Replaces the drafts of `scope`, keeping their ids. Returns the number of drafts. */
async function rebuildDrafts(
  context: Context,
  viewer: Viewer,
  scope: BillingScope
): Promise<number> {
  const previousIds = await deleteDrafts(context, scope)
  const drafts = groupByCompany(await listBillableItems(context, scope)).map(
    ([companyId, items]) => ({
      id: previousIds.get(companyId) ?? randomUUID(),
      companyId,
      items
    })
  )
  if (drafts.length === 0) return 0

  const { startDate: periodStart, endDate: periodEnd } = getMonthRange(scope.month)
  const dates = { periodStart, periodEnd, ...(await getIssueDates(context)) }
  await context.database.insert(invoices).values(
    drafts.map(({ id, companyId, items }) => {
      const lines = items.map(({ line }) => line)
      return {
        ...dates,
        id,
        companyId,
        lines,
        amountCents: calculateTotals(lines).amountCents,
        coversMonthlyCharges: items.some(({ isMonthlyCharge }) => isMonthlyCharge),
        createdBy: viewer.userId
      }
    })
  )

  // One JSON parameter, because a large tower's items exceed the limit on bound parameters.
  const itemRows = drafts.flatMap(({ id, items }) =>
    items.map(({ sourceId, month }) => ({ source_id: sourceId, month, invoice_id: id }))
  )
  await context.database.execute(sql`
    insert into ${billedItems}
    select * from jsonb_populate_recordset(null::${billedItems}, ${JSON.stringify(itemRows)})`)
  return drafts.length
}

/** Rebuilds the drafts that match `filter`, in a billing transaction. Returns true if any changed. */
export async function refreshDrafts(
  context: Context,
  viewer: Viewer,
  filter: SQL
): Promise<boolean> {
  const before = await listDrafts(context, viewer, filter)
  for (const periodStart of new Set(before.map((draft) => draft.periodStart))) {
    const companyIds = before
      .filter((draft) => draft.periodStart === periodStart)
      .map(({ companyId }) => companyId)
    await rebuildDrafts(context, viewer, { month: getMonth(periodStart), companyIds })
  }
  const after = await listDrafts(context, viewer, filter)
  return before.some(({ lines }, index) => !isDeepStrictEqual(lines, after[index]?.lines))
}

export function runBilling(
  context: Context,
  viewer: Viewer,
  month: string
): Promise<{ draftCount: number }> {
  return runBillingTransaction(context, async (context) => {
    const latestMonth = getLatestBillableMonth(await getTowerDate(context))
    assertNoFieldErrors(month > latestMonth ? { month: 'month_too_far_ahead' } : {})
    return { draftCount: await rebuildDrafts(context, viewer, { month }) }
  })
}

export async function discardDrafts(
  context: Context,
  { month, companyId }: { month: string; companyId?: string }
): Promise<void> {
  const scope = { month, companyIds: companyId ? [companyId] : undefined }
  await runBillingTransaction(context, (context) => deleteDrafts(context, scope))
}
