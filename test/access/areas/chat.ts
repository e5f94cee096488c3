import { randomUUID } from 'node:crypto'

import { chatRoutes, inboxRoutes } from '@oriel/contract/chat/routes'

import { getConversationId, sendMessages } from '../../fixtures/chat'
import { uploadPhoto } from '../../fixtures/photos'
import { waitUntil } from '../../support/waitUntil'
import { type AccessExpectations, KESTREL, SIGNED_IN, STAFF } from '../expectations'

// The row under test is the conversation between `member` and Reception.
const INBOX_READERS = ['reception', 'management']
const READERS = ['member', ...INBOX_READERS]
const READER_ACCESS = {
  allowed: READERS,
  notFound: ['colleague', 'admin', ...KESTREL, 'facilities']
}
const INBOX_ACCESS = { allowed: INBOX_READERS, notFound: ['facilities'] }
const SAVED_REPLY_ACCESS = { allowed: ['reception'], notFound: ['facilities', 'management'] }
const SAVED_REPLY = { title: 'Parcel', body: 'It is at the desk.' }

function createConversationInput(extraInput = {}) {
  return async (server) => {
    const id = await getConversationId(server)
    const member = await server.getClient('member')
    const photoId = await uploadPhoto(member)
    await sendMessages(server, 'member', id, [{ body: 'Confidential', photoId }])
    const { lastSeq } = await member.call(chatRoutes.getConversation, { params: { id } })
    return { params: { id, seq: lastSeq }, ...extraInput }
  }
}

function createSavedReplyInput(extraInput = {}) {
  return async (server) => {
    const params = { id: randomUUID() }
    await (
      await server.getClient('reception')
    ).call(inboxRoutes.putSavedReply, { params, body: SAVED_REPLY })
    return { params, ...extraInput }
  }
}

function prepareConversation(trigger, changedRoutes = []) {
  return async (server) => {
    const id = await getConversationId(server)
    await sendMessages(server, 'reception', id, ['Good morning'])
    return {
      trigger: (sockets) => trigger({ server, sockets, id }),
      changedQueries: changedRoutes.map((route) => [route, route.params ? { params: { id } } : {}])
    }
  }
}

const SUMMARY_ROUTES = [
  chatRoutes.listConversations,
  chatRoutes.getConversation,
  chatRoutes.getConversationCounts
]

export const expectations: AccessExpectations = {
  routes: [
    {
      route: chatRoutes.listConversations,
      allowed: SIGNED_IN,
      markerVisibleTo: READERS,
      createInput: createConversationInput({ marker: 'Confidential' })
    },
    {
      route: chatRoutes.getConversationCounts,
      allowed: SIGNED_IN,
      markerVisibleTo: INBOX_READERS,
      createInput: createConversationInput({ marker: '"waitingCount":1' })
    },
    {
      route: chatRoutes.searchMessages,
      allowed: SIGNED_IN,
      markerVisibleTo: READERS,
      createInput: createConversationInput({ query: { search: 'confid' }, marker: 'Confidential' })
    },
    { route: chatRoutes.listDesks, allowed: SIGNED_IN },
    ...[
      chatRoutes.getConversation,
      chatRoutes.listMessages,
      chatRoutes.getMessagePhoto,
      chatRoutes.markConversationRead
    ].map((route) => ({
      route,
      ...READER_ACCESS,
      createInput: createConversationInput()
    })),
    ...[
      [inboxRoutes.assignConversation, { assigneeId: null }],
      [inboxRoutes.setConversationResolved, { isResolved: true }],
      [inboxRoutes.forwardMessages, { desk: 'management', seqs: [1] }],
      [inboxRoutes.createStaffNote, { body: 'Note' }],
      [inboxRoutes.listStaffNotes]
    ].map(([route, body]) => ({
      route,
      ...INBOX_ACCESS,
      createInput: createConversationInput({ body })
    })),
    {
      route: inboxRoutes.startConversation,
      allowed: STAFF,
      createInput: async (server) => ({
        body: { userId: (await server.getClient('member')).user.id }
      })
    },
    {
      route: inboxRoutes.listSavedReplies,
      allowed: STAFF,
      markerVisibleTo: ['reception'],
      createInput: createSavedReplyInput({ marker: SAVED_REPLY.body })
    },
    {
      route: inboxRoutes.putSavedReply,
      ...SAVED_REPLY_ACCESS,
      createInput: createSavedReplyInput({ body: SAVED_REPLY })
    },
    {
      route: inboxRoutes.deleteSavedReply,
      ...SAVED_REPLY_ACCESS,
      createInput: createSavedReplyInput()
    }
  ],
  events: [
    {
      type: 'chat.message',
      recipients: READERS,
      prepare: prepareConversation(
        ({ sockets, id }) => sockets.reception.sendMessage({ conversationId: id, body: 'Hello' }),
        SUMMARY_ROUTES
      )
    },
    {
      type: 'chat.ack',
      recipients: ['member'],
      prepare: prepareConversation(({ sockets, id }) =>
        sockets.member.sendMessage({ conversationId: id, body: 'Hello' })
      )
    },
    {
      type: 'chat.error',
      recipients: READER_ACCESS.notFound,
      prepare: prepareConversation(({ sockets, id }) =>
        Promise.all(
          SIGNED_IN.map((persona) =>
            sockets[persona].sendMessage({ conversationId: id, body: 'Hello' })
          )
        )
      )
    },
    {
      type: 'chat.typing',
      recipients: READERS,
      prepare: prepareConversation(({ sockets, id }) =>
        sockets.member.send({ type: 'chat.typing', conversationId: id })
      )
    },
    {
      type: 'chat.read',
      recipients: READERS,
      prepare: prepareConversation(
        async ({ server, id }) =>
          (await server.getClient('member')).call(chatRoutes.markConversationRead, {
            params: { id }
          }),
        SUMMARY_ROUTES
      )
    },
    {
      type: 'inbox.updated',
      recipients: INBOX_READERS,
      prepare: prepareConversation(
        async ({ server, id }) => {
          const management = await server.getClient('management')
          await management.call(inboxRoutes.createStaffNote, {
            params: { id },
            body: { body: 'Note' }
          })
          await management.call(inboxRoutes.setConversationResolved, {
            params: { id },
            body: { isResolved: true }
          })
        },
        [inboxRoutes.listStaffNotes, chatRoutes.getConversation, chatRoutes.listConversations]
      )
    },
    {
      type: 'desk.presence',
      recipients: SIGNED_IN.filter((persona) => persona !== 'facilities'),
      async prepare(server) {
        const member = await server.getClient('member')
        await waitUntil(async () =>
          (await member.listItems(chatRoutes.listDesks)).every(({ isOnline }) => isOnline)
        )
        return {
          trigger: ({ facilities }) => facilities.close(),
          changedQueries: [[chatRoutes.listDesks]]
        }
      }
    }
  ]
}
