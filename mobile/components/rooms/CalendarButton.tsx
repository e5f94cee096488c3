import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { MonthCalendar } from '@/components/common/MonthCalendar'
import { Sheet } from '@/components/common/Sheet'

import type { DatePickerProps } from './DayStrip'

export function CalendarButton({ onChange, ...calendarProps }: DatePickerProps): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  function selectDate(date: string): void {
    setIsOpen(false)
    onChange(date)
  }

  // The negative margin keeps a header at the same height with and without the button.
  return (
    <View className="-my-2">
      <IconButton
        icon="calendar-outline"
        label={t('rooms.chooseDay')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('rooms.chooseDay')} onClose={() => setIsOpen(false)}>
          <MonthCalendar {...calendarProps} onChange={selectDate} />
        </Sheet>
      )}
    </View>
  )
}
