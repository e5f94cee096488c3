import {
  ACCESS_ZONES,
  type AccessEntitlement,
  type ParkingEntitlement
} from '@oriel/contract/office/schemas'
import { and, eq, or } from 'drizzle-orm'

import type { Context } from '../../context'
import { accessRules, parkingEntitlements } from '../../db/schema/office'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'
import { listMemberFacilities } from '../memberships/facilities'
import { getOfficeAccessFilter } from './access'

export function listParking(
  { database }: Context,
  viewer: Viewer,
  companyId?: string
): Promise<ParkingEntitlement[]> {
  return database
    .select()
    .from(parkingEntitlements)
    .where(
      and(
        getOfficeAccessFilter(viewer, parkingEntitlements.companyId),
        companyId ? eq(parkingEntitlements.companyId, companyId) : undefined
      )
    )
    .orderBy(parkingEntitlements.kind, parkingEntitlements.bayNumber, parkingEntitlements.id)
}

/** The gym comes with an active membership. Every other zone comes from the access rules. */
export async function listAccessEntitlements(
  context: Context,
  viewer: Viewer
): Promise<AccessEntitlement[]> {
  const { userId } = viewer
  const gym = (await listMemberFacilities(context, userId)).find(({ kind }) => kind === 'gym')
  const rules = await context.database
    .select()
    .from(accessRules)
    .where(
      or(eq(accessRules.userId, userId), eq(accessRules.companyId, getViewerCompanyId(viewer)))
    )
  return ACCESS_ZONES.flatMap((zone): AccessEntitlement[] => {
    if (zone === 'gym') return gym ? [{ ...gym.hours, id: gym.id, userId, zone }] : []
    const zoneRules = rules.filter((rule) => rule.zone === zone)
    const effectiveRule = zoneRules.find((rule) => rule.userId === userId) ?? zoneRules[0]
    return effectiveRule?.isGranted ? [{ ...effectiveRule, userId }] : []
  })
}
