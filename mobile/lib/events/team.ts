import { noticeRoutes } from '@oriel/contract/notices/routes'
import { officeRoutes } from '@oriel/contract/office/routes'
import { peopleRoutes } from '@oriel/contract/people/routes'
import type { Route } from '@oriel/contract/route'
import type { teamEvents } from '@oriel/contract/team/events'
import { teamRoutes } from '@oriel/contract/team/routes'

import { DIRECTORY_QUERY_ROUTES } from './management'
import type { EventHandlers } from './types'

/** Admins, headcounts, disruption report counts and the setup progress are derived from users. */
export const TEAM_QUERY_ROUTES: Route[] = [
  teamRoutes.listUsers,
  teamRoutes.getUser,
  peopleRoutes.listPeople,
  officeRoutes.listHeadcounts,
  noticeRoutes.listReportCounts,
  ...DIRECTORY_QUERY_ROUTES
]

export const teamEventHandlers: EventHandlers<keyof typeof teamEvents> = {
  'team.updated': (_event, { cache }) => cache.invalidateRoutes(TEAM_QUERY_ROUTES)
}
