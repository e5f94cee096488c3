import type { ExportRange } from '@oriel/contract/exports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DateField } from '@/components/common/DateField'

type Props = { value: ExportRange; onChange: (range: ExportRange) => void }

export function ExportRangeFields({ value: { from, to }, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <View className="grow basis-[160px]">
        <DateField
          label={t('dataExports.from')}
          emptyLabel={t('dataExports.noStart')}
          value={from ?? null}
          maxDate={to}
          onChange={(date) => onChange({ from: date ?? undefined, to })}
        />
      </View>
      <View className="grow basis-[160px]">
        <DateField
          label={t('dataExports.to')}
          emptyLabel={t('dataExports.noEnd')}
          value={to ?? null}
          minDate={from}
          onChange={(date) => onChange({ from, to: date ?? undefined })}
        />
      </View>
    </View>
  )
}
