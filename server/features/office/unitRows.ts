import { assertNoFieldErrors } from '@oriel/contract/errors'
import type { UnitReference } from '@oriel/contract/office/schemas'
import { and, isNull, type SQL, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Context } from '../../context'
import { isAnyId } from '../../db/queries'
import { units } from '../../db/schema/office'

export type UnitRow = typeof units.$inferSelect

/** An aggregate over `units`. */
export const unitReferences = sql<UnitReference[]>`coalesce(
  json_agg(
    json_build_object('id', ${units.id}, 'unitNumber', ${units.unitNumber})
    order by ${units.level}, ${units.unitNumber}
  ),
  '[]'
)`

/**
 * Joins `units` to a row that recorded a unit and its tenant. The join is empty once the tenant has
 * changed, so that what was meant for one tenant reaches neither the next nor the previous one.
 */
export function isSameTenancy(recorded: { unitId: PgColumn; companyId: PgColumn }): SQL {
  return sql`(
    ${units.id} = ${recorded.unitId}
    and ${units.companyId} is not distinct from ${recorded.companyId}
    and ${units.archivedAt} is null
  )`
}

/** Locks in a fixed order, so that changes of overlapping sets of units cannot deadlock. */
export function lockUnits({ database }: Context, filter: SQL): Promise<UnitRow[]> {
  return database
    .select()
    .from(units)
    .where(and(filter, isNull(units.archivedAt)))
    .orderBy(units.level, units.unitNumber)
    .for('no key update')
}

/** Throws a field error for `unitIds` if one of them is unknown or archived. */
export async function lockSelectedUnits(context: Context, unitIds: string[]): Promise<UnitRow[]> {
  const rows = await lockUnits(context, isAnyId(units.id, unitIds))
  assertNoFieldErrors(rows.length === new Set(unitIds).size ? {} : { unitIds: 'invalid' })
  return rows
}
