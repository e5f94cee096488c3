import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { validateUnitStatusInput } from '@oriel/contract/office/rules'
import {
  officeErrors,
  type Unit,
  type UnitStatusInput,
  unitStatusStateSchema
} from '@oriel/contract/office/schemas'
import { and, eq, isNull } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, getSingleRow } from '../../db/queries'
import { units, unitStatusChanges } from '../../db/schema/office'
import { users } from '../../db/schema/people'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { notifyUsers } from '../notifications/notifyUsers'
import { listActiveUserIds } from '../people/people'
import { getUnitStatusText } from './texts'
import { getUnit } from './units'

type UnitRow = typeof units.$inferSelect

async function lockUnit({ database }: Context, unitId: string): Promise<UnitRow> {
  const rows = await database
    .select()
    .from(units)
    .where(and(eq(units.id, unitId), isNull(units.archivedAt)))
    .for('no key update')
  return getRowOrNotFound(rows)
}

async function writeUnitStatus(
  { database, clock }: Context,
  viewer: Viewer,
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
    desk: viewer.staffDesk,
    byUserId: viewer.userId,
    at
  })
  const rows = await database
    .update(units)
    .set({
      status,
      statusNote: note,
      statusExpectedEndAt: expectedEndAt,
      statusDesk: viewer.staffDesk,
      statusUpdatedAt: at,
      statusVersion: version
    })
    .where(eq(units.id, unit.id))
    .returning()
  return getSingleRow(rows)
}

async function publishUnitStatus(context: Context, unit: UnitRow): Promise<void> {
  const topics: Topic[] = unit.companyId ? ['staff', `company:${unit.companyId}`] : ['staff']
  await publishEvent(context.database, topics, {
    type: 'unit.status',
    unitId: unit.id,
    ...unitStatusStateSchema.parse(unit)
  })
  if (!unit.companyId) return
  await notifyUsers(context, [
    {
      userIds: await listActiveUserIds(context, eq(users.companyId, unit.companyId)),
      kind: 'unit_status',
      text: getUnitStatusText(unit),
      path: `/office?unitId=${unit.id}`,
      collapseKey: `unit-status:${unit.id}`
    }
  ])
}

export function setUnitStatus(
  context: Context,
  viewer: Viewer,
  unitId: string,
  input: UnitStatusInput
): Promise<Unit> {
  return runInTransaction(context, async (context) => {
    assertNoFieldErrors(validateUnitStatusInput(input, context.clock.now()))
    const before = await lockUnit(context, unitId)
    if (input.expectedVersion !== undefined && input.expectedVersion !== before.statusVersion) {
      throw new ApiError(officeErrors.unit_status_conflict)
    }
    const after = await writeUnitStatus(context, viewer, before, input)
    const { status, statusNote, statusExpectedEndAt } = after
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'unit',
      entityId: unitId,
      action: 'status_changed',
      label: after.unitNumber,
      changes: getAuditChanges(before, { status, statusNote, statusExpectedEndAt })
    })
    await publishUnitStatus(context, after)
    return getUnit(context, viewer, unitId)
  })
}
