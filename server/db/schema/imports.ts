import { DECIMAL_SEPARATORS } from '@oriel/contract/decimals'
import { LOCALES } from '@oriel/contract/fields'
import {
  type ColumnMapping,
  DATE_ORDERS,
  IMPORT_FAILURES,
  IMPORT_KINDS,
  IMPORT_STATUSES,
  type ImportColumn,
  type ImportPreview,
  type ImportRow,
  ROW_OUTCOMES
} from '@oriel/contract/imports/schemas'
import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import type { Cell } from '../../features/imports/reading/cells'
import { instant, primaryId } from '../columns'
import { users } from './people'

export const imports = pgTable(
  'imports',
  {
    id: primaryId(),
    kind: text({ enum: IMPORT_KINDS }).notNull(),
    status: text({ enum: IMPORT_STATUSES }).notNull().default('draft'),
    fileName: text().notNull(),
    sheetName: text(),
    rowCount: integer().notNull(),
    columns: jsonb().$type<ImportColumn[]>().notNull(),
    mapping: jsonb().$type<ColumnMapping>().notNull(),
    decimalSeparator: text({ enum: DECIMAL_SEPARATORS }),
    dateOrder: text({ enum: DATE_ORDERS }),
    /** The language of a new user whose row names none. */
    defaultLocale: text({ enum: LOCALES }).notNull(),
    preview: jsonb().$type<ImportPreview>().notNull(),
    progressPercent: integer().notNull().default(0),
    failure: text({ enum: IMPORT_FAILURES }),
    isSendingWelcomeMails: boolean().notNull().default(false),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    appliedAt: instant()
  },
  (table) => [
    index('imports_by_creation').on(table.createdAt, table.id),
    uniqueIndex('imports_single_applying')
      .on(table.status)
      .where(sql`${table.status} = 'applying'`)
  ]
)

/** A draft's rows. They hold personal data, so they are deleted when the import is applied. */
export const importRows = pgTable(
  'import_rows',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    rowNumber: integer().notNull(),
    cells: jsonb().$type<Cell[]>().notNull(),
    outcome: text({ enum: ROW_OUTCOMES }).notNull(),
    values: jsonb('parsed_values').$type<ImportRow['values']>().notNull(),
    changes: jsonb().$type<ImportRow['changes']>().notNull(),
    problems: jsonb().$type<ImportRow['problems']>().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.rowNumber] }),
    index('import_rows_by_outcome').on(table.importId, table.outcome, table.rowNumber)
  ]
)

/** The users whom an import added. */
export const importedUsers = pgTable(
  'imported_users',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    importId: uuid()
      .notNull()
      .references(() => imports.id),
    welcomeMailQueuedAt: instant()
  },
  (table) => [
    index('imported_users_by_import').on(table.importId, table.welcomeMailQueuedAt),
    index('imported_users_queued')
      .on(table.welcomeMailQueuedAt)
      .where(sql`${table.welcomeMailQueuedAt} is not null`)
  ]
)
