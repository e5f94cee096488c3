import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/hooks/session'

import { Chip } from './Chip'

type Props = { value: boolean; onChange: (isCompanyWide: boolean) => void }

/** Widens an admin's list to the whole company. Renders nothing for other roles. */
export function CompanyScopeChip({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  if (useCurrentUser().role !== 'admin') return null
  return (
    <Chip
      icon={value ? 'checkbox' : 'square-outline'}
      label={t('common.wholeCompany')}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  )
}
