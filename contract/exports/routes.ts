import { z } from 'zod'

import { defineRoutes } from '../route'
import { EXPORT_KINDS, exportRangeSchema } from './schemas'

export const exportRoutes = defineRoutes({
  exportRecords: {
    method: 'GET',
    path: '/exports/:kind',
    summary: 'Download people, staff, units, requests, bookings or visits as CSV',
    access: ['management'],
    params: z.object({ kind: z.enum(EXPORT_KINDS) }),
    query: exportRangeSchema,
    response: 'file'
  }
})
