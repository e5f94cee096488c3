import { noticeRoutes } from '@oriel/contract/notices/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const noticeFeature: Feature = { routes: bindRoutes(noticeRoutes, {}) }
