import type { NoticeSummary } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'

import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/navigation'
import { useNoticeDescription } from '@/hooks/noticeDescription'
import { useCurrentUser } from '@/hooks/session'
import { joinDetails } from '@/lib/text'

import { FeedbackPrompt } from './FeedbackPrompt'
import { ReportControl } from './ReportControl'

type Props = { notice: NoticeSummary; unitId?: string }

/** A current disruption with the tenant's action: "Affects me too", and later "Working again?". */
export function DisruptionCard({ notice, unitId }: Props): ReactNode {
  const navigation = useAppNavigation()
  const isTenant = useCurrentUser().role !== 'staff'
  const { phase, icon, tone, statusLabel, schedule, age } = useNoticeDescription(notice)
  return (
    <Card className={`gap-1 !pt-1.5 ${isTenant ? '' : '!pb-1.5'}`}>
      <ListRow
        icon={icon}
        tone={tone}
        title={notice.title}
        subtitle={schedule ?? joinDetails(statusLabel, age)}
        onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
      />
      {isTenant &&
        (phase === 'resolved' ? (
          <FeedbackPrompt noticeId={notice.id} isCompact />
        ) : (
          <ReportControl notice={notice} unitId={unitId} isCompact />
        ))}
    </Card>
  )
}
