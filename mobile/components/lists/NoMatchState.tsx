import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'

export function NoMatchState(): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="search-outline"
      title={t('management.noMatchTitle')}
      body={t('management.noMatchBody')}
    />
  )
}
