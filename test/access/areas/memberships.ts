import { amenityRoutes } from '@oriel/contract/amenities/routes'
import { membershipRoutes as routes } from '@oriel/contract/memberships/routes'
import { officeRoutes } from '@oriel/contract/office/routes'

import { callAsManagement } from '../../fixtures/management'
import {
  buildStoreReceiptInput,
  closeMemberships,
  createApprovedMembership,
  createCardMembership,
  getOwnMembership,
  GYM_PLAN_ID,
  joinPlan,
  offerAmenities,
  payByCard
} from '../../fixtures/memberships'
import { type AccessExpectations, SIGNED_IN, STAFF, TENANTS } from '../expectations'

const PLAN = { name: 'Sauna', facilities: ['sauna'], monthlyCents: 2900 }
const OWNER_ONLY = { allowed: ['member'], notFound: TENANTS.filter((name) => name !== 'member') }
const OWN_ADMIN_ONLY = { allowed: ['admin'], notFound: ['otherAdmin'] }

const createPlan = (server) => callAsManagement(server, routes.createPlan, { body: PLAN })

/** Returns a `createInput` that gives `member` a new membership for each persona. */
function withMembership(createMembership, body?) {
  return async (server) => {
    await closeMemberships(server)
    return { params: await createMembership(server), body }
  }
}

/** Returns a `createInput` whose marker is the id of `member`'s membership. */
function withMarker(createMembership) {
  return async (server) => ({
    marker: ((await getOwnMembership(server)) ?? (await createMembership(server))).id
  })
}

export const expectations: AccessExpectations = {
  routes: [
    { route: routes.listPlans, allowed: SIGNED_IN },
    { route: routes.createPlan, allowed: ['management'], createInput: () => ({ body: PLAN }) },
    {
      route: routes.updatePlan,
      allowed: ['management'],
      createInput: async (server) => ({ params: await createPlan(server), body: PLAN })
    },
    {
      route: routes.setPlanArchived,
      allowed: ['management'],
      createInput: async (server) => ({
        params: await createPlan(server),
        body: { isArchived: true }
      })
    },
    {
      route: routes.getMembershipOverview,
      allowed: TENANTS,
      markerVisibleTo: ['member'],
      createInput: withMarker(joinPlan)
    },
    {
      route: routes.joinPlan,
      allowed: TENANTS,
      async createInput(server) {
        await offerAmenities(server)
        return { body: { planId: GYM_PLAN_ID } }
      }
    },
    { route: routes.withdrawMembership, ...OWNER_ONLY, createInput: withMembership(joinPlan) },
    {
      route: routes.scheduleMembershipChange,
      ...OWNER_ONLY,
      createInput: withMembership(createApprovedMembership, { type: 'pause' })
    },
    {
      route: routes.undoMembershipChange,
      ...OWNER_ONLY,
      createInput: withMembership(createApprovedMembership)
    },
    {
      route: routes.submitStoreReceipt,
      ...OWNER_ONLY,
      async createInput(server) {
        await closeMemberships(server)
        return buildStoreReceiptInput(server, await joinPlan(server, { billing: 'store' }))
      }
    },
    {
      route: routes.payMembership,
      allowed: TENANTS,
      async createInput(server, login) {
        if (TENANTS.includes(login)) await joinPlan(server, { login, billing: 'card' })
        return {}
      }
    },
    {
      route: routes.listMembershipReceipts,
      allowed: TENANTS,
      markerVisibleTo: ['member'],
      createInput: withMarker(createCardMembership)
    },
    {
      route: routes.listMemberships,
      allowed: ['admin', 'otherAdmin', 'management'],
      markerVisibleTo: ['admin', 'management'],
      createInput: withMarker(joinPlan)
    },
    { route: routes.approveMembership, ...OWN_ADMIN_ONLY, createInput: withMembership(joinPlan) },
    {
      route: routes.declineMembership,
      ...OWN_ADMIN_ONLY,
      createInput: withMembership(joinPlan, {})
    },
    {
      route: routes.setMembershipRevoked,
      allowed: ['admin', 'management'],
      notFound: ['otherAdmin'],
      createInput: withMembership(createApprovedMembership, { isRevoked: true })
    },
    {
      route: routes.scanGymPass,
      allowed: STAFF,
      async createInput(server) {
        if (!(await getOwnMembership(server))?.pass) await createApprovedMembership(server)
        return { body: { code: (await getOwnMembership(server)).pass.code } }
      }
    }
  ],
  events: [
    {
      type: 'membership.updated',
      recipients: ['admin', 'member', 'management'],
      prepare: async (server) => ({
        trigger: () => joinPlan(server),
        changedQueries: [[routes.listMemberships]]
      })
    },
    {
      type: 'membership.updated',
      recipients: ['member', 'management'],
      async prepare(server) {
        await joinPlan(server, { billing: 'card' })
        return {
          trigger: () => payByCard(server),
          changedQueries: [
            [routes.getMembershipOverview],
            [routes.listMembershipReceipts],
            [amenityRoutes.listAmenities],
            [officeRoutes.listAccessEntitlements]
          ]
        }
      }
    }
  ]
}
