import { plannedChangeRoutes } from '@oriel/contract/plannedChanges/routes'

import { buildPlannedChangeBody, createPlannedChange } from '../../fixtures/plannedChanges'
import { type AccessExpectations, HALDEN, SIGNED_IN, STAFF } from '../expectations'

const READERS = [...HALDEN, ...STAFF]

export const expectations: AccessExpectations = {
  routes: [
    {
      route: plannedChangeRoutes.listPlannedChanges,
      allowed: SIGNED_IN,
      markerVisibleTo: READERS,
      createInput: async (server) => ({ marker: (await createPlannedChange(server)).id })
    },
    {
      route: plannedChangeRoutes.createPlannedChange,
      allowed: STAFF,
      createInput: async (server) => ({ body: await buildPlannedChangeBody(server) })
    },
    {
      route: plannedChangeRoutes.cancelPlannedChange,
      allowed: STAFF,
      createInput: async (server) => ({ params: await createPlannedChange(server) })
    }
  ],
  events: [
    {
      type: 'plannedChange.updated',
      recipients: READERS,
      prepare: async (server) => ({
        trigger: () => createPlannedChange(server),
        changedQueries: [[plannedChangeRoutes.listPlannedChanges]]
      })
    }
  ]
}
