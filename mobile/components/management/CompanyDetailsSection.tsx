import type { Company } from '@oriel/contract/management/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole } from '@/hooks/session'

import { DetailSection } from './DetailSection'

type Props = { company: Company }

export function CompanyDetailsSection({ company }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const canEdit = useAccessRole() === 'management'
  const openForm = (): void => navigation.navigate('CompanyForm', { companyId: company.id })
  return (
    <DetailSection
      title={t('management.companies.details')}
      onEdit={canEdit ? openForm : undefined}
      details={[
        [t('management.legalName'), company.legalName],
        [t('management.companies.billingAddress'), company.billingAddress],
        [t('management.vatId'), company.vatId],
        [t('management.companies.billingEmail'), company.billingEmail]
      ]}
    />
  )
}
