import { auditRoutes } from '@oriel/contract/audit/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const auditFeature: Feature = { routes: bindRoutes(auditRoutes, {}) }
