import { addDays } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Calendar, type DateData } from 'react-native-calendars'

import { useFormatter } from '@/hooks/tower'

import { IconButton } from './IconButton'
import { Text } from './Text'

export type CalendarProps = {
  value: string | null
  onChange: (date: string) => void
  minDate?: string
  maxDate?: string
}

type HeaderProps = {
  month: { toString: (format: string) => string }
  addMonth: (count: number) => void
}
type DayProps = {
  date?: DateData
  state?: string
  marking?: { selected?: boolean }
  onPress?: (date?: DateData) => void
}

const REFERENCE_MONDAY = '2024-01-01'
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }

function MonthHeader({ month, addMonth }: HeaderProps): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text variant="strong">
          {formatter.formatDateParts(month.toString('yyyy-MM-dd'), {
            month: 'long',
            year: 'numeric'
          })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="caption"
            color="muted"
            className="flex-1 text-center"
            maxFontSizeMultiplier={1.2}>
            {formatter.formatDateParts(addDays(REFERENCE_MONDAY, index), { weekday: 'short' })}
          </Text>
        ))}
      </View>
    </View>
  )
}

function DayCell({ date, state, marking, onPress }: DayProps): ReactNode {
  const formatter = useFormatter()
  if (!date) return null
  const isSelected = marking?.selected ?? false
  const unselectedColor = date.dateString === formatter.today ? 'brass' : 'text'
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatter.formatFullDate(date.dateString)}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      className={`h-11 w-full max-w-11 items-center justify-center rounded-[14px] active:opacity-60 ${isSelected ? 'bg-ink' : 'bg-page'} ${state === 'disabled' ? 'opacity-30' : ''}`}>
      <Text
        variant="strong"
        color={isSelected ? 'on-ink' : unselectedColor}
        maxFontSizeMultiplier={1.4}>
        {date.day}
      </Text>
    </Pressable>
  )
}

export default function CalendarGrid({
  value,
  onChange,
  minDate,
  maxDate
}: CalendarProps): ReactNode {
  const { today } = useFormatter()
  return (
    <Calendar
      current={value ?? minDate ?? today}
      minDate={minDate}
      maxDate={maxDate}
      firstDay={1}
      hideExtraDays
      markedDates={value ? { [value]: { selected: true } } : {}}
      onDayPress={({ dateString }) => onChange(dateString)}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={THEME}
    />
  )
}
