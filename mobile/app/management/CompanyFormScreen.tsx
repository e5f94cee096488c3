import { type Company, companyFieldsSchema } from '@oriel/contract/management/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FormHeading, FormScreen } from '@/components/common/FormScreen'
import { FormSwitchRow } from '@/components/common/FormSwitchRow'
import { FormTextField } from '@/components/common/FormTextField'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { CODE_INPUT_PROPS, EMAIL_INPUT_PROPS } from '@/constants/management'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useCompany, useManagementMutation } from '@/hooks/management'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'
import { createId } from '@/lib/device/createId'

type Props = { companyId?: string }

const EMPTY_COMPANY = {
  name: '',
  legalName: '',
  billingAddress: '',
  vatId: '',
  billingEmail: null,
  billingEmailHidden: true
}

function CompanyForm({ company }: { company?: Company }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()
  const [id] = useState(() => company?.id ?? createId())
  const form = useSchemaForm(companyFieldsSchema, {
    defaultValues: company ?? EMPTY_COMPANY,
    draftKey: `company:${company?.id ?? 'new'}`
  })
  const { control } = form
  const update = useManagementMutation('updateCompany', useSaveCallbacks(form))
  const create = useManagementMutation('createCompany', useSaveCallbacks(form, openCompany))
  function openCompany(): void {
    if (isWide) navigation.popTo('Companies', { companyId: id })
    else navigation.replace('Company', { companyId: id })
  }

  const submitForm = form.handleSubmit((fields) => {
    if (company) update.mutate({ params: { id }, body: fields })
    else create.mutate({ body: { ...fields, id } })
  })
  return (
    <FormScreen
      title={t(company ? 'management.companies.edit' : 'management.companies.add')}
      isSaving={create.isPending || update.isPending}
      onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="name"
        label={t('management.companies.name')}
        hint={t('management.companies.nameHint')}
        autoCapitalize="words"
      />
      <FormHeading title={t('management.companies.billing')} />
      <FormTextField control={control} name="legalName" label={t('management.legalName')} />
      <FormTextField
        control={control}
        name="billingAddress"
        label={t('management.companies.billingAddress')}
        multiline
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="vatId"
        label={t('management.vatId')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="billingEmail"
        label={t('management.companies.billingEmail')}
      />
      <FormSwitchRow
        control={control}
        name="billingEmailHidden"
        title={t('management.companies.hideEmail')}
        subtitle={t('management.companies.hideEmailHint')}
      />
    </FormScreen>
  )
}

function StoredCompanyForm({ companyId }: Required<Props>): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenLoader title={t('management.companies.edit')} query={useCompany(companyId)}>
      {(company) => <CompanyForm company={company} />}
    </ScreenLoader>
  )
}

export default function CompanyFormScreen({ companyId }: Props): ReactNode {
  return companyId ? <StoredCompanyForm companyId={companyId} /> : <CompanyForm />
}
