import { visitRoutes } from '@oriel/contract/visits/routes'

import {
  createArrivedVisit,
  createVisit,
  CURRENT_WINDOW,
  DEFAULT_WINDOW,
  VISIT_BODY
} from '../../fixtures/visits'
import {
  type AccessExpectations,
  EVERYONE,
  KESTREL,
  SIGNED_IN,
  STAFF,
  TENANTS
} from '../expectations'

const VISIT_READERS = [...STAFF, 'member', 'admin']
const OTHER_TENANTS = ['colleague', ...KESTREL]

async function createVisitInput(server) {
  return { params: await createVisit(server) }
}

export const expectations: AccessExpectations = {
  routes: [
    {
      route: visitRoutes.listVisits,
      allowed: SIGNED_IN,
      markerVisibleTo: VISIT_READERS,
      async createInput(server) {
        const { id, hostId } = await createVisit(server)
        return { query: { userId: hostId }, marker: id }
      }
    },
    {
      route: visitRoutes.getVisit,
      allowed: VISIT_READERS,
      notFound: OTHER_TENANTS,
      createInput: createVisitInput
    },
    {
      route: visitRoutes.cancelVisit,
      allowed: VISIT_READERS,
      notFound: OTHER_TENANTS,
      createInput: createVisitInput
    },
    { route: visitRoutes.createVisit, allowed: TENANTS, createInput: () => ({ body: VISIT_BODY }) },
    {
      route: visitRoutes.createVisitGroup,
      allowed: TENANTS,
      createInput: () => ({ body: { ...DEFAULT_WINDOW, visitors: [{ visitorName: 'Ada' }] } })
    },
    {
      route: visitRoutes.scanPass,
      allowed: STAFF,
      createInput: async (server) => ({
        body: { code: (await createVisit(server, CURRENT_WINDOW)).passCode }
      })
    },
    { route: visitRoutes.checkInVisit, allowed: STAFF, createInput: createVisitInput },
    {
      route: visitRoutes.checkOutVisit,
      allowed: STAFF,
      createInput: async (server) => ({ params: await createArrivedVisit(server) })
    },
    {
      route: visitRoutes.createWalkIn,
      allowed: STAFF,
      createInput: async (server) => ({
        body: { visitorName: 'Ada', hostId: (await server.getClient('member')).user.id }
      })
    },
    { route: visitRoutes.getVisitCounts, allowed: STAFF },
    { route: visitRoutes.getOnSitePage, allowed: STAFF },
    { route: visitRoutes.getPassPage, allowed: EVERYONE, createInput: createVisitInput },
    { route: visitRoutes.getPassCalendarFile, allowed: EVERYONE, createInput: createVisitInput }
  ],
  events: [
    {
      type: 'visits.updated',
      recipients: VISIT_READERS,
      async prepare(server) {
        const params = { id: (await createVisit(server)).id }
        const reception = await server.getClient('reception')
        return {
          trigger: () => reception.call(visitRoutes.checkInVisit, { params }),
          changedQueries: [
            [visitRoutes.listVisits],
            [visitRoutes.getVisit, { params }],
            [visitRoutes.getVisitCounts]
          ]
        }
      }
    }
  ]
}
