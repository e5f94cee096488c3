import { chatRoutes } from '@oriel/contract/chat/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { startInterval } from '../../lib/interval'
import { readPhoto } from '../photos/photos'
import { getConversation, getConversationCounts, listConversations } from './conversations'
import { listDeskAvailability } from './deskAvailability'
import { startPresenceTracking } from './deskPresence'
import { createSendHandler, createTypingHandler } from './frames'
import { ALERT_POLL_INTERVAL_MS, sendMessageAlerts } from './messageAlerts'
import { listMessages } from './messageHistory'
import { getMessageRow, searchMessages } from './messages'
import { MessageWriter } from './MessageWriter'
import { markConversationRead } from './readMarks'
import { chatUserData } from './userData'

export const chatFeature: Feature = {
  routes: bindRoutes(chatRoutes, {
    listConversations: ({ context, viewer, query }) => listConversations(context, viewer, query),
    getConversationCounts: ({ context, viewer, query }) =>
      getConversationCounts(context, viewer, query.desk),
    getConversation: ({ context, viewer, params }) => getConversation(context, viewer, params.id),
    listMessages: ({ context, viewer, params, query }) =>
      listMessages(context, viewer, params.id, query),
    async getMessagePhoto({ context, viewer, params, query }) {
      const { photoId } = await getMessageRow(context, viewer, [params.id, params.seq])
      return readPhoto(context, photoId, query.size)
    },
    markConversationRead: ({ context, viewer, params, body }) =>
      markConversationRead(context, viewer, params.id, body.seq),
    searchMessages: ({ context, viewer, query }) => searchMessages(context, viewer, query),
    listDesks: ({ context }) => listDeskAvailability(context).then(toSinglePage)
  }),
  userData: chatUserData,
  start(context) {
    const { hub, logger } = context
    const writer = new MessageWriter(context)
    hub.frameHandlers.set('chat.send', createSendHandler(writer))
    hub.frameHandlers.set('chat.typing', createTypingHandler(context))
    const stopAlerts = startInterval(
      () => sendMessageAlerts(context),
      ALERT_POLL_INTERVAL_MS,
      logger
    )
    const stopPresence = startPresenceTracking(context)
    return async () => {
      await Promise.all([writer.stop(), stopAlerts(), stopPresence()])
    }
  }
}
