import { z } from 'zod'

import { idParamsSchema, idSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  accessEntitlementSchema,
  headcountSchema,
  parkingEntitlementSchema,
  unitSchema,
  unitStatusChangeSchema,
  unitStatusInputSchema
} from './schemas'

export const officeRoutes = defineRoutes({
  listUnits: {
    method: 'GET',
    path: '/units',
    summary: "List the company's units, or every unit for staff",
    access: ALL_ROLES,
    response: pageSchema(unitSchema)
  },
  getUnit: {
    method: 'GET',
    path: '/units/:id',
    summary: 'Read one unit',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: unitSchema
  },
  setUnitStatus: {
    method: 'PUT',
    path: '/units/:id/status',
    summary: "Change a unit's status now",
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: unitStatusInputSchema,
    response: unitSchema
  },
  listUnitStatusChanges: {
    method: 'GET',
    path: '/units/:id/status-history',
    summary: "List a unit's status changes, newest first",
    access: ALL_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: pageSchema(unitStatusChangeSchema)
  },
  listHeadcounts: {
    method: 'GET',
    path: '/headcounts',
    summary: "List the number of each company's active users",
    access: STAFF_ROLES,
    response: pageSchema(headcountSchema)
  },
  listParking: {
    method: 'GET',
    path: '/parking',
    summary: 'List parking bays and permits',
    access: ALL_ROLES,
    query: z.object({ companyId: idSchema.optional() }),
    response: pageSchema(parkingEntitlementSchema)
  },
  listAccessEntitlements: {
    method: 'GET',
    path: '/me/access',
    summary: 'List the zones that the signed-in tenant may enter, with their hours',
    access: TENANT_ROLES,
    response: pageSchema(accessEntitlementSchema)
  }
})
