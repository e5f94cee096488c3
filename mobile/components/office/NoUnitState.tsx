import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'

export function NoUnitState(): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="business-outline"
      title={t('office.noUnitTitle')}
      body={t('office.noUnitBody')}
    />
  )
}
