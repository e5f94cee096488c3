import { notificationRoutes } from '@oriel/contract/notifications/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const notificationFeature: Feature = { routes: bindRoutes(notificationRoutes, {}) }
