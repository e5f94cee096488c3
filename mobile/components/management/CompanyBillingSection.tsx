import type { Company } from '@oriel/contract/management/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailSection } from './DetailSection'

type Props = { company: Company; onEdit?: () => void }

export function CompanyBillingSection({ company, onEdit }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <DetailSection
      title={t('management.companies.details')}
      onEdit={onEdit}
      details={[
        [t('management.legalName'), company.legalName],
        [t('management.companies.billingAddress'), company.billingAddress],
        [t('management.vatId'), company.vatId],
        [t('management.companies.billingEmail'), company.billingEmail]
      ]}
    />
  )
}
