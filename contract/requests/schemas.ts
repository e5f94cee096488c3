import { z } from 'zod'

import { defineErrors } from '../errors'
import { idSchema, textSchema } from '../fields'
import { deskSchema } from '../roles'

export const REQUEST_TYPES = [
  'reception',
  'maintenance',
  'cleaning',
  'parking',
  'transport',
  'delivery'
] as const
export const requestTypeSchema = z.enum(REQUEST_TYPES)
export type RequestType = z.infer<typeof requestTypeSchema>

export const REQUEST_STATUSES = [
  'submitted',
  'accepted',
  'in_progress',
  'done',
  'cancelled',
  'rejected'
] as const
export const requestStatusSchema = z.enum(REQUEST_STATUSES)
export type RequestStatus = z.infer<typeof requestStatusSchema>

export const QUEUE_VIEWS = ['open', 'mine', 'unassigned', 'closed'] as const
export type QueueView = (typeof QUEUE_VIEWS)[number]

/** The first three carry `details`: the current `status`, and the `name` of its last editor. */
export const requestErrors = defineErrors({
  request_conflict: [409, 'Someone else changed this request first'],
  request_transition_invalid: [409, 'The request cannot move to this status'],
  request_not_cancellable: [409, 'A request can be cancelled only while it is submitted'],
  request_not_done: [409, 'The request is not done yet'],
  request_has_follow_up: [409, 'This request already has a follow-up']
})

export const serviceRequestSchema = z.object({
  id: z.string(),
  number: z.int(),
  companyId: z.string(),
  companyName: z.string(),
  /** The tenant who owns the request, also if staff filed it. */
  createdBy: z.string(),
  creatorName: z.string(),
  type: requestTypeSchema,
  title: z.string(),
  details: z.string(),
  /** Null means "as soon as possible". */
  preferredAt: z.string().nullable(),
  passengers: z.int().nullable(),
  destination: z.string().nullable(),
  bay: z.string().nullable(),
  unitId: z.string().nullable(),
  unitNumber: z.string().nullable(),
  photoUrl: z.string().nullable(),
  isUrgent: z.boolean(),
  status: requestStatusSchema,
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  assigneeDesk: deskSchema.nullable(),
  rating: z.int().nullable(),
  /** The done request that this one reports as not fixed. */
  followUpOfId: z.string().nullable(),
  /** Incremented by every change of status, assignee or owner. Detects concurrent edits. */
  version: z.int(),
  createdAt: z.string(),
  /** When the request became done, cancelled or rejected. */
  closedAt: z.string().nullable()
})
export type ServiceRequest = z.infer<typeof serviceRequestSchema>

/** `staff_note` events are returned to staff only. */
export const REQUEST_EVENT_KINDS = ['status', 'note', 'staff_note'] as const

export const requestEventSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  kind: z.enum(REQUEST_EVENT_KINDS),
  /** The request's status after the event. */
  status: requestStatusSchema,
  note: z.string(),
  photoUrl: z.string().nullable(),
  byUserId: z.string(),
  byName: z.string(),
  at: z.string()
})
export type RequestEvent = z.infer<typeof requestEventSchema>

export const requestDetailSchema = serviceRequestSchema.extend({
  /** The user who produced the current `version`. */
  updatedByName: z.string(),
  /** Oldest first. */
  events: z.array(requestEventSchema),
  /** The request that this one follows up, and this one's follow-ups. */
  linkedRequests: z.array(serviceRequestSchema)
})
export type RequestDetail = z.infer<typeof requestDetailSchema>

export const requestFilterSchema = z.object({
  createdBy: idSchema.optional(),
  status: z.enum(['open', ...REQUEST_STATUSES]).optional(),
  desk: deskSchema.optional(),
  type: requestTypeSchema.optional(),
  /** A request number, the beginnings of words of the title, or a part of the company's name. */
  search: textSchema(100).optional()
})
export type RequestFilter = z.infer<typeof requestFilterSchema>

export const queueFilterSchema = requestFilterSchema.pick({ desk: true, type: true }).extend({
  view: z.enum(QUEUE_VIEWS).default('open'),
  status: requestStatusSchema.optional()
})
export type QueueFilter = z.output<typeof queueFilterSchema>

/** Counts of open requests. `mine` are assigned to the caller. */
export const requestCountsSchema = z.object({
  open: z.int(),
  inProgress: z.int(),
  mine: z.int(),
  unassigned: z.int()
})
export type RequestCounts = z.infer<typeof requestCountsSchema>
