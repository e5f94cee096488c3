import type { Conversation } from '@oriel/contract/chat/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { VirtualList } from '@/components/common/VirtualList'
import { DESK_ICONS } from '@/constants/icons'
import { useDeskConversations } from '@/hooks/chat/conversations'
import { useDeskStatus } from '@/hooks/chat/deskStatus'
import { useSearchTerm } from '@/hooks/search'
import { useFormatter } from '@/hooks/tower'

import { ConversationRow } from './ConversationRow'
import { MessageSearchResults } from './MessageSearchResults'

type Props = { selectedId?: string; initialSearch?: string }

function DeskRow({
  conversation,
  isSelected
}: {
  conversation: Conversation
  isSelected: boolean
}): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { desk, lastMessageAt } = conversation
  return (
    <ConversationRow
      conversation={conversation}
      isSelected={isSelected}
      avatar={<Avatar icon={DESK_ICONS[desk]} size={56} />}
      title={t(`common.desks.${desk}`)}
      time={lastMessageAt && formatter.formatRowTime(lastMessageAt)}
      detail={useDeskStatus(desk).summary}
    />
  )
}

export function DeskListPane({ selectedId, initialSearch = '' }: Props): ReactNode {
  const { t } = useTranslation()
  const conversations = useDeskConversations()
  const [searchText, setSearchText] = useState(initialSearch)
  const search = useSearchTerm(searchText)
  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Chat')}
      query={conversations}
      scrolls={false}
      toolbar={
        <SearchField label={t('chat.search.label')} value={searchText} onChange={setSearchText} />
      }>
      {search ? (
        <MessageSearchResults search={search} />
      ) : (
        <VirtualList
          query={conversations}
          isPadded={false}
          renderItem={(conversation) => (
            <DeskRow conversation={conversation} isSelected={conversation.id === selectedId} />
          )}
        />
      )}
    </Screen>
  )
}
