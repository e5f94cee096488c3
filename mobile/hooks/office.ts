import { officeRoutes } from '@oriel/contract/office/routes'
import type {
  AccessEntitlement,
  ParkingEntitlement,
  Unit,
  UnitStatusChange
} from '@oriel/contract/office/schemas'

import {
  type ListQuery,
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  useRouteList,
  useRouteMutation,
  useRoutePages
} from './api'

export function useUnits(): ListQuery<Unit> {
  return useRouteList(officeRoutes.listUnits, {})
}

export function useParking(companyId?: string): ListQuery<ParkingEntitlement> {
  return useRouteList(officeRoutes.listParking, { query: { companyId } })
}

export function useAccessEntitlements(): ListQuery<AccessEntitlement> {
  return useRouteList(officeRoutes.listAccessEntitlements, {})
}

export function useUnitStatusHistory(id: string): PagedQuery<UnitStatusChange> {
  return useRoutePages(officeRoutes.listUnitStatusChanges, { params: { id }, query: {} })
}

export function useSetUnitStatus(
  callbacks: RouteMutationCallbacks<typeof officeRoutes.setUnitStatus>
): RouteMutation<typeof officeRoutes.setUnitStatus> {
  return useRouteMutation(officeRoutes.setUnitStatus, {
    ...callbacks,
    invalidates: [officeRoutes.listUnits, officeRoutes.listUnitStatusChanges]
  })
}
