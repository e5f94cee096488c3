import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConversationListPane } from '@/components/chat/ConversationListPane'
import { TenantConversation } from '@/components/chat/TenantConversation'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { SplitView } from '@/components/common/SplitView'
import { StaffConversation } from '@/components/inbox/StaffConversation'
import { useConversation } from '@/hooks/chat/conversations'

type Props = { conversationId: string; seq?: string }

function ConversationPane({ conversationId, seq }: Props): ReactNode {
  const { t } = useTranslation()
  const anchorSeq = Number(seq) || undefined
  return (
    <QueryView
      query={useConversation(conversationId)}
      renderFallback={(state) => <Screen title={t('common.tabs.Chat')}>{state}</Screen>}>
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
    </QueryView>
  )
}

export default function ConversationScreen({ conversationId, seq }: Props): ReactNode {
  return (
    <SplitView
      primary="detail"
      list={<ConversationListPane selectedId={conversationId} />}
      detail={<ConversationPane key={conversationId} conversationId={conversationId} seq={seq} />}
    />
  )
}
