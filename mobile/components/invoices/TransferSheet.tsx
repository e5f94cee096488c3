import { amountTextSchema, transferFormSchema } from '@oriel/contract/invoices/forms'
import type { Invoice } from '@oriel/contract/invoices/schemas'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormDateField } from '@/components/common/FormDateField'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { useSchemaForm } from '@/hooks/forms'
import { useBillingMutation } from '@/hooks/invoiceBilling'
import { useLocale } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { createId } from '@/lib/device/createId'
import { formatDecimalInput } from '@/lib/invoiceText'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

type Props = { invoice: Invoice; onClose: () => void }

export function TransferSheet({ invoice, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [id] = useState(createId)
  const { balanceCents } = invoice
  const form = useSchemaForm(transferFormSchema, {
    draftKey: `transfer:${invoice.id}`,
    defaultValues: {
      amountCents: formatDecimalInput(balanceCents, useLocale()),
      receivedDate: formatter.today,
      reference: ''
    }
  })
  const { control } = form
  const amountCents = amountTextSchema.safeParse(useWatch({ control, name: 'amountCents' })).data
  const excessCents = (amountCents ?? 0) - balanceCents
  const transfer = useBillingMutation('recordTransfer', {
    onSuccess() {
      form.clearDraft()
      onClose()
      showSuccessToast(t('invoices.transfer.recorded'))
    },
    onError: form.showServerErrors
  })
  const submitForm = form.handleSubmit((input) =>
    transfer.mutate({ params: { id: invoice.id }, body: { ...input, id } })
  )

  return (
    <Sheet
      title={t('invoices.transfer.title')}
      subtitle={joinDetails(invoice.number, invoice.companyName)}
      onClose={onClose}
      footer={
        <Button
          label={t('invoices.transfer.submit')}
          isLoading={transfer.isPending}
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={control}
        name="amountCents"
        inputMode="decimal"
        label={t('invoices.transfer.amount')}
        hint={t('invoices.detail.balance', { amount: formatter.formatMoney(balanceCents) })}
      />
      {excessCents > 0 && !transfer.isPending && (
        <Callout
          text={t('invoices.transfer.excess', { amount: formatter.formatMoney(excessCents) })}
        />
      )}
      <FormDateField
        control={control}
        name="receivedDate"
        label={t('invoices.transfer.date')}
        maxDate={formatter.today}
      />
      <FormTextField control={control} name="reference" label={t('invoices.transfer.reference')} />
    </Sheet>
  )
}
