import { sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { isAnyId } from '../../db/queries'
import { units } from '../../db/schema/office'
import { dismissOverdueAlerts } from '../office/overdueUnits'
import type { UnitRow } from '../office/unitRows'

/**
 * Call in the transaction that changes the tenant of `lockedUnits`. It removes what was written for
 * the previous tenant. A fit-out or maintenance describes the rooms, so that status stays.
 */
export async function resetUnitTenancy(context: Context, lockedUnits: UnitRow[]): Promise<void> {
  const unitIds = lockedUnits.map(({ id }) => id)
  await context.database
    .update(units)
    .set({
      status: sql`case when ${units.status} = 'vacating' then 'active' else ${units.status} end`,
      statusNote: '',
      statusExpectedEndAt: null,
      statusDesk: null,
      statusUpdatedAt: context.clock.now(),
      statusVersion: sql`${units.statusVersion} + 1`
    })
    .where(isAnyId(units.id, unitIds))
  await dismissOverdueAlerts(context, lockedUnits)
}
