import type { Card } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'

import { IconButton } from '@/components/common/IconButton'
import { useStartConversation } from '@/hooks/chat/inbox'

type Props = { label: string; userId: string; card: Card }

export function MessageTenantButton({ label, userId, card }: Props): ReactNode {
  const start = useStartConversation(card)
  return (
    <IconButton
      icon="chatbubbles-outline"
      label={label}
      isLoading={start.isPending}
      onPress={() => start.mutate({ body: { userId } })}
    />
  )
}
