import { auditRoutes } from '@oriel/contract/audit/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { listAuditEntries } from './auditLog'

export const auditFeature: Feature = {
  routes: bindRoutes(auditRoutes, {
    listAuditEntries: ({ context, query }) => listAuditEntries(context, query)
  })
}
