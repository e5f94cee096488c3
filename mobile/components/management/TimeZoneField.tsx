import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SearchableField, type SearchableFieldProps } from '@/components/common/SearchableField'
import { useTimeZones } from '@/hooks/management'
import { formatTimeZone } from '@/lib/management/formats'

type Props = Pick<SearchableFieldProps, 'onChange' | 'error'> & { value: string }

export function TimeZoneField(fieldProps: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <SearchableField
      {...fieldProps}
      label={t('management.tower.timeZone')}
      hint={t('management.tower.timeZoneHint')}
      query={useTimeZones()}
      getTitle={({ id }) => formatTimeZone(id)}
      valueText={formatTimeZone(fieldProps.value)}
    />
  )
}
