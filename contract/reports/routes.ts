import { z } from 'zod'

import { defineRoutes } from '../route'
import { DEFAULT_REPORT_PERIOD, REPORT_PERIODS, reportSchema } from './schemas'

export const reportRoutes = defineRoutes({
  getReport: {
    method: 'GET',
    path: '/reports',
    summary: 'Read reply times, requests and room use for a period, with occupancy and arrears',
    access: ['management'],
    query: z.object({ period: z.enum(REPORT_PERIODS).default(DEFAULT_REPORT_PERIOD) }),
    response: reportSchema
  }
})
