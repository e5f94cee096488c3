import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { useAppNavigation } from '@/hooks/navigation'

type Props = { companyId: string }

export function CompanyBillingLinks({ companyId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <Section title={t('invoices.billing.title')}>
      <RowGroup>
        <ListRow
          icon="pricetags-outline"
          title={t('invoices.charges.title')}
          subtitle={t('management.companies.chargesDetail')}
          onPress={() => navigation.navigate('CompanyCharges', { companyId })}
        />
        <ListRow
          icon="document-text-outline"
          title={t('invoices.title')}
          subtitle={t('management.companies.invoicesDetail')}
          onPress={() => navigation.push('Billing', { companyId })}
        />
      </RowGroup>
    </Section>
  )
}
