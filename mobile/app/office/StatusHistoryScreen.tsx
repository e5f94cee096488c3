import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { TimelineStep } from '@/components/common/TimelineStep'
import { VirtualList } from '@/components/common/VirtualList'
import { UnitCard } from '@/components/office/UnitCard'
import { UNIT_STATUS_STYLES } from '@/constants/office'
import { useUnits, useUnitStatusHistory } from '@/hooks/office'
import { useFormatter } from '@/hooks/tower'
import { joinDetails, preventWrapping } from '@/lib/text'

type Props = { unitId: string }

export default function StatusHistoryScreen({ unitId }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const history = useUnitStatusHistory(unitId)
  const unit = useUnits().data?.find(({ id }) => id === unitId)
  return (
    <Screen title={t('office.history.title')} query={history} scrolls={false}>
      <VirtualList
        query={history}
        separator={null}
        header={
          unit && (
            <View className="pb-5">
              <UnitCard unit={unit} showsAlerts={false} />
            </View>
          )
        }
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
                    time: preventWrapping(formatter.formatDateTime(expectedEndAt, 'inline'))
                  })
              )}
            </Text>
          </TimelineStep>
        )}
      />
    </Screen>
  )
}
