import { INBOX_VIEWS } from '@oriel/contract/chat/schemas'
import { type Desk, DESKS } from '@oriel/contract/roles'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MessageSearchResults } from '@/components/chat/MessageSearchResults'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { OptionSheet } from '@/components/common/OptionSheet'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { VirtualList } from '@/components/common/VirtualList'
import { DESK_ICONS } from '@/constants/icons'
import { useConversationCounts } from '@/hooks/chat/conversations'
import { useInbox, useInboxFilter } from '@/hooks/chat/inbox'
import { useSearchTerm } from '@/hooks/search'

import { InboxRow } from './InboxRow'
import { StartConversationButton } from './StartConversationButton'

type Props = { ownDesk: Desk; selectedId?: string; initialSearch?: string }

export function InboxPane({ ownDesk, selectedId, initialSearch }: Props): ReactNode {
  const { t } = useTranslation()
  const { desk, view, canSwitchDesk, setFilter } = useInboxFilter(ownDesk)
  const inbox = useInbox({ view, desk })
  const waitingCount = useConversationCounts(desk).data?.waitingCount
  const [isChoosingDesk, setIsChoosingDesk] = useState(false)
  // Undefined while the search field is hidden.
  const [searchText, setSearchText] = useState(initialSearch)
  const search = useSearchTerm(searchText ?? '')
  const isSearching = searchText !== undefined

  const viewChips = (
    <ChipRow>
      {INBOX_VIEWS.map((option) => (
        <Chip
          key={option}
          label={
            t(`inbox.views.${option}`) +
            (option === 'waiting' && waitingCount ? ` ${waitingCount}` : '')
          }
          isSelected={option === view}
          onPress={() => setFilter({ desk, view: option })}
        />
      ))}
    </ChipRow>
  )

  return (
    <Screen
      variant="tab"
      title={t(`common.desks.${desk}`)}
      titleAction={
        canSwitchDesk
          ? { label: t('inbox.switchDesk'), onPress: () => setIsChoosingDesk(true) }
          : undefined
      }
      query={inbox}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={t(isSearching ? 'inbox.closeSearch' : 'chat.search.label')}
            onPress={() => setSearchText(isSearching ? undefined : '')}
          />
          <StartConversationButton />
        </>
      }
      toolbar={
        isSearching ? (
          <SearchField
            autoFocus
            label={t('chat.search.label')}
            value={searchText}
            onChange={setSearchText}
          />
        ) : (
          viewChips
        )
      }>
      {search ? (
        <MessageSearchResults search={search} />
      ) : (
        <VirtualList
          query={inbox}
          isPadded={false}
          empty={
            <EmptyState
              icon="file-tray-outline"
              title={t(`inbox.empty.${view}.title`)}
              body={t(`inbox.empty.${view}.body`)}
            />
          }
          renderItem={(conversation) => (
            <InboxRow conversation={conversation} isSelected={conversation.id === selectedId} />
          )}
        />
      )}
      {isChoosingDesk && (
        <OptionSheet
          title={t('inbox.switchDesk')}
          options={DESKS.map((value) => ({
            value,
            title: t(`common.desks.${value}`),
            icon: DESK_ICONS[value]
          }))}
          value={desk}
          onChange={(nextDesk) => setFilter({ view, desk: nextDesk })}
          onClose={() => setIsChoosingDesk(false)}
        />
      )}
    </Screen>
  )
}
