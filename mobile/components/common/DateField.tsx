import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatter } from '@/hooks/tower'

import { Button } from './Button'
import type { CalendarProps } from './CalendarGrid'
import type { FieldProps } from './Field'
import { MonthCalendar } from './MonthCalendar'
import { PickerField } from './PickerField'
import { Sheet } from './Sheet'

type Props = FieldProps &
  Omit<CalendarProps, 'onChange'> & {
    onChange: (date: string | null) => void
    /** Names the null value, such as "No end date", and offers it in the sheet. */
    emptyLabel?: string
  }

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  emptyLabel,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [isOpen, setIsOpen] = useState(false)

  function selectDate(date: string | null): void {
    setIsOpen(false)
    onChange(date)
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatter.formatDay(value) : emptyLabel}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={fieldProps.label}
          onClose={() => setIsOpen(false)}
          footer={
            emptyLabel && (
              <Button label={emptyLabel} variant="secondary" onPress={() => selectDate(null)} />
            )
          }>
          <MonthCalendar value={value} minDate={minDate} maxDate={maxDate} onChange={selectDate} />
        </Sheet>
      )}
    </>
  )
}
