import { reportRoutes } from '@oriel/contract/reports/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { getReport } from './report'

export const reportFeature: Feature = {
  routes: bindRoutes(reportRoutes, {
    getReport: ({ context, query }) => getReport(context, query.period)
  })
}
