import type { Card } from '@oriel/contract/chat/schemas'
import { ApiError, commonErrors } from '@oriel/contract/errors'

import type { Context } from '../../context'
import type { Viewer } from '../../lib/viewer'
import { loadViewer } from '../auth/viewers'
import { attachPhoto } from '../photos/photos'
import { getConversationRow } from './conversationRows'
import type { NewMessage } from './storeStatement'

async function assertCardVisible(context: Context, viewer: Viewer, card: Card): Promise<void> {
  const [loadEntity] = context.features.flatMap((feature) => feature.cardLoaders?.[card.type] ?? [])
  if (!loadEntity) throw new ApiError(commonErrors.not_found)
  await loadEntity(context, viewer, card.id)
}

/**
 * Throws unless the card is visible to both the sender and the conversation's tenant, and the photo
 * is the sender's. Returns the message with its photo's aspect ratio.
 */
export async function resolveAttachments(
  context: Context,
  sender: Viewer,
  message: NewMessage
): Promise<NewMessage> {
  const { userId } = await getConversationRow(context, sender, message.conversationId)
  if (message.card) {
    await assertCardVisible(context, sender, message.card)
    if (userId !== sender.userId) {
      await assertCardVisible(context, await loadViewer(context.database, userId), message.card)
    }
  }
  if (!message.photoId) return message
  const { width, height } = await attachPhoto(context, sender, message.photoId)
  return { ...message, imageAspectRatio: width / height }
}
