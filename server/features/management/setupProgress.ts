import { MEMBER_FACILITIES } from '@oriel/contract/amenities/schemas'
import type { SetupProgress } from '@oriel/contract/management/towerSettings'
import { and, eq, inArray, isNotNull, ne, type SQL, sql } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'

import type { Context } from '../../context'
import { getSingleRow } from '../../db/queries'
import { amenities } from '../../db/schema/amenities'
import { membershipPlans } from '../../db/schema/memberships'
import { units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import { rooms } from '../../db/schema/rooms'
import { tower } from '../../db/schema/tower'

function hasRow(table: PgTable, filter: SQL = sql`true`): SQL<boolean> {
  return sql<boolean>`exists (select from ${table} where ${filter})`
}

/** Archived rows count, so that the checklist does not return in a tower that is already open. */
export async function getSetupProgress({ database }: Context): Promise<SetupProgress> {
  const isOffered = eq(amenities.isOffered, true)
  const hasAmenity = hasRow(amenities, isOffered)
  const needsPlan = hasRow(amenities, and(isOffered, inArray(amenities.kind, MEMBER_FACILITIES)))
  const rows = await database
    .select({
      tower: sql<boolean>`${and(ne(tower.name, ''), ne(tower.address, ''))}`,
      billing: sql<boolean>`${and(ne(tower.legalName, ''), ne(tower.iban, ''))}`,
      companies: hasRow(companies),
      units: hasRow(units),
      people: hasRow(users, isNotNull(users.companyId)),
      staff: hasRow(users, inArray(users.staffDesk, ['reception', 'facilities'])),
      rooms: hasRow(rooms),
      amenities: hasAmenity,
      plans: sql<boolean>`${hasRow(membershipPlans)} or (${hasAmenity} and not ${needsPlan})`
    })
    .from(tower)
  return getSingleRow(rows)
}
