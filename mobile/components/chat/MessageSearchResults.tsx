import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { EmptyState } from '@/components/common/EmptyState'
import { ListRow } from '@/components/common/ListRow'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import { DESK_ICONS } from '@/constants/icons'
import { useMessageSearch, useViewerSide } from '@/hooks/chat/conversations'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { getSearchExcerpt } from '@/lib/chat/searchExcerpt'

type Props = { search: string }

export function MessageSearchResults({ search }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const isStaff = useViewerSide() === 'desk'
  return (
    <VirtualList
      query={useMessageSearch(search)}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('chat.search.emptyTitle')}
          body={t('chat.search.emptyBody')}
        />
      }
      renderItem={({ conversationId, seq, desk, tenantName, body, at }) => (
        <ListRow
          leading={
            isStaff ? (
              <Avatar name={tenantName} size={44} />
            ) : (
              <Avatar icon={DESK_ICONS[desk]} size={44} />
            )
          }
          title={isStaff ? tenantName : t(`common.desks.${desk}`)}
          subtitle={getSearchExcerpt(body, search).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} variant="label">
                {text}
              </Text>
            ) : (
              text
            )
          )}
          trailing={
            <Text variant="small" color="muted">
              {formatter.formatRowTime(at)}
            </Text>
          }
          onPress={() =>
            navigation.navigate('Conversation', { conversationId, seq: String(seq), search })
          }
        />
      )}
    />
  )
}
