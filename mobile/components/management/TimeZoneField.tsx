import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useTimeZones } from '@/hooks/management'
import { formatTimeZone } from '@/lib/management/formats'

import { SearchableField, type SearchableFieldProps } from './SearchableField'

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
