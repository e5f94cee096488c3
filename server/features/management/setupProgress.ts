import { MEMBER_FACILITIES } from '@oriel/contract/amenities/schemas'
import type { OptionalSetupStep, SetupProgress } from '@oriel/contract/management/towerSettings'
import { and, eq, inArray, isNotNull, ne, type SQL, sql } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'

import { type Context, runInTransaction } from '../../context'
import { getSingleRow } from '../../db/queries'
import { amenities } from '../../db/schema/amenities'
import { membershipPlans } from '../../db/schema/memberships'
import { units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import { rooms } from '../../db/schema/rooms'
import { tower } from '../../db/schema/tower'
import { publishEvent } from '../../lib/realtime/publish'
import { getTower } from '../tower/tower'

/** The details without which no invoice can be issued. */
const ISSUER_COLUMNS = [tower.legalName, tower.legalAddress, tower.vatId, tower.iban]

function hasRow(table: PgTable, filter: SQL = sql`true`): SQL<boolean> {
  return sql<boolean>`exists (select from ${table} where ${filter})`
}

/** Archived rows count, so that the checklist does not return in a tower that is already open. */
export async function getSetupProgress(context: Context): Promise<SetupProgress> {
  const { skippedSetupSteps } = await getTower(context)
  const isOffered = eq(amenities.isOffered, true)
  const hasAmenity = hasRow(amenities, isOffered)
  const hasDecidedAmenities = skippedSetupSteps.includes('amenities') ? sql`true` : hasAmenity
  const needsPlan = hasRow(amenities, and(isOffered, inArray(amenities.kind, MEMBER_FACILITIES)))
  const rows = await context.database
    .select({
      tower: sql<boolean>`${and(ne(tower.name, ''), ne(tower.address, ''))}`,
      billing: sql<boolean>`${and(...ISSUER_COLUMNS.map((column) => ne(column, '')))}`,
      companies: hasRow(companies),
      units: hasRow(units),
      people: hasRow(users, isNotNull(users.companyId)),
      staff: hasRow(users, inArray(users.staffDesk, ['reception', 'facilities'])),
      rooms: hasRow(rooms),
      amenities: hasAmenity,
      plans: sql<boolean>`${hasRow(membershipPlans)} or (${hasDecidedAmenities} and not ${needsPlan})`
    })
    .from(tower)
  const progress = getSingleRow(rows)
  for (const step of skippedSetupSteps) progress[step] = true
  return progress
}

export function skipSetupStep(context: Context, step: OptionalSetupStep): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    await database
      .update(tower)
      .set({ skippedSetupSteps: sql`array_append(${tower.skippedSetupSteps}, ${step})` })
      .where(sql`${step} <> all(${tower.skippedSetupSteps})`)
    await publishEvent(database, ['desk:management'], { type: 'directory.updated' })
  })
}
