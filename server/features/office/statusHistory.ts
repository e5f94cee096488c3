import type { UnitStatusChange } from '@oriel/contract/office/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { and, eq } from 'drizzle-orm'
import { z } from 'zod'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { unitStatusChanges } from '../../db/schema/office'
import type { Viewer } from '../../lib/viewer'
import { getOfficeAccessFilter } from './access'
import { getUnit } from './units'

export async function listUnitStatusChanges(
  context: Context,
  viewer: Viewer,
  unitId: string,
  query: PageQuery
): Promise<Page<UnitStatusChange>> {
  const unit = await getUnit(context, viewer, unitId)
  const keyset = createKeyset(query, 'desc', [[unitStatusChanges.version, z.int32()]])
  const rows = await context.database
    .select()
    .from(unitStatusChanges)
    .where(
      and(
        eq(unitStatusChanges.unitId, unit.id),
        getOfficeAccessFilter(viewer, unitStatusChanges.companyId),
        keyset.filter
      )
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.version])
}
