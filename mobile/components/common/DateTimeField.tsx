import { addMinutes, getMinutesBetween, toInstant } from '@oriel/contract/time'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useRuntime } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'

import { Button } from './Button'
import { DateField } from './DateField'
import type { FieldProps } from './Field'
import { PickerField } from './PickerField'
import { Sheet } from './Sheet'
import { TimeGrid } from './TimeGrid'
import { TowerTimeNote } from './TowerTimeNote'

type Props = FieldProps & {
  value: string | null
  onChange: (instant: string | null) => void
  /** Names the null value, such as "Now", and offers it in the sheet. */
  emptyLabel?: string
  /** The calendar starts at this instant's day, and the suggestion follows it. Defaults to now. */
  earliest?: string | null
}

const SUGGESTION_LEAD_MINUTES = 120

/** Picks an instant in tower time. */
export function DateTimeField({
  value,
  onChange,
  emptyLabel,
  earliest,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const { clock } = useRuntime()
  const formatter = useFormatter()
  const [selection, setSelection] = useState<{ date: string; time: string }>()

  function openSheet(): void {
    const isTooEarly = value && earliest && getMinutesBetween(earliest, value) < 0
    const keptValue = isTooEarly ? null : value
    const instant = keptValue ?? addMinutes(earliest ?? clock.now(), SUGGESTION_LEAD_MINUTES)
    const time = formatter.formatTime(instant)
    setSelection({
      date: formatter.getDate(instant),
      time: keptValue ? time : `${time.slice(0, 2)}:00`
    })
  }

  function submitValue(instant: string | null): void {
    setSelection(undefined)
    onChange(instant)
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={value ? formatter.formatDateTime(value) : emptyLabel}
        placeholder={t('common.choose')}
        onPress={openSheet}
      />
      {selection && (
        <Sheet
          title={fieldProps.label}
          subtitle={`${formatter.formatDay(selection.date)}, ${selection.time}`}
          onClose={() => setSelection(undefined)}
          footer={
            <>
              <Button
                label={t('common.done')}
                onPress={() =>
                  submitValue(toInstant(selection.date, selection.time, formatter.timeZone))
                }
              />
              {emptyLabel ? (
                <Button label={emptyLabel} variant="secondary" onPress={() => submitValue(null)} />
              ) : null}
            </>
          }>
          <DateField
            label={t('common.date')}
            value={selection.date}
            minDate={earliest ? formatter.getDate(earliest) : formatter.today}
            onChange={(date) => setSelection({ ...selection, date: date ?? selection.date })}
          />
          <TimeGrid
            value={selection.time}
            onChange={(time) => setSelection({ ...selection, time })}
          />
          <TowerTimeNote />
        </Sheet>
      )}
    </>
  )
}
