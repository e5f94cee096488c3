import { chatRoutes } from '@oriel/contract/chat/routes'

import type { ScreenScenario } from '../scenario'

const LAST_REPLY = 'The boardroom is yours until then.'
const STAFF_NOTE = 'The contractor confirms no drilling after 13:00.'

async function getConversationPath(client) {
  const conversations = await client.listItems(chatRoutes.listConversations)
  const conversation =
    conversations.find(({ lastMessage }) => lastMessage?.preview === LAST_REPLY) ?? conversations[0]
  return `/chat/${conversation.id}`
}

const staffConversation = { login: 'management', path: getConversationPath, text: STAFF_NOTE }

export const chatScenarios: ScreenScenario[] = [
  { name: 'chat-desks', login: 'member', path: '/chat', text: 'Your parcel is at the front desk.' },
  {
    name: 'chat-search',
    login: 'member',
    path: '/chat',
    text: 'Your parcel is at the front desk.',
    async interact(page) {
      await page.getByRole('textbox').fill('parcel')
      await page.getByText('Zürich').waitFor()
    }
  },
  {
    name: 'chat-conversation',
    login: 'admin',
    path: getConversationPath,
    text: 'The drilling stops at 13:00.'
  },
  {
    name: 'chat-empty-conversation',
    login: 'newMember',
    path: getConversationPath,
    text: 'No messages yet'
  },
  { name: 'inbox', login: 'management', path: '/chat', text: 'Can we add two bays from March?' },
  { name: 'inbox-conversation', ...staffConversation },
  {
    name: 'inbox-saved-replies',
    ...staffConversation,
    interact: (page, t) => page.getByRole('button', { name: t('inbox.savedReplies.title') }).click()
  },
  {
    name: 'inbox-card-picker',
    ...staffConversation,
    interact: (page, t) => page.getByRole('button', { name: t('inbox.cards.title') }).click()
  },
  {
    name: 'inbox-forward',
    ...staffConversation,
    async interact(page, t) {
      await page
        .getByTestId('message-bubble')
        .filter({ hasText: LAST_REPLY })
        .getByRole('button')
        .click()
      await page.getByRole('button', { name: t('inbox.forward.title') }).click()
    }
  },
  {
    name: 'inbox-new-conversation',
    login: 'reception',
    path: '/chat',
    text: 'I have left my badge at home.',
    interact: (page, t) => page.getByRole('button', { name: t('inbox.start') }).click()
  },
  {
    name: 'inbox-tenant-details',
    login: 'management',
    path: async (client) => `${await getConversationPath(client)}/tenant`,
    text: 'Change status'
  }
]
