import {
  type LocalizedNotificationText,
  NOTIFICATION_KINDS,
  PUSH_PLATFORMS
} from '@oriel/contract/notifications/schemas'
import { sql } from 'drizzle-orm'
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { sessions } from './auth'
import { conversations } from './chat'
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
    /** Incremented each time that a notification with the same `collapseKey` replaces the row. */
    revision: integer().notNull().default(1),
    at: instant().notNull(),
    readAt: instant()
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.at, table.id),
    index('notifications_unread')
      .on(table.userId, table.at, table.id)
      .where(sql`${table.readAt} is null`),
    uniqueIndex('notifications_collapse_key').on(table.collapseKey, table.userId)
  ]
)

export const mutedNotificationKinds = pgTable(
  'muted_notification_kinds',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull()
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })]
)

export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text({ enum: PUSH_PLATFORMS }).notNull(),
  token: text().notNull().unique()
})

/** The position in a conversation up to which unread replies were queued for e-mail. */
export const replyMailPositions = pgTable('reply_mail_positions', {
  conversationId: uuid()
    .primaryKey()
    .references(() => conversations.id, { onDelete: 'cascade' }),
  seq: integer().notNull()
})
