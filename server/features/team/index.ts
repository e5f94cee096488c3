import { teamRoutes } from '@oriel/contract/team/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const teamFeature: Feature = { routes: bindRoutes(teamRoutes, {}) }
