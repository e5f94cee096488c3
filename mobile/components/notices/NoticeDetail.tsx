import { isAwaitingFeedback } from '@oriel/contract/notices/rules'
import type { Notice } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { Skeleton } from '@/components/common/Skeleton'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { LiveBadge } from '@/components/office/LiveBadge'
import { useNotice } from '@/hooks/notices'
import { useNow } from '@/hooks/runtime'
import { useCurrentUser } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'

import { AskDeskButton } from './AskDeskButton'
import { FeedbackPrompt } from './FeedbackPrompt'
import { NoticeHeroCard } from './NoticeHeroCard'
import { NoticeTimeline } from './NoticeTimeline'
import { ReportControl } from './ReportControl'
import { ReportsSection } from './ReportsSection'
import { StaffNoticeActions } from './StaffNoticeActions'

type Props = { noticeId: string }

function renderMainAction(notice: Notice, isStaff: boolean, now: string): ReactNode {
  if (isAwaitingFeedback(notice, now)) return <FeedbackPrompt noticeId={notice.id} />
  if (notice.resolvedAt !== null) return undefined
  if (isStaff) return <StaffNoticeActions notice={notice} />
  return notice.kind === 'disruption' ? <ReportControl notice={notice} /> : undefined
}

export function NoticeDetail({ noticeId }: Props): ReactNode {
  const { t } = useTranslation()
  const query = useNotice(noticeId)
  const now = useNow()
  const isStaff = useCurrentUser().role === 'staff'
  const variant = useIsWideLayout() ? 'pane' : 'bar'
  return (
    <ScreenLoader
      query={query}
      skeleton={<Skeleton hasHero rowCount={2} />}
      variant={variant}
      title={t('notices.notice')}>
      {(notice) => (
        <Screen
          variant={variant}
          title={t(`notices.kinds.${notice.kind}`)}
          actions={notice.resolvedAt === null && <LiveBadge />}
          query={query}
          footer={renderMainAction(notice, isStaff, now)}>
          <NoticeHeroCard notice={notice} />
          <NoticeTimeline notice={notice} />
          {isStaff && notice.kind === 'disruption' && <ReportsSection notice={notice} />}
          {!isStaff && <AskDeskButton notice={notice} />}
          <TowerTimeNote />
        </Screen>
      )}
    </ScreenLoader>
  )
}
