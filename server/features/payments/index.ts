import { paymentRoutes } from '@oriel/contract/payments/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const paymentFeature: Feature = { routes: bindRoutes(paymentRoutes, {}) }
