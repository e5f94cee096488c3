import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { TimelineStep } from '@/components/common/TimelineStep'
import { useFormatter } from '@/hooks/tower'
import { useVisitStatus } from '@/hooks/visits/labels'
import { joinDetails } from '@/lib/text'

type Props = { visit: Visit }

export function VisitTimeline({ visit }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const status = useVisitStatus(visit)
  const formatStepTime = (instant: string | null): string | undefined =>
    instant ? formatter.formatDateTime(instant) : undefined
  return (
    <Section title={t('visits.timeline.title')}>
      <View>
        <TimelineStep
          title={t(visit.isWalkIn ? 'visits.walkIn.title' : 'visits.timeline.invited')}
          time={formatStepTime(visit.createdAt)}
          isLast={false}>
          <Text variant="small" color="muted">
            {joinDetails(
              visit.createdByName,
              visit.visitorEmail && t('visits.timeline.mailed', { email: visit.visitorEmail })
            )}
          </Text>
        </TimelineStep>
        {status === 'cancelled' || status === 'expired' ? (
          <TimelineStep
            title={t(`visits.timeline.${status}`)}
            time={formatStepTime(visit.cancelledAt) ?? formatter.formatDay(visit.date)}
            tone={status === 'cancelled' ? 'bad' : 'neutral'}
            isLast
          />
        ) : (
          <>
            <TimelineStep
              title={t('visits.timeline.checkIn')}
              time={formatStepTime(visit.arrivedAt)}
              tone="good"
              isLast={false}
            />
            <TimelineStep
              title={t('visits.timeline.checkOut')}
              time={formatStepTime(visit.checkedOutAt)}
              isLast
            />
          </>
        )}
      </View>
      {visit.erasedAt ? (
        <Text variant="small" color="muted">
          {t('visits.timeline.erased')}
        </Text>
      ) : null}
    </Section>
  )
}
