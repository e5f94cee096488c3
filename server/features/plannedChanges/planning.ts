import { randomUUID } from 'node:crypto'

import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { formatUnitNumbers, validateSchedule } from '@oriel/contract/office/rules'
import {
  type PlannedChange,
  plannedChangeErrors,
  type PlannedChangeInput
} from '@oriel/contract/plannedChanges/schemas'
import { getMinutesBetween } from '@oriel/contract/time'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, getSingleRow, isCreateRetry } from '../../db/queries'
import { plannedChanges, plannedChangeUnits } from '../../db/schema/plannedChanges'
import { getViewerDesk, type Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { lockSelectedUnits, type UnitRow } from '../office/unitRows'
import { applyUnitStatus, assertStatusVersion } from '../office/unitStatus'
import { notifyTenants, publishPlannedChange } from './alerts'
import { getPlannedChange, lockPlannedUnits, type PlannedChangeRow } from './queries'
import { startPlannedChangesJob } from './startJob'

async function insertPlannedChange(
  { database, clock }: Context,
  viewer: Viewer,
  { id, status, note, startsAt, expectedEndAt }: PlannedChangeInput & { id: string },
  targetUnits: UnitRow[]
): Promise<PlannedChangeRow> {
  const now = clock.now()
  const rows = await database
    .insert(plannedChanges)
    .values({
      id,
      state: startsAt === null ? 'started' : 'scheduled',
      status,
      note,
      startsAt: startsAt ?? now,
      expectedEndAt,
      desk: getViewerDesk(viewer),
      createdBy: viewer.userId,
      createdAt: now
    })
    .returning()
  await database.insert(plannedChangeUnits).values(
    targetUnits.map((unit) => ({
      plannedChangeId: id,
      unitId: unit.id,
      companyId: unit.companyId
    }))
  )
  return getSingleRow(rows)
}

/** Records and announces that `change` was scheduled or cancelled. */
async function announceChange(
  context: Context,
  viewer: Viewer,
  change: PlannedChangeRow,
  targetUnits: UnitRow[]
): Promise<void> {
  const isCancelled = change.state === 'cancelled'
  await recordAuditEntry(context, {
    actorId: viewer.userId,
    entity: 'planned_change',
    entityId: change.id,
    action: isCancelled ? 'cancelled' : 'created',
    label: formatUnitNumbers(targetUnits),
    changes: isCancelled
      ? {}
      : { status: { from: null, to: change.status }, startsAt: { from: null, to: change.startsAt } }
  })
  await publishPlannedChange(context, change, targetUnits)
  await notifyTenants(context, change, targetUnits)
}

export function createPlannedChange(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), ...input }: PlannedChangeInput
): Promise<PlannedChange> {
  return runInTransaction(context, async (context) => {
    const { database, clock, jobs } = context
    if (await isCreateRetry(database, plannedChanges, { id, userId: viewer.userId })) {
      return getPlannedChange(context, viewer, id)
    }
    assertNoFieldErrors(validateSchedule(input, clock.now()))
    const targetUnits = await lockSelectedUnits(context, input.unitIds)
    const change = await insertPlannedChange(context, viewer, { ...input, id }, targetUnits)
    if (change.state === 'started') {
      for (const unit of targetUnits) assertStatusVersion(unit, input.expectedVersions[unit.id])
      await applyUnitStatus(context, viewer, targetUnits, change)
    } else {
      await announceChange(context, viewer, change, targetUnits)
      const delaySeconds = Math.ceil(getMinutesBetween(clock.now(), change.startsAt) * 60)
      await jobs.enqueue(database, startPlannedChangesJob, [{}], { delaySeconds })
    }
    return getPlannedChange(context, viewer, id)
  })
}

export function cancelPlannedChange(context: Context, viewer: Viewer, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    const hasId = eq(plannedChanges.id, id)
    const change = getRowOrNotFound(
      await database.select().from(plannedChanges).where(hasId).for('no key update')
    )
    if (change.state === 'started') throw new ApiError(plannedChangeErrors.planned_change_started)
    if (change.state === 'cancelled') return
    await database.update(plannedChanges).set({ state: 'cancelled' }).where(hasId)
    const { targetUnits } = await lockPlannedUnits(context, id)
    await announceChange(context, viewer, { ...change, state: 'cancelled' }, targetUnits)
  })
}
