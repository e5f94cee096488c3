import { z } from 'zod'

import { defineErrors } from '../errors'
import {
  dateSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  requiredTextSchema,
  textSchema,
  timeSchema
} from '../fields'
import { ACCESS_ZONES, PARKING_KINDS, unitSchema, VERANDA_TYPES } from '../office/schemas'
import { dailyHoursSchema } from '../openingHours'
import { FLOOR_COUNT_RANGE } from './towerSettings'

export const MIN_UNIT_LEVEL = 0
export const MAX_VERANDAS_PER_UNIT = 10

export const managementErrors = defineErrors({
  company_name_taken: [409, 'Another company has this name'],
  company_moved_out: [409, 'This company has moved out'],
  unit_number_taken: [409, 'Another unit has this number'],
  unit_leased: [409, 'Only a vacant unit can be archived'],
  unit_level_missing: [409, "The tower no longer has this unit's level"],
  bay_taken: [409, 'This bay already belongs to a company']
})

/** Reads an empty text as null, and validates any other text with `schema`. */
function nullableTextSchema(schema: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .trim()
    .nullable()
    .overwrite((text) => text || null)
    .pipe(schema.nullable())
}

export const accessRuleSchema = dailyHoursSchema.extend({
  zone: z.enum(ACCESS_ZONES),
  isGranted: z.boolean()
})
export type AccessRule = z.infer<typeof accessRuleSchema>

/** The zones that management sets. Gym access follows from a membership. */
const ruleZoneSchema = z.enum(ACCESS_ZONES).exclude(['gym'])
export const RULE_ZONES = ruleZoneSchema.options
export type RuleZone = z.infer<typeof ruleZoneSchema>

export const accessRuleParamsSchema = idParamsSchema.extend({ zone: ruleZoneSchema })

/** The defaults grant access all day. */
export const accessRuleInputSchema = z.object({
  isGranted: z.boolean().default(true),
  opensAt: timeSchema.default('00:00'),
  closesAt: timeSchema.default('00:00')
})
export type AccessRuleInput = z.output<typeof accessRuleInputSchema>

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  legalName: z.string(),
  billingAddress: z.string(),
  vatId: z.string(),
  /** With `billingEmailHidden`, null for everyone but the company's admins and management. */
  billingEmail: z.string().nullable(),
  billingEmailHidden: z.boolean(),
  adminUserIds: z.array(z.string()),
  unitNumbers: z.array(z.string()),
  /** When the company moved out. */
  archivedAt: z.string().nullable()
})
export type Company = z.infer<typeof companySchema>

export const companyDetailSchema = companySchema.extend({
  peopleCount: z.int(),
  accessRules: z.array(accessRuleSchema)
})
export type CompanyDetail = z.infer<typeof companyDetailSchema>

export const companyFieldsSchema = z.object({
  name: requiredTextSchema(100),
  legalName: textSchema(160),
  billingAddress: textSchema(300),
  vatId: textSchema(30),
  billingEmail: nullableTextSchema(emailSchema),
  billingEmailHidden: z.boolean()
})

export const companyChangesSchema = companyFieldsSchema.partial()
export type CompanyChanges = z.output<typeof companyChangesSchema>

export const newCompanySchema = companyChangesSchema.extend({
  id: idSchema.optional(),
  name: companyFieldsSchema.shape.name
})
export type NewCompany = z.output<typeof newCompanySchema>

export const moveOutInputSchema = z.object({
  /** The last day that is charged. Defaults to `getFinalLeaseEnd`. */
  endDate: dateSchema.optional()
})

const areaSchema = z
  .number()
  .min(1)
  .max(100_000)
  .overwrite((area) => Math.round(area * 100) / 100)

export const unitFieldsSchema = z.object({
  unitNumber: requiredTextSchema(12),
  level: z.int().min(MIN_UNIT_LEVEL).max(FLOOR_COUNT_RANGE.max),
  areaM2: areaSchema,
  companyId: idSchema.nullable(),
  leaseStart: dateSchema.nullable(),
  leaseEnd: dateSchema.nullable(),
  /** Replaces all of the unit's verandas. */
  verandas: z
    .array(z.object({ type: z.enum(VERANDA_TYPES), areaM2: areaSchema }))
    .max(MAX_VERANDAS_PER_UNIT)
})
export type UnitFields = z.output<typeof unitFieldsSchema>

export const unitChangesSchema = unitFieldsSchema.partial()
export type UnitChanges = z.output<typeof unitChangesSchema>

export const newUnitSchema = unitFieldsSchema
  .partial({ companyId: true, leaseStart: true, leaseEnd: true, verandas: true })
  .extend({ id: idSchema.optional() })
export type NewUnit = z.output<typeof newUnitSchema>

export const archivedUnitSchema = unitSchema.pick({
  id: true,
  unitNumber: true,
  level: true,
  areaM2: true
})
export type ArchivedUnit = z.infer<typeof archivedUnitSchema>

export const plateInputSchema = z.object({
  plate: nullableTextSchema(textSchema(15).toUpperCase())
})

export const parkingFieldsSchema = plateInputSchema.extend({
  kind: z.enum(PARKING_KINDS),
  /** Ignored unless `kind` is `assigned`. */
  bayNumber: nullableTextSchema(textSchema(12))
})
export type ParkingFields = z.output<typeof parkingFieldsSchema>

export const parkingChangesSchema = parkingFieldsSchema.partial()
export type ParkingChanges = z.output<typeof parkingChangesSchema>

export const newParkingSchema = parkingFieldsSchema
  .partial({ bayNumber: true, plate: true })
  .extend({ id: idSchema.optional(), companyId: idSchema })
export type NewParking = z.output<typeof newParkingSchema>
