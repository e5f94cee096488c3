import { type Desk, DESKS } from '@oriel/contract/roles'
import { and, eq, isNull, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isAnyId } from '../../db/queries'
import { units } from '../../db/schema/office'
import type { Job } from '../../lib/jobQueue'
import { dismissNotifications, notifyUsers } from '../notifications/notifyUsers'
import { listDeskRecipientIds } from '../people/people'
import { getOverdueText, getUnitsLabel } from './texts'
import { lockUnits, type UnitRow } from './unitRows'

function getCollapseKey(desk: Desk): string {
  return `overdue-units:${desk}`
}

function getStatusDesks(rows: UnitRow[]): Desk[] {
  return DESKS.filter((desk) => rows.some(({ statusDesk }) => statusDesk === desk))
}

function listAlertedUnits({ database }: Context, desk: Desk): Promise<UnitRow[]> {
  return database
    .select()
    .from(units)
    .where(
      and(
        eq(units.statusDesk, desk),
        eq(units.overdueAlertVersion, units.statusVersion),
        isNull(units.archivedAt)
      )
    )
    .orderBy(units.level, units.unitNumber)
}

async function alertOverdueUnits(context: Context): Promise<void> {
  const overdueUnits = await lockUnits(
    context,
    sql`${units.statusExpectedEndAt} <= ${context.clock.now()}
      and ${units.overdueAlertVersion} is distinct from ${units.statusVersion}`
  )
  const unitIds = overdueUnits.map(({ id }) => id)
  await context.database
    .update(units)
    .set({ overdueAlertVersion: units.statusVersion })
    .where(isAnyId(units.id, unitIds))
  for (const desk of getStatusDesks(overdueUnits)) {
    await notifyUsers(context, [
      {
        userIds: await listDeskRecipientIds(context, desk),
        kind: 'unit_status',
        text: getOverdueText(getUnitsLabel(await listAlertedUnits(context, desk))),
        path: '/units',
        collapseKey: getCollapseKey(desk)
      }
    ])
  }
}

/** Alerts the desk that set a status, once, when its expected end has passed. The status stays. */
export const alertOverdueUnitsJob: Job = {
  name: 'alert-overdue-units',
  cron: '* * * * *',
  run: (context) => runInTransaction(context, alertOverdueUnits)
}

/** Dismisses the alert of each desk whose last overdue units were among `previousRows`. */
export async function dismissOverdueAlerts(
  context: Context,
  previousRows: UnitRow[]
): Promise<void> {
  const alertedRows = previousRows.filter((row) => row.overdueAlertVersion === row.statusVersion)
  for (const desk of getStatusDesks(alertedRows)) {
    const remainingUnits = await listAlertedUnits(context, desk)
    if (remainingUnits.length === 0) await dismissNotifications(context, getCollapseKey(desk))
  }
}
