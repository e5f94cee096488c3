import { idParamsSchema, idSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { photoQuerySchema } from '../photos/routes'
import { ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  requestAssignmentSchema,
  requestInputSchema,
  requestNoteInputSchema,
  requestRatingSchema,
  requestStatusInputSchema
} from './inputs'
import {
  queueFilterSchema,
  requestCountsSchema,
  requestDetailSchema,
  requestFilterSchema,
  serviceRequestSchema
} from './schemas'

export const requestRoutes = defineRoutes({
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: "List requests, newest first: a member's own, an admin's company's, or all for staff",
    access: ALL_ROLES,
    query: pageQuerySchema.extend(requestFilterSchema.shape),
    response: pageSchema(serviceRequestSchema)
  },
  listQueue: {
    method: 'GET',
    path: '/requests/queue',
    summary: 'List open requests by preferred time, or closed ones with the latest first',
    access: STAFF_ROLES,
    query: pageQuerySchema.extend(queueFilterSchema.shape),
    response: pageSchema(serviceRequestSchema)
  },
  countOpenRequests: {
    method: 'GET',
    path: '/requests/counts',
    summary: 'Count open requests',
    access: ALL_ROLES,
    query: requestFilterSchema.omit({ search: true }),
    response: requestCountsSchema
  },
  createRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Submit a request or, as staff, file one for a tenant',
    access: ALL_ROLES,
    body: requestInputSchema,
    response: requestDetailSchema
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'Read a request with its timeline',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: requestDetailSchema
  },
  getRequestPhoto: {
    method: 'GET',
    path: '/requests/:id/photo',
    summary: "Download a request's photo",
    access: ALL_ROLES,
    params: idParamsSchema,
    query: photoQuerySchema,
    response: 'file'
  },
  getRequestEventPhoto: {
    method: 'GET',
    path: '/requests/:id/events/:eventId/photo',
    summary: 'Download the photo of a status change or a note',
    access: ALL_ROLES,
    params: idParamsSchema.extend({ eventId: idSchema }),
    query: photoQuerySchema,
    response: 'file'
  },
  setRequestStatus: {
    method: 'PUT',
    path: '/requests/:id/status',
    summary: 'Accept, start, finish or reject a request',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: requestStatusInputSchema,
    response: requestDetailSchema
  },
  cancelRequest: {
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: "Cancel the caller's own request while it is submitted",
    access: TENANT_ROLES,
    params: idParamsSchema,
    response: requestDetailSchema
  },
  assignRequest: {
    method: 'PUT',
    path: '/requests/:id/assignee',
    summary: 'Assign an open request to a staff member, or to nobody',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: requestAssignmentSchema,
    response: requestDetailSchema
  },
  addRequestNote: {
    method: 'POST',
    path: '/requests/:id/notes',
    summary: 'Add a note for the tenant, or for staff only',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: requestNoteInputSchema,
    response: requestDetailSchema
  },
  rateRequest: {
    method: 'PUT',
    path: '/requests/:id/rating',
    summary: "Rate the caller's own request once it is done",
    access: TENANT_ROLES,
    params: idParamsSchema,
    body: requestRatingSchema,
    response: requestDetailSchema
  }
})
