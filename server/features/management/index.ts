import { managementRoutes } from '@oriel/contract/management/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const managementFeature: Feature = { routes: bindRoutes(managementRoutes, {}) }
