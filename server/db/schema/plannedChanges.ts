import { UNIT_STATUSES } from '@oriel/contract/office/schemas'
import { PLANNED_CHANGE_STATES } from '@oriel/contract/plannedChanges/schemas'
import { DESKS } from '@oriel/contract/roles'
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { units } from './office'
import { companies, users } from './people'

export const plannedChanges = pgTable(
  'planned_changes',
  {
    id: primaryId(),
    state: text({ enum: PLANNED_CHANGE_STATES }).notNull(),
    status: text({ enum: UNIT_STATUSES }).notNull(),
    note: text().notNull(),
    startsAt: instant().notNull(),
    expectedEndAt: instant(),
    desk: text({ enum: DESKS }).notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull()
  },
  (table) => [index('planned_changes_by_start').on(table.state, table.startsAt, table.id)]
)

export const plannedChangeUnits = pgTable(
  'planned_change_units',
  {
    plannedChangeId: uuid()
      .notNull()
      .references(() => plannedChanges.id),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    /** The tenant for whom the change was planned, or null for a vacant unit. */
    companyId: uuid().references(() => companies.id)
  },
  (table) => [primaryKey({ columns: [table.plannedChangeId, table.unitId] })]
)
