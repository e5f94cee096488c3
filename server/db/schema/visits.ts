import { STORED_VISIT_STATUSES } from '@oriel/contract/visits/schemas'
import { sql } from 'drizzle-orm'
import { boolean, check, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId, timeOfDay } from '../columns'
import { companies, users } from './people'

export const visits = pgTable(
  'visits',
  {
    id: primaryId(),
    groupId: uuid(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    /** The inviting tenant or, for a walk-in, the staff member. */
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    visitorName: text().notNull(),
    visitorCompany: text().notNull().default(''),
    visitorEmail: text(),
    plate: text(),
    date: date().notNull(),
    windowStart: timeOfDay().notNull(),
    windowEnd: timeOfDay().notNull(),
    passToken: text().notNull(),
    passCode: text().notNull(),
    /** Read through `getVisitStatus`, which derives `expired`. */
    status: text({ enum: STORED_VISIT_STATUSES }).notNull().default('expected'),
    isWalkIn: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    arrivedAt: instant(),
    checkedOutAt: instant(),
    cancelledAt: instant(),
    erasedAt: instant()
  },
  (table) => [
    uniqueIndex('visits_pass_token').on(table.passToken),
    uniqueIndex('visits_pass_code').on(table.passCode),
    index('visits_by_date').on(table.date, table.windowStart, table.id),
    index('visits_by_company').on(table.companyId, table.date, table.windowStart, table.id),
    index('visits_by_host').on(table.hostId, table.date),
    index('visits_by_creator').on(table.createdBy, table.date),
    index('visits_by_group')
      .on(table.groupId)
      .where(sql`${table.groupId} is not null`),
    index('visits_not_erased')
      .on(table.date, table.windowStart, table.id)
      .where(sql`${table.erasedAt} is null`),
    index('visits_on_site')
      .on(table.date, table.windowStart, table.id)
      .where(sql`${table.status} = 'arrived' and ${table.checkedOutAt} is null`),
    check(
      'visits_window_order',
      sql`${table.isWalkIn} or ${table.windowEnd} > ${table.windowStart}`
    ),
    check(
      'visits_arrived_has_time',
      sql`(${table.status} = 'arrived') = (${table.arrivedAt} is not null)`
    )
  ]
)
