import { managementRoutes } from '@oriel/contract/management/routes'
import { peopleRoutes } from '@oriel/contract/people/routes'
import { teamRoutes } from '@oriel/contract/team/routes'

import { TEST_LOGINS } from '../../../dev/server/testLogins'
import { getCompanyId } from '../../fixtures/management'
import { createEmail, createUser, deactivateUser, getUserId } from '../../fixtures/team'
import { type AccessExpectations, SIGNED_IN, STAFF } from '../expectations'

const READERS = { allowed: ['admin', ...STAFF], notFound: ['otherAdmin'] }
const CREATORS = { allowed: ['admin', 'reception', 'management'], notFound: ['otherAdmin'] }
const EDITORS = { allowed: ['admin', 'management'], notFound: ['otherAdmin'] }

const createMemberInput = async (server) => ({ params: { id: await getUserId(server) } })

export const expectations: AccessExpectations = {
  routes: [
    {
      route: teamRoutes.listUsers,
      allowed: ['admin', 'otherAdmin', ...STAFF],
      markerVisibleTo: READERS.allowed,
      createInput: async (server) => ({
        query: { companyId: await getCompanyId(server) },
        marker: TEST_LOGINS.member
      })
    },
    { route: teamRoutes.getUser, ...READERS, createInput: createMemberInput },
    {
      route: teamRoutes.createUser,
      ...CREATORS,
      createInput: async (server) => ({
        body: { name: 'Robin Quast', email: createEmail(), companyId: await getCompanyId(server) }
      })
    },
    { route: teamRoutes.updateUser, ...EDITORS, createInput: createMemberInput },
    { route: teamRoutes.resendWelcomeMail, ...CREATORS, createInput: createMemberInput },
    { route: teamRoutes.getHoldings, ...EDITORS, createInput: createMemberInput },
    {
      route: teamRoutes.deactivateUser,
      ...EDITORS,
      createInput: async (server) => ({ params: await createUser(server) })
    },
    {
      route: teamRoutes.eraseUser,
      allowed: ['management'],
      async createInput(server) {
        const user = await createUser(server)
        await deactivateUser(server, user.id)
        return { params: user }
      }
    },
    {
      route: teamRoutes.downloadOwnData,
      allowed: SIGNED_IN,
      markerVisibleTo: ['member'],
      createInput: () => ({ marker: TEST_LOGINS.member })
    }
  ],
  events: [
    {
      type: 'team.updated',
      recipients: READERS.allowed,
      prepare: async (server) => ({
        trigger: () => createUser(server, { role: 'admin' }),
        changedQueries: [
          [teamRoutes.listUsers],
          [teamRoutes.getUser, { params: { id: await getUserId(server, 'admin') } }],
          [peopleRoutes.listPeople],
          [managementRoutes.listCompanies]
        ]
      })
    }
  ]
}
