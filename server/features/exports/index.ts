import { exportRoutes } from '@oriel/contract/exports/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const exportFeature: Feature = { routes: bindRoutes(exportRoutes, {}) }
