import { z } from 'zod'

import { defineErrors } from '../errors'
import { idSchema, instantSchema, requiredTextSchema } from '../fields'
import { type WeeklyHours, weeklyHoursSchema } from '../openingHours'

export const ROOM_EQUIPMENT = [
  'screen',
  'video',
  'whiteboard',
  'speakerphone',
  'projector',
  'catering',
  'hearing_loop'
] as const
export type RoomEquipment = (typeof ROOM_EQUIPMENT)[number]

export const BOOKING_STATUSES = ['confirmed', 'cancelled'] as const

export const CANCELLATION_CAUSES = [
  'owner',
  'admin',
  'staff',
  'room_closed',
  'room_changed',
  'room_archived',
  'owner_left'
] as const
export type CancellationCause = (typeof CANCELLATION_CAUSES)[number]

export const ROOM_LEVEL_RANGE = { min: -9, max: 200 }
export const MAX_ROOM_CAPACITY = 500
export const REASON_MAX_LENGTH = 200

export const DEFAULT_ROOM_HOURS: WeeklyHours = {
  opensAt: '07:00',
  closesAt: '20:00',
  weekdays: [1, 2, 3, 4, 5]
}

export const roomErrors = defineErrors({
  slot_taken: [409, 'Slot just taken'],
  room_closed: [409, 'The room is closed at that time'],
  booking_quota_exceeded: [409, 'A company may hold at most 20 hours of future bookings a week'],
  booking_started: [409, 'A booking can be cancelled only until it starts'],
  bookings_affected: [409, 'This change cancels bookings; confirm them in cancelBookingIds']
})

/** True for an `HH:MM` time on the hour or the half hour. */
export function isSlotTime(time: string): boolean {
  return /:[03]0$/.test(time)
}

const roomFieldsSchema = z.object({
  name: requiredTextSchema(40),
  level: z.int().min(ROOM_LEVEL_RANGE.min).max(ROOM_LEVEL_RANGE.max),
  capacity: z.int().min(1).max(MAX_ROOM_CAPACITY),
  equipment: z
    .array(z.enum(ROOM_EQUIPMENT))
    .max(ROOM_EQUIPMENT.length)
    .overwrite((items) => ROOM_EQUIPMENT.filter((item) => items.includes(item))),
  hours: weeklyHoursSchema.refine(
    ({ opensAt, closesAt }) => isSlotTime(opensAt) && isSlotTime(closesAt),
    'not_on_half_hour'
  ),
  /** False for an archived room. */
  active: z.boolean()
})

export const roomSchema = roomFieldsSchema.extend({ id: z.string() })
export type Room = z.infer<typeof roomSchema>

export const roomInputSchema = roomFieldsSchema.extend({
  id: idSchema.optional(),
  equipment: roomFieldsSchema.shape.equipment.default([]),
  hours: roomFieldsSchema.shape.hours.default(DEFAULT_ROOM_HOURS),
  active: z.boolean().default(true)
})
export type RoomInput = z.output<typeof roomInputSchema>

/**
 * The bookings that the caller agrees to cancel. A change that affects any other booking answers
 * `bookings_affected`. The limit is above the number of slots that one room offers at a time.
 */
const cancelBookingIdsSchema = z.array(idSchema).max(3000).default([])

export const roomUpdateSchema = roomFieldsSchema
  .partial()
  .extend({ cancelBookingIds: cancelBookingIdsSchema })
export type RoomUpdate = z.output<typeof roomUpdateSchema>

/** Which room is booked, and when. */
export const placementSchema = z.object({
  roomId: idSchema,
  start: instantSchema,
  end: instantSchema
})
export type Placement = z.output<typeof placementSchema>

export const bookingDetailsSchema = z.object({
  title: requiredTextSchema(80),
  attendees: z.int().min(1).default(1)
})

export const bookingInputSchema = z.object({
  id: idSchema.optional(),
  ...placementSchema.shape,
  ...bookingDetailsSchema.shape
})
export type BookingInput = z.output<typeof bookingInputSchema>

export const bookingSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  roomName: z.string(),
  roomLevel: z.int(),
  userId: z.string(),
  userName: z.string(),
  companyId: z.string(),
  companyName: z.string(),
  /** Empty once the owner's personal data is erased. */
  title: z.string(),
  start: z.string(),
  end: z.string(),
  attendees: z.int(),
  status: z.enum(BOOKING_STATUSES),
  cancellationCause: z.enum(CANCELLATION_CAUSES).nullable(),
  cancellationReason: z.string()
})
export type Booking = z.infer<typeof bookingSchema>

/** The `details` of a `bookings_affected` error. */
export const affectedBookingsSchema = z.object({ bookings: z.array(bookingSchema) })

export const bookingFilterSchema = z.object({
  /** `upcoming` is confirmed and not ended, earliest first. `past` is the rest, latest first. */
  period: z.enum(['upcoming', 'past']).optional(),
  userId: idSchema.optional()
})
export type BookingFilter = z.infer<typeof bookingFilterSchema>

export const bookingQuotaSchema = z.object({
  /** The week's Monday. */
  weekStart: z.string(),
  usedMinutes: z.int(),
  limitMinutes: z.int()
})
export type BookingQuota = z.infer<typeof bookingQuotaSchema>

export const roomClosureInputSchema = z.object({
  id: idSchema.optional(),
  roomId: idSchema,
  /** Null closes the room now. */
  start: instantSchema.nullable().default(null),
  end: instantSchema,
  reason: requiredTextSchema(REASON_MAX_LENGTH),
  cancelBookingIds: cancelBookingIdsSchema
})
export type RoomClosureInput = z.output<typeof roomClosureInputSchema>

export const roomClosureSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  roomName: z.string(),
  start: z.string(),
  end: z.string(),
  reason: z.string()
})
export type RoomClosure = z.infer<typeof roomClosureSchema>

/** A period in which a room cannot be booked. */
export const scheduleBlockSchema = z.object({
  kind: z.enum(['booking', 'closure']),
  roomId: z.string(),
  start: z.string(),
  end: z.string(),
  /** Present only if the reader may open the booking. */
  booking: bookingSchema
    .pick({ id: true, title: true, userId: true, userName: true, companyName: true })
    .optional(),
  /** Present for a closure. */
  reason: z.string().optional()
})
export type ScheduleBlock = z.infer<typeof scheduleBlockSchema>
