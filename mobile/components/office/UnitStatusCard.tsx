import { isOverdue } from '@oriel/contract/office/rules'
import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { TextLink } from '@/components/common/TextLink'
import { useAppNavigation } from '@/hooks/navigation'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'

type Props = { unit: Unit }

export function UnitStatusCard({ unit }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const now = useNow()
  const { statusExpectedEndAt: expectedEndAt, statusDesk } = unit
  const hasEndPassed = isOverdue(expectedEndAt, now)
  const updateDate = formatter.getDate(unit.statusUpdatedAt)
  const time =
    updateDate === formatter.today
      ? formatter.formatTime(unit.statusUpdatedAt)
      : formatter.formatDay(updateDate, 'inline')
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
        <Text variant="small" color="muted">
          {statusDesk
            ? t('office.updatedBy', { desk: t(`common.desks.${statusDesk}`), time })
            : t('office.since', { time })}
        </Text>
        <TextLink
          label={t('office.history.title')}
          onPress={() => navigation.navigate('StatusHistory', { unitId: unit.id })}
        />
      </View>
    </Card>
  )
}
