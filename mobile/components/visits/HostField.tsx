import type { Person } from '@oriel/contract/people/routes'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PersonPickerSheet } from '@/components/common/PersonPickerSheet'
import { PickerField } from '@/components/common/PickerField'

type Props = { hostName: string; hint?: string; error?: string; onChange: (host: Person) => void }

export function HostField({ hostName, onChange, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  function selectHost(host: Person): void {
    setIsOpen(false)
    onChange(host)
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="person-outline"
        label={t('visits.fields.host')}
        valueText={hostName}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonPickerSheet
          title={t('visits.fields.host')}
          filter={{ group: 'tenants' }}
          onSelect={selectHost}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
