import { isOpenAllDay, type WeeklyHours } from '@oriel/contract/openingHours'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormatter } from '@/hooks/tower'
import { formatWeekday, WEEKDAYS } from '@/lib/weekdays'

import { Chip } from './Chip'
import { Field } from './Field'
import { SwitchRow } from './SwitchRow'
import { TimeField } from './TimeField'

type Props = { value: WeeklyHours; onChange: (hours: WeeklyHours) => void; error?: string }

const ALL_DAY_HOURS = { opensAt: '00:00', closesAt: '00:00' }
const DAYTIME_HOURS = { opensAt: '08:00', closesAt: '18:00' }

export function WeeklyHoursField({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  // Other equal times also mean 24 hours, but they occur while a time is being picked.
  const isAllDay = isOpenAllDay(value) && value.opensAt === ALL_DAY_HOURS.opensAt

  function toggleWeekday(weekday: number): void {
    const weekdays = value.weekdays.includes(weekday)
      ? value.weekdays.filter((other) => other !== weekday)
      : [...value.weekdays, weekday].sort()
    if (weekdays.length > 0) onChange({ ...value, weekdays })
  }

  return (
    <View className="gap-1">
      <Field label={t('common.hours.weekdays')}>
        <View className="max-w-[420px] flex-row gap-1">
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              isStretched
              label={formatWeekday(formatter, weekday)}
              isSelected={value.weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </View>
      </Field>
      <SwitchRow
        title={t('common.hours.allDay')}
        value={isAllDay}
        onChange={(isOn) => onChange({ ...value, ...(isOn ? ALL_DAY_HOURS : DAYTIME_HOURS) })}
      />
      {!isAllDay && (
        <View className="flex-row gap-3">
          {(['opensAt', 'closesAt'] as const).map((name) => (
            <View key={name} className="flex-1">
              <TimeField
                label={t(`common.hours.${name}`)}
                value={value[name]}
                onChange={(time) => onChange({ ...value, [name]: time })}
                error={error}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  )
}
