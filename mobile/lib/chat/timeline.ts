import type { ChatSide, Message, StaffNote } from '@oriel/contract/chat/schemas'

import type { OutboxEntry } from '../store/outboxSlice'

export type TimelineItem = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'unread' }
  | { type: 'message'; message: Message; isGroupStart: boolean }
  | { type: 'note'; note: StaffNote }
  | { type: 'pending'; entry: OutboxEntry }
)

type TimelineSources = {
  /** Ascending. */
  messages: Message[]
  /** Ascending. */
  notes: StaffNote[]
  pending: OutboxEntry[]
  /** The "new messages" line precedes this message. */
  firstUnreadSeq?: number
  getDate: (instant: string) => string
}

/** A forwarded copy is addressed to the desk, whoever wrote the original. */
export function getRecipientSide(message: Message): ChatSide {
  return message.senderSide === 'tenant' || message.forwardedFrom ? 'desk' : 'tenant'
}

/** Returns the rows of a conversation, oldest first. */
export function buildTimeline(sources: TimelineSources): TimelineItem[] {
  const { messages, notes, pending, firstUnreadSeq, getDate } = sources
  const items: TimelineItem[] = []
  let currentDate = ''

  function addDaySeparator(at: string): void {
    const date = getDate(at)
    if (date <= currentDate) return
    currentDate = date
    items.push({ key: `day:${date}`, type: 'day', date })
  }

  function addNotes(afterSeq: number): void {
    for (const note of notes.filter((candidate) => candidate.afterSeq === afterSeq)) {
      addDaySeparator(note.at)
      items.push({ key: note.id, type: 'note', note })
    }
  }

  addNotes((messages[0]?.seq ?? 1) - 1)
  for (const message of messages) {
    addDaySeparator(message.at)
    if (message.seq === firstUnreadSeq) items.push({ key: 'unread', type: 'unread' })
    const previous = items.at(-1)
    const continuesGroup =
      previous?.type === 'message' &&
      previous.message.senderId === message.senderId &&
      previous.message.forwardedFrom === message.forwardedFrom
    items.push({ key: message.id, type: 'message', message, isGroupStart: !continuesGroup })
    addNotes(message.seq)
  }

  for (const entry of pending) {
    // A message whose acknowledgement was lost is both stored and still in the outbox.
    if (messages.some(({ clientId }) => clientId === entry.frame.clientId)) continue
    addDaySeparator(entry.queuedAt)
    items.push({ key: entry.frame.clientId, type: 'pending', entry })
  }
  // While older messages exist, the first day's separator would move with every page. The list
  // keeps its scroll position by the first visible row, so that row must not move.
  const hasOlderMessages = (messages[0]?.seq ?? 1) > 1
  return hasOlderMessages ? items.slice(1) : items
}
