import { chatSendSchema, chatTypingSchema } from '@oriel/contract/chat/frames'
import { commonErrors, isApiError } from '@oriel/contract/errors'

import type { Context } from '../../context'
import type { Connection } from '../../lib/realtime/Connection'
import { publishEvent } from '../../lib/realtime/publish'
import type { FrameHandler } from '../../lib/realtime/SocketHub'
import { getConversationTopics, getViewerSide } from './access'
import { getConversationRow } from './conversationRows'
import type { MessageWriter } from './MessageWriter'
import { buildNewMessage } from './postMessages'

export function createSendHandler(writer: MessageWriter): FrameHandler {
  return (connection, frame) => {
    const result = chatSendSchema.safeParse(frame)
    if (result.success) {
      writer.enqueue(connection, buildNewMessage(connection.viewer, result.data))
      return
    }
    const clientId = typeof frame.clientId === 'string' ? frame.clientId : ''
    connection.send({ type: 'chat.error', clientId, code: commonErrors.invalid_input.code })
  }
}

export function createTypingHandler(context: Context): FrameHandler {
  // Typing is a hint, so a frame is dropped while the connection's previous one is in progress.
  const busyConnections = new Set<Connection>()
  return async (connection, frame) => {
    const conversationId = chatTypingSchema.safeParse(frame).data?.conversationId
    if (!conversationId || busyConnections.has(connection)) return
    const { viewer } = connection
    busyConnections.add(connection)
    try {
      const conversation = await getConversationRow(context, viewer, conversationId)
      await publishEvent(context.database, getConversationTopics(conversation), {
        type: 'chat.typing',
        conversationId,
        userId: viewer.userId,
        name: viewer.name,
        side: getViewerSide(viewer)
      })
    } catch (error) {
      if (!isApiError(error, commonErrors.not_found)) throw error
    } finally {
      busyConnections.delete(connection)
    }
  }
}
