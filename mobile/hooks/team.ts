import { teamRoutes } from '@oriel/contract/team/routes'
import type { User, UserFilter } from '@oriel/contract/team/schemas'

import { TEAM_QUERY_ROUTES } from '@/lib/events/team'

import {
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useFileExport,
  useRouteMutation,
  useRoutePages,
  useRouteQuery
} from './api'

type Routes = typeof teamRoutes

export function useUsers({ search, ...filter }: UserFilter): PagedQuery<User> {
  const query = search ? { ...filter, search } : filter
  return useRoutePages(teamRoutes.listUsers, { query }, { isSearch: Boolean(search) })
}

export function useUser(id: string): RouteQuery<Routes['getUser']> {
  return useRouteQuery(teamRoutes.getUser, { params: { id } })
}

/** No event keeps the counts current, so they are fetched on every mount, like a search. */
export function useHoldings(id: string): RouteQuery<Routes['getHoldings']> {
  return useRouteQuery(teamRoutes.getHoldings, { params: { id } }, { isSearch: true })
}

export function useTeamMutation<Name extends keyof Routes>(
  name: Name,
  callbacks?: RouteMutationCallbacks<Routes[Name]>
): RouteMutation<Routes[Name]> {
  return useRouteMutation(teamRoutes[name], { ...callbacks, invalidates: TEAM_QUERY_ROUTES })
}

export function useOwnDataDownload(): { startDownload: () => void; isPending: boolean } {
  const { mutate, isPending } = useFileExport(teamRoutes.downloadOwnData)
  const file = { input: {}, name: 'oriel-my-data.json', mimeType: 'application/json' }
  return { startDownload: () => mutate(file), isPending }
}
