import { z } from 'zod'

import { idSchema, instantSchema, requiredTextSchema, textSchema } from '../fields'
import { canBeUrgent, isVehicleType, STAFF_TARGET_STATUSES } from './rules'
import { requestTypeSchema } from './schemas'

export const REQUEST_TITLE_MAX_LENGTH = 80
export const REQUEST_DETAILS_MAX_LENGTH = 1000
export const MIN_PASSENGERS = 1
export const MAX_PASSENGERS = 8
export const MAX_RATING = 5

const optionalIdSchema = idSchema.nullable().default(null)

/** The `version` that the editor saw. A different stored version answers 409. */
const expectedVersionSchema = z.int32().optional()

export const requestInputSchema = z
  .object({
    id: idSchema.optional(),
    type: requestTypeSchema,
    title: requiredTextSchema(REQUEST_TITLE_MAX_LENGTH),
    details: textSchema(REQUEST_DETAILS_MAX_LENGTH).default(''),
    preferredAt: instantSchema.nullable().default(null),
    passengers: z.int().min(MIN_PASSENGERS).max(MAX_PASSENGERS).nullable().default(null),
    destination: textSchema(200).nullable().default(null),
    bay: textSchema(40).nullable().default(null),
    /** Defaults to the company's unit if it has exactly one. */
    unitId: optionalIdSchema,
    photoId: optionalIdSchema,
    isUrgent: z.boolean().default(false),
    followUpOfId: optionalIdSchema,
    /** Required of staff: the tenant who will own the request. */
    tenantId: optionalIdSchema,
    /** A message in a conversation of that tenant. Its photo is used if `photoId` is null. */
    sourceMessage: z
      .object({ conversationId: idSchema, seq: z.int32().min(1) })
      .nullable()
      .default(null)
  })
  .superRefine((input, context) => {
    function addFieldError(field: keyof typeof input, message: string): void {
      context.addIssue({ code: 'custom', path: [field], message })
    }
    if (input.isUrgent && !canBeUrgent(input.type)) addFieldError('isUrgent', 'invalid')
    if (!isVehicleType(input.type)) return
    if (input.preferredAt === null) addFieldError('preferredAt', 'required')
    if (input.passengers === null) addFieldError('passengers', 'required')
    if (!input.destination && !input.bay) {
      addFieldError(input.type === 'parking' ? 'bay' : 'destination', 'required')
    }
  })
export type RequestInput = z.output<typeof requestInputSchema>

const eventInputSchema = z.object({
  /** The id of the new event. */
  id: idSchema.optional(),
  note: textSchema(1000).default(''),
  photoId: optionalIdSchema
})

export const requestStatusInputSchema = eventInputSchema
  .extend({ status: z.enum(STAFF_TARGET_STATUSES), expectedVersion: expectedVersionSchema })
  .refine(({ status, note }) => status !== 'rejected' || note !== '', {
    path: ['note'],
    error: 'rejection_note_required'
  })
export type RequestStatusInput = z.output<typeof requestStatusInputSchema>

export const requestNoteInputSchema = eventInputSchema
  .extend({ isStaffOnly: z.boolean().default(false) })
  .refine(({ note, photoId }) => note !== '' || photoId !== null, {
    path: ['note'],
    error: 'required'
  })
export type RequestNoteInput = z.output<typeof requestNoteInputSchema>

export const requestAssignmentSchema = z.object({
  assigneeId: idSchema.nullable(),
  expectedVersion: expectedVersionSchema
})
export type RequestAssignment = z.output<typeof requestAssignmentSchema>

export const requestRatingSchema = z.object({ rating: z.int().min(1).max(MAX_RATING) })
