import { randomUUID } from 'node:crypto'

import { savedReplies } from '@oriel/server/db/schema/chat'
import { ensureConversation } from '@oriel/server/features/chat/conversationRows'
import { sendMessageAlerts } from '@oriel/server/features/chat/messageAlerts'
import { buildNewMessage, postMessages } from '@oriel/server/features/chat/postMessages'
import { markConversationRead } from '@oriel/server/features/chat/readMarks'
import { createStaffNote } from '@oriel/server/features/inbox/staffNotes'
import { setConversationResolved } from '@oriel/server/features/inbox/workflow'

import { TEST_LOGINS } from '../testLogins'
import { DEMO_CONVERSATIONS, DEMO_SAVED_REPLIES, type DemoConversation } from './chatData'
import type { Seed } from './seed'

async function seedConversation(
  seed: Seed,
  { email, desk, state, lines }: DemoConversation
): Promise<void> {
  const tenant = seed.getViewer(email)
  const staff = seed.getViewer(TEST_LOGINS[desk])
  const conversationId = await ensureConversation(seed.context, tenant.userId, desk)

  for (const [author, minutesAgo, body, unitCard] of lines) {
    const context = seed.getContextAt(seed.getPastInstant(minutesAgo))
    if (author === 'note') {
      await createStaffNote(context, seed.getViewer(TEST_LOGINS.secondManagement), conversationId, {
        body
      })
      continue
    }
    const sender = author === 'tenant' ? tenant : staff
    const card = unitCard ? { type: 'unit' as const, id: seed.getUnitId(unitCard) } : undefined
    await markConversationRead(context, sender, conversationId)
    await postMessages(context, [
      buildNewMessage(sender, { clientId: randomUUID(), conversationId, body, card })
    ])
  }

  if (state === 'unread') return
  for (const reader of [tenant, staff])
    await markConversationRead(seed.context, reader, conversationId)
  if (state === 'resolved')
    await setConversationResolved(seed.context, staff, conversationId, { isResolved: true })
}

export async function seedConversations(seed: Seed): Promise<void> {
  for (const conversation of DEMO_CONVERSATIONS) await seedConversation(seed, conversation)
  await seed.context.database.insert(savedReplies).values(DEMO_SAVED_REPLIES)
  await sendMessageAlerts(seed.context)
}
