import { randomUUID } from 'node:crypto'

import type { AuditChanges } from '@oriel/contract/audit/schemas'
import { assertNoFieldErrors } from '@oriel/contract/errors'
import { validateUnit } from '@oriel/contract/management/rules'
import {
  managementErrors,
  type NewUnit,
  type UnitChanges,
  type UnitFields
} from '@oriel/contract/management/schemas'
import type { Unit } from '@oriel/contract/office/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, isCreateRetry } from '../../db/queries'
import { units, verandas } from '../../db/schema/office'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import type { UnitRow } from '../office/unitRows'
import { getUnit } from '../office/units'
import { publishOfficeChange, type UniqueField, writeUniqueField } from './changes'
import { findCompanyName, lockReferencedCompany } from './companies'
import { resetUnitTenancy } from './tenancy'
import { lockFloorCount } from './towerSettings'

export const UNIT_NUMBER: UniqueField = {
  constraintName: 'units_active_number',
  field: 'unitNumber',
  error: managementErrors.unit_number_taken
}

const NO_LEASE = { leaseStart: null, leaseEnd: null }

/** Locks an active or archived unit. */
export async function lockUnitRow({ database }: Context, unitId: string): Promise<UnitRow> {
  return getRowOrNotFound(
    await database.select().from(units).where(eq(units.id, unitId)).for('no key update')
  )
}

async function replaceVerandas(
  { database }: Context,
  unitId: string,
  items: UnitFields['verandas']
): Promise<void> {
  await database.delete(verandas).where(eq(verandas.unitId, unitId))
  if (items.length === 0) return
  await database.insert(verandas).values(items.map((veranda) => ({ ...veranda, unitId })))
}

/** A vacant unit has no lease dates, and a new tenant does not inherit the previous tenant's. */
function mergeUnitChanges(unit: Unit, input: UnitChanges): UnitFields {
  const { unitNumber, level, areaM2, companyId, leaseStart, leaseEnd } = unit
  const keepsTenant = input.companyId === undefined || input.companyId === companyId
  const lease = keepsTenant ? { leaseStart, leaseEnd } : NO_LEASE
  const current = { unitNumber, level, areaM2, companyId, verandas: unit.verandas, ...lease }
  const merged = { ...current, ...input }
  return merged.companyId ? merged : { ...merged, ...NO_LEASE }
}

/** Sorted and without ids, so that equal sets of verandas compare as equal. */
function describeVerandas(unit: Pick<UnitFields, 'verandas'>): string[] {
  return unit.verandas.map(({ type, areaM2 }) => `${type} ${areaM2} m²`).sort()
}

function getUnitAuditChanges(
  before: Unit,
  { companyId: _companyId, ...after }: UnitFields,
  companyName: string | null
): AuditChanges {
  return getAuditChanges(
    { ...before, verandas: describeVerandas(before) },
    { ...after, verandas: describeVerandas(after), companyName }
  )
}

export function createUnit(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), verandas: newVerandas = [], ...input }: NewUnit
): Promise<Unit> {
  return runInTransaction(context, async (context) => {
    const { database, clock } = context
    if (await isCreateRetry(database, units, { id, userId: viewer.userId })) {
      return getUnit(context, viewer, id)
    }
    const company = input.companyId ? await lockReferencedCompany(context, input.companyId) : null
    const fields = company ? input : { ...input, ...NO_LEASE }
    assertNoFieldErrors(validateUnit(fields, await lockFloorCount(context)))

    const row = { ...fields, id, createdBy: viewer.userId, statusUpdatedAt: clock.now() }
    await writeUniqueField(UNIT_NUMBER, database.insert(units).values(row))
    await replaceVerandas(context, id, newVerandas)
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'unit',
      entityId: id,
      action: 'created',
      label: input.unitNumber,
      changes: company ? { companyName: { from: null, to: company.name } } : {}
    })
    await publishOfficeChange(context, [input.companyId])
    return getUnit(context, viewer, id)
  })
}

export function updateUnit(
  context: Context,
  viewer: Viewer,
  unitId: string,
  input: UnitChanges
): Promise<Unit> {
  return runInTransaction(context, async (context) => {
    if (input.companyId) await lockReferencedCompany(context, input.companyId)
    const lockedUnit = await lockUnitRow(context, unitId)
    const before = await getUnit(context, viewer, unitId)
    const after = mergeUnitChanges(before, input)
    assertNoFieldErrors(validateUnit(after, await lockFloorCount(context)))
    const companyName = await findCompanyName(context, after.companyId)
    const changes = getUnitAuditChanges(before, after, companyName)
    if (Object.keys(changes).length === 0) return before

    const { verandas: newVerandas, ...columns } = after
    await writeUniqueField(
      UNIT_NUMBER,
      context.database.update(units).set(columns).where(eq(units.id, unitId))
    )
    if (changes.verandas) await replaceVerandas(context, unitId, newVerandas)
    if (after.companyId !== before.companyId) await resetUnitTenancy(context, [lockedUnit])
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'unit',
      entityId: unitId,
      action: 'updated',
      label: after.unitNumber,
      changes
    })
    await publishOfficeChange(context, [before.companyId, after.companyId])
    return getUnit(context, viewer, unitId)
  })
}
