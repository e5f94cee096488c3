import { LOCALES } from '@oriel/contract/fields'
import { DESKS, USER_ROLES } from '@oriel/contract/roles'
import { sql } from 'drizzle-orm'
import {
  type AnyPgColumn,
  boolean,
  check,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'

export const companies = pgTable(
  'companies',
  {
    id: primaryId(),
    name: text().notNull(),
    legalName: text().notNull().default(''),
    billingAddress: text().notNull().default(''),
    vatId: text().notNull().default(''),
    billingEmail: text(),
    billingEmailHidden: boolean().notNull().default(true),
    createdBy: uuid().references((): AnyPgColumn => users.id),
    /** When the company moved out. */
    archivedAt: instant()
  },
  (table) => [
    uniqueIndex('companies_active_name')
      .on(sql`lower(${table.name})`)
      .where(sql`${table.archivedAt} is null`)
  ]
)

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    name: text().notNull(),
    email: text().notNull().unique(),
    /** A former user's address, once a new user has taken it and `email` is a tombstone. */
    formerEmail: text(),
    /** Set by the first sign-in. */
    emailVerified: boolean().notNull().default(false),
    role: text({ enum: USER_ROLES }).notNull().default('member'),
    companyId: uuid().references(() => companies.id),
    staffDesk: text({ enum: DESKS }),
    locale: text({ enum: LOCALES }).notNull().default('en'),
    createdBy: uuid().references((): AnyPgColumn => users.id),
    welcomeMailSentAt: instant(),
    deactivatedAt: instant(),
    erasedAt: instant(),
    // Better Auth requires these three columns, with timestamps as Date values.
    image: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow()
  },
  (table) => [
    index('users_by_company').on(table.companyId, table.name, table.id),
    index('users_by_name').on(table.name, table.id),
    index('users_by_address').on(sql`coalesce(${table.formerEmail}, ${table.email})`),
    index('users_active')
      .on(table.companyId)
      .where(sql`${table.deactivatedAt} is null`),
    index('users_by_desk')
      .on(table.staffDesk)
      .where(sql`${table.staffDesk} is not null`),
    index('users_admins')
      .on(table.companyId)
      .where(sql`${table.role} = 'admin'`),
    index('users_former')
      .on(table.name, table.id)
      .where(sql`${table.deactivatedAt} is not null and ${table.erasedAt} is null`),
    check('users_email_lower_case', sql`${table.email} = lower(${table.email})`),
    check(
      'users_staff_has_desk',
      sql`(${table.role} = 'staff') = (${table.staffDesk} is not null)`
    ),
    check('users_tenant_has_company', sql`(${table.role} = 'staff') = (${table.companyId} is null)`)
  ]
)
