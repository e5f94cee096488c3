import { plannedChangeRoutes } from '@oriel/contract/plannedChanges/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { cancelPlannedChange, createPlannedChange } from './planning'
import { listPlannedChanges } from './queries'
import { startPlannedChangesJob } from './startJob'

export const plannedChangeFeature: Feature = {
  routes: bindRoutes(plannedChangeRoutes, {
    listPlannedChanges: ({ context, viewer, query }) => listPlannedChanges(context, viewer, query),
    createPlannedChange: ({ context, viewer, body }) => createPlannedChange(context, viewer, body),
    cancelPlannedChange: ({ context, viewer, params }) =>
      cancelPlannedChange(context, viewer, params.id)
  }),
  jobs: [startPlannedChangesJob]
}
