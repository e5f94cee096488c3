import { reportRoutes } from '@oriel/contract/reports/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const reportFeature: Feature = { routes: bindRoutes(reportRoutes, {}) }
