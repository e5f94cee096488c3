import { membershipRoutes } from '@oriel/contract/memberships/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const membershipFeature: Feature = { routes: bindRoutes(membershipRoutes, {}) }
