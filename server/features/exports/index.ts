import { exportRoutes } from '@oriel/contract/exports/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { exportRecords } from './exportRecords'

export const exportFeature: Feature = {
  routes: bindRoutes(exportRoutes, {
    exportRecords: ({ context, viewer, params, query }) =>
      exportRecords(context, viewer, params.kind, query)
  })
}
