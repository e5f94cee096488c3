import { getIncludedVatCents } from '@oriel/contract/memberships/rules'
import type { MembershipReceipt } from '@oriel/contract/memberships/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { and, eq, inArray, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getRowOrNotFound } from '../../db/queries'
import { membershipCharges as charges, memberships } from '../../db/schema/memberships'
import type { Viewer } from '../../lib/viewer'
import { getOwnerFilter } from './access'

/** A card charge is personal, so only its member sees the receipt. */
function getReceiptAccessFilter({ database }: Context, viewer: Viewer): SQL | undefined {
  const ownIds = database
    .select({ id: memberships.id })
    .from(memberships)
    .where(getOwnerFilter(viewer))
  return and(inArray(charges.membershipId, ownIds), eq(charges.status, 'paid'))
}

function toReceipt({
  serialNumber,
  paidAt,
  ...charge
}: typeof charges.$inferSelect): MembershipReceipt {
  if (!paidAt) throw new Error(`paidAt is null for the paid charge ${charge.id}`)
  return {
    ...charge,
    paidAt,
    number: `M-${String(serialNumber).padStart(6, '0')}`,
    vatCents: getIncludedVatCents(charge.amountCents, charge.vatBasisPoints)
  }
}

export async function listReceipts(
  context: Context,
  viewer: Viewer,
  query: PageQuery
): Promise<Page<MembershipReceipt>> {
  const keyset = createKeyset(query, 'desc', [[charges.serialNumber, z.int32()]])
  const rows = await context.database
    .select()
    .from(charges)
    .where(and(getReceiptAccessFilter(context, viewer), keyset.filter))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const { items, nextCursor } = keyset.toPage(rows, (row) => [row.serialNumber])
  return { items: items.map(toReceipt), nextCursor }
}

export async function findReceipts(
  context: Context,
  viewer: Viewer,
  filter?: SQL
): Promise<MembershipReceipt[]> {
  const rows = await context.database
    .select()
    .from(charges)
    .where(and(getReceiptAccessFilter(context, viewer), filter))
    .orderBy(charges.serialNumber)
  return rows.map(toReceipt)
}

export async function getReceipt(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<MembershipReceipt> {
  return getRowOrNotFound(await findReceipts(context, viewer, eq(charges.id, id)))
}
