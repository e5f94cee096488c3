import {
  type LocalizedNotificationText,
  NOTIFICATION_KINDS
} from '@oriel/contract/notifications/schemas'
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { users } from './people'

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    text: jsonb().$type<LocalizedNotificationText>().notNull(),
    path: text().notNull(),
    collapseKey: text(),
    at: instant().notNull(),
    readAt: instant()
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.at, table.id),
    uniqueIndex('notifications_collapse_key').on(table.collapseKey, table.userId)
  ]
)
