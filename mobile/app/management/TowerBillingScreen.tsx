import { formatIban } from '@oriel/contract/invoices/rules'
import {
  BASIS_POINTS_PER_PERCENT,
  PAYMENT_TERM_DAYS_RANGE,
  towerBillingSchema,
  type TowerSettings
} from '@oriel/contract/management/towerSettings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FormDecimalField } from '@/components/common/FormDecimalField'
import { FormHeading, FormScreen } from '@/components/common/FormScreen'
import { FormStepper } from '@/components/common/FormStepper'
import { FormTextField } from '@/components/common/FormTextField'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { Text } from '@/components/common/Text'
import { CODE_INPUT_PROPS } from '@/constants/management'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useManagementMutation, useTowerSettings } from '@/hooks/management'

function TowerBillingForm({ tower }: { tower: TowerSettings }): ReactNode {
  const { t } = useTranslation()
  const form = useSchemaForm(towerBillingSchema, {
    defaultValues: { ...tower, iban: formatIban(tower.iban) },
    draftKey: 'tower-billing'
  })
  const { control } = form
  const codeProps = { ...CODE_INPUT_PROPS, control }
  const update = useManagementMutation('updateTowerSettings', useSaveCallbacks(form))
  return (
    <FormScreen
      title={t('management.tower.billing')}
      isSaving={update.isPending}
      onSubmit={form.handleSubmit((body) => update.mutate({ body }))}>
      <Text color="muted">{t('management.tower.billingIntro')}</Text>
      <FormTextField control={control} name="legalName" label={t('management.legalName')} />
      <FormTextField
        control={control}
        name="legalAddress"
        label={t('management.tower.legalAddress')}
        multiline
      />
      <FormTextField {...codeProps} name="vatId" label={t('management.vatId')} />

      <FormHeading title={t('management.tower.bankAccount')} />
      <FormTextField control={control} name="bankName" label={t('management.tower.bankName')} />
      <FormTextField {...codeProps} name="iban" label={t('management.tower.iban')} />
      <FormTextField {...codeProps} name="bic" label={t('management.tower.bic')} />

      <FormHeading title={t('management.tower.newInvoices')} />
      <FormDecimalField
        control={control}
        name="defaultVatBasisPoints"
        scale={BASIS_POINTS_PER_PERCENT}
        label={t('management.tower.vatPercent')}
      />
      <FormStepper
        {...PAYMENT_TERM_DAYS_RANGE}
        control={control}
        name="paymentTermDays"
        label={t('management.tower.paymentTermDays')}
      />
    </FormScreen>
  )
}

export default function TowerBillingScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenLoader title={t('management.tower.billing')} query={useTowerSettings()}>
      {(tower) => <TowerBillingForm tower={tower} />}
    </ScreenLoader>
  )
}
