import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConversationListPane } from '@/components/chat/ConversationListPane'
import { EmptyState } from '@/components/common/EmptyState'
import { SplitView } from '@/components/common/SplitView'

export default function ChatScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <SplitView
      primary="list"
      hasNarrowList
      list={<ConversationListPane />}
      detail={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.selectTitle')}
          body={t('chat.selectBody')}
        />
      }
    />
  )
}
