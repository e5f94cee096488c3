import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConversationListPane } from '@/components/chat/ConversationListPane'
import { TenantConversation } from '@/components/chat/TenantConversation'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { SplitView } from '@/components/common/SplitView'
import { StaffConversation } from '@/components/inbox/StaffConversation'
import { useConversation } from '@/hooks/chat/conversations'

type Props = { conversationId: string; seq?: string; search?: string }

function ConversationPane({ conversationId, seq }: Props): ReactNode {
  const { t } = useTranslation()
  const anchorSeq = Number(seq) || undefined
  return (
    <ScreenLoader query={useConversation(conversationId)} title={t('common.tabs.Chat')}>
      {(conversation) =>
        conversation.inbox ? (
          <StaffConversation
            conversation={conversation}
            inbox={conversation.inbox}
            anchorSeq={anchorSeq}
          />
        ) : (
          <TenantConversation conversation={conversation} anchorSeq={anchorSeq} />
        )
      }
    </ScreenLoader>
  )
}

export default function ConversationScreen({ conversationId, seq, search }: Props): ReactNode {
  return (
    <SplitView
      primary="detail"
      hasNarrowList
      list={<ConversationListPane selectedId={conversationId} initialSearch={search} />}
      detail={<ConversationPane key={conversationId} conversationId={conversationId} seq={seq} />}
    />
  )
}
