import { OPTIONAL_SETUP_STEPS } from '@oriel/contract/management/towerSettings'
import type { Tower } from '@oriel/contract/tower/schemas'
import { sql } from 'drizzle-orm'
import { boolean, check, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'

const OFFICE_HOURS = { opensAt: '08:00', closesAt: '18:00', weekdays: [1, 2, 3, 4, 5] }

/** The installation's settings. A migration inserts the only row. */
export const tower = pgTable(
  'tower',
  {
    id: integer().primaryKey().default(1),
    name: text().notNull().default(''),
    address: text().notNull().default(''),
    timeZone: text().notNull().default('UTC'),
    floorCount: integer().notNull().default(1),
    emergencyPhone: text().notNull().default(''),
    deskHours: jsonb()
      .$type<Tower['deskHours']>()
      .notNull()
      .default({ reception: OFFICE_HOURS, facilities: OFFICE_HOURS, management: OFFICE_HOURS }),
    legalName: text().notNull().default(''),
    legalAddress: text().notNull().default(''),
    vatId: text().notNull().default(''),
    bankName: text().notNull().default(''),
    iban: text().notNull().default(''),
    bic: text().notNull().default(''),
    /** 1900 is 19%. */
    defaultVatBasisPoints: integer().notNull().default(1900),
    paymentTermDays: integer().notNull().default(14),
    visitorRetentionDays: integer().notNull().default(90),
    skippedSetupSteps: text({ enum: OPTIONAL_SETUP_STEPS }).array().notNull().default([]),
    /** True for a database with sample data, which the production entry refuses. */
    isDemo: boolean().notNull().default(false)
  },
  (table) => [check('tower_single_row', sql`${table.id} = 1`)]
)
