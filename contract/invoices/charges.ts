import { z } from 'zod'

import { dateSchema, idSchema, requiredTextSchema } from '../fields'
import type { FieldErrors } from '../validation'
import { amountCentsSchema } from './schemas'

/** Every kind but `one_off` is billed monthly. */
export const CHARGE_KINDS = ['rent', 'service_charge', 'parking', 'other', 'one_off'] as const
export type ChargeKind = (typeof CHARGE_KINDS)[number]

export const vatBasisPointsSchema = z.int().min(0).max(10_000, 'invalid_vat_rate')

export const chargeSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  kind: z.enum(CHARGE_KINDS),
  description: z.string(),
  netCents: z.int(),
  vatBasisPoints: z.int(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  /** True for a one-off on an issued invoice. It can no longer be changed. */
  isInvoiced: z.boolean()
})
export type Charge = z.infer<typeof chargeSchema>

export const chargeInputSchema = z.object({
  kind: z.enum(CHARGE_KINDS),
  description: requiredTextSchema(120),
  netCents: amountCentsSchema,
  /** Defaults to the tower's rate. */
  vatBasisPoints: vatBasisPointsSchema.optional(),
  startDate: dateSchema,
  /** The last billed day of a monthly charge. */
  endDate: dateSchema.nullable().default(null)
})
export type ChargeInput = z.output<typeof chargeInputSchema>

export const newChargeSchema = chargeInputSchema.extend({
  id: idSchema.optional(),
  companyId: idSchema
})
export type NewCharge = z.output<typeof newChargeSchema>

export const billingAccountSchema = z.object({
  /** The company's id. */
  id: z.string(),
  name: z.string(),
  /** The sum of the monthly charges that apply today. */
  monthlyNetCents: z.int(),
  hasBillingDetails: z.boolean(),
  isArchived: z.boolean(),
  defaultVatBasisPoints: z.int(),
  paymentTermDays: z.int()
})
export type BillingAccount = z.infer<typeof billingAccountSchema>

export function validateChargeInput({ kind, startDate, endDate }: ChargeInput): FieldErrors {
  const endsBeforeStart = kind !== 'one_off' && endDate !== null && endDate < startDate
  return endsBeforeStart ? { endDate: 'charge_ends_before_start' } : {}
}
