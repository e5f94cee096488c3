import { idParamsSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { ALL_ROLES, STAFF_ROLES } from '../roles'
import { defineRoutes } from '../route'
import { plannedChangeInputSchema, plannedChangeSchema } from './schemas'

export const plannedChangeRoutes = defineRoutes({
  listPlannedChanges: {
    method: 'GET',
    path: '/planned-changes',
    summary: 'List the status changes that have not started yet, earliest first',
    access: ALL_ROLES,
    query: pageQuerySchema,
    response: pageSchema(plannedChangeSchema)
  },
  createPlannedChange: {
    method: 'POST',
    path: '/planned-changes',
    summary: 'Change the status of one or more units, at once or at a later time',
    access: STAFF_ROLES,
    body: plannedChangeInputSchema,
    response: plannedChangeSchema
  },
  cancelPlannedChange: {
    method: 'POST',
    path: '/planned-changes/:id/cancel',
    summary: 'Cancel a status change before it starts',
    access: STAFF_ROLES,
    params: idParamsSchema
  }
})
