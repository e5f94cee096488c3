import type { ReactNode } from 'react'
import { type Control, type Path, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { FormDateTimeField } from '@/components/common/FormDateTimeField'

type Schedule = { startsAt?: string | null; expectedEndAt?: string | null }
type Props<Values extends Schedule, Output> = { control: Control<Values, unknown, Output> }

/** "Starts" and "Expected end", side by side where there is room. */
export function ScheduleFields<Values extends Schedule, Output>({
  control
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const startName = 'startsAt' as Path<Values>
  const startsAt = useWatch({ control, name: startName }) as Schedule['startsAt']
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
      <View className="shrink grow" style={{ flexBasis: 140 * fontScale }}>
        <FormDateTimeField
          control={control}
          name={startName}
          label={t('office.sheet.starts')}
          emptyLabel={t('office.sheet.now')}
        />
      </View>
      <View className="shrink grow" style={{ flexBasis: 180 * fontScale }}>
        <FormDateTimeField
          control={control}
          name={'expectedEndAt' as Path<Values>}
          label={t('office.sheet.expectedEnd')}
          emptyLabel={t('office.sheet.noEnd')}
          earliest={startsAt}
        />
      </View>
    </View>
  )
}
