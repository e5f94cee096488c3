import { z } from 'zod'

import { idParamsSchema, idSchema, requiredTextSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { photoQuerySchema } from '../photos/routes'
import { ALL_ROLES, deskSchema, STAFF_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  conversationSchema,
  deskAvailabilitySchema,
  FORWARD_MAX_MESSAGES,
  INBOX_VIEWS,
  MESSAGE_MAX_LENGTH,
  messageSchema,
  messageSearchResultSchema,
  savedReplyInputSchema,
  savedReplySchema,
  staffNoteSchema
} from './schemas'

const seqSchema = z.int32().min(0)
const seqParameterSchema = z.coerce.number<number>().pipe(seqSchema)

export const chatRoutes = defineRoutes({
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: "List a tenant's three desk conversations, or a view of the staff inbox",
    access: ALL_ROLES,
    query: pageQuerySchema.extend({
      view: z.enum(INBOX_VIEWS).default('all'),
      desk: deskSchema.optional()
    }),
    response: pageSchema(conversationSchema)
  },
  getConversationCounts: {
    method: 'GET',
    path: '/conversations/counts',
    summary: 'Count unread messages and, for staff, conversations waiting for a reply',
    access: ALL_ROLES,
    query: z.object({ desk: deskSchema.optional() }),
    response: z.object({ unreadCount: z.int(), waitingCount: z.int().optional() })
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Read one conversation',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: conversationSchema
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'List messages newest first, optionally between two exclusive sequence numbers',
    access: ALL_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      afterSeq: seqParameterSchema.optional(),
      beforeSeq: seqParameterSchema.optional()
    }),
    response: pageSchema(messageSchema)
  },
  getMessagePhoto: {
    method: 'GET',
    path: '/conversations/:id/messages/:seq/photo',
    summary: "Download a message's photo",
    access: ALL_ROLES,
    params: idParamsSchema.extend({ seq: seqParameterSchema }),
    query: photoQuerySchema,
    response: 'file'
  },
  markConversationRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark messages as read up to `seq`, or all of them',
    access: ALL_ROLES,
    params: idParamsSchema,
    body: z.object({ seq: seqSchema.optional() })
  },
  searchMessages: {
    method: 'GET',
    path: '/messages',
    summary: 'Search messages by word prefixes, ignoring case and accents',
    access: ALL_ROLES,
    query: pageQuerySchema.extend({ search: requiredTextSchema(100) }),
    response: pageSchema(messageSearchResultSchema)
  },
  listDesks: {
    method: 'GET',
    path: '/desks',
    summary: "List each desk's presence and usual reply time",
    access: ALL_ROLES,
    response: pageSchema(deskAvailabilitySchema)
  }
})

export const inboxRoutes = defineRoutes({
  startConversation: {
    method: 'POST',
    path: '/conversations',
    summary: "Open the conversation between a tenant and the caller's desk",
    access: STAFF_ROLES,
    body: z.object({ userId: idSchema }),
    response: conversationSchema
  },
  assignConversation: {
    method: 'PUT',
    path: '/conversations/:id/assignee',
    summary: 'Take a conversation, hand it to a colleague, or unassign it',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: z.object({ assigneeId: idSchema.nullable() }),
    response: conversationSchema
  },
  setConversationResolved: {
    method: 'PUT',
    path: '/conversations/:id/resolution',
    summary: 'Resolve or reopen a conversation. A tenant message after `seenSeq` answers 409',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: z.object({ isResolved: z.boolean(), seenSeq: seqSchema.optional() }),
    response: conversationSchema
  },
  forwardMessages: {
    method: 'POST',
    path: '/conversations/:id/forward',
    summary: "Copy messages into the tenant's conversation with another desk",
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: z.object({ desk: deskSchema, seqs: z.array(seqSchema).min(1).max(FORWARD_MAX_MESSAGES) })
  },
  listStaffNotes: {
    method: 'GET',
    path: '/conversations/:id/notes',
    summary: 'List staff-only notes, newest first',
    access: STAFF_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: pageSchema(staffNoteSchema)
  },
  createStaffNote: {
    method: 'POST',
    path: '/conversations/:id/notes',
    summary: 'Add a staff-only note',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: z.object({ id: idSchema.optional(), body: requiredTextSchema(MESSAGE_MAX_LENGTH) }),
    response: staffNoteSchema
  },
  listSavedReplies: {
    method: 'GET',
    path: '/saved-replies',
    summary: "List the saved replies of the caller's desk",
    access: STAFF_ROLES,
    response: pageSchema(savedReplySchema)
  },
  putSavedReply: {
    method: 'PUT',
    path: '/saved-replies/:id',
    summary: 'Create or replace a saved reply',
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: savedReplyInputSchema,
    response: savedReplySchema
  },
  deleteSavedReply: {
    method: 'DELETE',
    path: '/saved-replies/:id',
    summary: 'Delete a saved reply',
    access: STAFF_ROLES,
    params: idParamsSchema
  }
})
