import { z } from 'zod'

import { defineErrors } from '../errors'
import { idSchema, requiredTextSchema } from '../fields'
import { deskSchema, USER_ROLES } from '../roles'

export const MESSAGE_MAX_LENGTH = 4000
export const FORWARD_MAX_MESSAGES = 50

export const CHAT_SIDES = ['tenant', 'desk'] as const
export const chatSideSchema = z.enum(CHAT_SIDES)
export type ChatSide = z.infer<typeof chatSideSchema>

export const INBOX_VIEWS = ['waiting', 'mine', 'all', 'resolved'] as const
export type InboxView = (typeof INBOX_VIEWS)[number]

export const CARD_TYPES = ['unit', 'notice', 'request', 'booking', 'visit', 'invoice'] as const
export type CardType = (typeof CARD_TYPES)[number]

/** A reference only. Each reader loads the entity with their own access, so the card is live. */
export const cardSchema = z.object({ type: z.enum(CARD_TYPES), id: idSchema })
export type Card = z.infer<typeof cardSchema>

export const chatErrors = defineErrors({
  conversation_has_new_message: [409, 'The tenant has written again; read it before resolving']
})

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** 1-based position in the conversation, without gaps. */
  seq: z.int(),
  clientId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  senderSide: chatSideSchema,
  body: z.string(),
  imageUrl: z.string().nullable(),
  imageAspectRatio: z.number().nullable(),
  card: cardSchema.nullable(),
  forwardedFrom: deskSchema.nullable(),
  at: z.string()
})
export type Message = z.infer<typeof messageSchema>

export const inboxDetailsSchema = z.object({
  userName: z.string(),
  userRole: z.enum(USER_ROLES),
  userDeactivatedAt: z.string().nullable(),
  companyId: z.string(),
  companyName: z.string(),
  unitNumbers: z.array(z.string()),
  isResolved: z.boolean(),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  waitingSince: z.string().nullable()
})
export type InboxDetails = z.infer<typeof inboxDetailsSchema>

export const conversationSchema = z.object({
  id: z.string(),
  desk: deskSchema,
  userId: z.string(),
  /** The `conversationId` of this conversation's socket frames. */
  chatChannelId: z.string(),
  lastSeq: z.int(),
  lastMessageAt: z.string().nullable(),
  lastMessage: z
    .object({ senderId: z.string(), preview: z.string(), hasImage: z.boolean() })
    .nullable(),
  unreadCount: z.int(),
  tenantReadSeq: z.int(),
  deskReadSeq: z.int(),
  /** Present for staff only. */
  inbox: inboxDetailsSchema.optional()
})
export type Conversation = z.infer<typeof conversationSchema>

export const messageSearchResultSchema = messageSchema.extend({
  desk: deskSchema,
  tenantName: z.string()
})
export type MessageSearchResult = z.infer<typeof messageSearchResultSchema>

export const deskAvailabilitySchema = z.object({
  desk: deskSchema,
  isOnline: z.boolean(),
  /** The median of recent replies, or null while there are too few. */
  usualReplySeconds: z.int().nullable()
})
export type DeskAvailability = z.infer<typeof deskAvailabilitySchema>

export const staffNoteSchema = z.object({
  id: z.string(),
  /** The `seq` of the message that the note follows. */
  afterSeq: z.int(),
  authorName: z.string(),
  body: z.string(),
  at: z.string()
})
export type StaffNote = z.infer<typeof staffNoteSchema>

export const savedReplyInputSchema = z.object({
  title: requiredTextSchema(60),
  body: requiredTextSchema(MESSAGE_MAX_LENGTH)
})
export const savedReplySchema = savedReplyInputSchema.extend({ id: z.string() })
export type SavedReply = z.infer<typeof savedReplySchema>
