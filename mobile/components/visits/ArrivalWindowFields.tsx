import { addDays } from '@oriel/contract/time'
import {
  EARLY_ARRIVAL_MINUTES,
  getDefaultWindowEnd,
  getPassState,
  MAX_DAYS_AHEAD,
  validateArrivalWindow
} from '@oriel/contract/visits/rules'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { DateField } from '@/components/common/DateField'
import { FieldPair } from '@/components/common/FieldPair'
import { Text } from '@/components/common/Text'
import { TimeField } from '@/components/common/TimeField'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import type { InviteFormState } from '@/hooks/visits/inviteForm'

type Props = { form: InviteFormState }

export function ArrivalWindowFields({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation()
  const { today, timeZone } = useFormatter()
  const now = useNow()
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' })
  const { field: start } = useController({ control, name: 'windowStart' })
  const { field: end } = useController({ control, name: 'windowEnd' })
  const arrivalWindow = { date: date.value, windowStart: start.value, windowEnd: end.value }
  const errors = validateArrivalWindow(arrivalWindow, today)
  const hasEnded = getPassState({ ...arrivalWindow, status: 'expected' }, now, timeZone) === 'late'

  function changeStart(time: string): void {
    const hasDefaultLength = end.value === getDefaultWindowEnd(start.value)
    if (hasDefaultLength || end.value <= time) end.onChange(getDefaultWindowEnd(time))
    start.onChange(time)
  }

  return (
    <>
      <DateField
        label={t('common.date')}
        value={date.value}
        minDate={today}
        maxDate={addDays(today, MAX_DAYS_AHEAD)}
        error={errors.date ?? dateState.error?.message}
        onChange={date.onChange}
      />
      <View className="gap-1.5">
        <FieldPair>
          <TimeField
            label={t('visits.fields.windowStart')}
            value={start.value}
            onChange={changeStart}
          />
          <TimeField
            label={t('visits.fields.windowEnd')}
            value={end.value}
            error={errors.windowEnd}
            onChange={end.onChange}
          />
        </FieldPair>
        {hasEnded ? (
          <Callout text={t('visits.invite.windowEnded')} />
        ) : (
          <Text variant="small" color="muted">
            {t('visits.validityHint', { minutes: EARLY_ARRIVAL_MINUTES })}
          </Text>
        )}
        <TowerTimeNote />
      </View>
    </>
  )
}
