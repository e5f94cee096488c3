import { reportRoutes } from '@oriel/contract/reports/routes'

import type { AccessExpectations } from '../expectations'

export const expectations: AccessExpectations = {
  routes: [
    {
      route: reportRoutes.getReport,
      allowed: ['management'],
      createInput: () => ({ query: { period: 'month' } })
    }
  ],
  events: []
}
