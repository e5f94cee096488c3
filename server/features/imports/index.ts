import { importRoutes } from '@oriel/contract/imports/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const importFeature: Feature = { routes: bindRoutes(importRoutes, {}) }
