import {
  ACCESS_ZONES,
  PARKING_KINDS,
  UNIT_STATUSES,
  VERANDA_TYPES
} from '@oriel/contract/office/schemas'
import { DESKS } from '@oriel/contract/roles'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId, timeOfDay } from '../columns'
import { companies, users } from './people'

export const units = pgTable(
  'units',
  {
    id: primaryId(),
    /** Null while the unit is vacant. */
    companyId: uuid().references(() => companies.id),
    level: integer().notNull(),
    unitNumber: text().notNull(),
    areaM2: numeric('area_m2', { precision: 9, scale: 2, mode: 'number' }).notNull(),
    leaseStart: date(),
    leaseEnd: date(),
    status: text({ enum: UNIT_STATUSES }).notNull().default('active'),
    statusNote: text().notNull().default(''),
    statusExpectedEndAt: instant(),
    statusDesk: text({ enum: DESKS }),
    statusUpdatedAt: instant().notNull(),
    statusVersion: integer().notNull().default(0),
    /** The `statusVersion` whose passed expected end the desk was last alerted about. */
    overdueAlertVersion: integer(),
    createdBy: uuid().references(() => users.id),
    archivedAt: instant()
  },
  (table) => [
    index('units_by_company').on(table.companyId),
    uniqueIndex('units_active_number')
      .on(sql`lower(${table.unitNumber})`)
      .where(sql`${table.archivedAt} is null`)
  ]
)

export const unitStatusChanges = pgTable(
  'unit_status_changes',
  {
    id: primaryId(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    /** The tenant at the time of the change. A later tenant does not see the row. */
    companyId: uuid().references(() => companies.id),
    version: integer().notNull(),
    status: text({ enum: UNIT_STATUSES }).notNull(),
    note: text().notNull(),
    expectedEndAt: instant(),
    desk: text({ enum: DESKS }),
    byUserId: uuid().references(() => users.id),
    at: instant().notNull()
  },
  (table) => [uniqueIndex('unit_status_changes_version').on(table.unitId, table.version)]
)

export const verandas = pgTable(
  'verandas',
  {
    id: primaryId(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    type: text({ enum: VERANDA_TYPES }).notNull(),
    areaM2: numeric('area_m2', { precision: 9, scale: 2, mode: 'number' }).notNull()
  },
  (table) => [index('verandas_by_unit').on(table.unitId)]
)

export const parkingEntitlements = pgTable(
  'parking_entitlements',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    kind: text({ enum: PARKING_KINDS }).notNull(),
    bayNumber: text(),
    plate: text(),
    createdBy: uuid().references(() => users.id)
  },
  (table) => [
    index('parking_by_company').on(table.companyId),
    uniqueIndex('parking_bay_number').on(sql`lower(${table.bayNumber})`),
    check(
      'parking_assigned_has_bay',
      sql`(${table.kind} = 'assigned') = (${table.bayNumber} is not null)`
    )
  ]
)

/** A company's default for a zone, or one user's exception, which overrides the default. */
export const accessRules = pgTable(
  'access_rules',
  {
    id: primaryId(),
    companyId: uuid().references(() => companies.id),
    userId: uuid().references(() => users.id),
    zone: text({ enum: ACCESS_ZONES }).notNull(),
    isGranted: boolean().notNull().default(true),
    opensAt: timeOfDay().notNull(),
    closesAt: timeOfDay().notNull()
  },
  (table) => [
    uniqueIndex('access_rules_company_zone').on(table.companyId, table.zone),
    uniqueIndex('access_rules_user_zone').on(table.userId, table.zone),
    check('access_rules_one_owner', sql`num_nonnulls(${table.companyId}, ${table.userId}) = 1`)
  ]
)
