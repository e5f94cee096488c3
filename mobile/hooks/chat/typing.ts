import { TYPING_INTERVAL_MS } from '@oriel/contract/chat/frames'
import type { ServerEvent } from '@oriel/contract/events'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getFirstName } from '@/lib/text'

import { useRuntime, useServerEvent } from '../runtime'
import { useCurrentUser } from '../session'

const TYPING_TIMEOUT_MS = TYPING_INTERVAL_MS + 2000

/** Returns "Irene is typing…" while another user types in the conversation. */
export function useTypingLabel(conversationId: string): string | undefined {
  const { t } = useTranslation()
  const { id: ownId } = useCurrentUser()
  const [typist, setTypist] = useState<ServerEvent<'chat.typing'>>()

  useServerEvent('chat.typing', (event) => {
    if (event.conversationId === conversationId && event.userId !== ownId) setTypist(event)
  })
  useServerEvent('chat.message', ({ senderId }) => {
    if (senderId === typist?.userId) setTypist(undefined)
  })
  useEffect(() => {
    if (!typist) return undefined
    const timer = setTimeout(() => setTypist(undefined), TYPING_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [typist])

  // A recycled list row can still hold the state of another conversation.
  if (typist?.conversationId !== conversationId) return undefined
  return t('chat.typing', { name: getFirstName(typist.name) })
}

/** Returns a throttled function to call on every keystroke. */
export function useTypingSignal(conversationId: string): () => void {
  const { realtime } = useRuntime()
  const lastSentAtMs = useRef(0)
  return () => {
    if (Date.now() - lastSentAtMs.current < TYPING_INTERVAL_MS) return
    lastSentAtMs.current = Date.now()
    realtime.send({ type: 'chat.typing', conversationId })
  }
}
