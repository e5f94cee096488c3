import { plannedChangeRoutes } from '@oriel/contract/plannedChanges/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const plannedChangeFeature: Feature = { routes: bindRoutes(plannedChangeRoutes, {}) }
