import type { Conversation } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'

type Props = { conversation: Conversation }

export function RequestForTenantChip(_props: Props): ReactNode {
  return null
}
