import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PersonPickerSheet } from '@/components/common/PersonPickerSheet'
import { PickerField } from '@/components/common/PickerField'
import type { RequestFormControl } from '@/hooks/requestForm'
import type { RequestFormValues } from '@/lib/requests/formSchema'
import { joinDetails } from '@/lib/text'

type Props = { control: RequestFormControl; onChange: () => void }

export function TenantField({ control, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'tenant' })
  const [isOpen, setIsOpen] = useState(false)

  function selectTenant(tenant: RequestFormValues['tenant']): void {
    setIsOpen(false)
    if (tenant?.id === field.value?.id) return
    field.onChange(tenant)
    onChange()
  }

  return (
    <>
      <PickerField
        label={t('requests.form.tenant')}
        icon="person-outline"
        placeholder={t('common.choose')}
        valueText={joinDetails(field.value?.name, field.value?.companyName)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonPickerSheet
          title={t('requests.form.tenant')}
          filter={{ group: 'tenants' }}
          onSelect={selectTenant}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
