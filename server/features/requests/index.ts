import { requestRoutes } from '@oriel/contract/requests/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const requestFeature: Feature = { routes: bindRoutes(requestRoutes, {}) }
