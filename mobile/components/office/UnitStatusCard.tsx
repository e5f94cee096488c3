import { isOverdue } from '@oriel/contract/office/rules'
import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { preventWrapping } from '@/lib/text'

import { StatusHistoryLink } from './StatusHistoryLink'

type Props = { unit: Unit }

export function UnitStatusCard({ unit }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const now = useNow()
  const { statusExpectedEndAt: expectedEndAt, statusDesk } = unit
  const hasEndPassed = isOverdue(expectedEndAt, now)
  const updateDate = formatter.getDate(unit.statusUpdatedAt)
  const time =
    updateDate === formatter.today
      ? formatter.formatTime(unit.statusUpdatedAt)
      : preventWrapping(formatter.formatDay(updateDate, 'inline'))
  return (
    <Card className="gap-0.5">
      <Text variant="strong">{unit.statusNote || t(`office.statusSummary.${unit.status}`)}</Text>
      {expectedEndAt && (
        <Text variant="small" color={hasEndPassed ? 'warn' : 'muted'}>
          {t(hasEndPassed ? 'office.expectedEndPassed' : 'office.expectedEnd', {
            time: formatter.formatDateTime(expectedEndAt, 'inline')
          })}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pt-2">
        <Text variant="small" color="muted" className="shrink grow basis-1/2">
          {statusDesk
            ? t('office.updatedBy', { desk: t(`common.desks.${statusDesk}`), time })
            : t('office.since', { time })}
        </Text>
        <StatusHistoryLink unitId={unit.id} />
      </View>
    </Card>
  )
}
