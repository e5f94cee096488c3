import { membershipRoutes as routes } from '@oriel/contract/memberships/routes'
import type {
  Membership,
  MembershipCharge,
  MembershipFilter,
  MembershipPlan
} from '@oriel/contract/memberships/schemas'

import {
  type ListQuery,
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useRouteList,
  useRouteMutation,
  useRoutePages,
  useRouteQuery
} from './api'

type Routes = typeof routes
type PlanOperation = 'createPlan' | 'updatePlan' | 'setPlanArchived'
type MembershipOperation =
  | 'joinPlan'
  | 'withdrawMembership'
  | 'scheduleMembershipChange'
  | 'undoMembershipChange'
  | 'approveMembership'
  | 'declineMembership'
  | 'setMembershipRevoked'

export function usePlans(): ListQuery<MembershipPlan> {
  return useRouteList(routes.listPlans, {})
}

export function usePlanMutation<Name extends PlanOperation>(
  name: Name,
  callbacks: RouteMutationCallbacks<Routes[Name]>
): RouteMutation<Routes[Name]> {
  return useRouteMutation(routes[name], { ...callbacks, invalidates: [routes.listPlans] })
}

export function useMembershipOverview(): RouteQuery<Routes['getMembershipOverview']> {
  return useRouteQuery(routes.getMembershipOverview, {})
}

export function useMemberships(filter: MembershipFilter): PagedQuery<Membership> {
  const options = { isSearch: Boolean(filter.search) }
  return useRoutePages(routes.listMemberships, { query: filter }, options)
}

export function useMembershipMutation<Name extends MembershipOperation>(
  name: Name,
  callbacks?: RouteMutationCallbacks<Routes[Name]>
): RouteMutation<Routes[Name]> {
  return useRouteMutation(routes[name], {
    ...callbacks,
    invalidates: [routes.getMembershipOverview, routes.listMemberships]
  })
}

export function useMembershipReceipts(): PagedQuery<MembershipCharge> {
  return useRoutePages(routes.listMembershipReceipts, { query: {} })
}

/** The scan result shows every error itself. */
export function useScanGymPass(): RouteMutation<Routes['scanGymPass']> {
  return useRouteMutation(routes.scanGymPass, { onError: () => true })
}
