import { type PeopleFilter, peopleRoutes, type Person } from '@oriel/contract/people/routes'

import { type PagedQuery, useRoutePages } from './api'

export function usePeople(query: PeopleFilter): PagedQuery<Person> {
  return useRoutePages(peopleRoutes.listPeople, { query }, { isSearch: true })
}
