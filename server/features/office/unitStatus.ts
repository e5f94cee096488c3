import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { validateExpectedEnd } from '@oriel/contract/office/rules'
import {
  officeErrors,
  type Unit,
  type UnitStatusInput,
  unitStatusStateSchema
} from '@oriel/contract/office/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, getSingleRow } from '../../db/queries'
import { units, unitStatusChanges } from '../../db/schema/office'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { type NewNotification, notifyUsers } from '../notifications/notifyUsers'
import { dismissOverdueAlerts } from './overdueUnits'
import { getUnitTopics, groupUnitsByTenant } from './recipients'
import { getUnitStatusText } from './texts'
import { lockUnits, type UnitRow } from './unitRows'
import { getUnit } from './units'

type Author = Pick<Viewer, 'userId' | 'staffDesk'>

async function writeUnitStatus(
  { database, clock }: Context,
  author: Author,
  unit: UnitRow,
  { status, note, expectedEndAt }: UnitStatusInput
): Promise<UnitRow> {
  const at = clock.now()
  const version = unit.statusVersion + 1
  await database.insert(unitStatusChanges).values({
    unitId: unit.id,
    companyId: unit.companyId,
    version,
    status,
    note,
    expectedEndAt,
    desk: author.staffDesk,
    byUserId: author.userId,
    at
  })
  const rows = await database
    .update(units)
    .set({
      status,
      statusNote: note,
      statusExpectedEndAt: expectedEndAt,
      statusDesk: author.staffDesk,
      statusUpdatedAt: at,
      statusVersion: version
    })
    .where(eq(units.id, unit.id))
    .returning()
  return getSingleRow(rows)
}

async function notifyTenants(context: Context, changedUnits: UnitRow[]): Promise<void> {
  const tenants = await groupUnitsByTenant(context, changedUnits)
  const items = tenants.flatMap((tenant) =>
    tenant.units.map((unit): NewNotification => ({
      userIds: tenant.userIds,
      kind: 'unit_status',
      text: getUnitStatusText(unit),
      path: `/office?unitId=${unit.id}`,
      collapseKey: `unit-status:${unit.id}`
    }))
  )
  await notifyUsers(context, items)
}

export function assertStatusVersion(unit: UnitRow, expectedVersion: number | undefined): void {
  if (expectedVersion !== undefined && expectedVersion !== unit.statusVersion) {
    throw new ApiError(officeErrors.unit_status_conflict)
  }
}

/** Stores the status, with its history, audit entries, events and notifications. */
export async function applyUnitStatus(
  context: Context,
  author: Author,
  lockedUnits: UnitRow[],
  input: UnitStatusInput
): Promise<void> {
  const changedUnits: UnitRow[] = []
  for (const before of lockedUnits) {
    const after = await writeUnitStatus(context, author, before, input)
    const { status, statusNote, statusExpectedEndAt } = after
    await recordAuditEntry(context, {
      actorId: author.userId,
      entity: 'unit',
      entityId: after.id,
      action: 'status_changed',
      label: after.unitNumber,
      changes: getAuditChanges(before, { status, statusNote, statusExpectedEndAt })
    })
    await publishEvent(context.database, getUnitTopics([after]), {
      type: 'unit.status',
      unitId: after.id,
      ...unitStatusStateSchema.parse(after)
    })
    changedUnits.push(after)
  }
  await notifyTenants(context, changedUnits)
  await dismissOverdueAlerts(context, lockedUnits)
}

export function setUnitStatus(
  context: Context,
  viewer: Viewer,
  unitId: string,
  input: UnitStatusInput
): Promise<Unit> {
  return runInTransaction(context, async (context) => {
    assertNoFieldErrors(validateExpectedEnd(input.expectedEndAt, context.clock.now()))
    const unit = getRowOrNotFound(await lockUnits(context, eq(units.id, unitId)))
    assertStatusVersion(unit, input.expectedVersion)
    await applyUnitStatus(context, viewer, [unit], input)
    return getUnit(context, viewer, unitId)
  })
}
