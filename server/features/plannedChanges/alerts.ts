import type { Context } from '../../context'
import { publishEvent } from '../../lib/realtime/publish'
import { type NewNotification, notifyUsers } from '../notifications/notifyUsers'
import { getUnitTopics, groupUnitsByTenant } from '../office/recipients'
import type { UnitRow } from '../office/unitRows'
import { listDeskRecipientIds } from '../people/people'
import { getTower } from '../tower/tower'
import type { PlannedChangeRow } from './queries'
import { getCancelledText, getScheduledText, getSkippedText } from './texts'

export function getPlannedChangeCollapseKey(change: PlannedChangeRow): string {
  return `planned-change:${change.id}`
}

export function publishPlannedChange(
  { database }: Context,
  change: PlannedChangeRow,
  targetUnits: UnitRow[]
): Promise<void> {
  return publishEvent(database, getUnitTopics(targetUnits), {
    type: 'plannedChange.updated',
    plannedChangeId: change.id
  })
}

/** Notifies each company that `change` was scheduled or cancelled, naming only its own units. */
export async function notifyTenants(
  context: Context,
  change: PlannedChangeRow,
  targetUnits: UnitRow[]
): Promise<void> {
  const { timeZone } = await getTower(context)
  const getText = change.state === 'cancelled' ? getCancelledText : getScheduledText
  const tenants = await groupUnitsByTenant(context, targetUnits)
  const items = tenants.map(({ userIds, units }): NewNotification => ({
    userIds,
    kind: 'unit_status',
    text: getText({ ...change, units }, timeZone),
    path: `/office?unitId=${units[0]?.id}`,
    collapseKey: getPlannedChangeCollapseKey(change)
  }))
  await notifyUsers(context, items)
}

export async function notifyDeskOfSkippedUnits(
  context: Context,
  change: PlannedChangeRow,
  skippedUnits: UnitRow[]
): Promise<void> {
  if (skippedUnits.length === 0) return
  await notifyUsers(context, [
    {
      userIds: await listDeskRecipientIds(context, change.desk),
      kind: 'unit_status',
      text: getSkippedText({ ...change, units: skippedUnits }),
      path: '/units'
    }
  ])
}
