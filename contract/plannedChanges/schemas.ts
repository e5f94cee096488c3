import { z } from 'zod'

import { defineErrors } from '../errors'
import { idSchema, instantSchema } from '../fields'
import {
  unitIdsSchema,
  unitReferenceSchema,
  unitStatusInputSchema,
  unitStatusSchema
} from '../office/schemas'
import { deskSchema } from '../roles'

export const PLANNED_CHANGE_STATES = ['scheduled', 'started', 'cancelled'] as const

export const plannedChangeErrors = defineErrors({
  planned_change_started: [409, 'This change has already started']
})

export const plannedChangeSchema = z.object({
  id: z.string(),
  state: z.enum(PLANNED_CHANGE_STATES),
  status: unitStatusSchema,
  note: z.string(),
  startsAt: z.string(),
  expectedEndAt: z.string().nullable(),
  desk: deskSchema,
  /** The units that the reader can see, and whose tenant has not changed since the planning. */
  units: z.array(unitReferenceSchema)
})
export type PlannedChange = z.infer<typeof plannedChangeSchema>

export const plannedChangeInputSchema = unitStatusInputSchema
  .omit({ expectedVersion: true })
  .extend({
    id: idSchema.optional(),
    unitIds: unitIdsSchema.min(1),
    /** Null starts the change at once. */
    startsAt: instantSchema.nullable().default(null),
    /**
     * The `statusVersion` that the editor saw, by unit id. If the change starts at once, a
     * different stored version answers 409.
     */
    expectedVersions: z.record(idSchema, z.int32()).default({})
  })
export type PlannedChangeInput = z.output<typeof plannedChangeInputSchema>
