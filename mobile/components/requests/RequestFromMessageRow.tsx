import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'

type Props = { conversation: Conversation; message: Message; onDone: () => void }

export function RequestFromMessageRow(_props: Props): ReactNode {
  return null
}
