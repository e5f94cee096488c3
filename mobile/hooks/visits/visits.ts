import { visitRoutes } from '@oriel/contract/visits/routes'
import type { Visit, VisitFilter } from '@oriel/contract/visits/schemas'

import { VISIT_QUERY_ROUTES } from '@/lib/events/visits'
import { getRouteKey } from '@/lib/query/RouteCache'

import {
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useRouteMutation,
  useRoutePages,
  useRouteQuery
} from '../api'
import { useAppNavigation } from '../navigation'
import { useRuntime } from '../runtime'
import { useFormatter } from '../tower'

type VisitRoutes = typeof visitRoutes
type MutationName =
  'createVisitGroup' | 'createWalkIn' | 'cancelVisit' | 'checkInVisit' | 'checkOutVisit'

export function useVisits(filter: VisitFilter): PagedQuery<Visit> {
  return useRoutePages(
    visitRoutes.listVisits,
    { query: filter },
    { isSearch: Boolean(filter.search) }
  )
}

export function useVisit(id: string): RouteQuery<VisitRoutes['getVisit']> {
  return useRouteQuery(visitRoutes.getVisit, { params: { id } })
}

/** The date is part of the query, so a screen that stays open moves on at midnight. */
export function useVisitCounts(): RouteQuery<VisitRoutes['getVisitCounts']> {
  return useRouteQuery(visitRoutes.getVisitCounts, { query: { date: useFormatter().today } })
}

export function useVisitMutation<Name extends MutationName>(
  name: Name,
  callbacks: RouteMutationCallbacks<VisitRoutes[Name]>
): RouteMutation<VisitRoutes[Name]> {
  return useRouteMutation(visitRoutes[name], { ...callbacks, invalidates: VISIT_QUERY_ROUTES })
}

export function useCacheVisit(): (visit: Visit) => void {
  const { cache } = useRuntime()
  return (visit) =>
    cache.prime(getRouteKey(visitRoutes.getVisit, { params: { id: visit.id } }), visit)
}

/** Returns to the list if it is already in the stack, because it and the scanner link to each other. */
export function useOpenTodaysVisitors(): () => void {
  const navigation = useAppNavigation()
  return () => navigation.navigate('TodaysVisitors', undefined, { pop: true })
}

export function useOpenVisit(screen: 'Visit' | 'InviteVisitor' = 'Visit'): (visit: Visit) => void {
  const navigation = useAppNavigation()
  const cacheVisit = useCacheVisit()
  return (visit) => {
    cacheVisit(visit)
    navigation.navigate(screen, { visitId: visit.id })
  }
}
