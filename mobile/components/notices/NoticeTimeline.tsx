import type { Notice } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LinkedText } from '@/components/chat/LinkedText'
import { TimelineStep } from '@/components/common/TimelineStep'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

type Props = { notice: Notice }

/** The resolution, the updates and the original post, newest first. */
export function NoticeTimeline({ notice }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return (
    <View className="pt-1">
      {notice.resolvedAt && (
        <TimelineStep
          title={t(`notices.resolvedLabels.${notice.kind}`)}
          tone="good"
          time={formatter.formatDateTime(notice.resolvedAt)}
          isLast={false}>
          {notice.resolutionNote !== '' && <LinkedText text={notice.resolutionNote} />}
        </TimelineStep>
      )}
      {notice.updates.map(({ id, body, desk, at }) => (
        <TimelineStep
          key={id}
          title={joinDetails(t('notices.timeline.update'), t(`common.desks.${desk}`))}
          time={formatter.formatDateTime(at)}
          isLast={false}>
          <LinkedText text={body} />
        </TimelineStep>
      ))}
      <TimelineStep
        title={joinDetails(t('notices.timeline.posted'), t(`common.desks.${notice.desk}`))}
        time={formatter.formatDateTime(notice.createdAt)}
        isLast>
        {notice.body !== '' && <LinkedText text={notice.body} />}
      </TimelineStep>
    </View>
  )
}
