import { ApiError } from '@oriel/contract/errors'
import { type ArchivedUnit, managementErrors } from '@oriel/contract/management/schemas'
import { eq, isNotNull } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { units } from '../../db/schema/office'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { publishOfficeChange, writeUniqueField } from './changes'
import { lockUnitRow, UNIT_NUMBER } from './saveUnit'
import { resetUnitTenancy } from './tenancy'
import { lockFloorCount } from './towerSettings'

export function listArchivedUnits({ database }: Context): Promise<ArchivedUnit[]> {
  return database
    .select()
    .from(units)
    .where(isNotNull(units.archivedAt))
    .orderBy(units.level, units.unitNumber, units.id)
}

async function writeArchivedAt(
  context: Context,
  viewer: Viewer,
  unit: { id: string; unitNumber: string },
  archivedAt: string | null
): Promise<void> {
  await writeUniqueField(
    UNIT_NUMBER,
    context.database.update(units).set({ archivedAt }).where(eq(units.id, unit.id))
  )
  await recordAuditEntry(context, {
    actorId: viewer.userId,
    entity: 'unit',
    entityId: unit.id,
    action: archivedAt ? 'archived' : 'restored',
    label: unit.unitNumber
  })
  await publishOfficeChange(context, [])
}

export function archiveUnit(context: Context, viewer: Viewer, unitId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const unit = await lockUnitRow(context, unitId)
    if (unit.archivedAt) return
    if (unit.companyId) throw new ApiError(managementErrors.unit_leased)
    await resetUnitTenancy(context, [unit])
    await writeArchivedAt(context, viewer, unit, context.clock.now())
  })
}

export function restoreUnit(context: Context, viewer: Viewer, unitId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const unit = await lockUnitRow(context, unitId)
    if (!unit.archivedAt) return
    if (unit.level > (await lockFloorCount(context))) {
      throw new ApiError(managementErrors.unit_level_missing)
    }
    await writeArchivedAt(context, viewer, unit, null)
  })
}
