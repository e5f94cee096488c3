import { BUILDING_SYSTEMS, NOTICE_KINDS, NOTICE_SCOPES } from '@oriel/contract/notices/schemas'
import { DESKS } from '@oriel/contract/roles'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { units } from './office'
import { companies, users } from './people'

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    system: text({ enum: BUILDING_SYSTEMS }),
    title: text().notNull(),
    body: text().notNull(),
    desk: text({ enum: DESKS }).notNull(),
    scope: text({ enum: NOTICE_SCOPES }).notNull(),
    levels: integer().array().notNull(),
    startsAt: instant(),
    expectedEndAt: instant(),
    /** Whether the desk was alerted about the current `expectedEndAt`. */
    isOverdueAlertSent: boolean().notNull().default(false),
    /** Incremented by every update and by the resolution. */
    version: integer().notNull().default(1),
    /** The `version` that the audience was last notified of. */
    notifiedVersion: integer().notNull().default(0),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    resolvedAt: instant(),
    resolutionNote: text().notNull().default('')
  },
  (table) => [
    index('notices_by_creation').on(table.createdAt, table.id),
    index('notices_by_resolution').on(table.resolvedAt),
    check(
      'notices_disruption_has_system',
      sql`${table.kind} <> 'disruption' or ${table.system} is not null`
    )
  ]
)

/** The units that a notice for units or floors addresses. A tower-wide notice has no rows. */
export const noticeUnits = pgTable(
  'notice_units',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id),
    /** The tenant when the notice was posted, or null for a vacant unit. */
    companyId: uuid().references(() => companies.id),
    unitId: uuid()
      .notNull()
      .references(() => units.id)
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.unitId] }),
    index('notice_units_by_company').on(table.companyId, table.noticeId)
  ]
)

export const noticeUpdates = pgTable(
  'notice_updates',
  {
    id: primaryId(),
    noticeId: uuid()
      .notNull()
      .references(() => notices.id),
    version: integer().notNull(),
    body: text().notNull(),
    desk: text({ enum: DESKS }).notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    at: instant().notNull()
  },
  (table) => [uniqueIndex('notice_updates_version').on(table.noticeId, table.version)]
)

/** One user's "Affects me too" on a disruption. */
export const noticeReports = pgTable(
  'notice_reports',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    at: instant().notNull(),
    /** The answer to "Working again?", or null without one. */
    isWorking: boolean()
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.userId] }),
    index('notice_reports_by_user').on(table.userId)
  ]
)
