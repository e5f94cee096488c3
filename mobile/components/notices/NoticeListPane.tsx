import { NOTICE_VIEWS, type NoticeView } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { SelectableRow } from '@/components/common/SelectableRow'
import { VirtualList } from '@/components/common/VirtualList'
import { useAppNavigation } from '@/hooks/navigation'
import { useNotices } from '@/hooks/notices'
import { useCurrentUser } from '@/hooks/session'

import { NoticeRow } from './NoticeRow'
import { PostNoticeButton } from './PostNoticeButton'

type Props = {
  /** The route parameter, which may hold any text. */
  view?: string
  selectedId?: string
}

export function NoticeListPane({ view: viewParam, selectedId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isStaff = useCurrentUser().role === 'staff'
  const view: NoticeView = viewParam === 'resolved' ? 'resolved' : 'current'
  const query = useNotices(view)
  const emptyBody =
    view === 'resolved'
      ? t('notices.empty.resolvedBody')
      : t(`notices.empty.currentBody.${isStaff ? 'staff' : 'tenant'}`)
  return (
    <Screen
      title={t('notices.title')}
      query={query}
      scrolls={false}
      footer={isStaff && <PostNoticeButton variant={selectedId ? 'secondary' : 'primary'} />}
      toolbar={
        <ChipRow wraps>
          {NOTICE_VIEWS.map((option) => (
            <Chip
              key={option}
              label={t(`notices.views.${option}`)}
              isSelected={option === view}
              onPress={() => navigation.setParams({ view: option })}
            />
          ))}
        </ChipRow>
      }>
      <VirtualList
        query={query}
        isPadded={false}
        empty={
          <EmptyState
            icon={view === 'resolved' ? 'time-outline' : 'checkmark-circle-outline'}
            title={t(`notices.empty.${view}Title`)}
            body={emptyBody}
          />
        }
        renderItem={(notice) => (
          <SelectableRow isSelected={notice.id === selectedId}>
            <NoticeRow notice={notice} view={view} />
          </SelectableRow>
        )}
      />
    </Screen>
  )
}
