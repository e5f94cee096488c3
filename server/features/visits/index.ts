import { visitRoutes } from '@oriel/contract/visits/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { checkInVisit, checkOutVisit, scanPass } from './arrivals'
import { cancelVisit } from './cancelVisit'
import { createVisit, createVisitGroup, createWalkIn } from './createVisits'
import { visitorRetentionJob } from './erasure'
import { getOnSitePage } from './onSitePage'
import { cancellationMailJob, passMailJob } from './passMail'
import { getPassCalendarFile, getPassPage } from './passPage'
import { visitUserData } from './userData'
import { countVisits, listVisits } from './visitLists'
import { getVisit } from './visitRows'

export const visitFeature: Feature = {
  routes: bindRoutes(visitRoutes, {
    listVisits: ({ context, viewer, query }) => listVisits(context, viewer, query),
    getVisit: ({ context, viewer, params }) => getVisit(context, viewer, params.id),
    createVisit: ({ context, viewer, body }) => createVisit(context, viewer, body),
    createVisitGroup: ({ context, viewer, body }) =>
      createVisitGroup(context, viewer, body).then(toSinglePage),
    cancelVisit: ({ context, viewer, params }) => cancelVisit(context, viewer, params.id),
    scanPass: ({ context, viewer, body }) => scanPass(context, viewer, body.code),
    checkInVisit: ({ context, viewer, params }) => checkInVisit(context, viewer, params.id),
    checkOutVisit: ({ context, viewer, params }) => checkOutVisit(context, viewer, params.id),
    createWalkIn: ({ context, viewer, body }) => createWalkIn(context, viewer, body),
    getVisitCounts: ({ context, query }) => countVisits(context, query.date),
    getOnSitePage: ({ context, viewer }) => getOnSitePage(context, viewer.locale),
    getPassPage,
    getPassCalendarFile
  }),
  jobs: [passMailJob, cancellationMailJob, visitorRetentionJob],
  cardLoaders: { visit: getVisit },
  userData: visitUserData
}
