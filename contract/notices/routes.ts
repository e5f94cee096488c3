import { z } from 'zod'

import { idParamsSchema, idSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  NOTICE_VIEWS,
  noticeInputSchema,
  noticeResolutionSchema,
  noticeSchema,
  noticeSummarySchema,
  noticeUpdateInputSchema,
  unitReportCountSchema
} from './schemas'

export const noticeRoutes = defineRoutes({
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'List the notices that affect the company, or every notice for staff, newest first',
    access: ALL_ROLES,
    query: pageQuerySchema.extend({ view: z.enum(NOTICE_VIEWS).optional() }),
    response: pageSchema(noticeSummarySchema)
  },
  getNotice: {
    method: 'GET',
    path: '/notices/:id',
    summary: 'Read a notice with its updates',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: noticeSchema
  },
  createNotice: {
    method: 'POST',
    path: '/notices',
    summary: 'Post an announcement, planned works or a disruption',
    access: STAFF_ROLES,
    body: noticeInputSchema,
    response: noticeSchema
  },
  addNoticeUpdate: {
    method: 'POST',
    path: '/notices/:id/updates',
    summary: 'Add an update to an open notice',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: noticeUpdateInputSchema,
    response: noticeSchema
  },
  resolveNotice: {
    method: 'POST',
    path: '/notices/:id/resolve',
    summary: 'Resolve a notice',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: noticeResolutionSchema,
    response: noticeSchema
  },
  saveReport: {
    method: 'PUT',
    path: '/notices/:id/report',
    summary: 'Report that an open disruption affects the signed-in tenant in a unit',
    access: TENANT_ROLES,
    params: idParamsSchema,
    body: z.object({ unitId: idSchema })
  },
  deleteReport: {
    method: 'DELETE',
    path: '/notices/:id/report',
    summary: "Withdraw the signed-in tenant's report",
    access: TENANT_ROLES,
    params: idParamsSchema
  },
  sendFeedback: {
    method: 'POST',
    path: '/notices/:id/feedback',
    summary: 'Answer "Working again?". A negative answer is sent to the desk as a chat message',
    access: TENANT_ROLES,
    params: idParamsSchema,
    body: z.object({ isWorking: z.boolean() }),
    response: z.object({ conversationId: z.string().nullable() })
  },
  listReportCounts: {
    method: 'GET',
    path: '/disruption-report-counts',
    summary: 'Count, per unit, the users who report an open disruption',
    access: STAFF_ROLES,
    response: pageSchema(unitReportCountSchema)
  }
})
