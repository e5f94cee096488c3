import { z } from 'zod'

import { deskSchema } from '../roles'
import { chatSideSchema, messageSchema } from './schemas'

const conversationEventSchema = z.object({ conversationId: z.string() })

export const chatEvents = {
  'chat.message': messageSchema,
  'chat.ack': z.object({ clientId: z.string(), id: z.string() }),
  /** `unavailable` means "send it again"; every other code is a refusal. */
  'chat.error': z.object({ clientId: z.string(), code: z.string() }),
  'chat.read': conversationEventSchema.extend({ side: chatSideSchema, seq: z.int() }),
  'chat.typing': conversationEventSchema.extend({
    userId: z.string(),
    name: z.string(),
    side: chatSideSchema
  }),
  /** Staff only: the assignee, the resolution or the notes changed. */
  'inbox.updated': conversationEventSchema,
  'desk.presence': z.object({ desk: deskSchema, isOnline: z.boolean() })
}
