import { and, eq, isNull, type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { units, verandas } from '../../db/schema/office'
import { companies } from '../../db/schema/people'
import { getOfficeAccessFilter } from '../office/access'
import { listUsers } from '../team/users'
import { createExportTable, type ExportScope, type ExportTable } from './exportTable'

/** Staff are a separate table, because an import refuses their addresses. */
export function createPeopleTable(context: Context, { viewer }: ExportScope): ExportTable {
  return createExportTable((query) => listUsers(context, viewer, { ...query, group: 'tenants' }), {
    Name: (user) => user.name,
    'E-mail': (user) => user.email,
    Company: (user) => user.companyName,
    Role: (user) => user.role,
    Language: (user) => user.locale
  })
}

export function createStaffTable(context: Context, { viewer }: ExportScope): ExportTable {
  return createExportTable((query) => listUsers(context, viewer, { ...query, group: 'staff' }), {
    Name: (user) => user.name,
    'E-mail': (user) => user.email,
    Desk: (user) => user.staffDesk,
    Language: (user) => user.locale
  })
}

function selectVerandaArea(type: typeof verandas.$inferSelect.type): SQL<number | null> {
  const filter = and(eq(verandas.unitId, units.id), eq(verandas.type, type))
  return sql`(select sum(${verandas.areaM2})::float8 from ${verandas} where ${filter})`
}

export function createUnitTable({ database }: Context, { viewer }: ExportScope): ExportTable {
  return createExportTable(
    async (query) => {
      const keyset = createKeyset(query, 'asc', [
        [units.level, z.int()],
        [units.unitNumber, z.string()]
      ])
      const accessFilter = getOfficeAccessFilter(viewer, units.companyId)
      const rows = await database
        .select({
          unit: units,
          companyName: companies.name,
          coveredAreaM2: selectVerandaArea('covered'),
          openAreaM2: selectVerandaArea('open')
        })
        .from(units)
        .leftJoin(companies, eq(companies.id, units.companyId))
        .where(and(accessFilter, isNull(units.archivedAt), keyset.filter))
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit)
      return keyset.toPage(rows, ({ unit }) => [unit.level, unit.unitNumber])
    },
    {
      Company: (row) => row.companyName,
      Unit: ({ unit }) => unit.unitNumber,
      Level: ({ unit }) => unit.level,
      'Area (m²)': ({ unit }) => unit.areaM2,
      'Covered veranda (m²)': (row) => row.coveredAreaM2,
      'Open veranda (m²)': (row) => row.openAreaM2,
      'Lease start': ({ unit }) => unit.leaseStart,
      'Lease end': ({ unit }) => unit.leaseEnd,
      Status: ({ unit }) => unit.status
    }
  )
}
