import { pageQuerySchema, pageSchema } from '../pagination'
import { defineRoutes } from '../route'
import { auditEntrySchema, auditFilterSchema } from './schemas'

export const auditRoutes = defineRoutes({
  listAuditEntries: {
    method: 'GET',
    path: '/audit-entries',
    summary: 'Search the audit log, newest first',
    access: ['management'],
    query: pageQuerySchema.extend(auditFilterSchema.shape),
    response: pageSchema(auditEntrySchema)
  }
})
