import { exportRoutes } from '@oriel/contract/exports/routes'

import type { AccessExpectations } from '../expectations'

export const expectations: AccessExpectations = {
  routes: [
    {
      route: exportRoutes.exportRecords,
      allowed: ['management'],
      createInput: () => ({
        params: { kind: 'requests' },
        query: { from: '2027-06-01', to: '2027-06-30' }
      })
    }
  ],
  events: []
}
