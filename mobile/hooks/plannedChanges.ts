import { officeRoutes } from '@oriel/contract/office/routes'
import { MAX_PAGE_SIZE } from '@oriel/contract/pagination'
import { plannedChangeRoutes } from '@oriel/contract/plannedChanges/routes'
import type { PlannedChange } from '@oriel/contract/plannedChanges/schemas'

import {
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  useRouteMutation,
  useRoutePages
} from './api'

const { listPlannedChanges, createPlannedChange, cancelPlannedChange } = plannedChangeRoutes

export function usePlannedChanges(): PagedQuery<PlannedChange> {
  return useRoutePages(listPlannedChanges, { query: { limit: MAX_PAGE_SIZE } })
}

/** The changes that are planned for any of `unitIds`, earliest first. */
export function useUnitPlannedChanges(unitIds: string[]): PlannedChange[] {
  const { data: changes = [] } = usePlannedChanges()
  return changes.filter(({ units }) => units.some(({ id }) => unitIds.includes(id)))
}

export function useCreatePlannedChange(
  callbacks: RouteMutationCallbacks<typeof createPlannedChange>
): RouteMutation<typeof createPlannedChange> {
  return useRouteMutation(createPlannedChange, {
    ...callbacks,
    invalidates: [listPlannedChanges, officeRoutes.listUnits, officeRoutes.listUnitStatusChanges]
  })
}

export function useCancelPlannedChange(
  callbacks: RouteMutationCallbacks<typeof cancelPlannedChange>
): RouteMutation<typeof cancelPlannedChange> {
  return useRouteMutation(cancelPlannedChange, { ...callbacks, invalidates: [listPlannedChanges] })
}
