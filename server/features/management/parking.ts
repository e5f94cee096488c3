import { randomUUID } from 'node:crypto'

import type { AuditAction, AuditChanges } from '@oriel/contract/audit/schemas'
import { assertNoFieldErrors } from '@oriel/contract/errors'
import { validateParking } from '@oriel/contract/management/rules'
import {
  managementErrors,
  type NewParking,
  type ParkingChanges,
  type ParkingFields
} from '@oriel/contract/management/schemas'
import type { ParkingEntitlement } from '@oriel/contract/office/schemas'
import { and, eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, isCreateRetry } from '../../db/queries'
import { parkingEntitlements as parking } from '../../db/schema/office'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { getOfficeAccessFilter } from '../office/access'
import { publishOfficeChange, type UniqueField, writeUniqueField } from './changes'
import { findCompanyName, lockReferencedCompany } from './companies'

const BAY_NUMBER: UniqueField = {
  constraintName: 'parking_bay_number',
  field: 'bayNumber',
  error: managementErrors.bay_taken
}

function toValidFields(input: Omit<NewParking, 'id' | 'companyId'>): ParkingFields {
  assertNoFieldErrors(validateParking(input))
  const { kind, bayNumber = null, plate = null } = input
  return { kind, bayNumber: kind === 'assigned' ? bayNumber : null, plate }
}

async function lockParking(
  { database }: Context,
  viewer: Viewer,
  parkingId: string
): Promise<ParkingEntitlement> {
  const rows = await database
    .select()
    .from(parking)
    .where(and(eq(parking.id, parkingId), getOfficeAccessFilter(viewer, parking.companyId)))
    .for('no key update')
  return getRowOrNotFound(rows)
}

async function recordParkingChange(
  context: Context,
  viewer: Viewer,
  { id, companyId, bayNumber }: ParkingEntitlement,
  entry: { action: AuditAction; changes?: AuditChanges }
): Promise<void> {
  const companyName = await findCompanyName(context, companyId)
  await recordAuditEntry(context, {
    ...entry,
    actorId: viewer.userId,
    entity: 'parking',
    entityId: id,
    label: [companyName, bayNumber].filter(Boolean).join(' · ')
  })
  await publishOfficeChange(context, [companyId])
}

export function createParking(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), companyId, ...input }: NewParking
): Promise<ParkingEntitlement> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    if (await isCreateRetry(database, parking, { id, userId: viewer.userId })) {
      return lockParking(context, viewer, id)
    }
    await lockReferencedCompany(context, companyId)
    const entitlement = { id, companyId, ...toValidFields(input) }
    await writeUniqueField(
      BAY_NUMBER,
      database.insert(parking).values({ ...entitlement, createdBy: viewer.userId })
    )
    await recordParkingChange(context, viewer, entitlement, { action: 'created' })
    return entitlement
  })
}

export function updateParking(
  context: Context,
  viewer: Viewer,
  parkingId: string,
  input: ParkingChanges
): Promise<ParkingEntitlement> {
  return runInTransaction(context, async (context) => {
    const before = await lockParking(context, viewer, parkingId)
    const fields = toValidFields({ ...before, ...input })
    const changes = getAuditChanges(before, fields)
    if (Object.keys(changes).length === 0) return before

    await writeUniqueField(
      BAY_NUMBER,
      context.database.update(parking).set(fields).where(eq(parking.id, parkingId))
    )
    const after = { ...before, ...fields }
    await recordParkingChange(context, viewer, after, { action: 'updated', changes })
    return after
  })
}

export function deleteParking(context: Context, viewer: Viewer, parkingId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const entitlement = await lockParking(context, viewer, parkingId)
    await context.database.delete(parking).where(eq(parking.id, parkingId))
    await recordParkingChange(context, viewer, entitlement, { action: 'deleted' })
  })
}
