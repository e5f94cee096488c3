import { membershipRoutes } from '@oriel/contract/memberships/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import {
  approveMembership,
  declineMembership,
  listMemberships,
  setMembershipRevoked
} from './administration'
import { listPaidCharges, payMembership } from './cardCharges'
import { setScheduledChange } from './changes'
import { scanGymPass } from './facilities'
import { renewStoreMembershipsJob, reviewMembershipsJob } from './jobs'
import { joinPlan, withdrawMembership } from './join'
import { getMembershipOverview } from './overview'
import { createPlan, listPlans, setPlanArchived, updatePlan } from './plans'
import { submitStoreReceipt } from './storePurchases'
import { membershipUserData } from './userData'

export const membershipFeature: Feature = {
  routes: bindRoutes(membershipRoutes, {
    listPlans: ({ context, viewer }) => listPlans(context, viewer).then(toSinglePage),
    createPlan: ({ context, viewer, body }) => createPlan(context, viewer, body),
    updatePlan: ({ context, viewer, params, body }) => updatePlan(context, viewer, params.id, body),
    setPlanArchived: ({ context, viewer, params, body }) =>
      setPlanArchived(context, viewer, params.id, body.isArchived),
    getMembershipOverview: ({ context, viewer }) => getMembershipOverview(context, viewer),
    joinPlan: ({ context, viewer, body }) => joinPlan(context, viewer, body),
    withdrawMembership: ({ context, viewer, params }) =>
      withdrawMembership(context, viewer, params.id),
    scheduleMembershipChange: ({ context, viewer, params, body }) =>
      setScheduledChange(context, viewer, params.id, body),
    undoMembershipChange: ({ context, viewer, params }) =>
      setScheduledChange(context, viewer, params.id, null),
    submitStoreReceipt: ({ context, viewer, params, body }) =>
      submitStoreReceipt(context, viewer, params.id, body.receipt),
    payMembership: ({ context, viewer }) => payMembership(context, viewer),
    listMembershipReceipts: ({ context, viewer, query }) => listPaidCharges(context, viewer, query),
    listMemberships: ({ context, viewer, query }) => listMemberships(context, viewer, query),
    approveMembership: ({ context, viewer, params, query }) =>
      approveMembership(context, viewer, params.id, query.planId),
    declineMembership: ({ context, viewer, params, body }) =>
      declineMembership(context, viewer, params.id, body.note),
    setMembershipRevoked: ({ context, viewer, params, body }) =>
      setMembershipRevoked(context, viewer, params.id, body.isRevoked),
    scanGymPass: ({ context, body }) => scanGymPass(context, body.code)
  }),
  jobs: [reviewMembershipsJob, renewStoreMembershipsJob],
  userData: membershipUserData
}
