import type { ChatSend } from '@oriel/contract/chat/frames'
import { ApiError, commonErrors } from '@oriel/contract/errors'

import type { Context } from '../../context'
import type { Viewer } from '../../lib/viewer'
import { getViewerSide } from './access'
import { buildStoreStatement, getStoreParameters, type NewMessage } from './storeStatement'

export function buildNewMessage(viewer: Viewer, frame: ChatSend): NewMessage {
  return {
    conversationId: frame.conversationId,
    clientId: frame.clientId,
    senderId: viewer.userId,
    senderName: viewer.name,
    senderSide: getViewerSide(viewer),
    accessDesk: viewer.staffDesk,
    body: frame.body,
    photoId: frame.photoId ?? null,
    imageAspectRatio: null,
    card: frame.card ?? null,
    forwardedFrom: null
  }
}

/**
 * Stores up to `MAX_BATCH_SIZE` messages in another operation's transaction. They are delivered on
 * commit. The caller is responsible for their attachments.
 */
export async function postMessages(
  { database, clock }: Context,
  batch: NewMessage[]
): Promise<void> {
  const statement = buildStoreStatement(getStoreParameters(batch, clock.now()))
  const { rows } = await database.execute(statement)
  if (rows.length < batch.length) throw new ApiError(commonErrors.not_found)
}
