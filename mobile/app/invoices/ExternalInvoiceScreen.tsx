import { isApiError } from '@oriel/contract/errors'
import type { BillingAccount } from '@oriel/contract/invoices/charges'
import { externalInvoiceFormSchema } from '@oriel/contract/invoices/forms'
import { addMonths, getLatestBillableMonth, getMonth } from '@oriel/contract/invoices/rules'
import { INVOICE_PDF_MAX_BYTES, invoiceErrors } from '@oriel/contract/invoices/schemas'
import { addDays } from '@oriel/contract/time'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormDateField } from '@/components/common/FormDateField'
import { FormSwitchRow } from '@/components/common/FormSwitchRow'
import { FormTextField } from '@/components/common/FormTextField'
import { PickerField } from '@/components/common/PickerField'
import { Screen } from '@/components/common/Screen'
import { SearchableField } from '@/components/common/SearchableField'
import { SelectField } from '@/components/common/SelectField'
import { useSchemaForm } from '@/hooks/forms'
import { useBillingAccounts, useCreateExternalInvoice } from '@/hooks/invoiceBilling'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { createId } from '@/lib/device/createId'
import { pickDocument, type PickedDocument } from '@/lib/device/documents'
import { formatMonth } from '@/lib/invoiceText'
import { showErrorToast } from '@/lib/toast'

const SELECTABLE_MONTH_COUNT = 25

export default function ExternalInvoiceScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const isWide = useIsWideLayout()
  const accounts = useBillingAccounts()
  const [id] = useState(createId)
  const [document, setDocument] = useState<PickedDocument>()
  const [documentError, setDocumentError] = useState<string>()
  const form = useSchemaForm(externalInvoiceFormSchema, {
    draftKey: 'external-invoice',
    defaultValues: {
      companyId: '',
      number: '',
      month: getMonth(formatter.today),
      amountCents: '',
      dueDate: '',
      coversMonthlyCharges: false
    }
  })
  const { control } = form
  const company = useController({ control, name: 'companyId' })
  const month = useController({ control, name: 'month' })
  const creation = useCreateExternalInvoice({
    onSuccess(invoice) {
      form.clearDraft()
      if (isWide) navigation.popTo('Billing', { invoiceId: invoice.id })
      else navigation.replace('Invoice', { invoiceId: invoice.id })
    },
    onError(error) {
      if (!isApiError(error, invoiceErrors.pdf_unreadable)) return form.showServerErrors(error)
      setDocumentError(error.code)
      return true
    }
  })

  const monthOptions = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) => {
    const value = addMonths(getLatestBillableMonth(formatter.today), -index)
    return { value, title: formatMonth(formatter, value) }
  })

  function findAccount(companyId: string | null): BillingAccount | undefined {
    return accounts.data?.find((account) => account.id === companyId)
  }

  function selectCompany(companyId: string | null): void {
    company.field.onChange(companyId)
    const account = findAccount(companyId)
    if (!account || form.getValues('dueDate')) return
    const dueDate = addDays(formatter.today, account.paymentTermDays)
    form.setValue('dueDate', dueDate, { shouldValidate: true })
  }

  async function selectDocument(): Promise<void> {
    const picked = await pickDocument(['application/pdf'])
    if (!picked) return
    const isTooLarge = picked.size > INVOICE_PDF_MAX_BYTES
    setDocument(isTooLarge ? undefined : picked)
    setDocumentError(isTooLarge ? 'pdf_too_large' : undefined)
  }

  function submitForm(): void {
    if (!document) setDocumentError('pdf_required')
    void form.handleSubmit((input) => {
      if (document) creation.mutate({ input: { ...input, id }, document })
    })()
  }

  return (
    <Screen
      title={t('invoices.external.title')}
      subtitle={t('invoices.external.subtitle')}
      query={accounts}
      footer={
        <Button
          label={t('invoices.external.submit')}
          icon="paper-plane-outline"
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }>
      <SearchableField
        label={t('management.company')}
        query={accounts}
        getTitle={({ name }) => name}
        valueText={findAccount(company.field.value)?.name}
        value={company.field.value}
        onChange={selectCompany}
        error={company.fieldState.error?.message}
      />
      <PickerField
        label={t('invoices.external.file')}
        icon="attach-outline"
        valueText={document?.name}
        placeholder={t('invoices.external.chooseFile')}
        hint={t('invoices.external.finalHint')}
        error={documentError}
        onPress={() => void selectDocument().catch(showErrorToast)}
      />
      <FormTextField
        control={control}
        name="number"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('invoices.external.number')}
      />
      <FormTextField
        control={control}
        name="amountCents"
        inputMode="decimal"
        label={t('invoices.external.amount')}
      />
      <FormDateField control={control} name="dueDate" label={t('invoices.external.dueDate')} />
      <SelectField
        label={t('invoices.run.month')}
        options={monthOptions}
        value={month.field.value}
        onChange={month.field.onChange}
        error={month.fieldState.error?.message}
      />
      <FormSwitchRow
        control={control}
        name="coversMonthlyCharges"
        title={t('invoices.external.covers')}
        subtitle={t('invoices.external.coversHint')}
      />
    </Screen>
  )
}
