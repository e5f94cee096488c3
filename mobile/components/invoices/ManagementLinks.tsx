import { getMonth } from '@oriel/contract/invoices/rules'
import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { useBillingMutation } from '@/hooks/invoiceBilling'
import { useAppNavigation } from '@/hooks/navigation'

import { CreditNoteSheet } from './CreditNoteSheet'
import { RecordTransferButton } from './RecordTransferButton'

type Props = { invoice: InvoiceDetail }

/** Management's secondary actions, at the end of an invoice. */
export function ManagementLinks({ invoice }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [isCrediting, setIsCrediting] = useState(false)
  const { companyId, status, balanceCents } = invoice
  const month = getMonth(invoice.periodStart)
  const discard = useBillingMutation('discardDrafts', {
    onSuccess: () => navigation.popTo('BillingRun', { month })
  })
  const isDraft = status === 'draft'
  return (
    <View className="gap-2">
      <Button
        label={t('invoices.charges.open')}
        icon="pricetags-outline"
        variant="secondary"
        onPress={() => navigation.navigate('CompanyCharges', { companyId })}
      />
      {!isDraft && balanceCents === 0 && (
        <RecordTransferButton invoice={invoice} variant="secondary" />
      )}
      {isDraft && (
        <Button
          label={t('invoices.run.discard', { count: 1 })}
          variant="destructiveLink"
          isLoading={discard.isPending}
          onPress={() => discard.mutate({ query: { month, companyId } })}
        />
      )}
      {!isDraft && status !== 'credited' && (
        <Button
          label={t('invoices.credit.open')}
          variant="destructiveLink"
          onPress={() => setIsCrediting(true)}
        />
      )}
      {isCrediting && <CreditNoteSheet invoice={invoice} onClose={() => setIsCrediting(false)} />}
    </View>
  )
}
