import type { Conversation } from '@oriel/contract/chat/schemas'
import { getMinutesBetween } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConversationRow } from '@/components/chat/ConversationRow'
import { Avatar } from '@/components/common/Avatar'
import { useNow } from '@/hooks/runtime'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { getFirstName, joinDetails } from '@/lib/text'

type Props = { conversation: Conversation; isSelected: boolean }

export function InboxRow({ conversation, isSelected }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const now = useNow()
  const user = useCurrentUser()
  const { inbox, lastMessageAt } = conversation
  if (!inbox) return null

  let state: string = t('inbox.row.unassigned')
  if (inbox.isResolved) state = t('inbox.row.resolved')
  else if (inbox.assigneeId === user.id) state = t('inbox.row.you')
  else if (inbox.assigneeName) state = getFirstName(inbox.assigneeName)

  return (
    <ConversationRow
      conversation={conversation}
      isSelected={isSelected}
      avatar={<Avatar name={inbox.userName} />}
      title={inbox.userName}
      time={
        inbox.waitingSince
          ? formatter.formatRoundedDuration(getMinutesBetween(inbox.waitingSince, now))
          : lastMessageAt && formatter.formatRowTime(lastMessageAt)
      }
      detail={joinDetails(inbox.companyName, inbox.unitNumbers.join(', '), state)}
    />
  )
}
