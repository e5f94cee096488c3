import { PAYMENT_METHODS, PAYMENT_STATUSES } from '@oriel/contract/payments/schemas'
import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { invoices } from './invoices'
import { users } from './people'

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    /** The order of creation. */
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    invoiceId: uuid().references(() => invoices.id),
    membershipChargeId: uuid(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    amountCents: bigint({ mode: 'number' }).notNull(),
    /** The part of a captured amount that was not owed. */
    excessCents: bigint({ mode: 'number' }).notNull().default(0),
    refundedCents: bigint({ mode: 'number' }).notNull().default(0),
    description: text().notNull(),
    /** The provider's payment id for a card, and free text for a transfer. */
    reference: text().notNull(),
    checkoutUrl: text(),
    returnPath: text(),
    cardLast4: text(),
    /** When an unfinished card attempt is cancelled. */
    expiresAt: instant(),
    /** True until the provider has confirmed an outcome that can no longer change. */
    needsReconciliation: boolean().notNull().default(false),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    at: instant().notNull()
  },
  (table) => [
    index('payments_by_invoice').on(table.invoiceId, table.seq),
    index('payments_by_membership_charge').on(table.membershipChargeId, table.seq),
    index('payments_by_creator').on(table.createdBy),
    index('payments_to_reconcile')
      .on(table.seq)
      .where(sql`${table.needsReconciliation}`),
    index('payments_to_refund')
      .on(table.at, table.id)
      .where(sql`${table.excessCents} > ${table.refundedCents}`),
    uniqueIndex('payments_provider_id')
      .on(table.reference)
      .where(sql`${table.method} = 'card'`),
    uniqueIndex('payments_one_live_attempt')
      .on(sql`coalesce(${table.invoiceId}, ${table.membershipChargeId})`)
      .where(sql`${table.status} in ('pending', 'authorized')`),
    check(
      'payments_one_payable',
      sql`num_nonnulls(${table.invoiceId}, ${table.membershipChargeId}) = 1`
    )
  ]
)
