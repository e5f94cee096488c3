import { managementRoutes } from '@oriel/contract/management/routes'
import type { ArchivedUnit, Company } from '@oriel/contract/management/schemas'
import type { SetupProgress, TimeZone } from '@oriel/contract/management/towerSettings'
import { officeRoutes } from '@oriel/contract/office/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { towerRoutes } from '@oriel/contract/tower/routes'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'

import { DIRECTORY_QUERIES } from '@/lib/events/management'

import {
  type ListQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useRouteList,
  useRouteMutation,
  useRouteQuery
} from './api'
import { useAccessRole } from './session'

type Routes = typeof managementRoutes

const MANAGED_QUERIES = [
  ...DIRECTORY_QUERIES,
  managementRoutes.getTowerSettings,
  towerRoutes.getTower,
  officeRoutes.listUnits,
  officeRoutes.listParking,
  teamRoutes.getUser
]

export function useTowerSettings(): RouteQuery<Routes['getTowerSettings']> {
  return useRouteQuery(managementRoutes.getTowerSettings, {})
}

export function useTimeZones(): ListQuery<TimeZone> {
  return useRouteList(managementRoutes.listTimeZones, {})
}

export function useCompanies({ isArchived = false } = {}): ListQuery<Company> {
  const query = isArchived ? { archived: 'true' as const } : {}
  return useRouteList(managementRoutes.listCompanies, { query })
}

export function useCompany(id: string): RouteQuery<Routes['getCompany']> {
  return useRouteQuery(managementRoutes.getCompany, { params: { id } })
}

export function useArchivedUnits(): ListQuery<ArchivedUnit> {
  return useRouteList(managementRoutes.listArchivedUnits, {})
}

/** Returns undefined unless the user is a manager and a step is incomplete. */
export function useIncompleteSetup(): SetupProgress | undefined {
  const enabled = useAccessRole() === 'management'
  const { data, refetch } = useRouteQuery(managementRoutes.getSetupProgress, {}, { enabled })
  const isIncomplete = enabled && data !== undefined && Object.values(data).includes(false)
  // Other features complete some steps, and their events do not invalidate this query.
  useFocusEffect(
    useCallback(() => {
      if (isIncomplete) void refetch()
    }, [isIncomplete, refetch])
  )
  return isIncomplete ? data : undefined
}

export function useManagementMutation<Name extends keyof Routes>(
  name: Name,
  callbacks?: RouteMutationCallbacks<Routes[Name]>
): RouteMutation<Routes[Name]> {
  return useRouteMutation(managementRoutes[name], { ...callbacks, invalidates: MANAGED_QUERIES })
}
