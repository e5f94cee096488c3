import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import { REQUEST_TITLE_MAX_LENGTH } from '@oriel/contract/requests/inputs'
import type { ServiceRequest } from '@oriel/contract/requests/schemas'

import type { RequestFormValues } from './formSchema'

type Prefill = Partial<RequestFormValues>

/** Returns the first sentence of `body`, cut at a word boundary to the title's maximum length. */
export function deriveTitle(body: string): string {
  const [sentence = ''] = body.trim().split(/\n|\.\s|\.$/)
  if (sentence.length <= REQUEST_TITLE_MAX_LENGTH) return sentence
  return sentence.slice(0, Math.max(0, sentence.lastIndexOf(' ', REQUEST_TITLE_MAX_LENGTH)))
}

/** The time, the photo and the urgent flag belong to the earlier occasion, and are left out. */
export function getRepeatPrefill(request: ServiceRequest): Prefill {
  const { type, title, details, passengers, destination, bay, unitId } = request
  return { type, title, details, passengers, destination, bay, unitId }
}

export function getConversationPrefill({ userId, desk, inbox }: Conversation): Prefill {
  return {
    type: desk === 'facilities' ? 'maintenance' : 'reception',
    tenant: inbox && {
      id: userId,
      name: inbox.userName,
      companyId: inbox.companyId,
      companyName: inbox.companyName
    }
  }
}

export function getMessagePrefill(
  conversation: Conversation,
  { body, imageUrl, seq }: Message
): Prefill {
  const title = deriveTitle(body)
  return {
    ...getConversationPrefill(conversation),
    title,
    details: body === title || body === `${title}.` ? '' : body,
    sourceMessage: imageUrl ? { conversationId: conversation.id, seq } : null
  }
}
