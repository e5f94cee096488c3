import { managementRoutes } from '@oriel/contract/management/routes'
import type { AccessRule, ArchivedUnit, Company } from '@oriel/contract/management/schemas'
import type { SetupProgress, TimeZone } from '@oriel/contract/management/towerSettings'
import { officeRoutes } from '@oriel/contract/office/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { towerRoutes } from '@oriel/contract/tower/routes'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { DIRECTORY_QUERY_ROUTES } from '@/lib/events/management'

import {
  type ListQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useRouteList,
  useRouteMutation,
  useRouteQuery
} from './api'
import { useAccessRole, useCurrentUser } from './session'
import { useFormatter } from './tower'

type Routes = typeof managementRoutes

const MANAGED_QUERY_ROUTES = [
  ...DIRECTORY_QUERY_ROUTES,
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

export function useOwnCompany(): RouteQuery<Routes['getCompany']> {
  const { companyId, role } = useCurrentUser()
  if (!companyId) throw new Error(`companyId is null for role "${role}"`)
  return useCompany(companyId)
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
  return useRouteMutation(managementRoutes[name], {
    ...callbacks,
    invalidates: MANAGED_QUERY_ROUTES
  })
}

/** Returns a function that formats a rule's hours. A missing rule grants no access. */
export function useAccessRuleFormatter(): (rule: AccessRule | undefined) => string {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return (rule) =>
    rule?.isGranted ? formatter.formatHours(rule) : t('management.access.modes.none')
}
