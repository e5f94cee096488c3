import { z } from 'zod'

import { idSchema, requiredTextSchema, textSchema } from '../fields'
import { cardSchema, MESSAGE_MAX_LENGTH } from './schemas'

export const CLIENT_ID_MAX_LENGTH = 64
/** A client repeats `chat.typing` at this interval while its user types. */
export const TYPING_INTERVAL_MS = 3000

export const chatSendSchema = z
  .object({
    clientId: requiredTextSchema(CLIENT_ID_MAX_LENGTH),
    conversationId: idSchema,
    body: textSchema(MESSAGE_MAX_LENGTH).default(''),
    photoId: idSchema.optional(),
    card: cardSchema.optional()
  })
  .refine((frame) => frame.body !== '' || frame.photoId !== undefined || frame.card !== undefined)
export type ChatSend = z.output<typeof chatSendSchema>

export const chatTypingSchema = z.object({ conversationId: idSchema })

export type ChatFrame =
  ({ type: 'chat.send' } & ChatSend) | ({ type: 'chat.typing' } & z.output<typeof chatTypingSchema>)
