import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TenantPickerField } from '@/components/common/TenantPickerField'
import type { RequestFormControl } from '@/hooks/requests/requestForm'
import type { RequestFormValues } from '@/lib/requests/formSchema'
import { joinDetails } from '@/lib/text'

type Props = { control: RequestFormControl; onChange: () => void }

export function TenantField({ control, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'tenant' })

  function selectTenant(tenant: RequestFormValues['tenant']): void {
    if (tenant?.id === field.value?.id) return
    field.onChange(tenant)
    onChange()
  }

  return (
    <TenantPickerField
      label={t('requests.form.tenant')}
      valueText={joinDetails(field.value?.name, field.value?.companyName)}
      error={fieldState.error?.message}
      onChange={selectTenant}
    />
  )
}
