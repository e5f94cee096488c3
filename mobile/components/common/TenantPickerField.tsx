import type { Person } from '@oriel/contract/people/routes'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { FieldProps } from './Field'
import { PersonPickerSheet } from './PersonPickerSheet'
import { PickerField } from './PickerField'

type Props = FieldProps & { valueText: string; onChange: (tenant: Person) => void }

/** Picks a colleague or, for staff, any tenant. */
export function TenantPickerField({ onChange, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  function selectTenant(tenant: Person): void {
    setIsOpen(false)
    onChange(tenant)
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="person-outline"
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonPickerSheet
          title={fieldProps.label}
          filter={{ group: 'tenants' }}
          onSelect={selectTenant}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
