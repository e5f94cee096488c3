import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core'

import { bytes, instant, primaryId } from '../columns'
import { users } from './people'

export const photos = pgTable(
  'photos',
  {
    id: primaryId(),
    uploadedBy: uuid()
      .notNull()
      .references(() => users.id),
    width: integer().notNull(),
    height: integer().notNull(),
    full: bytes().notNull(),
    thumbnail: bytes().notNull(),
    isAttached: boolean().notNull().default(false),
    createdAt: instant().notNull()
  },
  (table) => [
    index('photos_unattached')
      .on(table.createdAt)
      .where(sql`not ${table.isAttached}`)
  ]
)
