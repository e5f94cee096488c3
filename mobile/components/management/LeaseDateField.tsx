import { addYears } from '@oriel/contract/management/rules'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import type { FieldProps } from '@/components/common/Field'
import { MonthCalendar } from '@/components/common/MonthCalendar'
import { PickerField } from '@/components/common/PickerField'
import { Sheet } from '@/components/common/Sheet'
import { useFormatter } from '@/hooks/tower'

type Props = FieldProps & {
  value: string | null
  onChange: (date: string | null) => void
  /** Names the null value, and offers it in the sheet. */
  emptyLabel?: string
}

/** A date field that also steps by years, since lease dates lie years away. */
export function LeaseDateField({ value, onChange, emptyLabel, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [selection, setSelection] = useState<string>()

  function submitDate(date: string | null): void {
    setSelection(undefined)
    onChange(date)
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatter.formatFullDate(value) : undefined}
        placeholder={emptyLabel}
        onPress={() => setSelection(value ?? formatter.today)}
      />
      {selection !== undefined && (
        <Sheet
          title={fieldProps.label}
          subtitle={formatter.formatFullDate(selection)}
          onClose={() => setSelection(undefined)}
          footer={
            <>
              <Button label={t('common.done')} onPress={() => submitDate(selection)} />
              {emptyLabel ? (
                <Button label={emptyLabel} variant="secondary" onPress={() => submitDate(null)} />
              ) : null}
            </>
          }>
          <View className="-mb-3 flex-row flex-wrap justify-center gap-x-1.5">
            <Chip
              label={t('management.lease.previousYear')}
              onPress={() => setSelection(addYears(selection, -1))}
            />
            <Chip
              label={t('common.days.start.today')}
              onPress={() => setSelection(formatter.today)}
            />
            <Chip
              label={t('management.lease.nextYear')}
              onPress={() => setSelection(addYears(selection, 1))}
            />
          </View>
          <MonthCalendar
            // The calendar reads its month only when it mounts.
            key={selection.slice(0, 'YYYY-MM'.length)}
            value={selection}
            onChange={setSelection}
          />
        </Sheet>
      )}
    </>
  )
}
