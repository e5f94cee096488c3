import { roomRoutes } from '@oriel/contract/rooms/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const roomFeature: Feature = { routes: bindRoutes(roomRoutes, {}) }
