import { z } from 'zod'

import { dateSchema, idParamsSchema, textSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  visitCountsSchema,
  visitFilterSchema,
  visitGroupInputSchema,
  visitInputSchema,
  visitSchema,
  walkInInputSchema
} from './schemas'

/** The capacity of the largest QR code, so that any scan gets a verdict instead of a field error. */
const MAX_SCANNED_LENGTH = 7089

const passParamsSchema = z.object({ passToken: textSchema(100) })

export const visitRoutes = defineRoutes({
  listVisits: {
    method: 'GET',
    path: '/visits',
    summary: "List one's own visits, the company's for an admin, or all for staff",
    access: ALL_ROLES,
    query: pageQuerySchema.extend(visitFilterSchema.shape),
    response: pageSchema(visitSchema)
  },
  getVisit: {
    method: 'GET',
    path: '/visits/:id',
    summary: 'Read one visit with its pass',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: visitSchema
  },
  createVisit: {
    method: 'POST',
    path: '/visits',
    summary: 'Invite one visitor',
    access: TENANT_ROLES,
    body: visitInputSchema,
    response: visitSchema
  },
  createVisitGroup: {
    method: 'POST',
    path: '/visits/groups',
    summary: 'Invite several visitors for the same window, each with a pass',
    access: TENANT_ROLES,
    body: visitGroupInputSchema,
    response: pageSchema(visitSchema)
  },
  cancelVisit: {
    method: 'POST',
    path: '/visits/:id/cancel',
    summary: 'Cancel an expected visit, which revokes its pass',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: visitSchema
  },
  scanPass: {
    method: 'POST',
    path: '/visits/scan',
    summary: 'Mark a visit arrived by its QR payload or its eight-character code',
    access: STAFF_ROLES,
    body: z.object({ code: z.string().max(MAX_SCANNED_LENGTH) }),
    response: visitSchema
  },
  checkInVisit: {
    method: 'POST',
    path: '/visits/:id/check-in',
    summary: "Mark one of today's visits arrived without its pass, also outside its window",
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: visitSchema
  },
  checkOutVisit: {
    method: 'POST',
    path: '/visits/:id/check-out',
    summary: 'Record that a visitor has left',
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: visitSchema
  },
  createWalkIn: {
    method: 'POST',
    path: '/visits/walk-ins',
    summary: 'Check in a visitor who has no invitation',
    access: STAFF_ROLES,
    body: walkInInputSchema,
    response: visitSchema
  },
  getVisitCounts: {
    method: 'GET',
    path: '/visits/counts',
    summary: "Count a day's visitors, those still due, and those on site now",
    access: STAFF_ROLES,
    query: z.object({ date: dateSchema.optional() }),
    response: visitCountsSchema
  },
  getOnSitePage: {
    method: 'GET',
    path: '/visits/on-site',
    summary: 'Get the visitors on site as a printable HTML page',
    access: STAFF_ROLES,
    response: 'file'
  },
  getPassPage: {
    method: 'GET',
    path: '/pass/:passToken',
    summary: "Get a visitor's pass as a printable HTML page",
    access: 'public',
    params: passParamsSchema,
    response: 'file'
  },
  getPassCalendarFile: {
    method: 'GET',
    path: '/pass/:passToken/calendar',
    summary: 'Get an expected visit as an iCalendar file',
    access: 'public',
    params: passParamsSchema,
    response: 'file'
  }
})
