import type { Unit } from '@oriel/contract/office/schemas'
import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { units, verandas } from '../../db/schema/office'
import { companies } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { getOfficeAccessFilter } from './access'

const unitVerandas = sql<Unit['verandas']>`(
  select coalesce(
    json_agg(
      json_build_object('id', ${verandas.id}, 'type', ${verandas.type}, 'areaM2', ${verandas.areaM2})
      order by ${verandas.type}, ${verandas.id}
    ),
    '[]'
  )
  from ${verandas} where ${verandas.unitId} = ${units.id}
)`

export function listUnits({ database }: Context, viewer: Viewer, filter?: SQL): Promise<Unit[]> {
  return database
    .select({ ...getTableColumns(units), companyName: companies.name, verandas: unitVerandas })
    .from(units)
    .leftJoin(companies, eq(companies.id, units.companyId))
    .where(and(getOfficeAccessFilter(viewer, units.companyId), isNull(units.archivedAt), filter))
    .orderBy(units.level, units.unitNumber)
}

export async function getUnit(context: Context, viewer: Viewer, unitId: string): Promise<Unit> {
  return getRowOrNotFound(await listUnits(context, viewer, eq(units.id, unitId)))
}
