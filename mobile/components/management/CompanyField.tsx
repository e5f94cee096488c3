import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { SearchableField, type SearchableFieldProps } from '@/components/common/SearchableField'
import { useCompanies } from '@/hooks/management'

/** Picks one of the tower's current companies. */
export function CompanyField(fieldProps: SearchableFieldProps): ReactNode {
  const { t } = useTranslation()
  const companies = useCompanies()
  return (
    <SearchableField
      {...fieldProps}
      query={companies}
      getTitle={({ name }) => name}
      valueText={companies.data?.find(({ id }) => id === fieldProps.value)?.name}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title={t('management.companies.empty.current.title')}
          body={t('management.companies.noneToPick')}
        />
      }
    />
  )
}
