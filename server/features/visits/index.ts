import { visitRoutes } from '@oriel/contract/visits/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const visitFeature: Feature = { routes: bindRoutes(visitRoutes, {}) }
