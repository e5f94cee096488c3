import { z } from 'zod'

import { defineErrors } from '../errors'
import { idSchema, instantSchema, textSchema } from '../fields'
import { dailyHoursSchema } from '../openingHours'
import { deskSchema } from '../roles'

export const UNIT_STATUSES = ['active', 'fit_out', 'maintenance', 'vacating'] as const
export const unitStatusSchema = z.enum(UNIT_STATUSES)
export type UnitStatus = z.infer<typeof unitStatusSchema>

export const VERANDA_TYPES = ['covered', 'open'] as const
export const PARKING_KINDS = ['assigned', 'on_street'] as const
export const ACCESS_ZONES = ['floor', 'rooftop', 'lower_level', 'gym', 'lounge'] as const
export type AccessZone = (typeof ACCESS_ZONES)[number]

export const STATUS_NOTE_MAX_LENGTH = 200
export const MAX_SELECTED_UNITS = 500

export const officeErrors = defineErrors({
  unit_status_conflict: [409, 'A colleague changed this status in the meantime']
})

export const unitStatusStateSchema = z.object({
  status: unitStatusSchema,
  statusNote: z.string(),
  statusExpectedEndAt: z.string().nullable(),
  statusDesk: deskSchema.nullable(),
  statusUpdatedAt: z.string(),
  /** Incremented by every status change. Orders events and detects concurrent edits. */
  statusVersion: z.int()
})

export const unitSchema = unitStatusStateSchema.extend({
  id: z.string(),
  companyId: z.string().nullable(),
  companyName: z.string().nullable(),
  level: z.int(),
  unitNumber: z.string(),
  areaM2: z.number(),
  leaseStart: z.string().nullable(),
  leaseEnd: z.string().nullable(),
  verandas: z.array(z.object({ id: z.string(), type: z.enum(VERANDA_TYPES), areaM2: z.number() }))
})
export type Unit = z.infer<typeof unitSchema>

export const unitReferenceSchema = unitSchema.pick({ id: true, unitNumber: true })
export type UnitReference = z.infer<typeof unitReferenceSchema>

export const unitIdsSchema = z.array(idSchema).max(MAX_SELECTED_UNITS)

/** The number of a company's active users. */
export const headcountSchema = z.object({ companyId: z.string(), userCount: z.int() })
export type Headcount = z.infer<typeof headcountSchema>

export const unitStatusInputSchema = z.object({
  status: unitStatusSchema,
  note: textSchema(STATUS_NOTE_MAX_LENGTH).default(''),
  expectedEndAt: instantSchema.nullable().default(null),
  /** The `statusVersion` that the editor saw. A different stored version answers 409. */
  expectedVersion: z.int32().optional()
})
export type UnitStatusInput = z.output<typeof unitStatusInputSchema>

export const unitStatusChangeSchema = z.object({
  id: z.string(),
  status: unitStatusSchema,
  note: z.string(),
  expectedEndAt: z.string().nullable(),
  desk: deskSchema.nullable(),
  at: z.string()
})
export type UnitStatusChange = z.infer<typeof unitStatusChangeSchema>

export const parkingEntitlementSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  kind: z.enum(PARKING_KINDS),
  bayNumber: z.string().nullable(),
  plate: z.string().nullable()
})
export type ParkingEntitlement = z.infer<typeof parkingEntitlementSchema>

export const accessEntitlementSchema = dailyHoursSchema.extend({
  id: z.string(),
  userId: z.string(),
  zone: z.enum(ACCESS_ZONES),
  /** The ISO weekdays on which the hours apply. Absent means every day. */
  weekdays: z.array(z.int()).optional()
})
export type AccessEntitlement = z.infer<typeof accessEntitlementSchema>
