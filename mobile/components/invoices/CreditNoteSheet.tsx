import { creditNoteInputSchema, type Invoice } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormSwitchRow } from '@/components/common/FormSwitchRow'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useSchemaForm } from '@/hooks/forms'
import { useBillingMutation } from '@/hooks/invoiceBilling'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

type Props = { invoice: Invoice; onClose: () => void }

export function CreditNoteSheet({ invoice, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const form = useSchemaForm(creditNoteInputSchema, {
    draftKey: `credit-note:${invoice.id}`,
    defaultValues: { reason: '', rebill: true }
  })
  const credit = useBillingMutation('creditInvoice', {
    onSuccess() {
      form.clearDraft()
      onClose()
      showSuccessToast(t('invoices.credit.issued'))
    },
    onError: form.showServerErrors
  })
  return (
    <Sheet
      title={t('invoices.credit.open')}
      subtitle={joinDetails(invoice.number, invoice.companyName)}
      onClose={onClose}
      footer={
        <Button
          label={t('invoices.credit.submit')}
          variant="destructive"
          isLoading={credit.isPending}
          onPress={form.handleSubmit((body) => credit.mutate({ params: { id: invoice.id }, body }))}
        />
      }>
      <Text color="muted">{t('invoices.credit.body')}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('invoices.credit.reason')}
        hint={t('invoices.credit.reasonHint')}
      />
      {!invoice.isExternal && (
        <FormSwitchRow
          control={form.control}
          name="rebill"
          title={t('invoices.credit.rebill')}
          subtitle={t('invoices.credit.rebillHint')}
        />
      )}
    </Sheet>
  )
}
