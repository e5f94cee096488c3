import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { TimelineStep } from '@/components/common/TimelineStep'
import { VirtualList } from '@/components/common/VirtualList'
import { UNIT_STATUS_STYLES } from '@/constants/office'
import { useUnits, useUnitStatusHistory } from '@/hooks/office'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

type Props = { unitId: string }

export default function StatusHistoryScreen({ unitId }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const history = useUnitStatusHistory(unitId)
  const unit = useUnits().data?.find(({ id }) => id === unitId)
  return (
    <Screen
      title={t('office.history.title')}
      subtitle={
        unit && joinDetails(t('office.unit', { number: unit.unitNumber }), unit.companyName)
      }
      query={history}
      scrolls={false}>
      <VirtualList
        query={history}
        separator={null}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('office.history.emptyTitle')}
            body={t('office.history.emptyBody')}
          />
        }
        renderItem={({ id, status, note, expectedEndAt, desk, at }) => (
          <TimelineStep
            title={t(`office.status.${status}`)}
            tone={UNIT_STATUS_STYLES[status].tone}
            time={formatter.formatDateTime(at)}
            isLast={id === history.data?.at(-1)?.id}>
            <Text>{note || t(`office.statusSummary.${status}`)}</Text>
            <Text variant="small" color="muted">
              {joinDetails(
                desk && t(`common.desks.${desk}`),
                expectedEndAt &&
                  t('office.history.expectedEnd', {
                    time: formatter.formatDateTime(expectedEndAt, 'inline')
                  })
              )}
            </Text>
          </TimelineStep>
        )}
      />
    </Screen>
  )
}
