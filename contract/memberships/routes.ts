import { z } from 'zod'

import { idParamsSchema, idSchema, requiredTextSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { paymentSchema } from '../payments/schemas'
import { type AccessRole, ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  declineInputSchema,
  joinInputSchema,
  membershipChangeSchema,
  membershipChargeSchema,
  membershipFilterSchema,
  membershipOverviewSchema,
  membershipSchema,
  passHolderSchema,
  planInputSchema,
  planSchema
} from './schemas'

const MEMBERSHIP_MANAGER_ROLES: readonly AccessRole[] = ['admin', 'management']

const planRoutes = defineRoutes({
  listPlans: {
    method: 'GET',
    path: '/membership-plans',
    summary: 'List the offered plans by price. Management also gets the archived ones',
    access: ALL_ROLES,
    response: pageSchema(planSchema)
  },
  createPlan: {
    method: 'POST',
    path: '/membership-plans',
    summary: 'Add a plan',
    access: ['management'],
    body: planInputSchema.extend({ id: idSchema.optional() }),
    response: planSchema
  },
  updatePlan: {
    method: 'PUT',
    path: '/membership-plans/:id',
    summary: 'Change a plan. Its current members keep their price',
    access: ['management'],
    params: idParamsSchema,
    body: planInputSchema,
    response: planSchema
  },
  setPlanArchived: {
    method: 'PUT',
    path: '/membership-plans/:id/archived',
    summary: 'Archive or restore a plan. Its current members keep it',
    access: ['management'],
    params: idParamsSchema,
    body: z.object({ isArchived: z.boolean() }),
    response: planSchema
  }
})

const memberRoutes = defineRoutes({
  getMembershipOverview: {
    method: 'GET',
    path: '/me/membership',
    summary: "Read the signed-in tenant's membership, with its access pass while it is active",
    access: TENANT_ROLES,
    response: membershipOverviewSchema
  },
  joinPlan: {
    method: 'POST',
    path: '/memberships',
    summary: 'Create a pending membership, or resume the one that is pending',
    access: TENANT_ROLES,
    body: joinInputSchema,
    response: membershipSchema
  },
  withdrawMembership: {
    method: 'POST',
    path: '/memberships/:id/withdraw',
    summary: "Close the member's own pending membership",
    access: TENANT_ROLES,
    params: idParamsSchema,
    response: membershipSchema
  },
  scheduleMembershipChange: {
    method: 'PUT',
    path: '/memberships/:id/scheduled-change',
    summary: 'Change the plan, pause, resume or end at the start of next month',
    access: TENANT_ROLES,
    params: idParamsSchema,
    body: membershipChangeSchema,
    response: membershipSchema
  },
  undoMembershipChange: {
    method: 'DELETE',
    path: '/memberships/:id/scheduled-change',
    summary: 'Remove the change that the member scheduled',
    access: TENANT_ROLES,
    params: idParamsSchema,
    response: membershipSchema
  },
  submitStoreReceipt: {
    method: 'POST',
    path: '/memberships/:id/store-receipt',
    summary: 'Verify a store receipt, and apply its purchase to the membership',
    access: TENANT_ROLES,
    params: idParamsSchema,
    body: z.object({ receipt: requiredTextSchema(20_000) }),
    response: membershipSchema
  },
  payMembership: {
    method: 'POST',
    path: '/me/membership/pay',
    summary: "Start the card payment that is due for the signed-in tenant's membership",
    access: TENANT_ROLES,
    response: paymentSchema
  },
  listMembershipReceipts: {
    method: 'GET',
    path: '/me/membership/receipts',
    summary: "List the signed-in tenant's paid card charges, newest first",
    access: TENANT_ROLES,
    query: pageQuerySchema,
    response: pageSchema(membershipChargeSchema)
  }
})

export const membershipRoutes = defineRoutes({
  ...planRoutes,
  ...memberRoutes,
  listMemberships: {
    method: 'GET',
    path: '/memberships',
    summary: "List the memberships on the company's invoice, or every membership for management",
    access: MEMBERSHIP_MANAGER_ROLES,
    query: pageQuerySchema.extend(membershipFilterSchema.shape),
    response: pageSchema(membershipSchema)
  },
  approveMembership: {
    method: 'POST',
    path: '/memberships/:id/approve',
    summary: "Start a pending membership on the company's invoice",
    access: ['admin'],
    params: idParamsSchema,
    /** `planId` is the plan that the admin saw. Another stored plan answers 409. */
    query: z.object({ planId: idSchema.optional() }),
    response: membershipSchema
  },
  declineMembership: {
    method: 'POST',
    path: '/memberships/:id/decline',
    summary: "Refuse a pending membership on the company's invoice",
    access: ['admin'],
    params: idParamsSchema,
    body: declineInputSchema,
    response: membershipSchema
  },
  setMembershipRevoked: {
    method: 'PUT',
    path: '/memberships/:id/revoked',
    summary: "End another person's membership at the start of next month, or undo that",
    access: MEMBERSHIP_MANAGER_ROLES,
    params: idParamsSchema,
    body: z.object({ isRevoked: z.boolean() }),
    response: membershipSchema
  },
  scanGymPass: {
    method: 'POST',
    path: '/memberships/scan',
    summary: 'Check an access pass against its membership and the opening hours',
    access: STAFF_ROLES,
    body: z.object({ code: requiredTextSchema(200) }),
    response: passHolderSchema
  }
})
