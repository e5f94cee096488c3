import { sql } from 'drizzle-orm'
import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { users } from './people'

// `sessions` and `verifications` follow Better Auth's schema, which uses Date values.
const betterAuthTimestamps = {
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow()
}

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    token: text().notNull().unique(),
    ipAddress: text(),
    userAgent: text(),
    deviceName: text(),
    /** The time at which the last access token was issued. */
    lastActiveAt: instant()
      .notNull()
      .default(sql`now()`),
    ...betterAuthTimestamps
  },
  (table) => [index('sessions_by_user').on(table.userId)]
)

export const verifications = pgTable(
  'verifications',
  {
    id: text().primaryKey(),
    identifier: text().notNull(),
    value: text().notNull(),
    ...betterAuthTimestamps
  },
  (table) => [index('verifications_by_identifier').on(table.identifier)]
)

/** Always empty: Oriel has no passwords or social logins, but Better Auth queries the table. */
export const accounts = pgTable('accounts', {
  id: primaryId(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  accountId: text().notNull(),
  providerId: text().notNull(),
  accessToken: text(),
  refreshToken: text(),
  idToken: text(),
  accessTokenExpiresAt: timestamp({ withTimezone: true }),
  refreshTokenExpiresAt: timestamp({ withTimezone: true }),
  scope: text(),
  password: text(),
  createdAt: betterAuthTimestamps.createdAt,
  updatedAt: betterAuthTimestamps.updatedAt
})

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull()
})
