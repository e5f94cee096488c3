import { MEMBER_FACILITIES } from '@oriel/contract/amenities/schemas'
import { BILLING_METHODS, CHARGE_STATUSES, END_REASONS } from '@oriel/contract/memberships/schemas'
import { sql } from 'drizzle-orm'
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { payments } from './payments'
import { companies, users } from './people'

export const membershipPlans = pgTable('membership_plans', {
  id: primaryId(),
  name: text().notNull(),
  facilities: text({ enum: MEMBER_FACILITIES }).array().notNull(),
  monthlyCents: integer().notNull(),
  createdBy: uuid()
    .notNull()
    .references(() => users.id),
  archivedAt: instant()
})

export const STORE_PURCHASE_INDEX = 'memberships_open_store_purchase'

/** The status is not stored: `getMembershipState` derives it for a date. */
export const memberships = pgTable(
  'memberships',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    billing: text({ enum: BILLING_METHODS }).notNull(),
    passToken: text().notNull().unique(),
    requestedAt: instant().notNull(),
    startDate: date(),
    /** Inclusive. */
    endDate: date(),
    endReason: text({ enum: END_REASONS }),
    declineNote: text().notNull().default(''),
    /** Set by an immediate end, or by the first review or join after `endDate`. */
    closedAt: instant(),
    paidThrough: date(),
    storePurchaseId: text(),
    storeReceipt: text(),
    /** The next day on which the state changes by itself, and the member is notified. */
    reviewDate: date()
  },
  (table) => [
    uniqueIndex('memberships_open_per_user')
      .on(table.userId)
      .where(sql`${table.closedAt} is null`),
    uniqueIndex(STORE_PURCHASE_INDEX)
      .on(table.storePurchaseId)
      .where(sql`${table.closedAt} is null`),
    index('memberships_by_user').on(table.userId, table.closedAt),
    index('memberships_by_company').on(table.companyId, table.requestedAt, table.id),
    index('memberships_by_request_time').on(table.requestedAt, table.id),
    index('memberships_pending')
      .on(table.requestedAt, table.id)
      .where(sql`${table.startDate} is null and ${table.closedAt} is null`),
    index('memberships_by_review_date').on(table.reviewDate)
  ]
)

/** The history of a membership's plans, prices and pauses. A future row is a scheduled change. */
export const membershipTerms = pgTable(
  'membership_terms',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    startDate: date().notNull(),
    planId: uuid()
      .notNull()
      .references(() => membershipPlans.id),
    monthlyCents: integer().notNull(),
    isPaused: boolean().notNull().default(false)
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.startDate] })]
)

/** A member's personal card charge for one month. It is created by the first attempt to pay. */
export const membershipCharges = pgTable(
  'membership_charges',
  {
    id: primaryId(),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    planName: text().notNull(),
    amountCents: integer().notNull(),
    status: text({ enum: CHARGE_STATUSES }).notNull().default('unpaid'),
    paymentId: uuid().references(() => payments.id)
  },
  (table) => [
    index('membership_charges_by_membership').on(table.membershipId, table.periodStart),
    uniqueIndex('membership_charges_open')
      .on(table.membershipId)
      .where(sql`${table.status} not in ('paid', 'cancelled')`),
    uniqueIndex('membership_charges_month')
      .on(table.membershipId, table.periodEnd)
      .where(sql`${table.status} <> 'cancelled'`)
  ]
)
