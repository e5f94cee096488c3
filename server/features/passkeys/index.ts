import { passkeyRoutes } from '@oriel/contract/passkeys/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const passkeyFeature: Feature = { routes: bindRoutes(passkeyRoutes, {}) }
