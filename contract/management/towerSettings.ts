import { z } from 'zod'

import { requiredTextSchema, textSchema } from '../fields'
import { weeklyHoursSchema } from '../openingHours'
import { deskSchema } from '../roles'
import { towerSchema } from '../tower/schemas'

export const FLOOR_COUNT_RANGE = { min: 1, max: 200 }
export const PAYMENT_TERM_DAYS_RANGE = { min: 0, max: 180 }
export const VISITOR_RETENTION_DAYS_RANGE = { min: 1, max: 730 }
export const BASIS_POINTS_PER_PERCENT = 100

const PHONE_NUMBER = /^\+?[\d ()/.-]*\d{2}[\d ()/.-]*$/
const BIC = /^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$/

/** An IBAN or BIC, which people type in groups and in either case. May be empty. */
const bankCodeSchema = textSchema(50).overwrite((code) => code.replace(/\s/g, '').toUpperCase())

export const towerDetailsSchema = z.object({
  name: requiredTextSchema(80),
  address: requiredTextSchema(200),
  timeZone: requiredTextSchema(64),
  floorCount: z.int().min(FLOOR_COUNT_RANGE.min).max(FLOOR_COUNT_RANGE.max),
  emergencyPhone: textSchema(30).refine(
    (phone) => phone === '' || PHONE_NUMBER.test(phone),
    'invalid_phone'
  ),
  visitorRetentionDays: z
    .int()
    .min(VISITOR_RETENTION_DAYS_RANGE.min)
    .max(VISITOR_RETENTION_DAYS_RANGE.max)
})

export const towerBillingSchema = z.object({
  legalName: requiredTextSchema(120),
  legalAddress: requiredTextSchema(300),
  vatId: textSchema(30),
  bankName: textSchema(80),
  iban: bankCodeSchema.min(1).refine((iban) => z.iban().safeParse(iban).success, 'invalid_iban'),
  bic: bankCodeSchema.refine((bic) => bic === '' || BIC.test(bic), 'invalid_bic'),
  defaultVatBasisPoints: z
    .int()
    .min(0, 'invalid_vat_rate')
    .max(100 * BASIS_POINTS_PER_PERCENT, 'invalid_vat_rate'),
  paymentTermDays: z.int().min(PAYMENT_TERM_DAYS_RANGE.min).max(PAYMENT_TERM_DAYS_RANGE.max)
})

export const towerChangesSchema = z
  .object({
    ...towerDetailsSchema.shape,
    ...towerBillingSchema.shape,
    /** A desk that is left out keeps its hours. */
    deskHours: z.partialRecord(deskSchema, weeklyHoursSchema)
  })
  .partial()
export type TowerChanges = z.output<typeof towerChangesSchema>

export const towerSettingsSchema = towerSchema.extend({
  visitorRetentionDays: z.int(),
  legalName: z.string(),
  legalAddress: z.string(),
  vatId: z.string(),
  bankName: z.string(),
  iban: z.string(),
  bic: z.string(),
  defaultVatBasisPoints: z.int(),
  paymentTermDays: z.int()
})
export type TowerSettings = z.infer<typeof towerSettingsSchema>

/** `id` is the IANA name, such as `Europe/Berlin`. */
export const timeZoneSchema = z.object({ id: z.string() })
export type TimeZone = z.infer<typeof timeZoneSchema>

/** The steps that a tower can do without. */
export const OPTIONAL_SETUP_STEPS = ['staff', 'rooms', 'amenities', 'plans'] as const
export type OptionalSetupStep = (typeof OPTIONAL_SETUP_STEPS)[number]

export const SETUP_STEPS = [
  'tower',
  'billing',
  'companies',
  'units',
  'people',
  ...OPTIONAL_SETUP_STEPS
] as const
export type SetupStep = (typeof SETUP_STEPS)[number]

/** Maps each step to whether it is complete or skipped. */
export const setupProgressSchema = z.record(z.enum(SETUP_STEPS), z.boolean())
export type SetupProgress = z.infer<typeof setupProgressSchema>
