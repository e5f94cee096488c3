import { isApiError } from '@oriel/contract/errors'
import { invoiceErrors } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { useAppNavigation } from '@/hooks/navigation'
import { translateError } from '@/lib/i18n'

type Props = { error: Error; onOpenForm: () => void }

/** Says why drafts were not issued, and links to the form if billing details are missing. */
export function IssueErrorCallout({ error, onOpenForm }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const lacksTowerDetails = isApiError(error, invoiceErrors.tower_billing_details_missing)
  const companyId = isApiError(error, invoiceErrors.company_billing_details_missing)
    ? String(error.details?.companyId)
    : undefined

  function openForm(): void {
    onOpenForm()
    if (companyId) navigation.navigate('CompanyForm', { companyId })
    else navigation.navigate('TowerBilling')
  }

  const action = { label: t('invoices.addDetails'), onPress: openForm }
  return (
    <Callout
      tone="bad"
      text={translateError(t, error)}
      action={lacksTowerDetails || companyId ? action : undefined}
    />
  )
}
