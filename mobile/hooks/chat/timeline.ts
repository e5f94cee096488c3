import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import { useMemo, useState } from 'react'

import { buildTimeline, getRecipientSide, type TimelineItem } from '@/lib/chat/timeline'

import { useFormatter } from '../tower'
import { useViewerSide } from './conversations'
import { useStaffNotes } from './inbox'
import { usePendingMessages } from './messages'

export function useTimeline(
  conversation: Conversation,
  messages: Message[] | undefined
): TimelineItem[] {
  const formatter = useFormatter()
  const side = useViewerSide()
  const pending = usePendingMessages(conversation.id)
  const notes = useStaffNotes(conversation.id, messages?.[0]?.seq ?? 1)
  // Captured on opening, so that the "new messages" line stays while they are marked as read.
  const [unreadRange] = useState({
    afterSeq: conversation[`${side}ReadSeq`],
    lastSeq: conversation.lastSeq
  })

  return useMemo(() => {
    const firstUnread = messages?.find(
      (message) =>
        message.seq > unreadRange.afterSeq &&
        message.seq <= unreadRange.lastSeq &&
        getRecipientSide(message) === side
    )
    // Otherwise the line would move with every older page, and take the scroll position with it.
    const includesFirstUnread = (messages?.[0]?.seq ?? 1) <= unreadRange.afterSeq + 1
    return buildTimeline({
      messages: messages ?? [],
      notes,
      pending,
      firstUnreadSeq: includesFirstUnread ? firstUnread?.seq : undefined,
      getDate: (instant) => formatter.getDate(instant)
    })
  }, [messages, notes, pending, unreadRange, side, formatter])
}
