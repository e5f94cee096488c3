import { authRoutes } from './auth/routes'
import { chatRoutes, inboxRoutes } from './chat/routes'
import { officeRoutes } from './office/routes'
import { peopleRoutes } from './people/routes'
import { photoRoutes } from './photos/routes'
import type { Route } from './route'
import { towerRoutes } from './tower/routes'

/** Every HTTP route of the API. */
export const routeTable: Route[] = [
  towerRoutes,
  authRoutes,
  peopleRoutes,
  photoRoutes,
  officeRoutes,
  chatRoutes,
  inboxRoutes
].flatMap((routes) => Object.values<Route>(routes))
