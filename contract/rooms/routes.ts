import { z } from 'zod'

import { dateSchema, idParamsSchema, textSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  bookingFilterSchema,
  bookingInputSchema,
  bookingQuotaSchema,
  bookingSchema,
  REASON_MAX_LENGTH,
  roomClosureInputSchema,
  roomClosureSchema,
  roomInputSchema,
  roomSchema,
  roomUpdateSchema,
  scheduleBlockSchema
} from './schemas'

/** `date` defaults to today. */
const dateQuerySchema = z.object({ date: dateSchema.optional() })

export const roomRoutes = defineRoutes({
  listRooms: {
    method: 'GET',
    path: '/rooms',
    summary: 'List the meeting rooms; staff also get the archived ones',
    access: ALL_ROLES,
    response: pageSchema(roomSchema)
  },
  createRoom: {
    method: 'POST',
    path: '/rooms',
    summary: 'Add a meeting room',
    access: ['management'],
    body: roomInputSchema,
    response: roomSchema
  },
  updateRoom: {
    method: 'PATCH',
    path: '/rooms/:id',
    summary: 'Change, archive or restore a room, and cancel the bookings that no longer fit',
    access: ['management'],
    params: idParamsSchema,
    body: roomUpdateSchema,
    response: roomSchema
  },
  listScheduleBlocks: {
    method: 'GET',
    path: '/rooms/schedule',
    summary: 'List the booked and closed periods of all rooms on one day',
    access: ALL_ROLES,
    query: dateQuerySchema,
    response: pageSchema(scheduleBlockSchema)
  },
  listRoomClosures: {
    method: 'GET',
    path: '/rooms/closures',
    summary: 'List the closures that have not ended',
    access: STAFF_ROLES,
    response: pageSchema(roomClosureSchema)
  },
  createRoomClosure: {
    method: 'POST',
    path: '/rooms/closures',
    summary: 'Close a room for a period, and cancel the bookings in it',
    access: STAFF_ROLES,
    body: roomClosureInputSchema,
    response: roomClosureSchema
  },
  deleteRoomClosure: {
    method: 'DELETE',
    path: '/rooms/closures/:id',
    summary: 'Reopen a closed room',
    access: STAFF_ROLES,
    params: idParamsSchema
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: "List one's own bookings, the company's for an admin, or all for staff",
    access: ALL_ROLES,
    query: pageQuerySchema.extend(bookingFilterSchema.shape),
    response: pageSchema(bookingSchema)
  },
  createBooking: {
    method: 'POST',
    path: '/bookings',
    summary: 'Book a room',
    access: TENANT_ROLES,
    body: bookingInputSchema,
    response: bookingSchema
  },
  getBookingQuota: {
    method: 'GET',
    path: '/bookings/quota',
    summary: "Read the company's booked hours in the week of a date",
    access: TENANT_ROLES,
    query: dateQuerySchema,
    response: bookingQuotaSchema
  },
  getBooking: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Read one booking',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: bookingSchema
  },
  getBookingCalendarFile: {
    method: 'GET',
    path: '/bookings/:id/calendar.ics',
    summary: 'Download a confirmed booking as an iCalendar file',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: 'file'
  },
  cancelBooking: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking that has not started',
    access: ALL_ROLES,
    params: idParamsSchema,
    body: z.object({ reason: textSchema(REASON_MAX_LENGTH).default('') }),
    response: bookingSchema
  }
})
