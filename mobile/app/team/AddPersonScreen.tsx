import { LOCALES } from '@oriel/contract/fields'
import type { Company } from '@oriel/contract/management/schemas'
import { DESKS, getAccessRole } from '@oriel/contract/roles'
import { ASSIGNABLE_ROLES, validateUserRole } from '@oriel/contract/team/rules'
import { newUserSchema, type UserGroup } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { Controller, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormChips } from '@/components/common/FormChips'
import { FormScreen } from '@/components/common/FormScreen'
import { FormTextField } from '@/components/common/FormTextField'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { SwitchRow } from '@/components/common/SwitchRow'
import { CompanyField } from '@/components/management/CompanyField'
import { DESK_ICONS } from '@/constants/icons'
import { EMAIL_INPUT_PROPS } from '@/constants/management'
import { NAME_INPUT_PROPS } from '@/constants/team'
import { useSchemaForm } from '@/hooks/forms'
import { useCompanies } from '@/hooks/management'
import { useAppNavigation } from '@/hooks/navigation'
import { useCurrentUser } from '@/hooks/session'
import { useTeamMutation } from '@/hooks/team'
import { createId } from '@/lib/device/createId'
import { showSuccessToast } from '@/lib/toast'

type Props = { companyId?: string; group?: UserGroup }
type FormProps = { title: string; isStaff: boolean; companyId: string | null; companies: Company[] }

function AddPersonForm({ title, isStaff, companyId, companies }: FormProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const viewer = useCurrentUser()
  const [id] = useState(createId)
  const canAssignAdmin = ASSIGNABLE_ROLES[getAccessRole(viewer)].includes('admin')

  function getSuggestedRole(selectedId: string | null): 'admin' | 'member' {
    const company = companies.find((item) => item.id === selectedId)
    return canAssignAdmin && company?.adminUserIds.length === 0 ? 'admin' : 'member'
  }

  const roleDefaults = isStaff
    ? ({ role: 'staff', staffDesk: 'reception', companyId: null } as const)
    : { role: getSuggestedRole(companyId), staffDesk: null, companyId }
  const form = useSchemaForm(newUserSchema, {
    defaultValues: { name: '', email: '', locale: viewer.locale, ...roleDefaults },
    draftKey: `new-person:${isStaff ? 'staff' : (companyId ?? 'tenant')}`
  })
  const { control } = form
  const [role, staffDesk] = useWatch({ control, name: ['role', 'staffDesk'] })
  const create = useTeamMutation('createUser', {
    onError: form.showServerErrors,
    onSuccess({ name }) {
      form.clearDraft()
      navigation.goBack()
      showSuccessToast(t('team.add.done', { name }))
    }
  })
  const submitForm = form.handleSubmit((fields) => {
    if (!form.showFieldErrors(validateUserRole(fields))) create.mutate({ body: { ...fields, id } })
  })

  return (
    <FormScreen
      title={title}
      submitLabel={t('team.add.submit')}
      isSaving={create.isPending}
      onSubmit={submitForm}>
      <FormTextField {...NAME_INPUT_PROPS} control={control} name="name" label={t('team.name')} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('team.email')}
        hint={t('team.add.emailHint')}
      />
      {!isStaff && viewer.role === 'staff' && (
        <Controller
          control={control}
          name="companyId"
          render={({ field, fieldState }) => (
            <CompanyField
              label={t('management.company')}
              hint={t('team.add.companyHint')}
              value={field.value ?? null}
              error={fieldState.error?.message}
              onChange={(selectedId) => {
                field.onChange(selectedId)
                form.setValue('role', getSuggestedRole(selectedId))
              }}
            />
          )}
        />
      )}
      {staffDesk && (
        <FormChips
          control={control}
          name="staffDesk"
          label={t('team.role.desk')}
          hint={t(`team.role.descriptions.${staffDesk}`)}
          options={DESKS.map((desk) => ({
            value: desk,
            title: t(`common.desks.${desk}`),
            icon: DESK_ICONS[desk]
          }))}
        />
      )}
      <FormChips
        control={control}
        name="locale"
        label={t('more.language')}
        options={LOCALES.map((value) => ({ value, title: t(`common.languages.${value}`) }))}
      />
      {!isStaff && canAssignAdmin && (
        <SwitchRow
          icon="shield-checkmark-outline"
          title={t('common.roles.admin')}
          subtitle={t('team.role.descriptions.admin')}
          value={role === 'admin'}
          onChange={(isAdmin) => form.setValue('role', isAdmin ? 'admin' : 'member')}
        />
      )}
    </FormScreen>
  )
}

export default function AddPersonScreen({ companyId, group }: Props): ReactNode {
  const { t } = useTranslation()
  const viewer = useCurrentUser()
  const isStaff = group === 'staff' && ASSIGNABLE_ROLES[getAccessRole(viewer)].includes('staff')
  const tenantTitle = t(viewer.companyId ? 'team.add.colleague' : 'team.add.tenant')
  const title = isStaff ? t('team.add.staff') : tenantTitle
  return (
    <ScreenLoader title={title} query={useCompanies()}>
      {(companies) => (
        <AddPersonForm
          title={title}
          isStaff={isStaff}
          companyId={viewer.companyId ?? companyId ?? null}
          companies={companies}
        />
      )}
    </ScreenLoader>
  )
}
