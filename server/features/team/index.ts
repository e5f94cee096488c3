import { teamRoutes } from '@oriel/contract/team/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { createUser } from './createUser'
import { eraseUser } from './eraseUser'
import { exportOwnData } from './exportOwnData'
import { deactivateUser, getHoldings } from './leavers'
import { updateUser } from './updateUser'
import { getUser, listUsers } from './users'
import { resendWelcomeMail, welcomeMailJob } from './welcomeMail'

export const teamFeature: Feature = {
  routes: bindRoutes(teamRoutes, {
    listUsers: ({ context, viewer, query }) => listUsers(context, viewer, query),
    getUser: ({ context, viewer, params }) => getUser(context, viewer, params.id),
    createUser: ({ context, viewer, body }) => createUser(context, viewer, body),
    updateUser: ({ context, viewer, params, body }) => updateUser(context, viewer, params.id, body),
    resendWelcomeMail: ({ context, viewer, params }) =>
      resendWelcomeMail(context, viewer, params.id),
    getHoldings: ({ context, viewer, params }) => getHoldings(context, viewer, params.id),
    deactivateUser: ({ context, viewer, params, body }) =>
      deactivateUser(context, viewer, params.id, body.successorId),
    eraseUser: ({ context, viewer, params }) => eraseUser(context, viewer, params.id),
    downloadOwnData: ({ context, viewer }) => exportOwnData(context, viewer)
  }),
  jobs: [welcomeMailJob]
}
