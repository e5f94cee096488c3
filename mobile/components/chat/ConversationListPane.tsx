import type { ReactNode } from 'react'

import { InboxPane } from '@/components/inbox/InboxPane'
import { useCurrentUser } from '@/hooks/session'

import { DeskListPane } from './DeskListPane'

type Props = { selectedId?: string }

export function ConversationListPane({ selectedId }: Props): ReactNode {
  const { staffDesk } = useCurrentUser()
  return staffDesk ? (
    <InboxPane ownDesk={staffDesk} selectedId={selectedId} />
  ) : (
    <DeskListPane selectedId={selectedId} />
  )
}
