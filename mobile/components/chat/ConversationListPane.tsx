import type { ReactNode } from 'react'

import { InboxPane } from '@/components/inbox/InboxPane'
import { useCurrentUser } from '@/hooks/session'

import { DeskListPane } from './DeskListPane'

type Props = { selectedId?: string; initialSearch?: string }

export function ConversationListPane(props: Props): ReactNode {
  const { staffDesk } = useCurrentUser()
  return staffDesk ? <InboxPane ownDesk={staffDesk} {...props} /> : <DeskListPane {...props} />
}
