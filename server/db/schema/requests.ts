import {
  REQUEST_EVENT_KINDS,
  REQUEST_STATUSES,
  REQUEST_TYPES
} from '@oriel/contract/requests/schemas'
import { sql } from 'drizzle-orm'
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId, tsvector } from '../columns'
import { units } from './office'
import { companies, users } from './people'
import { photos } from './photos'

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: primaryId(),
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** The owning tenant. The `submitted` event records who filed the request. */
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: REQUEST_TYPES }).notNull(),
    title: text().notNull(),
    titleTerms: tsvector().notNull(),
    details: text().notNull().default(''),
    preferredAt: instant(),
    passengers: integer(),
    destination: text(),
    bay: text(),
    unitId: uuid().references(() => units.id),
    photoId: uuid().references(() => photos.id),
    isUrgent: boolean().notNull().default(false),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('submitted'),
    assigneeId: uuid().references(() => users.id),
    rating: integer(),
    followUpOfId: uuid().references((): AnyPgColumn => serviceRequests.id),
    version: integer().notNull().default(0),
    updatedBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    /** The Queue's sort key. */
    dueAt: instant()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(preferred_at, created_at)`),
    /** When `status` became done, cancelled or rejected. */
    closedAt: instant()
  },
  (table) => [
    uniqueIndex('service_requests_number').on(table.number),
    index('service_requests_by_creator').on(table.createdBy, table.number),
    index('service_requests_by_company').on(table.companyId, table.number),
    index('service_requests_by_status').on(table.status, table.number),
    index('service_requests_open')
      .on(table.dueAt, table.number)
      .where(sql`${table.closedAt} is null`),
    index('service_requests_closed')
      .on(table.closedAt, table.number)
      .where(sql`${table.closedAt} is not null`),
    index('service_requests_search').using('gin', table.titleTerms),
    index('service_requests_follow_ups')
      .on(table.followUpOfId)
      .where(sql`${table.followUpOfId} is not null`),
    index('service_requests_by_photo')
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
    check(
      'service_requests_closed_at',
      sql`(${table.status} in ('done', 'cancelled', 'rejected')) = (${table.closedAt} is not null)`
    )
  ]
)

export const requestEvents = pgTable(
  'request_events',
  {
    id: primaryId(),
    /** Orders a request's events, whose `at` values can be equal. */
    seq: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => serviceRequests.id),
    kind: text({ enum: REQUEST_EVENT_KINDS }).notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    note: text().notNull().default(''),
    photoId: uuid().references(() => photos.id),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    at: instant().notNull()
  },
  (table) => [
    index('request_events_by_request').on(table.requestId, table.seq),
    index('request_events_by_photo')
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`)
  ]
)
