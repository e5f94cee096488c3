import { auditRoutes } from '@oriel/contract/audit/routes'

import type { AccessExpectations } from '../expectations'

export const expectations: AccessExpectations = {
  routes: [
    {
      route: auditRoutes.listAuditEntries,
      allowed: ['management'],
      createInput: () => ({ query: { search: 'Reuter', entity: 'unit' } })
    }
  ],
  events: []
}
