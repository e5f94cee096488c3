import type { WeeklyHours } from '@oriel/contract/openingHours'
import {
  BOOKING_STATUSES,
  CANCELLATION_CAUSES,
  ROOM_EQUIPMENT
} from '@oriel/contract/rooms/schemas'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { companies, users } from './people'

export const rooms = pgTable(
  'rooms',
  {
    id: primaryId(),
    name: text().notNull(),
    level: integer().notNull(),
    capacity: integer().notNull(),
    equipment: text({ enum: ROOM_EQUIPMENT }).array().notNull(),
    hours: jsonb().$type<WeeklyHours>().notNull(),
    active: boolean().notNull().default(true),
    createdBy: uuid().references(() => users.id)
  },
  (table) => [
    uniqueIndex('rooms_active_name')
      .on(sql`lower(${table.name})`)
      .where(sql`${table.active}`)
  ]
)

/** 0003_bookings_no_overlap.sql adds the exclusion constraint `bookings_no_overlap`. */
export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    /** The owner. It differs from `createdBy` after a transfer. */
    userId: uuid()
      .notNull()
      .references(() => users.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    attendees: integer().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull().default('confirmed'),
    cancellationCause: text({ enum: CANCELLATION_CAUSES }),
    cancellationReason: text().notNull().default(''),
    remindedAt: instant(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull()
  },
  (table) => [
    index('bookings_by_start').on(table.start, table.id),
    index('bookings_by_user').on(table.userId, table.start, table.id),
    index('bookings_by_company').on(table.companyId, table.start, table.id),
    check(
      'bookings_duration',
      sql`${table.end} - ${table.start} between interval '30 minutes' and interval '240 minutes'`
    )
  ]
)

export const roomClosures = pgTable(
  'room_closures',
  {
    id: primaryId(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    start: instant().notNull(),
    end: instant().notNull(),
    reason: text().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id)
  },
  (table) => [
    index('room_closures_by_end').on(table.end),
    check('room_closures_period', sql`${table.start} < ${table.end}`)
  ]
)
