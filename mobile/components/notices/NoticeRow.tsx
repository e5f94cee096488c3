import type { NoticeSummary } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/navigation'
import { useNoticeDescription } from '@/hooks/noticeDescription'
import { useCurrentUser } from '@/hooks/session'
import { joinDetails, preventWrapping } from '@/lib/text'

import { ReportCountBadge } from './ReportCountBadge'

type Props = {
  notice: NoticeSummary
  /** The list that stays beside the opened notice in a wide window. */
  view?: string
  /** Defaults to opening the notice. */
  onPress?: () => void
}

export function NoticeRow({ notice, view, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isStaff = useCurrentUser().role === 'staff'
  const { phase, icon, tone, statusLabel, scopeLabel, schedule, age } = useNoticeDescription(notice)
  const details =
    phase === 'upcoming'
      ? [isStaff ? scopeLabel : statusLabel, schedule]
      : [statusLabel, isStaff ? scopeLabel : t(`common.desks.${notice.desk}`), preventWrapping(age)]
  const openReportCount = phase === 'resolved' ? null : notice.reportCount
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={notice.title}
      subtitle={joinDetails(...details)}
      trailing={openReportCount ? <ReportCountBadge count={openReportCount} /> : undefined}
      onPress={onPress ?? (() => navigation.navigate('Notice', { noticeId: notice.id, view }))}
    />
  )
}
