import {
  type Amenity,
  AMENITY_KINDS,
  AMENITY_ZONES,
  type AmenityInput,
  type AmenityKind,
  isMemberFacility
} from '@oriel/contract/amenities/schemas'
import { eq, type SQL } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getSingleRow } from '../../db/queries'
import { amenities } from '../../db/schema/amenities'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { listMemberFacilities } from '../memberships/facilities'
import { listAccessEntitlements } from '../office/entitlements'

const AUDIT_LABELS: Record<AmenityKind, string> = {
  gym: 'Gym',
  sauna: 'Sauna',
  steam_bath: 'Steam bath',
  rooftop_garden: 'Rooftop garden',
  business_lounge: 'Business lounge',
  lower_level: 'Lower level'
}

const STAFF_ACCESS = { hasAccess: null, accessHours: null }

function getAmenityAccessFilter(viewer: Viewer): SQL | undefined {
  return viewer.accessRole === 'management' ? undefined : eq(amenities.isOffered, true)
}

export async function listAmenities(context: Context, viewer: Viewer): Promise<Amenity[]> {
  const rows = await context.database.select().from(amenities).where(getAmenityAccessFilter(viewer))
  rows.sort((a, b) => AMENITY_KINDS.indexOf(a.kind) - AMENITY_KINDS.indexOf(b.kind))
  if (viewer.role === 'staff') return rows.map((row) => ({ ...row, ...STAFF_ACCESS }))

  const entitlements = await listAccessEntitlements(context, viewer)
  const facilities = await listMemberFacilities(context, viewer.userId)
  return rows.map((row) => {
    const { kind } = row
    if (isMemberFacility(kind)) {
      const hasAccess = facilities.some((facility) => facility.kind === kind)
      return { ...row, hasAccess, accessHours: null }
    }
    const entitlement = entitlements.find(({ zone }) => zone === AMENITY_ZONES[kind])
    return { ...row, hasAccess: entitlement !== undefined, accessHours: entitlement ?? null }
  })
}

export function updateAmenity(
  context: Context,
  viewer: Viewer,
  kind: AmenityKind,
  input: AmenityInput
): Promise<Amenity> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    const hasKind = eq(amenities.kind, kind)
    const before = getSingleRow(
      await database.select().from(amenities).where(hasKind).for('update')
    )
    await database.update(amenities).set(input).where(hasKind)
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'amenity',
      entityId: before.id,
      action: 'updated',
      label: AUDIT_LABELS[kind],
      changes: getAuditChanges(before, input)
    })
    await publishEvent(database, ['tower'], { type: 'amenities.updated' })
    return { ...before, ...input, ...STAFF_ACCESS }
  })
}
