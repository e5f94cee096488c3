import { amenityRoutes } from '@oriel/contract/amenities/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const amenityFeature: Feature = { routes: bindRoutes(amenityRoutes, {}) }
