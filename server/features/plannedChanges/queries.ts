import { idSchema, instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import type { PlannedChange } from '@oriel/contract/plannedChanges/schemas'
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getRowOrNotFound, isAnyId } from '../../db/queries'
import { units } from '../../db/schema/office'
import { plannedChanges, plannedChangeUnits } from '../../db/schema/plannedChanges'
import type { Viewer } from '../../lib/viewer'
import { getOfficeAccessFilter } from '../office/access'
import { isSameTenancy, lockUnits, unitReferences, type UnitRow } from '../office/unitRows'

export type PlannedChangeRow = typeof plannedChanges.$inferSelect

function selectPlannedChanges(
  { database }: Context,
  viewer: Viewer,
  filter: SQL | undefined,
  limit: number
): Promise<PlannedChange[]> {
  return database
    .select({ ...getTableColumns(plannedChanges), units: unitReferences })
    .from(plannedChanges)
    .innerJoin(plannedChangeUnits, eq(plannedChangeUnits.plannedChangeId, plannedChanges.id))
    .innerJoin(units, isSameTenancy(plannedChangeUnits))
    .where(and(getOfficeAccessFilter(viewer, plannedChangeUnits.companyId), filter))
    .groupBy(plannedChanges.id)
    .orderBy(plannedChanges.startsAt, plannedChanges.id)
    .limit(limit)
}

export async function listPlannedChanges(
  context: Context,
  viewer: Viewer,
  query: PageQuery
): Promise<Page<PlannedChange>> {
  const keyset = createKeyset(query, 'asc', [
    [plannedChanges.startsAt, instantSchema],
    [plannedChanges.id, idSchema]
  ])
  const filter = and(eq(plannedChanges.state, 'scheduled'), keyset.filter)
  const rows = await selectPlannedChanges(context, viewer, filter, keyset.limit)
  return keyset.toPage(rows, (row) => [row.startsAt, row.id])
}

export async function getPlannedChange(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<PlannedChange> {
  return getRowOrNotFound(await selectPlannedChanges(context, viewer, eq(plannedChanges.id, id), 1))
}

/** `skippedUnits` have changed their tenant since the planning, and `targetUnits` have not. */
export async function lockPlannedUnits(
  context: Context,
  plannedChangeId: string
): Promise<{ targetUnits: UnitRow[]; skippedUnits: UnitRow[] }> {
  const recorded = await context.database
    .select()
    .from(plannedChangeUnits)
    .where(eq(plannedChangeUnits.plannedChangeId, plannedChangeId))
  const companyIdsByUnit = new Map(recorded.map(({ unitId, companyId }) => [unitId, companyId]))
  const rows = await lockUnits(context, isAnyId(units.id, [...companyIdsByUnit.keys()]))
  return {
    targetUnits: rows.filter(({ id, companyId }) => companyId === companyIdsByUnit.get(id)),
    skippedUnits: rows.filter(({ id, companyId }) => companyId !== companyIdsByUnit.get(id))
  }
}
