import { type Card, CHAT_SIDES } from '@oriel/contract/chat/schemas'
import { DESKS } from '@oriel/contract/roles'
import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core'

import { instant, primaryId, tsvector } from '../columns'
import { users } from './people'
import { photos } from './photos'

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    desk: text({ enum: DESKS }).notNull(),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant(),
    tenantReadSeq: integer().notNull().default(0),
    tenantUnreadCount: integer().notNull().default(0),
    deskReadSeq: integer().notNull().default(0),
    deskUnreadCount: integer().notNull().default(0),
    /** The time of the oldest tenant message that has no reply. */
    waitingSince: instant(),
    assigneeId: uuid().references(() => users.id),
    isResolved: boolean().notNull().default(false)
  },
  (table) => [
    uniqueIndex('conversations_user_desk').on(table.userId, table.desk),
    index('conversations_by_activity')
      .on(table.lastMessageAt, table.id)
      .where(sql`${table.lastMessageAt} is not null`),
    index('conversations_resolved')
      .on(table.lastMessageAt, table.id)
      .where(sql`${table.isResolved}`),
    index('conversations_needing_attention')
      .on(table.desk)
      .where(sql`${table.waitingSince} is not null or ${table.deskUnreadCount} > 0`),
    index('conversations_by_assignee')
      .on(table.assigneeId, table.isResolved, table.lastMessageAt, table.id)
      .where(sql`${table.assigneeId} is not null`)
  ]
)

export const messages = pgTable(
  'messages',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    seq: integer().notNull(),
    id: uuid().notNull(),
    clientId: text().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    senderSide: text({ enum: CHAT_SIDES }).notNull(),
    /** The side for which the message counts as unread. Always `desk` for a forwarded copy. */
    recipientSide: text({ enum: CHAT_SIDES }).notNull(),
    body: text().notNull(),
    searchTerms: tsvector().notNull(),
    photoId: uuid().references(() => photos.id),
    imageAspectRatio: doublePrecision(),
    card: jsonb().$type<Card>(),
    forwardedFrom: text({ enum: DESKS }),
    /** On the first staff reply to a waiting tenant: how long the tenant waited. */
    replySeconds: integer(),
    at: instant().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.seq] }),
    uniqueIndex('messages_client_id').on(table.senderId, table.clientId),
    index('messages_search').using('gin', table.searchTerms),
    index('messages_by_time').on(table.at),
    index('messages_replies')
      .on(table.at)
      .where(sql`${table.replySeconds} is not null`),
    index('messages_by_photo')
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`)
  ]
)

export type MessageKey = [conversationId: string, seq: number]

/** A transactional outbox with one row per stored batch. See features/chat/messageAlerts.ts. */
export const pendingMessageAlerts = pgTable('pending_message_alerts', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  messageKeys: jsonb().$type<MessageKey[]>().notNull(),
  at: instant().notNull()
})

/** Separate from `messages`, so that no tenant-facing query can select a note. */
export const staffNotes = pgTable(
  'staff_notes',
  {
    id: primaryId(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    afterSeq: integer().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    at: instant().notNull()
  },
  (table) => [index('staff_notes_by_conversation').on(table.conversationId, table.at, table.id)]
)

export const savedReplies = pgTable('saved_replies', {
  id: primaryId(),
  desk: text({ enum: DESKS }).notNull(),
  title: text().notNull(),
  body: text().notNull()
})

/** One row per server process and desk with an open staff socket. Expires if the process dies. */
export const deskPresence = pgTable(
  'desk_presence',
  {
    processId: uuid().notNull(),
    desk: text({ enum: DESKS }).notNull(),
    expiresAt: instant().notNull()
  },
  (table) => [primaryKey({ columns: [table.processId, table.desk] })]
)
