import { officeRoutes } from '@oriel/contract/office/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { listAccessEntitlements, listParking } from './entitlements'
import { alertOverdueUnitsJob } from './overdueUnits'
import { listHeadcounts } from './recipients'
import { listUnitStatusChanges } from './statusHistory'
import { getUnit, listUnits } from './units'
import { setUnitStatus } from './unitStatus'

export const officeFeature: Feature = {
  routes: bindRoutes(officeRoutes, {
    listUnits: ({ context, viewer }) => listUnits(context, viewer).then(toSinglePage),
    getUnit: ({ context, viewer, params }) => getUnit(context, viewer, params.id),
    setUnitStatus: ({ context, viewer, params, body }) =>
      setUnitStatus(context, viewer, params.id, body),
    listUnitStatusChanges: ({ context, viewer, params, query }) =>
      listUnitStatusChanges(context, viewer, params.id, query),
    listHeadcounts: ({ context }) => listHeadcounts(context).then(toSinglePage),
    listParking: ({ context, viewer, query }) =>
      listParking(context, viewer, query.companyId).then(toSinglePage),
    listAccessEntitlements: ({ context, viewer }) =>
      listAccessEntitlements(context, viewer).then(toSinglePage)
  }),
  jobs: [alertOverdueUnitsJob],
  cardLoaders: { unit: getUnit }
}
