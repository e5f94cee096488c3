import type { NoticeSummary } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { sortByUrgency } from '@/hooks/notices'
import { useCurrentUser } from '@/hooks/session'

import { NoticeRow } from './NoticeRow'

type Props = { notices: NoticeSummary[] }

const MAX_ROW_COUNT = 4

/** The most urgent of `notices`, or a row that says that there are none. */
export function NoticeRows({ notices }: Props): ReactNode {
  const { t } = useTranslation()
  const reader = useCurrentUser().role === 'staff' ? 'staff' : 'tenant'
  if (notices.length === 0) {
    return (
      <ListRow
        icon="checkmark-circle-outline"
        tone="good"
        title={t('notices.empty.currentTitle')}
        subtitle={t(`notices.empty.currentBody.${reader}`)}
      />
    )
  }
  return (
    <RowGroup>
      {sortByUrgency(notices)
        .slice(0, MAX_ROW_COUNT)
        .map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
    </RowGroup>
  )
}
