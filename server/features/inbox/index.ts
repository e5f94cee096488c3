import { inboxRoutes } from '@oriel/contract/chat/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { forwardMessages } from './forwardMessages'
import { deleteSavedReply, listSavedReplies, putSavedReply } from './savedReplies'
import { createStaffNote, listStaffNotes } from './staffNotes'
import { assignConversation, setConversationResolved, startConversation } from './workflow'

export const inboxFeature: Feature = {
  routes: bindRoutes(inboxRoutes, {
    startConversation: ({ context, viewer, body }) =>
      startConversation(context, viewer, body.userId),
    assignConversation: ({ context, viewer, params, body }) =>
      assignConversation(context, viewer, params.id, body.assigneeId),
    setConversationResolved: ({ context, viewer, params, body }) =>
      setConversationResolved(context, viewer, params.id, body),
    forwardMessages: ({ context, viewer, params, body }) =>
      forwardMessages(context, viewer, params.id, body),
    listStaffNotes: ({ context, viewer, params, query }) =>
      listStaffNotes(context, viewer, params.id, query),
    createStaffNote: ({ context, viewer, params, body }) =>
      createStaffNote(context, viewer, params.id, body),
    listSavedReplies: ({ context, viewer }) => listSavedReplies(context, viewer).then(toSinglePage),
    putSavedReply: ({ context, viewer, params, body }) =>
      putSavedReply(context, viewer, { ...body, id: params.id }),
    deleteSavedReply: ({ context, viewer, params }) => deleteSavedReply(context, viewer, params.id)
  })
}
