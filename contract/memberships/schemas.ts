import { z } from 'zod'

import { MEMBER_FACILITIES, memberFacilitySchema } from '../amenities/schemas'
import { defineErrors } from '../errors'
import { idSchema, requiredTextSchema, textSchema } from '../fields'
import { paymentSchema } from '../payments/schemas'

export const MEMBERSHIP_STATUSES = ['pending', 'active', 'paused', 'ended'] as const
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number]

export const BILLING_METHODS = ['invoice', 'card', 'store'] as const
export const billingMethodSchema = z.enum(BILLING_METHODS)
export type BillingMethod = z.infer<typeof billingMethodSchema>

/**
 * `withdrawn` and `declined` close a pending membership. The member ends a started one with
 * `cancelled`, an admin or management with `revoked`, and a deactivation with `left`.
 */
export const END_REASONS = ['withdrawn', 'declined', 'cancelled', 'revoked', 'left'] as const
export type EndReason = (typeof END_REASONS)[number]

export const CHARGE_STATUSES = ['unpaid', 'processing', 'paid', 'cancelled'] as const
export type MembershipChargeStatus = (typeof CHARGE_STATUSES)[number]

export const GYM_PASS_PREFIX = 'gym:'

export const membershipErrors = defineErrors({
  already_member: [409, 'Already a member'],
  plan_unavailable: [409, 'This plan is not offered'],
  billing_method_unavailable: [409, 'This billing method is not available'],
  membership_changed: [409, 'The membership has changed in the meantime'],
  membership_revoked: [409, 'An admin or management has ended this membership'],
  membership_payment_open: [409, 'A card payment for this membership is in progress'],
  store_receipt_rejected: [422, 'The store receipt was not accepted'],
  store_receipt_in_use: [409, 'This store purchase belongs to another membership'],
  store_purchase_required: [409, 'A store membership changes its plan through a store purchase'],
  gym_pass_unknown: [404, 'Pass not recognised'],
  membership_not_active: [409, 'Membership not active'],
  facilities_closed: [409, 'Pass not valid now']
})

const PLAN_PRICE_CENTS = { min: 100, max: 99_999 }

export const planInputSchema = z.object({
  name: requiredTextSchema(40),
  facilities: z
    .array(memberFacilitySchema)
    .min(1, 'no_facility')
    .max(MEMBER_FACILITIES.length)
    .overwrite((chosen) => MEMBER_FACILITIES.filter((facility) => chosen.includes(facility))),
  /** Includes VAT. */
  monthlyCents: z
    .int()
    .min(PLAN_PRICE_CENTS.min, 'plan_price_range')
    .max(PLAN_PRICE_CENTS.max, 'plan_price_range')
})
export type PlanInput = z.output<typeof planInputSchema>

export const planSchema = z.object({
  id: z.string(),
  name: z.string(),
  facilities: z.array(memberFacilitySchema),
  monthlyCents: z.int(),
  archivedAt: z.string().nullable()
})
export type MembershipPlan = z.infer<typeof planSchema>

export const joinInputSchema = z.object({
  id: idSchema.optional(),
  planId: idSchema,
  billing: billingMethodSchema.default('invoice')
})
export type JoinInput = z.output<typeof joinInputSchema>

export const membershipChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('plan'), planId: idSchema }),
  z.object({ type: z.enum(['pause', 'resume', 'end']) })
])
export type MembershipChange = z.output<typeof membershipChangeSchema>

export const declineInputSchema = z.object({ note: textSchema(200).default('') })

const scheduledChangeSchema = z.object({
  type: z.enum(['plan', 'pause', 'resume', 'end']),
  effectiveDate: z.string(),
  planName: z.string(),
  monthlyCents: z.int()
})
export type ScheduledChange = z.infer<typeof scheduledChangeSchema>

export const membershipSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  companyName: z.string(),
  planId: z.string(),
  planName: z.string(),
  facilities: z.array(memberFacilitySchema),
  /** The price that the member agreed to. A later change of the plan's price does not affect it. */
  monthlyCents: z.int(),
  status: z.enum(MEMBERSHIP_STATUSES),
  billing: billingMethodSchema,
  requestedAt: z.string(),
  /** Null until the membership is paid or approved. */
  startDate: z.string().nullable(),
  /** The last day, inclusive. */
  endDate: z.string().nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  declineNote: z.string(),
  pauseReason: z.enum(['requested', 'unpaid']).nullable(),
  scheduledChange: scheduledChangeSchema.nullable()
})
export type Membership = z.infer<typeof membershipSchema>

const billingPeriodSchema = z.object({
  periodStart: z.string(),
  periodEnd: z.string(),
  amountCents: z.int()
})
export type BillingPeriod = z.infer<typeof billingPeriodSchema>

export const membershipChargeSchema = billingPeriodSchema.extend({
  id: z.string(),
  membershipId: z.string(),
  planName: z.string(),
  status: z.enum(CHARGE_STATUSES),
  /** The payment that settled the charge. Its receipt is at `/payments/:id`. */
  paymentId: z.string().nullable()
})
export type MembershipCharge = z.infer<typeof membershipChargeSchema>

/** A membership with the fields that only its member sees. */
export const ownMembershipSchema = membershipSchema.extend({
  /** Null unless the status is `active`. `validThrough` lets a cached pass expire offline. */
  pass: z.object({ code: z.string(), validThrough: z.string().nullable() }).nullable(),
  /** The card payment that is due. */
  paymentDue: billingPeriodSchema.nullable(),
  /** The day on which an unpaid month pauses, or paused, the membership. */
  lapseDate: z.string().nullable(),
  /** The newest attempt to pay `paymentDue`. */
  latestPayment: paymentSchema.nullable()
})
export type OwnMembership = z.infer<typeof ownMembershipSchema>

export const membershipOverviewSchema = z.object({
  /** The current membership or, without one, the most recent. */
  membership: ownMembershipSchema.nullable(),
  /** The billing methods that this server supports. */
  billingMethods: z.array(billingMethodSchema)
})
export type MembershipOverview = z.infer<typeof membershipOverviewSchema>

export const MEMBERSHIP_GROUPS = ['pending', 'current', 'ended'] as const
export type MembershipGroup = (typeof MEMBERSHIP_GROUPS)[number]

export const membershipFilterSchema = z.object({
  /** `current` is active or paused. */
  group: z.enum(MEMBERSHIP_GROUPS).optional(),
  search: textSchema(100).optional()
})
export type MembershipFilter = z.output<typeof membershipFilterSchema>

/** Also the `details` of a refused scan. */
export const passHolderSchema = z.object({
  userName: z.string(),
  companyName: z.string(),
  planName: z.string(),
  status: z.enum(MEMBERSHIP_STATUSES),
  openFacilities: z.array(memberFacilitySchema)
})
export type PassHolder = z.infer<typeof passHolderSchema>
